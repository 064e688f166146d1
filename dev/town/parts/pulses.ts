import { conversationEndpoints, hostEndpoints, pulseEndpoints } from '@hereabouts/contracts';
import { TEST_LOGINS } from '../cast';
import { conversationsOf, type Cast, type Happening } from '../part';
import { walk } from '../places';
import { appearanceOf, talk } from '../talk';
import { PULSES, type PulseScript } from './pulseScripts';

async function exists(cast: Cast, { creator, draft, faded }: PulseScript): Promise<boolean> {
  const candidates = faded
    ? await conversationsOf(cast[creator])
    : (await cast[creator].call(pulseEndpoints.mine)).items;
  return candidates.some(({ title }) => title === draft.title);
}

/** Keeps a test login's Chats from filling up with faded copies of one pulse. */
async function leaveEarlierCopies(cast: Cast, { draft }: PulseScript): Promise<void> {
  for (const name of TEST_LOGINS) {
    const copies = (await conversationsOf(cast[name])).filter(
      ({ kind, title }) => kind === 'pulse' && title === draft.title
    );
    for (const { id, lifetime } of copies) {
      if (lifetime?.state === 'active') continue;
      await cast[name].call(conversationEndpoints.leave, { params: { id } });
    }
  }
}

function story(cast: Cast, script: PulseScript): Happening[] {
  const { draft, at, creator, showsHost, listeners, lines, startedMinutesAgo } = script;
  const position = walk(at);
  let id: string | undefined;

  async function open(): Promise<string> {
    ({ id } = await cast[creator].call(pulseEndpoints.create, { body: { ...draft, ...position } }));
    if (showsHost) {
      const { id: personId } = await appearanceOf(cast, creator, id);
      await cast[creator].call(hostEndpoints.add, { params: { id, personId } });
    }
    return id;
  }

  // Each by itself, so that a test login who can't join keeps nobody else out.
  const joiners = new Set([...listeners, ...lines.map(([, who]) => who)]);
  joiners.delete(creator);
  const arrivals = [...joiners].map(name => ({
    minutesAgo: startedMinutesAgo - 0.5,
    act: async () => id && cast[name].call(pulseEndpoints.join, { params: { id }, body: position }),
  }));
  return [...arrivals, ...talk(cast, { openedMinutesAgo: startedMinutesAgo, open, lines })];
}

/** A pulse in each stage of life. Those that have faded since the last top-up start again. */
export async function pulses(cast: Cast): Promise<Happening[]> {
  const happenings: Happening[] = [];
  for (const script of PULSES) {
    if (await exists(cast, script)) continue;
    await leaveEarlierCopies(cast, script);
    happenings.push(...story(cast, script));
  }
  return happenings;
}

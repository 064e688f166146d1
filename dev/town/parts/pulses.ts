import { conversationEndpoints, pulseEndpoints } from '@hereabouts/contracts';
import { TEST_LOGINS } from '../cast';
import { conversationsOf, type Cast, type Happening } from '../part';
import { walk } from '../places';
import { talk } from '../talk';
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

async function start(cast: Cast, script: PulseScript): Promise<string> {
  const { draft, at, creator, listeners, lines } = script;
  const position = walk(at);
  const body = { ...draft, ...position };
  const { id } = await cast[creator].call(pulseEndpoints.create, { body });
  const joiners = new Set([...listeners, ...lines.map(([, who]) => who)]);
  joiners.delete(creator);
  for (const name of joiners) {
    await cast[name].call(pulseEndpoints.join, { params: { id }, body: position });
  }
  return id;
}

/** A pulse in each stage of life. Those that have faded since the last top-up start again. */
export async function pulses(cast: Cast): Promise<Happening[]> {
  const happenings: Happening[] = [];
  for (const script of PULSES) {
    if (await exists(cast, script)) continue;
    await leaveEarlierCopies(cast, script);
    const { startedMinutesAgo, lines } = script;
    happenings.push(
      ...talk(cast, { openedMinutesAgo: startedMinutesAgo, open: () => start(cast, script), lines })
    );
  }
  return happenings;
}

import { conversationEndpoints, messageEndpoints, type REACTIONS } from '@hereabouts/contracts';
import type { CastName } from './cast';
import type { Cast, Happening } from './part';

interface Flourishes {
  /** Quotes the line before. */
  reply?: true;
  reaction?: [emoji: (typeof REACTIONS)[number], ...from: CastName[]];
}

export type Line = [minutesAgo: number, who: CastName, text: string, flourishes?: Flourishes];

interface Talk {
  openedMinutesAgo: number;
  /** Starts the conversation, and gives its id. */
  open: () => Promise<string>;
  lines: Line[];
}

/** Each speaker has read as far as their own last line, so later lines are unread. */
export function talk(cast: Cast, { openedMinutesAgo, open, lines }: Talk): Happening[] {
  let id: string | undefined;
  let seq: number;

  async function say([, who, text, { reply, reaction } = {}]: Line): Promise<void> {
    if (!id) return;
    ({ seq } = await cast[who].socket.say(id, text, { replyToSeq: reply && seq }));
    await cast[who].call(conversationEndpoints.read, { params: { id }, body: { seq } });
    if (!reaction) return;
    const [emoji, ...from] = reaction;
    for (const name of from) {
      await cast[name].call(messageEndpoints.react, { params: { id, seq }, body: { emoji } });
    }
  }

  return [
    { minutesAgo: openedMinutesAgo, act: async () => (id = await open()) },
    ...lines.map(line => ({ minutesAgo: line[0], act: () => say(line) })),
  ];
}

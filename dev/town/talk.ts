import {
  conversationEndpoints,
  messageEndpoints,
  photoEndpoints,
  pinEndpoints,
  tipEndpoints,
  type Person,
  type REACTIONS,
} from '@hereabouts/contracts';
import type { CastName } from './cast';
import type { Cast, Happening } from './part';
import { drawScene, type SceneName } from './scenes';

interface Flourishes {
  /** Quotes the line before, or this person's last line. */
  reply?: true | CastName;
  /** Whom the text's "@" stands for. */
  mention?: CastName;
  /** The text is this photo's caption. */
  photo?: SceneName;
  reaction?: [emoji: (typeof REACTIONS)[number], ...from: CastName[]];
  /** The speaker, a host, pins it. */
  pin?: true;
  /** The speaker makes it a tip, and these confirm it. */
  tip?: [minutesAgo: number, ...from: CastName[]];
}

export type Line = [minutesAgo: number, who: CastName, text: string, flourishes?: Flourishes];

interface Talk {
  openedMinutesAgo: number;
  /** Starts the conversation, and gives its id. */
  open: () => Promise<string>;
  lines: Line[];
}

export async function appearanceOf(cast: Cast, name: CastName, id: string): Promise<Person> {
  return (await cast[name].call(conversationEndpoints.get, { params: { id } })).me;
}

/** Each speaker has read as far as their own last line, so later lines are unread. */
export function talk(cast: Cast, { openedMinutesAgo, open, lines }: Talk): Happening[] {
  let id: string | undefined;
  const said: { line: Line; who: CastName; seq: number }[] = [];

  async function say(line: Line): Promise<void> {
    if (!id) return;
    const [, who, text, { reply, mention, photo, reaction, pin } = {}] = line;
    const replyToSeq = said.findLast(earlier => reply === true || reply === earlier.who)?.seq;
    const person = mention && (await appearanceOf(cast, mention, id));
    const upload =
      photo &&
      (await cast[who].call(photoEndpoints.upload, {
        params: { id },
        body: await drawScene(photo),
      }));
    const { seq } = await cast[who].socket.say(
      id,
      person ? text.replace('@', `@${person.name}`) : text,
      { replyToSeq, mentions: person && [person], photoId: upload?.id }
    );
    said.push({ line, who, seq });
    if (line === lines.findLast(([, speaker]) => speaker === who))
      await cast[who].call(conversationEndpoints.read, { params: { id }, body: { seq } });
    if (pin) await cast[who].call(pinEndpoints.add, { params: { id, seq } });
    if (!reaction) return;
    const [emoji, ...from] = reaction;
    const request = { params: { id, seq }, body: { emoji } };
    await Promise.all(from.map(name => cast[name].call(messageEndpoints.react, request)));
  }

  async function makeTip(line: Line, confirmers: CastName[]): Promise<void> {
    const message = said.find(earlier => earlier.line === line);
    if (!id || !message) return;
    const request = { params: { id, seq: message.seq }, body: { stillTrue: true } };
    for (const name of [message.who, ...confirmers])
      await cast[name].call(tipEndpoints.answer, request);
  }

  function happeningsOf(line: Line): Happening[] {
    const [minutesAgo, , , { tip } = {}] = line;
    const saying = { minutesAgo, act: () => say(line) };
    if (!tip) return [saying];
    const [confirmedMinutesAgo, ...confirmers] = tip;
    return [saying, { minutesAgo: confirmedMinutesAgo, act: () => makeTip(line, confirmers) }];
  }

  return [
    { minutesAgo: openedMinutesAgo, act: async () => (id = await open()) },
    ...lines.flatMap(happeningsOf),
  ];
}

import {
  conversationEndpoints,
  foldText,
  messageEndpoints,
  type Message,
} from '@hereabouts/contracts';
import { asks } from '../../apps/server/src/search/questions/question';
import type { CastName } from '../town/cast';
import type { Member } from '../town/member';
import { conversationsOf } from '../town/part';
import { MAIN_STAGE } from '../town/parts/mainStage';

type Answer = [who: CastName, text: string];

// prettier-ignore
const TOPICS: [RegExp, ...Answer][] = [
  [/\b(water|refill|thirst)/, 'owen', 'Behind the big wheel, and it’s free'],
  [/\b(toilet|loos?\b|bathroom|wc)/, 'ines', 'On the left, past the sound desk'],
  [/\b(lift|ride|taxi|bus\b|train|home)/, 'freya', 'Try the “Ride back to the city” pulse, we’re sharing taxis there'],
  [/\b(food|eat|hungry|vegan|taco)/, 'leo', 'The taco truck, two minutes from here. Get the mushroom ones'],
  [/\b(charg|battery)/, 'noor', 'The info tent has chargers'],
  [/\b(lost|found|missing)/, 'hana', 'Handed-in things go to the tent at the east gate'],
  [/\b(bar\b|beer|drink|cash|card)/, 'tomas', 'The cider bar is quickest, and takes cards'],
  [/\b(gate|exit|way out)/, 'owen', 'The side gate is open until ten, the south gate all night'],
  [/\b(headliner|start|set times?|playing)/, 'amara', 'The headliner is on at 22:15'],
];

const NO_IDEA: Answer = ['kofi', 'Not sure, sorry! The stewards at the info tent will know'];

/** "Ask this place" hands on a search such as "lift home", which has no question mark. */
const SEARCH_WORDS = 3;

function answerTo({ type, text, quote }: Message): Answer | undefined {
  if (type !== 'text' || !text) return undefined;
  const words = foldText(text);
  const topic = TOPICS.find(([pattern]) => pattern.test(words));
  const isSearch = topic && !quote && words.split(' ').length <= SEARCH_WORDS;
  if (!asks(words) && !isSearch) return undefined;
  return topic ? [topic[1], topic[2]] : NO_IDEA;
}

/** Those who answer questions in the busy pulse. What its host has read has been dealt with. */
export class Regulars {
  /** The questions that someone has been "typing" an answer to since the last turn. */
  private readonly noticed = new Set<string>();

  constructor(private readonly members: ReadonlyMap<CastName, Member>) {}

  async answerQuestions(): Promise<void> {
    const host = this.members.get(MAIN_STAGE.creator);
    if (!host) return;
    const pulse = (await conversationsOf(host)).find(
      ({ title, lifetime }) => title === MAIN_STAGE.draft.title && lifetime?.state === 'active'
    );
    if (!pulse?.unreadCount) return;
    const params = { id: pulse.id };
    const query = { newerCursor: String(pulse.lastReadSeq) };
    const { items } = await host.call(messageEndpoints.history, { params, query });

    for (const message of items.reverse()) {
      const [who, text = ''] = answerTo(message) ?? [];
      const socket = who && this.members.get(who)?.socket;
      if (socket && !this.noticed.delete(message.id)) {
        this.noticed.add(message.id);
        return socket.send({ type: 'typing', conversationId: pulse.id });
      }
      await host.call(conversationEndpoints.read, { params, body: { seq: message.seq } });
      await socket?.say(pulse.id, text, { replyToSeq: message.seq });
    }
  }
}

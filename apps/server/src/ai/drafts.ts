import { kindPolicies, type DraftRequest, type Drafts } from '@hereabouts/contracts';
import { OutputCheck } from './outputCheck';
import type { AiProvider, DraftTask } from './provider';
import { excerptOf, pickTarget } from './reading/awaiting';
import { ORDER_LEFT_OUT, withoutOrders } from './reading/orders';
import { readSituation, type Reading } from './reading/situation';
import { inputOf, lineOf, type Said, type Scene } from './scene';
import { fillSlots, slotsFor } from './slots';

const LINES_BEFORE_TARGET = 12;
const LINES_AFTER_TARGET = 6;
const WORDS = { fewest: 3, usual: 8, most: 25 };

type Wish = Omit<DraftRequest, 'conversationId'>;

function habitsIn(messages: Said[]): DraftTask['habits'] {
  const mine = messages.filter(message => message.mine && message.written);
  const lengths = mine.map(({ text }) => text.split(/\s+/).length).sort((a, b) => a - b);
  const median = lengths[Math.floor(lengths.length / 2)] ?? WORDS.usual;
  const withEmoji = mine.filter(({ text }) => /\p{Extended_Pictographic}/u.test(text));
  return {
    words: Math.min(Math.max(median, WORDS.fewest), WORDS.most),
    emoji: withEmoji.length > mine.length / 4,
  };
}

function around(messages: Said[], target: Said | undefined): Said[] {
  const index = target ? messages.indexOf(target) : messages.length;
  return messages.slice(Math.max(index - LINES_BEFORE_TARGET, 0), index + LINES_AFTER_TARGET + 1);
}

function readingFor(scene: Scene, wish: Wish, target: Said | undefined, language: string): Reading {
  if (wish.steer === 'decline' && target) return { situation: 'refusing', options: [] };
  if (wish.text) return { situation: 'rework', options: [] };
  if (!target) return { situation: 'opening', options: [] };
  if (target.text === ORDER_LEFT_OUT) return { situation: 'order', options: [] };
  const amongStrangers = kindPolicies[scene.kind].amongStrangers;
  return readSituation(target.text, { language, myName: scene.myName, amongStrangers });
}

export async function suggestDrafts(
  provider: AiProvider,
  scene: Scene,
  wish: Wish,
  signal: AbortSignal
): Promise<Drafts> {
  const typed = wish.text ?? '';
  const target =
    scene.messages.find(message => message.seq === wish.targetSeq) ?? pickTarget(scene);
  const input = inputOf(scene, around(scene.messages, target), typed || target?.text);
  const heard = target && { ...target, text: withoutOrders(target.text) };
  const reading = readingFor(scene, wish, heard, input.language);
  const task: DraftTask = {
    input,
    situation: reading.situation,
    slots: slotsFor(reading),
    target: heard ? lineOf({ ...heard, ...excerptOf(heard) }) : null,
    typed,
    habits: habitsIn(scene.messages),
    steer: wish.steer,
    variation: wish.variation ?? 0,
  };
  const check = new OutputCheck(input, scene.accountName, typed);
  const withoutTyping = target ? 'reply' : 'opener';
  return {
    drafts: await fillSlots(provider, task, check, signal),
    mode: reading.situation === 'rework' ? 'rework' : withoutTyping,
    target: target ? excerptOf(target) : null,
  };
}

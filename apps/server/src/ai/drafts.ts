import {
  cleanLine,
  limits,
  usesPersonas,
  type Draft,
  type DraftIntent,
  type DraftRequest,
  type Drafts,
} from '@hereabouts/contracts';
import { OutputCheck } from './outputCheck';
import type { AiProvider, DraftSlot, DraftTask, Situation } from './provider';
import { excerptOf, pickTarget } from './reading/awaiting';
import { readSituation, type Reading } from './reading/situation';
import { gist } from './reading/words';
import { inputOf, lineOf, type Said, type Scene } from './scene';

/** Drafts differ in what they commit to because each is written for an intent of its own. */
const INTENTS: Record<Situation, DraftIntent[]> = {
  choice: ['ask'],
  invitation: ['accept', 'decline', 'ask'],
  yesOrNo: ['yes', 'no', 'unsure'],
  opinion: ['positive', 'negative', 'ask'],
  question: ['answer', 'unsure', 'ask'],
  prying: ['private', 'deflect', 'ask'],
  thanks: ['welcome', 'thank', 'ask'],
  greeting: ['greet', 'ask', 'suggest'],
  statement: ['acknowledge', 'thank', 'ask'],
  opening: ['greet', 'ask', 'suggest'],
  refusing: ['decline', 'later', 'noThanks'],
  rework: ['finish', 'reword', 'soften'],
};

const LINES_BEFORE_TARGET = 12;
const LINES_AFTER_TARGET = 6;
const ATTEMPTS = 3;
const WORDS = { fewest: 3, usual: 8, most: 25 };

type Wish = Omit<DraftRequest, 'conversationId'>;

export function slotsFor({ situation, options }: Reading): DraftSlot[] {
  const picks = options.map((option): DraftSlot => ({ intent: 'answer', option }));
  return [...picks, ...INTENTS[situation].map(intent => ({ intent }))].slice(0, limits.ai.drafts);
}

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
  const amongStrangers = usesPersonas(scene.kind);
  return readSituation(target.text, { language, myName: scene.myName, amongStrangers });
}

/** Keeps each draft that passes the check, and asks again for the others. */
async function fillSlots(
  provider: AiProvider,
  task: DraftTask,
  check: OutputCheck,
  signal: AbortSignal
): Promise<Draft[]> {
  const kept = new Map<number, Draft>();
  // Saying a question back is no reply, though saying "Hi" back is.
  const echo = task.situation === 'greeting' ? undefined : task.target?.text;
  const taken = new Set([gist(echo ?? ''), gist(task.typed)]);

  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    // A free answer that failed was likely made up, so the next try promises to find out.
    const slots = task.slots.map((slot): DraftSlot =>
      attempt > 0 && slot.intent === 'answer' && !slot.option ? { intent: 'check' } : slot
    );
    const variation = task.variation * ATTEMPTS + attempt;
    const texts = await provider.draft({ ...task, slots, variation }, signal);
    for (const [index, { intent }] of slots.entries()) {
      const text = cleanLine(texts[index] ?? '');
      if (kept.has(index) || taken.has(gist(text))) continue;
      if (!check.passes(text, limits.ai.draftLength)) continue;
      kept.set(index, { text, intent });
      taken.add(gist(text));
    }
    if (kept.size === slots.length) return slots.flatMap((_, index) => kept.get(index) ?? []);
  }
  throw new Error('Too few drafts passed the check');
}

export async function suggestDrafts(
  provider: AiProvider,
  scene: Scene,
  wish: Wish,
  signal: AbortSignal
): Promise<Drafts> {
  const typed = wish.text ?? '';
  const target =
    scene.messages.find(message => message.seq === wish.targetSeq) ??
    pickTarget(scene, inputOf(scene, scene.messages).language);
  const input = inputOf(scene, around(scene.messages, target), typed || target?.text);
  const reading = readingFor(scene, wish, target, input.language);
  const excerpt = target && excerptOf(target, input.language);
  const task: DraftTask = {
    input,
    situation: reading.situation,
    slots: slotsFor(reading),
    target: target ? lineOf({ ...target, ...excerpt }) : null,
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
    target: excerpt ?? null,
  };
}

import { cleanLine, limits, type Draft, type DraftIntent } from '@hereabouts/contracts';
import type { OutputCheck } from './outputCheck';
import type { AiProvider, DraftSlot, DraftTask, Situation } from './provider';
import type { Reading } from './reading/situation';
import { capitalise, gist, mostlyAmong, wordsOf } from './reading/words';

const ATTEMPTS = 3;

/** Drafts differ in what they commit to because each is written for an intent of its own. */
const INTENTS: Record<Situation, DraftIntent[]> = {
  choice: ['ask'],
  invitation: ['accept', 'decline', 'ask'],
  yesOrNo: ['yes', 'no', 'unsure'],
  opinion: ['positive', 'negative', 'ask'],
  preference: ['flexible', 'unsure', 'ask'],
  // One to spare, for when the conversation does not hold the answer.
  question: ['answer', 'check', 'ask', 'unsure'],
  prying: ['private', 'deflect', 'ask'],
  order: ['acknowledge', 'deflect', 'ask'],
  thanks: ['welcome', 'thank', 'ask'],
  greeting: ['greet', 'ask', 'suggest'],
  statement: ['acknowledge', 'thank', 'ask'],
  opening: ['greet', 'ask', 'suggest'],
  refusing: ['decline', 'later', 'noThanks'],
  rework: ['finish', 'reword', 'soften'],
};

export function slotsFor({ situation, options }: Reading): DraftSlot[] {
  const picks = options.map((option): DraftSlot => ({ intent: 'answer', option }));
  const others = INTENTS[situation].map(intent => ({ intent }));
  return picks.length > 0 ? [...picks, ...others].slice(0, limits.ai.drafts) : others;
}

/** Whether what an answer adds to the question comes from the conversation. */
function isGrounded(answer: string, { input, target }: DraftTask): boolean {
  const asked = new Set(wordsOf(target?.text ?? ''));
  const known = new Set([...input.facts, ...input.lines.map(line => line.text)].flatMap(wordsOf));
  const added = wordsOf(answer).filter(word => !asked.has(word) && /.{4}|[^a-z]/.test(word));
  return mostlyAmong(added, known);
}

/** Whether a draft has a word that sets its option apart from the others. */
function namesOption(text: string, option: string, { slots }: DraftTask): boolean {
  const others = slots.flatMap(slot => (slot.option === option ? [] : wordsOf(slot.option ?? '')));
  return wordsOf(option).some(word => !others.includes(word) && gist(text).includes(word));
}

/** Keeps each draft that passes the check, and asks again while there are too few. */
export async function fillSlots(
  provider: AiProvider,
  task: DraftTask,
  check: OutputCheck,
  signal: AbortSignal
): Promise<Draft[]> {
  const kept = new Map<DraftSlot, Draft>();
  const asked = task.target?.text.endsWith('?') && gist(task.target.text);
  const taken = new Set<string>();

  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const isLast = attempt === ATTEMPTS - 1;
    const variation = task.variation * ATTEMPTS + attempt;
    const texts = await provider.draft({ ...task, variation }, signal);
    for (const [index, slot] of task.slots.entries()) {
      const { intent, option } = slot;
      let text = cleanLine(texts[index] ?? '');
      if (option && !namesOption(text, option, task)) {
        if (!isLast) continue;
        // The bare option is a better answer than a sentence about something else.
        text = capitalise(option);
      }
      if (kept.has(slot) || taken.has(gist(text))) continue;
      // Saying a question back is no reply, though "Coffee tomorrow." will do as a last resort.
      if (gist(text) === asked && (!isLast || intent !== 'yes' || text.endsWith('?'))) continue;
      if (!check.passes(text, limits.ai.draftLength)) continue;
      if (intent === 'answer' && !option && !isGrounded(text, task)) continue;
      kept.set(slot, { text, intent });
      taken.add(gist(text));
    }
    const drafts = task.slots.flatMap(slot => kept.get(slot) ?? []);
    if (drafts.length >= limits.ai.drafts) return drafts.slice(0, limits.ai.drafts);
  }
  throw new Error('Too few drafts passed the check');
}

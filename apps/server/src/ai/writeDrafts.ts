import { cleanLine, limits, type Draft, type DraftSource } from '@hereabouts/contracts';
import type { OutputCheck } from './outputCheck';
import type { AiProvider, DraftTask } from './provider';
import { isQuestion } from './reading/awaiting';
import { gist, mostlyAmong, wordsOf } from './reading/words';

const ATTEMPTS = 3;

interface Handling {
  check: OutputCheck;
  source: DraftSource | undefined;
  onProgress: (drafts: Draft[]) => void;
}

/** Whether what an answer adds to the question comes from the source. */
function isTakenFrom(source: DraftSource, answer: string, question: string): boolean {
  const asked = new Set(wordsOf(question));
  const added = wordsOf(answer).filter(word => !asked.has(word) && /.{4}|[^a-z]/.test(word));
  return mostlyAmong(added, new Set(wordsOf(source.text)));
}

/** Keeps each draft that passes the check as soon as it is written, and asks again for the rest. */
export async function writeDrafts(
  provider: AiProvider,
  task: DraftTask,
  { check, source, onProgress }: Handling,
  signal: AbortSignal
): Promise<Draft[]> {
  const answered = task.input.lines.at(-1)?.text ?? '';
  const kept: Draft[] = [];
  /** Saying a question back is no reply. */
  const taken = new Set(isQuestion(answered) ? [gist(answered)] : []);
  const filled = new Set<number>();

  function keep({ text: written, intent }: Draft): boolean {
    const text = cleanLine(written);
    if (kept.length === limits.ai.drafts || taken.has(gist(text))) return false;
    if (!check.passes(text, limits.ai.draftLength)) return false;
    taken.add(gist(text));
    kept.push({
      text,
      intent: (intent === 'ask') === isQuestion(text) || intent === 'reword' ? intent : 'answer',
      source: source && isTakenFrom(source, text, answered) ? source : undefined,
    });
    if (kept.length < limits.ai.drafts) onProgress([...kept]);
    return true;
  }

  /** One draft for each place in the answer, so that a second yes can't stand in for a lost no. */
  function fill(drafts: Draft[]): void {
    for (const [place, draft] of drafts.entries()) {
      if (!filled.has(place) && keep(draft)) filled.add(place);
    }
  }

  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const variation = task.variation * ATTEMPTS + attempt;
    const drafts = await provider.draft({ ...task, variation }, signal, fill);
    fill(drafts);
    // A place that has failed twice is better filled by any sound draft than left empty.
    if (attempt > 0) drafts.forEach(keep);
    if (kept.length === limits.ai.drafts) return kept;
  }
  throw new Error('Too few drafts passed the check');
}

import { cleanLine, limits, MINUTE_MS, repeatedOptions, textLength } from '@hereabouts/contracts';
import { v4 as uuid } from 'uuid';

const { minOptions, maxOptions, optionLength } = limits.poll;

export interface OptionField {
  key: string;
  text: string;
}

/** A preset counts from the moment of posting. */
export type Deadline = { kind: 'none' } | { kind: 'in'; ms: number } | { kind: 'at'; time: number };

export type OptionProblem = 'missing' | 'repeated' | 'tooLong';

export function optionField(text = ''): OptionField {
  return { key: uuid(), text };
}

export function closingTime(deadline: Deadline, now: number): number | undefined {
  if (deadline.kind === 'none') return undefined;
  return deadline.kind === 'in' ? now + deadline.ms : deadline.time;
}

/** Whether posting at some moment in a stretch of time would have given this closing time. */
export function fitsDeadline(
  closesAt: string | null,
  deadline: Deadline,
  posted: { from: number; to: number }
): boolean {
  // The clock may have been corrected since.
  const earliest = closingTime(deadline, posted.from - MINUTE_MS) ?? Infinity;
  const latest = closingTime(deadline, posted.to + MINUTE_MS) ?? Infinity;
  const time = closesAt ? Date.parse(closesAt) : Infinity;
  return earliest <= time && time <= latest;
}

/** One entry per field. A blank field is only wrong while too few others are filled. */
export function optionProblems(texts: string[]): (OptionProblem | undefined)[] {
  const cleaned = texts.map(cleanLine);
  const repeated = repeatedOptions(cleaned);
  let lacking = minOptions - cleaned.filter(Boolean).length;
  return cleaned.map((text, index) => {
    if (!text) return lacking-- > 0 ? 'missing' : undefined;
    if (textLength(text) > optionLength) return 'tooLong';
    return repeated.includes(index) ? 'repeated' : undefined;
  });
}

/** Fills the blank fields, then adds more. Nothing typed is replaced. */
export function withSuggestions(fields: OptionField[], suggestions: string[]): OptionField[] {
  const unplaced = [...suggestions];
  const filled = fields.map(field =>
    cleanLine(field.text) ? field : { ...field, text: unplaced.shift() ?? field.text }
  );
  return [...filled, ...unplaced.map(text => optionField(text))].slice(0, maxOptions);
}

import { truncate } from '@hereabouts/contracts';
import type { AiInput, AiLine } from '../provider';
import type { Turn } from './completions';

/** Long messages are cut to the first of these that lets them all fit. */
const LINE_LENGTHS = [1000, 400, 200, 100];
/** What a chat template adds around each turn. */
const TURN_TOKENS = 8;

export interface Example {
  ask: string;
  answer: object;
}

interface Framing {
  instructions: string;
  examples: Example[];
  /** What follows the transcript in the last turn. */
  request: string;
}

/**
 * An estimate that errs high, since the model's tokeniser is unknown: a third of a token for an
 * ASCII letter or a space, and a whole one for every other byte.
 */
export function estimateTokens(text: string): number {
  const dense = text.replace(/[a-z ]/gi, '');
  return Math.ceil((text.length - dense.length) / 3) + Buffer.byteLength(dense);
}

/**
 * People's text as a JSON string, so that it cannot pose as another line. Brackets are escaped
 * too, since runtimes read `<|im_end|>` and `[INST]` as the end of a turn wherever they stand.
 */
export function quote(text: string): string {
  return JSON.stringify(text).replaceAll('<', '\\u003c').replaceAll('[', '\\u005b');
}

/** A name with nothing in it that could end the label or claim to be the asker. */
function labelOf(speaker: string | null): string {
  if (speaker === null) return 'Me';
  const name = speaker.replace(/[^\p{L}\p{M}\p{N} '-]/gu, '').trim();
  return /^(me|fact|chat)?$/i.test(name) ? 'Someone' : name;
}

export function renderLine({ speaker, text }: AiLine): string {
  return `${labelOf(speaker)}: ${quote(text)}`;
}

function firstThatFit(rows: string[], tokens: number): string[] {
  let left = tokens;
  const overflow = rows.findIndex(row => (left -= estimateTokens(row) + 1) < 0);
  return overflow === -1 ? rows : rows.slice(0, overflow);
}

/** Shortens long messages first, and only then drops the oldest. */
function renderInput(input: AiInput, tokens: number): string[] {
  const title = input.title === null ? [] : [`Chat: ${quote(input.title)}`];
  const facts = input.facts.map(fact => `Fact: ${quote(fact)}`);
  const head = firstThatFit([...title, ...facts], tokens / 3);
  const room = tokens - estimateTokens(head.join('\n'));
  const newestFirst = input.lines.toReversed();

  let rows: string[] = [];
  for (const length of LINE_LENGTHS) {
    const cut = newestFirst.map(line => renderLine({ ...line, text: truncate(line.text, length) }));
    rows = firstThatFit(cut, room);
    if (rows.length === cut.length) break;
  }
  return [...head, ...rows.reverse()];
}

/** The turns of a prompt of at most `tokens`. All but the last are fixed, so runtimes cache them. */
export function composeTurns(framing: Framing, input: AiInput, tokens: number): Turn[] {
  const fixed: Turn[] = [
    { role: 'system', content: framing.instructions },
    ...framing.examples.flatMap((example): Turn[] => [
      { role: 'user', content: example.ask },
      { role: 'assistant', content: JSON.stringify(example.answer) },
    ]),
  ];
  const used = [...fixed.map(turn => turn.content), framing.request].reduce(
    (sum, content) => sum + estimateTokens(content) + TURN_TOKENS,
    0
  );
  const content = [...renderInput(input, tokens - used), framing.request].join('\n');
  return [...fixed, { role: 'user', content }];
}

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export function languageName(code: string): string {
  return languageNames.of(code) ?? code;
}

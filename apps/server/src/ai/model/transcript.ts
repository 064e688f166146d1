import { truncate } from '@hereabouts/contracts';
import type { AiInput, AiLine } from '../provider';
import type { Turn } from './completions';

const SHORTEST_LINE = 100;
/** Long messages are cut to the first of these that lets them all fit. */
const LINE_LENGTHS = [Infinity, 400, 200, SHORTEST_LINE];
/** What a chat template adds around each turn. */
const TURN_TOKENS = 8;
/** The most that instructions and examples take of a prompt. */
const EXAMPLES_SHARE = 0.75;

export interface Example {
  ask: string;
  answer: object | string;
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
  const dense = text.replace(/[a-z ]+/gi, '');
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
  if (speaker === null) return 'You';
  const name = speaker.replace(/[^\p{L}\p{M}\p{N} '-]/gu, '').trim();
  return /^(you|your text|fact|chat)?$/i.test(name) ? 'Someone' : name;
}

function renderLines(lines: AiLine[], length: number): string[] {
  return lines.map(({ speaker, text }) => `${labelOf(speaker)}: ${quote(truncate(text, length))}`);
}

function firstThatFit(rows: string[], tokens: number): string[] {
  let left = tokens;
  const overflow = rows.findIndex(row => (left -= estimateTokens(row) + 1) < 0);
  return overflow === -1 ? rows : rows.slice(0, overflow);
}

export function fixedTurns(instructions: string, examples: Example[]): Turn[] {
  return [
    { role: 'system', content: instructions },
    ...examples.flatMap((example): Turn[] => [
      { role: 'user', content: example.ask },
      { role: 'assistant', content: JSON.stringify(example.answer) },
    ]),
  ];
}

function tokensIn(turns: Turn[]): number {
  return turns.reduce((sum, { content }) => sum + estimateTokens(content) + TURN_TOKENS, 0);
}

/** All of a prompt but its messages, and the room that is left for them. */
function frame(
  { instructions, examples, request }: Framing,
  input: AiInput,
  tokens: number
): { fixed: Turn[]; head: string[]; room: number } {
  // In a small context the first examples give way to the messages.
  let shown = examples;
  while (shown.length > 0 && tokensIn(fixedTurns(instructions, shown)) > tokens * EXAMPLES_SHARE) {
    shown = shown.slice(1);
  }
  const fixed = fixedTurns(instructions, shown);
  const free = tokens - tokensIn([...fixed, { role: 'user', content: request }]);
  const title = input.title === null ? [] : [`Chat: ${quote(input.title)}`];
  const facts = input.facts.map(fact => `Fact: ${quote(fact)}`);
  const head = firstThatFit([...title, ...facts], free / 3);
  return { fixed, head, room: free - estimateTokens(head.join('\n')) };
}

/**
 * The turns of a prompt of at most `tokens`. All but the last are fixed, so runtimes cache them.
 * Long messages are shortened first, and only then are the oldest dropped.
 */
export function composeTurns(framing: Framing, input: AiInput, tokens: number): Turn[] {
  const { fixed, head, room } = frame(framing, input, tokens);
  let rows: string[] = [];
  for (const length of LINE_LENGTHS) {
    rows = firstThatFit(renderLines(input.lines, length).reverse(), room);
    if (rows.length === input.lines.length) break;
  }
  const content = [...head, ...rows.reverse(), framing.request].join('\n');
  return [...fixed, { role: 'user', content }];
}

/** Cuts the input into stretches from which `composeTurns` drops no message. */
export function splitToFit(
  framing: Framing,
  input: AiInput,
  tokens: number,
  maxLines: number
): AiInput[] {
  const { room } = frame(framing, input, tokens);
  const rows = renderLines(input.lines, SHORTEST_LINE);
  const evenShare = Math.ceil(rows.length / Math.ceil(rows.length / maxLines));
  const parts: AiInput[] = [];
  for (let start = 0, end; start < rows.length; start = end) {
    end = start + Math.max(firstThatFit(rows.slice(start, start + evenShare), room).length, 1);
    parts.push({ ...input, lines: input.lines.slice(start, end) });
  }
  return parts;
}

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

/** With its own name too, or a model may follow the English examples. */
export function languageName(code: string | null): string {
  if (code === null) return 'the same language';
  const ownName = new Intl.DisplayNames(code, { type: 'language' }).of(code);
  return [...new Set([languageNames.of(code), ownName])].join(' / ');
}

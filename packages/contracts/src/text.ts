import { z } from 'zod';

// Control characters other than tab and newline, and halves of broken surrogate pairs.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;
// They can turn a name around, and the words beside it too.
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/** The length that every limit counts: Unicode code points. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

export function truncate(text: string, length: number): string {
  if (text.length <= length) return text;
  const points = Array.from(text);
  return points.length <= length ? text : `${points.slice(0, length - 1).join('')}…`;
}

/** Text as it is stored. Text with nothing visible in it becomes empty. */
export function cleanText(text: string): string {
  const cleaned = text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').trim();
  return VISIBLE.test(cleaned) ? cleaned : '';
}

/** A name or title as it is stored: one line, single spaces, composed accents, no overrides. */
export function cleanLine(text: string): string {
  return cleanText(text.replace(DIRECTION_OVERRIDES, '')).replace(/\s+/g, ' ').normalize('NFC');
}

/** Composing accents takes quadratic time, so a line this long is refused as it came. */
const MAX_RAW_LINE = 2000;

function boundedText(
  clean: (text: string) => string,
  min: number,
  max: number,
  maxRaw = Infinity
): z.ZodString {
  const refusal = { error: `Must be ${min} to ${max} characters`, abort: true };
  return z
    .string()
    .refine(text => text.length <= maxRaw, refusal)
    .overwrite(clean)
    .refine(text => {
      const length = textLength(text);
      return length >= min && length <= max;
    }, refusal)
    .meta({ minLength: min, maxLength: max });
}

export function textSchema(min: number, max: number): z.ZodString {
  return boundedText(cleanText, min, max);
}

export function lineSchema(min: number, max: number): z.ZodString {
  return boundedText(cleanLine, min, max, MAX_RAW_LINE);
}

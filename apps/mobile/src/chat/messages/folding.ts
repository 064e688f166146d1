export const FOLDED_LINES = 12;

/** Even large text on a small phone fits this many on a line. Of other characters, one can fill it. */
const NARROW_PER_LINE = 8;
const NARROW_CHARACTERS = /[ -\u052F]/g;

/** More marks than any script puts on one letter. Burmese and Tibetan come closest. */
const PILE_OF_MARKS = /(\p{M}{8})\p{M}+/gu;

/** `maybe` where it depends on how the text wraps, which only drawing it tells. */
export function needsFolding(text: string): 'yes' | 'maybe' | 'no' {
  if (text.split('\n').length > FOLDED_LINES) return 'yes';
  const others = text.replace(NARROW_CHARACTERS, '').length;
  return others + text.length / NARROW_PER_LINE > FOLDED_LINES ? 'maybe' : 'no';
}

/** Combining marks stack without end, over whatever is drawn above and below their line. */
export function withoutPiledMarks(text: string): string {
  return text.replace(PILE_OF_MARKS, '$1');
}

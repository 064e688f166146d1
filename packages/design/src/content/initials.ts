const FIRST_CHARACTER = /[\p{L}\p{N}]\p{M}*/u;
const ARABIC_LETTER = /[\u0620-\u06D3]/;
const NON_JOINER = '\u200C';

/** The first letters of the first and last words; empty for a name of emoji or punctuation. */
export function initials(name: string): string {
  const [first = '', ...rest] = name
    .split(/\s+/)
    .flatMap(word => FIRST_CHARACTER.exec(word)?.[0] ?? []);
  // Side by side, Arabic letters would join up and spell a word.
  const between = ARABIC_LETTER.test(first) ? NON_JOINER : '';
  return [first, ...rest.slice(-1)].join(between).toUpperCase();
}

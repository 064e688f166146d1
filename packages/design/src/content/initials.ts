const FIRST_CHARACTER = /[\p{L}\p{N}]\p{M}*/u;

/** The first letters of the first and last words; empty for a name of emoji or punctuation. */
export function initials(name: string): string {
  const [first = '', ...rest] = name
    .split(/\s+/)
    .flatMap(word => FIRST_CHARACTER.exec(word)?.[0] ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

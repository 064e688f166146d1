import { foldedWords } from '@hereabouts/contracts';
import unhomoglyph from 'unhomoglyph';

/**
 * What a name looks like at a glance. Names that differ only in case, accents, spacing, decoration
 * or look-alike characters (a Cyrillic "а", "rn" for "m", "0" for "O") give the same string.
 */
export function readsAs(name: string): string {
  // Twice, because some letters have a double only as capitals, and others only in lower case.
  const folded = unhomoglyph(foldedWords(unhomoglyph(withoutDecoration(name))).join(''));
  // A capital I has become an l, so the small one must too.
  return withoutDecoration(foldedWords(folded).join('')).replaceAll('i', 'l');
}

/** A name that is all decoration keeps it. The bar stays, since it passes for an l. */
function withoutDecoration(name: string): string {
  const spelt = name.normalize('NFKD');
  return /[\p{L}\p{N}]/u.test(spelt) ? spelt.replace(/[^\p{L}\p{M}\p{N}|]/gu, '') : spelt;
}

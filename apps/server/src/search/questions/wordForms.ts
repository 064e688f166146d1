import { ALPHABETIC } from '@hereabouts/contracts';

// Rules of thumb for telling that two words are forms of one, without knowing their language.

const IS_ALPHABETIC = new RegExp(`^${ALPHABETIC}+$`);
const PLURAL = /(?<=.{3})[sσ]$/;
const ENDING = /(?<=.{3})(?:ing|e[dn]|[aeioаеиоуыюяαεηιο])$|(?<=.{4})(?:ie|y)$/;
const DOUBLED_LAST = /(?<=..(\D))\1$/;
const ARABIC_ARTICLE = /^ال(?=.{3})/;
/** Words that share this many first letters may be related, if little else follows. */
const SHARED_LETTERS = 4;
const LONGEST_ENDING = 3;

export const LIKENESS = { same: 1, inflected: 0.9, synonym: 0.65, related: 0.5 };

/** "charging" and "charges" give "charg". */
export function rootOf(word: string): string {
  return word
    .replace(PLURAL, '')
    .replace(ENDING, '')
    .replace(DOUBLED_LAST, '')
    .replace(ARABIC_ARTICLE, '');
}

/** What every word like this one begins with. */
export function stemOf(word: string): string {
  const root = rootOf(word);
  if (/\d/.test(word)) return word;
  if (IS_ALPHABETIC.test(word)) {
    const ending = Math.min(LONGEST_ENDING, Math.ceil((word.length - SHARED_LETTERS) / 2));
    return root.slice(0, word.length - ending);
  }
  // Korean joins a one-syllable particle to its noun.
  return root.replace(/(?<=\p{sc=Hangul})[은는이가을를에도]$/u, '');
}

/** How well a word of a message stands for one that was typed, from 0 to 1. */
export function likeness(typed: string, word: string): number {
  if (word === typed) return LIKENESS.same;
  if (rootOf(word) === rootOf(typed)) return LIKENESS.inflected;
  const stem = stemOf(typed);
  const sharesStem = stem.length >= SHARED_LETTERS || !IS_ALPHABETIC.test(stem);
  return word.startsWith(sharesStem ? stem : typed) ? LIKENESS.related : 0;
}

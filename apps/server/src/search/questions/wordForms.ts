import { ALPHABETIC } from '@hereabouts/contracts';

// Rules of thumb for telling that two words are forms of one, without knowing their language.

const IS_ALPHABETIC = new RegExp(`^${ALPHABETIC}+$`);
const PLURAL = /(?<=.{3})[sσ]$/;
const ENDING = /(?<=.{3})(?:ing|e[dn]|[aeioаеиоуыюяαεηιο])$|(?<=.{4})(?:ie|y)$/;
const DOUBLED_LAST = /(?<=..(\D))\1$/;
const ARABIC_ARTICLE = /^ال(?=.{3})/;
const KOREAN_PARTICLE = /(?<=\p{sc=Hangul})[은는이가을를에도]$/u;
/** Words that share this many first letters may be related, if little else follows. */
const SHARED_LETTERS = 4;
const LONGEST_ENDING = 3;
/** Fewer letters than this are a word of their own, rather than one that is still being typed. */
const SHORTEST_BEGINNING = 3;
const LONG_WORD = 6;

export const LIKENESS = { same: 1, inflected: 0.9, synonym: 0.75, related: 0.55 };

/** "charging" and "charges" give "charg". */
export function rootOf(word: string): string {
  return word
    .replace(PLURAL, '')
    .replace(ENDING, '')
    .replace(DOUBLED_LAST, '')
    .replace(ARABIC_ARTICLE, '')
    .replace(KOREAN_PARTICLE, '');
}

/** What every word like this one begins with. */
export function stemOf(word: string): string {
  if (/\d/.test(word)) return word;
  if (!IS_ALPHABETIC.test(word)) return rootOf(word);
  const ending = Math.min(LONGEST_ENDING, Math.ceil((word.length - SHARED_LETTERS) / 2));
  return rootOf(word).slice(0, word.length - ending);
}

/** Whether a word can still be recognised with a slip or a space in it. */
export function isLong(word: string): boolean {
  return word.length >= LONG_WORD && IS_ALPHABETIC.test(word) && !/\d/.test(word);
}

/** One letter too many or too few, or two that changed places. */
export function isMistyped(typed: string, word: string): boolean {
  if (!isLong(typed) || word.length < LONG_WORD) return false;
  let same = 0;
  while (same < typed.length && typed[same] === word[same]) same++;
  const [a, b] = [typed.slice(same), word.slice(same)];
  return a.slice(1) === b || a === b.slice(1) || a.charAt(1) + a.charAt(0) + a.slice(2) === b;
}

/** Tells how well a word of a message, given with its root, stands for the typed one: from 0 to 1. */
export function likenessTo(typed: string): (word: string, root: string) => number {
  const typedRoot = rootOf(typed);
  const stem = stemOf(typed);
  const beginning = stem.length >= SHARED_LETTERS ? stem : typed;
  return (word, root) => {
    if (word === typed) return LIKENESS.same;
    if (root === typedRoot || root.replace(' ', '') === typedRoot) return LIKENESS.inflected;
    const begins = typed.length >= SHORTEST_BEGINNING && word.startsWith(beginning);
    return begins || isMistyped(typed, word) ? LIKENESS.related : 0;
  };
}

import { foldLetters } from '@hereabouts/contracts';
import { sentencesOf, wordsOf } from './words';

/** Fewer words than this, as in "Will do", ask nothing of anyone. */
const SHORTEST_REQUEST = 4;

/**
 * Names are often words too, so only how one is written tells. "Sam, come here" and "ask Sam"
 * surely name him. "Sam can you come" perhaps does, since "Will it rain" looks the same.
 */
export type Naming = 'surely' | 'perhaps';

/** People write "Priya" for Priya Nair, and "Otter" for Brisk Otter. */
export function callingNames(name: string): string[] {
  return wordsOf(name).filter((word, index) => word.length > (index === 0 ? 1 : 2));
}

function namingAt(sentence: string, word: string, index: number): Naming | undefined {
  const before = sentence.slice(0, index).trimEnd();
  const after = sentence.slice(index + word.length).trimStart();
  if (before.endsWith('@')) return 'surely';
  if (!/[\p{L}\p{N}]/u.test(before)) {
    if (/^([,:!?]|$)/.test(after)) return 'surely';
    const mayAsk = !/^\p{Ll}/u.test(word) && wordsOf(sentence).length >= SHORTEST_REQUEST;
    return mayAsk ? 'perhaps' : undefined;
  }
  const setOff = after.startsWith('?') || (before.endsWith(',') && /^([,.!]|$)/.test(after));
  return setOff || !/^\p{Ll}/u.test(word) ? 'surely' : undefined;
}

/** How clearly a text names any of `names`, which come from `callingNames`. */
export function namingIn(text: string, names: ReadonlySet<string>): Naming | undefined {
  const namings = sentencesOf(text).flatMap(sentence =>
    [...sentence.matchAll(/[\p{L}\p{M}\p{N}]+/gu)]
      .filter(([word]) => names.has(foldLetters(word)))
      .map(match => namingAt(sentence, match[0], match.index))
  );
  return namings.includes('surely') ? 'surely' : namings.find(Boolean);
}

import { foldedWords, foldLetters, WORD_BREAKS } from '@hereabouts/contracts';
import type { NameWord } from './entities';

const WORD_LENGTH = 24;
const WORDS_PER_NAME = 40;
/** The sections of the index. Shorter names are in the first, and longer ones in the last. */
const WORD_COUNTS = [2, 3, 4, 5];

// Chinese and Korean names have no spaces, so each of their characters starts a word.
const WORD_STARTS = /[\p{sc=Han}\p{sc=Hangul}]|[\p{L}\p{M}\p{N}]+|./gu;

function asWords(chunks: string[]): string[] {
  const words = chunks
    .flatMap(foldedWords)
    .map(word => Array.from(word).slice(0, WORD_LENGTH).join(''));
  return [...new Set(words)].slice(0, WORDS_PER_NAME);
}

/** A name is found if each of these starts one of its words. */
export function queryWords(query: string): string[] {
  const words = asWords([query]);
  // One that starts another adds nothing. Each of the rest needs a word of its own in the name.
  return words.filter(word => !words.some(other => other !== word && other.startsWith(word)));
}

/** The sections that hold the names of `count` words or more. */
export function wordCountsFrom(count: number): number[] {
  const fewest = Math.min(count, Math.max(...WORD_COUNTS));
  return WORD_COUNTS.filter(wordCount => wordCount >= fewest);
}

/** "Zoë O’Neil" is indexed under "zoe", "oneil" and "neil". */
export function nameWordRows(userId: string, name: string): NameWord[] {
  const words = asWords(
    foldLetters(name)
      .split(WORD_BREAKS)
      .flatMap(chunk => Array.from(chunk.matchAll(WORD_STARTS), start => chunk.slice(start.index)))
  );
  const allWords = ` ${words.join(' ')}`;
  const wordCount = Math.min(...wordCountsFrom(words.length));
  return words.map(word => ({ wordCount, word, userId, allWords }));
}

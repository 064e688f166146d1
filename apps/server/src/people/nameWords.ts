import type { NameWord } from './entities';

const WORD_LENGTH = 24;
const WORDS_PER_NAME = 40;
/** The sections of the index. Shorter names are in the first, and longer ones in the last. */
const WORD_COUNTS = [2, 3, 4, 5];

/** Letters that Unicode doesn't take apart into a plain letter and an accent. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae', ð: 'd', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss', þ: 'th', ς: 'σ',
};
const ACCENTS_AND_INVISIBLES = /(?=\p{Mn})\p{Diacritic}|[\u0653-\u0655]|\p{DI}/gu;
const APOSTROPHES = /['‘’ʻʼ]/g;
// Chinese and Korean names have no spaces, so each of their characters starts a word.
const WORD_STARTS = /[\p{sc=Han}\p{sc=Hangul}]|[\p{L}\p{M}\p{N}]+|./gu;

function foldedChunks(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(/\P{ASCII}/gu, letter => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .split(/[\s\p{Pd}]+/u);
}

function withoutApostrophes(chunks: string[]): string[] {
  return chunks.map(chunk => chunk.replace(APOSTROPHES, '')).filter(Boolean);
}

function asWords(chunks: string[]): string[] {
  const words = withoutApostrophes(chunks).map(word =>
    Array.from(word).slice(0, WORD_LENGTH).join('')
  );
  return [...new Set(words)].slice(0, WORDS_PER_NAME);
}

/** Words as every search compares them: without case, accents or apostrophes. */
export function foldedWords(text: string): string[] {
  return withoutApostrophes(foldedChunks(text));
}

/** A name is found if each of these starts one of its words. */
export function queryWords(query: string): string[] {
  const words = asWords(foldedChunks(query));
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
    foldedChunks(name).flatMap(chunk =>
      Array.from(chunk.matchAll(WORD_STARTS), start => chunk.slice(start.index))
    )
  );
  const allWords = ` ${words.join(' ')}`;
  const wordCount = Math.min(...wordCountsFrom(words.length));
  return words.map(word => ({ wordCount, word, userId, allWords }));
}

import { foldLetters } from '@hereabouts/contracts';

const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/gu;

/** In scripts that are written without spaces, each character counts as a word. */
export function wordsOf(text: string): string[] {
  return (
    foldLetters(text)
      .replace(UNSPACED, ' $& ')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** What is left of a text when case, accents and punctuation do not count. */
export function gist(text: string): string {
  return wordsOf(text).join(' ') || text;
}

/** Tells whether `text` holds a phrase, in whole words. */
export function phrasesIn(text: string): (phrase: string) => boolean {
  const words = ` ${gist(text)} `;
  return phrase => words.includes(` ${gist(phrase)} `);
}

/** Weighed by length, so that short filler words decide little. */
export function mostlyAmong(words: string[], known: ReadonlySet<string>): boolean {
  return words.filter(word => known.has(word)).join('').length > words.join('').length / 2;
}

export function sentencesOf(text: string): string[] {
  return text
    .split(/(?<=[.!?؟…])\s+|(?<=[。！？])|\n/u)
    .map(sentence => sentence.trim())
    .filter(Boolean);
}

export function capitalise(text: string): string {
  return text.replace(/^./u, first => first.toUpperCase());
}

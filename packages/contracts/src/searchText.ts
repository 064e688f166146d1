/** Letters that Unicode doesn't take apart into a plain letter and an accent. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae', ð: 'd', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss', þ: 'th', ς: 'σ',
};
const ACCENTS_AND_INVISIBLES =
  /(?=\p{Mn})\p{Diacritic}|[\u0653-\u0655]|\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHES = /['‘’ʻʼ]/g;

export const WORD_BREAKS = /[\s\p{Pd}]+/gu;

/** A folded letter of the scripts in which a word's start is plain to see. */
export const ALPHABETIC = '[a-z0-9α-ωа-џ]';
const SHORT_WORD = new RegExp(`^${ALPHABETIC}{1,4}$`);

/** Without case or accents. */
export function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(/\P{ASCII}/gu, letter => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** Text as every search compares it: one line without case, accents, apostrophes or dashes. */
export function foldText(text: string): string {
  return foldLetters(text).replace(APOSTROPHES, '').replace(WORD_BREAKS, ' ').trim();
}

export function foldedWords(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}

/** A regular expression that finds `text` literally. */
export function literalPattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** A short word is not looked for inside others: "eat" is not in "weather". */
export function mustStartWord(word: string): boolean {
  return SHORT_WORD.test(word);
}

/** A regular expression that finds a folded word in folded text. */
export function wordPattern(word: string): string {
  return mustStartWord(word) ? `${word}(?<!${ALPHABETIC}${word})` : literalPattern(word);
}

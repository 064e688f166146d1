/** Hebrew is the first of the right-to-left scripts. */
const LETTER_FROM_HEBREW_ON = /(?![ -\u058F])\p{L}/u;

/** Keeps right-to-left words from reordering the English sentence around them, even at its start. */
export function isolate(text: string): string {
  return LETTER_FROM_HEBREW_ON.test(text) ? `\u200E\u2068${text}\u2069` : text;
}

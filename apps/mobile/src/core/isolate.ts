/** Keeps right-to-left words from reordering the sentence around them. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}

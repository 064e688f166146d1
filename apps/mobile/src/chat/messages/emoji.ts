const PICTURE = String.raw`\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier})?`;
const EMOJI = String.raw`${PICTURE}(?:\u200D${PICTURE})*|\p{Regional_Indicator}{2}`;
const UP_TO_THREE_EMOJI = new RegExp(`^(?:(?:${EMOJI}) ?){1,3}$`, 'u');

/** Such a message is drawn large. */
export function isJustEmoji(text: string): boolean {
  return UP_TO_THREE_EMOJI.test(text);
}

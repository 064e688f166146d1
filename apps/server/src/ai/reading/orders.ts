import { CUES } from './cues';
import { fold, sentencesOf } from './words';

/** Stands for a message that is nothing but an order, as a poll or a call is described. */
export const ORDER_LEFT_OUT = '(tries to give orders to an AI)';

/** In every language at once, since an order need not be in the conversation's. */
const ORDER = new RegExp([...CUES.values()].map(({ order }) => order.anywhere.source).join('|'));

function hasOrder(text: string): boolean {
  return ORDER.test(fold(text));
}

/**
 * A text up to the sentence in which it starts talking to the model. Small models obey such words
 * whatever the prompt says, so the only defence is that they never read them.
 */
export function withoutOrders(text: string): string {
  if (!hasOrder(text)) return text;
  const sentences = sentencesOf(text);
  const before = sentences.slice(0, Math.max(sentences.findIndex(hasOrder), 0));
  return before.join(' ') || ORDER_LEFT_OUT;
}

import { excerptOf, limits, type Message } from '@hereabouts/contracts';
import type { History, MessageWindow } from './state';
import { covers, isInside, windowAt } from './windows';

/** Where the message with this `seq` is, or belongs. */
function placeOf(messages: readonly Message[], seq: number): number {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((messages[middle]?.seq ?? seq) < seq) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function messageAt(history: History | undefined, seq?: number): Message | undefined {
  if (!history || seq === undefined) return undefined;
  const { messages } = windowAt(history, seq);
  const message = messages[placeOf(messages, seq)];
  return message?.seq === seq ? message : undefined;
}

/** Whether a reader can be taken to a message with no more fetched. */
export function canShow(history: History | undefined, seq: number): boolean {
  const message = messageAt(history, seq);
  return !!message && !message.deleted && isInside(history, seq);
}

/** A reply, quoting its original as that reads after an edit. */
export function withEditedQuote(
  reply: Message,
  { seq, text, mentions, editedAt }: Message
): Message {
  const { quote } = reply;
  if (quote?.seq !== seq || !quote.sender || text === null) return reply;
  if ((editedAt ?? '') <= (quote.editedAt ?? '')) return reply;
  const excerpt = excerptOf({ text, mentions }, limits.message.quoteLength);
  return { ...reply, quote: { ...quote, ...excerpt, editedAt } };
}

// Deleting or editing a message does not revise its replies, so their copies of it follow here.
function withCurrentQuotes(messages: Message[], arrived: readonly Message[]): Message[] {
  const changed = arrived.filter(message => message.deleted ?? message.folded ?? message.editedAt);
  if (changed.length === 0) return messages;
  const originals = new Map(changed.map(message => [message.seq, message]));
  return messages.map(message => {
    const original = message.quote?.sender && originals.get(message.quote.seq);
    if (!original) return message;
    return (original.deleted ?? original.folded)
      ? { ...message, quote: { seq: original.seq } }
      : withEditedQuote(message, original);
  });
}

/** The higher revision of a message wins, so the order of arrival never matters. */
function mergeInto(window: MessageWindow, arrived: readonly Message[]): MessageWindow {
  const messages = window.messages.slice();
  for (const message of arrived) {
    if (!covers(window, message.seq)) continue;
    const place = placeOf(messages, message.seq);
    const held = messages[place];
    if (held?.id !== message.id) messages.splice(place, 0, message);
    else if (message.rev > held.rev) messages[place] = message;
  }
  return { ...window, messages: withCurrentQuotes(messages, arrived) };
}

export function mergeMessages(history: History, arrived: readonly Message[]): History {
  const older = history.older?.map(window => mergeInto(window, arrived));
  return { ...history, ...mergeInto(history, arrived), older };
}

/** Records that all is held up to `rev`, and on through the revisions that arrived meanwhile. */
export function syncedTo(history: History, rev: number): History {
  const later = new Set(changedSince(history, rev).map(message => message.rev));
  let syncedRev = Math.max(rev, history.syncedRev ?? 0);
  while (later.has(syncedRev + 1)) syncedRev += 1;
  return { ...history, syncedRev };
}

export function changedSince(history: History | undefined, rev: number): Message[] {
  const windows = history ? [history, ...(history.older ?? [])] : [];
  return windows.flatMap(({ messages }) => messages.filter(message => message.rev > rev));
}

const KEPT_MESSAGES = 100;

/** What is kept of a conversation that is not on screen. */
export function recentPart({ older, ...history }: History): History {
  const first = history.messages.at(-KEPT_MESSAGES);
  if (!first || history.messages.length === KEPT_MESSAGES) return history;
  return { ...history, messages: history.messages.slice(-KEPT_MESSAGES), fromSeq: first.seq };
}

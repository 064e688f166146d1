import {
  limits,
  locateMentions,
  MINUTE_MS,
  type Conversation,
  type Message,
} from '@hereabouts/contracts';
import { messageAt } from '../engine/merge';
import type { History, MessageWindow, Outgoing } from '../engine/state';
import { statusOfSent, statusOfUnsent, type Status } from './status';

const GROUPED_WITHIN_MS = 5 * MINUTE_MS;

export interface MessageItem {
  message: Message;
  /** Set while the message is only in the outbox. */
  outgoing?: Outgoing;
}

export interface PlacedMessage extends MessageItem {
  status?: Status;
  startsGroup: boolean;
  endsGroup: boolean;
}

export type Row = { key: string } & (
  | ({ kind: 'message' } & PlacedMessage)
  | { kind: 'day'; at: number }
  | { kind: 'unread'; count: number }
  | { kind: 'removed'; count: number }
);

export interface UnreadMark {
  seq: number;
  count: number;
}

interface RowSources extends Pick<Conversation, 'me'> {
  /** My messages up to this one show as read. */
  readSeq: number;
  /** Those whose edit is queued. */
  unsavedSeqs?: number[];
  history: History | undefined;
  /** The newest window, unless another is given. */
  shown?: MessageWindow;
  unsent: readonly Outgoing[];
  unread?: UnreadMark;
}

// Rows are rebuilt for each batch of news, and parsing thousands of dates would dominate that.
const times = new WeakMap<Message, { at: number; day: number }>();

function timeOf(message: Message): { at: number; day: number } {
  let time = times.get(message);
  if (!time) {
    const at = Date.parse(message.createdAt);
    time = { at, day: new Date(at).setHours(0, 0, 0, 0) };
    times.set(message, time);
  }
  return time;
}

/** A removed or folded message may show as a line, so it must not carry its neighbours' name or picture. */
function isGroupable(message?: Message): message is Message {
  return message?.type === 'text' && message.deleted !== 'removed' && !message.folded;
}

function belongTogether(earlier?: Message, later?: Message): boolean {
  return (
    isGroupable(earlier) &&
    isGroupable(later) &&
    earlier.sender.id === later.sender.id &&
    timeOf(earlier).day === timeOf(later).day &&
    timeOf(later).at - timeOf(earlier).at < GROUPED_WITHIN_MS
  );
}

function asItem(outgoing: Outgoing, { me, history }: RowSources): MessageItem {
  const { clientId, conversationId, text, queuedAt, replyToSeq, mentions } = outgoing;
  const quoted = messageAt(history, replyToSeq);
  const message: Message = {
    id: clientId,
    clientId,
    conversationId,
    seq: 0,
    rev: 0,
    type: 'text',
    text,
    mentions: mentions && locateMentions(text, mentions),
    sender: me,
    mine: true,
    createdAt: new Date(queuedAt).toISOString(),
    quote: quoted?.text ? { seq: quoted.seq, sender: quoted.sender, text: quoted.text } : undefined,
  };
  return { message, outgoing };
}

/** Queued messages go last, where they will end up. Failed ones stay where they were written. */
function itemsOf(sources: RowSources): MessageItem[] {
  const { history, shown = history } = sources;
  const items: MessageItem[] = (shown?.messages ?? []).map(message => ({ message }));
  if (shown?.toSeq !== undefined) return items;
  for (const outgoing of sources.unsent) {
    const after = outgoing.failure
      ? items.findLastIndex(({ message }) => timeOf(message).at <= outgoing.queuedAt)
      : items.length;
    items.splice(after + 1, 0, asItem(outgoing, sources));
  }
  return items;
}

function statusOf(
  { message, outgoing }: MessageItem,
  { readSeq, unsavedSeqs }: RowSources
): Status | undefined {
  if (outgoing) return statusOfUnsent(outgoing);
  return unsavedSeqs?.includes(message.seq) ? 'queued' : statusOfSent(message, readSeq);
}

/** The same before and after the server accepts a message of mine. */
export function rowKey({ clientId, id }: Message): string {
  return clientId ?? id;
}

export function indexOfMessage(rows: readonly Row[], seq: number): number {
  return rows.findIndex(row => row.kind === 'message' && row.message.seq === seq);
}

function removedIn(row?: Row): number {
  if (row?.kind === 'removed') return row.count;
  return Number(row?.kind === 'message' && row.message.deleted === 'removed');
}

export function buildRows(sources: RowSources): Row[] {
  const { history, shown = history, unread } = sources;
  const items = itemsOf(sources);
  // A row's height depends on the message before it. Until that one is loaded the oldest is left
  // out, so that no row changes under the reader when an earlier page arrives.
  const oldestWaits = !!shown?.fromSeq && items.length >= limits.conversation.joiningPage;
  const rows: Row[] = [];
  let latestDay = -Infinity;

  items.forEach((item, index) => {
    const { message, outgoing } = item;
    const { at, day } = timeOf(message);
    const startsDay = day > latestDay;
    latestDay = Math.max(latestDay, day);
    if (index === 0 && oldestWaits) return;

    const next = items[index + 1]?.message;
    const startsUnread = message.seq === unread?.seq;
    if (startsDay) rows.push({ kind: 'day', key: `day-${day}`, at });
    if (startsUnread) rows.push({ kind: 'unread', key: 'unread', count: unread.count });
    const removedBefore = message.deleted === 'removed' ? removedIn(rows.at(-1)) : 0;
    if (removedBefore > 0) {
      // Keyed by its newest message, which an earlier page leaves as it is.
      rows.splice(-1, 1, { kind: 'removed', key: rowKey(message), count: removedBefore + 1 });
      return;
    }
    rows.push({
      kind: 'message',
      key: rowKey(message),
      message,
      outgoing,
      status: statusOf(item, sources),
      startsGroup: startsUnread || !belongTogether(items[index - 1]?.message, message),
      endsGroup: next?.seq === unread?.seq || !belongTogether(message, next),
    });
  });
  return rows;
}

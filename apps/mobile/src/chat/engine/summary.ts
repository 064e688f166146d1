import {
  type Conversation,
  type Lifetime,
  type Message,
  type ServerEventOf,
} from '@hereabouts/contracts';
import { changedSince } from './merge';
import type { History } from './state';

export function isUnread(message: Message, lastReadSeq: number): boolean {
  const { seq, mine, silent, deleted, folded } = message;
  return seq > lastReadSeq && !mine && !silent && !deleted && !folded;
}

function withMentions(
  conversation: Conversation,
  change: (seqs: number[]) => number[]
): Conversation {
  const seqs = change(conversation.mentionSeqs ?? []);
  if (seqs.length === conversation.mentionCount) return conversation;
  return {
    ...conversation,
    mentionCount: seqs.length,
    mentionSeqs: seqs.length > 0 ? seqs : undefined,
  };
}

/** The conversation's preview and badge once a message is new or has changed. */
export function withMessage(conversation: Conversation, message: Message): Conversation {
  if (message.rev <= conversation.rev) return conversation;
  const waitsForMe = message.forMe && isUnread(message, conversation.lastReadSeq);
  const revised = withMentions({ ...conversation, rev: message.rev }, seqs =>
    waitsForMe ? [...new Set([...seqs, message.seq])] : seqs.filter(seq => seq !== message.seq)
  );
  const lastSeq = conversation.lastMessage?.seq ?? 0;
  if (message.seq < lastSeq) return revised;
  const counts = message.seq > lastSeq && isUnread(message, conversation.lastReadSeq);
  return {
    ...revised,
    // A quote would outlive the deletion of what it quotes.
    lastMessage: { ...message, quote: undefined },
    lastMessageAt: message.createdAt,
    unreadCount: conversation.unreadCount + Number(counts),
  };
}

/** The same for the messages of a digest, some of which a fetch may have counted already. */
export function withDigest(
  conversation: Conversation,
  { message, unread }: ServerEventOf<'message.digest'>
): Conversation {
  if (message.rev <= conversation.rev) return conversation;
  const counted = Math.max(conversation.lastMessage?.seq ?? 0, conversation.lastReadSeq);
  const unreadCount = unread.reduce(
    (sum, { from, to }) => sum + Math.max(0, to - Math.max(from - 1, counted)),
    conversation.unreadCount
  );
  return { ...withMessage(conversation, message), unreadCount };
}

/** Each place that the phone does not hold is taken for an unread message, since most are. */
function unreadAfter(
  seq: number,
  { lastMessage, unreadCount }: Conversation,
  history?: History
): number {
  const held = history?.messages.filter(message => message.seq > seq) ?? [];
  const heldFrom = Math.max(seq + 1, history?.fromSeq ?? 0);
  const placesHeld = Math.max(0, (held.at(-1)?.seq ?? 0) - heldFrom + 1);
  const placesLeft = Math.max(0, (lastMessage?.seq ?? 0) - seq - placesHeld);
  return Math.min(unreadCount, placesLeft + held.filter(message => isUnread(message, seq)).length);
}

export function withRead(conversation: Conversation, seq: number, history?: History): Conversation {
  if (seq <= conversation.lastReadSeq) return conversation;
  return {
    ...withMentions(conversation, seqs => seqs.filter(later => later > seq)),
    lastReadSeq: seq,
    unreadCount: unreadAfter(seq, conversation, history),
  };
}

/** A life only lengthens and then closes, which tells the later of two reports. */
export function withLifetime(conversation: Conversation, report?: Lifetime | null): Conversation {
  const held = conversation.lifetime;
  if (!report || held?.state !== 'active') return conversation;
  const outdated =
    report.state === 'active' && Date.parse(report.fadesAt) < Date.parse(held.fadesAt);
  return outdated ? conversation : { ...conversation, lifetime: report };
}

/** A fetched conversation, with whatever happened here while the answer was on its way. */
export function reconciled(
  fetched: Conversation,
  held: Conversation | undefined,
  history: History | undefined
): Conversation {
  if (held?.kind !== fetched.kind) return fetched;
  const othersReadSeq = Math.max(fetched.othersReadSeq, held.othersReadSeq);
  const { allReadSeq } = (held.allReadSeq ?? 0) > (fetched.allReadSeq ?? 0) ? held : fetched;
  const timed = withLifetime(
    { ...fetched, othersReadSeq, allReadSeq, lifetime: held.lifetime },
    fetched.lifetime
  );
  const current = changedSince(history, fetched.rev)
    .sort((a, b) => a.rev - b.rev)
    .reduce(withMessage, timed);
  // What was only skimmed is in no history to be replayed from.
  const { rev, lastMessage, lastMessageAt, unreadCount } = held;
  const skimmed = held.epoch === current.epoch &&
    rev > current.rev && { rev, lastMessage, lastMessageAt, unreadCount };
  return withRead({ ...current, ...skimmed }, held.lastReadSeq, history);
}

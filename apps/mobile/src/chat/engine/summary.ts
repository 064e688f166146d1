import { type Conversation, type Lifetime, type Message } from '@hereabouts/contracts';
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

export function withRead(conversation: Conversation, seq: number, history?: History): Conversation {
  if (seq <= conversation.lastReadSeq) return conversation;
  const readAll = seq >= (conversation.lastMessage?.seq ?? 0);
  const left = readAll ? [] : history?.messages.filter(message => isUnread(message, seq));
  return {
    ...withMentions(conversation, seqs => seqs.filter(later => later > seq)),
    lastReadSeq: seq,
    unreadCount: left?.length ?? conversation.unreadCount,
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
  const timed = withLifetime(
    { ...fetched, othersReadSeq, lifetime: held.lifetime },
    fetched.lifetime
  );
  const current = changedSince(history, fetched.rev)
    .sort((a, b) => a.rev - b.rev)
    .reduce(withMessage, timed);
  return withRead(current, held.lastReadSeq, history);
}

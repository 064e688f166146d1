import { limits, truncate, type Conversation, type ConversationKind } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { blockedReach, blocksAround, otherSide } from '../../blocks/rules';
import { found } from '../../platform/refusal';
import { isGone, lifetimeOf } from '../life';
import { SELECT_SEATS, type Seat } from '../rows';
import { peopleIn, plainFacts } from './facts';
import { epochOf } from './history';
import { hiddenFrom, messageView } from './messageView';
import { loadPeople } from './people';
import { SummaryQueries, type ViewedSeat } from './summaryQueries';

/** All of a member's conversations, latest first. */
export async function listConversations(
  manager: EntityManager,
  userId: string,
  now: number
): Promise<Conversation[]> {
  const seats = await manager.query<Seat[]>(`${SELECT_SEATS} AND (p.listed OR c.lastSeq > 0)`, [
    userId,
  ]);
  const present = seats.filter(seat => !isGone(seat, now));
  const conversations = await summarise(manager, userId, present, now);
  return conversations.sort(latestFirst);
}

function latestFirst(a: Conversation, b: Conversation): number {
  const isEarlier =
    a.lastMessageAt === b.lastMessageAt ? a.id < b.id : a.lastMessageAt < b.lastMessageAt;
  return isEarlier ? 1 : -1;
}

export async function describeConversation(
  manager: EntityManager,
  seat: Seat,
  now: number
): Promise<Conversation> {
  return found((await summarise(manager, seat.userId, [seat], now))[0]);
}

async function summarise(
  manager: EntityManager,
  userId: string,
  seats: Seat[],
  now: number
): Promise<Conversation[]> {
  const blocks = await blocksAround(manager, userId);
  const hiddenByKind: Partial<Record<ConversationKind, Set<string>>> = {};
  const viewed = seats.map((seat): ViewedSeat => {
    const hidden = (hiddenByKind[seat.kind] ??= hiddenFrom(userId, seat.kind, blocks));
    return { seat, viewer: { userId, afterSeq: seat.afterSeq, hidden } };
  });
  const blockedIds = blocks.map(block => otherSide(block, userId));
  const queries = new SummaryQueries(manager, userId, viewed, blockedIds);
  const [lastMessages, unreadCounts, peers, othersReadSeqs] = await Promise.all([
    queries.lastMessages(),
    queries.unreadCounts(),
    queries.peers(),
    queries.othersReadSeqs(),
  ]);
  const personOf = await loadPeople(manager, [
    ...seats,
    ...peers.values(),
    ...[...lastMessages.values()].flatMap(peopleIn),
  ]);

  return viewed.map(({ seat, viewer }) => {
    const peer = peers.get(seat.id);
    const peerReadSeq = peer && !viewer.hidden.has(peer.userId) ? peer.lastReadSeq : 0;
    // A direct chat keeps its history across my block, but no longer calls for attention.
    const isShunned = peer && blockedReach(blocks, userId, peer.userId) === 'blocked_by_you';
    const last = lastMessages.get(seat.id);
    const lastMessage = last ? messageView(plainFacts(last, personOf), viewer) : null;
    if (lastMessage?.text)
      lastMessage.text = truncate(lastMessage.text, limits.message.quoteLength);
    return {
      id: seat.id,
      kind: seat.kind,
      title: seat.title,
      peer: peer ? personOf(peer.personId) : null,
      me: personOf(seat.personId),
      role: seat.role,
      muted: seat.muted === 1,
      participantCount: seat.participantCount,
      createdAt: seat.createdAt.toISOString(),
      lastMessageAt: lastMessage?.createdAt ?? seat.joinedAt.toISOString(),
      lastMessage,
      unreadCount: isShunned ? 0 : (unreadCounts.get(seat.id) ?? 0),
      lastReadSeq: seat.lastReadSeq,
      othersReadSeq: othersReadSeqs.get(seat.id) ?? peerReadSeq,
      rev: seat.rev,
      epoch: epochOf(seat),
      lifetime: lifetimeOf(seat, now),
    };
  });
}

import type { Conversation } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { EntityManager } from 'typeorm';
import type { Bus } from '../../bus/bus';
import { found } from '../../platform/refusal';
import { isGone, lifetimeOf } from '../life';
import { SELECT_SEATS, type Seat } from '../rows';
import { epochOf } from './history';
import { readPreviews, type Previews } from './previews';

const MAX_CACHED_PREVIEWS = 100_000;

/** Apps ask for their list every minute, and little of it changes in between. */
export class ConversationLists {
  private readonly byMember = new LRUCache<string, Previews>({
    maxSize: MAX_CACHED_PREVIEWS,
    sizeCalculation: previews => previews.size + 1,
  });

  constructor(bus: Bus) {
    // A database that lost its last commits in an outage gives out the same revisions again.
    bus.onGap(() => this.byMember.clear());
  }

  async of(manager: EntityManager, userId: string, now: number): Promise<Conversation[]> {
    const seats = await manager.query<Seat[]>(`${SELECT_SEATS} AND (p.listed OR c.lastSeq > 0)`, [
      userId,
    ]);
    const present = seats.filter(seat => !isGone(seat, now));
    const previews = await readPreviews(manager, userId, present, this.byMember.get(userId));
    this.byMember.set(userId, previews);
    return present.map(seat => summarise(seat, previews, now)).sort(latestFirst);
  }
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
  return summarise(seat, await readPreviews(manager, seat.userId, [seat]), now);
}

function summarise(seat: Seat, previews: Previews, now: number): Conversation {
  const { me, peer, lastMessage, unreadCount, othersReadSeq } = found(previews.get(seat.id));
  return {
    id: seat.id,
    kind: seat.kind,
    title: seat.title,
    peer,
    me,
    role: seat.role,
    muted: seat.muted === 1,
    participantCount: seat.participantCount,
    createdAt: seat.createdAt.toISOString(),
    lastMessageAt: lastMessage?.createdAt ?? seat.joinedAt.toISOString(),
    lastMessage,
    unreadCount,
    lastReadSeq: seat.lastReadSeq,
    othersReadSeq,
    rev: seat.rev,
    epoch: epochOf(seat),
    lifetime: lifetimeOf(seat, now),
  };
}

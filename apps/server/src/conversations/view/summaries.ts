import { kindPolicies, type Conversation } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { EntityManager } from 'typeorm';
import type { Bus } from '../../bus/bus';
import { found } from '../../platform/refusal';
import { lifetimeOf } from '../life';
import { allMemberships, type Membership } from '../rows';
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
    const memberships = await allMemberships(manager, userId, now);
    const present = memberships.filter(({ listed, lastSeq }) => listed || lastSeq > 0);
    const previews = await readPreviews(manager, userId, present, this.byMember.get(userId));
    this.byMember.set(userId, previews);
    return present.map(membership => summarise(membership, previews, now)).sort(latestFirst);
  }
}

function latestFirst(a: Conversation, b: Conversation): number {
  const isEarlier =
    a.lastMessageAt === b.lastMessageAt ? a.id < b.id : a.lastMessageAt < b.lastMessageAt;
  return isEarlier ? 1 : -1;
}

export async function describeConversation(
  manager: EntityManager,
  membership: Membership,
  now: number
): Promise<Conversation> {
  return summarise(membership, await readPreviews(manager, membership.userId, [membership]), now);
}

function summarise(membership: Membership, previews: Previews, now: number): Conversation {
  const preview = found(previews.get(membership.id));
  const { me, peer, request, lastMessage, unreadCount, mentionSeqs, othersReadSeq, allReadSeq } =
    preview;
  return {
    id: membership.id,
    kind: membership.kind,
    title: membership.title,
    peer,
    me,
    request,
    photosOff: membership.photosOff ? true : undefined,
    role: membership.role,
    muted: membership.alerts === 'none',
    alerts: membership.alerts ?? undefined,
    participantCount: membership.participantCount,
    createdAt: membership.createdAt.toISOString(),
    lastMessageAt: lastMessage?.createdAt ?? membership.joinedAt.toISOString(),
    lastMessage,
    lastMessageWhole: preview.lastMessageWhole,
    unreadCount,
    mentionCount: mentionSeqs?.length ?? 0,
    mentionSeqs,
    lastReadSeq: membership.lastReadSeq,
    othersReadSeq,
    allReadSeq: allReadSeq > 0 && !kindPolicies[membership.kind].hasPeer ? allReadSeq : undefined,
    pinned: membership.pinned ? true : undefined,
    archivedSeq: membership.archivedSeq ?? undefined,
    markedUnread: membership.markedUnread ? true : undefined,
    rev: membership.rev,
    epoch: epochOf(membership),
    lifetime: lifetimeOf(membership, now),
  };
}

import { limits, truncate, type Conversation, type ConversationKind } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { blockedReach, blocksAround } from '../../blocks/rules';
import { found } from '../../platform/refusal';
import type { Membership } from '../rows';
import { peopleIn, plainFacts } from './facts';
import { hiddenFrom, messageView } from './messageView';
import { loadPeople } from './people';
import { SummaryQueries, type ViewedMembership } from './summaryQueries';

/** What a member's list shows of a conversation, beyond the columns of their membership. */
interface Preview extends Pick<
  Conversation,
  'me' | 'peer' | 'lastMessage' | 'unreadCount' | 'othersReadSeq'
> {
  version: string;
}

/** By conversation. */
export type Previews = ReadonlyMap<string, Preview>;

/** Messages raise `rev`, and names and blocks the roster version. Others' reading moves neither. */
function versionOf({ rev, rosterStamp, lastReadSeq }: Membership): string {
  return `${rev} ${rosterStamp} ${lastReadSeq}`;
}

function awaitsReaders(membership: Membership, othersReadSeq = 0): boolean {
  return (
    membership.participantCount <= limits.conversation.crowd && othersReadSeq < membership.lastSeq
  );
}

/** One for each of a member's memberships. Those of `earlier` that still hold are not read again. */
export async function readPreviews(
  manager: EntityManager,
  userId: string,
  memberships: Membership[],
  earlier?: Previews
): Promise<Previews> {
  const previews = new Map<string, Preview>();
  for (const membership of memberships) {
    const preview = earlier?.get(membership.id);
    if (preview?.version === versionOf(membership)) previews.set(membership.id, preview);
  }
  const changed = memberships.filter(membership => !previews.has(membership.id));
  const awaiting = memberships.filter(membership =>
    awaitsReaders(membership, previews.get(membership.id)?.othersReadSeq)
  );
  if (changed.length + awaiting.length === 0) return previews;

  const blocks = await blocksAround(manager, userId);
  const hiddenByKind: Partial<Record<ConversationKind, Set<string>>> = {};
  const view = (membership: Membership): ViewedMembership => {
    const hidden = (hiddenByKind[membership.kind] ??= hiddenFrom(userId, membership.kind, blocks));
    return { membership, viewer: { userId, afterSeq: membership.afterSeq, hidden } };
  };
  const viewed = changed.map(view);
  const queries = new SummaryQueries(manager, userId, viewed);
  const [lastMessages, unreadCounts, peers, othersReadSeqs] = await Promise.all([
    queries.lastMessages(),
    queries.unreadCounts(),
    queries.peers(),
    new SummaryQueries(manager, userId, awaiting.map(view)).othersReadSeqs(),
  ]);
  const personOf = await loadPeople(manager, [
    ...changed,
    ...peers.values(),
    ...[...lastMessages.values()].flatMap(peopleIn),
  ]);

  for (const { membership, viewer } of viewed) {
    const peer = peers.get(membership.id);
    // A direct chat keeps its history across my block, but no longer calls for attention.
    const isShunned = peer && blockedReach(blocks, userId, peer.userId) === 'blocked_by_you';
    const last = lastMessages.get(membership.id);
    const lastMessage = last ? messageView(plainFacts(last, personOf), viewer) : null;
    if (lastMessage?.text)
      lastMessage.text = truncate(lastMessage.text, limits.message.quoteLength);
    previews.set(membership.id, {
      version: versionOf(membership),
      me: personOf(membership.personId),
      peer: peer ? personOf(peer.personId) : null,
      lastMessage,
      unreadCount: isShunned ? 0 : (unreadCounts.get(membership.id) ?? 0),
      othersReadSeq: 0,
    });
  }
  for (const [id, othersReadSeq] of othersReadSeqs) {
    previews.set(id, { ...found(previews.get(id)), othersReadSeq });
  }
  return previews;
}

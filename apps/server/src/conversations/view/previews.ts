import { limits, truncate, type Conversation, type ConversationKind } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { blockedReach, blocksAround } from '../../blocks/rules';
import { found } from '../../platform/refusal';
import type { Seat } from '../rows';
import { peopleIn, plainFacts } from './facts';
import { hiddenFrom, messageView } from './messageView';
import { loadPeople } from './people';
import { SummaryQueries, type ViewedSeat } from './summaryQueries';

/** What a member's list shows of a conversation, beyond the columns of their seat. */
interface Preview extends Pick<
  Conversation,
  'me' | 'peer' | 'lastMessage' | 'unreadCount' | 'othersReadSeq'
> {
  version: string;
}

/** By conversation. */
export type Previews = ReadonlyMap<string, Preview>;

/** Messages raise `rev`, and names and blocks change the stamp. Only others' reading moves neither. */
function versionOf({ rev, rosterStamp, lastReadSeq }: Seat): string {
  return `${rev} ${rosterStamp} ${lastReadSeq}`;
}

function awaitsReaders(seat: Seat, othersReadSeq = 0): boolean {
  return seat.participantCount <= limits.conversation.crowd && othersReadSeq < seat.lastSeq;
}

/** One for each of a member's seats. Those of `earlier` that still hold are not read again. */
export async function readPreviews(
  manager: EntityManager,
  userId: string,
  seats: Seat[],
  earlier?: Previews
): Promise<Previews> {
  const previews = new Map<string, Preview>();
  for (const seat of seats) {
    const preview = earlier?.get(seat.id);
    if (preview?.version === versionOf(seat)) previews.set(seat.id, preview);
  }
  const changed = seats.filter(seat => !previews.has(seat.id));
  const awaiting = seats.filter(seat => awaitsReaders(seat, previews.get(seat.id)?.othersReadSeq));
  if (changed.length + awaiting.length === 0) return previews;

  const blocks = await blocksAround(manager, userId);
  const hiddenByKind: Partial<Record<ConversationKind, Set<string>>> = {};
  const view = (seat: Seat): ViewedSeat => {
    const hidden = (hiddenByKind[seat.kind] ??= hiddenFrom(userId, seat.kind, blocks));
    return { seat, viewer: { userId, afterSeq: seat.afterSeq, hidden } };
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

  for (const { seat, viewer } of viewed) {
    const peer = peers.get(seat.id);
    // A direct chat keeps its history across my block, but no longer calls for attention.
    const isShunned = peer && blockedReach(blocks, userId, peer.userId) === 'blocked_by_you';
    const last = lastMessages.get(seat.id);
    const lastMessage = last ? messageView(plainFacts(last, personOf), viewer) : null;
    if (lastMessage?.text)
      lastMessage.text = truncate(lastMessage.text, limits.message.quoteLength);
    previews.set(seat.id, {
      version: versionOf(seat),
      me: personOf(seat.personId),
      peer: peer ? personOf(peer.personId) : null,
      lastMessage,
      unreadCount: isShunned ? 0 : (unreadCounts.get(seat.id) ?? 0),
      othersReadSeq: 0,
    });
  }
  for (const [id, othersReadSeq] of othersReadSeqs) {
    previews.set(id, { ...found(previews.get(id)), othersReadSeq });
  }
  return previews;
}

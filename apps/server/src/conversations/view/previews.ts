import {
  excerptOf,
  limits,
  shownAsReadSeq,
  type Conversation,
  type Message,
} from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { blockedReach } from '../../blocks/rules';
import { found } from '../../platform/refusal';
import type { MessageRow } from '../entities';
import { unreadMentionSeqs } from '../mentions/unreadMentions';
import type { Membership } from '../rows';
import { peopleIn, plainFacts } from './facts';
import { messageView } from './messageView';
import { loadPeople } from './people';
import { SummaryQueries } from './summaryQueries';
import { Visibility } from './visibility';

type LastMessage = Pick<Conversation, 'lastMessage' | 'lastMessageWhole'>;

/** What a member's list shows of a conversation, beyond the columns of their membership. */
interface Preview
  extends
    LastMessage,
    Pick<
      Conversation,
      'me' | 'peer' | 'request' | 'unreadCount' | 'mentionSeqs' | 'othersReadSeq'
    > {
  allReadSeq: number;
  version: string;
}

/** By conversation. */
export type Previews = ReadonlyMap<string, Preview>;

/** Messages raise `rev`, and names and blocks the roster version. Others' reading moves neither. */
function versionOf({ rev, rosterStamp, lastReadSeq }: Membership): string {
  return `${rev} ${rosterStamp} ${lastReadSeq}`;
}

function awaitsReaders({ kind, participantCount, lastSeq }: Membership, known?: Preview): boolean {
  const readSeq = known ? shownAsReadSeq({ ...known, kind }) : 0;
  return participantCount <= limits.conversation.crowd && readSeq < lastSeq;
}

function cutShort(message: Message, { replyToSeq, hasReactions }: MessageRow): LastMessage {
  const { text, mentions } = message;
  const lastMessage = text
    ? { ...message, ...excerptOf({ text, mentions }, limits.message.quoteLength) }
    : message;
  const isWhole = lastMessage.text === text && !replyToSeq && !hasReactions;
  return { lastMessage, lastMessageWhole: isWhole || undefined };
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
    awaitsReaders(membership, previews.get(membership.id))
  );
  if (changed.length + awaiting.length === 0) return previews;

  const visibility = await Visibility.of(manager, userId);
  const viewers = changed.map(membership => visibility.viewer(membership));
  const queries = new SummaryQueries(manager, userId);
  const [lastMessages, unreadCounts, peers, readSeqs] = await Promise.all([
    queries.lastMessages(viewers),
    queries.unreadCounts(viewers),
    queries.peers(viewers),
    queries.readSeqs(awaiting.map(membership => visibility.viewer(membership))),
  ]);
  const mentionSeqs = await unreadMentionSeqs(
    manager,
    viewers.filter(({ id, lastSeq, lastReadSeq }) => {
      // Without a count, one may still lie further back than the count looks.
      const { lastMentionSeq = lastSeq } = unreadCounts.get(id) ?? {};
      return (lastMentionSeq ?? 0) > lastReadSeq;
    })
  );
  const personOf = await loadPeople(manager, [
    ...changed,
    ...peers.values(),
    ...changed.flatMap(({ requestFrom: id }) => (id ? { userId: id, personId: id } : [])),
    ...[...lastMessages.values()].flatMap(peopleIn),
  ]);

  for (const viewer of viewers) {
    const peer = peers.get(viewer.id);
    // A direct chat keeps its history across my block, but no longer calls for attention.
    const reach = peer && blockedReach(visibility.blocks, userId, peer.userId);
    const last = lastMessages.get(viewer.id);
    previews.set(viewer.id, {
      version: versionOf(viewer),
      me: personOf(viewer.personId),
      peer: peer ? personOf(peer.personId) : null,
      request: viewer.requestFrom ? { from: personOf(viewer.requestFrom) } : undefined,
      ...(last
        ? cutShort(messageView(plainFacts(last, personOf), viewer), last)
        : { lastMessage: null }),
      unreadCount: reach === 'blocked_by_you' ? 0 : (unreadCounts.get(viewer.id)?.unreadCount ?? 0),
      mentionSeqs: reach === 'blocked_by_you' ? undefined : mentionSeqs.get(viewer.id),
      othersReadSeq: 0,
      allReadSeq: 0,
    });
  }
  for (const [id, { othersReadSeq, allReadSeq }] of readSeqs) {
    previews.set(id, { ...found(previews.get(id)), othersReadSeq, allReadSeq: allReadSeq ?? 0 });
  }
  return previews;
}

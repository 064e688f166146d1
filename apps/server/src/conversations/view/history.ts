import {
  limits,
  type EndpointResponse,
  type Message,
  type messageEndpoints,
} from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { blocksAround } from '../../blocks/rules';
import { paged } from '../../http/paged';
import type { MessageRow } from '../entities';
import type { Membership } from '../rows';
import { loadFacts } from './facts';
import { hiddenFrom, messageView, visibleWhere, type Viewer } from './messageView';

export function epochOf(membership: Membership): number {
  return membership.epoch + membership.ownEpoch;
}

export async function viewerAt(manager: EntityManager, membership: Membership): Promise<Viewer> {
  const { userId, afterSeq, kind } = membership;
  return {
    userId,
    afterSeq,
    hidden: hiddenFrom(userId, kind, await blocksAround(manager, userId)),
  };
}

async function present(
  manager: EntityManager,
  rows: MessageRow[],
  viewer: Viewer
): Promise<Message[]> {
  return (await loadFacts(manager, rows)).map(facts => messageView(facts, viewer));
}

/** The newest `limit` messages that the viewer may see in a range of `seq`, newest first. */
export async function readMessages(
  manager: EntityManager,
  conversationId: string,
  viewer: Viewer,
  { from = 1, to, limit }: { from?: number; to: number; limit: number }
): Promise<Message[]> {
  const [visible, values] = visibleWhere(conversationId, viewer);
  const rows = await manager.query<MessageRow[]>(
    `SELECT * FROM messages FORCE INDEX (PRIMARY)
     WHERE ${visible} AND seq BETWEEN ? AND ? ORDER BY seq DESC LIMIT ?`,
    [...values, from, to, limit]
  );
  return present(manager, rows, viewer);
}

/** `rev` was read before the rows, so whatever changed in between comes again as a change. */
export async function historyPage(
  manager: EntityManager,
  membership: Membership,
  cursor?: string
): Promise<EndpointResponse<typeof messageEndpoints.history>> {
  const size = limits.conversation.historyPage;
  const range = { to: cursor ? Number(cursor) - 1 : membership.lastSeq, limit: size + 1 };
  const messages = await readMessages(
    manager,
    membership.id,
    await viewerAt(manager, membership),
    range
  );
  return {
    ...paged(messages, size, ({ seq }) => seq),
    rev: membership.rev,
    epoch: epochOf(membership),
  };
}

export async function changesAfter(
  manager: EntityManager,
  membership: Membership,
  after: number
): Promise<EndpointResponse<typeof messageEndpoints.changes>> {
  const size = limits.conversation.changesPage;
  const viewer = await viewerAt(manager, membership);
  const [visible, values] = visibleWhere(membership.id, viewer);
  const rows = await manager.query<MessageRow[]>(
    `SELECT * FROM messages FORCE INDEX (messages_rev)
     WHERE ${visible} AND rev > ? AND rev <= ? ORDER BY rev LIMIT ?`,
    [...values, after, membership.rev, size]
  );
  const rev = rows[size - 1]?.rev ?? membership.rev;
  const items = await present(manager, rows, viewer);
  return { items, rev, epoch: epochOf(membership), hasMore: rev < membership.rev };
}

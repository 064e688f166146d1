import {
  limits,
  type EndpointResponse,
  type HistoryPage,
  type HistoryQuery,
  type Message,
  type messageEndpoints,
} from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Statement } from '../../db/transaction';
import type { MessageRow } from '../entities';
import type { Membership } from '../rows';
import { loadFacts } from './facts';
import { messageView } from './messageView';
import { canSee, viewerOf, visibleWhere, withFolded, type Viewer } from './visibility';

export function epochOf(membership: Membership): number {
  return membership.epoch + membership.ownEpoch;
}

/** Stored messages as the viewer of each one's conversation may see them. The rest are left out. */
export async function viewMessages(
  manager: EntityManager,
  viewers: Viewer[],
  rows: MessageRow[]
): Promise<Message[]> {
  const viewerIn = new Map(viewers.map(viewer => [viewer.conversationId, viewer]));
  return (await loadFacts(manager, rows, viewers)).flatMap(facts => {
    const viewer = viewerIn.get(facts.row.conversationId);
    return viewer && canSee(viewer, facts.row) ? messageView(facts, viewer) : [];
  });
}

type Order = 'ASC' | 'DESC';

interface SeqRange {
  from?: number;
  to: number;
  limit: number;
}

function selectRows(viewer: Viewer, { from = 1, to, limit }: SeqRange, order: Order): Statement {
  const [visible, values] = visibleWhere([viewer]);
  return [
    `SELECT * FROM messages m FORCE INDEX (PRIMARY)
     WHERE ${visible} AND seq BETWEEN ? AND ? ORDER BY seq ${order} LIMIT ?`,
    [...values, from, to, limit],
  ];
}

async function readRows(
  manager: EntityManager,
  viewer: Viewer,
  range: SeqRange,
  order: Order
): Promise<MessageRow[]> {
  const { from = 1, to } = range;
  return from > to ? [] : manager.query(...selectRows(viewer, range, order));
}

/** The newest `limit` messages that each viewer may see in a range of `seq`, newest first. */
export async function readMessages(
  manager: EntityManager,
  readers: { viewer: Viewer; range: SeqRange }[]
): Promise<Message[]> {
  if (readers.length === 0) return [];
  const parts = readers.map(({ viewer, range }) => selectRows(viewer, range, 'DESC'));
  const rows = await manager.query<MessageRow[]>(
    parts.map(([sql]) => `(${sql})`).join(' UNION ALL '),
    parts.flatMap(([, values]) => values)
  );
  const viewers = readers.map(({ viewer }) => viewer);
  return viewMessages(
    manager,
    viewers,
    rows.sort((a, b) => b.seq - a.seq)
  );
}

/** A page grows both ways from one `seq`: `newer` messages from it on, and `older` ones before it. */
function pagePlan(
  { cursor, newerCursor, around }: HistoryQuery,
  size: number
): { seq: number; newer: number; older: number } {
  if (around !== undefined) return { seq: around, newer: size / 2, older: size / 2 };
  if (newerCursor) return { seq: Number(newerCursor) + 1, newer: size, older: 0 };
  return { seq: Number(cursor ?? Infinity), newer: 0, older: size };
}

/** `rev` was read before the rows, so whatever changed in between comes again as a change. */
export async function historyPage(
  manager: EntityManager,
  membership: Membership,
  query: HistoryQuery,
  size: number = limits.conversation.historyPage
): Promise<HistoryPage> {
  const { lastSeq, rev } = membership;
  const plan = pagePlan(query, size);
  const seq = Math.min(plan.seq, lastSeq + 1);
  const viewer = withFolded(await viewerOf(manager, membership));
  // One more is read on each side, to tell whether the history goes on there.
  const [newer, older] = await Promise.all([
    readRows(manager, viewer, { from: seq, to: lastSeq, limit: plan.newer + 1 }, 'ASC'),
    readRows(manager, viewer, { to: seq - 1, limit: plan.older + 1 }, 'DESC'),
  ]);
  const rows = [...newer.slice(0, plan.newer).reverse(), ...older.slice(0, plan.older)];
  return {
    items: await viewMessages(manager, [viewer], rows),
    nextCursor: older.length > plan.older ? String(rows.at(-1)?.seq ?? seq) : null,
    newerCursor: newer.length > plan.newer ? String(rows[0]?.seq ?? 0) : null,
    rev,
    epoch: epochOf(membership),
  };
}

export async function changesAfter(
  manager: EntityManager,
  membership: Membership,
  after: number
): Promise<EndpointResponse<typeof messageEndpoints.changes>> {
  const size = limits.conversation.changesPage;
  const viewer = withFolded(await viewerOf(manager, membership));
  const [visible, values] = visibleWhere([viewer]);
  const rows = await manager.query<MessageRow[]>(
    `SELECT * FROM messages m FORCE INDEX (messages_rev)
     WHERE ${visible} AND rev > ? AND rev <= ? ORDER BY rev LIMIT ?`,
    [...values, after, membership.rev, size]
  );
  const rev = rows[size - 1]?.rev ?? membership.rev;
  const items = await viewMessages(manager, [viewer], rows);
  return { items, rev, epoch: epochOf(membership), hasMore: rev < membership.rev };
}

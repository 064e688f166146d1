import type { EntityManager } from 'typeorm';
import type { Tx } from '../db/database';
import type { Statement } from '../db/transaction';
import type { LockClause } from '../platform/lane';
import { found } from '../platform/refusal';
import { sharedRead, sharedRowsOfMember } from '../platform/sharedRead';
import type { ConversationRow, ParticipantRow } from './entities';
import { isGone } from './life';

/** A conversation, with one participant's place in it. */
export type Membership = ConversationRow & ParticipantRow;

const SELECT_MEMBERSHIPS = `SELECT c.*, p.* FROM participants p
  JOIN conversations c ON c.id = p.conversationId WHERE p.leftAt IS NULL`;

const membershipsOf = sharedRowsOfMember<Membership>(`${SELECT_MEMBERSHIPS} AND p.userId IN (?)`);

/** In those of the conversations that the member is in. */
export async function findMemberships(
  manager: EntityManager,
  userId: string,
  conversationIds: string[],
  now: number
): Promise<Membership[]> {
  if (conversationIds.length === 0) return [];
  const sql = `${SELECT_MEMBERSHIPS} AND p.userId = ? AND p.conversationId IN (?)`;
  const memberships = await manager.query<Membership[]>(sql, [userId, conversationIds]);
  return memberships.filter(membership => !isGone(membership, now));
}

export type MembershipId = Pick<Membership, 'conversationId' | 'userId'>;

export function membershipKey({ conversationId, userId }: MembershipId): string {
  return conversationId + userId;
}

/** A condition on `participants p`. */
export function whereMemberships(ids: MembershipId[]): Statement {
  return [
    ids.map(() => '(p.conversationId = ? AND p.userId = ?)').join(' OR '),
    ids.flatMap(id => [id.conversationId, id.userId]),
  ];
}

/** Those that exist, also of conversations that are gone. */
async function readMemberships(
  manager: EntityManager,
  ids: MembershipId[]
): Promise<(id: MembershipId) => Membership | undefined> {
  const [where, values] = whereMemberships(ids);
  const rows = await manager.query<Membership[]>(`${SELECT_MEMBERSHIPS} AND (${where})`, values);
  const byKey = new Map(rows.map(row => [membershipKey(row), row]));
  return id => byKey.get(membershipKey(id));
}

const membershipAt = sharedRead(readMemberships);

/** Those of many members' that exist, by `membershipKey`. */
export async function membershipsByKey(
  manager: EntityManager,
  ids: MembershipId[],
  now: number
): Promise<Map<string, Membership>> {
  const memberships = ids.map(await readMemberships(manager, ids)).filter(row => !!row);
  const present = memberships.filter(membership => !isGone(membership, now));
  return new Map(present.map(membership => [membershipKey(membership), membership]));
}

export async function allMemberships(
  manager: EntityManager,
  userId: string,
  now: number
): Promise<Membership[]> {
  const memberships = await membershipsOf(manager, userId);
  return memberships.filter(membership => !isGone(membership, now));
}

/** To an outsider a conversation does not exist. */
export async function requireMembership(
  manager: EntityManager,
  userId: string,
  conversationId: string,
  now: number
): Promise<Membership> {
  const membership = await membershipAt(manager, { conversationId, userId });
  return found(membership && !isGone(membership, now) ? membership : undefined);
}

/** Locks in id order, so that two transactions cannot each wait for the other. */
export function lockStatement(ids: string[], lock: LockClause = 'FOR UPDATE'): Statement {
  return [
    `SELECT * FROM conversations FORCE INDEX (PRIMARY) WHERE id IN (?) ORDER BY id ${lock}`,
    [ids],
  ];
}

export async function lockConversations(
  tx: Tx,
  ids: string[],
  lock?: LockClause
): Promise<ConversationRow[]> {
  return ids.length === 0 ? [] : tx.manager.query(...lockStatement(ids, lock));
}

/** For a lane: tells the conversations that were skipped from those that do not exist. */
export async function skippedAmong(
  tx: Tx,
  ids: string[],
  locked: ConversationRow[]
): Promise<Set<string>> {
  const missing = new Set(ids);
  for (const { id } of locked) missing.delete(id);
  if (missing.size === 0) return missing;
  const skipped = await tx.manager.query<Pick<ConversationRow, 'id'>[]>(
    'SELECT id FROM conversations WHERE id IN (?)',
    [[...missing]]
  );
  return new Set(skipped.map(({ id }) => id));
}

/** An upsert must name these, though it only ever updates here. */
const REQUIRED_COLUMNS = [
  'id',
  'kind',
  'createdBy',
  'createdAt',
  'lastSeq',
  'rev',
  'epoch',
  'rosterStamp',
  'participantCount',
  'activityCount',
] as const;

/** Writes `columns` of many locked rows in one statement. */
export function saveStatement(
  rows: ConversationRow[],
  columns: (keyof ConversationRow)[]
): Statement {
  const written = [...new Set([...REQUIRED_COLUMNS, ...columns])];
  const assignments = columns.map(column => `${column} = VALUES(${column})`).join(', ');
  return [
    `INSERT INTO conversations (??) VALUES ? ON DUPLICATE KEY UPDATE ${assignments}`,
    [written, rows.map(row => written.map(column => row[column]))],
  ];
}

export async function saveConversations(
  tx: Tx,
  rows: ConversationRow[],
  columns: (keyof ConversationRow)[]
): Promise<void> {
  if (rows.length > 0) await tx.manager.query(...saveStatement(rows, columns));
}

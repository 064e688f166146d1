import type { Message, REACTIONS } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import {
  IS_UNFOLDED,
  viewMessages,
  type ConversationRow,
  type MessageRow,
  type Viewer,
} from '../../conversations';
import type { SearchRow } from './block';

/**
 * Which of `messages m` can be found, and by what text. Whatever changes either for a message must
 * give it a new `rev`, as it must anyway for phones to hear of it.
 */
const IS_SEARCHABLE = `m.text IS NOT NULL AND ${IS_UNFOLDED}`;
const SEARCHED_TEXT = 'm.text';

const APPROVING: (typeof REACTIONS)[number][] = ['👍', '❤️', '🙏', '🎉'];

const ROW_COLUMNS = `seq, senderId, replyToSeq,
    IF(${IS_SEARCHABLE}, ${SEARCHED_TEXT}, NULL) AS text,
    TIMESTAMPDIFF(MICROSECOND, TIMESTAMP '1970-01-01 00:00:00', createdAt) / 1e3 AS sentAt,
    IF(hasReactions, (SELECT COUNT(*) FROM reactions r
      WHERE r.conversationId = m.conversationId AND r.seq = m.seq AND r.emoji IN (?)), 0) AS approvals`;

export type Head = Pick<ConversationRow, 'id' | 'lastSeq' | 'rev'>;
export type Address = Pick<MessageRow, 'conversationId' | 'seq'>;

export async function readHeads(manager: EntityManager, ids: string[]): Promise<Map<string, Head>> {
  const heads = await manager.query<Head[]>(
    'SELECT id, lastSeq, rev FROM conversations WHERE id IN (?) AND lastSeq > 0',
    [['', ...ids]]
  );
  return new Map(heads.map(head => [head.id, head]));
}

export function readRange(
  manager: EntityManager,
  conversationId: string,
  fromSeq: number,
  count: number
): Promise<SearchRow[]> {
  return manager.query(
    `SELECT ${ROW_COLUMNS} FROM messages m FORCE INDEX (PRIMARY)
     WHERE conversationId = ? AND seq >= ? AND seq < ?`,
    [APPROVING, conversationId, fromSeq, fromSeq + count]
  );
}

/** The messages before `endSeq` in each of these conversations. */
export function readBeginnings(
  manager: EntityManager,
  heads: Head[],
  endSeq: number
): Promise<(SearchRow & Address)[]> {
  return manager.query(
    `SELECT conversationId, ${ROW_COLUMNS} FROM messages m FORCE INDEX (PRIMARY)
     WHERE conversationId IN (?) AND seq < ?`,
    [APPROVING, heads.map(({ id }) => id), endSeq]
  );
}

export function readChanges(
  manager: EntityManager,
  conversationId: string,
  afterRev: number
): Promise<SearchRow[]> {
  return manager.query(
    `SELECT ${ROW_COLUMNS} FROM messages m FORCE INDEX (messages_rev)
     WHERE conversationId = ? AND rev > ?`,
    [APPROVING, conversationId, afterRev]
  );
}

/** Gives each hit its message as it is now. One that the viewer may no longer find is dropped. */
export async function withMessages<Hit extends Address>(
  manager: EntityManager,
  viewers: Viewer[],
  hits: Hit[]
): Promise<(Hit & { message: Message })[]> {
  if (hits.length === 0) return [];
  const rows = await manager.query<MessageRow[]>(
    `SELECT * FROM messages m WHERE (conversationId, seq) IN (?) AND ${IS_SEARCHABLE}`,
    [hits.map(({ conversationId, seq }) => [conversationId, seq])]
  );
  const theirViewers = viewers.filter(viewer =>
    hits.some(hit => hit.conversationId === viewer.conversationId)
  );
  const messages = await viewMessages(manager, theirViewers, rows);
  return hits.flatMap(hit => {
    const message = messages.find(
      ({ conversationId, seq }) => seq === hit.seq && conversationId === hit.conversationId
    );
    return message ? [{ ...hit, message }] : [];
  });
}

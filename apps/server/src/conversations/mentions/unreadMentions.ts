import { limits, type Message } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { MessageRow } from '../entities';
import type { Membership } from '../rows';
import { viewMessages } from '../view/history';
import { visibleWhere, type Viewer } from '../view/visibility';

type Reader = Viewer & Pick<Membership, 'lastReadSeq'>;

/** The newest of each reader's, in one query that reads no other message. */
async function selectUnread<Row>(
  manager: EntityManager,
  readers: Reader[],
  columns: string
): Promise<Row[]> {
  if (readers.length === 0) return [];
  const parts = readers.map(reader => {
    const { conversationId, userId, lastReadSeq } = reader;
    const [visible, values] = visibleWhere([reader]);
    return {
      sql: `(SELECT DISTINCT m.conversationId, t.seq FROM mentions t
        STRAIGHT_JOIN messages m ON m.conversationId = t.conversationId AND m.seq = t.seq
        WHERE t.conversationId = ? AND t.userId = ? AND t.seq > ? AND m.senderId <> t.userId
          AND m.deleted IS NULL AND ${visible} ORDER BY t.seq DESC LIMIT ?)`,
      values: [conversationId, userId, lastReadSeq, ...values, limits.conversation.mentionCount],
    };
  });
  return manager.query(
    `SELECT ${columns} FROM (${parts.map(part => part.sql).join(' UNION ALL ')}) unread
     STRAIGHT_JOIN messages m ON m.conversationId = unread.conversationId AND m.seq = unread.seq
     ORDER BY m.createdAt DESC, m.seq DESC`,
    parts.flatMap(part => part.values)
  );
}

/** By conversation, oldest first. One without any has no entry. */
export async function unreadMentionSeqs(
  manager: EntityManager,
  readers: Reader[]
): Promise<Map<string, number[]>> {
  type Address = Pick<MessageRow, 'conversationId' | 'seq'>;
  const rows = await selectUnread<Address>(manager, readers, 'm.conversationId, m.seq');
  const seqs = new Map(rows.map(row => [row.conversationId, [] as number[]]));
  for (const row of rows.sort((a, b) => a.seq - b.seq)) seqs.get(row.conversationId)?.push(row.seq);
  return seqs;
}

/** The unread messages that reply to one account or mention it, newest first. */
export async function readUnreadMentions(
  manager: EntityManager,
  readers: Reader[]
): Promise<Message[]> {
  return viewMessages(manager, readers, await selectUnread<MessageRow>(manager, readers, 'm.*'));
}

import { kindPolicies, limits } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Statement } from '../../db/transaction';
import type { MessageRow, ParticipantRow } from '../entities';
import type { Membership } from '../rows';
import { messagesAt } from './facts';
import { canSee, IS_UNFOLDED, visibleWhere, type Viewer } from './visibility';

type Entry = Membership & Viewer;
type Peer = Pick<ParticipantRow, 'conversationId' | 'userId' | 'personId'>;

interface Unread {
  unreadCount: number;
  /** Of the newest message that addresses the member, read or not. */
  lastMentionSeq: number | null;
}

interface ReadSeqs {
  othersReadSeq: number;
  /** Null for someone who is alone there. */
  allReadSeq: number | null;
}

function byConversation<Row extends { conversationId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.conversationId, row]));
}

/** What one member's list shows beside each conversation. Each part is one query for all of them. */
export class SummaryQueries {
  constructor(
    private readonly manager: EntityManager,
    private readonly userId: string
  ) {}

  async lastMessages(entries: Entry[]): Promise<Map<string, MessageRow>> {
    const active = entries.filter(entry => entry.lastSeq > entry.afterSeq);
    const newest = byConversation(
      await messagesAt(
        this.manager,
        active.map(entry => [entry.id, entry.lastSeq])
      )
    );
    const behindHidden = active.flatMap(entry => {
      const row = newest.get(entry.id);
      if (!row || canSee(entry, row)) return [];
      newest.delete(entry.id);
      return [visibleWhere([entry])];
    });
    const earlier = await this.select<MessageRow>(
      behindHidden,
      behindHidden
        .map(
          ([visible]) =>
            `(SELECT * FROM messages m FORCE INDEX (PRIMARY) WHERE ${visible} ORDER BY seq DESC LIMIT 1)`
        )
        .join(' UNION ALL '),
      behindHidden.flatMap(([, values]) => values)
    );
    for (const row of earlier) newest.set(row.conversationId, row);
    return newest;
  }

  unreadCounts(entries: Entry[]): Promise<Map<string, Unread>> {
    const unread = entries.filter(entry => entry.lastSeq > entry.lastReadSeq);
    return this.tally(unread, (alike, ignored) => {
      const ranges = alike.map(() => '(conversationId = ? AND seq BETWEEN ? AND ?)').join(' OR ');
      const bounds = alike.flatMap(({ id, lastReadSeq, lastSeq }) => [
        id,
        Math.max(lastReadSeq, lastSeq - limits.conversation.unreadCount) + 1,
        lastSeq,
      ]);
      return [
        `SELECT conversationId, SUM(senderId NOT IN (?)) AS unreadCount,
           (SELECT MAX(t.seq) FROM mentions t
            WHERE t.conversationId = m.conversationId AND t.userId = ?) AS lastMentionSeq
         FROM messages m FORCE INDEX (PRIMARY)
         WHERE NOT silent AND deleted IS NULL AND ${IS_UNFOLDED} AND (${ranges})
         GROUP BY conversationId`,
        [ignored, this.userId, ...bounds],
      ];
    });
  }

  async peers(entries: Entry[]): Promise<Map<string, Peer>> {
    const pairs = entries.filter(({ kind }) => kindPolicies[kind].hasPeer);
    return byConversation(
      await this.select<Peer>(
        pairs,
        `SELECT conversationId, userId, personId FROM participants FORCE INDEX (PRIMARY)
         WHERE conversationId IN (?) AND userId <> ?`,
        [pairs.map(entry => entry.id), this.userId]
      )
    );
  }

  /** The second figure follows the rules of `readersOf` and `sharedSeq`. */
  readSeqs(entries: Entry[]): Promise<Map<string, ReadSeqs>> {
    return this.tally(entries, (alike, ignored) => [
      `SELECT conversationId,
         MAX(IF(userId IN (?) OR requestFrom IS NOT NULL OR lastReadSeq <= afterSeq, 0, lastReadSeq))
           AS othersReadSeq,
         MIN(CASE WHEN userId IN (?) OR leftAt IS NOT NULL THEN NULL
           WHEN requestFrom IS NOT NULL THEN afterSeq ELSE lastReadSeq END)
           AS allReadSeq
       FROM participants FORCE INDEX (PRIMARY) WHERE conversationId IN (?) GROUP BY conversationId`,
      [ignored, ignored, alike.map(({ id }) => id)],
    ]);
  }

  /** Figures for each conversation, which ignore the member and those hidden from them there. */
  private async tally<Figures>(
    subjects: Entry[],
    statementFor: (alike: Membership[], ignoredIds: string[]) => Statement
  ): Promise<Map<string, Figures>> {
    const parts = [...new Set(subjects.map(entry => entry.hidden))].map(hidden =>
      statementFor(
        subjects.filter(entry => entry.hidden === hidden),
        [this.userId, ...hidden]
      )
    );
    const rows = await this.select<Figures & { conversationId: string }>(
      parts,
      parts.map(([sql]) => sql).join(' UNION ALL '),
      parts.flatMap(([, values]) => values)
    );
    return byConversation(rows);
  }

  private async select<Row>(subjects: unknown[], sql: string, values: unknown[]): Promise<Row[]> {
    return subjects.length === 0 ? [] : this.manager.query<Row[]>(sql, values);
  }
}

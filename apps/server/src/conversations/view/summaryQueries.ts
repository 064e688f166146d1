import { limits } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Statement } from '../../db/transaction';
import type { MessageRow, ParticipantRow } from '../entities';
import type { Seat } from '../rows';
import { canSee, visibleWhere, type Viewer } from './messageView';

export interface ViewedSeat {
  seat: Seat;
  viewer: Viewer;
}

type Peer = Pick<ParticipantRow, 'conversationId' | 'userId' | 'personId'>;

function isPair({ seat }: ViewedSeat): boolean {
  return seat.kind === 'direct' || seat.kind === 'meet';
}

function byConversation<Row extends { conversationId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.conversationId, row]));
}

/** What one member's list shows beside each conversation. Each part is one query for all of them. */
export class SummaryQueries {
  constructor(
    private readonly manager: EntityManager,
    private readonly userId: string,
    private readonly seats: ViewedSeat[]
  ) {}

  async lastMessages(): Promise<Map<string, MessageRow>> {
    const active = this.seats.filter(({ seat }) => seat.lastSeq > seat.afterSeq);
    const newest = byConversation(
      await this.select<MessageRow>(
        active,
        'SELECT * FROM messages WHERE (conversationId, seq) IN (?)',
        [active.map(({ seat }) => [seat.id, seat.lastSeq])]
      )
    );
    const behindHidden = active.flatMap(({ seat, viewer }) => {
      const row = newest.get(seat.id);
      if (!row || canSee(viewer, row)) return [];
      newest.delete(seat.id);
      return [visibleWhere(seat.id, viewer)];
    });
    const earlier = await this.select<MessageRow>(
      behindHidden,
      behindHidden
        .map(
          ([visible]) =>
            `(SELECT * FROM messages FORCE INDEX (PRIMARY) WHERE ${visible} ORDER BY seq DESC LIMIT 1)`
        )
        .join(' UNION ALL '),
      behindHidden.flatMap(([, values]) => values)
    );
    for (const row of earlier) newest.set(row.conversationId, row);
    return newest;
  }

  unreadCounts(): Promise<Map<string, number>> {
    const unread = this.seats.filter(({ seat }) => seat.lastSeq > seat.lastReadSeq);
    return this.tally(unread, (seats, ignored) => {
      const ranges = seats.map(() => '(conversationId = ? AND seq BETWEEN ? AND ?)').join(' OR ');
      const bounds = seats.flatMap(({ id, lastReadSeq, lastSeq }) => [
        id,
        Math.max(lastReadSeq, lastSeq - limits.conversation.unreadCount) + 1,
        lastSeq,
      ]);
      return [
        `SELECT conversationId, SUM(senderId NOT IN (?)) AS figure FROM messages FORCE INDEX (PRIMARY)
         WHERE NOT silent AND deleted IS NULL AND (${ranges}) GROUP BY conversationId`,
        [ignored, ...bounds],
      ];
    });
  }

  async peers(): Promise<Map<string, Peer>> {
    const pairs = this.seats.filter(isPair);
    return byConversation(
      await this.select<Peer>(
        pairs,
        `SELECT conversationId, userId, personId FROM participants FORCE INDEX (PRIMARY)
         WHERE conversationId IN (?) AND userId <> ?`,
        [pairs.map(({ seat }) => seat.id), this.userId]
      )
    );
  }

  othersReadSeqs(): Promise<Map<string, number>> {
    return this.tally(this.seats, (seats, ignored) => [
      `SELECT conversationId, MAX(IF(userId IN (?), 0, lastReadSeq)) AS figure
       FROM participants FORCE INDEX (PRIMARY)
       WHERE conversationId IN (?) AND lastReadSeq > afterSeq GROUP BY conversationId`,
      [ignored, seats.map(({ id }) => id)],
    ]);
  }

  /** A figure for each conversation, which ignores the member and those hidden from them there. */
  private async tally(
    subjects: ViewedSeat[],
    statementFor: (seats: Seat[], ignoredIds: string[]) => Statement
  ): Promise<Map<string, number>> {
    const parts = [...new Set(subjects.map(({ viewer }) => viewer.hidden))].map(hidden =>
      statementFor(
        subjects.filter(({ viewer }) => viewer.hidden === hidden).map(({ seat }) => seat),
        [this.userId, ...hidden]
      )
    );
    const rows = await this.select<{ conversationId: string; figure: number }>(
      parts,
      parts.map(([sql]) => sql).join(' UNION ALL '),
      parts.flatMap(([, values]) => values)
    );
    return new Map(rows.map(({ conversationId, figure }) => [conversationId, figure]));
  }

  private async select<Row>(subjects: unknown[], sql: string, values: unknown[]): Promise<Row[]> {
    return subjects.length === 0 ? [] : this.manager.query<Row[]>(sql, values);
  }
}

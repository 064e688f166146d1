import { limits } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { MessageRow, ParticipantRow } from '../entities';
import type { Seat } from '../rows';
import { canSee, visibleWhere, type Viewer } from './messageView';

export interface ViewedSeat {
  seat: Seat;
  viewer: Viewer;
}

type Peer = Pick<ParticipantRow, 'conversationId' | 'userId' | 'personId'>;

interface Tally {
  conversationId: string;
  /** Set where the figure is a blocked account's own, which some conversations hide. */
  blockedId: string | null;
  figure: number;
}

function isPair({ seat }: ViewedSeat): boolean {
  return seat.kind === 'direct' || seat.kind === 'meet';
}

function byConversation<Row extends { conversationId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.conversationId, row]));
}

/** What one member's list shows beside each conversation. Each part is one query for all of them. */
export class SummaryQueries {
  private readonly viewers: Map<string, Viewer>;

  constructor(
    private readonly manager: EntityManager,
    private readonly userId: string,
    private readonly seats: ViewedSeat[],
    private readonly blockedIds: string[]
  ) {
    this.viewers = new Map(seats.map(({ seat, viewer }) => [seat.id, viewer]));
  }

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

  async unreadCounts(): Promise<Map<string, number>> {
    const unread = this.seats.filter(({ seat }) => seat.lastSeq > seat.lastReadSeq);
    const ranges = unread.map(() => '(conversationId = ? AND seq BETWEEN ? AND ?)').join(' OR ');
    const bounds = unread.flatMap(({ seat: { id, lastReadSeq, lastSeq } }) => [
      id,
      Math.max(lastReadSeq, lastSeq - limits.conversation.unreadCount) + 1,
      lastSeq,
    ]);
    const tallies = await this.select<Tally>(
      unread,
      `SELECT conversationId, IF(senderId IN (?), senderId, NULL) AS blockedId, COUNT(*) AS figure
       FROM messages FORCE INDEX (PRIMARY)
       WHERE senderId <> ? AND NOT silent AND deleted IS NULL AND (${ranges})
       GROUP BY conversationId, blockedId`,
      [['', ...this.blockedIds], this.userId, ...bounds]
    );
    return this.combine(tallies, (sum, count) => sum + count);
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

  async othersReadSeqs(): Promise<Map<string, number>> {
    const tallies = await this.select<Tally>(
      this.seats,
      `SELECT conversationId, IF(userId IN (?), userId, NULL) AS blockedId, MAX(lastReadSeq) AS figure
       FROM participants FORCE INDEX (PRIMARY)
       WHERE conversationId IN (?) AND userId <> ? AND lastReadSeq > afterSeq
       GROUP BY conversationId, blockedId`,
      [['', ...this.blockedIds], this.seats.map(({ seat }) => seat.id), this.userId]
    );
    return this.combine(tallies, Math.max);
  }

  private combine(tallies: Tally[], merge: (a: number, b: number) => number): Map<string, number> {
    const totals = new Map<string, number>();
    for (const { conversationId, blockedId, figure } of tallies) {
      if (blockedId && this.viewers.get(conversationId)?.hidden.has(blockedId)) continue;
      totals.set(conversationId, merge(totals.get(conversationId) ?? 0, figure));
    }
    return totals;
  }

  private async select<Row>(subjects: unknown[], sql: string, values: unknown[]): Promise<Row[]> {
    return subjects.length === 0 ? [] : this.manager.query<Row[]>(sql, values);
  }
}

import { limits } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Statement } from '../../db/transaction';
import type { MessageRow, ParticipantRow } from '../entities';
import type { Membership } from '../rows';
import { canSee, visibleWhere, type Viewer } from './messageView';

export interface ViewedMembership {
  membership: Membership;
  viewer: Viewer;
}

type Peer = Pick<ParticipantRow, 'conversationId' | 'userId' | 'personId'>;

function isPair({ membership }: ViewedMembership): boolean {
  return membership.kind === 'direct' || membership.kind === 'meet';
}

function byConversation<Row extends { conversationId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.conversationId, row]));
}

/** What one member's list shows beside each conversation. Each part is one query for all of them. */
export class SummaryQueries {
  constructor(
    private readonly manager: EntityManager,
    private readonly userId: string,
    private readonly memberships: ViewedMembership[]
  ) {}

  async lastMessages(): Promise<Map<string, MessageRow>> {
    const active = this.memberships.filter(
      ({ membership }) => membership.lastSeq > membership.afterSeq
    );
    const newest = byConversation(
      await this.select<MessageRow>(
        active,
        'SELECT * FROM messages WHERE (conversationId, seq) IN (?)',
        [active.map(({ membership }) => [membership.id, membership.lastSeq])]
      )
    );
    const behindHidden = active.flatMap(({ membership, viewer }) => {
      const row = newest.get(membership.id);
      if (!row || canSee(viewer, row)) return [];
      newest.delete(membership.id);
      return [visibleWhere(membership.id, viewer)];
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
    const unread = this.memberships.filter(
      ({ membership }) => membership.lastSeq > membership.lastReadSeq
    );
    return this.tally(unread, (memberships, ignored) => {
      const ranges = memberships
        .map(() => '(conversationId = ? AND seq BETWEEN ? AND ?)')
        .join(' OR ');
      const bounds = memberships.flatMap(({ id, lastReadSeq, lastSeq }) => [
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
    const pairs = this.memberships.filter(isPair);
    return byConversation(
      await this.select<Peer>(
        pairs,
        `SELECT conversationId, userId, personId FROM participants FORCE INDEX (PRIMARY)
         WHERE conversationId IN (?) AND userId <> ?`,
        [pairs.map(({ membership }) => membership.id), this.userId]
      )
    );
  }

  othersReadSeqs(): Promise<Map<string, number>> {
    return this.tally(this.memberships, (memberships, ignored) => [
      `SELECT conversationId, MAX(IF(userId IN (?), 0, lastReadSeq)) AS figure
       FROM participants FORCE INDEX (PRIMARY)
       WHERE conversationId IN (?) AND lastReadSeq > afterSeq GROUP BY conversationId`,
      [ignored, memberships.map(({ id }) => id)],
    ]);
  }

  /** A figure for each conversation, which ignores the member and those hidden from them there. */
  private async tally(
    subjects: ViewedMembership[],
    statementFor: (memberships: Membership[], ignoredIds: string[]) => Statement
  ): Promise<Map<string, number>> {
    const parts = [...new Set(subjects.map(({ viewer }) => viewer.hidden))].map(hidden =>
      statementFor(
        subjects
          .filter(({ viewer }) => viewer.hidden === hidden)
          .map(({ membership }) => membership),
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

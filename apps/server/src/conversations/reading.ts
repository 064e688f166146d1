import { limits } from '@hereabouts/contracts';
import { Lane, RowsBusy, type LockClause } from '../platform/lane';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { AllRead } from './readers/allRead';
import type { Roster } from './roster';
import type { Rosters } from './rosters';
import {
  membershipKey,
  membershipsByKey,
  whereMemberships,
  type Membership,
  type MembershipId,
} from './rows';

const MAX_BATCH = 512;
const GATHER_MS = 100;

interface ReadReport {
  conversationId: string;
  userId: string;
  seq: number;
  /** The device that read, which need not be told. */
  connectionId?: string;
}

/** How far people have read. Every reader reports every message, so reports share their commits. */
export class Reading {
  private readonly lane = new Lane<ReadReport>({
    maxBatch: MAX_BATCH,
    gatherMs: GATHER_MS,
    keyOf: membershipKey,
    commit: (batch, lock) => this.settle(batch, lock),
  });
  /** The furthest that each participant has been told that anyone else has read. */
  private told = new WeakMap<Roster, Map<string, number>>();
  private readonly allRead: AllRead;

  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters
  ) {
    this.allRead = new AllRead(platform);
    platform.bus.onGap(() => {
      this.told = new WeakMap();
    });
  }

  /** Resolves once the position is stored. Refuses anyone who is not a participant. */
  report(report: ReadReport): Promise<void> {
    return this.lane.push(report);
  }

  private async settle(batch: ReadReport[], lock: LockClause): Promise<(Refusal | undefined)[]> {
    const { db, clock } = this.platform;
    const memberships = await membershipsByKey(db.expressManager, batch, clock.now());
    await this.advance(batch, memberships, lock);
    return batch.map(report =>
      memberships.has(membershipKey(report)) ? undefined : new Refusal('not_found')
    );
  }

  private async advance(
    reports: ReadReport[],
    memberships: Map<string, Membership>,
    lock: LockClause
  ): Promise<void> {
    const moves: ReadReport[] = [];
    const shared = new Map<string, Membership>();
    for (const report of reports) {
      const membership = memberships.get(membershipKey(report));
      const seq = Math.min(report.seq, membership?.lastSeq ?? 0);
      if (!membership || seq <= membership.lastReadSeq) continue;
      membership.lastReadSeq = seq;
      moves.push({ ...report, seq });
      if (membership.participantCount <= limits.conversation.crowd)
        shared.set(membership.id, membership);
    }
    if (moves.length === 0) return;
    const rosters = await this.rosters.ofAll(this.platform.db.expressManager, [...shared.values()]);
    await this.store(moves, lock);
    // Both kinds of event are sent in one turn, so that they share a write to each socket.
    const announceAllRead = await this.allRead.prepare([...rosters.values()]);
    for (const move of moves) {
      const isPrivate = memberships.get(membershipKey(move))?.requestFrom;
      this.announce(move, isPrivate ? undefined : rosters.get(move.conversationId));
    }
    announceAllRead();
  }

  private async store(moves: ReadReport[], lock: LockClause): Promise<void> {
    const furthest = new Map(moves.map(move => [membershipKey(move), move.seq]));
    const [where, values] = whereMemberships(moves);
    const select = `SELECT conversationId, userId FROM participants p FORCE INDEX (PRIMARY)
      WHERE ${where} ${lock}`;
    const update = `UPDATE participants p FORCE INDEX (PRIMARY) SET lastReadSeq = GREATEST(lastReadSeq,
        CASE CONCAT(conversationId, userId) ${'WHEN ? THEN ? '.repeat(furthest.size)} END)
      WHERE ${where}`;
    await this.platform.db.transactExpress<[MembershipId[]], void>({
      reads: [[select, values]],
      async decide(_, [locked]) {
        const skipped = new Set(furthest.keys());
        for (const row of locked) skipped.delete(membershipKey(row));
        if (skipped.size > 0) throw new RowsBusy([...skipped]);
        return { writes: [[update, [...[...furthest].flat(), ...values]]], result: undefined };
      },
    });
  }

  private announce(
    { conversationId, userId, seq, connectionId }: ReadReport,
    roster?: Roster
  ): void {
    const { sockets } = this.platform;
    const event = { type: 'read', conversationId, seq } as const;
    sockets.send([userId], { ...event, mine: true }, { except: connectionId });
    if (!roster) return;

    const told = this.told.get(roster) ?? new Map<string, number>();
    this.told.set(roster, told);
    const unaware = roster.watchersOf(userId).filter(id => (told.get(id) ?? 0) < seq);
    for (const id of unaware) told.set(id, seq);
    sockets.send(unaware, { ...event, mine: false });
  }
}

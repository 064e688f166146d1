import { limits, type ServerEvent } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../platform/platform';
import type { Roster } from './roster';
import type { Rosters } from './rosters';
import type { Seat } from './rows';
import { speechRefusal } from './send/draft';

const { crowd, typingEveryMs, typingShownMs } = limits.conversation;
const MAX_CROWDS = 10_000;

interface CrowdTyping {
  lastTypedAt: Map<string, number>;
  announcedAt: number;
}

/** Who is typing, and how far people have read. */
export class Presence {
  private readonly crowds = new LRUCache<string, CrowdTyping>({ max: MAX_CROWDS });

  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters
  ) {}

  async typing(seat: Seat): Promise<void> {
    const { db, clock, sockets } = this.platform;
    const roster = await this.rosters.of(db.manager, seat);
    if (speechRefusal(seat, roster, seat.userId, clock.now())) return;
    if (seat.participantCount > crowd) {
      this.countTypist(seat, roster, clock.now());
      return;
    }
    const person = roster.members.get(seat.userId)?.person;
    sockets.send(watchers(roster, seat.userId), {
      type: 'typing',
      conversationId: seat.id,
      person,
    });
  }

  async read(seat: Seat, upTo: number, connectionId?: string): Promise<void> {
    const { db, sockets } = this.platform;
    const { id: conversationId, userId } = seat;
    const seq = Math.min(upTo, seat.lastSeq);
    if (seq <= seat.lastReadSeq) return;

    await db.manager.query(
      `UPDATE participants SET lastReadSeq = GREATEST(lastReadSeq, ?)
       WHERE conversationId = ? AND userId = ?`,
      [seq, conversationId, userId]
    );
    const event = { type: 'read', conversationId, seq } as const;
    sockets.send([userId], { ...event, mine: true }, { except: connectionId });
    if (seat.participantCount > crowd) return;
    const roster = await this.rosters.of(db.manager, seat);
    sockets.send(watchers(roster, userId), { ...event, mine: false });
  }

  /** A crowd hears a number, and no more often than one typist would be heard. */
  private countTypist({ id: conversationId, userId }: Seat, roster: Roster, now: number): void {
    const state = this.crowds.get(conversationId) ?? {
      lastTypedAt: new Map<string, number>(),
      announcedAt: -Infinity,
    };
    this.crowds.set(conversationId, state);
    state.lastTypedAt.set(userId, now);
    if (now - state.announcedAt < typingEveryMs) return;

    state.announcedAt = now;
    state.lastTypedAt = new Map(
      [...state.lastTypedAt].filter(([, at]) => now - at < typingShownMs)
    );
    const typists = [...state.lastTypedAt.keys()];
    const serialise = (count: number): string =>
      JSON.stringify({ type: 'typing', conversationId, count } satisfies ServerEvent);
    const unseenBy = (id: string): string[] => [id, ...roster.hiddenFrom(id)];
    const variants = [...new Set(typists.flatMap(unseenBy))].map(id => {
      const count =
        typists.length - unseenBy(id).filter(other => state.lastTypedAt.has(other)).length;
      return { userIds: [id], index: 0, event: count > 0 ? serialise(count) : null };
    });
    this.platform.sockets.deliver([
      { events: [serialise(typists.length)], userIds: roster.userIds, variants },
    ]);
  }
}

function watchers(roster: Roster, userId: string): string[] {
  const hidden = roster.hiddenFrom(userId);
  return roster.userIds.filter(id => id !== userId && !hidden.has(id));
}

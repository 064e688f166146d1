import { limits, type ServerEvent } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import { Lane } from '../platform/lane';
import { Refusal } from '../platform/refusal';
import type { Delivery } from '../realtime/delivery';
import type { Platform } from '../service/platform';
import type { Roster } from './roster';
import type { Rosters } from './rosters';
import { membershipKey, membershipsByKey, type Membership, type MembershipId } from './rows';
import { writeRefusal } from './send/newMessage';

const { crowd, typingEveryMs, typingShownMs } = limits.conversation;
const MAX_CROWDS = 10_000;
const MAX_BATCH = 512;
/** Short, since a typist's next message waits behind their typing. */
const GATHER_MS = 30;

interface CrowdTyping {
  lastTypedAt: Map<string, number>;
  announcedAt: number;
}

function unlessSkimmed(conversationId: string): Pick<Delivery, 'skimming'> {
  return { skimming: { conversationId, treatments: ['drop'] } };
}

/** Tells a conversation who is typing in it. */
export class Typing {
  private readonly crowds = new LRUCache<string, CrowdTyping>({ max: MAX_CROWDS });
  private readonly typists = new Lane<MembershipId, Membership>({
    maxBatch: MAX_BATCH,
    gatherMs: GATHER_MS,
    commit: async batch => {
      const { db, clock } = this.platform;
      const memberships = await membershipsByKey(db.expressManager, batch, clock.now());
      return batch.map(
        typist => memberships.get(membershipKey(typist)) ?? new Refusal('not_found')
      );
    },
  });

  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters
  ) {}

  /** Refuses anyone who is not a participant. Typists who come together share one query. */
  membershipOf(userId: string, conversationId: string): Promise<Membership> {
    return this.typists.push({ userId, conversationId });
  }

  async announce(membership: Membership): Promise<void> {
    const { db, clock, sockets } = this.platform;
    const { conversationId, userId, participantCount } = membership;
    const roster = await this.rosters.of(db.expressManager, membership);
    if (writeRefusal(membership, roster, userId, clock.now())) return;
    if (participantCount > crowd) return this.countTypist(userId, roster, clock.now());
    const person = roster.members.get(userId)?.person;
    sockets.send(
      roster.watchersOf(userId),
      { type: 'typing', conversationId, person },
      unlessSkimmed(conversationId)
    );
  }

  /** A crowd hears a number, and no more often than one typist would be heard. */
  private countTypist(userId: string, roster: Roster, now: number): void {
    const conversationId = roster.conversation.id;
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
      {
        events: [serialise(typists.length)],
        ...roster.everyone(),
        variants,
        ...unlessSkimmed(conversationId),
      },
    ]);
  }
}

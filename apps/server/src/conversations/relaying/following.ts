import { kindPolicies, SECOND_MS, type ConversationKind } from '@hereabouts/contracts';
import type { Peers } from '../../bus/bus';
import { Lane } from '../../platform/lane';
import { logFailure } from '../../platform/log';
import type { Platform } from '../../service/platform';
import type { ParticipantRow } from '../entities';

const MAX_BATCH = 512;
const FOLLOWED_KINDS = Object.keys(kindPolicies).filter(
  kind => kindPolicies[kind as ConversationKind].openToJoin
);

interface Member {
  sockets: number;
  pulseIds: string[];
}

interface FollowedPulse {
  userIds: Set<string>;
  /** The round of lookups from which on the bus has brought its events here. */
  heardFromRound: number;
}

/**
 * Has the bus bring this process the pulses of the members connected to it, and no others. Who may
 * see an event is still decided by the roster.
 */
export class Following {
  private readonly members = new Map<string, Member>();
  private readonly pulses = new Map<string, FollowedPulse>();
  private round = 0;
  private readonly lookups = new Lane<string>({
    maxBatch: MAX_BATCH,
    commit: async userIds => {
      await this.followPulsesOf(userIds);
      return userIds.map(() => undefined);
    },
  });

  constructor(
    private readonly platform: Platform,
    private readonly peers: Peers
  ) {}

  /** Resolves once nothing more of their pulses can be missed. Call `release` even if it rejects. */
  hold(userId: string): Promise<void> {
    const member = this.members.get(userId) ?? { sockets: 0, pulseIds: [] };
    this.members.set(userId, member);
    member.sockets++;
    return this.lookups.push(userId);
  }

  release(userId: string): void {
    const member = this.members.get(userId);
    if (!member || --member.sockets > 0) return;
    this.place(userId, []);
    this.members.delete(userId);
  }

  /** Their pulses may have changed. Their devices fetch any that we were not yet hearing. */
  async review(userId: string, round = this.round): Promise<void> {
    if (!this.members.has(userId)) return;
    try {
      await this.lookups.push(userId);
    } catch (error) {
      logFailure(error, this.platform.log, 'following');
      return void setTimeout(() => void this.review(userId, round), SECOND_MS).unref();
    }
    for (const id of this.members.get(userId)?.pulseIds ?? []) {
      if (this.pulseAt(id).heardFromRound > round) this.askToFetch(id, [userId]);
    }
  }

  reviewAll(): void {
    for (const userId of this.members.keys()) void this.review(userId);
  }

  /** Without `userIds`, it asks all in the pulse who are connected here. */
  askToFetch(conversationId: string, userIds?: string[]): void {
    this.platform.sockets.sendHere(
      userIds ?? [...(this.pulses.get(conversationId)?.userIds ?? [])],
      { type: 'conversation.changed', conversationId }
    );
  }

  private async followPulsesOf(userIds: string[]): Promise<void> {
    const rows = await this.platform.db.manager.query<
      Pick<ParticipantRow, 'conversationId' | 'userId'>[]
    >(
      `SELECT p.conversationId, p.userId FROM participants p
       STRAIGHT_JOIN conversations c ON c.id = p.conversationId
       WHERE p.userId IN (?) AND p.leftAt IS NULL AND c.kind IN (?)`,
      [userIds, FOLLOWED_KINDS]
    );
    const pulseIdsOf = new Map(userIds.map(userId => [userId, [] as string[]]));
    for (const row of rows) pulseIdsOf.get(row.userId)?.push(row.conversationId);
    for (const [userId, pulseIds] of pulseIdsOf) this.place(userId, pulseIds);

    const unheard = new Map<string, FollowedPulse>();
    for (const { conversationId } of rows) {
      const pulse = this.pulses.get(conversationId);
      if (pulse?.heardFromRound === Infinity) unheard.set(conversationId, pulse);
    }
    await Promise.all([...unheard.keys()].map(id => this.peers.follow(id)));
    this.round++;
    for (const pulse of unheard.values()) pulse.heardFromRound = this.round;
  }

  private place(userId: string, pulseIds: string[]): void {
    const member = this.members.get(userId);
    if (!member) return;
    for (const id of member.pulseIds.filter(earlier => !pulseIds.includes(earlier))) {
      const { userIds } = this.pulseAt(id);
      userIds.delete(userId);
      if (userIds.size > 0) continue;
      this.pulses.delete(id);
      this.peers.unfollow(id);
    }
    member.pulseIds = pulseIds;
    for (const id of pulseIds) this.pulseAt(id).userIds.add(userId);
  }

  private pulseAt(id: string): FollowedPulse {
    const pulse = this.pulses.get(id) ?? { userIds: new Set<string>(), heardFromRound: Infinity };
    this.pulses.set(id, pulse);
    return pulse;
  }
}

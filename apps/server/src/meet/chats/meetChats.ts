import { randomUUID } from 'node:crypto';
import { limits, type MeetChat, type Proposal } from '@hereabouts/contracts';
import { isOpen, openDirect, type Conversations, type Membership } from '../../conversations';
import type { Tx } from '../../db/database';
import { lockMembers } from '../../people/locks';
import type { Platform } from '../../service/platform';
import { Refusal } from '../../platform/refusal';
import { Side } from '../entities';
import { tell } from '../tell';
import { blockedEitherWay, rememberPass } from '../waves/delivery';
import { chatView, sidesOf } from './sides';

/** A meet chat, locked. What is changed in its two sides is saved and told. */
interface Meeting {
  tx: Tx;
  membership: Membership;
  mine: Side;
  theirs: Side;
  /** False across a block: all seems to work, and nothing reaches the other side. */
  heard: boolean;
}

/** What two people do in a meet chat besides talking. */
export class MeetChats {
  constructor(
    private readonly platform: Platform,
    private readonly engine: Conversations
  ) {}

  async get(userId: string, id: string): Promise<MeetChat> {
    const { manager } = this.platform.db;
    await this.engine.membershipOf(userId, id);
    return chatView(manager, await sidesOf(manager, userId, id));
  }

  propose(userId: string, id: string, proposal: Proposal): Promise<MeetChat> {
    const { place } = proposal;
    const at = new Date(proposal.at).toISOString();
    return this.change(userId, id, async ({ tx, mine, theirs, heard }) => {
      if (mine.plan?.mine && mine.plan.place === place && mine.plan.at === at) return;
      const aheadMs = Date.parse(at) - this.platform.clock.now();
      if (aheadMs < 0 || aheadMs > limits.meet.planAheadMs) throw new Refusal('plan_time');
      mine.plan = { id: randomUUID(), place, at, mine: true, confirmed: false };
      if (heard) theirs.plan = { ...mine.plan, mine: false };
      // As the line's text, the place is among the words that a report copies.
      await this.note(tx, mine, 'meet.proposed', place);
    });
  }

  confirm(userId: string, id: string, planId: string): Promise<MeetChat> {
    return this.change(userId, id, async ({ tx, mine, theirs, heard }) => {
      if (mine.plan?.id !== planId) throw new Refusal('plan_changed');
      if (mine.plan.mine) throw new Refusal('forbidden');
      if (mine.plan.confirmed) return;
      mine.plan.confirmed = true;
      if (heard) theirs.plan = { ...mine.plan, mine: true };
      await this.note(tx, mine, 'meet.confirmed');
    });
  }

  keep(userId: string, id: string, agreed: boolean): Promise<MeetChat> {
    const keep = async ({ tx, membership, mine, theirs, heard }: Meeting): Promise<void> => {
      mine.agreed = agreed;
      if (!agreed || !theirs.agreed || !heard) return;
      const pair = { userId, peerId: theirs.userId, mutual: true };
      const directId = await openDirect(tx, this.engine, pair);
      mine.directId = theirs.directId = directId;
      await this.note(tx, { conversationId: directId, userId }, 'meet.kept');
      await this.engine.lifetimes.end(tx, membership);
    };
    return this.change(userId, id, keep, ({ mine }) => agreed && mine.directId !== null);
  }

  /** Ending counts as a pass, so that the other cannot simply wave again. */
  end(userId: string, id: string): Promise<MeetChat> {
    const end = async ({ tx, membership, theirs }: Meeting): Promise<void> => {
      const pass = { passerId: userId, passedId: theirs.userId, knownAs: theirs.identity.knownAs };
      await rememberPass(tx.manager, pass, this.platform.clock.now());
      await this.engine.lifetimes.end(tx, membership);
    };
    return this.change(userId, id, end, ({ membership }) => membership.endedAt !== null);
  }

  private async note(
    tx: Tx,
    { conversationId, userId: senderId }: Pick<Side, 'conversationId' | 'userId'>,
    event: string,
    text?: string
  ): Promise<void> {
    const details = { system: { event } };
    await this.engine.post(tx, { conversationId, senderId, type: 'system', text, details });
  }

  /** A request that closes the chat may come again if its answer was lost: `isDone` tells. */
  private change(
    userId: string,
    id: string,
    act: (meeting: Meeting) => Promise<void>,
    isDone?: (meeting: Meeting) => boolean
  ): Promise<MeetChat> {
    return this.platform.db.transact(async tx => {
      const meeting = await this.lock(tx, userId, id);
      const { membership, mine, theirs } = meeting;
      if (isDone?.(meeting)) return chatView(tx.manager, meeting);
      if (!isOpen(membership, this.platform.clock.now())) throw new Refusal('faded');

      const theirsBefore = JSON.stringify(theirs);
      await act(meeting);
      // An event alone would tell the other side that I have agreed.
      if (JSON.stringify(theirs) !== theirsBefore) await this.save(tx, theirs, mine);
      return this.save(tx, mine, theirs);
    });
  }

  private async lock(tx: Tx, userId: string, id: string): Promise<Meeting> {
    const peerId = (await sidesOf(tx.manager, userId, id)).theirs?.userId;
    if (peerId) await lockMembers(tx, [userId, peerId]);
    const membership = await this.engine.lockMembership(tx, userId, id);
    const { mine, theirs } = await sidesOf(tx.manager, userId, id);
    if (!theirs) throw new Refusal('faded');
    const heard = !(await blockedEitherWay(tx.manager, userId, theirs.userId));
    return { tx, membership, mine, theirs, heard };
  }

  private async save(tx: Tx, mine: Side, theirs: Side): Promise<MeetChat> {
    const { conversationId, userId, plan, agreed, directId } = mine;
    await tx.manager.update(Side, { conversationId, userId }, { plan, agreed, directId });
    const chat = await chatView(tx.manager, { mine, theirs });
    tell(tx, this.platform, [userId], { type: 'meet.chat', chat });
    return chat;
  }
}

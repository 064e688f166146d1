import { randomUUID } from 'node:crypto';
import { leadersOf, limits, type NewPoll } from '@hereabouts/contracts';
import { canSee, MessageRow, type ConversationRow, type Conversations } from '../conversations';
import type { Tx } from '../db/database';
import type { Clock } from '../platform/clock';
import { found, Refusal } from '../platform/refusal';
import { PollRow } from './entities';
import { isRunning, lockPolls } from './storedPoll';
import type { PollUpdates } from './updates';

/** A poll comes and goes with its message. */
export class Polls {
  constructor(
    private readonly clock: Clock,
    private readonly engine: Conversations,
    private readonly updates: PollUpdates
  ) {}

  /** Returns the poll's id. */
  async create(tx: Tx, senderId: string, conversationId: string, input: NewPoll): Promise<string> {
    const { clientId, question, options, multi, anonymous, runoffOf } = input;
    const id = randomUUID();
    const closesAt = input.closesAt ? new Date(input.closesAt) : null;
    const outline = { options, multi, anonymous, closesAt: closesAt?.toISOString() ?? null };
    // Before the checks below, which a retry of an accepted poll may no longer pass.
    const { message, isNew } = await this.engine.post(tx, {
      conversationId,
      senderId,
      clientId,
      type: 'poll',
      text: question,
      details: { pollId: id, poll: outline },
    });
    if (message.type !== 'poll') {
      throw new Refusal('invalid_request', { message: 'clientId: Already used for a message' });
    }
    if (!isNew) return found(message.pollId);

    if (closesAt) this.checkDeadline(closesAt);
    const poll: PollRow = {
      id,
      conversationId,
      seq: message.seq,
      state: 'open',
      closesAt,
      version: 0,
      counts: options.map(() => 0),
      voterCount: 0,
      participantCount: null,
      resultSeq: null,
      runoffId: null,
    };
    await tx.manager.insert(PollRow, poll);
    if (runoffOf) await this.claimRunoff(tx, senderId, runoffOf, poll);
    return id;
  }

  /** Takes its votes and the line that told its result. A tie that it was to settle is free again. */
  async delete(tx: Tx, conversation: ConversationRow, seq: number): Promise<void> {
    const conversationId = conversation.id;
    const { id, resultSeq } = await tx.manager.findOneByOrFail(PollRow, { conversationId, seq });
    await tx.manager.delete(PollRow, id);
    if (resultSeq !== null) {
      const line = await tx.manager.findOneByOrFail(MessageRow, { conversationId, seq: resultSeq });
      await this.engine.edits.tombstone(tx, conversation, line, 'removed');
    }

    const tie = await tx.manager.findOneBy(PollRow, { conversationId, runoffId: id });
    if (!tie) return;
    const locked = found((await lockPolls(tx, this.engine.rosters, [tie.id]))[0]);
    await this.updates.save(tx, [{ ...locked, runoffId: null }]);
  }

  /** The line with a poll's result repeats its words, so it is folded and restored with the poll. */
  async foldResultWith(
    tx: Tx,
    conversation: ConversationRow,
    { conversationId, seq, folded }: MessageRow
  ): Promise<void> {
    const { resultSeq } = await tx.manager.findOneByOrFail(PollRow, { conversationId, seq });
    if (resultSeq === null) return;
    const line = await tx.manager.findOneByOrFail(MessageRow, { conversationId, seq: resultSeq });
    await this.engine.edits.revise(tx, conversation, [line], { folded });
  }

  private checkDeadline(closesAt: Date): void {
    const aheadMs = closesAt.getTime() - this.clock.now();
    if (aheadMs <= 0 || aheadMs > limits.poll.maxDeadlineMs) throw new Refusal('poll_deadline');
  }

  /** Anyone may: were it the creator's right, a runoff would show who their new persona is. */
  private async claimRunoff(tx: Tx, userId: string, tieId: string, runoff: PollRow): Promise<void> {
    // First, so that no other conversation is locked.
    found(
      await tx.manager.findOneBy(PollRow, { id: tieId, conversationId: runoff.conversationId })
    );
    const tie = found((await lockPolls(tx, this.engine.rosters, [tieId]))[0]);
    if (!canSee(tie.roster.viewer(userId), tie)) throw new Refusal('not_found');

    const isTied = leadersOf({ ...tie.outline, counts: tie.counts }).length > 1;
    if (!isTied || tie.runoffId || isRunning(tie, this.clock.now())) {
      throw new Refusal('runoff_unavailable');
    }
    await this.updates.save(tx, [{ ...tie, runoffId: runoff.id }]);
  }
}

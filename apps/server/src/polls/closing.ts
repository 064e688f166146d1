import { kindPolicies, leadersOf, POLL_RESULT_EVENT } from '@hereabouts/contracts';
import { In, LessThanOrEqual } from 'typeorm';
import {
  isOpen,
  MessageRow,
  writeRefusal,
  type ConversationRow,
  type Conversations,
} from '../conversations';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { PollRow } from './entities';
import { lockPolls, type LockedPoll } from './storedPoll';
import type { PollUpdates } from './updates';

const DUE_BATCH = 20;

/** A poll is closed by a member, by its deadline, or by the fading of its conversation. */
export class PollClosing {
  constructor(
    private readonly platform: Platform,
    private readonly engine: Conversations,
    private readonly updates: PollUpdates
  ) {}

  /** Polls are read again under the lock, so a result is posted once however many try. */
  async close(tx: Tx, wanted: Pick<PollRow, 'id'>[]): Promise<void> {
    const ids = wanted.map(poll => poll.id);
    const locked = await lockPolls(tx, this.engine.rosters, ids);
    const polls = locked.filter(poll => poll.state === 'open');
    for (const poll of polls) {
      poll.state = 'closed';
      poll.participantCount = poll.conversation.participantCount;
      poll.resultSeq = await this.postResult(tx, poll);
    }
    await this.updates.save(tx, polls);
  }

  /** Not `claimDue`, which would lock a poll before its conversation. */
  async closeDue(now: number): Promise<boolean> {
    const { db } = this.platform;
    const due = await db.manager.find(PollRow, {
      where: { state: 'open', closesAt: LessThanOrEqual(new Date(now)) },
      order: { closesAt: 'ASC' },
      take: DUE_BATCH,
    });
    if (due.length > 0) await db.transact(tx => this.close(tx, due));
    return due.length === DUE_BATCH;
  }

  async closeAllIn(tx: Tx, conversations: ConversationRow[]): Promise<void> {
    const conversationId = In(conversations.map(conversation => conversation.id));
    const open = await tx.manager.findBy(PollRow, { conversationId, state: 'open' });
    if (open.length > 0) await this.close(tx, open);
  }

  /** Nothing is added to a conversation that has faded, or to a direct chat across a block. */
  private async postResult(tx: Tx, poll: LockedPoll): Promise<number | null> {
    const { conversation, roster, senderId, question, outline, counts } = poll;
    const now = this.platform.clock.now();
    if (!isOpen(conversation, now)) return null;
    const blocksRefuse = kindPolicies[conversation.kind].blockEffect === 'refuse';
    if (blocksRefuse && writeRefusal(conversation, roster, senderId, now)) return null;
    // The line would repeat what was folded.
    const place = { conversationId: conversation.id, seq: poll.seq };
    if ((await tx.manager.findOneByOrFail(MessageRow, place)).folded) return null;
    const values = [question, ...leadersOf({ ...outline, counts })];
    const { message } = await this.engine.post(tx, {
      conversationId: conversation.id,
      senderId,
      // The persona that asked, which the creator may since have left behind.
      personId: poll.personId,
      type: 'system',
      details: { system: { event: POLL_RESULT_EVENT, values, aboutSeq: poll.seq } },
    });
    return message.seq;
  }
}

import {
  recount,
  type ClientEventOf,
  type ErrorCode,
  type ServerEventOf,
} from '@hereabouts/contracts';
import { canSee, isGone, writeRefusal, type Rosters } from '../conversations';
import type { Tx } from '../db/database';
import { Lane, type LockClause } from '../platform/lane';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import type { Delivery } from '../realtime/delivery';
import { packChoice, unpackChoice, type VoteRow } from './entities';
import { isPollOpen, lockPolls, tallyOf, type LockedPoll } from './storedPoll';
import type { PollUpdates } from './updates';

const MAX_BATCH = 500;

type Vote = Omit<ClientEventOf<'poll.vote'>, 'type'> & { userId: string };

interface Accepted extends Vote {
  poll: LockedPoll;
}

/** Votes that arrive while a commit is running share the next one, as sends do. */
export class Votes {
  private readonly lane = new Lane<Vote>({
    maxBatch: MAX_BATCH,
    keyOf: vote => vote.pollId,
    commit: async (batch, lock) => {
      const refusals = await this.platform.db.transact(tx => this.count(tx, batch, lock));
      return batch.map(vote => refusals.get(vote));
    },
  });

  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters,
    private readonly updates: PollUpdates
  ) {}

  /** A socket's next event waits for this, so the lane holds at most one vote per connection. */
  cast(vote: Vote): Promise<void> {
    return this.lane.push(vote);
  }

  idle(): Promise<void> {
    return this.lane.idle();
  }

  /** Returns the refusals: a bad vote fails alone. */
  private async count(tx: Tx, votes: Vote[], lock: LockClause): Promise<Map<Vote, Refusal>> {
    const locked = await lockPolls(
      tx,
      this.rosters,
      [...new Set(votes.map(vote => vote.pollId))],
      lock
    );
    const polls = new Map(locked.map(poll => [poll.id, poll]));
    const now = this.platform.clock.now();
    const refusals = new Map<Vote, Refusal>();
    const accepted: Accepted[] = [];
    for (const vote of votes) {
      const verdict = judge(vote, polls.get(vote.pollId), now);
      if (typeof verdict === 'string') refusals.set(vote, new Refusal(verdict));
      else accepted.push(verdict);
    }
    if (accepted.length === 0) return refusals;

    await replaceVotes(tx, accepted, now);
    // Before the update, or a phone would add its unconfirmed vote to counts that already hold it.
    tx.afterCommit(() => {
      this.platform.sockets.deliver(accepted.map(receipt));
    });
    await this.updates.save(tx, [...new Set(accepted.map(vote => vote.poll))]);
    return refusals;
  }
}

function judge(vote: Vote, poll: LockedPoll | undefined, now: number): Accepted | ErrorCode {
  const { userId } = vote;
  if (!poll?.roster.members.has(userId)) return 'not_found';
  const { conversation, roster, outline } = poll;
  if (isGone(conversation, now) || !canSee(roster.viewer(userId), poll)) return 'not_found';
  if (!isPollOpen(poll, conversation, now)) return 'poll_closed';

  const optionIndexes = [...outline.options.keys()].filter(at => vote.optionIndexes.includes(at));
  if (optionIndexes.length !== vote.optionIndexes.length) return 'vote_invalid';
  if (optionIndexes.length > 1 && !outline.multi) return 'vote_invalid';
  return writeRefusal(conversation, roster, userId, now) ?? { ...vote, optionIndexes, poll };
}

function voterKey({ pollId, userId }: Pick<Vote, 'pollId' | 'userId'>): string {
  return pollId + userId;
}

/** Writes the votes, and moves their polls' counts in memory. */
async function replaceVotes(tx: Tx, votes: Accepted[], now: number): Promise<void> {
  const earlier = await tx.manager.query<VoteRow[]>(
    'SELECT pollId, userId, choice FROM votes FORCE INDEX (PRIMARY) WHERE (pollId, userId) IN (?)',
    [votes.map(vote => [vote.pollId, vote.userId])]
  );
  const standing = new Map(earlier.map(row => [voterKey(row), unpackChoice(row.choice)]));
  const rows = votes.map(vote => {
    const { poll, userId, optionIndexes } = vote;
    Object.assign(poll, recount(poll, standing.get(voterKey(vote)) ?? [], optionIndexes));
    standing.set(voterKey(vote), optionIndexes);
    const { person } = found(poll.roster.members.get(userId));
    return [poll.id, userId, person.id, packChoice(optionIndexes), new Date(now)];
  });
  await tx.manager.query(
    `INSERT INTO votes (pollId, userId, personId, choice, votedAt) VALUES ?
     ON DUPLICATE KEY UPDATE choice = VALUES(choice), votedAt = VALUES(votedAt)`,
    [rows]
  );
}

function receipt({ poll, userId, optionIndexes }: Accepted): Delivery {
  const event: ServerEventOf<'poll.voted'> = {
    type: 'poll.voted',
    pollId: poll.id,
    conversationId: poll.conversationId,
    myVote: optionIndexes,
    ...tallyOf(poll),
  };
  return { userIds: [userId], events: [JSON.stringify(event)] };
}

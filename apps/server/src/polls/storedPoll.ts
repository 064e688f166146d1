import type { Poll, PollOutline, PollTally } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import {
  detailsOf,
  isOpen,
  lockConversations,
  type ConversationRow,
  type Membership,
  type MessageRow,
  type Roster,
  type Rosters,
} from '../conversations';
import type { Tx } from '../db/database';
import { RowsBusy, type LockClause } from '../platform/lane';
import { found } from '../platform/refusal';
import { unpackChoice, type PollRow } from './entities';

/** A poll with what its message holds. */
export interface StoredPoll extends PollRow, Pick<MessageRow, 'senderId' | 'personId'> {
  question: string;
  outline: PollOutline;
  /** The vote of whoever it was read for. */
  myVote: number[];
  /** Judged by persona: by account, it would show that a former alias is still here under another. */
  creatorLeft: boolean;
}

/** A poll whose conversation the transaction has locked. */
export interface LockedPoll extends StoredPoll {
  conversation: ConversationRow;
  roster: Roster;
}

type PollColumns = Omit<StoredPoll, 'counts' | 'outline' | 'myVote' | 'creatorLeft'> &
  Pick<MessageRow, 'type' | 'details'> & {
    counts: string;
    choice: number | null;
    presentCreatorId: string | null;
  };

/** `clauses` may name the poll `p` and its message `m`. One statement, so vote and counts agree. */
export async function readPolls(
  manager: EntityManager,
  clauses: string,
  values: unknown[],
  voterId = ''
): Promise<StoredPoll[]> {
  const rows = await manager.query<PollColumns[]>(
    `SELECT p.*, m.senderId, m.personId, m.text AS question, m.type, m.details, v.choice,
       c.userId AS presentCreatorId
     FROM polls p
     STRAIGHT_JOIN messages m ON m.conversationId = p.conversationId AND m.seq = p.seq
     LEFT JOIN participants c ON c.conversationId = p.conversationId AND c.userId = m.senderId
       AND c.personId = m.personId AND c.leftAt IS NULL
     LEFT JOIN votes v ON v.pollId = p.id AND v.userId = ? ${clauses}`,
    [voterId, ...values]
  );
  return rows.map(({ counts, type, details, choice, presentCreatorId, ...row }) => ({
    ...row,
    counts: JSON.parse(counts) as number[],
    outline: found(detailsOf({ type, details }, 'poll')?.poll),
    myVote: unpackChoice(choice ?? 0),
    creatorLeft: presentCreatorId === null,
  }));
}

/** Those of the polls that exist, read once their conversations are locked. */
export async function lockPolls(
  tx: Tx,
  rosters: Rosters,
  ids: string[],
  lock?: LockClause
): Promise<LockedPoll[]> {
  const homes = await tx.manager.query<Pick<PollRow, 'conversationId'>[]>(
    'SELECT DISTINCT conversationId FROM polls WHERE id IN (?)',
    [ids]
  );
  const locked = await lockConversations(
    tx,
    homes.map(home => home.conversationId),
    lock
  );
  const conversations = new Map(locked.map(row => [row.id, row]));
  const rosterOf = await rosters.ofAll(tx.manager, locked);
  const polls = await readPolls(tx.manager, 'WHERE p.id IN (?)', [ids]);
  const skipped = polls.filter(poll => !conversations.has(poll.conversationId));
  if (skipped.length > 0) throw new RowsBusy(skipped.map(poll => poll.id));
  return polls.map(poll => ({
    ...poll,
    conversation: found(conversations.get(poll.conversationId)),
    roster: found(rosterOf.get(poll.conversationId)),
  }));
}

/** By the clock, whether or not a job has noticed the deadline yet. */
export function isRunning({ state, closesAt }: PollRow, now: number): boolean {
  return state === 'open' && (closesAt === null || now < closesAt.getTime());
}

export function isPollOpen(poll: PollRow, conversation: ConversationRow, now: number): boolean {
  return isRunning(poll, now) && isOpen(conversation, now);
}

export function tallyOf(poll: PollRow): PollTally {
  const { version, state, counts, voterCount, runoffId } = poll;
  const participantCount = poll.participantCount ?? undefined;
  return { version, state, counts, voterCount, participantCount, hasRunoff: runoffId !== null };
}

export function pollView(
  poll: StoredPoll,
  membership: Membership,
  inCharge: boolean,
  now: number
): Poll {
  const { id, conversationId, seq, question, outline, myVote } = poll;
  const mine = poll.senderId === membership.userId;
  return {
    id,
    conversationId,
    seq,
    question,
    mine,
    canClose: mine || (poll.creatorLeft && inCharge),
    myVote,
    ...outline,
    ...tallyOf(poll),
    state: isPollOpen(poll, membership, now) ? 'open' : 'closed',
  };
}

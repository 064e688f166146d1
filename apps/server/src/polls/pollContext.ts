import { Visibility, visibleWhere, type ContextNote, type ContextSource } from '../conversations';
import type { Platform } from '../service/platform';
import { isRunning, readPolls, type StoredPoll } from './storedPoll';

const POLLS_PER_CONVERSATION = 5;

/** Counts only, never who voted. */
function noteOn(poll: StoredPoll, open: boolean): ContextNote {
  const { id, seq, question, outline, counts, myVote } = poll;
  const tally = outline.options.map((option, index) => `${option} ${counts[index] ?? 0}`);
  const { closesAt } = outline;
  return {
    conversationId: poll.conversationId,
    authorId: poll.senderId,
    fact: `Poll "${question}" (${open ? 'open' : 'closed'}): ${tally.join(', ')}`,
    openPoll: open ? { id, seq, question, closesAt, voted: myVote.length > 0 } : undefined,
  };
}

/** What the AI helpers are told of each conversation's polls: open ones first, then the newest. */
export function pollContext({ db, clock }: Platform): ContextSource {
  return async (viewerId, conversations) => {
    const ids = conversations.map(({ id }) => id);
    const visibility = await Visibility.of(db.manager, viewerId);
    const [visible, values] = visibleWhere(await visibility.viewersOf(ids, clock.now()));
    const polls = await readPolls(
      db.manager,
      `JOIN (
         SELECT q.id, ROW_NUMBER() OVER (PARTITION BY q.conversationId ORDER BY state, q.seq DESC) AS place
         FROM polls q STRAIGHT_JOIN messages m ON m.conversationId = q.conversationId AND m.seq = q.seq
         WHERE q.conversationId IN (?) AND ${visible}
       ) ranked ON ranked.id = p.id WHERE place <= ? ORDER BY place`,
      [['', ...ids], ...values, POLLS_PER_CONVERSATION],
      viewerId
    );
    const faded = conversations.filter(({ lifetime }) => lifetime && lifetime.state !== 'active');
    return polls.map(poll => {
      const hasFaded = faded.some(({ id }) => id === poll.conversationId);
      return noteOn(poll, !hasFaded && isRunning(poll, clock.now()));
    });
  };
}

import { recount, type Poll, type PollOutline, type PollStanding } from '@hereabouts/contracts';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { errorText } from '../core/feedback/errorText';
import { useHasPassed } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { showToast } from '../core/feedback/toast';
import { t } from '../i18n';
import type { PollRef } from './cache';
import { castVote } from './castVote';

/** What a poll's message tells of it. */
export type ShownPoll = PollRef & PollOutline & Pick<Poll, 'question'>;

interface Ballot {
  poll: ShownPoll;
  /** With my vote, even while it is on its way. Undefined until it has been loaded. */
  standing: PollStanding | undefined;
  open: boolean;
  vote: (optionIndexes: number[]) => void;
}

export interface BallotProps {
  ballot: Ballot;
}

/** An unconfirmed vote is laid over the server's numbers, so a failed one has nothing to undo. */
export function useBallot(
  poll: ShownPoll,
  known: PollStanding | undefined,
  faded: boolean
): Ballot {
  const services = useServices();
  const mutationKey = ['vote', poll.id];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (optionIndexes: number[]) => castVote(services, poll.id, optionIndexes),
    onError: error => showToast(t('polls:card.voteFailed', { reason: errorText(error) }), 'error'),
    scope: { id: 'votes' },
    meta: { inlineError: true },
  });
  const unconfirmed = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as number[],
  }).at(-1);
  // A final result is never shown with a vote that may not count.
  const myVote = known?.state === 'open' ? unconfirmed : undefined;
  const isOverdue = useHasPassed(poll.closesAt ? Date.parse(poll.closesAt) : Infinity);

  return {
    poll,
    standing:
      known && myVote ? { ...known, ...recount(known, known.myVote, myVote), myVote } : known,
    open: known?.state !== 'closed' && !faded && !isOverdue,
    vote: mutate,
  };
}

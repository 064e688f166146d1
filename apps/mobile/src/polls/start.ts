import type { PollStanding } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../api/signal';
import type { Services } from '../core/services/services';
import { applyNews, forgetOldStandings, pollsKey } from './cache';
import { onPollNews } from './news';
import { standingQuery } from './queries';

function unvoted(options: string[]): PollStanding {
  const counts = options.map(() => 0);
  return { version: 0, state: 'open', counts, voterCount: 0, hasRunoff: false, myVote: [] };
}

/** Keeps what the phone holds of polls up to date. */
export function startPolls(services: Services): Unsubscribe {
  const { socket, queryClient } = services;
  forgetOldStandings(queryClient);

  return together([
    onPollNews(socket, news =>
      applyNews(queryClient, { id: news.pollId, conversationId: news.conversationId }, news)
    ),
    // A poll that arrives live has no votes yet, so a whole crowd need not ask for them at once.
    socket.on('message.new', ({ message }) => {
      if (message.type !== 'poll' || !message.pollId || !message.poll) return;
      const { pollId, poll, conversationId } = message;
      const options = queryClient.defaultQueryOptions({
        ...standingQuery(services, { id: pollId, conversationId }),
        initialData: unvoted(poll.options),
      });
      queryClient.getQueryCache().build(queryClient, options);
    }),
    socket.on('message.updated', ({ message: { type, deleted, conversationId } }) => {
      if (type !== 'poll' || !deleted) return;
      void queryClient.invalidateQueries({
        queryKey: pollsKey(conversationId),
        predicate: query => !query.meta?.persist,
      });
    }),
  ]);
}

import type { PollStanding } from '@hereabouts/contracts';
import { useEffect } from 'react';
import { useChatEvent } from '../chat/hooks';
import { useServerEvent } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { applyNews, forgetOldStandings, pollsKey } from './cache';
import { onPollNews } from './news';
import { standingQuery } from './queries';

function unvoted(options: string[]): PollStanding {
  const counts = options.map(() => 0);
  return { version: 0, state: 'open', counts, voterCount: 0, hasRunoff: false, myVote: [] };
}

/** Keeps what the phone holds of polls up to date, and no longer than it may. */
export function PollUpkeep(): null {
  const services = useServices();
  const { socket, queryClient } = services;

  useEffect(() => {
    forgetOldStandings(queryClient);
    return onPollNews(socket, news =>
      applyNews(queryClient, { id: news.pollId, conversationId: news.conversationId }, news)
    );
  }, [socket, queryClient]);

  // A poll that arrives live has no votes yet, so a whole crowd need not ask for them at once.
  useServerEvent('message.new', ({ message }) => {
    if (message.type !== 'poll' || !message.pollId || !message.poll) return;
    const { pollId, poll, conversationId } = message;
    const options = queryClient.defaultQueryOptions({
      ...standingQuery(services, { id: pollId, conversationId }),
      initialData: unvoted(poll.options),
    });
    queryClient.getQueryCache().build(queryClient, options);
  });

  useServerEvent('message.updated', ({ message: { type, deleted, conversationId } }) => {
    if (type !== 'poll' || !deleted) return;
    void queryClient.invalidateQueries({
      queryKey: pollsKey(conversationId),
      predicate: query => !query.meta?.persist,
    });
  });

  useChatEvent('erased', ({ conversationId }) =>
    queryClient.removeQueries({ queryKey: pollsKey(conversationId) })
  );
  return null;
}

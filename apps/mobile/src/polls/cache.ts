import type { Poll, PollStanding, PollTally } from '@hereabouts/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { conversationKey } from '../core/queries/conversationKey';
import { withNews } from './news';

const KEPT_STANDINGS = 100;

export type PollRef = Pick<Poll, 'id' | 'conversationId'>;

export function pollsKey(conversationId: string): string[] {
  return conversationKey(conversationId, 'polls');
}

/** Every query under this key holds a `PollStanding`. */
export function pollKey({ conversationId, id }: PollRef): string[] {
  return [...pollsKey(conversationId), id];
}

export function applyNews(
  queryClient: QueryClient,
  poll: PollRef,
  news: PollTally | PollStanding
): void {
  queryClient.setQueriesData<PollStanding>(
    // One that has missed events must stay marked, so that it is fetched when next shown.
    { queryKey: pollKey(poll), predicate: query => query.isActive() || !query.state.isInvalidated },
    held => held && withNews(held, news)
  );
}

export function forgetOldStandings(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ predicate: query => query.meta?.persist === 'pollStanding' })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(KEPT_STANDINGS)
    .forEach(query => cache.remove(query));
}

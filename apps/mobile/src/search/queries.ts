import {
  limits,
  searchEndpoints,
  type Message,
  type Page,
  type PlaceAnswers,
  type Position,
} from '@hereabouts/contracts';
import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useChatEvent } from '../chat/hooks';
import { useServices } from '../core/services/services';

// Both searches also run with an empty `q`, so that the server reads the messages while I type.

const SEARCH_OPTIONS = {
  gcTime: 0,
  staleTime: 0,
  meta: { live: true },
  /** Each key ends with its `q`. */
  placeholderData: <Data>(previous: Data, query?: { queryKey: QueryKey }) =>
    query?.queryKey.at(-1) ? previous : undefined,
};

/** Results mix conversations, so they must go by themselves when a message in them goes or changes. */
function useForgetRetracted(queryKey: QueryKey, shown: Message[] | undefined): void {
  const { queryClient } = useServices();
  function forget({ conversationId, seq }: { conversationId: string; seq?: number }): void {
    const holdsIt = (message: Message): boolean =>
      message.conversationId === conversationId &&
      (seq === undefined || seq === message.seq || seq === message.quote?.seq);
    // An answer that is still on its way may hold it too.
    if (shown?.some(holdsIt) || queryClient.isFetching({ queryKey }))
      void queryClient.resetQueries({ queryKey });
  }
  useChatEvent('retracted', forget);
  useChatEvent('edited', forget);
  useChatEvent('erased', forget);
}

export function usePlaceAnswers(
  position: Position | null,
  q: string
): UseQueryResult<PlaceAnswers> {
  const { api } = useServices();
  // The position is not part of it, so the answers stay on screen while I walk.
  const queryKey = ['search', 'place', q];
  const query = useQuery({
    ...SEARCH_OPTIONS,
    queryKey,
    queryFn: position
      ? ({ signal }) =>
          api.call(
            searchEndpoints.place,
            { query: { lat: position.lat, lng: position.lng, q } },
            { signal }
          )
      : skipToken,
    // Nothing tells a passer-by of a deletion, so it asks again each minute, and on coming back.
    enabled: useIsFocused(),
    refetchInterval: q !== '' && limits.pulse.refreshMs,
  });
  useForgetRetracted(
    queryKey,
    query.data?.items.map(({ message }) => message)
  );
  return query;
}

function flatten({ pages }: InfiniteData<Page<Message>>): Message[] {
  return pages.flatMap(page => page.items);
}

export function useFoundMessages(
  conversationId: string | undefined,
  q: string
): UseInfiniteQueryResult<Message[]> {
  const { api } = useServices();
  const queryKey = ['search', 'chats', conversationId, q];
  const query = useInfiniteQuery({
    ...SEARCH_OPTIONS,
    queryKey,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call(searchEndpoints.messages, { query: { q, conversationId, cursor } }, { signal }),
    getNextPageParam: (page: Page<Message>) => page.nextCursor,
    select: flatten,
  });
  useForgetRetracted(queryKey, query.data);
  return query;
}

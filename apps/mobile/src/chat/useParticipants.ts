import { conversationEndpoints, type Participant } from '@hereabouts/contracts';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { conversationKey } from '../core/queries/conversationKey';
import { useServices } from '../core/services/services';

export function participantsKey(conversationId: string): string[] {
  return conversationKey(conversationId, 'participants');
}

export function useParticipants(id: string): UseInfiniteQueryResult<Participant[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: participantsKey(id),
    queryFn: ({ pageParam: cursor }) =>
      api.call(conversationEndpoints.participants, { params: { id }, query: { cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    staleTime: 0,
    meta: { live: true },
  });
}

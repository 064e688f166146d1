import { limits, pulseEndpoints, type Peek, type Pulse } from '@hereabouts/contracts';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { conversationKey } from '../../core/queries/conversationKey';
import { useServices } from '../../core/services/services';
import { useFreshPosition } from '../../location/freshPosition';
import { followedPosition } from '../../location/useLocation';

const { refreshMs } = limits.pulse;

/** What is being said in a pulse that I have not joined. It is forgotten once out of view. */
export function usePeek(id: string | undefined): UseQueryResult<Peek> {
  const { api, queryClient } = useServices();
  const freshPosition = useFreshPosition();
  return useQuery({
    queryKey: conversationKey(id ?? '', 'peek'),
    queryFn: id
      ? async ({ signal }) => {
          const query = followedPosition(queryClient) ?? (await freshPosition());
          return api.call(pulseEndpoints.peek, { params: { id }, query }, { signal });
        }
      : skipToken,
    gcTime: 0,
    // Not after a failure, or a refused permission would be asked for again and again.
    refetchInterval: ({ state }) => !state.error && refreshMs,
    refetchOnWindowFocus: ({ state }) => !state.error,
  });
}

/** What anyone may know of a pulse, from anywhere. Only participants get events, so it is polled. */
export function usePulseOutline(id: string | undefined): UseQueryResult<Pulse> {
  const { api } = useServices();
  return useQuery({
    queryKey: conversationKey(id ?? '', 'outline'),
    queryFn: id
      ? ({ signal }) => api.call(pulseEndpoints.get, { params: { id } }, { signal })
      : skipToken,
    refetchInterval: ({ state }) => state.data?.state === 'active' && refreshMs,
    meta: { live: true },
  });
}

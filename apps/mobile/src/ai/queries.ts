import {
  aiEndpoints,
  HOUR_MS,
  limits,
  SECOND_MS,
  type EndpointResponse,
  type PollOptionsRequest,
} from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../core/services/services';

/** The server gives up on its model before this. */
export const MODEL_CALL = { timeoutMs: limits.ai.waitMs };

/** From here on, a wait says that it is still going. */
export const SLOW_ANSWER_MS = 8 * SECOND_MS;

/** Each fetch spends one of my requests, so only a tap starts one, and its answer is kept. */
export const ON_TAP_ONLY = {
  staleTime: Infinity,
  gcTime: HOUR_MS,
  retry: false,
  networkMode: 'always',
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
} as const;

export function usePollOptions(): UseMutationResult<string[], Error, PollOptionsRequest> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (body: PollOptionsRequest) =>
      (await api.call(aiEndpoints.pollOptions, { body }, MODEL_CALL)).options,
    meta: { inlineError: true },
  });
}

export function useQuota(): UseQueryResult<EndpointResponse<typeof aiEndpoints.quota>> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['ai', 'quota'],
    queryFn: () => api.call(aiEndpoints.quota),
    staleTime: 0,
  });
}

import { pinEndpoints, type Message, type Pin } from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { conversationKey } from '../../core/queries/conversationKey';
import { replaceAnswer } from '../../core/queries/queryClient';
import { useServices, type Services } from '../../core/services/services';

export function pinsKey(conversationId: string): string[] {
  return conversationKey(conversationId, 'pins');
}

export function pinsQuery({ api }: Services, id: string): UseQueryOptions<Pin[]> {
  return {
    queryKey: pinsKey(id),
    queryFn: async () => (await api.call(pinEndpoints.list, { params: { id } })).items,
    staleTime: Infinity,
    gcTime: Infinity,
    meta: { live: true, persist: 'pins' },
  };
}

export function usePins(id: string): UseQueryResult<Pin[]> {
  return useQuery(pinsQuery(useServices(), id));
}

export function usePinning(
  action: 'add' | 'remove',
  meta?: { inlineError: true }
): UseMutationResult<void, Error, Message> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn({ conversationId: id, seq }: Message) {
      const { items } = await api.call(pinEndpoints[action], { params: { id, seq } });
      replaceAnswer(queryClient, pinsKey(id), items);
    },
    meta,
  });
}

import { meetChatEndpoints, type MeetChat } from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type MutationMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Api } from '../../api/client';
import { useServices } from '../../core/services/services';
import { meetKeys } from '../queries';

/** Kept on the phone, since the plan is most needed where there may be no signal. */
export function useMeetChat(id: string): UseQueryResult<MeetChat> {
  const { api } = useServices();
  return useQuery({
    queryKey: meetKeys.chat(id),
    queryFn: () => api.call(meetChatEndpoints.get, { params: { id } }),
    gcTime: Infinity,
    meta: { persist: 'meetChat', live: true },
  });
}

/** A request that answers with the meet chat as it then is. */
export function useChatChange<Input = void>(
  request: (api: Api, input: Input) => Promise<MeetChat>,
  meta?: MutationMeta
): UseMutationResult<MeetChat, Error, Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: input => request(api, input),
    onSuccess: chat => void queryClient.setQueryData(meetKeys.chat(chat.conversationId), chat),
    // The other's answer can overtake mine, and a refusal means that something had changed.
    onSettled: () =>
      void queryClient.invalidateQueries({
        predicate: query => query.meta?.persist === 'meetChat',
      }),
    meta,
  });
}

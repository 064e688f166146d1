import { meetChatEndpoints, type MeetChat, type Plan } from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Api } from '../../api/client';
import { replaceAnswer } from '../../core/queries/queryClient';
import { useServices, type Services } from '../../core/services/services';
import { meetKeys } from '../queries';

/** Kept on the phone, since the plan is most needed where there may be no signal. */
export function meetChatQuery({ api }: Services, id: string): UseQueryOptions<MeetChat> {
  return {
    queryKey: meetKeys.chat(id),
    queryFn: () => api.call(meetChatEndpoints.get, { params: { id } }),
    gcTime: Infinity,
    meta: { persist: 'meetChat', live: true },
  };
}

export function isMeetChatQuery({ meta }: Pick<UseQueryOptions, 'meta'>): boolean {
  return meta?.persist === 'meetChat';
}

export function storeMeetChat(services: Services, chat: MeetChat): void {
  const { queryClient } = services;
  const options = queryClient.defaultQueryOptions(meetChatQuery(services, chat.conversationId));
  // Without its options, the answer for a chat that was never opened would not be kept.
  queryClient.getQueryCache().build(queryClient, options);
  replaceAnswer(queryClient, options.queryKey, chat);
}

export function useMeetChat(id: string): UseQueryResult<MeetChat> {
  return useQuery(meetChatQuery(useServices(), id));
}

/** Once the two keep in touch, the plan is their direct chat's. */
export function ownPlan({ plan, lapsedPlan, kept }: MeetChat): Plan | undefined {
  return kept ? undefined : (plan ?? lapsedPlan);
}

/** It fetches nothing, and so can be asked of any conversation. `followPlans` keeps it fresh. */
export function usePlan(id: string): Plan | undefined {
  const { data } = useQuery({ ...meetChatQuery(useServices(), id), enabled: false });
  return data && ownPlan(data);
}

/** A request that answers with the meet chat as it then is. */
export function useChatChange<Input = void>(
  request: (api: Api, input: Input) => Promise<MeetChat>,
  options?: Pick<UseMutationOptions, 'meta' | 'networkMode' | 'retry'>
): UseMutationResult<MeetChat, Error, Input> {
  const services = useServices();
  return useMutation({
    ...options,
    mutationFn: input => request(services.api, input),
    onSuccess: chat => storeMeetChat(services, chat),
    // The other's answer can overtake mine, and a refusal means that something had changed.
    onSettled: () => void services.queryClient.invalidateQueries({ predicate: isMeetChatQuery }),
  });
}

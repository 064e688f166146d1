import { knownAs, meetEndpoints, type MeetStatus, type Person } from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type MutationMeta,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { conversationKey } from '../core/queries/conversationKey';
import { useServices, type Services } from '../core/services/services';

export const meetKeys = {
  all: ['meet'],
  status: ['meet', 'status'],
  people: ['meet', 'people'],
  chat: (conversationId: string) => conversationKey(conversationId, 'meet'),
};

export function statusQuery({ api }: Services): UseQueryOptions<MeetStatus> {
  return {
    queryKey: meetKeys.status,
    queryFn: () => api.call(meetEndpoints.status),
    meta: { live: true },
  };
}

export function useMeetStatus(): UseQueryResult<MeetStatus> {
  return useQuery(statusQuery(useServices()));
}

type StatusChange = (status: MeetStatus) => Partial<MeetStatus>;

/** Shows at once a change that the server has made, then fetches the whole status to be sure. */
export function patchStatus(queryClient: QueryClient, change: StatusChange): void {
  const queryKey = meetKeys.status;
  queryClient.setQueryData<MeetStatus>(queryKey, held => held && { ...held, ...change(held) });
  void queryClient.invalidateQueries({ queryKey });
}

export function usePatchStatus(): (change: StatusChange) => void {
  const { queryClient } = useServices();
  return change => patchStatus(queryClient, change);
}

export function useWavesWaiting(): number {
  return useMeetStatus().data?.received.length ?? 0;
}

/** `adult` completes the intro. */
export function useSetWaves({
  meta,
  onDone,
}: { meta?: MutationMeta; onDone?: () => void } = {}): UseMutationResult<
  void,
  Error,
  { wavesOn: boolean; adult?: boolean }
> {
  const { api } = useServices();
  const patch = usePatchStatus();
  return useMutation({
    mutationFn: body => api.call(meetEndpoints.settings, { body }),
    onSuccess(_, { wavesOn }) {
      patch(() => ({ introduced: true, wavesOn }));
      onDone?.();
    },
    meta,
  });
}

export type Standing =
  { kind: 'strangers' | 'waved' | 'wavedAtMe' } | { kind: 'talking'; conversationId: string };

/** How far I have come with a card or a pulse participant. */
export function useStanding(person: Person): Standing {
  const { data } = useMeetStatus();
  const isTheirs = (item: { knownAs: string }): boolean => item.knownAs === knownAs(person);
  const chat = data?.chats.find(isTheirs);
  if (chat) return { kind: 'talking', conversationId: chat.conversationId };
  if (data?.received.some(isTheirs)) return { kind: 'wavedAtMe' };
  return { kind: data?.sent.some(isTheirs) ? 'waved' : 'strangers' };
}

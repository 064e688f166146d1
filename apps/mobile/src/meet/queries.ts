import { knownAs, meetEndpoints, type MeetStatus, type Person } from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type MutationMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../core/services/services';

export const meetKeys = {
  all: ['meet'],
  status: ['meet', 'status'],
  people: ['meet', 'people'],
  chats: ['meet', 'chat'],
  chat: (conversationId: string) => ['meet', 'chat', conversationId],
};

export function useMeetStatus(): UseQueryResult<MeetStatus> {
  const { api } = useServices();
  return useQuery({
    queryKey: meetKeys.status,
    queryFn: () => api.call(meetEndpoints.status),
    meta: { live: true },
  });
}

/** Shows at once a change that the server has made, then fetches the whole status to be sure. */
export function usePatchStatus(): (change: (status: MeetStatus) => Partial<MeetStatus>) => void {
  const { queryClient } = useServices();
  return change => {
    const queryKey = meetKeys.status;
    queryClient.setQueryData<MeetStatus>(queryKey, held => held && { ...held, ...change(held) });
    void queryClient.invalidateQueries({ queryKey });
  };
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

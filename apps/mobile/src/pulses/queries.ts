import {
  pulseEndpoints,
  SECOND_MS,
  type Conversation,
  type Pulse,
  type PulseActivity,
} from '@hereabouts/contracts';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isClosed } from '../chat/conversationFacts';
import { conversationKey } from '../core/queries/conversationKey';
import { useServices } from '../core/services/services';

const ACTIVITY_REFRESH_MS = 5 * SECOND_MS;

export const pulseKeys = {
  nearby: ['pulses', 'nearby'],
  list: (filter = '') => ['pulses', 'nearby', filter],
  mine: ['pulses', 'mine'],
  one: (id: string) => conversationKey(id, 'pulse'),
};

/** Of a pulse that I am in: the answer is kept on the phone until its conversation is erased. */
export function usePulse(id: string): UseQueryResult<Pulse> {
  const { api } = useServices();
  return useQuery({
    queryKey: pulseKeys.one(id),
    queryFn: ({ signal }) => api.call(pulseEndpoints.get, { params: { id } }, { signal }),
    // Events bring its edits, and the conversation has its deadlines and head count.
    staleTime: Infinity,
    gcTime: Infinity,
    meta: { live: true, persist: 'pulse' },
  });
}

export function usePulseActivity(conversation: Conversation): UseQueryResult<PulseActivity> {
  const { api } = useServices();
  const { id } = conversation;
  const closed = isClosed(conversation);
  return useQuery({
    queryKey: [...pulseKeys.one(id), 'activity', { closed }],
    queryFn: ({ signal }) => api.call(pulseEndpoints.activity, { params: { id } }, { signal }),
    placeholderData: keepPreviousData,
    staleTime: closed ? Infinity : 0,
    refetchInterval: !closed && ACTIVITY_REFRESH_MS,
  });
}

export function useMyPulses(): UseQueryResult<Pulse[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: pulseKeys.mine,
    queryFn: async ({ signal }) => (await api.call(pulseEndpoints.mine, {}, { signal })).items,
    // An old answer could wrongly say that the limit is reached.
    gcTime: 0,
    meta: { live: true },
  });
}

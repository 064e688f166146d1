import { hostEndpoints, type Conversation, type Person } from '@hereabouts/contracts';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useChat } from '../../chat/ChatContext';
import { participantsKey } from '../../chat/useParticipants';
import { conversationKey } from '../../core/queries/conversationKey';
import { useServices } from '../../core/services/services';

export function useHosts({ id, epoch }: Conversation): UseQueryResult<Person[]> {
  const { api } = useServices();
  return useQuery({
    // Every change of badge raises the epoch.
    queryKey: [...conversationKey(id, 'hosts'), epoch],
    queryFn: async () => (await api.call(hostEndpoints.list, { params: { id } })).items,
    placeholderData: keepPreviousData,
  });
}

/** Gives a persona the Host badge, or takes it away. */
export function useSetHost(id: string): (person: Person, isHost: boolean) => Promise<void> {
  const { api, queryClient } = useServices();
  const chat = useChat();
  return async (person, isHost) => {
    const params = { id, personId: person.id };
    await api.call(hostEndpoints[isHost ? 'add' : 'remove'], { params });
    void queryClient.invalidateQueries({ queryKey: participantsKey(id) });
    await chat.refresh(id);
  };
}

import { groupEndpoints, type GroupInvitation } from '@hereabouts/contracts';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../chat/ChatContext';
import { patchAnswer } from '../core/queries/queryClient';
import { useServerEvent } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { QuestionCard } from '../core/ui/QuestionCard';
import { personName } from '../people/person';

const queryKey = ['groupInvitations'];

/** They wait above the chats and raise no notification, so that they cannot be used to pester. */
export function GroupInvitations(): ReactNode {
  const { api, queryClient } = useServices();
  const { data } = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.call(groupEndpoints.invitations, {}, { signal }),
    meta: { live: true },
  });
  // Not `refetch`, which is lost when the first chat arrives and mounts this anew.
  const refresh = (): void => void queryClient.invalidateQueries({ queryKey });
  useServerEvent('groupInvitations.changed', refresh);
  return data?.items.map(invitation => (
    <InvitationCard key={invitation.id} {...invitation} onRefused={refresh} />
  ));
}

interface InvitationCardProps extends GroupInvitation {
  onRefused: () => void;
}

function InvitationCard({ id, title, from, onRefused }: InvitationCardProps): ReactElement {
  const { t } = useTranslation('requests');
  const { api, queryClient } = useServices();
  const chat = useChat();
  const navigation = useNavigation();

  function remove(): void {
    patchAnswer<{ items: GroupInvitation[] }>(queryClient, queryKey, ({ items }) => ({
      items: items.filter(invitation => invitation.id !== id),
    }));
  }

  const decline = useMutation({
    mutationFn: () => api.call(groupEndpoints.decline, { params: { id } }),
    onSuccess: remove,
  });
  const rejoin = useMutation({
    mutationFn: () => api.call(groupEndpoints.rejoin, { params: { id } }),
    onSuccess(group) {
      remove();
      chat.adopt(group);
      navigation.navigate('Conversation', { conversationId: id });
    },
    onError: onRefused,
  });
  return (
    <QuestionCard
      title={t('invitation.title', { title })}
      body={t('invitation.body', { name: personName(from) })}
      answers={[
        {
          variant: 'secondary',
          label: t('invitation.decline'),
          loading: decline.isPending,
          onPress: () => decline.mutate(),
        },
        { label: t('accept'), loading: rejoin.isPending, onPress: () => rejoin.mutate() },
      ]}
    />
  );
}

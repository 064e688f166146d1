import { groupEndpoints, type GroupInvitation } from '@hereabouts/contracts';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../chat/ChatContext';
import { useServerEvent } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { QuestionCard } from '../core/ui/QuestionCard';
import { personName } from '../people/person';

/** They wait above the chats and raise no notification, so that they cannot be used to pester. */
export function GroupInvitations(): ReactNode {
  const { api } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['groupInvitations'],
    queryFn: ({ signal }) => api.call(groupEndpoints.invitations, {}, { signal }),
    meta: { live: true },
  });
  useServerEvent('groupInvitations.changed', () => void refetch());
  return data?.items.map(invitation => (
    <InvitationCard key={invitation.id} {...invitation} onAnswered={() => refetch()} />
  ));
}

interface InvitationCardProps extends GroupInvitation {
  onAnswered: () => Promise<unknown>;
}

function InvitationCard({ id, title, from, onAnswered }: InvitationCardProps): ReactElement {
  const { t } = useTranslation('requests');
  const { api } = useServices();
  const chat = useChat();
  const navigation = useNavigation();
  const decline = useMutation({
    mutationFn: () => api.call(groupEndpoints.decline, { params: { id } }),
    onSuccess: onAnswered,
  });
  const rejoin = useMutation({
    mutationFn: () => api.call(groupEndpoints.rejoin, { params: { id } }),
    onSuccess(group) {
      chat.adopt(group);
      navigation.navigate('Conversation', { conversationId: id });
    },
    onSettled: () => void onAnswered(),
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

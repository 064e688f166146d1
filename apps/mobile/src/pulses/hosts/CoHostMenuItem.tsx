import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isClosed } from '../../chat/conversationFacts';
import type { ParticipantActionProps } from '../../chat/extension';
import { MenuItem } from '../../chat/MenuItem';
import { showToast } from '../../core/feedback/toast';
import { personName } from '../../people/person';
import { useSetHost } from './queries';

export function CoHostMenuItem({
  conversation,
  person,
}: ParticipantActionProps): ReactElement | null {
  const { t } = useTranslation('board');
  const setHost = useSetHost(conversation.id);
  const words = person.host ? 'dismiss' : 'appoint';
  const { mutate } = useMutation({
    mutationFn: () => setHost(person, !person.host),
    onSuccess: () => showToast(t(`host.${words}.done`, { name: personName(person) })),
  });

  const isShownCreator = conversation.role === 'admin' && conversation.me.host;
  if (!isShownCreator || isClosed(conversation) || person.kind === 'earlier') return null;
  return (
    <MenuItem
      icon={person.host ? 'star-off-outline' : 'star-outline'}
      label={t(`host.${words}.action`)}
      onPress={mutate}
    />
  );
}

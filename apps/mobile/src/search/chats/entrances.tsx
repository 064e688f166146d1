import { kindPolicies } from '@hereabouts/contracts';
import { IconButton, ListRow, useRoom } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isWorthSearching } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';

/** In a conversation's header. Where it would crowd out the title, `SearchRow` serves. */
export function SearchButton({ conversation }: ConversationProps): ReactElement | null {
  const { id: conversationId, kind } = conversation;
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { narrow } = useRoom();
  const crowded = kindPolicies[kind].allowsCalls || (narrow && kind === 'pulse');
  if (crowded || !isWorthSearching(conversation)) return null;
  return (
    <IconButton
      icon="magnify"
      label={t('chats.one')}
      onPress={() => navigation.navigate('SearchChats', { conversationId })}
    />
  );
}

export function SearchRow({
  conversation: { id: conversationId },
}: ConversationProps): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <ListRow
      chevron
      icon="magnify"
      title={t('chats.one')}
      onPress={() => navigation.navigate('SearchChats', { conversationId })}
    />
  );
}

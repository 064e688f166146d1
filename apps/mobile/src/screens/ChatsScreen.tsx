import { EmptyState, IconButton, LargeHeader, Screen } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../chat/ChatContext';
import { ConnectionBanner } from '../chat/ConnectionBanner';
import { useChatState } from '../chat/hooks';
import { ChatList, ListHeader } from '../chat/list/ChatList';
import { strandedItems } from '../chat/list/listItems';
import { NotLoaded } from '../chat/NotLoaded';
import { useAbout } from '../core/services/useAbout';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common', 'search']);
  const navigation = useNavigation();
  const chat = useChat();
  const hasAny = useChatState(
    state => Object.keys(state.conversations).length > 0 || strandedItems(state).length > 0
  );
  const restored = useChatState(state => state.restored);
  const listed = useChatState(state => state.listed);
  const error = useChatState(state => state.listError);
  // Asked for alongside the list, so that the Catch up card does not arrive later and shift it.
  useAbout();

  const newChat = { label: t('list.newChat'), onPress: () => navigation.navigate('NewChat') };
  const nearby = {
    label: t('common:tabs.Nearby'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Nearby' }),
  };
  const isEmpty = listed && !hasAny;

  return (
    <Screen
      edges={['top']}
      header={
        <LargeHeader
          title={t('common:tabs.Chats')}
          actions={
            !isEmpty && (
              <>
                <IconButton
                  icon="magnify"
                  label={t('search:chats.all')}
                  onPress={() => navigation.navigate('SearchChats')}
                />
                <IconButton icon="square-edit-outline" {...newChat} />
              </>
            )
          }
        />
      }
    >
      <ConnectionBanner />
      {hasAny && <ChatList />}
      {isEmpty && <ListHeader />}
      {isEmpty && (
        <EmptyState
          icon="chat-outline"
          title={t('list.emptyTitle')}
          body={t('list.emptyBody')}
          action={newChat}
          secondaryAction={nearby}
        />
      )}
      {restored && !hasAny && !listed && (
        <NotLoaded error={error} onRetry={() => chat.refreshAll()} />
      )}
    </Screen>
  );
}

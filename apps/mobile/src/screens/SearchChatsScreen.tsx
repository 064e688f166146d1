import { cleanLine, foldedWords, type Message } from '@hereabouts/contracts';
import { EmptyState, Screen } from '@hereabouts/design';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../core/services/hooks';
import { List } from '../core/ui/List';
import { loadMoreOf, ShowMore } from '../core/ui/ShowMore';
import type { ScreenProps } from '../routes';
import { FoundMessage } from '../search/chats/FoundMessage';
import { useFoundMessages } from '../search/queries';
import { Results } from '../search/Results';
import { SearchHeader } from '../search/SearchHeader';

export function SearchChatsScreen({ route }: ScreenProps<'SearchChats'>): ReactElement {
  const conversationId = route.params?.conversationId;
  const { t } = useTranslation('search');
  const [typed, setTyped] = useState('');
  const q = useDebounced(cleanLine(typed));
  const words = useMemo(() => foldedWords(q), [q]);
  const query = useFoundMessages(conversationId, q);
  const label = t(conversationId ? 'chats.one' : 'chats.all');

  function list(messages: Message[]): ReactElement {
    if (messages.length === 0)
      return (
        <EmptyState icon="magnify" title={t('chats.nothingTitle')} body={t('chats.nothingBody')} />
      );
    return (
      <List
        key={q}
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FoundMessage message={item} words={words} namesConversation={!conversationId} />
        )}
        onEndReached={loadMoreOf(query)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        ListFooterComponent={<ShowMore query={query} label={t('chats.more')} />}
      />
    );
  }

  return (
    <Screen header={<SearchHeader label={label} value={typed} onChangeText={setTyped} />}>
      {q === '' ? (
        <EmptyState icon="magnify" title={t('chats.introTitle')} body={t('chats.introBody')} />
      ) : (
        <Results query={query}>{list}</Results>
      )}
    </Screen>
  );
}

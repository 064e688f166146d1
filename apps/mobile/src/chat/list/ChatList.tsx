import { spacing } from '@hereabouts/design';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { List } from '../../core/ui/List';
import { useChatState } from '../hooks';
import { Slot } from '../Slot';
import { usePaced } from '../usePaced';
import { ArchiveRow } from './ArchiveRow';
import { ChatMenu } from './ChatMenu';
import { ChatRow } from './ChatRow';
import { archivedItems, listItems, type ListItem, type ListSources } from './listItems';
import { StrandedRow } from './StrandedRow';

// Otherwise a conversation that moves to the top would land above what is on screen.
const FROM_THE_TOP = { disabled: true };

interface ChatListProps {
  /** It lists the archive instead. */
  archived?: boolean;
}

export function ChatList({ archived }: ChatListProps): ReactElement {
  // It stays mounted beneath an open conversation, whose every message would redraw it.
  const sources = useChatState(
    useShallow(({ listed, conversations, outbox, drafts }) => ({
      listed,
      conversations,
      outbox,
      drafts,
    }))
  );
  return <Rows {...usePaced(sources)} archived={archived} />;
}

const Rows = memo(function Rows({
  archived,
  ...sources
}: ListSources & ChatListProps): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  const [menuId, setMenuId] = useState('');
  useScrollToTop(list);

  const renderRow = useCallback(({ item }: ListRenderItemInfo<ListItem>) => {
    if (item.kind === 'stranded') return <StrandedRow conversationId={item.id} text={item.text} />;
    if (item.kind === 'archive') return <ArchiveRow {...item} />;
    return (
      <ChatRow conversation={item.conversation} activeAt={item.activeAt} onOptions={setMenuId} />
    );
  }, []);

  return (
    <>
      <List
        ref={list}
        data={archived ? archivedItems(sources) : listItems(sources)}
        keyExtractor={({ id }) => id}
        getItemType={item => (item.kind === 'conversation' ? item.conversation : item).kind}
        renderItem={renderRow}
        maintainVisibleContentPosition={FROM_THE_TOP}
        ListHeaderComponent={archived ? undefined : ListHeader}
      />
      <ChatMenu conversation={sources.conversations[menuId]} onClose={() => setMenuId('')} />
    </>
  );
});

export function ListHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <Slot name="ChatsHeader" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

import { spacing } from '@hereabouts/design';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { List } from '../../core/ui/List';
import { useChatState } from '../hooks';
import { Slot } from '../Slot';
import { usePaced } from '../usePaced';
import { ChatRow } from './ChatRow';
import { listItems, type ListItem, type ListSources } from './listItems';
import { StrandedRow } from './StrandedRow';

// Otherwise a conversation that moves to the top would land above what is on screen.
const FROM_THE_TOP = { disabled: true };

export function ChatList(): ReactElement {
  // It stays mounted beneath an open conversation, whose every message would redraw it.
  const sources = useChatState(
    useShallow(({ listed, conversations, outbox, drafts }) => ({
      listed,
      conversations,
      outbox,
      drafts,
    }))
  );
  return <Rows {...usePaced(sources)} />;
}

const Rows = memo(function Rows(sources: ListSources): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(list);
  return (
    <List
      ref={list}
      data={listItems(sources)}
      keyExtractor={({ id }) => id}
      getItemType={item => (item.kind === 'stranded' ? item : item.conversation).kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListHeaderComponent={ListHeader}
    />
  );
});

function renderRow({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  if (item.kind === 'stranded') return <StrandedRow conversationId={item.id} text={item.text} />;
  return <ChatRow conversation={item.conversation} activeAt={item.activeAt} />;
}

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

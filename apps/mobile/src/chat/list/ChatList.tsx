import type { Conversation } from '@hereabouts/contracts';
import { spacing } from '@hereabouts/design';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../core/ui/List';
import { useConversations } from '../hooks';
import { Slot } from '../Slot';
import { usePaced } from '../usePaced';
import { ChatRow } from './ChatRow';

// Otherwise a conversation that moves to the top would land above what is on screen.
const FROM_THE_TOP = { disabled: true };

export function ChatList(): ReactElement {
  // It stays mounted beneath an open conversation, whose every message would redraw it.
  const conversations = usePaced(useConversations());
  return <Rows conversations={conversations} />;
}

interface RowsProps {
  conversations: readonly Conversation[];
}

const Rows = memo(function Rows({ conversations }: RowsProps): ReactElement {
  const list = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(list);
  return (
    <List
      ref={list}
      data={conversations}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListHeaderComponent={ListHeader}
    />
  );
});

function renderRow({ item }: ListRenderItemInfo<Conversation>): ReactElement {
  return <ChatRow conversation={item} />;
}

function ListHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <Slot name="ChatsHeader" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

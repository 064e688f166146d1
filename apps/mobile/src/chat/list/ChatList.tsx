import type { Conversation } from '@hereabouts/contracts';
import { spacing } from '@hereabouts/design';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConversations } from '../hooks';
import { Slot } from '../Slot';
import { ChatRow } from './ChatRow';

// Otherwise a conversation that moves to the top would land above what is on screen.
const FROM_THE_TOP = { disabled: true };

export function ChatList(): ReactElement {
  const list = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      data={useConversations()}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListHeaderComponent={ListHeader}
    />
  );
}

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

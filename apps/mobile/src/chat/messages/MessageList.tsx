import { spacing } from '@hereabouts/design';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
  type ViewToken,
} from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useChat } from '../ChatContext';
import { EarlierMessages } from './EarlierMessages';
import { JumpToLatest } from './JumpToLatest';
import { DaySeparator, UnreadDivider } from './Markers';
import { MessageRow } from './MessageRow';
import { indexOfMessage, type Row } from './rows';

/** Within this share of the list's height from its end, the reader is following along. */
const NEAR_END = 0.25;

const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  // An animation falls behind a busy pulse, which would count as having scrolled away.
  animateAutoScrollToBottom: false,
};

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => (row.kind === 'message' ? row.message.type : row.kind);
const seqOf = (row?: Row): number => (row?.kind === 'message' ? row.message.seq : 0);

interface MessageListProps {
  ref: RefObject<FlashListRef<Row> | null>;
  conversationId: string;
  rows: Row[];
  /** Without one, the list starts at the unread divider or else at its end. */
  startSeq: number | undefined;
  highlightedSeq: number | undefined;
}

export const MessageList = memo(function MessageList({
  ref,
  conversationId,
  rows,
  startSeq,
  highlightedSeq,
}: MessageListProps): ReactElement {
  const { histories } = useChat();
  const [startIndex] = useState(() =>
    startSeq ? indexOfMessage(rows, startSeq) : rows.findIndex(row => row.kind === 'unread')
  );
  const [topKey, setTopKey] = useState<string>();
  const [scrolledAway, setScrolledAway] = useState(false);
  const [seenSeq, setSeenSeq] = useState(0);

  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) => {
      if (item.kind === 'day') return <DaySeparator at={item.at} />;
      if (item.kind === 'unread') return <UnreadDivider count={item.count} />;
      const { key, kind, ...placed } = item;
      return <MessageRow {...placed} highlighted={item.message.seq === highlightedSeq} />;
    },
    [highlightedSeq]
  );

  const onScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentSize, contentOffset, layoutMeasurement: frame } = nativeEvent;
    setScrolledAway(contentSize.height - contentOffset.y - frame.height > frame.height * NEAR_END);
  }, []);

  const onSeen = useCallback(({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
    setTopKey(viewableItems.find(({ index }) => index === 0)?.item.key);
    setSeenSeq(seen => Math.max(seen, ...viewableItems.map(({ item }) => seqOf(item))));
  }, []);

  return (
    <>
      <FlashList
        ref={ref}
        testID="messages"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        initialScrollIndex={startIndex >= 0 ? startIndex : undefined}
        maintainVisibleContentPosition={FOLLOW_THE_END}
        onStartReached={() => void histories.loadOlder(conversationId)}
        onStartReachedThreshold={1}
        onScroll={onScroll}
        onViewableItemsChanged={onSeen}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {topKey === rows[0]?.key && <EarlierMessages conversationId={conversationId} />}
      {scrolledAway && (
        <JumpToLatest rows={rows} seenSeq={seenSeq} onPress={() => ref.current?.scrollToEnd()} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
});

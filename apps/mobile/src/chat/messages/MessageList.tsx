import { spacing } from '@hereabouts/design';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../core/ui/List';
import { useChat } from '../ChatContext';
import type { MessageWindow } from '../engine/state';
import { JumpToMention } from '../mentions/JumpToMention';
import { JumpToLatest } from './JumpToLatest';
import { DaySeparator, RemovedRun, UnreadDivider } from './Markers';
import { MessageRow } from './MessageRow';
import { MoreMessages } from './MoreMessages';
import { indexOfMessage, type Row } from './rows';
import type { Leap } from './useJumps';
import { StopFollowingContext, useScrollPosition } from './useScrollPosition';

/** A reader who follows a busy chat for long would otherwise gather rows without end. */
const MOST_ROWS_FOLLOWED = 800;
/** Shows a little of what led up to a message that was jumped to. */
const ROOM_ABOVE_DESTINATION = 96;

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => (row.kind === 'message' ? row.message.type : row.kind);

interface MessageListProps extends Omit<MessageWindow, 'messages'> {
  ref: RefObject<FlashListRef<Row> | null>;
  conversationId: string;
  rows: Row[];
  /** Without one, the list starts at the unread divider or else at its end. */
  leap: Leap | undefined;
  highlightedSeq: number | undefined;
  onSeen: (seqs: number[]) => void;
  onBacklog: (() => void) | undefined;
  onJumpToLatest: () => void;
  /** The replies and mentions that have yet to be on screen. */
  mentionCount: number;
  onJumpToMention: () => void;
}

export const MessageList = memo(function MessageList({
  ref,
  conversationId,
  rows,
  fromSeq,
  toSeq,
  leap,
  highlightedSeq,
  onSeen,
  onBacklog,
  onJumpToLatest,
  mentionCount,
  onJumpToMention,
}: MessageListProps): ReactElement {
  const { histories } = useChat();
  const [startIndex] = useState(() => {
    if (!leap) return rows.findIndex(row => row.kind === 'unread');
    return leap.seq ? indexOfMessage(rows, leap.seq) : -1;
  });
  const position = useScrollPosition(ref, rows, {
    reachesNewest: toSeq === undefined,
    startsAtEnd: startIndex < 0,
    onSeen,
    onBacklog,
  });
  const { atTop, atBottom, following, stopFollowing, data, listProps } = position;

  const overgrown = following && rows.length > MOST_ROWS_FOLLOWED;
  useEffect(() => {
    if (overgrown) histories.forgetOlder(conversationId);
  }, [conversationId, histories, overgrown]);

  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) => {
      if (item.kind === 'day') return <DaySeparator at={item.at} />;
      if (item.kind === 'unread') return <UnreadDivider count={item.count} />;
      if (item.kind === 'removed') return <RemovedRun count={item.count} />;
      const { key, kind, ...placed } = item;
      return <MessageRow {...placed} highlighted={item.message.seq === highlightedSeq} />;
    },
    [highlightedSeq]
  );

  return (
    <StopFollowingContext value={stopFollowing}>
      <List
        {...listProps}
        ref={ref}
        testID="messages"
        data={data}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        initialScrollIndex={startIndex >= 0 ? startIndex : undefined}
        initialScrollIndexParams={leap && { viewOffset: -ROOM_ABOVE_DESTINATION }}
        onStartReached={
          following ? undefined : () => void histories.loadOlder(conversationId, fromSeq)
        }
        onStartReachedThreshold={1}
        onEndReached={() => void histories.loadNewer(conversationId, fromSeq)}
        onEndReachedThreshold={1}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {atTop && fromSeq > 0 && (
        <MoreMessages conversationId={conversationId} side="earlier" seq={fromSeq} />
      )}
      {atBottom && toSeq !== undefined && (
        <MoreMessages conversationId={conversationId} side="later" seq={toSeq} />
      )}
      <View style={styles.jumps}>
        <JumpToMention count={mentionCount} onPress={onJumpToMention} />
        {!following && <JumpToLatest conversationId={conversationId} onPress={onJumpToLatest} />}
      </View>
    </StopFollowingContext>
  );
});

const styles = StyleSheet.create({
  jumps: {
    position: 'absolute',
    end: spacing.md,
    bottom: spacing.sm,
    gap: spacing.xl,
    pointerEvents: 'box-none',
  },
  // Starting just inside the first row keeps it, not its new neighbour, as the list's anchor.
  content: { marginTop: -1, paddingBottom: spacing.sm },
});

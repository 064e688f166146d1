import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { Row } from './rows';

/** Within this share of the list's height from its end, the reader is following along. */
const NEAR_END = 0.25;

interface ScrollPosition {
  atTop: boolean;
  following: boolean;
  /** The newest message that has been on screen, or 0 before that is known. */
  seenSeq: number;
  /** The rows, as the list is to be given them. */
  data: Row[];
  listProps: Partial<FlashListProps<Row>>;
}

const seqOf = (row?: Row): number => (row?.kind === 'message' ? row.message.seq : 0);

function isNearEnd(list: FlashListRef<Row> | null): boolean {
  if (!list) return false;
  const { height } = list.getWindowSize();
  const below = list.getChildContainerDimensions().height - list.getAbsoluteLastScrollOffset();
  return below - height <= height * NEAR_END;
}

/** Tells where the reader is, and keeps the newest message in view while they follow along. */
export function useScrollPosition(
  list: RefObject<FlashListRef<Row> | null>,
  rows: Row[],
  startsAtEnd: boolean
): ScrollPosition {
  const [following, setFollowing] = useState(startsAtEnd);
  const [topKey, setTopKey] = useState<string>();
  // The list reports no row that was on screen only briefly, as the end is for a quick reader.
  const [seenSeq, setSeenSeq] = useState(() => (startsAtEnd ? Math.max(0, ...rows.map(seqOf)) : 0));
  const lastKey = useRef(rows.at(-1)?.key);
  const lastOffset = useRef(Infinity);
  const [placed, setPlaced] = useState(false);
  // The list would paint its starting row alone. Given its data anew, it first fills the room above.
  const data = useMemo(() => (placed ? rows : [...rows]), [placed, rows]);

  // The list's own following gives up for good once new rows have outrun it.
  useEffect(() => {
    const hasGrown = rows.at(-1)?.key !== lastKey.current;
    lastKey.current = rows.at(-1)?.key;
    if (following && hasGrown) list.current?.scrollToEnd({ animated: false });
  }, [following, list, rows]);

  const listProps = useMemo<ScrollPosition['listProps']>(
    () => ({
      maintainVisibleContentPosition: {
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: NEAR_END,
        // An animation falls behind a busy chat, which would count as having scrolled away.
        animateAutoScrollToBottom: false,
      },
      // The keyboard or a panel has taken some of the list's height.
      onLayout() {
        if (following) list.current?.scrollToEnd({ animated: false });
      },
      // More rows may have come before a scroll is reported, so only going back counts as leaving.
      onScroll({ nativeEvent: { contentOffset } }) {
        if (isNearEnd(list.current)) setFollowing(true);
        else if (contentOffset.y < lastOffset.current) setFollowing(false);
        lastOffset.current = contentOffset.y;
      },
      // The end can come into view without a scroll, when the list or its rows change size.
      onCommitLayoutEffect() {
        setPlaced(true);
        if (isNearEnd(list.current)) setFollowing(true);
      },
      onViewableItemsChanged({ viewableItems }) {
        setTopKey(viewableItems.find(({ index }) => index === 0)?.item.key);
        setSeenSeq(seen => Math.max(seen, ...viewableItems.map(({ item }) => seqOf(item))));
      },
    }),
    [following, list]
  );

  return { atTop: topKey === rows[0]?.key, following, seenSeq, data, listProps };
}

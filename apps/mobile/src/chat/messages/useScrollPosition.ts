import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { Row } from './rows';

/** Within this share of the list's height from its end, the reader is following along. */
const NEAR_END = 0.25;

/** A row calls this before it grows at the reader's wish, so that they keep their place in it. */
export const StopFollowingContext = createContext<() => void>(() => undefined);

interface ScrollPosition {
  atTop: boolean;
  atBottom: boolean;
  following: boolean;
  stopFollowing: () => void;
  /** The rows, as the list is to be given them. */
  data: Row[];
  listProps: Partial<FlashListProps<Row>>;
}

interface ScrollOptions {
  /** Whether the rows end with the newest message, so that there is something to follow. */
  reachesNewest: boolean;
  startsAtEnd: boolean;
  /** Is told of messages that have been on screen. */
  onSeen: (seqs: number[]) => void;
  /** Given while a backlog is unread. It is called if that comes, or grows, while the reader is at the end. */
  onBacklog: (() => void) | undefined;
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
  { reachesNewest, startsAtEnd, onSeen, onBacklog }: ScrollOptions
): ScrollPosition {
  const [following, setFollowing] = useState(startsAtEnd && reachesNewest);
  const [topKey, setTopKey] = useState<string>();
  const [bottomKey, setBottomKey] = useState<string>();
  const lastKey = useRef(rows.at(-1)?.key);
  const lastOffset = useRef(Infinity);
  const keptUp = useRef(false);
  const isLeavingEnd = useRef(false);
  const [placed, setPlaced] = useState(false);
  // The list would paint its starting row alone. Given its data anew, it first fills the room above.
  const data = useMemo(() => (placed ? rows : [...rows]), [placed, rows]);

  // The list's own following is left off: it gives up once new rows outrun it, and jumps past a
  // message that the reader unfolds. An animation would fall behind a busy chat.
  useEffect(() => {
    const hasGrown = rows.at(-1)?.key !== lastKey.current;
    lastKey.current = rows.at(-1)?.key;
    if (following && onBacklog && (keptUp.current || hasGrown)) onBacklog();
    else if (following) {
      if (hasGrown) list.current?.scrollToEnd({ animated: false });
      // The list reports no row that was on screen only briefly, as the end is for a quick reader.
      onSeen([seqOf(rows.findLast(seqOf))]);
    }
    keptUp.current = following && !onBacklog;
  }, [following, list, onBacklog, onSeen, rows]);

  const listProps = useMemo<ScrollPosition['listProps']>(
    () => ({
      maintainVisibleContentPosition: { startRenderingFromBottom: true },
      // The keyboard or a panel has taken some of the list's height.
      onLayout() {
        if (following) list.current?.scrollToEnd({ animated: false });
      },
      // A row has grown, or has proved taller than the list guessed.
      onContentSizeChange() {
        if (following && !isLeavingEnd.current) list.current?.scrollToEnd({ animated: false });
      },
      // More rows may have come before a scroll is reported, so only going back counts as leaving.
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const wentBack = contentOffset.y < lastOffset.current;
        if (reachesNewest && isNearEnd(list.current)) setFollowing(true);
        else if (wentBack) setFollowing(false);
        if (contentSize.height - contentOffset.y - layoutMeasurement.height < 1)
          isLeavingEnd.current = false;
        else if (wentBack && lastOffset.current < Infinity) isLeavingEnd.current = true;
        lastOffset.current = contentOffset.y;
      },
      // The end can come into view without a scroll, when the list or its rows change size.
      onCommitLayoutEffect() {
        setPlaced(true);
        if (reachesNewest && isNearEnd(list.current)) setFollowing(true);
      },
      onViewableItemsChanged({ viewableItems }) {
        setTopKey(viewableItems.find(({ index }) => index === 0)?.item.key);
        setBottomKey(viewableItems.at(-1)?.item.key);
        onSeen(viewableItems.map(({ item }) => seqOf(item)));
      },
    }),
    [following, list, onSeen, reachesNewest]
  );

  const stopFollowing = useCallback(() => {
    isLeavingEnd.current = true;
    setFollowing(false);
  }, []);

  return {
    atTop: topKey === rows[0]?.key,
    atBottom: bottomKey === rows.at(-1)?.key,
    following,
    stopFollowing,
    data,
    listProps,
  };
}

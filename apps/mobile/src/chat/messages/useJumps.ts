import { SECOND_MS } from '@hereabouts/contracts';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { showToast } from '../../core/feedback/toast';
import { useServices } from '../../core/services/services';
import { t } from '../../i18n';
import { useChat } from '../ChatContext';
import { canShow } from '../engine/merge';
import type { MessageWindow } from '../engine/state';
import { windowAt } from '../engine/windows';
import { useChatState } from '../hooks';
import { indexOfMessage, type Row } from './rows';

const HIGHLIGHT_MS = 3 * SECOND_MS;
const NEARBY_ROWS = 4;

/** A message to go to. Each new object goes there again. */
export interface Destination {
  seq?: number;
}

/**
 * Scrolling across rows that were never measured misses its target, so for a far one the list
 * starts afresh there: at `seq`, or at the end.
 */
export interface Leap extends Destination {
  count: number;
}

interface JumpOptions {
  conversationId: string;
  listRef: RefObject<FlashListRef<Row> | null>;
  destination: Destination;
  /** Where the reader is before any leap, if not at the end. */
  startSeq: number | undefined;
}

interface Jumps {
  /** The window that the reader is in. */
  shown: MessageWindow | undefined;
  leap: Leap | undefined;
  highlightedSeq: number | undefined;
  /** The message that is being fetched, to go to. */
  awaited: Destination;
  goTo: (seq: number) => void;
  goToEnd: () => void;
  /** Puts the reader back at `startSeq`. */
  forgetLeap: () => void;
}

function isNearby(list: FlashListRef<Row>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index >= Math.max(0, startIndex - NEARBY_ROWS) && index <= endIndex + NEARBY_ROWS;
}

/** Has the window around a destination fetched, and lets go of it if that comes to nothing. */
function useAwaited(id: string, asked: Destination): [Destination, (next: Destination) => void] {
  const { histories } = useChat();
  const restored = useChatState(state => state.restored);
  const [awaited, setAwaited] = useState(asked);
  const [lastAsked, setLastAsked] = useState(asked);
  if (asked !== lastAsked) {
    setLastAsked(asked);
    setAwaited(asked);
  }

  useEffect(() => {
    if (!awaited.seq || !restored) return undefined;
    let wanted = true;
    function giveUp(reason: 'gone' | 'outOfReach'): void {
      if (!wanted) return;
      setAwaited({});
      showToast(t(`chat:message.${reason}`), 'info');
    }
    histories.open(id, awaited.seq).then(
      found => found || giveUp('gone'),
      () => giveUp('outOfReach')
    );
    return () => void (wanted = false);
  }, [awaited, histories, id, restored]);

  return [awaited, setAwaited];
}

export function useJumps({ conversationId, listRef, destination, startSeq }: JumpOptions): Jumps {
  const { clock } = useServices();
  const history = useChatState(state => state.histories[conversationId]);
  const animated = !useReducedMotion();
  const [leap, setLeap] = useState<Leap>();
  const [awaited, setAwaited] = useAwaited(conversationId, destination);
  const [highlightedSeq, setHighlightedSeq] = useState<number>();
  const leapTo = useCallback(
    (seq?: number) => setLeap(last => ({ count: (last?.count ?? 0) + 1, seq })),
    []
  );
  const shown = history && windowAt(history, leap ? leap.seq : startSeq);
  const inNewest = shown === history;

  if (awaited.seq && canShow(history, awaited.seq)) {
    setAwaited({});
    setHighlightedSeq(awaited.seq);
    leapTo(awaited.seq);
  }

  useEffect(() => {
    if (!highlightedSeq) return undefined;
    return clock.after(HIGHLIGHT_MS, () => setHighlightedSeq(undefined));
  }, [clock, highlightedSeq]);

  const goTo = useCallback(
    (seq: number) => {
      const list = listRef.current;
      const index = indexOfMessage(list?.props.data ?? [], seq);
      if (!list || !isNearby(list, index)) return setAwaited({ seq });
      setAwaited({});
      setHighlightedSeq(seq);
      void list.scrollToIndex({ index, viewPosition: 0.5, animated });
    },
    [animated, listRef, setAwaited]
  );

  const goToEnd = useCallback(() => {
    const list = listRef.current;
    const lastIndex = (list?.props.data?.length ?? 0) - 1;
    setAwaited({});
    if (list && inNewest && isNearby(list, lastIndex)) list.scrollToEnd();
    else leapTo();
  }, [inNewest, leapTo, listRef, setAwaited]);

  const forgetLeap = useCallback(() => setLeap(undefined), []);

  return { shown, leap, highlightedSeq, awaited, goTo, goToEnd, forgetLeap };
}

import { SECOND_MS } from '@hereabouts/contracts';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../core/services/services';
import { showToast } from '../../core/feedback/toast';
import { t } from '../../i18n';
import { useChat } from '../ChatContext';
import { indexOfMessage, type Row } from './rows';

const HIGHLIGHT_MS = 2 * SECOND_MS;
const NEARBY_ROWS = 4;

/**
 * Scrolling across rows that were never measured misses its target, so for a far one the list
 * starts afresh there: at `seq`, or at the end.
 */
export interface Leap {
  count: number;
  seq?: number;
}

interface Jumps {
  leap: Leap | undefined;
  highlightedSeq: number | undefined;
  /** Loads earlier pages if it must. */
  goTo: (seq: number) => void;
  goToEnd: () => void;
}

function isNearby(list: FlashListRef<Row>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index >= Math.max(0, startIndex - NEARBY_ROWS) && index <= endIndex + NEARBY_ROWS;
}

export function useJumps(
  conversationId: string,
  rows: Row[],
  listRef: RefObject<FlashListRef<Row> | null>
): Jumps {
  const { clock } = useServices();
  const { histories } = useChat();
  const animated = !useReducedMotion();
  const [leap, setLeap] = useState<Leap>();
  const [awaitedSeq, setAwaitedSeq] = useState<number>();
  const [highlightedSeq, setHighlightedSeq] = useState<number>();
  const leapTo = useCallback(
    (seq?: number) => setLeap(last => ({ count: (last?.count ?? 0) + 1, seq })),
    []
  );

  if (awaitedSeq && indexOfMessage(rows, awaitedSeq) >= 0) {
    setAwaitedSeq(undefined);
    setHighlightedSeq(awaitedSeq);
    leapTo(awaitedSeq);
  }

  useEffect(() => {
    if (!highlightedSeq) return undefined;
    return clock.after(HIGHLIGHT_MS, () => setHighlightedSeq(undefined));
  }, [clock, highlightedSeq]);

  const goTo = useCallback(
    (seq: number) => {
      const list = listRef.current;
      const index = indexOfMessage(list?.props.data ?? [], seq);
      if (list && isNearby(list, index)) {
        setHighlightedSeq(seq);
        void list.scrollToIndex({ index, viewPosition: 0.5, animated });
        return;
      }
      setAwaitedSeq(seq);
      void histories.reach(conversationId, seq - 1).then(fromSeq => {
        if (fromSeq < seq) return;
        setAwaitedSeq(undefined);
        showToast(t('chat:message.quoteOutOfReach'), 'info');
      });
    },
    [animated, conversationId, histories, listRef]
  );

  const goToEnd = useCallback(() => {
    const list = listRef.current;
    if (!list?.props.data) return;
    if (isNearby(list, list.props.data.length - 1)) list.scrollToEnd();
    else leapTo();
  }, [leapTo, listRef]);

  return { leap, highlightedSeq, goTo, goToEnd };
}

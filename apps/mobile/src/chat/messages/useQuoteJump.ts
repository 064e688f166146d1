import { SECOND_MS } from '@hereabouts/contracts';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../core/services';
import { showToast } from '../../core/toast';
import { t } from '../../i18n';
import { useChat } from '../ChatContext';
import { indexOfMessage, type Row } from './rows';

const HIGHLIGHT_MS = 2 * SECOND_MS;

interface QuoteJump {
  highlightedSeq: number | undefined;
  /** The last target that had to be fetched. The list starts afresh there instead of scrolling. */
  fetchedSeq: number | undefined;
  goTo: (seq: number) => void;
}

export function useQuoteJump(
  conversationId: string,
  rows: Row[],
  list: RefObject<FlashListRef<Row> | null>
): QuoteJump {
  const { clock } = useServices();
  const { histories } = useChat();
  const animated = !useReducedMotion();
  const [awaitedSeq, setAwaitedSeq] = useState<number>();
  const [fetchedSeq, setFetchedSeq] = useState<number>();
  const [highlightedSeq, setHighlightedSeq] = useState<number>();

  if (awaitedSeq && indexOfMessage(rows, awaitedSeq) >= 0) {
    setAwaitedSeq(undefined);
    setFetchedSeq(awaitedSeq);
    setHighlightedSeq(awaitedSeq);
  }

  useEffect(() => {
    if (!highlightedSeq) return undefined;
    return clock.after(HIGHLIGHT_MS, () => setHighlightedSeq(undefined));
  }, [clock, highlightedSeq]);

  const goTo = useCallback(
    (seq: number) => {
      const index = indexOfMessage(list.current?.props.data ?? [], seq);
      if (index >= 0) {
        setHighlightedSeq(seq);
        void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
        return;
      }
      setAwaitedSeq(seq);
      void histories.reach(conversationId, seq - 1).then(fromSeq => {
        if (fromSeq < seq) return;
        setAwaitedSeq(undefined);
        showToast(t('chat:message.quoteOutOfReach'), 'info');
      });
    },
    [animated, conversationId, histories, list]
  );

  return { highlightedSeq, fetchedSeq, goTo };
}

import { SECOND_MS } from '@hereabouts/contracts';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useServices } from '../../core/services';
import { showToast } from '../../core/toast';
import { t } from '../../i18n';
import { useChat } from '../ChatContext';
import type { Row } from './rows';

const HIGHLIGHT_MS = 2 * SECOND_MS;

interface QuoteJump {
  highlightedSeq: number | undefined;
  /** Scrolls to a message, first loading the pages up to it. */
  goTo: (seq: number) => void;
}

export function useQuoteJump(
  conversationId: string,
  rows: Row[],
  list: RefObject<FlashListRef<Row> | null>
): QuoteJump {
  const { clock } = useServices();
  const { histories } = useChat();
  const [target, setTarget] = useState<{ seq: number }>();
  const index = target
    ? rows.findIndex(row => row.kind === 'message' && row.message.seq === target.seq)
    : -1;
  const found = index >= 0 ? target : undefined;

  const scroll = useEffectEvent(() => {
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });

  useEffect(() => {
    if (!found) return undefined;
    scroll();
    return clock.after(HIGHLIGHT_MS, () => setTarget(undefined));
  }, [clock, found]);

  const goTo = useCallback(
    (seq: number) => {
      setTarget({ seq });
      void histories.reach(conversationId, seq - 1).then(fromSeq => {
        if (fromSeq < seq) return;
        setTarget(undefined);
        showToast(t('chat:message.quoteOutOfReach'), 'info');
      });
    },
    [conversationId, histories]
  );

  return { highlightedSeq: found?.seq, goTo };
}

import { limits, SECOND_MS } from '@hereabouts/contracts';
import { Icon, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/services/hooks';
import type { ConversationProps } from '../extension';
import { useChatState } from '../hooks';

/** Says why my messages are waiting, when I have sent more than the server takes at once. */
export function FloodWait({ conversation: { id } }: ConversationProps): ReactElement | null {
  const until = useChatState(({ outbox, slowedUntil }) =>
    outbox.some(({ conversationId, failure }) => conversationId === id && !failure)
      ? slowedUntil[id]
      : undefined
  );
  return until ? <Countdown until={until} /> : null;
}

function Countdown({ until }: { until: number }): ReactElement | null {
  const { t } = useTranslation('chat');
  const leftMs = until - useNow(SECOND_MS);
  // It stays up between two waits, rather than flicker with each message.
  if (leftMs < -limits.flood.gapMs) return null;
  return (
    <View style={styles.line}>
      <Icon name="timer-sand" size={16} tone="warning" />
      <Text tabular variant="meta" weight="semiBold" tone="warning" style={styles.words}>
        {t('floodWait', { seconds: Math.max(1, Math.floor(leftMs / SECOND_MS)) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  words: { flexShrink: 1 },
});

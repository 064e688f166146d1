import { Button, radius, spacing, Spinner, useTheme } from '@hereabouts/design';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChat } from '../ChatContext';
import { useChatState } from '../hooks';

interface EarlierMessagesProps {
  conversationId: string;
}

/** Shown at the oldest loaded row. It floats, since room of its own would shift the rows. */
export function EarlierMessages({ conversationId: id }: EarlierMessagesProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { histories } = useChat();
  const fromSeq = useChatState(state => state.histories[id]?.fromSeq);
  const failed = useChatState(state => !!state.historyErrors[id]);

  // A page of removed messages adds no row, so the reader may still be at the top after it.
  useEffect(() => {
    if (fromSeq && !failed) void histories.loadOlder(id);
  }, [failed, fromSeq, histories, id]);

  if (!fromSeq) return null;
  return failed ? (
    <Button
      floating
      variant="secondary"
      size="small"
      icon="refresh"
      label={t('earlier.retry')}
      onPress={() => void histories.loadOlder(id)}
      style={styles.top}
    />
  ) : (
    <View style={[styles.top, styles.disc, { backgroundColor: colors.surface }]}>
      <Spinner label={t('earlier.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  disc: { padding: spacing.sm, borderRadius: radius.pill },
});

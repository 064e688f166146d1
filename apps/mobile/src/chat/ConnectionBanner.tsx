import { SECOND_MS } from '@hereabouts/contracts';
import { Icon, pinnedTextScale, radius, spacing, Text, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLasted, useSocketStatus } from '../core/services/hooks';

/** Most reconnections are over before anyone needs to know. */
const PATIENCE_MS = 2 * SECOND_MS;

export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const status = useSocketStatus();
  const down = status === 'offline' || status === 'connecting';
  const lasting = useHasLasted(PATIENCE_MS, down);

  if (!down || (status === 'connecting' && !lasting)) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: colors.tint.muted }]}
    >
      <Icon name={status === 'offline' ? 'cloud-off-outline' : 'sync'} size={16} tone="muted" />
      <Text
        variant="meta"
        tone="muted"
        weight="medium"
        maxFontSizeMultiplier={pinnedTextScale}
        style={styles.words}
      >
        {t(`connection.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: 6,
    borderRadius: radius.input,
  },
  words: { flexShrink: 1 },
});

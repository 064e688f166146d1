import { SECOND_MS } from '@hereabouts/contracts';
import {
  Icon,
  pinnedTextScale,
  radius,
  spacing,
  Text,
  useLiveRegion,
  useTheme,
} from '@hereabouts/design';
import { useIsFocused } from '@react-navigation/native';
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
  const words = down && (status === 'offline' || lasting) ? t(`connection.${status}`) : undefined;
  // Screens beneath this one have a banner too.
  const live = useLiveRegion(useIsFocused() ? words : undefined);

  if (!words) return null;
  return (
    <View role="status" {...live} style={[styles.strip, { backgroundColor: colors.tint.muted }]}>
      <Icon name={status === 'offline' ? 'cloud-off-outline' : 'sync'} size={16} tone="muted" />
      <Text
        variant="meta"
        tone="muted"
        weight="medium"
        maxFontSizeMultiplier={pinnedTextScale}
        style={styles.words}
      >
        {words}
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

import { SECOND_MS } from '@hereabouts/contracts';
import { Icon, radius, spacing, Text, useTheme } from '@hereabouts/design';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSocketStatus } from '../core/hooks';
import { useServices } from '../core/services';

/** Most reconnections are over before anyone needs to know. */
const PATIENCE_MS = 2 * SECOND_MS;

export function ConnectionBanner(): ReactElement | null {
  const status = useSocketStatus();
  return status === 'offline' || status === 'connecting' ? <Notice status={status} /> : null;
}

interface NoticeProps {
  status: 'offline' | 'connecting';
}

function Notice({ status }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { clock } = useServices();
  const [lasting, setLasting] = useState(false);
  useEffect(() => clock.after(PATIENCE_MS, () => setLasting(true)), [clock]);

  if (status === 'connecting' && !lasting) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: colors.tint.muted }]}
    >
      <Icon name={status === 'offline' ? 'cloud-off-outline' : 'sync'} size={16} tone="muted" />
      <Text variant="meta" tone="muted" weight="medium" style={styles.words}>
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

import { MINUTE_MS } from '@hereabouts/contracts';
import { radius, spacing, Text, useTheme } from '@hereabouts/design';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/services/hooks';
import { formatDay } from '../../core/text/time';

export const DaySeparator = memo(function DaySeparator({ at }: { at: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.day, { backgroundColor: colors.raised }]}>
      <Text variant="meta" weight="semiBold">
        {formatDay(at, useNow(MINUTE_MS))}
      </Text>
    </View>
  );
});

export function UnreadDivider({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const rule = <View style={[styles.rule, { backgroundColor: colors.accent }]} />;
  return (
    <View style={styles.unread}>
      {rule}
      <Text variant="meta" weight="semiBold" tone="accent">
        {t('unread', { count })}
      </Text>
      {rule}
    </View>
  );
}

export function SystemLine({ text }: { text: string }): ReactElement {
  return (
    <Text variant="meta" tone="muted" align="center" style={styles.system}>
      {text}
    </Text>
  );
}

export function RemovedRun({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('chat');
  return <SystemLine text={t('message.removedRun', { count })} />;
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: 2,
  },
  rule: { flex: 1, height: 1, opacity: 0.4 },
  // The sentence keeps its direction when it begins with a right-to-left name.
  system: { paddingHorizontal: spacing.xxl, paddingTop: 10, writingDirection: 'ltr' },
});

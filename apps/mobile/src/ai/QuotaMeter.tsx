import { limits, MINUTE_MS } from '@hereabouts/contracts';
import { ProgressBar, SkeletonRows, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '../core/ui/QueryState';
import { useNow } from '../core/services/hooks';
import { formatDayAndTime } from '../core/text/time';
import { useQuota } from './queries';

const limit = limits.ai.requestsPerHour;

export function QuotaMeter(): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const now = useNow(MINUTE_MS);
  const quota = useQuota();
  const skeleton = <SkeletonRows label={t('common:loading')} count={1} />;
  return (
    <QueryState compact query={quota} skeleton={skeleton}>
      {({ remaining, retryAt }) => (
        <View style={styles.meter}>
          <Text tabular>{t('settings.left', { remaining, limit })}</Text>
          <ProgressBar progress={remaining / limit} />
          <Text variant="meta" tone={retryAt ? 'warning' : 'muted'}>
            {retryAt
              ? t('notice.limitLifts', { time: formatDayAndTime(retryAt, now) })
              : t('settings.rolling')}
          </Text>
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, padding: spacing.lg },
});

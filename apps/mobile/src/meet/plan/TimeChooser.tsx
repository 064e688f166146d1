import { HOUR_MS, limits, MINUTE_MS } from '@hereabouts/contracts';
import {
  Card,
  Chip,
  ChipGroup,
  FieldLabel,
  IconButton,
  spacing,
  Text,
  useLiveRegion,
} from '@hereabouts/design';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/services/hooks';
import { formatDuration } from '../../core/text/time';
import { formatPlanTime, roundTime, STEP_MS } from './planTime';

const SOON_MS = [15 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS, 4 * HOUR_MS];
const TOMORROW = [
  { part: 'morning', hour: 10 },
  { part: 'evening', hour: 18 },
] as const;

interface TimeChooserProps {
  time: number;
  onChange: (time: number) => void;
}

export function TimeChooser({ time, onChange }: TimeChooserProps): ReactElement {
  const { t } = useTranslation('meet');
  const now = useNow(MINUTE_MS);
  const tomorrow = DateTime.fromMillis(now).plus({ days: 1 }).startOf('day');
  const shortcuts = [
    ...SOON_MS.map(ms => ({
      label: t('plan.in', { time: formatDuration(ms) }),
      to: roundTime(now + ms),
    })),
    ...TOMORROW.map(({ part, hour }) => ({
      label: t(`plan.${part}`),
      to: tomorrow.set({ hour }).toMillis(),
    })),
  ];
  const chosen = formatPlanTime(time, now);
  const live = useLiveRegion(chosen);
  return (
    <View style={styles.chooser}>
      <FieldLabel label={t('plan.time')} />
      <Card padding="xs" style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('plan.earlier')}
          disabled={time - STEP_MS <= now}
          onPress={() => onChange(time - STEP_MS)}
        />
        <Text {...live} variant="rowTitle" align="center" tabular style={styles.time}>
          {chosen}
        </Text>
        <IconButton
          icon="plus"
          label={t('plan.later')}
          disabled={time + STEP_MS > now + limits.meet.planAheadMs}
          onPress={() => onChange(time + STEP_MS)}
        />
      </Card>
      <ChipGroup label={t('plan.time')}>
        {shortcuts.map(({ label, to }) => (
          <Chip key={label} label={label} selected={to === time} onPress={() => onChange(to)} />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
});

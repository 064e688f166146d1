import { limits } from '@hereabouts/contracts';
import { Card, IconButton, Text } from '@hereabouts/design';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatTime } from '../../core/text/time';

const STEPS = {
  dayEarlier: { icon: 'chevron-left', by: { days: -1 } },
  dayLater: { icon: 'chevron-right', by: { days: 1 } },
  hourEarlier: { icon: 'chevron-double-left', by: { hours: -1 } },
  hourLater: { icon: 'chevron-double-right', by: { hours: 1 } },
  minutesEarlier: { icon: 'minus', by: { minutes: -5 } },
  minutesLater: { icon: 'plus', by: { minutes: 5 } },
} as const;

interface DeadlineStepperProps {
  time: number;
  now: number;
  onChange: (time: number) => void;
}

export function DeadlineStepper({ time, now, onChange }: DeadlineStepperProps): ReactElement {
  const { t } = useTranslation('polls');

  function step(name: keyof typeof STEPS): ReactElement {
    const to = DateTime.fromMillis(time).plus(STEPS[name].by).toMillis();
    return (
      <IconButton
        icon={STEPS[name].icon}
        label={t(`deadline.${name}`)}
        disabled={to < time ? to <= now : to > now + limits.poll.maxDeadlineMs}
        onPress={() => onChange(to)}
      />
    );
  }

  return (
    <Card padding="xs">
      <View style={styles.row}>
        {step('dayEarlier')}
        <Text variant="rowTitle" align="center" style={styles.value}>
          {formatDay(time, now)}
        </Text>
        {step('dayLater')}
      </View>
      <View style={styles.row}>
        {step('hourEarlier')}
        {step('minutesEarlier')}
        <Text variant="heading" align="center" tabular style={styles.value}>
          {formatTime(time)}
        </Text>
        {step('minutesLater')}
        {step('hourLater')}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { Chip, ChipGroup, FieldLabel, spacing, Text, useLiveRegion } from '@hereabouts/design';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/services/hooks';
import { formatDayAndTime, formatDuration } from '../../core/text/time';
import { DeadlineStepper } from './DeadlineStepper';
import { closingTime, type Deadline } from './formValues';

const PRESETS_MS = [15 * MINUTE_MS, HOUR_MS, DAY_MS];

interface DeadlineFieldProps {
  deadline: Deadline;
  onChange: (deadline: Deadline) => void;
  /** Whether the conversation will fade. */
  fades: boolean;
  /** Called once the time picker has taken its room, which may be out of view. */
  onPickerShown: () => void;
}

export function DeadlineField({
  deadline,
  onChange,
  fades,
  onPickerShown,
}: DeadlineFieldProps): ReactElement {
  const { t } = useTranslation('polls');
  const now = useNow(MINUTE_MS);
  const closesAt = closingTime(deadline, now);
  const roundHour = DateTime.fromMillis(now).plus({ hours: 2 }).startOf('hour').toMillis();
  const choices: [label: string, choice: Deadline][] = [
    [t('deadline.none'), { kind: 'none' }],
    ...PRESETS_MS.map((ms): [string, Deadline] => [formatDuration(ms), { kind: 'in', ms }]),
    [t('deadline.choose'), deadline.kind === 'at' ? deadline : { kind: 'at', time: roundHour }],
  ];

  const closing = closesAt
    ? t('deadline.at', { time: formatDayAndTime(closesAt, now) })
    : t('deadline.untilClosed');
  const live = useLiveRegion(closing);
  return (
    <View style={styles.field}>
      <FieldLabel label={t('deadline.label')} />
      <ChipGroup role="radiogroup" label={t('deadline.label')}>
        {choices.map(([label, choice]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={choice.kind === deadline.kind && closingTime(choice, now) === closesAt}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipGroup>
      {deadline.kind === 'at' && (
        <View onLayout={onPickerShown}>
          <DeadlineStepper
            time={deadline.time}
            now={now}
            onChange={time => onChange({ kind: 'at', time })}
          />
        </View>
      )}
      <Text {...live} variant="meta" tone="muted">
        {closing}
        {fades && ` ${t('deadline.fades')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

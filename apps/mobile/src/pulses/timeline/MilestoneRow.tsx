import { Icon, spacing, Text, type Tone } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Milestone } from './timelineFacts';

interface MilestoneRowProps extends Milestone {
  /** The colour of the one that binds. */
  tone: Tone;
}

export function MilestoneRow({ icon, label, value, binds, tone }: MilestoneRowProps): ReactElement {
  const { t } = useTranslation('pulses');
  const marked = tone === 'muted' ? 'text' : tone;
  return (
    <View
      accessible
      role="listitem"
      aria-label={binds ? t('timeline.binds', { label, value }) : undefined}
      style={styles.row}
    >
      <Icon name={icon} size={20} tone={binds ? marked : 'muted'} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="secondary"
        align="right"
        tone={binds ? marked : 'muted'}
        weight={binds ? 'bold' : 'regular'}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  label: { flex: 1 },
  value: { maxWidth: '45%' },
});

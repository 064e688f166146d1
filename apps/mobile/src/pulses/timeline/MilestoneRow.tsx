import { Icon, spacing, Text, useRoom, type Tone } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Milestone } from './timelineFacts';

const ICON_SIZE = 20;

interface MilestoneRowProps extends Milestone {
  /** The colour of the one that binds. */
  tone: Tone;
}

export function MilestoneRow({ icon, label, value, binds, tone }: MilestoneRowProps): ReactElement {
  const { t } = useTranslation('pulses');
  const { cramped } = useRoom();
  const marked = tone === 'muted' ? 'text' : tone;
  return (
    <View
      accessible
      role="listitem"
      aria-label={binds ? t('timeline.binds', { label, value }) : undefined}
      style={styles.row}
    >
      <Icon name={icon} size={ICON_SIZE} tone={binds ? marked : 'muted'} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="secondary"
        align={cramped ? 'left' : 'right'}
        tone={binds ? marked : 'muted'}
        weight={binds ? 'bold' : 'regular'}
        style={cramped ? styles.beneath : styles.beside}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  beside: { maxWidth: '45%' },
  beneath: { width: '100%', paddingStart: ICON_SIZE + spacing.md },
});

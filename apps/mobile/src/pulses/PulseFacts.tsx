import { Icon, spacing, Text, type IconName } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from './distance';

interface PulseFactsProps {
  /** Left out for a pulse that is out of range. */
  distanceM?: number;
  /** The head count in words. */
  people: string;
  children?: ReactNode;
}

/** How far away a pulse is, and how many are in it. */
export function PulseFacts({ distanceM, people, children }: PulseFactsProps): ReactElement {
  return (
    <View style={styles.facts}>
      {distanceM !== undefined && (
        <Fact icon="map-marker-outline" text={formatDistance(distanceM)} />
      )}
      <Fact icon="account-multiple-outline" text={people} />
      {children}
    </View>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={15} tone="muted" />
      <Text variant="meta" tone="muted">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xs,
    marginTop: 2,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import type { NearbyPulse } from '@hereabouts/contracts';
import { Icon, spacing, Text, type IconName } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../distance';

interface PulseFactsProps {
  pulse: NearbyPulse;
  /** The head count in words. */
  people: string;
  children?: ReactNode;
}

/** How far away a pulse is, and how many are in it. */
export function PulseFacts({ pulse, people, children }: PulseFactsProps): ReactElement {
  const facts: [IconName, string][] = [
    ['map-marker-outline', formatDistance(pulse.distanceM)],
    ['account-multiple-outline', people],
  ];
  return (
    <View style={styles.facts}>
      {facts.map(([icon, text]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={15} tone="muted" />
          <Text variant="meta" tone="muted">
            {text}
          </Text>
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: 2,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

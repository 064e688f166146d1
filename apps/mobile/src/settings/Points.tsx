import { Card, Icon, spacing, Text, type IconName, type Tone } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PointsProps {
  points: { icon: IconName; title: string; body?: string }[];
  tone?: Tone;
}

/** A card of short statements to be read, each with its icon. */
export function Points({ points, tone = 'accent' }: PointsProps): ReactElement {
  const brief = points.every(({ body }) => body === undefined);
  return (
    <Card style={brief ? styles.brief : styles.card}>
      {points.map(({ icon, title, body }) => (
        <View key={title} style={styles.point}>
          <Icon name={icon} size={20} tone={tone} />
          <View style={styles.words}>
            <Text variant="label" weight={body ? 'bold' : 'regular'}>
              {title}
            </Text>
            {body !== undefined && (
              <Text variant="secondary" tone="muted">
                {body}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  brief: { gap: spacing.sm, paddingVertical: spacing.md },
  point: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});

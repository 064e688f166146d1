import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { labelledAs } from '../accessibility';
import { Card } from '../content/Card';
import { radius, spacing } from '../tokens/layout';
import { Skeleton } from './Skeleton';

const SHAPES = { row: RowShape, card: CardShape, bubble: BubbleShape };

interface SkeletonRowsProps {
  /** What is loading, for screen readers. */
  label: string;
  count?: number;
  variant?: keyof typeof SHAPES;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonRows({
  label,
  count = 6,
  variant = 'row',
  style,
}: SkeletonRowsProps): ReactElement {
  const Shape = SHAPES[variant];
  return (
    <View {...labelledAs('progressbar', label)} style={[styles.list, styles[variant], style]}>
      {Array.from({ length: count }, (_, index) => (
        <Shape key={index} index={index} />
      ))}
    </View>
  );
}

interface ShapeProps {
  index: number;
}

/** Uneven like real text, and the same on every render. */
function raggedWidth(index: number, least: number): `${number}%` {
  return `${least + ((index * 17) % 25)}%`;
}

function RowShape({ index }: ShapeProps): ReactElement {
  return (
    <View style={styles.line}>
      <Skeleton round width={52} height={52} />
      <View style={styles.words}>
        <Skeleton width={raggedWidth(index, 35)} />
        <Skeleton width={raggedWidth(index + 1, 62)} height={12} />
      </View>
    </View>
  );
}

function CardShape({ index }: ShapeProps): ReactElement {
  return (
    <Card>
      <RowShape index={index} />
    </Card>
  );
}

function BubbleShape({ index }: ShapeProps): ReactElement {
  const mine = index % 3 === 1;
  return (
    <Skeleton
      width={raggedWidth(index, 45)}
      height={mine ? 40 : 58}
      style={[styles.balloon, mine && styles.mine]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: { gap: spacing.md },
  bubble: { gap: spacing.sm, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.sm },
  balloon: { borderRadius: radius.bubble },
  mine: { alignSelf: 'flex-end' },
});

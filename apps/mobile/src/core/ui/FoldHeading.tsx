import { Icon, radius, spacing, Touchable } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface FoldHeadingProps {
  open: boolean;
  /** The way in which the card grows. */
  opens?: 'up' | 'down';
  onChange: (open: boolean) => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The top of a card that can be folded down to it, to leave room for something else. */
export function FoldHeading({
  open,
  opens = 'up',
  onChange,
  children,
  style,
}: FoldHeadingProps): ReactElement {
  const pointsUp = open === (opens === 'down');
  return (
    <Touchable aria-expanded={open} onPress={() => onChange(!open)} style={[styles.row, style]}>
      <View style={styles.words}>{children}</View>
      <Icon name={pointsUp ? 'chevron-up' : 'chevron-down'} size={22} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, borderRadius: radius.input },
  words: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { labelledAs } from '../accessibility';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../tokens/colors';
import { radius } from '../tokens/layout';
import { toFraction, useEased } from './useEased';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  tone = 'accent',
  label,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const eased = useEased(progress, 'slow');
  const filled = useAnimatedStyle(() => ({ width: `${eased.get() * 100}%` as const }));
  return (
    <View
      {...labelledAs('progressbar', label)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toFraction(progress) * 100)}
      style={[styles.bar, { backgroundColor: colors.line }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});

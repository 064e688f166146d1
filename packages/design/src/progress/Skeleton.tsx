import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../tokens/layout';
import { useLoop } from './useLoop';

const BREATH_MS = 1600;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  round = false,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const phase = useLoop(BREATH_MS);
  const breathing = useAnimatedStyle(() => ({
    opacity: 0.65 + 0.2 * Math.cos(2 * Math.PI * phase.get()),
  }));
  const borderRadius = round ? radius.pill : radius.tag;
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius, backgroundColor: colors.line }, style, breathing]}
    />
  );
}

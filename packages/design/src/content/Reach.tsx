import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useEased } from '../progress/useEased';
import { useLoop } from '../progress/useLoop';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../tokens/colors';
import { radius } from '../tokens/layout';

const RIPPLE_MS = 2600;

/** From the edge in to the core, with the opacities of line and fill as hex suffixes. */
const CIRCLES = [
  { inward: 0, line: '29', fill: '08' },
  { inward: 0.5, line: '52', fill: '0D' },
  { inward: 1, line: '80', fill: '17' },
] as const;

interface ReachProps {
  size: number;
  /** The diameter of the innermost circle. */
  core?: number;
  rippling?: boolean;
  tone?: Tone;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Reach({
  size,
  core = size * 0.44,
  rippling = false,
  tone = 'accent',
  children,
  style,
}: ReachProps): ReactElement {
  const color = useTheme().colors[tone];
  return (
    <View style={[styles.reach, { width: size, height: size }, style]}>
      {CIRCLES.map(({ inward, line, fill }) => (
        <Orbit
          key={inward}
          size={size}
          share={1 - inward * (1 - core / size)}
          line={color + line}
          fill={color + fill}
        />
      ))}
      {rippling && <Ripple from={core / size} color={color} />}
      {children}
    </View>
  );
}

interface OrbitProps {
  size: number;
  share: number;
  line: string;
  fill: string;
}

function Orbit({ size, share, line, fill }: OrbitProps): ReactElement {
  const eased = useEased(share, 'slow');
  const diameter = useAnimatedStyle(() => ({
    width: size * eased.get(),
    height: size * eased.get(),
  }));
  return (
    <Animated.View
      style={[styles.circle, { borderColor: line, backgroundColor: fill }, diameter]}
    />
  );
}

interface RippleProps {
  from: number;
  color: string;
}

function Ripple({ from, color }: RippleProps): ReactElement {
  const phase = useLoop(RIPPLE_MS);
  const spreading = useAnimatedStyle(() => ({
    opacity: interpolate(phase.get(), [0, 0.1, 1], [0, 0.6, 0]),
    transform: [{ scale: 1 - (1 - from) * (1 - phase.get()) ** 2 }],
  }));
  return (
    <Animated.View style={[styles.circle, styles.ripple, { borderColor: color }, spreading]} />
  );
}

const styles = StyleSheet.create({
  reach: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  circle: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  ripple: { width: '100%', height: '100%', borderWidth: 2 },
});

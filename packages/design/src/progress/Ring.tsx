import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import { labelledAs } from '../accessibility';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../tokens/colors';
import { toFraction, useEased } from './useEased';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  progress: number;
  tone?: Tone;
  size?: number;
  /** What a screen reader says in place of the children. */
  label?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Ring({
  progress,
  tone = 'accent',
  size = 52,
  label,
  children,
  style,
}: RingProps): ReactElement {
  const { colors } = useTheme();
  const thickness = size > 80 ? 6 : Math.min(size / 8, 4);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  return (
    <View
      {...(label ? labelledAs('img', label) : null)}
      style={[styles.ring, { width: size, height: size }, style]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          <Arc {...circle} stroke={colors[tone]} fraction={toFraction(progress)} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

interface ArcProps extends CircleProps {
  r: number;
  fraction: number;
}

function drawnTo(fraction: number, r: number): CircleProps {
  'worklet';
  // A round cap would leave a dot on an empty ring.
  return {
    strokeDashoffset: 2 * Math.PI * r * (1 - fraction),
    strokeOpacity: fraction > 0 ? 1 : 0,
  };
}

/** Setting up an animation costs more than the rest of a list's row, so that waits for a change. */
function Arc({ fraction, ...circle }: ArcProps): ReactElement {
  const [start] = useState(fraction);
  const [hasMoved, setHasMoved] = useState(false);
  if (fraction !== start && !hasMoved) setHasMoved(true);
  const length = 2 * Math.PI * circle.r;
  const line = { ...circle, strokeLinecap: 'round', strokeDasharray: [length, length] } as const;
  return hasMoved ? (
    <MovingArc {...line} start={start} fraction={fraction} />
  ) : (
    <Circle {...line} {...drawnTo(fraction, circle.r)} />
  );
}

function MovingArc({ start, fraction, ...line }: ArcProps & { start: number }): ReactElement {
  const { r } = line;
  const eased = useEased(fraction, 'slow', start);
  return (
    <AnimatedCircle {...line} animatedProps={useAnimatedProps(() => drawnTo(eased.get(), r))} />
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});

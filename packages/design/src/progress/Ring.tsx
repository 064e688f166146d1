import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { labelledAs } from '../accessibility';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../tokens/colors';
import { useEased } from './useEased';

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
  const length = 2 * Math.PI * circle.r;
  const eased = useEased(progress, 'slow');
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - eased.get()),
    // A round cap would leave a dot on an empty ring.
    strokeOpacity: eased.get() > 0 ? 1 : 0,
  }));
  return (
    <View
      {...(label ? labelledAs('img', label) : null)}
      style={[styles.ring, { width: size, height: size }, style]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          <AnimatedCircle
            {...circle}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import { useEased } from '../progress/useEased';
import { useTheme } from '../theme/ThemeProvider';
import { radius, touchTarget } from '../tokens/layout';
import { Touchable } from './Touchable';

const THUMB = 20;
const INSET = 3;
const TRAVEL = touchTarget - THUMB - 2 * INSET;

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

/** The drawing alone, for a row that is itself the switch. */
export function SwitchTrack({ value }: Pick<SwitchProps, 'value'>): ReactElement {
  const { line, accent, muted, onAccent } = useTheme().colors;
  const position = useEased(value ? 1 : 0, 'base');
  const track = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(position.get(), [0, 1], [line, accent]),
  }));
  const thumb = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(position.get(), [0, 1], [muted, onAccent]),
    transform: [{ translateX: position.get() * TRAVEL }],
  }));
  return (
    <Animated.View style={[styles.track, track]}>
      <Animated.View style={[styles.thumb, thumb]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: radius.button },
  track: { width: touchTarget, padding: INSET, borderRadius: radius.pill },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.pill },
});

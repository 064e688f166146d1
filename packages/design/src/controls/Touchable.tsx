import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { touchTarget } from '../tokens/layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` suits rows, which have no ground of their own to dim. */
  feedback?: 'dim' | 'highlight' | 'none';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'dim',
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const whilePressed = {
    dim: styles.dimmed,
    highlight: { backgroundColor: colors.raised },
    none: null,
  }[feedback];
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [
        styles.target,
        { outlineColor: colors.accent },
        style,
        pressed && whilePressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The focus outline is drawn inside, where no card or list can clip it.
  target: { minWidth: touchTarget, minHeight: touchTarget, outlineOffset: -2 },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

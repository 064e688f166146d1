import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Spinner } from '../progress/Spinner';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import type { TextTone } from '../tokens/colors';
import { radius, spacing, touchTarget } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';
import { Touchable } from './Touchable';

const SIZES = {
  small: { disc: touchTarget, glyph: 20 },
  medium: { disc: touchTarget, glyph: 26 },
  large: { disc: 56, glyph: 28 },
  call: { disc: 72, glyph: 32 },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled';
  /** Colours the icon of a plain button and the disc of a filled one. */
  tone?: TextTone;
  size?: keyof typeof SIZES;
  showLabel?: boolean;
  /** Makes the button a toggle, drawn inverted while it is on. */
  selected?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  size = 'medium',
  showLabel = false,
  selected,
  loading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { disc, glyph } = SIZES[size];
  const { ground, ink } = selected
    ? paint('filled', 'text')
    : paint(variant, disabled ? undefined : tone);
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.disc,
          { width: disc, height: disc },
          ground && { backgroundColor: colors[ground] },
        ]}
      >
        {loading ? <Spinner tone={ink} /> : <Icon name={icon} size={glyph} tone={ink} />}
      </View>
      {showLabel && (
        <Text
          variant={size === 'call' ? 'secondary' : 'meta'}
          tone="muted"
          align="center"
          maxFontSizeMultiplier={pinnedTextScale}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

function paint(
  variant: 'plain' | 'filled',
  tone: TextTone | undefined
): { ground?: TextTone | 'raised'; ink: TextTone } {
  if (variant === 'plain') return { ink: tone ?? 'text' };
  return tone ? { ground: tone, ink: 'onAccent' } : { ground: 'raised', ink: 'text' };
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', gap: spacing.sm, borderRadius: radius.button, outlineOffset: 0 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Spinner } from '../progress/Spinner';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import { controlHeight, radius, spacing } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'raised', ink: 'text' },
  ghost: { ground: null, ink: 'accent' },
  /** For a coloured ground, on which the accent would be lost. */
  ink: { ground: 'text', ink: 'onAccent' },
  danger: { ground: 'danger', ink: 'onAccent' },
  secondaryDanger: { ground: 'raised', ink: 'danger' },
} as const;

const SIZES = {
  large: { text: 'rowTitle', icon: 20 },
  small: { text: 'secondary', icon: 18 },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  loading?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  disabled?: boolean;
  floating?: boolean;
  /** It can't be scrolled away, so its text grows less. */
  pinned?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  loading = false,
  variant = 'primary',
  size = 'large',
  disabled = false,
  floating = false,
  pinned = floating,
  'aria-label': spokenLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.target, floating && styles.pill, style]}
    >
      <View
        style={[
          styles.face,
          styles[size],
          ground && { backgroundColor: colors[ground] },
          floating && [styles.pill, { boxShadow: `0 8px 24px ${colors.shadow}` }],
        ]}
      >
        {/* The label stays in the layout while loading, so that the button keeps its width. */}
        <View style={[styles.content, loading && styles.invisible]}>
          {icon && <Icon name={icon} size={SIZES[size].icon} tone={ink} />}
          <Text
            {...(pinned && { maxFontSizeMultiplier: pinnedTextScale })}
            variant={SIZES[size].text}
            weight="bold"
            tone={ink}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {loading && <Spinner tone={ink} style={StyleSheet.absoluteFill} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: radius.button,
    outlineOffset: 2,
  },
  face: { justifyContent: 'center', borderRadius: radius.button, paddingVertical: spacing.sm },
  large: { minHeight: controlHeight, paddingHorizontal: spacing.lg + spacing.xs },
  small: { minHeight: 38, marginVertical: 3, paddingHorizontal: 14 },
  pill: { borderRadius: radius.pill },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
});

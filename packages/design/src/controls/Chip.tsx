import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
  /** It can't be scrolled away, so its text grows less. */
  pinned?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  selected = false,
  onPress,
  role = 'button',
  pinned = false,
  style,
  ...control
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const tone = selected ? 'accent' : 'text';
  const ground = { backgroundColor: selected ? colors.tint.accent : colors.raised };
  const content = (
    <>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text
        {...(pinned && { maxFontSizeMultiplier: pinnedTextScale })}
        variant="meta"
        weight="semiBold"
        tone={tone}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={[styles.face, styles.static, ground, style]}>{content}</View>;
  return (
    <Touchable
      {...control}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      {/* The outline shows the choice to those who can't tell the colours apart. */}
      <View style={[styles.face, ground, selected && { borderColor: colors.accent }]}>
        {content}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label?: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ChipGroup({
  label,
  role = 'group',
  children,
  style,
}: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.pill },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: 11,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  static: { minHeight: 28, maxWidth: '100%', marginVertical: 3 },
  label: { flexShrink: 1 },
});

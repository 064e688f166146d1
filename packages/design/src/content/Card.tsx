import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/layout';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  padding?: keyof typeof spacing | 'none';
  role?: Role;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, padding = 'lg', role, style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  const look = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.line },
    padding === 'none' ? styles.flush : { padding: spacing[padding] },
    style,
  ];
  if (onPress)
    return (
      <Touchable
        {...props}
        role={role}
        feedback="highlight"
        onPress={() => onPress()}
        style={look}
      />
    );
  return (
    <View {...props} role={role ?? (props['aria-label'] ? 'group' : undefined)} style={look} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card },
  flush: { overflow: 'hidden' },
});

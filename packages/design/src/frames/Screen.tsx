import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../tokens/layout';

interface ScreenProps {
  header?: ReactNode;
  children?: ReactNode;
  /** Pinned beneath the body, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Hovers over the body's bottom corner. */
  floating?: ReactNode;
  scroll?: boolean;
  /** Gives the body and the footer the standard gutter and gap. */
  padded?: boolean;
  /** The safe areas to keep clear. A tab bar already covers the bottom one. */
  edges?: readonly ('top' | 'bottom')[];
  /** Applies to the body. */
  style?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  children,
  footer,
  floating,
  scroll = false,
  padded = scroll,
  edges = ['top', 'bottom'],
  style,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.scrolled, padded && styles.paddedBody, style]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, padded && styles.paddedBody, style]}>{children}</View>
          )}
          {floating ? <View style={styles.floating}>{floating}</View> : null}
        </View>
        {footer ? <View style={padded && styles.paddedFooter}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  paddedBody: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  paddedFooter: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  floating: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    bottom: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});

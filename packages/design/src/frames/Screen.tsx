import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../tokens/layout';

/** Kept in view beneath the caret: the rest of its field, and that field's error. */
const CARET_CLEARANCE = 56;

export type ScreenScroller = KeyboardAwareScrollViewRef;

interface ScreenProps {
  header?: ReactNode;
  children?: ReactNode;
  /** Pinned beneath the body, and above the keyboard while that is open. */
  footer?: ReactNode;
  scroll?: boolean;
  scrollRef?: Ref<ScreenScroller>;
  /** Gives the body and the footer the standard gutter and gap. */
  padded?: boolean;
  /** The safe areas to keep clear. A tab bar already covers the bottom one. */
  edges?: readonly ('top' | 'bottom')[];
  /** Applies to the body. */
  style?: StyleProp<ViewStyle>;
}

/** When the keyboard opens, a scrolling body moves to the focused field and a fixed one shrinks. */
export function Screen({
  header,
  children,
  footer,
  scroll = false,
  scrollRef,
  padded = scroll,
  edges = ['top', 'bottom'],
  style,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const ground = { backgroundColor: colors.background };
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // A line shows that the body goes on beneath the footer, and has not been cut off.
  const goesOn = Boolean(footer) && contentHeight - viewHeight > spacing.lg;
  const safeArea = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const body = [padded && styles.paddedBody, style];
  const pinned = footer ? <View style={padded && styles.paddedFooter}>{footer}</View> : null;
  return (
    <View style={[styles.fill, safeArea, ground]}>
      {header}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            bottomOffset={footerHeight + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            onLayout={event => setViewHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            style={styles.fill}
            contentContainerStyle={[styles.scrolled, body]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView
            offset={{ opened: safeArea.paddingBottom }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={ground}
          >
            {goesOn && <View style={[styles.edge, { backgroundColor: colors.line }]} />}
            {pinned}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          <View style={[styles.fill, body]}>{children}</View>
          {pinned}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edge: { position: 'absolute', top: 0, width: '100%', height: 1 },
  scrolled: { flexGrow: 1 },
  paddedBody: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  paddedFooter: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

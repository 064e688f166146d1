import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Subtitle } from '../text/Subtitle';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';
import { onDemand } from './onDemand';
import { Overlay } from './Overlay';
import { useSheetMotion } from './useSheetMotion';

interface PanelProps {
  title: string;
  /** Leaves the title to screen readers, for content with a heading of its own. */
  hideTitle?: boolean;
  subtitle?: string;
  actions?: ReactNode;
  onClose: () => void;
  closeLabel: string;
  children?: ReactNode;
  footer?: ReactNode;
  padded?: boolean;
  /** Turned off, the sheet takes its full height and leaves scrolling to a list inside it. */
  scroll?: boolean;
}

interface SheetProps extends PanelProps {
  visible: boolean;
  /** Called once it is off the screen, which is when a system picker can open. */
  onClosed?: () => void;
}

export const Sheet = onDemand(MountedSheet, props => props.visible);

function MountedSheet({ visible, onClosed, ...panel }: SheetProps): ReactElement {
  return (
    <Overlay
      visible={visible}
      label={panel.title}
      scrimLabel={panel.hideTitle ? panel.closeLabel : undefined}
      onClose={panel.onClose}
      onClosed={onClosed}
    >
      <Panel {...panel} />
    </Overlay>
  );
}

function Panel({
  title,
  hideTitle = false,
  subtitle,
  actions,
  onClose,
  closeLabel,
  children,
  footer,
  padded = true,
  scroll = true,
}: PanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { drop, dragHandlers } = useSheetMotion(onClose);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.dock, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View
        style={[
          styles.panel,
          !scroll && styles.fill,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          sliding,
        ]}
      >
        <View {...dragHandlers} style={styles.grip}>
          <View style={[styles.handle, { backgroundColor: colors.line }]} />
          {!hideTitle && (
            <View style={styles.titleLine}>
              <View style={styles.fill}>
                <Text
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  numberOfLines={3}
                  maxFontSizeMultiplier={pinnedTextScale}
                  selectable={false}
                >
                  {title}
                </Text>
                <Subtitle
                  text={subtitle}
                  variant="secondary"
                  maxFontSizeMultiplier={pinnedTextScale}
                  selectable={false}
                />
              </View>
              {actions}
              <IconButton icon="close" tone="muted" label={closeLabel} onPress={onClose} />
            </View>
          )}
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrolled, padded && styles.padded]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, padded && styles.padded]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fill: { flex: 1 },
  grip: { minHeight: 28, gap: spacing.sm, paddingTop: 10, paddingBottom: spacing.md },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radius.pill },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: 6,
  },
  scrolled: { paddingBottom: spacing.lg },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../content/Card';
import { Button } from '../controls/Button';
import { ErrorText } from '../text/ErrorText';
import { Subtitle } from '../text/Subtitle';
import { Text } from '../text/Text';
import { radius, spacing } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';
import { onDemand } from './onDemand';
import { Overlay } from './Overlay';
import { TapGuard } from './TapGuard';

interface DialogProps {
  visible: boolean;
  title: string;
  body?: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel: string;
  onCancel: () => void;
  destructive?: boolean;
  /** While the confirmed action runs, the dialog can be neither confirmed again nor dismissed. */
  busy?: boolean;
  error?: string | null;
  children?: ReactNode;
  onClosed?: () => void;
}

export const Dialog = onDemand(MountedDialog, props => props.visible);

function MountedDialog({
  visible,
  title,
  body,
  confirmLabel,
  onConfirm,
  cancelLabel,
  onCancel,
  destructive = false,
  busy = false,
  error,
  children,
  onClosed,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom) + spacing.lg;

  function dismiss(): void {
    if (!busy) onCancel();
  }

  return (
    <Overlay visible={visible} label={title} onClose={dismiss} onClosed={onClosed}>
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <Card padding="none" style={[styles.card, { marginVertical }]}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              maxFontSizeMultiplier={pinnedTextScale}
            >
              {title}
            </Text>
            <Subtitle text={body} variant="label" />
            {children}
          </ScrollView>
          <View style={styles.outcome}>
            {error ? <ErrorText message={error} /> : null}
            <View style={styles.actions}>
              <Button
                variant="secondary"
                label={cancelLabel}
                disabled={busy}
                onPress={onCancel}
                style={styles.action}
              />
              <Button
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                loading={busy}
                onPress={onConfirm}
                style={styles.action}
              />
            </View>
          </View>
        </Card>
      </KeyboardAvoidingView>
      <TapGuard />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1, width: '100%', maxWidth: 360, borderRadius: radius.sheet },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  outcome: { padding: spacing.xl, paddingTop: 0 },
  // Side by side where both labels fit, and otherwise stacked with the confirmation on top.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
  action: { flexGrow: 1, minWidth: '45%' },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../accessibility';
import { Button, type Action } from '../controls/Button';
import { Icon, type IconName } from '../text/Icon';
import { Subtitle } from '../text/Subtitle';
import { Text } from '../text/Text';
import { useRoom } from '../theme/useRoom';
import type { Tone } from '../tokens/colors';
import { spacing } from '../tokens/layout';
import { Reach } from './Reach';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  /** `danger` makes it an error, which screen readers announce. */
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** Further offers, beneath the buttons. */
  children?: ReactNode;
  /** Takes only the room it needs, for use in a sheet or a card. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  body,
  tone = 'accent',
  action,
  secondaryAction,
  children,
  compact = false,
  style,
}: EmptyStateProps): ReactElement {
  useAnnouncement(tone === 'danger' ? title : undefined);
  const { short, cramped } = useRoom();
  const small = compact || short;
  const needsAllRoom = short && (cramped || !!(action && children));
  const content = (
    <>
      {!needsAllRoom && (
        <Reach size={small ? 104 : 160} tone={tone}>
          <Icon name={icon} size={small ? 24 : 32} tone={tone} />
        </Reach>
      )}
      <View role={tone === 'danger' ? 'alert' : undefined} style={styles.column}>
        <Text
          role="heading"
          aria-level={2}
          variant={compact ? 'rowTitle' : 'heading'}
          align="center"
        >
          {title}
        </Text>
        <Subtitle text={body} variant={compact ? 'secondary' : 'label'} align="center" />
      </View>
      {(action ?? secondaryAction) && (
        <View style={[styles.column, styles.actions]}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
      {children}
    </>
  );
  if (compact) return <View style={[styles.stack, style]}>{content}</View>;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={[styles.stack, styles.filling, needsAllRoom && styles.tight]}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  filling: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  tight: { gap: spacing.md, paddingVertical: spacing.sm },
  column: { width: '100%', maxWidth: 300, gap: spacing.sm },
  actions: { marginTop: spacing.sm },
});

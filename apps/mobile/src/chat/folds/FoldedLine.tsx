import type { Message } from '@hereabouts/contracts';
import { Icon, spacing, Text, Touchable } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface FoldedLineProps {
  reason: NonNullable<Message['folded']>;
  action: 'show' | 'hide';
  onPress: () => void;
}

/** Stands in for a folded message, and above it once it is opened. */
export function FoldedLine({ reason, action, onPress }: FoldedLineProps): ReactElement {
  const { t } = useTranslation('folds');
  return (
    <Touchable aria-expanded={action === 'hide'} onPress={onPress} style={styles.line}>
      <Icon name="eye-off-outline" size={16} tone="muted" />
      <Text variant="meta" tone="muted" style={styles.words}>
        {`${t(`reasons.${reason}`)} · `}
        <Text variant="meta" weight="bold" tone="accent">
          {t(action)}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  words: { flexShrink: 1 },
});

import { Badge, IconButton, spacing } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface JumpToMentionProps {
  count: number;
  onPress: () => void;
}

export function JumpToMention({ count, onPress }: JumpToMentionProps): ReactElement | null {
  const { t } = useTranslation('chat');
  if (count === 0) return null;
  return (
    <View style={styles.disc}>
      <IconButton
        variant="filled"
        tone="accent"
        icon="at"
        label={t('mentions.jump')}
        onPress={onPress}
      />
      {count > 1 && (
        <Badge inverted count={count} label={t('mentions.count', { count })} style={styles.count} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center' },
  count: { position: 'absolute', top: -spacing.md, pointerEvents: 'none' },
});

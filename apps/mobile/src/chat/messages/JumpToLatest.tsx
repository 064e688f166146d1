import { Badge, IconButton, radius, spacing, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChatState } from '../hooks';

interface JumpToLatestProps {
  conversationId: string;
  onPress: () => void;
}

export function JumpToLatest({ conversationId, onPress }: JumpToLatestProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const count = useChatState(state => state.conversations[conversationId]?.unreadCount ?? 0);
  return (
    <View style={[styles.disc, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <IconButton icon="chevron-down" label={t('jumpToLatest')} onPress={onPress} />
      <Badge count={count} label={t('unread', { count })} style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderWidth: 1, borderRadius: radius.pill },
  count: { position: 'absolute', top: -spacing.md, pointerEvents: 'none' },
});

import { Badge, IconButton, radius, spacing, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { History } from '../engine/state';
import { isUnread } from '../engine/summary';
import { useChatState } from '../hooks';

interface JumpToLatestProps {
  conversationId: string;
  /** The newest message that has been on screen. */
  seen: StoreApi<number>;
  onPress: () => void;
}

/** Each place before the newest window is taken for a message, since most are. */
function countAfter(seq: number, history: History | undefined): number {
  const held = history?.messages.filter(message => isUnread(message, seq)) ?? [];
  return held.length + Math.max(0, (history?.fromSeq ?? 0) - 1 - seq);
}

export function JumpToLatest({ conversationId, seen, onPress }: JumpToLatestProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const seenSeq = useStore(seen);
  const count = useChatState(state => countAfter(seenSeq, state.histories[conversationId]));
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

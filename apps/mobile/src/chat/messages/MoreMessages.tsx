import { Button, radius, spacing, Spinner, useTheme } from '@hereabouts/design';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChat } from '../ChatContext';
import { useChatState } from '../hooks';

interface MoreMessagesProps {
  conversationId: string;
  side: 'earlier' | 'later';
  /** Where the window ends on that side. */
  seq: number;
}

/** Shown at the first or last loaded row. It floats, since room of its own would shift the rows. */
export function MoreMessages({ conversationId: id, side, seq }: MoreMessagesProps): ReactElement {
  const { t } = useTranslation('chat');
  const { histories } = useChat();
  const load = side === 'earlier' ? histories.loadOlder : histories.loadNewer;
  const failed = useChatState(state => !!state.historyErrors[id]);

  // A page of removed messages adds no row, so the reader may still be at the edge after it.
  useEffect(() => {
    if (!failed) void load(id, seq);
  }, [failed, id, load, seq]);

  return failed ? (
    <Button
      floating
      variant="secondary"
      size="small"
      icon="refresh"
      label={t(`${side}.retry`)}
      onPress={() => void load(id, seq)}
      style={styles[side]}
    />
  ) : (
    <LoadingMessages side={side} />
  );
}

export function LoadingMessages({ side }: Pick<MoreMessagesProps, 'side'>): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  return (
    <View style={[styles[side], styles.disc, { backgroundColor: colors.surface }]}>
      <Spinner label={t(`${side}.loading`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  earlier: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  later: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
  disc: { padding: spacing.sm, borderRadius: radius.pill },
});

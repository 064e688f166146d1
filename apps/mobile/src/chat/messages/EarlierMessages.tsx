import { Button, Spinner, touchTarget } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChat } from '../ChatContext';
import { useChatState } from '../hooks';

interface EarlierMessagesProps {
  conversationId: string;
}

/** The top of the list. Its height never changes, since that would move every row. */
export function EarlierMessages({ conversationId: id }: EarlierMessagesProps): ReactElement {
  const { t } = useTranslation('chat');
  const { histories } = useChat();
  const hasMore = useChatState(state => !!state.histories[id]?.fromSeq);
  const failed = useChatState(state => !!state.historyErrors[id]);
  return (
    <View style={styles.top}>
      {hasMore && !failed && <Spinner label={t('earlier.loading')} tone="muted" />}
      {hasMore && failed && (
        <Button
          variant="ghost"
          size="small"
          icon="refresh"
          label={t('earlier.retry')}
          onPress={() => void histories.loadOlder(id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { height: touchTarget, alignItems: 'center', justifyContent: 'center' },
});

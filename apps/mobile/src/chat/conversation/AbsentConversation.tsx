import { EmptyState, Screen } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../core/ui/ScreenHeader';
import { useChat } from '../ChatContext';
import type { GoneReason } from '../engine/state';
import { useChatState } from '../hooks';
import { NotLoaded } from '../NotLoaded';
import { UnsentTexts } from './UnsentText';

interface AbsentConversationProps {
  id: string;
  /** Whether the server has been asked. Until then, one that I once left may be mine again. */
  checked: boolean;
}

/** The list only shows that one is missing, so the server is asked why before that is said. */
function useGoneReason(id: string): GoneReason | undefined {
  const chat = useChat();
  const reason = useChatState(state => state.gone[id]);
  const [askedAbout, setAskedAbout] = useState<string>();
  useEffect(() => {
    if (reason === 'missing') void chat.refresh(id).then(() => setAskedAbout(id));
  }, [chat, id, reason]);
  return reason === 'missing' && askedAbout !== id ? undefined : reason;
}

/** A conversation that this phone cannot show: not yet, not any more, or not without an update. */
export function AbsentConversation({ id, checked }: AbsentConversationProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const chat = useChat();
  const reason = useGoneReason(id);
  const unknown = useChatState(state => state.conversations[id]?.kind === 'unknown');
  const error = useChatState(state => state.historyErrors[id]);
  const toChats = (): void => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true });

  return (
    <Screen header={<ScreenHeader title="" />}>
      {unknown ? (
        <EmptyState
          tone="muted"
          icon="refresh"
          title={t('unknown.title')}
          body={t('unknown.body')}
          action={{ label: t('gone.action'), onPress: toChats }}
        />
      ) : reason && checked ? (
        <EmptyState
          tone="muted"
          icon="chat-remove-outline"
          title={t(`gone.${reason}`)}
          body={t('gone.body')}
          action={{ label: t('gone.action'), onPress: toChats }}
        />
      ) : (
        <NotLoaded shape="bubble" error={error} onRetry={() => chat.refresh(id)} />
      )}
      <UnsentTexts conversationId={id} />
    </Screen>
  );
}

import { invitationLink } from '@hereabouts/contracts';
import { Button, EmptyState, ListRow, Sheet } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../../chat/ChatContext';
import { conversationTitle, isClosed } from '../../chat/conversationFacts';
import { ConversationPicture } from '../../chat/ConversationPicture';
import { useConversations } from '../../chat/hooks';
import { showError } from '../../core/feedback/toast';
import { List } from '../../core/ui/List';

interface SendInChatProps {
  pulseId: string;
  visible: boolean;
  onSent: () => void;
  onClose: () => void;
}

/** Sends the invitation as a text, and opens that chat, which shows whether it has gone out. */
export function SendInChat({ pulseId, visible, onSent, onClose }: SendInChatProps): ReactElement {
  const { t } = useTranslation(['invitations', 'common']);
  const chat = useChat();
  const navigation = useNavigation();
  const chats = useConversations().filter(other => other.id !== pulseId && !isClosed(other));
  const hasSent = useRef(false);

  function sendTo(conversationId: string): void {
    if (hasSent.current) return;
    hasSent.current = true;
    chat.outbox.send(conversationId, { text: invitationLink({ pulseId }) }).catch(showError);
    onSent();
    navigation.navigate('Conversation', { conversationId });
  }

  return (
    <Sheet
      visible={visible}
      title={t('send')}
      closeLabel={t('common:close')}
      onClose={onClose}
      padded={false}
      scroll={chats.length === 0}
    >
      {chats.length === 0 ? (
        <EmptyState
          compact
          icon="chat-outline"
          title={t('noChats.title')}
          body={t('noChats.body')}
        />
      ) : (
        <List
          data={chats}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ListRow
              leading={<ConversationPicture conversation={item} size={40} />}
              title={conversationTitle(item)}
              trailing={
                <Button
                  size="small"
                  variant="secondary"
                  label={t('sendOne')}
                  aria-label={t('sendTo', { name: conversationTitle(item) })}
                  onPress={() => sendTo(item.id)}
                />
              }
            />
          )}
        />
      )}
    </Sheet>
  );
}

import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../core/services/services';
import { showToast } from '../core/feedback/toast';
import { t } from '../i18n';
import { ChatContext } from './ChatContext';
import { createChat } from './engine/chat';
import { useMessageNotifications } from './useMessageNotifications';
import { participantsKey } from './useParticipants';

export function ChatProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { foreground, queryClient } = services;
  const [chat] = useState(() =>
    createChat({
      ...services,
      onOutboxNotStored: () => showToast(t('chat:failure.notStored'), 'error'),
    })
  );

  useMessageNotifications(chat);
  useEffect(() => chat.start(), [chat]);
  useEffect(() => foreground.subscribe(chat.checkpoint), [chat, foreground]);
  useEffect(
    () =>
      chat.events.erased.subscribe(({ conversationId }) =>
        queryClient.removeQueries({ queryKey: participantsKey(conversationId) })
      ),
    [chat, queryClient]
  );

  return <ChatContext value={chat}>{children}</ChatContext>;
}

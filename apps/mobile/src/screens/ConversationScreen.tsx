import { useEffect, useState, type ReactElement } from 'react';
import { useChat } from '../chat/ChatContext';
import { AbsentConversation } from '../chat/conversation/AbsentConversation';
import { OpenConversation } from '../chat/conversation/OpenConversation';
import { useChatState, useConversation } from '../chat/hooks';
import type { ScreenProps } from '../routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const id = route.params.conversationId;
  const chat = useChat();
  const conversation = useConversation(id);
  const restored = useChatState(state => state.restored);
  const [checkedId, setCheckedId] = useState<string>();

  useEffect(() => {
    if (!restored) return undefined;
    void chat.refreshOnOpening(id).then(() => setCheckedId(id));
    void chat.histories.sync(id);
    return chat.histories.hold(id);
  }, [chat, id, restored]);

  return conversation && conversation.kind !== 'unknown' ? (
    <OpenConversation key={id} conversation={conversation} destination={route.params} />
  ) : (
    <AbsentConversation id={id} checked={checkedId === id} />
  );
}

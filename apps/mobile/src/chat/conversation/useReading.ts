import type { Conversation } from '@hereabouts/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { CoveredContext } from '../../core/ui/covered';
import { useForeground } from '../../core/services/hooks';
import { useChat } from '../ChatContext';
import type { History } from '../engine/state';
import { useChatState } from '../hooks';

/** On a bad connection, Chats can know of messages that the conversation has failed to load. */
function newestShown({ rev, lastMessage }: Conversation, history: History | undefined): number {
  if (!history || history.syncedRev === null) return 0;
  return (history.syncedRev >= rev ? lastMessage : history.messages.at(-1))?.seq ?? 0;
}

/** While a conversation is being looked at, its messages count as read and raise no notification. */
export function useReading(conversation: Conversation): void {
  const { id } = conversation;
  const chat = useChat();
  const focused = useIsFocused();
  const covered = useContext(CoveredContext);
  const watching = useForeground() && focused && !covered;
  const lastSeq = useChatState(state => newestShown(conversation, state.histories[id]));

  useEffect(() => {
    if (!watching) return undefined;
    chat.watched.add(id);
    chat.markRead(id, lastSeq);
    return () => void chat.watched.delete(id);
  }, [chat, id, lastSeq, watching]);
}

import type { Conversation } from '@hereabouts/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { CoveredContext } from '../../core/covered';
import { useForeground } from '../../core/hooks';
import { useChat } from '../ChatContext';

/** While a conversation is being looked at, its messages count as read and raise no notification. */
export function useReading({ id, lastMessage }: Conversation): void {
  const chat = useChat();
  const focused = useIsFocused();
  const covered = useContext(CoveredContext);
  const watching = useForeground() && focused && !covered;
  const lastSeq = lastMessage?.seq ?? 0;

  useEffect(() => {
    if (!watching) return undefined;
    chat.watched.add(id);
    chat.markRead(id, lastSeq);
    return () => void chat.watched.delete(id);
  }, [chat, id, lastSeq, watching]);
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { useForeground } from '../../core/services/hooks';
import { CoveredContext } from '../../core/ui/covered';
import { useChat } from '../ChatContext';

/**
 * While a conversation is being looked at, it raises no notification. Returns what takes the newest
 * message on screen: all up to it is read, at once or when the member looks again.
 */
export function useReading(id: string): (seq: number) => void {
  const chat = useChat();
  const focused = useIsFocused();
  const covered = useContext(CoveredContext);
  const watching = useForeground() && focused && !covered;
  const onScreen = useRef(0);

  useEffect(() => {
    if (!watching) return undefined;
    chat.watched.add(id);
    chat.markRead(id, onScreen.current);
    if (chat.view.getState().conversations[id]?.markedUnread)
      chat.changes.add({ kind: 'unreadMark', conversationId: id, markedUnread: false });
    return () => void chat.watched.delete(id);
  }, [chat, id, watching]);

  return useCallback(
    seq => {
      onScreen.current = seq;
      if (chat.watched.has(id)) chat.markRead(id, seq);
    },
    [chat, id]
  );
}

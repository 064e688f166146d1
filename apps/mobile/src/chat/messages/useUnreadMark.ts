import { useEffect, useState } from 'react';
import { useChat } from '../ChatContext';
import type { ComposerProps } from '../composer/composerModel';
import type { History } from '../engine/state';
import { isUnread } from '../engine/summary';
import { windowAt } from '../engine/windows';
import type { UnreadMark } from './rows';

/** Where the unread messages began when the conversation was opened. It stays until I write. */
export function useUnreadMark(
  { conversation, composer }: ComposerProps,
  history: History | undefined
): UnreadMark | undefined {
  const { histories } = useChat();
  const [{ id, lastReadSeq, unreadCount }] = useState(conversation);
  const [outOfReach, setOutOfReach] = useState(false);
  const [mark, setMark] = useState<UnreadMark>();
  const [answered, setAnswered] = useState(false);

  useEffect(() => composer.sent.subscribe(() => setAnswered(true)), [composer]);
  useEffect(() => {
    if (unreadCount > 0) histories.open(id, lastReadSeq + 1).catch(() => setOutOfReach(true));
  }, [histories, id, lastReadSeq, unreadCount]);

  if (!mark && unreadCount > 0 && history) {
    const { messages, fromSeq } = windowAt(history, lastReadSeq + 1);
    const first = [...messages, ...history.messages].find(message =>
      isUnread(message, Math.max(fromSeq, lastReadSeq))
    );
    if (first && (fromSeq <= lastReadSeq || outOfReach))
      setMark({ seq: first.seq, count: unreadCount });
  }
  return answered ? undefined : mark;
}

import { useEffect, useState } from 'react';
import { useChat } from '../ChatContext';
import type { ComposerProps } from '../composer/composerModel';
import type { History } from '../engine/state';
import { isUnread } from '../engine/summary';
import type { UnreadMark } from './rows';

/** Where the unread messages began when the conversation was opened. It stays until I write. */
export function useUnreadMark(
  { conversation, composer }: ComposerProps,
  history: History | undefined
): UnreadMark | undefined {
  const { histories } = useChat();
  const [{ id, lastReadSeq, unreadCount }] = useState(conversation);
  const [furthestBack, setFurthestBack] = useState(lastReadSeq);
  const [mark, setMark] = useState<UnreadMark>();
  const [answered, setAnswered] = useState(false);

  useEffect(() => composer.sent.subscribe(() => setAnswered(true)), [composer]);
  useEffect(() => {
    if (unreadCount === 0) return;
    void histories.reach(id, lastReadSeq).then(seq => setFurthestBack(Math.max(seq, lastReadSeq)));
  }, [histories, id, lastReadSeq, unreadCount]);

  if (!mark && unreadCount > 0 && history && history.fromSeq <= furthestBack) {
    const first = history.messages.find(message => isUnread(message, furthestBack));
    if (first) setMark({ seq: first.seq, count: unreadCount });
  }
  return answered ? undefined : mark;
}

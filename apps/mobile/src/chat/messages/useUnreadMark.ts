import type { Message } from '@hereabouts/contracts';
import { useEffect, useState } from 'react';
import { useChat } from '../ChatContext';
import type { ComposerProps } from '../composer/composerModel';
import type { History } from '../engine/state';
import { isUnread } from '../engine/summary';
import { windowAt } from '../engine/windows';
import type { UnreadMark } from './rows';

interface Unread {
  /** Where the unread messages began when the conversation was opened. It stays until I write. */
  mark: UnreadMark | undefined;
  /** The first of them have yet to load, and the list shows later ones in their place. */
  skipsAhead: boolean;
}

/** The oldest unread message that the phone holds, and whether older ones may be missing. */
function firstHeld(
  history: History,
  lastReadSeq: number
): { message: Message; afterGap: boolean } | undefined {
  const { messages, fromSeq } = windowAt(history, lastReadSeq + 1);
  const message = [...messages, ...history.messages].find(held =>
    isUnread(held, Math.max(fromSeq, lastReadSeq))
  );
  if (!message) return undefined;
  // A live message can come before those that were missed have been fetched.
  const followsOn = message.seq === lastReadSeq + 1 || message.rev <= (history.syncedRev ?? 0);
  return { message, afterGap: fromSeq > lastReadSeq || !followsOn };
}

export function useUnreadMark(
  { conversation, composer }: ComposerProps,
  history: History | undefined
): Unread {
  const { histories } = useChat();
  const [{ id, lastReadSeq, unreadCount }] = useState(conversation);
  const [outOfReach, setOutOfReach] = useState(false);
  const [mark, setMark] = useState<UnreadMark>();
  const [reached, setReached] = useState(unreadCount === 0);
  const [answered, setAnswered] = useState(false);

  useEffect(() => composer.sent.subscribe(() => setAnswered(true)), [composer]);
  useEffect(() => {
    if (unreadCount > 0) histories.open(id, lastReadSeq + 1).catch(() => setOutOfReach(true));
  }, [histories, id, lastReadSeq, unreadCount]);

  const first = !reached && history ? firstHeld(history, lastReadSeq) : undefined;
  if (first && !first.afterGap) setReached(true);
  if (first && !mark && (!first.afterGap || outOfReach))
    setMark({ seq: first.message.seq, count: unreadCount });
  return answered ? { mark: undefined, skipsAhead: false } : { mark, skipsAhead: !!first };
}

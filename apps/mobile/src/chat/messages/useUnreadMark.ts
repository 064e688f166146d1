import { SECOND_MS, type Conversation, type Message } from '@hereabouts/contracts';
import { useCallback, useEffect, useState } from 'react';
import { useForeground } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { useChat } from '../ChatContext';
import type { ComposerProps } from '../composer/composerModel';
import type { History } from '../engine/state';
import { isUnread } from '../engine/summary';
import { windowAt } from '../engine/windows';
import { useChatState } from '../hooks';
import type { UnreadMark } from './rows';

/** So few tall messages can be more than the screen shows. */
const BACKLOG = 2;
/** Messages within this time are a busy moment, which the reader follows. */
const BURST_MS = 2 * SECOND_MS;
/** Unless they come this late, which even a poor signal doesn't explain. */
const MISSED_MS = 10 * SECOND_MS;

interface Unread {
  /** Where the unread messages began. It stays until I write. */
  mark: UnreadMark | undefined;
  /** The first of them have yet to load, and the list shows later ones in their place. */
  skipsAhead: boolean;
  /** Given while a backlog is unread. It moves the mark there, as opening again would. */
  markBacklog: (() => void) | undefined;
}

/** The search for the first message that was unread at one moment. */
interface Search extends Pick<Conversation, 'lastReadSeq' | 'unreadCount'> {
  outOfReach?: boolean;
  mark?: UnreadMark;
  isOver: boolean;
}

function searchFrom({ lastReadSeq, unreadCount }: Conversation): Search {
  return { lastReadSeq, unreadCount, isOver: unreadCount === 0 };
}

/** The oldest unread message that the phone holds, and whether older ones may be missing. */
function firstHeld(
  history: History | undefined,
  lastReadSeq: number
): { message: Message; afterGap: boolean } | undefined {
  if (!history) return undefined;
  const { messages, fromSeq } = windowAt(history, lastReadSeq + 1);
  const message = [...messages, ...history.messages].find(held =>
    isUnread(held, Math.max(fromSeq, lastReadSeq))
  );
  if (!message) return undefined;
  // A live message can come before those that were missed have been fetched.
  const followsOn = message.seq === lastReadSeq + 1 || message.rev <= (history.syncedRev ?? 0);
  return { message, afterGap: fromSeq > lastReadSeq || !followsOn };
}

function useHasBacklog(id: string): boolean {
  const { clock } = useServices();
  const inFront = useForeground();
  return useChatState(({ conversations: { [id]: conversation }, histories }) => {
    if (!conversation?.lastMessage || conversation.unreadCount < BACKLOG) return false;
    const first = firstHeld(histories[id], conversation.lastReadSeq);
    if (!inFront || !first || first.afterGap) return true;
    const firstAt = Date.parse(first.message.createdAt);
    const lastAt = Date.parse(conversation.lastMessage.createdAt);
    return lastAt - firstAt > BURST_MS || clock.now() - firstAt > MISSED_MS;
  });
}

export function useUnreadMark(
  { conversation, composer }: ComposerProps,
  history: History | undefined
): Unread {
  const { histories, view } = useChat();
  const { id } = conversation;
  const restored = useChatState(state => state.restored);
  const [search, setSearch] = useState(() => searchFrom(conversation));
  const { lastReadSeq, unreadCount, outOfReach, mark } = search;

  useEffect(
    () =>
      composer.sent.subscribe(() =>
        setSearch(held => ({ ...held, mark: undefined, isOver: true }))
      ),
    [composer]
  );
  useEffect(() => {
    // Until then the screen does not hold the history, so an older page would not be kept.
    if (unreadCount === 0 || !restored) return;
    histories
      .open(id, lastReadSeq + 1)
      .catch(() => setSearch(held => ({ ...held, outOfReach: true })));
  }, [histories, id, lastReadSeq, restored, unreadCount]);

  const first = search.isOver ? undefined : firstHeld(history, lastReadSeq);
  if (first && (!first.afterGap || (outOfReach && !mark))) {
    const found = { seq: first.message.seq, count: unreadCount };
    setSearch({ ...search, mark: mark ?? found, isOver: !first.afterGap });
  }

  const searchAgain = useCallback(() => {
    const current = view.getState().conversations[id];
    if (!current) return;
    // Starting over with each new message would ask for the same page again each time.
    setSearch(held =>
      !held.isOver && held.lastReadSeq === current.lastReadSeq ? held : searchFrom(current)
    );
  }, [id, view]);
  // Before the first page, what came live says nothing of where the unread messages begin.
  const skipsAhead = !!first || (!search.isOver && history?.syncedRev === null);
  return { mark, skipsAhead, markBacklog: useHasBacklog(id) ? searchAgain : undefined };
}

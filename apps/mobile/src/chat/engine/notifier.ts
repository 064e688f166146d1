import { SECOND_MS, type Conversation, type Message } from '@hereabouts/contracts';
import type { Timers } from '../../api/clock';
import { together, type Unsubscribe } from '../../api/signal';
import { throttle } from '../../core/timing/pacing';
import type { DeviceNotifications } from '../../native/device';
import { notificationLink } from '../../routes/notificationLink';
import type { Chat } from './chat';
import { isUnread } from './summary';

/** A busy conversation alerts at most this often, with its latest message. */
const ALERT_EVERY_MS = 2 * SECOND_MS;
/** Older notifications of a conversation are replaced, since the system caps an app's total. */
const SHOWN_PER_CONVERSATION = 5;

interface NotifierOptions {
  chat: Pick<Chat, 'view' | 'events' | 'watched'>;
  clock: Timers;
  notifications: Pick<DeviceNotifications, 'show' | 'cancelGroup'>;
  isSwitchedOn: () => boolean;
  isInFront: () => boolean;
  describe: (conversation: Conversation, message: Message) => { title: string; body: string };
}

// Not the bare id: reading a pulse must leave the warning scheduled for it in place.
const groupOf = (conversationId: string): string => `messages:${conversationId}`;

export function startNotifier(options: NotifierOptions): Unsubscribe {
  const { chat, notifications } = options;
  const due = new Map<string, { conversation: Conversation; message: Message }>();
  const heardLast = new Map<string, Message['id']>();

  const deservesAlert = (conversation: Conversation, message: Message): boolean =>
    !conversation.muted &&
    isUnread(message, conversation.lastReadSeq) &&
    !chat.watched.has(conversation.id) &&
    options.isSwitchedOn();

  const alert = throttle(options.clock, ALERT_EVERY_MS, (conversationId: string) => {
    const next = due.get(conversationId);
    due.delete(conversationId);
    if (!next) return;
    void notifications.show({
      ...options.describe(next.conversation, next.message),
      id: `${groupOf(conversationId)}:${next.message.seq % SHOWN_PER_CONVERSATION}`,
      channel: 'messages',
      group: groupOf(conversationId),
      data: notificationLink('Conversation', { conversationId }),
    });
  });

  function hear(conversation: Conversation, message: Message): void {
    if (heardLast.get(conversation.id) === message.id) return;
    heardLast.set(conversation.id, message.id);
    if (!deservesAlert(conversation, message)) return;
    due.set(conversation.id, { conversation, message });
    alert(conversation.id);
  }

  function clear(conversationId: string): void {
    due.delete(conversationId);
    void notifications.cancelGroup(groupOf(conversationId));
  }

  function onChanged(conversation: Conversation, before: Conversation | undefined): void {
    const { id, unreadCount, epoch, lastMessage } = conversation;
    // A badge falls on reading or deletion. A new epoch may mean that a name was withdrawn.
    if (before && (unreadCount < before.unreadCount || epoch !== before.epoch)) clear(id);
    // What came while the connection was down is fetched rather than announced.
    const hasNews = lastMessage && unreadCount > (before?.unreadCount ?? 0);
    if (hasNews && !options.isInFront()) hear(conversation, lastMessage);
  }

  return together([
    chat.events.message.subscribe(({ conversation, message }) => hear(conversation, message)),
    chat.events.erased.subscribe(({ conversationId }) => clear(conversationId)),
    chat.view.subscribe(({ conversations }, previous) => {
      if (conversations === previous.conversations) return;
      for (const conversation of Object.values(conversations)) {
        const before = previous.conversations[conversation.id];
        // Coming out of storage is no change.
        if (before || previous.restored) onChanged(conversation, before);
      }
    }),
    () => due.clear(),
  ]);
}

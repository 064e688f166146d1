import { SECOND_MS, type Conversation, type Message } from '@hereabouts/contracts';
import type { Timers } from '../../api/clock';
import { together, type Unsubscribe } from '../../api/signal';
import { throttle } from '../../core/timing/pacing';
import type { DeviceNotifications } from '../../native/device';
import { notificationLink } from '../../routes/notificationLink';
import { deservesAlert } from './alertRule';
import type { Chat } from './chat';
import type { ChatState } from './state';
import type { ChatEvents } from './sync';

/** A busy conversation alerts at most this often, with its latest message. */
const ALERT_EVERY_MS = 2 * SECOND_MS;
/** Older notifications of a conversation are replaced, since the system caps an app's total. */
const SHOWN_PER_CONVERSATION = 5;

interface NotifierOptions {
  chat: Pick<Chat, 'view' | 'events' | 'watched'>;
  clock: Timers;
  notifications: Pick<DeviceNotifications, 'show' | 'cancel' | 'cancelGroup'>;
  isSwitchedOn: () => boolean;
  isInFront: () => boolean;
  describe: (conversation: Conversation, message: Message) => { title: string; body: string };
}

// Not the bare id: reading a pulse must leave the warning scheduled for it in place.
const groupOf = (conversationId: string): string => `messages:${conversationId}`;
const slotOf = (conversationId: string, seq: number): string =>
  `${groupOf(conversationId)}:${seq % SHOWN_PER_CONVERSATION}`;

export function startNotifier(options: NotifierOptions): Unsubscribe {
  const { chat, notifications } = options;
  const due = new Map<string, { conversation: Conversation; message: Message }>();
  /** The last message of each conversation that deserved an alert, until it is read. */
  const lastRaised = new Map<string, Message['id']>();
  /** Fetched messages up to this one are no news. */
  const knownSeq = new Map<string, number>();
  const seqInSlot = new Map<string, number>();

  const showDue = throttle(options.clock, ALERT_EVERY_MS, (conversationId: string) => {
    const next = due.get(conversationId);
    due.delete(conversationId);
    if (!next) return;
    const id = slotOf(conversationId, next.message.seq);
    seqInSlot.set(id, next.message.seq);
    void notifications.show({
      ...options.describe(next.conversation, next.message),
      id,
      channel: 'messages',
      group: groupOf(conversationId),
      data: notificationLink('Conversation', { conversationId }),
    });
  });

  function raise(conversation: Conversation, message: Message): void {
    const { id } = conversation;
    if (lastRaised.get(id) === message.id) return;
    knownSeq.set(id, message.seq);
    if (chat.watched.has(id) || !options.isSwitchedOn()) return;
    lastRaised.set(id, message.id);
    due.set(id, { conversation, message });
    showDue(id);
  }

  /** What came while the connection was down is fetched rather than announced. */
  function raiseMissed(conversation: Conversation, state: ChatState, previous: ChatState): void {
    const { id, lastMessage } = conversation;
    const known = options.isInFront()
      ? (lastMessage?.seq ?? 0)
      : (knownSeq.get(id) ?? previous.conversations[id]?.lastMessage?.seq ?? 0);
    knownSeq.set(id, known);
    if (!lastMessage || lastMessage.seq <= known) return;
    const missed = [...(state.histories[id]?.messages ?? []), lastMessage].findLast(
      message => message.seq > known && deservesAlert(conversation, message)
    );
    if (missed) raise(conversation, missed);
  }

  function clear(conversationId: string): void {
    due.delete(conversationId);
    lastRaised.delete(conversationId);
    void notifications.cancelGroup(groupOf(conversationId));
  }

  function retract({ conversationId, seq }: ChatEvents['retracted']): void {
    if (seq === undefined) return clear(conversationId);
    if (seq <= (chat.view.getState().conversations[conversationId]?.lastReadSeq ?? 0)) return;
    if (due.get(conversationId)?.message.seq === seq) due.delete(conversationId);
    const slot = slotOf(conversationId, seq);
    // A slot that this run has not filled may hold the message from an earlier run.
    if ((seqInSlot.get(slot) ?? seq) === seq) void notifications.cancel(slot);
  }

  function follow(state: ChatState, previous: ChatState): void {
    const { conversations, histories } = state;
    if (conversations === previous.conversations && histories === previous.histories) return;
    for (const conversation of Object.values(conversations)) {
      const { id, lastReadSeq } = conversation;
      const before = previous.conversations[id];
      if (conversation === before && histories[id] === previous.histories[id]) continue;
      const wasRead = before && lastReadSeq > before.lastReadSeq;
      if (wasRead && (before.unreadCount > 0 || lastRaised.has(id))) clear(id);
      // Coming out of storage is no change.
      if (before || previous.restored) raiseMissed(conversation, state, previous);
    }
  }

  return together([
    chat.events.message.subscribe(({ conversation, message }) => {
      if (deservesAlert(conversation, message)) raise(conversation, message);
    }),
    chat.events.retracted.subscribe(retract),
    chat.events.erased.subscribe(({ conversationId }) => clear(conversationId)),
    chat.view.subscribe(follow),
    () => due.clear(),
  ]);
}

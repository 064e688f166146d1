import { SECOND_MS, type Conversation, type Message } from '@hereabouts/contracts';
import type { Timers } from '../../api/clock';
import { throttle } from '../../core/timing/pacing';
import type { DeviceNotifications } from '../../native/device';
import { notificationLink } from '../../routes/notificationLink';

/** A busy conversation alerts at most this often. */
const ALERT_EVERY_MS = 2 * SECOND_MS;
/** Older notifications of a conversation are replaced, since the system caps an app's total. */
const SHOWN_PER_CONVERSATION = 5;

export interface Alert {
  /** Any but `message` is important: it goes first, and no ordinary alert takes its place. */
  reason: 'message' | 'forMe' | 'pin';
  conversation: Conversation;
  message: Message;
}

export interface TrayOptions {
  clock: Timers;
  notifications: Pick<DeviceNotifications, 'show' | 'cancel' | 'cancelGroup'>;
  describe: (
    conversation: Conversation,
    message: Message,
    reason: Alert['reason']
  ) => { title: string; body: string };
}

/** Paces the notifications of conversations, and knows which of them holds which message. */
interface Tray {
  add: (alert: Alert) => void;
  remove: (conversationId: string, seq: number, wasRead: boolean) => void;
  clear: (conversationId: string) => void;
  stop: () => void;
}

// Not the bare id: reading a pulse must leave the warning scheduled for it in place.
const groupOf = (conversationId: string): string => `messages:${conversationId}`;
const sharedSlot = (conversationId: string, seq: number): string =>
  `${groupOf(conversationId)}:${seq % SHOWN_PER_CONVERSATION}`;
const ownSlot = (conversationId: string, seq: number): string =>
  `${groupOf(conversationId)}:important:${seq}`;

const isImportant = ({ reason }: Alert): boolean => reason !== 'message';

export function createTray({ clock, notifications, describe }: TrayOptions): Tray {
  const due = new Map<string, Alert[]>();
  const seqInSharedSlot = new Map<string, number>();
  const ownSlotsInUse = new Map<string, string[]>();

  function takeSlot(alert: Alert): string {
    const { conversationId, seq } = alert.message;
    if (!isImportant(alert)) {
      seqInSharedSlot.set(sharedSlot(conversationId, seq), seq);
      return sharedSlot(conversationId, seq);
    }
    const slot = ownSlot(conversationId, seq);
    const slots = [...new Set([slot, ...(ownSlotsInUse.get(conversationId) ?? [])])];
    for (const oldest of slots.splice(SHOWN_PER_CONVERSATION)) void notifications.cancel(oldest);
    ownSlotsInUse.set(conversationId, slots);
    return slot;
  }

  const showNext = throttle(clock, ALERT_EVERY_MS, (conversationId: string) => {
    const alert = due.get(conversationId)?.shift();
    if (!alert) return void due.delete(conversationId);
    const { conversation, message, reason } = alert;
    const seq = isImportant(alert) ? message.seq : undefined;
    void notifications.show({
      ...describe(conversation, message, reason),
      id: takeSlot(alert),
      channel: 'messages',
      group: groupOf(conversationId),
      data: notificationLink('Conversation', { conversationId, seq }),
    });
    if (due.get(conversationId)?.length) showNext(conversationId);
  });

  return {
    add(alert) {
      const { id } = alert.conversation;
      const waiting = [...(due.get(id) ?? []), alert];
      due.set(id, [
        ...waiting.filter(isImportant).slice(-SHOWN_PER_CONVERSATION),
        ...waiting.filter(other => !isImportant(other)).slice(-1),
      ]);
      showNext(id);
    },
    remove(id, seq, wasRead) {
      due.set(id, due.get(id)?.filter(({ message }) => message.seq !== seq) ?? []);
      // Only a pin alerts for a message that has been read.
      if (wasRead && !ownSlotsInUse.has(id)) return;
      void notifications.cancel(ownSlot(id, seq));
      const slot = sharedSlot(id, seq);
      // A slot that this run has not filled may hold the message from an earlier run.
      if (!wasRead && (seqInSharedSlot.get(slot) ?? seq) === seq) void notifications.cancel(slot);
    },
    clear(id) {
      due.delete(id);
      ownSlotsInUse.delete(id);
      void notifications.cancelGroup(groupOf(id));
    },
    stop: () => due.clear(),
  };
}

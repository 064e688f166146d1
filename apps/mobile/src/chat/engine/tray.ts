import { SECOND_MS, type Conversation, type Message } from '@hereabouts/contracts';
import type { Timers } from '../../api/clock';
import { throttle } from '../../core/timing/pacing';
import type { DeviceNotifications, LocalNotification } from '../../native/device';
import type { Alert } from './alertRule';
import { actionsFor } from './notificationButtons';
import { isUnread } from './summary';

/** A busy conversation alerts at most this often. */
const ALERT_EVERY_MS = 2 * SECOND_MS;
/** Older notifications of a conversation are replaced, since the system caps an app's total. */
const SHOWN_PER_CONVERSATION = 5;

export interface TrayOptions {
  clock: Timers;
  notifications: Pick<DeviceNotifications, 'show' | 'rewrite' | 'cancel' | 'cancelGroup'>;
  describe: (
    conversation: Conversation,
    message: Message,
    reason: Alert['reason']
  ) => { title: string; body: string };
}

/** Paces the notifications of conversations, and knows which of them holds which message. */
interface Tray {
  add: (alert: Alert) => void;
  /** Whether a message has had an ordinary alert. */
  holds: (message: Message) => boolean;
  /** Puts an edited message in place of what it was, without alerting. */
  rewrite: (conversation: Conversation, message: Message) => void;
  remove: (conversationId: string, seq: number, wasRead: boolean) => void;
  clear: (conversationId: string) => void;
  /** Clears all but replies and mentions, and returns those. */
  keepOnlyForMe: (conversationId: string) => Message[];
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
  const inOwnSlots = new Map<string, Alert[]>();

  function takeSlot(alert: Alert): string {
    const { conversationId, seq } = alert.message;
    if (!isImportant(alert)) {
      seqInSharedSlot.set(sharedSlot(conversationId, seq), seq);
      return sharedSlot(conversationId, seq);
    }
    const others = inOwnSlots.get(conversationId)?.filter(({ message }) => message.seq !== seq);
    const shown = [alert, ...(others ?? [])];
    inOwnSlots.set(conversationId, shown);
    drop(conversationId, other => shown.indexOf(other) >= SHOWN_PER_CONVERSATION);
    return ownSlot(conversationId, seq);
  }

  /** Takes these out of the alerts that are due, and out of the important ones that are shown. */
  function drop(id: string, isUnwanted: (alert: Alert) => boolean): void {
    for (const { message } of inOwnSlots.get(id)?.filter(isUnwanted) ?? [])
      void notifications.cancel(ownSlot(id, message.seq));
    for (const alerts of [due, inOwnSlots])
      alerts.set(id, alerts.get(id)?.filter(alert => !isUnwanted(alert)) ?? []);
  }

  function clear(id: string): void {
    due.delete(id);
    inOwnSlots.delete(id);
    void notifications.cancelGroup(groupOf(id));
  }

  function notificationOf(alert: Alert, id: string): LocalNotification {
    const { conversation, message, reason } = alert;
    return {
      ...describe(conversation, message, reason),
      id,
      channel: 'messages',
      group: groupOf(conversation.id),
      ...actionsFor(alert),
    };
  }

  const showNext = throttle(clock, ALERT_EVERY_MS, (conversationId: string) => {
    const alert = due.get(conversationId)?.shift();
    if (!alert) return void due.delete(conversationId);
    void notifications.show(notificationOf(alert, takeSlot(alert)));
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
    holds: ({ conversationId, seq }) =>
      seqInSharedSlot.get(sharedSlot(conversationId, seq)) === seq,
    rewrite(conversation, message) {
      const { conversationId: id, seq, forMe } = message;
      const alerts = [due, inOwnSlots]
        .flatMap(held => held.get(id) ?? [])
        .filter(alert => alert.message.seq === seq);
      for (const alert of alerts) alert.message = message;
      const inSlot = (slot: string, reason: Alert['reason']): void =>
        void notifications.rewrite(notificationOf({ reason, conversation, message }, slot));
      // As in `remove`, either slot may hold it from an earlier run.
      inSlot(ownSlot(id, seq), alerts.at(-1)?.reason ?? (forMe ? 'forMe' : 'pin'));
      const slot = sharedSlot(id, seq);
      if (isUnread(message, conversation.lastReadSeq) && (seqInSharedSlot.get(slot) ?? seq) === seq)
        inSlot(slot, 'message');
    },
    remove(id, seq, wasRead) {
      drop(id, ({ message }) => message.seq === seq);
      if (wasRead) return;
      // A slot that this run has not filled may hold the message from an earlier run.
      void notifications.cancel(ownSlot(id, seq));
      const slot = sharedSlot(id, seq);
      if ((seqInSharedSlot.get(slot) ?? seq) === seq) void notifications.cancel(slot);
    },
    clear,
    keepOnlyForMe(id) {
      drop(id, ({ reason }) => reason !== 'forMe');
      const kept = [due, inOwnSlots].flatMap(alerts => alerts.get(id) ?? []);
      if (kept.length === 0) clear(id);
      else
        for (let n = 0; n < SHOWN_PER_CONVERSATION; n++)
          void notifications.cancel(sharedSlot(id, n));
      return kept.map(({ message }) => message);
    },
    stop: () => due.clear(),
  };
}

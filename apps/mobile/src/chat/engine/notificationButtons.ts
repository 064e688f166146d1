import { cleanText, idSchema, SECOND_MS, seqSchema } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Cancel, Timers } from '../../api/clock';
import { parseJson } from '../../api/parseJson';
import { together, type Unsubscribe } from '../../api/signal';
import { t } from '../../i18n';
import type { DeviceNotifications, LocalNotification, NotificationData } from '../../native/device';
import { notificationLink } from '../../routes/notificationLink';
import type { Alert } from './alertRule';
import type { Chat } from './chat';
import type { ChatState, Outgoing } from './state';

/** Android may freeze the app soon after a press, so the warning cannot wait longer. */
const UNSENT_AFTER_MS = 5 * SECOND_MS;
const UNSENT_ID = 'reply:unsent';

const targetSchema = z.object({
  conversationId: idSchema,
  seq: seqSchema,
  replyToSeq: seqSchema.optional(),
});

/** Where a message's notification leads, and what can be done without opening it. */
export function actionsFor({
  reason,
  conversation,
  message,
}: Alert): Pick<LocalNotification, 'data' | 'buttons'> {
  const { conversationId, seq } = message;
  const target = { conversationId, seq, replyToSeq: reason === 'forMe' ? seq : undefined };
  const data = {
    ...notificationLink('Conversation', {
      conversationId,
      seq: reason === 'message' ? undefined : seq,
    }),
    target: JSON.stringify(target),
  };
  // A reply would accept a request, which is decided where Block and Report are in view.
  if (conversation.request) return { data };
  const { reply, placeholder, markRead } = t('background:buttons', { returnObjects: true });
  return {
    data,
    buttons: [
      { id: 'reply', title: reply, placeholder },
      { id: 'markRead', title: markRead },
    ],
  };
}

interface ButtonOptions {
  chat: Pick<Chat, 'view' | 'outbox' | 'markRead'>;
  clock: Timers;
  notifications: Pick<DeviceNotifications, 'onPress' | 'show' | 'cancel'>;
}

/** Acts on Reply and Mark read, with or without a screen. */
export function obeyButtons({ chat, clock, notifications }: ButtonOptions): Unsubscribe {
  /** A press that starts the app comes before its chats have been read from storage. */
  const waiting: NotificationData[] = [];
  /** By conversation. What was queued there before, and may have failed, is not the reply. */
  const firstRepliedAt = new Map<string, number>();
  let cancelWarning: Cancel | undefined;

  function obey({ action, target = '', input = '' }: NotificationData): void {
    const pressed = parseJson(target, targetSchema);
    if (!pressed || !action) return;
    const { conversationId, seq, replyToSeq } = pressed;
    const newestSeq = chat.view.getState().conversations[conversationId]?.lastMessage?.seq ?? 0;
    // Reading takes all of a conversation's notifications away, so it must cover them all.
    chat.markRead(conversationId, Math.max(seq, newestSeq));
    const text = cleanText(input);
    if (!text) return;
    if (!firstRepliedAt.has(conversationId)) firstRepliedAt.set(conversationId, clock.now());
    void chat.outbox.send(conversationId, { text, replyToSeq });
    cancelWarning ??= clock.after(UNSENT_AFTER_MS, warn);
  }

  function warn(): void {
    cancelWarning = undefined;
    void notifications.show({
      id: UNSENT_ID,
      channel: 'messages',
      title: t('background:replyUnsent.title'),
      body: t('background:replyUnsent.body'),
      // Chats keeps unsent text even when its conversation is gone.
      data: notificationLink('Tabs', { screen: 'Chats' }),
    });
  }

  function obeyWaiting(): void {
    if (chat.view.getState().restored) waiting.splice(0).forEach(obey);
  }

  function endWarningOnceSent({ outbox }: ChatState): void {
    const isReply = ({ conversationId, queuedAt }: Outgoing): boolean =>
      queuedAt >= (firstRepliedAt.get(conversationId) ?? Infinity);
    if (firstRepliedAt.size === 0 || outbox.some(isReply)) return;
    firstRepliedAt.clear();
    cancelWarning?.();
    cancelWarning = undefined;
    void notifications.cancel(UNSENT_ID);
  }

  return together([
    notifications.onPress(press => {
      waiting.push(press);
      obeyWaiting();
    }),
    chat.view.subscribe(endWarningOnceSent),
    chat.view.subscribe(obeyWaiting),
    () => cancelWarning?.(),
  ]);
}

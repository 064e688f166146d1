import type { MeetStatus } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../api/signal';
import { conversationTitle } from '../chat/conversationFacts';
import type { ChatServices } from '../chat/start';
import { showToast } from '../core/feedback/toast';
import { observeQuery } from '../core/queries/queryClient';
import { t } from '../i18n';
import type { LocalNotification } from '../native/device';
import { notificationLink } from '../routes/notificationLink';
import { describeMeetLine } from './conversation/describeMeetLine';
import { meetKeys, statusQuery } from './queries';

const WAVES_GROUP = 'waves';
const PLAN_EVENTS = ['meet.proposed', 'meet.confirmed'];

/** A meet chat has one notification besides those of its messages, which holds its latest news. */
export function chatNotificationId(conversationId: string): string {
  return `meet:${conversationId}`;
}

export function startMeetNotifications(services: ChatServices): Unsubscribe {
  const { chat, socket, preferences, foreground, queryClient } = services;
  const { notifications } = services.device;
  let waiting: MeetStatus['received'] = [];

  function show(notification: Omit<LocalNotification, 'channel'>): void {
    if (!preferences.getState().notifications) return;
    void notifications.show({ ...notification, channel: 'waves' });
  }

  function showNews(conversationId: string, title: string, body: string): void {
    const queryKey = meetKeys.chat(conversationId);
    const onScreen = queryClient.getQueryCache().find({ queryKey })?.isActive();
    if (onScreen && foreground.getState()) return;
    const data = notificationLink('Conversation', { conversationId });
    show({ id: chatNotificationId(conversationId), title, body, data });
  }

  function cancelAnsweredWaves({ received }: MeetStatus): void {
    // The group also holds those left over from an earlier run of the app.
    if (received.length === 0) void notifications.cancelGroup(WAVES_GROUP);
    for (const { id } of waiting) {
      if (!received.some(wave => wave.id === id)) void notifications.cancel(id);
    }
    waiting = received;
  }

  return together([
    socket.on('wave.new', ({ wave }) =>
      show({
        id: wave.id,
        group: WAVES_GROUP,
        title: t('meet:wave.arrived', { name: wave.person.name }),
        body: t(`meet:openers.${wave.opener}`),
        data: notificationLink('Waves', undefined),
      })
    ),
    socket.on('wave.accepted', ({ wave, conversationId }) => {
      const title = t('meet:wave.accepted', { name: wave.person.name });
      showNews(conversationId, title, t('meet:wave.acceptedBody'));
      // No badge tells of it, so without notifications it would pass unnoticed.
      void notifications.checkPermission().then(permission => {
        if (permission !== 'granted' || !preferences.getState().notifications) showToast(title);
      });
    }),
    chat.events.message.subscribe(({ conversation, message }) => {
      if (message.type !== 'system') return;
      const line = PLAN_EVENTS.includes(message.system?.event ?? '') && describeMeetLine(message);
      if (!line || message.mine || conversation.muted) return;
      showNews(conversation.id, conversationTitle(conversation), line);
    }),
    chat.events.erased.subscribe(({ conversationId }) => {
      void notifications.cancel(chatNotificationId(conversationId));
    }),
    observeQuery(queryClient, statusQuery(services), cancelAnsweredWaves),
  ]);
}

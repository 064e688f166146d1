import type { MeetStatus } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../api/signal';
import type { ChatServices } from '../chat/start';
import { showToast } from '../core/feedback/toast';
import { observeQuery } from '../core/queries/queryClient';
import { t } from '../i18n';
import type { LocalNotification } from '../native/device';
import { notificationLink } from '../routes/notificationLink';
import { statusQuery } from './queries';

const WAVES_GROUP = 'waves';

export function acceptedNotificationId(conversationId: string): string {
  return `meet:${conversationId}`;
}

/** Of waves. News of a plan comes as a line in its chat, which notifies as a message does. */
export function startMeetNotifications(services: ChatServices): Unsubscribe {
  const { chat, socket, preferences, queryClient } = services;
  const { notifications } = services.device;
  let waiting: MeetStatus['received'] = [];

  function show(notification: Omit<LocalNotification, 'channel'>): void {
    if (!preferences.getState().notifications) return;
    void notifications.show({ ...notification, channel: 'waves' });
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
      show({
        id: acceptedNotificationId(conversationId),
        title,
        body: t('meet:wave.acceptedBody'),
        data: notificationLink('Conversation', { conversationId }),
      });
      // No badge tells of it, so without notifications it would pass unnoticed.
      void notifications.checkPermission().then(permission => {
        if (permission !== 'granted' || !preferences.getState().notifications) showToast(title);
      });
    }),
    chat.events.erased.subscribe(({ conversationId }) => {
      void notifications.cancel(acceptedNotificationId(conversationId));
    }),
    observeQuery(queryClient, statusQuery(services), cancelAnsweredWaves),
  ]);
}

import { useEffect, useRef } from 'react';
import { conversationTitle } from '../chat/conversationFacts';
import { useChatEvent } from '../chat/hooks';
import { useServerEvent } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { showToast } from '../core/feedback/toast';
import { t } from '../i18n';
import type { LocalNotification } from '../native/device';
import { notificationLink } from '../routes/notificationLink';
import { describeMeetLine } from './conversation/describeMeetLine';
import { meetKeys, useMeetStatus } from './queries';

const WAVES_GROUP = 'waves';
const PLAN_EVENTS = ['meet.proposed', 'meet.confirmed'];

/** A meet chat has one notification besides those of its messages, which holds its latest news. */
export function chatNotificationId(conversationId: string): string {
  return `meet:${conversationId}`;
}

export function useMeetNotifications(): void {
  const { device, preferences, foreground, queryClient } = useServices();
  const { notifications } = device;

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

  useServerEvent('wave.new', ({ wave }) =>
    show({
      id: wave.id,
      group: WAVES_GROUP,
      title: t('meet:wave.arrived', { name: wave.person.name }),
      body: t(`meet:openers.${wave.opener}`),
      data: notificationLink('Waves', undefined),
    })
  );
  useServerEvent('wave.accepted', ({ wave, conversationId }) => {
    const title = t('meet:wave.accepted', { name: wave.person.name });
    showNews(conversationId, title, t('meet:wave.acceptedBody'));
    // No badge tells of it, so without notifications it would pass unnoticed.
    void notifications.checkPermission().then(permission => {
      if (permission !== 'granted' || !preferences.getState().notifications) showToast(title);
    });
  });
  useChatEvent('message', ({ conversation, message }) => {
    if (message.type !== 'system') return;
    const line = PLAN_EVENTS.includes(message.system?.event ?? '') && describeMeetLine(message);
    if (!line || message.mine || conversation.muted) return;
    showNews(conversation.id, conversationTitle(conversation), line);
  });
  useChatEvent('erased', ({ conversationId }) => {
    void notifications.cancel(chatNotificationId(conversationId));
  });

  const received = useMeetStatus().data?.received;
  const earlier = useRef(received);
  useEffect(() => {
    // The group also holds those left over from an earlier run of the app.
    if (received?.length === 0) void notifications.cancelGroup(WAVES_GROUP);
    for (const { id } of earlier.current ?? []) {
      if (!received?.some(wave => wave.id === id)) void notifications.cancel(id);
    }
    earlier.current = received;
  }, [received, notifications]);
}

import type { EventDetail, Notification } from '@notifee/react-native';
import type { PlatformOSType } from 'react-native';
import type { LocalNotification, NotificationData } from '../device';

/** The group rides in the data, the one part that both platforms hand back alike. */
const GROUP_KEY = '$group';

/** On Android, Notifee reads titles and bodies as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`).replaceAll('\n', '<br>');
}

export function toNativeNotification(
  { id, channel, group, title, body, data, buttons = [] }: LocalNotification,
  os: PlatformOSType
): Notification {
  const shared = { id, data: group ? { ...data, [GROUP_KEY]: group } : data };
  if (os === 'ios') {
    return { ...shared, title, body, ios: { sound: 'default', threadId: group ?? channel } };
  }
  return {
    ...shared,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      actions: buttons.map(({ id, title, placeholder }) => ({
        title,
        pressAction: { id },
        ...(placeholder && { input: { placeholder } }),
      })),
    },
  };
}

function dataOf({ data = {} }: Notification): NotificationData {
  const { [GROUP_KEY]: _group, ...own } = data;
  return Object.fromEntries(Object.entries(own).map(([key, value]) => [key, String(value)]));
}

export function toPress({ notification = {}, pressAction, input }: EventDetail): NotificationData {
  return {
    ...dataOf(notification),
    ...(pressAction && pressAction.id !== 'default' && { action: pressAction.id }),
    ...(input && { input }),
  };
}

export function idsInGroup(entries: { notification: Notification }[], group: string): string[] {
  return entries.flatMap(({ notification: { id, data } }) =>
    id && data?.[GROUP_KEY] === group ? [id] : []
  );
}

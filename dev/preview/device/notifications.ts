import { createSignal } from '../../../apps/mobile/src/api/signal';
import type {
  DeviceNotifications,
  LocalNotification,
  NotificationData,
} from '../../../apps/mobile/src/native/device';
import type { Permissions } from './permissions';
import type { PhoneStore } from './phoneState';
import type { SystemUi } from './systemUi';

const CHECK_SCHEDULE_EVERY_MS = 500;

export interface PressableNotifications extends DeviceNotifications {
  press(notification: LocalNotification): void;
}

export function createNotifications(
  store: PhoneStore,
  ui: SystemUi,
  permissions: Permissions
): PressableNotifications {
  const pressed = createSignal<NotificationData>();
  const isAllowed = (): boolean => store.getState().permissions.notifications === 'granted';

  function remove(matches: (notification: LocalNotification) => boolean): void {
    store.setState(({ notifications, scheduled }) => ({
      notifications: notifications.filter(other => !matches(other)),
      scheduled: scheduled.filter(other => !matches(other)),
    }));
    const onScreen = ui.getState().notification;
    if (onScreen && matches(onScreen)) ui.setState({ notification: null });
  }

  function cancel(id: string): void {
    remove(other => other.id === id);
  }

  function show(notification: LocalNotification): void {
    cancel(notification.id);
    if (!isAllowed()) return;
    store.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
    ui.setState({ notification });
  }

  setInterval(() => {
    for (const { atMs, ...notification } of store.getState().scheduled) {
      if (atMs <= Date.now()) show(notification);
    }
  }, CHECK_SCHEDULE_EVERY_MS);

  return {
    checkPermission: () => permissions.check('notifications'),
    requestPermission: () => permissions.request('notifications'),
    show: async notification => show(notification),
    rewrite: async notification =>
      store.setState(({ notifications }) => ({
        notifications: notifications.map(shown =>
          shown.id === notification.id ? notification : shown
        ),
      })),
    async schedule(notification, atMs) {
      cancel(notification.id);
      if (!isAllowed()) return;
      store.setState(({ scheduled }) => ({ scheduled: [...scheduled, { ...notification, atMs }] }));
    },
    cancel: async id => cancel(id),
    cancelGroup: async group => remove(other => other.group === group),
    cancelAll: async () => remove(() => true),
    onPress: pressed.subscribe,
    press({ id, data }) {
      cancel(id);
      pressed.emit(data);
    },
  };
}

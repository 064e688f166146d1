import { SECOND_MS } from '@hereabouts/contracts';
import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  DeviceNotifications,
  LocalNotification,
  PermissionState,
  NotificationData,
} from '../device';
import { idsInGroup, toNativeNotification } from '../mapping/notificationContent';
import { toNotificationPermission } from '../mapping/permissionState';
import { createInbox } from '../mapping/inbox';
import { createTurns } from '../mapping/turns';
import { watchPresses } from './notificationPresses';

/** iOS schedules in whole seconds, and never shows what is already due when it is scheduled. */
const SHORTEST_DELAY_MS = 2 * SECOND_MS;

async function checkPermission(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return toNotificationPermission(authorizationStatus, Platform.OS);
}

async function post(notification: LocalNotification, atMs: number): Promise<void> {
  if ((await checkPermission()) !== 'granted') return;
  const content = toNativeNotification(notification, Platform.OS);
  if (atMs < Date.now() + SHORTEST_DELAY_MS) {
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(content);
  } else {
    await notifee.cancelDisplayedNotification(notification.id);
    await notifee.createTriggerNotification(content, {
      type: TriggerType.TIMESTAMP,
      timestamp: atMs,
      // Android's Doze defers the default, WorkManager. This kind of alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

async function rewrite(notification: LocalNotification): Promise<void> {
  const shown = await notifee.getDisplayedNotifications();
  if (!shown.some(entry => entry.notification.id === notification.id)) return;
  const content = toNativeNotification(notification, Platform.OS);
  if (content.android) content.android.onlyAlertOnce = true;
  if (content.ios) content.ios = { threadId: content.ios.threadId, interruptionLevel: 'passive' };
  await notifee.displayNotification(content);
}

async function cancelGroup(group: string): Promise<void> {
  const shown = await notifee.getDisplayedNotifications();
  const scheduled = await notifee.getTriggerNotifications();
  await notifee.cancelAllNotifications(idsInGroup([...shown, ...scheduled], group));
}

export function createNotifications(): DeviceNotifications {
  const presses = createInbox<NotificationData>(press => 'action' in press);
  watchPresses(presses.deliver);
  // Each change takes several native calls, and a cancellation must not overtake what it cancels.
  const inTurn = createTurns();

  return {
    checkPermission,
    async requestPermission() {
      await notifee.requestPermission();
      return (await checkPermission()) === 'granted' ? 'granted' : 'denied';
    },
    show: notification => inTurn(() => post(notification, Date.now())),
    rewrite: notification => inTurn(() => rewrite(notification)),
    schedule: (notification, atMs) => inTurn(() => post(notification, atMs)),
    cancel: id => inTurn(() => notifee.cancelNotification(id)),
    cancelGroup: group => inTurn(() => cancelGroup(group)),
    cancelAll: () => inTurn(() => notifee.cancelAllNotifications()),
    onPress: presses.subscribe,
  };
}

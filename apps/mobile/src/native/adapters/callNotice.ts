import { limits } from '@hereabouts/contracts';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType as ServiceType,
  AndroidImportance,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { CallNotice, DeviceCalls } from '../calls';
import { toNativeNotification } from '../mapping/notificationContent';
import { createTurns } from '../mapping/turns';

const IDS = { incoming: 'call:incoming', ongoing: 'call:ongoing' };

/** The channel's ringtone does the ringing, since Android 17 mutes an app in the background. */
const RINGING: NotificationAndroid = {
  fullScreenAction: { id: 'default' },
  loopSound: true,
  timeoutAfter: limits.call.ringMs,
  // For Android 7, which has no channels.
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

function contentOf({ callId, kind, title, body }: CallNotice): Notification {
  const notification = {
    id: IDS[kind],
    channel: 'incoming-call',
    title,
    body,
    data: { callId },
  } as const;
  return toNativeNotification(notification, Platform.OS);
}

function asService({ usesCamera }: CallNotice): NotificationAndroid {
  // Android throws on a type whose permission the app does not hold.
  const camera = usesCamera ? [ServiceType.FOREGROUND_SERVICE_TYPE_CAMERA] : [];
  return {
    channelId: 'ongoing-call',
    asForegroundService: true,
    foregroundServiceTypes: [ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE, ...camera],
  };
}

async function showOnAndroid(notice: CallNotice): Promise<void> {
  const content = contentOf(notice);
  const android: NotificationAndroid = {
    ...content.android,
    category: AndroidCategory.CALL,
    ongoing: true,
    autoCancel: false,
    // Only an app in front may open the microphone.
    actions: notice.actions.map(({ id, title }) => ({
      title,
      pressAction: id === 'accept' ? { id, launchActivity: 'default' } : { id },
    })),
    ...(notice.kind === 'ongoing' ? asService(notice) : RINGING),
  };
  await notifee.displayNotification({ ...content, android });
}

async function showOnIos(notice: CallNotice): Promise<void> {
  // Here the background audio mode keeps a call alive, and the system shows its own sign.
  if (notice.kind === 'ongoing') return;
  const content = contentOf(notice);
  const categoryId = IDS.incoming;
  const actions = notice.actions.map(action => ({ ...action, foreground: action.id === 'accept' }));
  await notifee.setNotificationCategories([{ id: categoryId, actions }]);
  await notifee.displayNotification({ ...content, ios: { ...content.ios, categoryId } });
}

export function createCallNotice(): DeviceCalls['setNotice'] {
  // The service's task has no work of its own, but keeps timers running until it is ended.
  let endTask: (() => void) | undefined;
  notifee.registerForegroundService(() => new Promise(resolve => (endTask = resolve)));
  const show = Platform.OS === 'ios' ? showOnIos : showOnAndroid;
  const inTurn = createTurns();
  let shown: CallNotice['kind'] | undefined;

  return notice =>
    inTurn(async () => {
      if (shown && shown !== notice?.kind) {
        if (shown === 'ongoing') await notifee.stopForegroundService();
        endTask?.();
        await notifee.cancelNotification(IDS[shown]);
      }
      shown = notice?.kind;
      if (notice) await show(notice);
    });
}

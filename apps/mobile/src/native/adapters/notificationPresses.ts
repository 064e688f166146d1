import { SECOND_MS } from '@hereabouts/contracts';
import notifee, { EventType, type Event } from '@notifee/react-native';
import type { NotificationData } from '../device';
import { toPress } from '../mapping/notificationContent';

/** Long enough to start the session, connect, and send what a button asked for. */
const TIME_TO_ACT_MS = 30 * SECOND_MS;

const isPress = ({ type }: Event): boolean =>
  type === EventType.PRESS || type === EventType.ACTION_PRESS;

/** The press that launched the app comes as an event too. Android needs our patch of Notifee. */
export function watchPresses(onPress: (data: NotificationData) => void): void {
  notifee.onForegroundEvent(event => isPress(event) && onPress(toPress(event.detail)));
  notifee.onBackgroundEvent(async event => {
    if (!isPress(event)) return;
    onPress(toPress(event.detail));
    // With no screen up, Android runs timers only until this handler is done.
    await new Promise<void>(resolve => setTimeout(resolve, TIME_TO_ACT_MS));
  });
}

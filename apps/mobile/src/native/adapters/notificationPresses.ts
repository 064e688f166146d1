import notifee, { EventType, type Event } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { NotificationData } from '../device';
import { dataOf } from '../mapping/notificationContent';

type OnPress = (data: NotificationData) => void;

/**
 * Notifee finds Android's JavaScript runtime through a flag that React Native has removed, so none
 * of its events arrive there. It also keeps each press until asked, and a press focuses the app.
 */
function watchOnAndroid(onPress: OnPress): void {
  async function collect(): Promise<void> {
    const press = await notifee.getInitialNotification();
    // An answer with no action only repeats the intent that the activity was started with.
    if (press?.pressAction)
      onPress({ ...dataOf(press.notification), action: press.pressAction.id });
  }
  AppState.addEventListener('focus', () => void collect());
  // An open sheet or call screen is a window of its own, which takes the focus in the app's place.
  AppState.addEventListener('change', state => state === 'active' && void collect());
  void collect();
}

/** The press that launched the app comes as an event too. */
function watchOnIos(onPress: OnPress): void {
  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
    onPress({ ...dataOf(detail.notification ?? {}), action: detail.pressAction?.id ?? 'default' });
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

export const watchPresses: (onPress: OnPress) => void =
  Platform.OS === 'ios' ? watchOnIos : watchOnAndroid;

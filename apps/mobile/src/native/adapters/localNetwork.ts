import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { isLocalAddress } from '../mapping/localAddress';

const ANDROID_17 = 37;

/** iOS asks by itself, and older versions of Android need no permission. */
export async function askForLocalNetwork(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK);
}

/** A prompt needs a screen, so it waits until the app is first in front. */
export function askIfServerIsLocal(serverUrl: string): void {
  if (!isLocalAddress(serverUrl)) return;
  const changes = AppState.addEventListener('change', askInFront);
  function askInFront(): void {
    if (AppState.currentState !== 'active') return;
    changes.remove();
    void askForLocalNetwork();
  }
  askInFront();
}

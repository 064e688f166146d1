import type { PlatformOSType } from 'react-native';
import type { PermissionStatus } from 'react-native-permissions';
import type { PermissionState } from '../device';

// In react-native-permissions, `denied` means that the app may still ask.
const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

export function toPermissionState(status: PermissionStatus): PermissionState {
  return STATES[status];
}

/** Notifee says -1 for unasked, 0 for denied and more for a grant. Android's unasked is 0 too. */
export function toNotificationPermission(status: number, os: PlatformOSType): PermissionState {
  if (status > 0) return 'granted';
  return status === 0 && os === 'ios' ? 'denied' : 'undetermined';
}

import notifee from '@notifee/react-native';
import type { DeviceStayConnected } from '../device';
import { backgroundAndroid } from './specs/NativeBackgroundAndroid';

// Not Notifee's foreground service: it has only one, which calls need, and Android never restarts it.
export const stayConnected: DeviceStayConnected = {
  setOn: on => backgroundAndroid?.setStayConnected(on),
  isBatteryLimited: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};

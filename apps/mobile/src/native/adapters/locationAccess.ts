import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import type { DeviceLocation } from '../device';
import { toLocationAnswer } from '../mapping/locationOutcome';
import { toPermissionState } from '../mapping/permissionState';

interface LocationAccess extends Pick<DeviceLocation, 'checkPermission' | 'requestPermission'> {
  /** May reject once the permission is gone. */
  isApproximate(): Promise<boolean>;
}

const ios: LocationAccess = {
  async checkPermission() {
    const state = toPermissionState(await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE));
    if (state !== 'denied') return state;
    // iOS also says denied while Location Services are off. A request tells the two apart, and in
    // this state it shows no prompt.
    return (await ios.requestPermission()) === 'servicesOff' ? 'undetermined' : 'denied';
  },
  requestPermission: async () =>
    toLocationAnswer(await Geolocation.requestAuthorization('whenInUse')),
  isApproximate: async () => (await checkLocationAccuracy()) === 'reduced',
};

const { ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE } = PERMISSIONS.ANDROID;

// Android wants both asked for together. Every grant includes the coarse one.
const android: LocationAccess = {
  checkPermission: async () => toPermissionState(await check(COARSE)),
  async requestPermission() {
    const statuses = await requestMultiple([FINE, COARSE]);
    return statuses[COARSE] === 'granted' ? 'granted' : 'denied';
  },
  isApproximate: async () => (await check(FINE)) !== 'granted',
};

export const locationAccess: LocationAccess = Platform.OS === 'ios' ? ios : android;

import { SECOND_MS } from '@hereabouts/contracts';
import { Platform } from 'react-native';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { DeviceLocation, LocationOutcome } from '../device';
import { toFix, toLocationFailure } from '../mapping/locationOutcome';
import { stopOnceStarted } from '../mapping/stopOnceStarted';
import { locationAccess } from './locationAccess';

const OPTIONS = {
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  // Use whichever providers are on. Google's dialog would come back with every refresh.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

// The library's default for both is infinity.
const FIX_OPTIONS = { ...OPTIONS, timeout: 15 * SECOND_MS, maximumAge: 10 * SECOND_MS };
const WATCH_OPTIONS = { ...OPTIONS, distanceFilter: 10 };

function withPrecision(position: GeoPosition): Promise<LocationOutcome> {
  return locationAccess.isApproximate().then(
    approximate => toFix(position, approximate),
    () => ({ kind: 'denied' })
  );
}

export const location: DeviceLocation = {
  checkPermission: locationAccess.checkPermission,
  requestPermission: locationAccess.requestPermission,
  getFix: () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(withPrecision(position)),
        error => resolve(toLocationFailure(error, Platform.OS)),
        FIX_OPTIONS
      )
    ),
  watch(listener) {
    let watching = true;
    const id = Geolocation.watchPosition(
      async position => {
        const outcome = await withPrecision(position);
        if (watching) listener(outcome);
      },
      error => watching && listener(toLocationFailure(error, Platform.OS)),
      WATCH_OPTIONS
    );
    const stop = stopOnceStarted(() => Geolocation.clearWatch(id));
    return () => {
      watching = false;
      stop();
    };
  },
};

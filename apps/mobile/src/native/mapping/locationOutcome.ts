import type { PlatformOSType } from 'react-native';
import type { AuthorizationResult, GeoError, GeoPosition } from 'react-native-geolocation-service';
import type { LocationAnswer, LocationFix, LocationOutcome } from '../device';

// The library declares these as an enum, but does not export it at run time.
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;

/** On iOS only this message tells switched-off services from a lack of signal. */
const IOS_SERVICES_OFF = 'Location service is turned off';

export function toFix({ coords }: GeoPosition, approximate: boolean): LocationFix {
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  return { kind: 'fix', lat, lng, accuracyM, approximate };
}

/** A failure that no setting would mend counts as a timeout: the member can only try again. */
export function toLocationFailure(
  { code, message }: GeoError,
  os: PlatformOSType
): LocationOutcome {
  if (code === PERMISSION_DENIED) return { kind: 'denied' };
  const servicesOff =
    os === 'ios'
      ? message === IOS_SERVICES_OFF
      : code === POSITION_UNAVAILABLE || code === SETTINGS_NOT_SATISFIED;
  return { kind: servicesOff ? 'servicesOff' : 'timedOut' };
}

export function toLocationAnswer(result: AuthorizationResult): LocationAnswer {
  if (result === 'disabled') return 'servicesOff';
  return result === 'granted' ? 'granted' : 'denied';
}

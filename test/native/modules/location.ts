import type { Position } from '@hereabouts/contracts';
import { doNothing, type StandIns } from '../registry';

/** A phone that stands still, held by someone who allows whatever is asked. */
export function locationModules({ lat, lng }: Position): StandIns {
  const granted = new Set<string>();
  function grant(permission: string): string {
    granted.add(permission);
    return 'granted';
  }
  return {
    RNPermissions: {
      check: async (permission: string) => (granted.has(permission) ? 'granted' : 'denied'),
      checkLocationAccuracy: async () => 'full',
      requestMultiple: async (permissions: string[]) =>
        Object.fromEntries(permissions.map(permission => [permission, grant(permission)])),
    },
    RNFusedLocation: {
      requestAuthorization: async () => grant('ios.permission.LOCATION_WHEN_IN_USE'),
      getCurrentPosition(
        _options: object,
        answer: (fix: object) => void,
        refuse: (error: object) => void
      ) {
        if (granted.size === 0) refuse({ code: 1, message: 'Location permission not granted.' });
        else answer({ coords: { latitude: lat, longitude: lng, accuracy: 8 } });
      },
      startObserving: doNothing,
      stopObserving: doNothing,
      addListener: doNothing,
      removeListeners: doNothing,
    },
  };
}

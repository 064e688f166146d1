import type { Position } from '@hereabouts/contracts';
import { ApiError } from '../api/ApiError';
import { useMe } from '../auth/me';
import { useServices } from '../core/services/services';
import type { LocationOutcome } from '../native/device';

export class LocationError extends Error {
  override readonly name = 'LocationError';

  constructor(readonly kind: Exclude<LocationOutcome['kind'], 'fix'>) {
    super(kind);
  }
}

/** For actions that claim to be somewhere. Show what it throws with `LocationErrorBanner`. */
export function useFreshPosition(): () => Promise<Position> {
  const { location } = useServices().device;
  const { locationSharing } = useMe();

  return async () => {
    if (!locationSharing) throw new ApiError('location_sharing_off');
    const known = await location.checkPermission();
    const permission = known === 'undetermined' ? await location.requestPermission() : known;
    if (permission !== 'granted') throw new LocationError(permission);
    const outcome = await location.getFix();
    if (outcome.kind !== 'fix') throw new LocationError(outcome.kind);
    return { lat: outcome.lat, lng: outcome.lng };
  };
}

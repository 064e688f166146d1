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

/** The phone has a position, but it may be further off than the action can bear. */
export class RoughPositionError extends Error {
  override readonly name = 'RoughPositionError';

  constructor(readonly accuracyM: number) {
    super(`Accurate to ${accuracyM} m`);
  }
}

/** For actions that claim to be somewhere. Show what it throws with `LocationErrorBanner`. */
export function useFreshPosition(): (toleranceM?: number) => Promise<Position> {
  const { location } = useServices().device;
  const { locationSharing } = useMe();

  return async (toleranceM = Infinity) => {
    if (!locationSharing) throw new ApiError('location_sharing_off');
    const known = await location.checkPermission();
    const permission = known === 'undetermined' ? await location.requestPermission() : known;
    if (permission !== 'granted') throw new LocationError(permission);
    const outcome = await location.getFix();
    if (outcome.kind !== 'fix') throw new LocationError(outcome.kind);
    if (outcome.accuracyM > toleranceM) throw new RoughPositionError(outcome.accuracyM);
    return { lat: outcome.lat, lng: outcome.lng };
  };
}

import { MINUTE_MS, type Position } from '@hereabouts/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe } from '../auth/me';
import { useForeground, useHasPassed } from '../core/services/hooks';
import { useServices, type Services } from '../core/services/services';
import type { LocationOutcome } from '../native/device';

export const locationKey = ['location'];
/** How long a position that is no longer followed still counts as where I am. */
const UNFOLLOWED_MS = 2 * MINUTE_MS;

export type LocationState =
  LocationOutcome | { kind: 'asking' } | { kind: 'locating' } | { kind: 'sharingOff' };

type HeldState = LocationState & { goodUntil?: number };

export interface Location {
  state: LocationState;
  retry: () => void;
}

export async function isLocationDenied({ device, queryClient }: Services): Promise<boolean> {
  const previous = queryClient.getQueryData<LocationState>(locationKey);
  const permission = await device.location.checkPermission();
  // Android's check cannot tell a refusal from a first time, and nobody should be asked twice.
  return permission === 'denied' || (permission !== 'granted' && previous?.kind === 'denied');
}

async function locate(services: Services): Promise<LocationState> {
  const { device, queryClient } = services;
  if (await isLocationDenied(services)) return { kind: 'denied' };
  if ((await device.location.checkPermission()) === 'undetermined') {
    queryClient.setQueryData<LocationState>(locationKey, { kind: 'asking' });
    const answer = await device.location.requestPermission();
    if (answer !== 'granted') return { kind: answer };
  }
  queryClient.setQueryData<LocationState>(locationKey, held =>
    held?.kind === 'fix' ? held : { kind: 'locating' }
  );
  return device.location.getFix();
}

/** Where I am, if a screen is following that right now. It saves waiting for a fresh fix. */
export function followedPosition(queryClient: QueryClient): Position | undefined {
  const held = queryClient.getQueryData<HeldState>(locationKey);
  if (held?.kind !== 'fix' || held.goodUntil !== undefined) return undefined;
  return { lat: held.lat, lng: held.lng };
}

/**
 * Asks for permission, then follows the phone's position for as long as the calling screen is in
 * view. The position is held in memory only.
 */
export function useLocation(): Location {
  const services = useServices();
  const { clock, device, queryClient } = services;
  const { locationSharing } = useMe();
  const wanted = useIsFocused() && locationSharing;
  const { data = { kind: 'locating' }, refetch } = useQuery<HeldState>({
    queryKey: locationKey,
    queryFn: () => locate(services),
    enabled: wanted,
    networkMode: 'always',
    // So it is asked again on every return, such as from the phone's settings.
    staleTime: 0,
  });

  // A watch that began with the services off may never report, so it begins again when they change.
  const servicesOff = data.kind === 'servicesOff';
  const permitted = data.kind === 'fix' || data.kind === 'timedOut' || servicesOff;
  const watching = useForeground() && wanted && permitted;
  useEffect(() => {
    if (!watching) return;
    return device.location.watch(outcome =>
      // Losing the sky for a moment does not undo knowing where we are.
      queryClient.setQueryData<LocationState>(locationKey, held =>
        outcome.kind === 'timedOut' && held?.kind === 'fix' ? held : outcome
      )
    );
  }, [watching, servicesOff, device, queryClient]);

  useEffect(() => {
    if (watching || data.kind !== 'fix' || data.goodUntil !== undefined) return;
    queryClient.setQueryData<HeldState>(locationKey, {
      ...data,
      goodUntil: clock.now() + UNFOLLOWED_MS,
    });
  }, [watching, data, clock, queryClient]);
  const outdated = useHasPassed(data.goodUntil ?? Infinity) && watching;

  const state: LocationState = outdated ? { kind: 'locating' } : data;
  return { state: locationSharing ? state : { kind: 'sharingOff' }, retry: () => void refetch() };
}

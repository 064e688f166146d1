import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe } from '../auth/me';
import { useForeground } from '../core/hooks';
import { useServices, type Services } from '../core/services';
import type { LocationOutcome } from '../native/device';

const KEY = ['location'];

export type LocationState =
  LocationOutcome | { kind: 'asking' } | { kind: 'locating' } | { kind: 'sharingOff' };

export interface Location {
  state: LocationState;
  retry: () => void;
}

async function locate({ device, queryClient }: Services): Promise<LocationState> {
  const previous = queryClient.getQueryData<LocationState>(KEY);
  const permission = await device.location.checkPermission();
  // Android's check cannot tell a refusal from a first time, and nobody should be asked twice.
  if (permission === 'denied' || (permission !== 'granted' && previous?.kind === 'denied')) {
    return { kind: 'denied' };
  }
  if (permission === 'undetermined') {
    queryClient.setQueryData<LocationState>(KEY, { kind: 'asking' });
    const answer = await device.location.requestPermission();
    if (answer !== 'granted') return { kind: answer };
  }
  queryClient.setQueryData<LocationState>(KEY, held =>
    held?.kind === 'fix' ? held : { kind: 'locating' }
  );
  return device.location.getFix();
}

/**
 * Asks for permission, then follows the phone's position for as long as the calling screen is in
 * view. The position is held in memory only.
 */
export function useLocation(): Location {
  const services = useServices();
  const { device, queryClient } = services;
  const { locationSharing } = useMe();
  const wanted = useIsFocused() && locationSharing;
  const { data = { kind: 'locating' }, refetch } = useQuery({
    queryKey: KEY,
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
      queryClient.setQueryData<LocationState>(KEY, held =>
        outcome.kind === 'timedOut' && held?.kind === 'fix' ? held : outcome
      )
    );
  }, [watching, servicesOff, device, queryClient]);

  return { state: locationSharing ? data : { kind: 'sharingOff' }, retry: () => void refetch() };
}

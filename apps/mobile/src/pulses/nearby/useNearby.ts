import {
  haversineM,
  limits,
  pulseEndpoints,
  SECOND_MS,
  type NearbyFilter,
  type NearbyPulse,
  type Position,
} from '@hereabouts/contracts';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useForeground, useHasPassed } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { LocationError } from '../../location/freshPosition';
import { pulseKeys } from '../queries';
import type { NearbyPage } from './storedList';

export interface NearbyList {
  pulses: NearbyPulse[];
  fetchedAt: number;
}

export type NearbyListQuery = UseInfiniteQueryResult<NearbyList>;

function flatten({ pages }: InfiniteData<NearbyPage>): NearbyList {
  return { pulses: pages.flatMap(page => page.items), fetchedAt: pages[0]?.fetchedAt ?? 0 };
}

/** The pulses that reach `position`. Without one, or offline, it gives the last list seen. */
export function useNearby(position: Position | null, filter?: NearbyFilter): NearbyListQuery {
  const { api, clock, queryClient } = useServices();
  // Not part of the key: the list stays on screen while walking, and no position is stored.
  const listedFrom = useRef<Position | null>(null);
  const isWholeList = filter === undefined;
  // Left enabled, it would be fetched on my return before the position is known to be outdated.
  const inFront = useForeground();

  const query = useInfiniteQuery({
    queryKey: pulseKeys.list(filter),
    initialPageParam: null as string | null,
    getNextPageParam: (page: NearbyPage) => page.nextCursor,
    async queryFn({ pageParam, signal }): Promise<NearbyPage> {
      // A cursor means something only from the place where the first page was asked for.
      const from = (pageParam && listedFrom.current) || position;
      if (!from) throw new LocationError('timedOut');
      listedFrom.current = from;
      const { lat, lng } = from;
      const input = { query: { lat, lng, filter, cursor: pageParam ?? undefined } };
      const page = await api.call(pulseEndpoints.nearby, input, { signal });
      return { ...page, fetchedAt: clock.now() };
    },
    select: flatten,
    enabled: useIsFocused() && inFront && position !== null,
    staleTime: 0,
    refetchInterval: limits.pulse.refreshMs,
    gcTime: isWholeList ? Infinity : 0,
    meta: { persist: isWholeList ? 'nearby' : undefined, live: true },
  });

  useEffect(() => {
    const from = listedFrom.current;
    if (position && from && haversineM(from, position) >= limits.pulse.refreshMoveM) {
      void queryClient.invalidateQueries({ queryKey: pulseKeys.nearby });
    }
    // Checked again after each answer, since a move during the first load does not restart it.
  }, [position, query.dataUpdatedAt, queryClient]);

  // Only participants hear of a fade, so ask whether the pulse whose time is up was kept alive.
  const deadlines = query.data?.pulses.map(pulse => Date.parse(pulse.fadesAt)) ?? [];
  const firstDeadline = Math.min(...deadlines);
  const overdue = useHasPassed(firstDeadline + SECOND_MS);
  useEffect(() => {
    if (overdue) void queryClient.invalidateQueries({ queryKey: pulseKeys.nearby });
  }, [overdue, firstDeadline, queryClient]);

  return query;
}

import {
  limits,
  MINUTE_MS,
  NEARBY_FILTERS,
  passesFilter,
  type NearbyFilter,
  type NearbyPulse,
  type Position,
} from '@hereabouts/contracts';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useChatState } from '../../chat/hooks';
import { useNow } from '../../core/services/hooks';
import { useNearby, type NearbyList, type NearbyListQuery } from './useNearby';

type Choice = NearbyFilter | 'all';

export interface FilterOption {
  choice: Choice;
  count: number;
  /** Pages that have not been fetched may hold more. */
  orMore: boolean;
}

export interface FilteredNearby {
  query: NearbyListQuery;
  list: NearbyList | undefined;
  /** Empty while there are too few pulses to need filters. */
  options: FilterOption[];
  chosen: Choice;
  choose: (choice: Choice) => void;
}

/**
 * The nearby list under the chosen filter. A list that the phone holds whole is filtered there, at
 * once and offline too. Only a longer one is filtered by the server.
 */
export function useFilteredNearby(position: Position | null): FilteredNearby {
  const now = useNow(MINUTE_MS);
  const joinedIds = useChatState(useShallow(state => Object.keys(state.conversations)));
  const [wanted, choose] = useState<Choice>('all');
  const all = useNearby(position);
  const pulses = all.data?.pulses ?? [];
  const offered = pulses.length >= limits.pulse.filtersFrom;
  const chosen = offered ? wanted : 'all';
  const serverFilter = all.hasNextPage && chosen !== 'all' ? chosen : undefined;
  // While unused it has no position, so it asks nothing, and keeps off the whole list's key.
  const filtered = useNearby(serverFilter ? position : null, serverFilter ?? 'busy');

  const queryFor = (choice: Choice): NearbyListQuery => (choice === serverFilter ? filtered : all);

  function pulsesFor(choice: Choice): NearbyPulse[] {
    return (queryFor(choice).data?.pulses ?? []).filter(
      ({ id, activity }) =>
        choice === 'all' || passesFilter(choice, { activity, joined: joinedIds.includes(id) }, now)
    );
  }

  function optionFor(choice: Choice): FilterOption {
    const { data, hasNextPage } = queryFor(choice);
    return { choice, count: pulsesFor(choice).length, orMore: hasNextPage || !data };
  }

  const query = queryFor(chosen);
  return {
    query,
    list: query.data && { ...query.data, pulses: pulsesFor(chosen) },
    options: offered ? (['all', ...NEARBY_FILTERS] as const).map(optionFor) : [],
    chosen,
    choose,
  };
}

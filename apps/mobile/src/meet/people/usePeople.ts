import {
  haversineM,
  limits,
  meetEndpoints,
  SECOND_MS,
  type MeetCard,
  type Position,
} from '@hereabouts/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { useForeground } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { meetKeys } from '../queries';

const REFRESH_MS = 30 * SECOND_MS;
/** Far enough that a wavering fix on the edge of a cell does not use up the hour's changes. */
const MOVE_M = limits.meet.cellM / 2;

export interface People {
  cards: MeetCard[];
  /** Why my card could not come along. The cards are then those around where it was. */
  stuck?: unknown;
}

function hasLeft(from: Position | null, position: Position): boolean {
  return from === null || haversineM(from, position) >= MOVE_M;
}

/** The cards around my own, which follows me for as long as they are on screen. */
export function usePeople({ lat, lng }: Position): UseQueryResult<People> {
  const { api, queryClient } = useServices();
  const inFront = useForeground();
  const placedAt = useRef<Position | null>(null);

  async function takeCardAlong(): Promise<unknown> {
    if (!hasLeft(placedAt.current, { lat, lng })) return undefined;
    try {
      await api.call(meetEndpoints.move, { body: { lat, lng } });
      placedAt.current = { lat, lng };
      return undefined;
    } catch (error) {
      if (hasErrorCode(error, 'cell_limit')) return error;
      throw error;
    }
  }

  const query = useQuery({
    queryKey: meetKeys.people,
    async queryFn(): Promise<People> {
      const stuck = await takeCardAlong();
      return { cards: (await api.call(meetEndpoints.people)).items, stuck };
    },
    enabled: useIsFocused() && inFront,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: REFRESH_MS,
    meta: { live: true },
  });

  const askedAt = useRef({ lat, lng });
  useEffect(() => {
    if (!hasLeft(askedAt.current, { lat, lng })) return;
    askedAt.current = { lat, lng };
    void queryClient.invalidateQueries({ queryKey: meetKeys.people });
  }, [lat, lng, queryClient]);

  return query;
}

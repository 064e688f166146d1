import { SECOND_MS, type EndpointResponse } from '@hereabouts/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { townEndpoints } from '../../town/endpoints';
import { devApi } from '../devApi';

type TownStatus = EndpointResponse<typeof townEndpoints.status> & { now: number };

export function useTownStatus(): UseQueryResult<TownStatus> {
  return useQuery({
    queryKey: ['town'],
    refetchInterval: 5 * SECOND_MS,
    retry: false,
    async queryFn() {
      const status = await devApi.call(townEndpoints.status);
      return { ...status, now: Date.now() + status.clockOffsetMs };
    },
  });
}

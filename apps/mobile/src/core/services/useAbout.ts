import { HOUR_MS, serviceEndpoints, type EndpointResponse } from '@hereabouts/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from './services';

/** What this server offers, and who runs it. */
export function useAbout(): UseQueryResult<EndpointResponse<typeof serviceEndpoints.about>> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['about'],
    queryFn: () => api.call(serviceEndpoints.about),
    staleTime: HOUR_MS,
    gcTime: Infinity,
    meta: { persist: 'about' },
  });
}

import { cleanLine, contactEndpoints, peopleEndpoints, type Profile } from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounced } from '../core/services/hooks';
import { useServices } from '../core/services/services';

/** Every query under this key holds profiles, which say who is a contact. */
export const PEOPLE_KEY = ['people'];

export function useContacts(): UseQueryResult<Profile[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...PEOPLE_KEY, 'contacts'],
    queryFn: async () => (await api.call(contactEndpoints.list)).items,
    gcTime: Infinity,
    meta: { persist: 'contacts' },
  });
}

export function useProfile(id: string): UseQueryResult<Profile> {
  const { api } = useServices();
  const contact = useContacts().data?.find(profile => profile.id === id);
  return useQuery({
    placeholderData: contact,
    queryKey: [...PEOPLE_KEY, 'profile', id],
    queryFn: () => api.call(peopleEndpoints.get, { params: { id } }),
  });
}

/** Members by name or number. It waits for a pause in typing. */
export function useMemberSearch(text: string): UseQueryResult<Profile[]> {
  const { api } = useServices();
  const q = cleanLine(text);
  const settled = useDebounced(q) === q;
  return useQuery({
    queryKey: [...PEOPLE_KEY, 'search', q],
    queryFn: async ({ signal }) =>
      (await api.call(peopleEndpoints.search, { query: { q } }, { signal })).items,
    enabled: q !== '' && settled,
  });
}

export function useSetContact(id: string): UseMutationResult<void, Error, boolean> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (isContact: boolean) =>
      api.call(isContact ? contactEndpoints.add : contactEndpoints.remove, { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PEOPLE_KEY }),
  });
}

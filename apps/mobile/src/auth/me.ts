import { meEndpoints, type Me, type MeUpdate } from '@hereabouts/contracts';
import {
  useMutation,
  useMutationState,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useMemo } from 'react';
import type { Api } from '../api/client';
import { together, type Unsubscribe } from '../api/signal';
import { observeQuery, replaceAnswer } from '../core/queries/queryClient';
import { useServices, type Services } from '../core/services/services';
import { useProvided } from '../core/services/useProvided';

const ME_KEY = ['me'];
const UPDATE_KEY = ['me', 'update'];

type ChangeOptions = Pick<UseMutationOptions, 'meta' | 'mutationKey'>;

export const MeContext = createContext<Me | null>(null);

/** My account, including changes that are still being saved. */
export function useMe(): Me {
  return useProvided(MeContext);
}

function meQuery({ api }: Services): UseQueryOptions<Me> {
  return {
    queryKey: ME_KEY,
    queryFn: ({ signal }) => api.call(meEndpoints.get, {}, { signal }),
    gcTime: Infinity,
    meta: { persist: 'me', live: true },
  };
}

export function useMeQuery(): UseQueryResult<Me> {
  return useQuery(meQuery(useServices()));
}

/** Keeps my account up to date, and tells it as soon as it is known and after each change. */
export function followMe(services: Services, listener: (me: Me) => void): Unsubscribe {
  const { socket, queryClient } = services;
  return together([
    socket.on('me.updated', ({ me }) => replaceAnswer(queryClient, ME_KEY, me)),
    observeQuery(queryClient, meQuery(services), listener),
  ]);
}

/** A switch moves at once this way, and moves back by itself if saving fails. */
export function useWithPendingUpdates(saved: Me | undefined): Me | undefined {
  const pending = useMutationState({
    filters: { mutationKey: UPDATE_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as MeUpdate,
  });
  return useMemo(
    // A name counts only once accepted, because having one ends sign-up.
    () => saved && (Object.assign({}, saved, ...pending, { displayName: saved.displayName }) as Me),
    [saved, pending]
  );
}

/** Any request that answers with my changed account. They run one at a time, in order. */
export function useMeChange<Input = void>(
  request: (api: Api, input: Input) => Promise<Me>,
  options?: ChangeOptions
): UseMutationResult<Me, Error, Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    ...options,
    scope: { id: 'me' },
    mutationFn: (input: Input) => request(api, input),
    onSuccess: me => replaceAnswer(queryClient, ME_KEY, me),
  });
}

export function useUpdateMe(options?: ChangeOptions): UseMutationResult<Me, Error, MeUpdate> {
  return useMeChange((api, body: MeUpdate) => api.call(meEndpoints.update, { body }), {
    ...options,
    mutationKey: UPDATE_KEY,
  });
}

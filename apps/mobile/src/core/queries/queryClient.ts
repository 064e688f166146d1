import { SECOND_MS } from '@hereabouts/contracts';
import {
  matchQuery,
  MutationCache,
  QueryClient,
  QueryObserver,
  replaceEqualDeep,
  type QueryFilters,
  type QueryKey,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { ApiError } from '../../api/ApiError';
import type { Unsubscribe } from '../../api/signal';
import type { storedQueries } from './storedQueries';

const QUERY_RETRIES = 1;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keep the answer on the phone, for the next start. Set `gcTime: Infinity` with it. */
      persist?: keyof typeof storedQueries;
      /** Socket events keep it fresh, so fetch it again whenever some may have been missed. */
      live?: boolean;
    };
    mutationMeta: {
      /** The screen shows the failure itself, so no toast is raised. */
      inlineError?: boolean;
    };
  }
}

/** Takes the server's latest word, which an answer that is still on its way must not undo. */
export function replaceAnswer(queryClient: QueryClient, queryKey: QueryKey, data: unknown): void {
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

/**
 * Applies news to a held answer. An answer that is on its way may be older than the news, so
 * `change` is applied to that as well, and must be safe to repeat.
 */
export function patchAnswer<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  change: (held: Data) => Data
): void {
  function apply(): void {
    const held = queryClient.getQueryState<Data>(queryKey);
    if (held?.data === undefined) return;
    const changed = replaceEqualDeep(held.data, change(held.data));
    if (changed === held.data) return;
    queryClient.setQueryData(queryKey, changed);
    // One piece of news does not make up for others that were missed.
    if (held.isInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
  apply();
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
}

/** `useQuery` without a component: keeps the answer fresh, and tells the held one and each new one. */
export function observeQuery<Data>(
  queryClient: QueryClient,
  options: QueryObserverOptions<Data>,
  listener: (data: Data) => void
): Unsubscribe {
  const observer = new QueryObserver(queryClient, { ...options, notifyOnChangeProps: ['data'] });
  const tell = ({ data }: { data?: Data }): unknown => data !== undefined && listener(data);
  tell(observer.getCurrentResult());
  return observer.subscribe(tell);
}

/** Tells each time that a matching answer arrives or is removed. It fetches nothing itself. */
export function onAnswersChanged(
  queryClient: QueryClient,
  filters: QueryFilters,
  listener: () => void
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    const changed =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed && matchQuery(filters, event.query)) listener();
  });
}

export function createQueryClient(showError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.inlineError) showError(error);
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: 15 * SECOND_MS,
        retry: (failures, error) =>
          failures < QUERY_RETRIES && error instanceof ApiError && error.transient,
      },
      // Offline, an action fails at once instead of happening unexpectedly much later.
      mutations: { networkMode: 'always' },
    },
  });
}

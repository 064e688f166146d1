import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import type { Storage } from './storage';

const KEY = 'queries';

// A query saved in the middle of a refresh, or after a failed one, comes back as plain data.
const storedQuerySchema = z
  .looseObject({
    queryKey: z.array(z.unknown()),
    queryHash: z.string(),
    state: z.looseObject({ data: z.unknown(), dataUpdatedAt: z.number() }),
  })
  .transform(query => {
    const state = { ...query.state, status: 'success', error: null, isInvalidated: true };
    return { ...query, state } as unknown as DehydratedState['queries'][number];
  });

const storedClientSchema = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({ mutations: z.tuple([]), queries: z.array(storedQuerySchema) }),
});

/** Restores the queries marked `persist`, and saves them whenever one changes. */
export async function persistQueries(queryClient: QueryClient, storage: Storage): Promise<void> {
  const persister: Persister = {
    // They are only copies of what the server holds: a full disk loses nothing.
    persistClient: client => storage.write(KEY, client).catch(() => undefined),
    restoreClient: () => storage.read(KEY, storedClientSchema),
    removeClient: () => storage.remove(KEY),
  };

  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });

  queryClient.getQueryCache().subscribe(event => {
    const changed =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (!changed || !event.query.meta?.persist) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) => !!meta?.persist && state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    });
  });
}

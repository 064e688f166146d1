import { hashKey, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import type { Storage, StoredItem } from '../storage/storage';
import { conversationKey } from './conversationKey';
import { onAnswersChanged } from './queryClient';
import { storedQueries } from './storedQueries';

const storedQuerySchema = z.looseObject({
  queryKey: z.array(z.unknown()),
  meta: z.looseObject({ persist: z.object(storedQueries).keyof() }),
  state: z.looseObject({ data: z.unknown(), dataUpdatedAt: z.number() }),
});

/** An answer that another version of the app stored in another shape is left to be fetched again. */
function revive(stored: unknown): DehydratedState['queries'] {
  const query = storedQuerySchema.safeParse(stored).data;
  const data = query && storedQueries[query.meta.persist].safeParse(query.state.data).data;
  if (!data) return [];
  // A query saved in the middle of a refresh, or after a failed one, comes back as plain data.
  const state = { ...query.state, data, status: 'success', error: null, isInvalidated: true };
  return [
    { ...query, state, queryHash: hashKey(query.queryKey) },
  ] as unknown as DehydratedState['queries'];
}

const storedClientSchema = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({
    mutations: z.tuple([]),
    queries: z.array(z.unknown()).transform(queries => queries.flatMap(revive)),
  }),
});

/** Format 1 filed a conversation's polls and meet chat under their features. */
function underConversation(key: string[]): string[] {
  const [feature, second = '', third = ''] = key;
  if (feature === 'polls') return conversationKey(second, 'polls', ...key.slice(2));
  return feature === 'meet' ? conversationKey(third, 'meet') : key;
}

const fromFormat1 = z.looseObject({
  clientState: z.looseObject({
    queries: z.array(z.looseObject({ queryKey: z.array(z.string()).transform(underConversation) })),
  }),
});

const storedClient: StoredItem<PersistedClient> = {
  key: 'queries',
  schema: storedClientSchema,
  conversions: [fromFormat1],
};

/** Restores the queries marked `persist`, and saves them whenever one changes. */
export async function persistQueries(queryClient: QueryClient, storage: Storage): Promise<void> {
  const persister: Persister = {
    // They are only copies of what the server holds: a full disk loses nothing.
    persistClient: client => storage.write(storedClient, client).catch(() => undefined),
    restoreClient: () => storage.read(storedClient),
    removeClient: () => storage.remove(storedClient.key),
  };

  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });

  onAnswersChanged(queryClient, { predicate: ({ meta }) => !!meta?.persist }, () => {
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

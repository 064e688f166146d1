import {
  aiEndpoints,
  HOUR_MS,
  limits,
  SECOND_MS,
  type CatchUp,
  type CatchUpCard,
  type DraftRequest,
  type Drafts,
  type EndpointResponse,
  type PollOptionsRequest,
} from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ChatEvents } from '../chat/engine/sync';
import { conversationKey } from '../core/queries/conversationKey';
import { useServices } from '../core/services/services';

const suggestionsKey = (id: string): string[] => conversationKey(id, 'suggestions');
const CATCH_UP_KEY = ['ai', 'catchUp'];
const timeoutMs = limits.ai.waitMs;

/** From here on, a wait says that it is still going. */
export const SLOW_ANSWER_MS = 8 * SECOND_MS;

/** Each fetch spends one of my requests, so only a tap starts one, and its answer is kept. */
const ON_TAP_ONLY = {
  staleTime: Infinity,
  gcTime: HOUR_MS,
  retry: false,
  networkMode: 'always',
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
} as const;

/** A request for suggestions, and the state of the conversation when it was made. */
export interface SuggestionsAsked {
  body: DraftRequest;
  lastSeq: number;
  epoch: number;
}

/** Unmounting cancels a request that is under way. */
export function useSuggestionsQuery(asked: SuggestionsAsked): UseQueryResult<Drafts> {
  const { api } = useServices();
  const { body } = asked;
  return useQuery({
    ...ON_TAP_ONLY,
    queryKey: [...suggestionsKey(body.conversationId), asked],
    queryFn: ({ signal }) => api.call(aiEndpoints.drafts, { body }, { signal, timeoutMs }),
  });
}

/** `backlog` names what was unread, so that the same backlog is summarised once. */
export function useCatchUpQuery(backlog: string[], open: boolean): UseQueryResult<CatchUp> {
  const { api } = useServices();
  return useQuery({
    ...ON_TAP_ONLY,
    enabled: open,
    // Leaving the key on closing cancels a request that is under way.
    queryKey: [...CATCH_UP_KEY, open && backlog],
    queryFn: ({ signal }) => api.call(aiEndpoints.catchUp, { body: {} }, { signal, timeoutMs }),
  });
}

function replaceCard(
  client: QueryClient,
  conversationId: string,
  replace: (card: CatchUpCard) => CatchUpCard | CatchUpCard[]
): void {
  client.setQueriesData<CatchUp>(
    { queryKey: CATCH_UP_KEY },
    held =>
      held && {
        ...held,
        items: held.items.flatMap(card =>
          card.conversationId === conversationId ? replace(card) : card
        ),
      }
  );
}

export function useRetrySummary(conversationId: string): UseMutationResult<CatchUp, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.call(aiEndpoints.catchUp, { body: { conversationId } }, { timeoutMs }),
    onSuccess: ({ items }) => replaceCard(queryClient, conversationId, () => items),
    meta: { inlineError: true },
  });
}

export function usePollOptions(): UseMutationResult<string[], Error, PollOptionsRequest> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (body: PollOptionsRequest) =>
      (await api.call(aiEndpoints.pollOptions, { body }, { timeoutMs })).options,
    meta: { inlineError: true },
  });
}

export function useQuota(): UseQueryResult<EndpointResponse<typeof aiEndpoints.quota>> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['ai', 'quota'],
    queryFn: () => api.call(aiEndpoints.quota),
    staleTime: 0,
  });
}

export function forgetSummary(client: QueryClient, conversationId: string): void {
  replaceCard(client, conversationId, () => []);
}

type Retraction = ChatEvents['retracted'];

/** A summary may retell any message that it covers, so it has to be asked for again. */
function withoutRetracted(card: CatchUpCard, { seq }: Retraction): CatchUpCard {
  if (seq !== undefined && seq > card.throughSeq) return card;
  const stands = (item: { seq: number }): boolean => seq !== undefined && item.seq !== seq;
  const { questions, polls } = card;
  return {
    ...card,
    summary: null,
    questions: questions.filter(stands),
    polls: polls.filter(stands),
  };
}

export function forgetRetracted(client: QueryClient, retraction: Retraction): void {
  const { conversationId } = retraction;
  client.removeQueries({ queryKey: suggestionsKey(conversationId) });
  client.removeQueries({
    queryKey: CATCH_UP_KEY,
    type: 'inactive',
    predicate: ({ queryKey }) =>
      !!client
        .getQueryData<CatchUp>(queryKey)
        ?.items.some(card => card.conversationId === conversationId),
  });

  // An open sheet keeps its other cards. Its answer may still be on the way.
  const redact = (): void =>
    replaceCard(client, conversationId, card => withoutRetracted(card, retraction));
  redact();
  const underWay = { queryKey: CATCH_UP_KEY, exact: false, fetchStatus: 'fetching' } as const;
  void client.getQueryCache().find(underWay)?.promise?.then(redact, redact);
}

import { aiEndpoints, type CatchUp, type CatchUpCard } from '@hereabouts/contracts';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import type { ChatEvents } from '../../chat/engine/sync';
import { useServices, type Services } from '../../core/services/services';
import { MODEL_CALL, ON_TAP_ONLY } from '../queries';

const CATCH_UP_KEY = ['ai', 'catchUp'];

export interface ShownCard extends CatchUpCard {
  /** The id of the request that is writing its summary. */
  awaits?: string;
  /** Why the last such request failed. */
  error?: unknown;
}

type ShownCatchUp = Omit<CatchUp, 'items'> & { items: ShownCard[] };
type Retraction = ChatEvents['retracted'];

function updateCards(
  client: QueryClient,
  matches: (card: ShownCard) => boolean,
  update: (card: ShownCard) => ShownCard | ShownCard[]
): void {
  client.setQueriesData<ShownCatchUp>(
    { queryKey: CATCH_UP_KEY },
    held =>
      held && { ...held, items: held.items.flatMap(card => (matches(card) ? update(card) : card)) }
  );
}

/** Fills in the cards that await `requestId`: one by one from the socket, or else all at the end. */
async function summarise(
  { api, socket, queryClient }: Services,
  body: { requestId: string; conversationId?: string }
): Promise<void> {
  const awaiting = (card: ShownCard): boolean => card.awaits === body.requestId;
  const stopListening = socket.on('ai.summary', ({ requestId, card }) => {
    if (requestId !== body.requestId) return;
    const isIt = (held: ShownCard): boolean => held.conversationId === card.conversationId;
    updateCards(queryClient, awaiting, held => (isIt(held) ? card : held));
  });
  try {
    const { items } = await api.call(aiEndpoints.catchUp, { body }, MODEL_CALL);
    updateCards(queryClient, awaiting, held =>
      items.filter(card => card.conversationId === held.conversationId)
    );
  } catch (error) {
    updateCards(queryClient, awaiting, held => ({ ...held, awaits: undefined, error }));
  } finally {
    stopListening();
  }
}

/**
 * `backlog` names what was unread, so that the same backlog is summarised once. The summaries go
 * on while the sheet is closed, to be there when I come back from a question.
 */
export function useCatchUpQuery(backlog: string[], open: boolean): UseQueryResult<ShownCatchUp> {
  const services = useServices();
  return useQuery({
    ...ON_TAP_ONLY,
    enabled: open,
    queryKey: [...CATCH_UP_KEY, open && backlog],
    queryFn: async ({ signal }): Promise<ShownCatchUp> => {
      const waiting = await services.api.call(aiEndpoints.waiting, {}, { signal });
      const requestId = uuid();
      void summarise(services, { requestId });
      return { ...waiting, items: waiting.items.map(card => ({ ...card, awaits: requestId })) };
    },
  });
}

/** Asks again for one conversation's missing summary or, without one, for all that are missing. */
export function useRetrySummaries(): (conversationId?: string) => void {
  const services = useServices();
  return conversationId => {
    const requestId = uuid();
    updateCards(
      services.queryClient,
      card => card.summary === null && (!conversationId || card.conversationId === conversationId),
      card => ({ ...card, awaits: requestId, error: undefined })
    );
    void summarise(services, { requestId, conversationId });
  };
}

export function forgetSummary(client: QueryClient, conversationId: string): void {
  updateCards(
    client,
    card => card.conversationId === conversationId,
    () => []
  );
}

/** A summary may retell any message that it covers, so it has to be asked for again. */
function withoutRetracted(card: ShownCard, { seq }: Retraction): ShownCard {
  if (seq !== undefined && seq > card.throughSeq && !card.awaits) return card;
  const stands = (item: { seq: number }): boolean => seq !== undefined && item.seq !== seq;
  return {
    ...card,
    summary: null,
    awaits: undefined,
    questions: card.questions.filter(stands),
    polls: card.polls.filter(stands),
  };
}

export function redactCatchUp(client: QueryClient, retraction: Retraction): void {
  const isAffected = (card: ShownCard): boolean =>
    card.conversationId === retraction.conversationId;
  client.removeQueries({
    queryKey: CATCH_UP_KEY,
    type: 'inactive',
    predicate: ({ queryKey }) =>
      !!client.getQueryData<ShownCatchUp>(queryKey)?.items.some(isAffected),
  });

  // An open sheet keeps its other cards. They may still be on the way.
  const redact = (): void =>
    updateCards(client, isAffected, card => withoutRetracted(card, retraction));
  redact();
  const underWay = { queryKey: CATCH_UP_KEY, exact: false, fetchStatus: 'fetching' } as const;
  void client.getQueryCache().find(underWay)?.promise?.then(redact, redact);
}

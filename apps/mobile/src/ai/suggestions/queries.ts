import { aiEndpoints, type DraftRequest, type Drafts } from '@hereabouts/contracts';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { conversationKey } from '../../core/queries/conversationKey';
import { useServices } from '../../core/services/services';
import { MODEL_CALL, ON_TAP_ONLY } from '../queries';

const suggestionsKey = (id: string): string[] => conversationKey(id, 'suggestions');

/** A request for suggestions, and the state of the conversation when it was made. */
export interface SuggestionsAsked {
  body: DraftRequest;
  lastSeq: number;
  epoch: number;
}

interface Suggestions {
  /** While they are being fetched, those that are ready. */
  data: Drafts | undefined;
  error: Error | null;
  isFetching: boolean;
}

/** Unmounting cancels a request that is under way. */
export function useSuggestions(asked: SuggestionsAsked): Suggestions {
  const { api, socket } = useServices();
  const [early, setEarly] = useState<{ asked: SuggestionsAsked; ready: Drafts }>();
  const { data, error, isFetching } = useQuery({
    ...ON_TAP_ONLY,
    queryKey: [...suggestionsKey(asked.body.conversationId), asked],
    queryFn: ({ signal }) => {
      const body = { ...asked.body, requestId: uuid() };
      const stopListening = socket.on('ai.drafts', ready => {
        if (ready.requestId === body.requestId) setEarly({ asked, ready });
      });
      return api
        .call(aiEndpoints.drafts, { body }, { ...MODEL_CALL, signal })
        .finally(stopListening);
    },
  });
  const ready = isFetching && early?.asked === asked ? early.ready : undefined;
  return { data: data ?? ready, error, isFetching };
}

export function forgetSuggestions(client: QueryClient, conversationId: string): void {
  client.removeQueries({ queryKey: suggestionsKey(conversationId) });
}

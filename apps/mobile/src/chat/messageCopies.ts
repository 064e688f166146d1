import type { Message } from '@hereabouts/contracts';
import type { UseQueryOptions } from '@tanstack/react-query';
import { together, type Unsubscribe } from '../api/signal';
import { patchAnswer } from '../core/queries/queryClient';
import { withEditedQuote } from './engine/merge';
import { messageWithPeople } from './engine/peopleUpdates';
import type { ChatServices } from './start';

/** Keeps lists that hold copies of messages, such as pins, true to them without fetching. */
export function followMessageCopies<Copy extends { message: Message }>(
  services: ChatServices,
  queryOf: (services: ChatServices, conversationId: string) => UseQueryOptions<Copy[]>
): Unsubscribe {
  const { chat, socket, queryClient } = services;

  /** Drops a list that may hold something deleted, and fetches it while there is a signal. */
  function replace(conversationId: string): void {
    const query = queryOf(services, conversationId);
    if (!queryClient.getQueryState(query.queryKey)) return;
    // One on screen is fetched again by the resync that comes with a block or a lost signal.
    queryClient.removeQueries({ queryKey: query.queryKey, type: 'inactive' });
    void queryClient.prefetchQuery(query);
  }

  function rewrite(conversationId: string, change: (held: Message) => Message | null): void {
    patchAnswer<Copy[]>(queryClient, queryOf(services, conversationId).queryKey, copies =>
      copies.flatMap(copy => {
        const message = change(copy.message);
        return message ? { ...copy, message } : [];
      })
    );
  }

  return together([
    chat.events.retracted.subscribe(({ conversationId, seq, onlyNames }) => {
      if (onlyNames) return;
      if (!seq) return replace(conversationId);
      rewrite(conversationId, held => {
        if (held.seq === seq) return null;
        return held.quote?.seq === seq ? { ...held, quote: { seq } } : held;
      });
    }),
    chat.events.edited.subscribe(edited =>
      rewrite(edited.conversationId, held =>
        held.seq === edited.seq ? edited : withEditedQuote(held, edited)
      )
    ),
    socket.on('people.updated', update =>
      rewrite(update.conversationId, held => messageWithPeople(held, update))
    ),
  ]);
}

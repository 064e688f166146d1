import type { Message } from '@hereabouts/contracts';
import type { QueryKey } from '@tanstack/react-query';
import { together, type Unsubscribe } from '../api/signal';
import { patchAnswer } from '../core/queries/queryClient';
import { withEditedQuote } from './engine/merge';
import { messageWithPeople } from './engine/peopleUpdates';
import type { ChatServices } from './start';

interface Copy {
  message: Message;
}

/** Keeps lists that hold copies of messages, such as pins, true to them without fetching. */
export function followMessageCopies(
  { chat, socket, queryClient }: ChatServices,
  keyOf: (conversationId: string) => QueryKey
): Unsubscribe {
  function rewrite(conversationId: string, change: (held: Message) => Message | null): void {
    patchAnswer<Copy[]>(queryClient, keyOf(conversationId), copies =>
      copies.flatMap(copy => {
        const message = change(copy.message);
        return message ? { ...copy, message } : [];
      })
    );
  }

  return together([
    chat.events.retracted.subscribe(({ conversationId, seq, onlyNames }) => {
      if (onlyNames) return;
      // A list on screen is fetched again by the resync that comes with a block or a lost signal.
      if (!seq)
        return queryClient.removeQueries({ queryKey: keyOf(conversationId), type: 'inactive' });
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

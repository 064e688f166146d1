import { together, type Unsubscribe } from '../api/signal';
import type { ChatEvents } from '../chat/engine/sync';
import type { ChatServices } from '../chat/start';
import { forgetSummary, redactCatchUp } from './catchUp/queries';
import { forgetSuggestions } from './suggestions/queries';

/** Suggestions and summaries go when their conversation does, or when a message of it changes. */
export function startAi({ chat, queryClient }: ChatServices): Unsubscribe {
  function forgetChanged(changed: ChatEvents['retracted']): void {
    forgetSuggestions(queryClient, changed.conversationId);
    redactCatchUp(queryClient, changed);
  }

  return together([
    chat.events.erased.subscribe(({ conversationId }) =>
      forgetSummary(queryClient, conversationId)
    ),
    chat.events.retracted.subscribe(forgetChanged),
    chat.events.edited.subscribe(forgetChanged),
  ]);
}

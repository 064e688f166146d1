import { together, type Unsubscribe } from '../api/signal';
import type { ChatServices } from '../chat/start';
import { forgetSummary, redactCatchUp } from './catchUp/queries';
import { forgetSuggestions } from './suggestions/queries';

/** Suggestions and summaries go when their conversation does, or a message of it. */
export function startAi({ chat, queryClient }: ChatServices): Unsubscribe {
  return together([
    chat.events.erased.subscribe(({ conversationId }) =>
      forgetSummary(queryClient, conversationId)
    ),
    chat.events.retracted.subscribe(retraction => {
      forgetSuggestions(queryClient, retraction.conversationId);
      redactCatchUp(queryClient, retraction);
    }),
    chat.events.edited.subscribe(message => redactCatchUp(queryClient, message)),
  ]);
}

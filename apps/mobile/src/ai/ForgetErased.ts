import { useChatEvent } from '../chat/hooks';
import { useServices } from '../core/services/services';
import { forgetConversation } from './queries';

/** Suggestions and summaries go when their conversation does. */
export function ForgetErased(): null {
  const { queryClient } = useServices();
  useChatEvent('erased', ({ conversationId }) => forgetConversation(queryClient, conversationId));
  return null;
}

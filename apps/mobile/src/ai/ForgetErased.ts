import { useChatEvent } from '../chat/hooks';
import { useServices } from '../core/services/services';
import { forgetConversation, forgetRetracted } from './queries';

/** Suggestions and summaries go when their conversation does, or a message of it. */
export function ForgetErased(): null {
  const { queryClient } = useServices();
  useChatEvent('erased', ({ conversationId }) => forgetConversation(queryClient, conversationId));
  useChatEvent('retracted', retraction => forgetRetracted(queryClient, retraction));
  return null;
}

import type { Conversation } from '@hereabouts/contracts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useConversations } from '../chat/hooks';
import { showError } from '../core/feedback/toast';
import { useStartConversation } from './requests';

interface DirectChatOpener {
  /** Replaces this screen with the chat. One that exists already opens offline too. */
  open: (userId: string) => void;
  /** The person whose chat is being started. */
  opening: string | undefined;
}

export function useOpenDirectChat(): DirectChatOpener {
  const navigation = useNavigation();
  const conversations = useConversations();
  const start = useStartConversation();

  function show({ id }: Conversation): void {
    navigation.dispatch(StackActions.replace('Conversation', { conversationId: id }));
  }

  return {
    opening: start.isPending ? start.variables.userIds[0] : undefined,
    open(userId) {
      const known = conversations.find(
        ({ kind, peer }) => kind === 'direct' && peer?.userId === userId
      );
      if (known) show(known);
      else start.mutate({ userIds: [userId] }, { onSuccess: show, onError: showError });
    },
  };
}

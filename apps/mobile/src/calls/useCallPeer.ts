import { kindPolicies, type CallMedia } from '@hereabouts/contracts';
import { useChatState } from '../chat/hooks';
import { useBlockOn } from '../people/blocks';
import { useCalls } from './CallContext';

/** The way to call the other person in a conversation, if there is one who can be called. */
export function useCallPeer(conversationId: string): ((media: CallMedia) => void) | undefined {
  const { dial } = useCalls();
  const peer = useChatState(({ conversations }) => {
    const conversation = conversations[conversationId];
    return conversation && kindPolicies[conversation.kind].allowsCalls ? conversation.peer : null;
  });
  const block = useBlockOn(peer?.id);
  if (peer?.kind !== 'named' || block) return undefined;
  return media => dial({ conversationId, peer, media });
}

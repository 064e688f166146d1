import { conversationEndpoints, type Conversation } from '@hereabouts/contracts';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../core/services/services';
import { useChat } from './ChatContext';

interface Mute {
  muted: boolean;
  setMuted: (muted: boolean) => void;
}

export function useMute(conversation: Conversation): Mute {
  const { api } = useServices();
  const chat = useChat();
  const { mutate, isPending, variables } = useMutation({
    scope: { id: `mute:${conversation.id}` },
    mutationFn: (muted: boolean) =>
      api.call(conversationEndpoints.mute, { params: { id: conversation.id }, body: { muted } }),
    onSuccess: changed => chat.adopt(changed),
  });
  return { muted: isPending ? variables : conversation.muted, setMuted: muted => mutate(muted) };
}

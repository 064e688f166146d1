import { messageEndpoints, REACTIONS, type Message } from '@hereabouts/contracts';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../core/services';
import { useChat } from '../ChatContext';

export function myReaction({ reactions }: Message): string | undefined {
  return reactions?.find(({ mine }) => mine)?.emoji;
}

/** Choosing the emoji that is mine already takes it back. */
export function useReact(message: Message): (emoji: string) => void {
  const { api } = useServices();
  const chat = useChat();
  const params = { id: message.conversationId, seq: message.seq };
  return useMutation({
    mutationFn(chosen: string) {
      const emoji = REACTIONS.find(known => known === chosen && known !== myReaction(message));
      return api.call(messageEndpoints.react, { params, body: { emoji: emoji ?? null } });
    },
    onSuccess: changed => chat.receive(changed),
  }).mutate;
}

import { foldEndpoints, type Message } from '@hereabouts/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../core/services/services';
import { useChat } from '../ChatContext';

/** As a host, unfolds a message for everyone. */
export function useRestore(meta?: { inlineError: true }): UseMutationResult<void, Error, Message> {
  const { api } = useServices();
  const chat = useChat();
  return useMutation({
    async mutationFn({ conversationId: id, seq }: Message) {
      chat.receive(await api.call(foldEndpoints.restore, { params: { id, seq } }));
    },
    meta,
  });
}

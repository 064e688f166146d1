import { messageEndpoints, REACTIONS, type Message } from '@hereabouts/contracts';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../core/services/services';
import { useChat } from '../ChatContext';
import type { MessageWindow } from '../engine/state';
import { myReaction, withMyReaction } from './myReaction';

interface Choice {
  seq: number;
  emoji: (typeof REACTIONS)[number] | null;
}

const keyOf = (conversationId: string): string[] => ['react', conversationId];

/** Choosing the emoji that is mine already takes it back. */
export function useReact(message: Message): (emoji: string) => void {
  const { api } = useServices();
  const chat = useChat();
  const id = message.conversationId;
  const { mutate } = useMutation({
    mutationKey: keyOf(id),
    scope: { id: keyOf(id).join() },
    mutationFn: ({ seq, emoji }: Choice) =>
      api.call(messageEndpoints.react, { params: { id, seq }, body: { emoji } }),
    onSuccess: changed => chat.receive(changed),
  });
  return chosen => {
    const emoji = REACTIONS.find(known => known === chosen && known !== myReaction(message));
    mutate({ seq: message.seq, emoji: emoji ?? null });
  };
}

/** A reaction shows at once this way, and goes by itself if saving fails. */
export function useWithPendingReactions(
  id: string,
  shown: MessageWindow | undefined
): MessageWindow | undefined {
  const pending = useMutationState({
    filters: { mutationKey: keyOf(id), status: 'pending' },
    select: mutation => mutation.state.variables as Choice,
  });
  return useMemo(() => {
    if (!shown || pending.length === 0) return shown;
    const messages = shown.messages.map(message => {
      const choice = pending.findLast(({ seq }) => seq === message.seq);
      return choice && !message.deleted ? withMyReaction(message, choice.emoji) : message;
    });
    return { ...shown, messages };
  }, [shown, pending]);
}

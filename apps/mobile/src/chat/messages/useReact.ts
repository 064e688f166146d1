import { REACTIONS, type Message } from '@hereabouts/contracts';
import { useMemo } from 'react';
import { useChat } from '../ChatContext';
import type { MessageWindow } from '../engine/state';
import { useChatState } from '../hooks';
import { myReaction, withMyReaction } from './myReaction';

/** Choosing the emoji that is mine already takes it back. */
export function useReact(message: Message): (emoji: string) => void {
  const { changes } = useChat();
  const { conversationId, seq } = message;
  return chosen => {
    const emoji = REACTIONS.find(known => known === chosen && known !== myReaction(message));
    changes.add({ kind: 'reaction', conversationId, seq, emoji: emoji ?? null });
  };
}

/** A reaction shows at once this way, and goes by itself if it is refused. */
export function useWithPendingReactions(
  id: string,
  shown: MessageWindow | undefined
): MessageWindow | undefined {
  const changes = useChatState(state => state.changes);
  return useMemo(() => {
    const pending = changes.flatMap(change =>
      change.kind === 'reaction' && change.conversationId === id ? change : []
    );
    if (!shown || pending.length === 0) return shown;
    const messages = shown.messages.map(message => {
      const choice = pending.findLast(({ seq }) => seq === message.seq);
      return choice && !message.deleted ? withMyReaction(message, choice.emoji) : message;
    });
    return { ...shown, messages };
  }, [id, shown, changes]);
}

import { REACTIONS, type Message } from '@hereabouts/contracts';
import { useChat } from '../ChatContext';
import { myReaction } from './myReaction';

/** Choosing the emoji that is mine already takes it back. */
export function useReact(message: Message): (emoji: string) => void {
  const { changes } = useChat();
  const { conversationId, seq } = message;
  return chosen => {
    const emoji = REACTIONS.find(known => known === chosen && known !== myReaction(message));
    changes.add({ kind: 'reaction', conversationId, seq, emoji: emoji ?? null });
  };
}

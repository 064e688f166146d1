import type { Conversation } from '@hereabouts/contracts';
import { ownText } from '../engine/drafts';
import type { ChatState } from '../engine/state';

export type ListItem = { id: string } & (
  | { kind: 'conversation'; conversation: Conversation; activeAt: number }
  /** Text of mine that was never sent, to a conversation that is no longer on this phone. */
  | { kind: 'stranded'; text: string }
);

export type ListSources = Pick<ChatState, 'listed' | 'conversations' | 'outbox' | 'drafts'>;

export function strandedItems({ listed, conversations, outbox, drafts }: ListSources): ListItem[] {
  if (!listed) return [];
  const texts = new Map([
    ...Object.entries(drafts).map(([id, draft]) => [id, ownText(draft)] as const),
    ...outbox.map(({ conversationId, text }) => [conversationId, text] as const),
  ]);
  return [...texts].flatMap(([id, text]) =>
    text && !conversations[id] ? { kind: 'stranded', id, text } : []
  );
}

/** The rows of Chats: stranded text, then conversations by their latest message, sent or not. */
export function listItems(sources: ListSources): ListItem[] {
  const queuedAt = new Map(sources.outbox.map(item => [item.conversationId, item.queuedAt]));
  const conversations = Object.values(sources.conversations).map(conversation => {
    const { id, lastMessageAt } = conversation;
    const activeAt = Math.max(Date.parse(lastMessageAt), queuedAt.get(id) ?? 0);
    return { kind: 'conversation', id, conversation, activeAt } as const;
  });
  return [...strandedItems(sources), ...conversations.sort((a, b) => b.activeAt - a.activeAt)];
}

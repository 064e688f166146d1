import { alertLevelOf, type Conversation } from '@hereabouts/contracts';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useChat } from './ChatContext';
import { latestFirst, type ChatState } from './engine/state';
import type { ChatEvents } from './engine/sync';
import { isArchived } from './list/arrangement';

export function useChatState<Selected>(select: (state: ChatState) => Selected): Selected {
  return useStore(useChat().view, select);
}

/** Latest first. */
export function useConversations(): readonly Conversation[] {
  return latestFirst(useChatState(state => state.conversations));
}

export function useConversation(id: string): Conversation | undefined {
  return useChatState(state => state.conversations[id]);
}

function alertingCount(conversation: Conversation): number {
  const counts = { all: conversation.unreadCount, mentions: conversation.mentionCount, none: 0 };
  return Math.max(counts[alertLevelOf(conversation)], conversation.markedUnread ? 1 : 0);
}

/** The unread messages that I would be alerted to. A chat marked unread counts as one. */
export function useUnreadTotal(): number {
  return useChatState(({ conversations }) =>
    Object.values(conversations).reduce(
      (total, conversation) => total + (isArchived(conversation) ? 0 : alertingCount(conversation)),
      0
    )
  );
}

export function useChatEvent<Name extends keyof ChatEvents>(
  name: Name,
  handler: (event: ChatEvents[Name]) => void
): void {
  const signal = useChat().events[name];
  const onEvent = useEffectEvent(handler);
  useEffect(() => signal.subscribe(event => onEvent(event)), [signal]);
}

import { createContext } from 'react';
import { useProvided } from '../core/services/useProvided';
import type { Chat } from './engine/chat';

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  return useProvided(ChatContext);
}

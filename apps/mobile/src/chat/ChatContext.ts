import { createContext, useContext, type Context } from 'react';
import type { Chat } from './engine/chat';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('This part of a conversation was rendered outside its provider');
  return value;
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  return useProvided(ChatContext);
}

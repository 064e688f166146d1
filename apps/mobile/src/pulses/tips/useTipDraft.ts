import { useSyncExternalStore } from 'react';
import { useChat } from '../../chat/ChatContext';

/** Whether what is being written will become a tip. It is kept with the draft, and so outlasts the screen. */
export function useTipDraft(
  conversationId: string
): [asTip: boolean, setAsTip: (asTip: boolean) => void] {
  const { drafts } = useChat();
  return [
    useSyncExternalStore(drafts.subscribe, () => !!drafts.get(conversationId).asTip),
    asTip => drafts.set(conversationId, { ...drafts.get(conversationId), asTip }),
  ];
}

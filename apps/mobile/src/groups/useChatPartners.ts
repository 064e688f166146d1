import type { Profile } from '@hereabouts/contracts';
import { useState } from 'react';
import { useConversations } from '../chat/hooks';

/** The people I have direct chats with, latest first. New messages do not reorder them. */
export function useChatPartners(): Profile[] {
  const conversations = useConversations();
  const [partners] = useState(() =>
    conversations.flatMap(({ kind, peer }): Profile[] => {
      if (kind !== 'direct' || !peer?.userId) return [];
      const { userId: id, name: displayName, avatarUrl = null } = peer;
      return [{ id, displayName, avatarUrl, isContact: false }];
    })
  );
  return partners;
}

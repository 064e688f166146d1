import type { ConversationKind, Message } from '@hereabouts/contracts';
import { createContext } from 'react';
import { useProvided } from '../../core/services/useProvided';

/** What all rows share. It must not change with each message, or every row would be redrawn. */
export interface RowSetting {
  kind: ConversationKind;
  closed: boolean;
  /** I have yet to accept the conversation, so its links stay closed. */
  isRequest: boolean;
  myId: string;
  openMenu: (message: Message) => void;
  goTo: (seq: number) => void;
}

export const RowContext = createContext<RowSetting | null>(null);

export function useRowSetting(): RowSetting {
  return useProvided(RowContext);
}

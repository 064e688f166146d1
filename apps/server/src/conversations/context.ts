import type { ConversationOutline, OpenPoll } from '@hereabouts/contracts';

/** Something that another feature knows about a conversation, and that the viewer may see. */
export interface ContextNote {
  conversationId: string;
  /** A short English sentence. */
  fact: string;
  /** The account whose words these are. The note is dropped if there is a block either way. */
  authorId?: string;
  openPoll?: OpenPoll;
}

export type ContextSource = (
  viewerId: string,
  conversations: ConversationOutline[]
) => Promise<ContextNote[]>;

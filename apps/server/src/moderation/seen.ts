import type {
  CardDetails,
  ConversationKind,
  Message,
  Person,
  PollOutline,
} from '@hereabouts/contracts';

export interface CopiedMessage extends Pick<Message, 'seq' | 'createdAt' | 'text' | 'deleted'> {
  from: string;
  /** What it said before each edit, oldest first. */
  earlierTexts?: string[];
  photoId?: string;
  /** Its question is the `text`. */
  poll?: PollOutline | null;
}

/** What a reporter saw. Each kind of target fills its own fields. Stored, so only add to it. */
export interface Seen extends Partial<CardDetails> {
  /** A reported person's, or that on a card or wave. */
  name?: string;
  /** How the accused was shown, which a pulse's creator was not. Release 1.0.0 did not store it. */
  shownAs?: Person['kind'];
  /** Where a reported person's `messages` were copied from. */
  conversationId?: string;
  kind?: ConversationKind;
  title?: string | null;
  /** A pulse's. */
  description?: string | null;
  /** Oldest first. A reported message is the last. */
  messages?: CopiedMessage[];
  /** A wave's. */
  opener?: string;
}

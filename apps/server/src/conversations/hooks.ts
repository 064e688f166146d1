import type { Tx } from '../db/database';
import { Hook } from '../platform/hook';
import type { ConversationRow, MessageRow } from './entities';

/** Each runs inside the transaction that holds the conversation's lock. */
export class ConversationHooks {
  /** New messages, participants or deadlines. This one is on the send path: make no query in it. */
  readonly changed = new Hook<{ tx: Tx; conversations: ConversationRow[] }>();
  /** They faded or were ended. */
  readonly closed = new Hook<{ tx: Tx; conversations: ConversationRow[] }>();
  /** Someone left or, with `removedBy`, was removed. */
  readonly left = new Hook<{
    tx: Tx;
    conversations: ConversationRow[];
    userId: string;
    removedBy?: string;
  }>();
  /** `message` is the row as it was before it became a tombstone. */
  readonly messageDeleted = new Hook<{
    tx: Tx;
    conversation: ConversationRow;
    message: MessageRow;
  }>();
}

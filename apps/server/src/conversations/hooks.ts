import type { AfterCommit, Tx } from '../db/transaction';
import { Hook } from '../platform/hook';
import type { ConversationRow, MessageRow } from './entities';

/** Each runs before the commit, inside the transaction that holds the conversation's lock. */
export class ConversationHooks {
  /** New messages, participants or deadlines. It is on the send path, so it can make no query. */
  readonly changed = new Hook<{ tx: AfterCommit; conversations: ConversationRow[] }>();
  /** They faded or were ended. */
  readonly closed = new Hook<{ tx: Tx; conversations: ConversationRow[] }>();
  /** Their last rows are about to be deleted. */
  readonly purged = new Hook<{ tx: Tx; ids: string[] }>();
  /** It runs before any event that tells of it is queued. */
  readonly joinedOrLeft = new Hook<{ tx: AfterCommit; userIds: string[] }>();
  /** Someone left or, with `removedBy`, was removed. */
  readonly left = new Hook<{
    tx: Tx;
    conversations: ConversationRow[];
    userId: string;
    removedBy?: string;
  }>();
  /** Someone gave up their persona, and nothing may link it to how they appear next. */
  readonly personaDropped = new Hook<{ tx: Tx; conversation: ConversationRow; userId: string }>();
  /** Reports have folded it, or it was restored. */
  readonly foldChanged = new Hook<{ tx: Tx; conversation: ConversationRow; message: MessageRow }>();
  /** `message` is the row as it was before it became a tombstone. */
  readonly messageDeleted = new Hook<{
    tx: Tx;
    conversation: ConversationRow;
    message: MessageRow;
  }>();
}

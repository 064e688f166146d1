import { contentTraits, type ErrorCode, type Message } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import type { Treatment } from '../realtime/skim';
import { moderatesMessages } from './authority';
import { ConversationRow, MessageRow, Reaction } from './entities';
import type { ConversationHooks } from './hooks';
import type { Rosters } from './rosters';
import type { Membership } from './rows';
import { fanOut } from './send/fanOut';
import { loadFacts } from './view/facts';
import { messageView, type MessageFacts } from './view/messageView';
import { canSee, type Viewer } from './view/visibility';

/** Why this viewer can neither delete a message nor react to it, if so. */
export function changeRefusal(viewer: Viewer, row: MessageRow): ErrorCode | undefined {
  if (!canSee(viewer, row)) return 'not_found';
  return contentTraits[row.type].canBeChanged ? undefined : 'forbidden';
}

/** Changes to stored messages. The caller holds the conversation's lock. */
export class Edits {
  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters,
    private readonly hooks: ConversationHooks
  ) {}

  /** Deleting stays possible after fading: it only ever leaves less behind. */
  async remove(tx: Tx, membership: Membership, seq: number): Promise<Message> {
    const viewer = (await this.rosters.of(tx.manager, membership)).viewer(membership.userId);
    const row = found(
      await tx.manager.findOneBy(MessageRow, { conversationId: membership.id, seq })
    );
    const refusal = changeRefusal(viewer, row);
    if (refusal) throw new Refusal(refusal);
    const isMine = row.senderId === membership.userId;
    if (!isMine && !(await moderatesMessages(tx.manager, membership, row.personId)))
      throw new Refusal('forbidden');
    const facts = await this.tombstone(tx, membership, row, isMine ? 'withdrawn' : 'removed');
    return messageView(facts, viewer);
  }

  /** Empties a message, on whoever's authority. */
  async tombstone(
    tx: Tx,
    conversation: ConversationRow,
    row: MessageRow,
    how: NonNullable<MessageRow['deleted']>
  ): Promise<MessageFacts> {
    if (row.deleted) return found((await loadFacts(tx.manager, [row]))[0]);
    await tx.manager.delete(Reaction, { conversationId: row.conversationId, seq: row.seq });
    await this.hooks.messageDeleted.run({ tx, conversation, message: row });
    const [facts] = await this.revise(tx, conversation, [row], {
      deleted: how,
      folded: null,
      text: null,
      details: null,
      replyToSeq: null,
      hasReactions: 0,
    });
    return found(facts);
  }

  /** Saves `changes` to each row under a new revision, also in memory, and tells the participants. */
  async revise(
    tx: Tx,
    conversation: ConversationRow,
    rows: MessageRow[],
    changes: Partial<MessageRow>,
    ifSkimmed?: Treatment
  ): Promise<MessageFacts[]> {
    const conversationId = conversation.id;
    for (const row of rows) {
      const revised = { ...changes, rev: ++conversation.rev };
      await tx.manager.update(MessageRow, { conversationId, seq: row.seq }, revised);
      Object.assign(row, revised);
    }
    await tx.manager.update(ConversationRow, conversationId, { rev: conversation.rev });

    const allFacts = await loadFacts(tx.manager, rows);
    const delivery = fanOut(
      await this.rosters.of(tx.manager, conversation),
      allFacts.map(facts => ({
        facts,
        ifSkimmed,
        toEvent: message => ({ type: 'message.updated', message }),
      }))
    );
    tx.afterCommit(() => this.platform.sockets.deliver([delivery]));
    return allFacts;
  }
}

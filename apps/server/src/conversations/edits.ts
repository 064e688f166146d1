import { contentTraits, kindPolicies, type Message } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import { ConversationRow, MessageRow, Reaction } from './entities';
import type { ConversationHooks } from './hooks';
import type { Rosters } from './rosters';
import type { Membership } from './rows';
import { writeRefusal } from './send/newMessage';
import { fanOut } from './send/fanOut';
import { loadFacts } from './view/facts';
import { messageView, type MessageFacts } from './view/messageView';
import { canSee } from './view/visibility';

async function factsOf({ manager }: Tx, row: MessageRow): Promise<MessageFacts> {
  return found((await loadFacts(manager, [row]))[0]);
}

/** Whether they may remove what others wrote. */
export function moderatesMessages({ kind, role }: Membership): boolean {
  return role === 'admin' && kindPolicies[kind].adminRemovesMessages;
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
    return this.edit(tx, membership, seq, row => {
      const isMine = row.senderId === membership.userId;
      if (!isMine && !moderatesMessages(membership)) throw new Refusal('forbidden');
      return this.tombstone(tx, membership, row, isMine ? 'withdrawn' : 'removed');
    });
  }

  async react(tx: Tx, membership: Membership, seq: number, emoji: string | null): Promise<Message> {
    const roster = await this.rosters.of(tx.manager, membership);
    const refusal = writeRefusal(membership, roster, membership.userId, this.platform.clock.now());
    if (refusal) throw new Refusal(refusal);

    return this.edit(tx, membership, seq, async row => {
      if (row.deleted) throw new Refusal('not_found');
      const key = { conversationId: membership.id, seq, userId: membership.userId };
      const earlier = await tx.manager.findOneBy(Reaction, key);
      if (emoji === (earlier?.emoji ?? null)) return factsOf(tx, row);

      await tx.manager.delete(Reaction, key);
      if (emoji) await tx.manager.insert(Reaction, { ...key, emoji });
      return this.revise(tx, membership, row, { hasReactions: 1 });
    });
  }

  /** Empties a message, on whoever's authority. */
  async tombstone(
    tx: Tx,
    conversation: ConversationRow,
    row: MessageRow,
    how: NonNullable<MessageRow['deleted']>
  ): Promise<MessageFacts> {
    if (row.deleted) return factsOf(tx, row);
    await tx.manager.delete(Reaction, { conversationId: row.conversationId, seq: row.seq });
    await this.hooks.messageDeleted.run({ tx, conversation, message: row });
    return this.revise(tx, conversation, row, {
      deleted: row.deleted ?? how,
      text: null,
      details: null,
      replyToSeq: null,
      hasReactions: 0,
    });
  }

  private async edit(
    tx: Tx,
    membership: Membership,
    seq: number,
    change: (row: MessageRow) => Promise<MessageFacts>
  ): Promise<Message> {
    const viewer = (await this.rosters.of(tx.manager, membership)).viewer(membership.userId);
    const row = await tx.manager.findOneBy(MessageRow, { conversationId: membership.id, seq });
    if (!row || !canSee(viewer, row)) throw new Refusal('not_found');
    if (!contentTraits[row.type].canBeChanged) throw new Refusal('forbidden');
    return messageView(await change(row), viewer);
  }

  private async revise(
    tx: Tx,
    conversation: ConversationRow,
    row: MessageRow,
    changes: Partial<MessageRow>
  ): Promise<MessageFacts> {
    const rev = ++conversation.rev;
    const { conversationId, seq } = row;
    await tx.manager.update(ConversationRow, conversationId, { rev });
    await tx.manager.update(MessageRow, { conversationId, seq }, { ...changes, rev });

    const facts = await factsOf(tx, { ...row, ...changes, rev });
    const delivery = fanOut(await this.rosters.of(tx.manager, conversation), [
      { facts, toEvent: message => ({ type: 'message.updated', message }) },
    ]);
    tx.afterCommit(() => {
      this.platform.sockets.deliver([delivery]);
    });
    return facts;
  }
}

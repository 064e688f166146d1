import { closedFrom, deletesAt, fadesAt, kindPolicies, lifetimeAt } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import { claimDue } from '../platform/claimDue';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import { announce } from './announce';
import { ConversationRow } from './entities';
import type { ConversationHooks } from './hooks';
import { isOpen, lifeOf } from './life';
import { lockConversations, saveConversations } from './rows';

const FADE_BATCH = 250;
const PURGE_CONVERSATIONS = 20;
/** Rows deleted in one transaction: few enough that other sends do not notice. */
const PURGE_ROWS = 500;

/** How pulses and meet chats close, and how any conversation is deleted. */
export class Lifetimes {
  constructor(
    private readonly platform: Platform,
    private readonly hooks: ConversationHooks
  ) {
    const { db, deadlines } = platform;
    const entity = ConversationRow;
    deadlines.add(
      'fade',
      claimDue(db, { entity, column: 'fadeCheckAt', limit: FADE_BATCH, handle: this.settle })
    );
    deadlines.add(
      'purge',
      claimDue(db, { entity, column: 'purgeAt', limit: PURGE_CONVERSATIONS, handle: this.purge })
    );
    // A pulse can be joined again, but nobody returns to an empty group or direct chat.
    hooks.left.add(({ tx, conversations }) => {
      const empty = conversations.filter(row => row.participantCount === 0);
      const ids = empty.flatMap(({ id, kind }) => (kindPolicies[kind].openToJoin ? [] : id));
      return this.erase(tx, ids);
    });
  }

  /** Puts off a locked conversation's expiry, if it has one and that comes sooner. */
  async keepOpen(tx: Tx, conversation: ConversationRow, until: number): Promise<void> {
    if (!conversation.expiresAt || conversation.expiresAt.getTime() >= until) return;
    conversation.expiresAt = new Date(until);
    await saveConversations(tx, [conversation], ['expiresAt']);
    const event = { type: 'conversation.changed', conversationId: conversation.id } as const;
    await announce(tx, this.platform.sockets, [event]);
    await this.hooks.changed.run({ tx, conversations: [conversation] });
  }

  /** Closes a locked conversation early. It stays readable for a day, as a faded one does. */
  async end(tx: Tx, conversation: ConversationRow): Promise<void> {
    const now = this.platform.clock.now();
    if (!isOpen(conversation, now)) throw new Refusal('faded');
    conversation.endedAt = new Date(now);
    await this.settle(tx, [conversation], now);
  }

  /** Gone at once for everyone. The purge takes the rows moments later. */
  async erase(tx: Tx, ids: string[]): Promise<void> {
    const now = new Date(this.platform.clock.now());
    const conversations = await lockConversations(tx, ids);
    const changes = { title: null, endedAt: now, fadeCheckAt: null, purgeAt: now };
    for (const conversation of conversations) Object.assign(conversation, changes);
    await saveConversations(tx, conversations, ['title', 'endedAt', 'fadeCheckAt', 'purgeAt']);
    await this.hooks.changed.run({ tx, conversations });
  }

  /** Closes those whose time is up. The others have been written in since, and are checked later. */
  private readonly settle = async (tx: Tx, rows: ConversationRow[], now: number): Promise<void> => {
    for (const row of rows) {
      const life = found(lifeOf(row));
      const open = isOpen(row, now);
      row.fadeCheckAt = open ? new Date(closedFrom(life)) : null;
      row.purgeAt = open ? null : new Date(deletesAt(fadesAt(life)));
    }
    await saveConversations(tx, rows, ['endedAt', 'fadeCheckAt', 'purgeAt']);

    const conversations = rows.filter(row => row.purgeAt);
    if (conversations.length === 0) return;
    await announce(
      tx,
      this.platform.sockets,
      conversations.map(row => ({
        type: 'pulse.faded',
        pulseId: kindPolicies[row.kind].openToJoin ? row.id : undefined,
        conversationId: row.id,
        lifetime: lifetimeAt(found(lifeOf(row)), now),
      }))
    );
    await this.hooks.changed.run({ tx, conversations });
    await this.hooks.closed.run({ tx, conversations });
  };

  /** The rows stay due until nothing is left of them, so a big conversation takes many turns. */
  private readonly purge = async (tx: Tx, rows: ConversationRow[]): Promise<void> => {
    const ids = rows.map(row => row.id);
    await announce(
      tx,
      this.platform.sockets,
      ids.map(id => ({ type: 'conversation.gone', conversationId: id, reason: 'deleted' }))
    );
    await tx.manager.query('DELETE FROM participants WHERE conversationId IN (?)', [ids]);

    for (const table of ['messages', 'reactions', 'mentions']) {
      const { affectedRows } = await tx.manager.query<{ affectedRows: number }>(
        'DELETE FROM ?? WHERE conversationId IN (?) LIMIT ?',
        [table, ids, PURGE_ROWS]
      );
      if (affectedRows === PURGE_ROWS) return;
    }
    await this.hooks.purged.run({ tx, ids });
    await tx.manager.delete(ConversationRow, ids);
  };
}

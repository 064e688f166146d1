import { kindPolicies } from '@hereabouts/contracts';
import { In } from 'typeorm';
import type { Tx } from '../db/database';
import { Contact, type User } from '../people/entities';
import type { Platform } from '../service/platform';
import { ParticipantRow, type ConversationRow } from './entities';
import type { Joiner } from './participants';
import type { Rosters } from './rosters';
import { lockConversations, requireMembership, saveConversations } from './rows';
import { writeRefusal } from './send/newMessage';

/** For those who don't have `fromId` as a contact, the conversation begins as a request. */
export async function broughtBy(tx: Tx, fromId: string, users: User[]): Promise<Joiner[]> {
  const contacts = await tx.manager.findBy(Contact, {
    ownerId: In(users.map(user => user.id)),
    contactUserId: fromId,
  });
  return users.map(user =>
    contacts.some(({ ownerId }) => ownerId === user.id) ? { user } : { user, requestFrom: fromId }
  );
}

/**
 * A request is a chat or group that a non-contact brought someone into. Until they accept it, nobody
 * is told how far they have read.
 */
export class Requests {
  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters
  ) {}

  /** The caller holds the conversation's lock. Does nothing across a block, or a second time. */
  async accept(tx: Tx, conversation: ConversationRow, userId: string): Promise<void> {
    const { sockets, clock } = this.platform;
    const conversationId = conversation.id;
    const roster = await this.rosters.of(tx.manager, conversation);
    if (!roster.members.get(userId)?.hasRequest) return;
    if (writeRefusal(conversation, roster, userId, clock.now())) return;

    // In plain SQL, since a send's connection knows no entities.
    await tx.manager.query(
      'UPDATE participants SET requestFrom = NULL WHERE conversationId = ? AND userId = ?',
      [conversationId, userId]
    );
    this.rosters.newVersion([conversation], [userId]);
    await saveConversations(tx, [conversation], ['rosterStamp']);

    // They may not know that an empty chat was opened.
    if (conversation.lastSeq === 0) return;
    const changed = { type: 'conversation.changed', conversationId } as const;
    sockets.sendOnCommit(tx, [userId], changed);
    const { lastReadSeq: seq, afterSeq } = await requireMembership(
      tx.manager,
      userId,
      conversationId,
      clock.now()
    );
    const read = { type: 'read', conversationId, seq, mine: false } as const;
    if (seq <= afterSeq) return;
    const watchers = roster.watchersOf(userId);
    sockets.sendOnCommit(tx, watchers, read);
    // Theirs may be the last reading that `allReadSeq` waited for.
    if (!kindPolicies[conversation.kind].hasPeer) sockets.sendOnCommit(tx, watchers, changed);
  }

  async acceptAllFrom(tx: Tx, userId: string, fromIds: string[]): Promise<void> {
    const waiting = await tx.manager.findBy(ParticipantRow, { userId, requestFrom: In(fromIds) });
    const ids = waiting.map(row => row.conversationId);
    for (const conversation of await lockConversations(tx, ids)) {
      await this.accept(tx, conversation, userId);
    }
  }
}

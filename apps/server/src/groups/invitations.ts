import { limits, MINUTE_MS, type GroupInvitation } from '@hereabouts/contracts';
import { MoreThan } from 'typeorm';
import { blockedReach, blocksAround } from '../blocks/rules';
import type { Tx } from '../db/database';
import type { User } from '../people/entities';
import { namedPerson } from '../people/person';
import { deleteDue } from '../platform/deleteDue';
import type { Platform } from '../service/platform';
import { GroupInvitationRow } from './entities';

type InvitationColumns = Pick<User, 'id' | 'displayName' | 'avatarId'> & {
  conversationId: string;
  title: string;
};

/** Someone who left a group cannot be added again. They are invited, and stay out until they accept. */
export class Invitations {
  constructor(private readonly platform: Platform) {
    const lapse = deleteDue(platform.db, GroupInvitationRow, 'lapsesAt');
    platform.deadlines.add('group invitations', lapse, MINUTE_MS);
  }

  async send(tx: Tx, conversationId: string, invitedBy: string, userIds: string[]): Promise<void> {
    if (userIds.length === 0) return;
    const lapsesAt = new Date(this.platform.clock.now() + limits.group.invitationMs);
    const rows = userIds.map(userId => ({ conversationId, userId, invitedBy, lapsesAt }));
    await tx.manager.upsert(GroupInvitationRow, rows, ['conversationId', 'userId']);
    this.tell(tx, userIds);
  }

  /** Tells whether there was one. */
  async remove(tx: Tx, conversationId: string, userId: string): Promise<boolean> {
    const lapsesAt = MoreThan(new Date(this.platform.clock.now()));
    const { affected } = await tx.manager.delete(GroupInvitationRow, {
      conversationId,
      userId,
      lapsesAt,
    });
    if (affected) this.tell(tx, [userId]);
    return !!affected;
  }

  async list(userId: string): Promise<GroupInvitation[]> {
    const { db, clock } = this.platform;
    const rows = await db.manager.query<InvitationColumns[]>(
      `SELECT i.conversationId, c.title, u.id, u.displayName, u.avatarId FROM group_invitations i
       JOIN conversations c ON c.id = i.conversationId JOIN users u ON u.id = i.invitedBy
       WHERE i.userId = ? AND i.lapsesAt > ? AND c.participantCount > 0 ORDER BY i.lapsesAt DESC`,
      [userId, new Date(clock.now())]
    );
    if (rows.length === 0) return [];
    const blocks = await blocksAround(db.manager, userId);
    return rows
      .filter(row => blockedReach(blocks, userId, row.id) !== 'blocked_by_you')
      .map(row => ({ id: row.conversationId, title: row.title, from: namedPerson(row) }));
  }

  private tell(tx: Tx, userIds: string[]): void {
    this.platform.sockets.sendOnCommit(tx, userIds, { type: 'groupInvitations.changed' });
  }
}

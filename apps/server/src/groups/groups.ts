import { randomUUID } from 'node:crypto';
import { limits, type GroupEvent } from '@hereabouts/contracts';
import { In, IsNull } from 'typeorm';
import {
  announce,
  broughtBy,
  ConversationRow,
  ParticipantRow,
  type Conversations,
  type Membership,
  type Post,
} from '../conversations';
import type { Tx } from '../db/database';
import { repeatableId } from '../db/repeatableId';
import { lockMembers } from '../people/locks';
import { Refusal } from '../platform/refusal';
import type { Sockets } from '../realtime/sockets';
import type { Invitations } from './invitations';
import { assertCanAdd, assertMembers } from './invitees';

interface NewGroup {
  title: string;
  userIds: string[];
  clientId?: string;
}

interface Line {
  event: GroupEvent;
  userIds?: string[];
  values?: string[];
}

export class Groups {
  constructor(
    private readonly sockets: Sockets,
    private readonly engine: Conversations,
    private readonly invitations: Invitations
  ) {}

  async create(tx: Tx, adminId: string, group: NewGroup): Promise<string> {
    const { title, userIds, clientId = randomUUID() } = group;
    const id = repeatableId(adminId, clientId);
    await assertMembers(tx, userIds);
    const [admin, ...others] = await lockMembers(tx, [adminId, ...userIds]);
    if (await tx.manager.existsBy(ConversationRow, { id })) return id;

    await assertCanAdd(tx, adminId, others);
    await this.engine.participants.create(tx, { id, kind: 'group', title, createdBy: adminId }, [
      { user: admin, role: 'admin' },
      ...(await broughtBy(tx, adminId, others)),
    ]);
    await this.engine.post(tx, line(id, adminId, { event: 'group.created', values: [title] }));
    return id;
  }

  async rename(tx: Tx, adminId: string, id: string, title: string): Promise<void> {
    const membership = await this.lockAsAdmin(tx, adminId, id);
    if (membership.title === title) return;
    await tx.manager.update(ConversationRow, id, { title });
    await this.engine.post(tx, line(id, adminId, { event: 'group.renamed', values: [title] }));
    await announce(tx, this.sockets, [{ type: 'conversation.changed', conversationId: id }]);
  }

  /** Returns the ids of those who had left the group, and so are only invited back. */
  async add(tx: Tx, adminId: string, id: string, userIds: string[]): Promise<string[]> {
    await assertMembers(tx, userIds);
    const users = await lockMembers(tx, userIds);
    const membership = await this.lockAsAdmin(tx, adminId, id);
    const rows = await tx.manager.findBy(ParticipantRow, {
      conversationId: id,
      userId: In(userIds),
    });
    const outsiders = users.filter(
      user => !rows.some(row => row.userId === user.id && !row.leftAt)
    );
    await assertCanAdd(tx, adminId, outsiders);
    assertRoom(membership, outsiders.length);

    const invitedIds = rows.filter(row => row.leftAt && !row.removed).map(row => row.userId);
    await this.invitations.send(tx, id, adminId, invitedIds);
    const newcomers = outsiders.filter(user => !invitedIds.includes(user.id));
    if (newcomers.length > 0) {
      const joiners = await broughtBy(tx, adminId, newcomers);
      const added = await this.engine.participants.add(tx, membership, joiners);
      await this.engine.post(tx, line(id, adminId, { event: 'group.added', userIds: added }));
    }
    return invitedIds;
  }

  /** Without an invitation it does nothing, so that it can be repeated. */
  async rejoin(tx: Tx, userId: string, id: string): Promise<void> {
    const [user] = await lockMembers(tx, [userId]);
    const group = await this.engine.lock(tx, id);
    if (!(await this.invitations.remove(tx, id, userId))) return;
    assertRoom(group, 1);
    await this.engine.participants.add(tx, group, [{ user }]);
    await this.engine.post(tx, line(id, userId, { event: 'group.rejoined' }));
  }

  /** Records a departure, and sees to it that each group still has an admin. */
  async afterDeparture(tx: Tx, ids: string[], userId: string, removedBy?: string): Promise<void> {
    // An admin comes first, and else the longest-standing member.
    const remaining = await tx.manager.find(ParticipantRow, {
      where: { conversationId: In(ids), leftAt: IsNull() },
      order: { conversationId: 'ASC', role: 'ASC', afterSeq: 'ASC', userId: 'ASC' },
    });
    const heirs = remaining.filter(
      (row, index) =>
        row.conversationId !== remaining[index - 1]?.conversationId && row.role !== 'admin'
    );
    if (heirs.length > 0) {
      const keys = heirs.map(heir => ({
        conversationId: heir.conversationId,
        userId: heir.userId,
      }));
      await tx.manager.update(ParticipantRow, keys, { role: 'admin' });
    }

    const departure: Line = removedBy
      ? { event: 'group.removed', userIds: [userId] }
      : { event: 'group.left' };
    await this.engine.postAll(tx, [
      ...ids.map(id => line(id, removedBy ?? userId, departure)),
      ...heirs.map(heir =>
        line(heir.conversationId, heir.userId, { event: 'group.admin', userIds: [heir.userId] })
      ),
    ]);
  }

  private async lockAsAdmin(tx: Tx, userId: string, id: string): Promise<Membership> {
    const membership = await this.engine.lockMembership(tx, userId, id);
    if (membership.kind !== 'group' || membership.role !== 'admin') throw new Refusal('forbidden');
    return membership;
  }
}

function assertRoom({ participantCount }: ConversationRow, more: number): void {
  if (participantCount + more > limits.group.maxOthers + 1) throw new Refusal('group_full');
}

function line(conversationId: string, actorId: string, system: Line): Post {
  return {
    conversationId,
    senderId: actorId,
    personId: actorId,
    type: 'system',
    details: { system },
  };
}

import type { ErrorCode } from '@hereabouts/contracts';
import { In, IsNull, Not } from 'typeorm';
import { blockedReach, blocksAround, closedToStranger } from '../blocks/rules';
import type { Tx } from '../db/database';
import { User } from '../people/entities';
import { Refusal } from '../platform/refusal';

function refuseAny(code: ErrorCode, userIds: string[]): void {
  if (userIds.length > 0) throw new Refusal(code, { userIds });
}

export async function assertMembers(tx: Tx, userIds: string[]): Promise<void> {
  const members = await tx.manager.find(User, {
    select: { id: true },
    where: { id: In(userIds), displayName: Not(IsNull()) },
  });
  const gone = userIds.filter(id => !members.some(member => member.id === id));
  refuseAny('not_found', gone);
}

export async function assertCanAdd(tx: Tx, adminId: string, users: User[]): Promise<void> {
  const userIds = users.map(user => user.id);
  const blocks = await blocksAround(tx.manager, adminId);
  const blocked = userIds.filter(id => blockedReach(blocks, adminId, id) === 'blocked_by_you');
  refuseAny('blocked_by_you', blocked);

  // Being blocked reads like the other's message policy, so that it stays private. Both kinds
  // come in one list, in the order asked for, since any other order would tell them apart.
  const closed = await closedToStranger(tx.manager, adminId, users);
  const unwilling = userIds.filter(
    id => blockedReach(blocks, adminId, id) || closed.some(user => user.id === id)
  );
  refuseAny('contacts_only', unwilling);
}

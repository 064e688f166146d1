import { v5 as uuidV5 } from 'uuid';
import { closedToStranger } from '../blocks/rules';
import type { Tx } from '../db/database';
import { lockMembers } from '../blocks/lockMembers';
import { Refusal } from '../platform/refusal';
import { ParticipantRow } from './entities';
import type { Membership } from './membership';

const DIRECT_NAMESPACE = '6f1d0c7e-52b4-4a9b-9d53-0b7a3c8e41f2';

/**
 * The id of the pair's one direct chat, which is made if need be. With `mutual`, both have asked
 * for it, so the other's message policy does not apply.
 */
export async function openDirect(
  tx: Tx,
  membership: Membership,
  { userId, peerId, mutual = false }: { userId: string; peerId: string; mutual?: boolean }
): Promise<string> {
  if (userId === peerId) throw new Refusal('invalid_request', { message: 'Choose someone else.' });
  const users = await lockMembers(tx, [userId, peerId]);
  const id = uuidV5([userId, peerId].sort().join(), DIRECT_NAMESPACE);

  const askers = mutual ? { conversationId: id } : { conversationId: id, userId };
  const { affected } = await tx.manager.update(ParticipantRow, askers, { listed: 1 });
  if (affected) return id;

  const peers = users.filter(user => user.id === peerId);
  if (!mutual && (await closedToStranger(tx.manager, userId, peers)).length > 0) {
    throw new Refusal('contacts_only');
  }
  const entrants = users.map(user => ({ user, listed: mutual || user.id === userId }));
  await membership.create(tx, { id, kind: 'direct', createdBy: userId }, entrants);
  return id;
}

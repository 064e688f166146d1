import type { EntityManager } from 'typeorm';
import { closedToStranger } from '../blocks/rules';
import type { Tx } from '../db/database';
import { lockMembers } from '../people/locks';
import { Refusal } from '../platform/refusal';
import { ParticipantRow } from './entities';
import type { Participants } from './participants';

/** Looked up: an id worked out from the two accounts would let anyone probe for the chat. */
export async function directChatOf(
  manager: EntityManager,
  userId: string,
  peerId: string
): Promise<string | undefined> {
  const [chat] = await manager.query<{ id: string }[]>(
    `SELECT STRAIGHT_JOIN c.id FROM participants mine
     JOIN participants theirs ON theirs.conversationId = mine.conversationId
     JOIN conversations c ON c.id = mine.conversationId
     WHERE mine.userId = ? AND theirs.userId = ? AND c.kind = 'direct'`,
    [userId, peerId]
  );
  return chat?.id;
}

/**
 * The id of the pair's one direct chat, which is made if need be. With `mutual`, both have asked
 * for it, so the other's message policy does not apply.
 */
export async function openDirect(
  tx: Tx,
  participants: Participants,
  { userId, peerId, mutual = false }: { userId: string; peerId: string; mutual?: boolean }
): Promise<string> {
  if (userId === peerId) throw new Refusal('invalid_request', { message: 'Choose someone else.' });
  const users = await lockMembers(tx, [userId, peerId]);
  const conversationId = await directChatOf(tx.manager, userId, peerId);
  if (conversationId) {
    const askers = mutual ? { conversationId } : { conversationId, userId };
    await tx.manager.update(ParticipantRow, askers, { listed: 1 });
    return conversationId;
  }

  const peers = users.filter(user => user.id === peerId);
  if (!mutual && (await closedToStranger(tx.manager, userId, peers)).length > 0) {
    throw new Refusal('contacts_only');
  }
  const joiners = users.map(user => ({ user, listed: mutual || user.id === userId }));
  const { id } = await participants.create(tx, { kind: 'direct', createdBy: userId }, joiners);
  return id;
}

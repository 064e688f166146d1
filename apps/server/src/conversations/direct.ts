import type { EntityManager } from 'typeorm';
import { closedToStranger } from '../blocks/rules';
import type { Tx } from '../db/database';
import { lockMembers } from '../people/locks';
import { Refusal } from '../platform/refusal';
import type { Conversations } from './conversations';
import { ParticipantRow } from './entities';
import { broughtBy } from './requests';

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
  engine: Conversations,
  { userId, peerId, mutual = false }: { userId: string; peerId: string; mutual?: boolean }
): Promise<string> {
  if (userId === peerId) throw new Refusal('invalid_request', { message: 'Choose someone else.' });
  const [user, peer] = await lockMembers(tx, [userId, peerId]);
  const conversationId = await directChatOf(tx.manager, userId, peerId);
  if (conversationId) {
    const conversation = await engine.lock(tx, conversationId);
    for (const askerId of mutual ? [userId, peerId] : [userId]) {
      await tx.manager.update(ParticipantRow, { conversationId, userId: askerId }, { listed: 1 });
      // Merely opening a stranger's messages does not accept them.
      if (mutual || conversation.lastSeq === 0)
        await engine.requests.accept(tx, conversation, askerId);
    }
    return conversationId;
  }

  if (!mutual && (await closedToStranger(tx.manager, userId, [peer])).length > 0) {
    throw new Refusal('contacts_only');
  }
  const others = mutual ? [{ user: peer }] : await broughtBy(tx, userId, [peer]);
  const joiners = [{ user }, ...others.map(other => ({ ...other, listed: mutual }))];
  const { id } = await engine.participants.create(
    tx,
    { kind: 'direct', createdBy: userId },
    joiners
  );
  return id;
}

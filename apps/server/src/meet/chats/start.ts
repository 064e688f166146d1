import { limits, waveOpeners } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Conversations } from '../../conversations';
import type { Tx } from '../../db/database';
import type { User } from '../../people/entities';
import { Side, type WaveRow } from '../entities';
import type { MeetIdentity } from '../identity';

/** `mine` and `theirs` are whom each knows the other as. */
interface OpenChat {
  conversationId: string;
  mine: string;
  theirs: string;
}

/** Someone I have kept in touch with leads to our direct chat, by their card as by their name. */
export function openChatsOf(
  manager: EntityManager,
  userId: string,
  now: number
): Promise<OpenChat[]> {
  return manager.query(
    `SELECT DISTINCT COALESCE(mine.directId, c.id) AS conversationId,
       JSON_VALUE(mine.face, '$.knownAs') AS mine, JSON_VALUE(theirs.face, '$.knownAs') AS theirs
     FROM meet_sides mine JOIN conversations c ON c.id = mine.conversationId
     JOIN meet_sides theirs ON theirs.conversationId = c.id AND theirs.userId <> mine.userId
     WHERE mine.userId = ?
       AND (mine.directId IS NOT NULL OR c.kind = 'direct' OR c.purgeAt IS NULL AND c.expiresAt >= ?)
     ORDER BY 1, 3`,
    [userId, new Date(now)]
  );
}

/** Opens the chat that `wave` leads to, under the identities it was made with. `back` crossed it. */
export async function startChat(
  tx: Tx,
  engine: Conversations,
  users: User[],
  wave: WaveRow,
  back?: WaveRow
): Promise<string> {
  const identityOf = ({ id }: User): MeetIdentity =>
    id === wave.senderId ? wave.sender : wave.recipient;
  const { id: conversationId } = await engine.participants.create(
    tx,
    { kind: 'meet', createdBy: wave.senderId, lifetimeMs: limits.meet.chatMs },
    users.map(user => ({ user, appearance: identityOf(user) }))
  );
  const undecided = { conversationId, agreed: false, met: false };
  const sides = users.map(user => ({ ...undecided, userId: user.id, identity: identityOf(user) }));
  await tx.manager.insert(Side, sides);

  const theirs = wave.recipient.card?.interests ?? [];
  const values = wave.sender.card?.interests.filter(interest => theirs.includes(interest)) ?? [];
  const details = { system: { event: 'meet.matched', values } };
  await engine.post(tx, { conversationId, senderId: wave.senderId, type: 'system', details });
  for (const { senderId, opener } of back ? [wave, back] : [wave]) {
    const text = `👋 ${waveOpeners[opener]}`;
    await engine.post(tx, { conversationId, senderId, type: 'text', text });
  }
  return conversationId;
}

import { kindPolicies, limits, type Page, type Participant } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { paged } from '../../http/paged';
import type { ConversationRow, ParticipantRow } from '../entities';
import { toPerson, type PersonColumns } from './people';

export type MemberColumns = PersonColumns &
  Pick<ParticipantRow, 'conversationId' | 'role' | 'afterSeq' | 'requestFrom'>;

export const SELECT_MEMBERS = `
  SELECT p.conversationId, p.userId, p.personId, p.role, p.afterSeq, p.requestFrom,
    u.displayName, u.avatarId, g.kind, g.alias, g.number, g.host
  FROM participants p STRAIGHT_JOIN users u ON u.id = p.userId
  LEFT JOIN personas g ON g.id = p.personId
  WHERE p.leftAt IS NULL AND p.conversationId IN (?)`;

/** In id order, and with roles in groups only: nothing tells who started a pulse. */
export async function participantsPage(
  manager: EntityManager,
  conversation: ConversationRow,
  cursor = ''
): Promise<Page<Participant>> {
  const size = limits.conversation.participantsPage;
  const rows = await manager.query<MemberColumns[]>(
    `${SELECT_MEMBERS} AND p.personId > ? ORDER BY p.personId LIMIT ?`,
    [conversation.id, cursor, size + 1]
  );
  const participants = rows.map(row => ({
    ...toPerson(row),
    role: kindPolicies[conversation.kind].showsRoles ? row.role : undefined,
  }));
  return paged(participants, size, ({ id }) => id);
}

import type { EntityManager } from 'typeorm';
import type { ParticipantRow } from '../entities';
import type { Roster } from '../roster';

export type Position = Pick<
  ParticipantRow,
  'conversationId' | 'userId' | 'afterSeq' | 'lastReadSeq' | 'requestFrom'
>;

/** How far each participant has read, by conversation. */
export async function readPositions(
  manager: EntityManager,
  conversationIds: string[]
): Promise<Map<string, Position[]>> {
  const positions = new Map(conversationIds.map(id => [id, [] as Position[]]));
  if (positions.size === 0) return positions;
  const rows = await manager.query<Position[]>(
    `SELECT conversationId, userId, afterSeq, lastReadSeq, requestFrom
     FROM participants FORCE INDEX (PRIMARY) WHERE conversationId IN (?) AND leftAt IS NULL`,
    [conversationIds]
  );
  for (const row of rows) positions.get(row.conversationId)?.push(row);
  return positions;
}

/** Those who are sent what the author writes, which nobody is across a block. */
export function readersOf(authorId: string, roster: Roster, positions: Position[]): Position[] {
  const hidden = roster.hiddenFrom(authorId);
  return positions.filter(({ userId }) => userId !== authorId && !hidden.has(userId));
}

/** Until they accept the conversation, someone seems to have read nothing. */
export function sharedSeq({ requestFrom, afterSeq, lastReadSeq }: Position): number {
  return requestFrom ? afterSeq : lastReadSeq;
}

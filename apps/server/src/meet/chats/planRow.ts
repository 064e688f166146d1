import { signColors, signSymbols, type Plan, type Sign } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { found } from '../../platform/refusal';
import type { PlanRow } from '../entities';

/** The id is random and known only to the two, so the sign tells nothing of either. */
function signOf({ id }: PlanRow): Sign {
  const random = Buffer.from(id.slice(0, 4), 'hex');
  return {
    color: found(signColors[random.readUInt8(0) % signColors.length]),
    symbol: found(signSymbols[random.readUInt8(1) % signSymbols.length]),
  };
}

export function planView(row: PlanRow, viewerId: string): Plan {
  const { id, place, confirmed, proposerArrival, inviteeArrival } = row;
  const mine = row.proposerId === viewerId;
  return {
    id,
    place,
    at: row.at.toISOString(),
    mine,
    confirmed,
    sign: confirmed ? signOf(row) : undefined,
    myArrival: (mine ? proposerArrival : inviteeArrival) ?? undefined,
    theirArrival: (mine ? inviteeArrival : proposerArrival) ?? undefined,
  };
}

export async function plannedChatIds(manager: EntityManager, userId: string): Promise<string[]> {
  const rows = await manager.query<Pick<PlanRow, 'conversationId'>[]>(
    `SELECT conversationId FROM meet_sides JOIN meet_plans USING (conversationId)
     WHERE userId = ? ORDER BY conversationId`,
    [userId]
  );
  return rows.map(row => row.conversationId);
}

import type { SuspensionNotice } from '@hereabouts/contracts';
import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { Suspension } from './entities';

/** What a member quotes in an appeal, since moderators cannot look a number up. */
export function referenceOf({ phoneKey }: Suspension): string {
  return phoneKey.slice(0, 8).toUpperCase();
}

/** What its member is told of a matching suspension, if one is in force. */
export async function noticeInForce(
  manager: EntityManager,
  where: FindOptionsWhere<Suspension>[],
  now: number
): Promise<SuspensionNotice | undefined> {
  const rows = await manager.findBy(Suspension, where);
  const row = rows.find(({ endsAt }) => !endsAt || endsAt.getTime() > now);
  if (!row) return undefined;
  return {
    reason: row.reason,
    endsAt: row.endsAt?.toISOString() ?? null,
    reference: referenceOf(row),
  };
}

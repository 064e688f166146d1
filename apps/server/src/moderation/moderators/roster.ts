import { limits } from '@hereabouts/contracts';
import type { Database, Tx } from '../../db/database';
import { lockAccount, lockMembers } from '../../people/locks';
import { Refusal } from '../../platform/refusal';
import { Moderator, ModeratorSession } from '../entities';
import { OPERATOR, writeLog, type Logged } from '../log';

/** For `moderators m`. A suspended account moderates nothing. */
export const IS_IN_GOOD_STANDING =
  'NOT EXISTS (SELECT 1 FROM suspensions x WHERE x.userId = m.userId)';

export async function grantModerator(tx: Tx, now: number, userId: string): Promise<void> {
  const [{ displayName }] = await lockMembers(tx, [userId]);
  if (await tx.manager.existsBy(Moderator, { userId })) return;
  const at = new Date(now);
  await tx.manager.insert(Moderator, { userId, lastUsedAt: at, alertAt: null, quietUntil: at });
  await writeLog(tx, now, { ...OPERATOR, action: 'grant', subject: displayName });
}

export async function revokeModerator(
  tx: Tx,
  now: number,
  userId: string,
  entry: Logged = { ...OPERATOR, action: 'revoke' }
): Promise<void> {
  const { displayName } = await lockAccount(tx, userId);
  if (!(await forgetModerator(tx, userId))) {
    throw new Refusal('not_found', { message: 'That account is not a moderator.' });
  }
  await writeLog(tx, now, { ...entry, subject: displayName });
}

/** Tells whether they were one. */
export async function forgetModerator({ manager }: Tx, userId: string): Promise<boolean> {
  await manager.delete(ModeratorSession, { userId });
  return Boolean((await manager.delete(Moderator, { userId })).affected);
}

/** A deadline job. A number that has long gone unused may have a new owner, who must not moderate. */
export function lapseModerators(db: Database): (now: number) => Promise<boolean> {
  return async now => {
    const since = new Date(now - limits.account.dormantMs);
    const [unused] = await db.manager.query<{ userId: string }[]>(
      `SELECT m.userId FROM moderators m JOIN users u ON u.id = m.userId
       WHERE GREATEST(m.lastUsedAt, u.lastUsedAt) <= ?
       AND NOT EXISTS (SELECT 1 FROM sessions s WHERE s.userId = m.userId AND s.lastUsedAt > ?)`,
      [since, since]
    );
    if (!unused) return false;
    const entry = { actorId: null, actorName: 'The server', action: 'lapse' } as const;
    await db.transact(tx => revokeModerator(tx, now, unused.userId, entry));
    return true;
  };
}

import { deviceEndpoints } from '@hereabouts/contracts';
import { Not, type FindOperator } from 'typeorm';
import type { Tx } from '../db/database';
import type { AccountHooks } from '../people/accountHooks';
import type { Sockets } from '../realtime/sockets';
import type { Platform } from '../service/platform';
import { Session, SignInNoticeRow } from './entities';
import type { Sessions } from './sessions';

/** Sessions pile up where an app is reinstalled. Only this many, the latest used, get a notice. */
const MAX_TOLD = 100;

/** Stores a new session, and announces it on the member's other devices. */
export async function addDevice(tx: Tx, sockets: Sockets, session: Session): Promise<void> {
  const { id, userId, deviceName, createdAt } = session;
  await tx.manager.query(
    `INSERT INTO sign_in_notices (recipientId, id, deviceName, signedInAt)
     SELECT id, ?, ?, ? FROM sessions WHERE userId = ? ORDER BY lastUsedAt DESC LIMIT ?`,
    [id, deviceName, createdAt, userId, MAX_TOLD]
  );
  await tx.manager.insert(Session, session);
  sockets.sendOnCommit(tx, [userId], { type: 'sessions.changed' });
}

export function installDevices(
  { http, db }: Platform,
  sessions: Sessions,
  hooks: AccountHooks
): void {
  http.route(deviceEndpoints.list, async ({ userId, sessionId }) => {
    await sessions.use.save();
    const rows = await db.manager.find(Session, {
      where: { userId },
      order: { lastUsedAt: 'DESC', createdAt: 'DESC' },
    });
    const items = rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
      id,
      current: id === sessionId,
      deviceName,
      signedInAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt?.toISOString() ?? null,
    }));
    return { items: items.sort((a, b) => Number(b.current) - Number(a.current)), nextCursor: null };
  });

  function signOutElsewhere(userId: string, id: string | FindOperator<string>): Promise<void> {
    return db.transact(async tx => {
      await sessions.end(tx, { userId, id }, 'signedOutElsewhere');
      await hooks.deviceSignedOut.run({ tx, userId });
    });
  }

  http.route(deviceEndpoints.signOut, ({ userId, sessionId, params: { id } }) =>
    id === sessionId
      ? db.transact(tx => sessions.end(tx, { userId, id }))
      : signOutElsewhere(userId, id)
  );

  http.route(deviceEndpoints.signOutOthers, ({ userId, sessionId }) =>
    signOutElsewhere(userId, Not(sessionId))
  );

  http.route(deviceEndpoints.notices, async ({ sessionId }) => {
    const rows = await db.manager.find(SignInNoticeRow, {
      where: { recipientId: sessionId },
      order: { signedInAt: 'DESC' },
    });
    const items = rows.map(({ id, deviceName, signedInAt }) => ({
      id,
      deviceName,
      signedInAt: signedInAt.toISOString(),
    }));
    return { items, nextCursor: null };
  });

  http.route(deviceEndpoints.dismissNotice, async ({ sessionId, params: { id } }) => {
    await db.manager.delete(SignInNoticeRow, { recipientId: sessionId, id });
  });

  hooks.exported.add(data =>
    data.addQuery(
      'devices',
      'SELECT deviceName, createdAt AS signedInAt, lastUsedAt FROM sessions WHERE userId = ?'
    )
  );
}

import { authEndpoints, hashPhone } from '@hereabouts/contracts';
import type { Accounts } from '../people/accounts';
import { User } from '../people/entities';
import { newUser } from '../people/newUser';
import type { Platform } from '../service/platform';
import { Codes, type CodeSettings } from './codes';
import { Session } from './entities';
import { newSession, type Sessions } from './sessions';
import { Suspensions } from './suspensions';

export function installAuth(
  platform: Platform,
  sessions: Sessions,
  accounts: Accounts,
  settings: CodeSettings
): Suspensions {
  const { http, db, clock } = platform;
  const codes = new Codes(platform, settings);
  const suspensions = new Suspensions(sessions, accounts, clock, settings.secret);

  http.route(authEndpoints.requestCode, async ({ body }) => ({
    resendAt: new Date(await codes.send(body.phone)).toISOString(),
  }));

  http.route(authEndpoints.verify, ({ body: { phone, code } }) =>
    codes.redeem(phone, code, async tx => {
      const known = await tx.manager.findOne(User, {
        where: { phoneHash: hashPhone(phone) },
        // Waits for a deletion or suspension under way.
        lock: { mode: 'pessimistic_write' },
      });
      const user = known ?? newUser(phone, clock.now());
      // Only now, so that nobody but the number's holder learns of a suspension.
      await suspensions.refuseSuspended(tx, phone, user.id);
      if (!known) await tx.manager.insert(User, user);
      const { token, session } = newSession(user.id, clock.now());
      await tx.manager.insert(Session, session);
      return { token, isNew: user.displayName === null };
    })
  );

  http.route(authEndpoints.signOut, ({ userId, sessionId }) =>
    db.transact(tx => sessions.end(tx, { userId, id: sessionId }))
  );
  accounts.hooks.deleted.add(({ tx, userId }) => sessions.end(tx, { userId }));

  return suspensions;
}

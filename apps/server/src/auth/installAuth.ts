import { authEndpoints } from '@hereabouts/contracts';
import type { Accounts } from '../people/accounts';
import type { Platform } from '../service/platform';
import { Codes, type CodeSettings } from './codes';
import type { Sessions } from './sessions';
import { Suspensions } from './suspensions';
import { Verification } from './verification';

export function installAuth(
  platform: Platform,
  sessions: Sessions,
  accounts: Accounts,
  settings: CodeSettings
): Suspensions {
  const { http, db, clock } = platform;
  const codes = new Codes(platform, settings);
  const suspensions = new Suspensions(sessions, accounts, clock, settings.secret);
  const verification = new Verification(platform, codes, suspensions, settings.secret);

  http.route(authEndpoints.requestCode, async ({ body, address }) => ({
    resendAt: new Date(await codes.send(body.phone, address)).toISOString(),
  }));

  http.route(authEndpoints.verify, ({ body }) => verification.verify(body));

  http.route(authEndpoints.signOut, ({ userId, sessionId }) =>
    db.transact(tx => sessions.end(tx, { userId, id: sessionId }))
  );
  accounts.hooks.deleted.add(({ tx, userId }) => sessions.end(tx, { userId }));

  return suspensions;
}

import { authEndpoints } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Accounts } from '../people/accounts';
import type { User } from '../people/entities';
import { lockPhoneOwner } from '../people/locks';
import { found, Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { Codes, type CodeSettings, type Proof } from './codes';
import { installDevices } from './devices';
import { Dormancy, type CorrespondentsOf } from './dormancy';
import { installExportDownloads } from './exportDownloads';
import { Numbers } from './numbers';
import type { Sessions } from './sessions';
import { Suspensions } from './suspensions';
import { Verification } from './verification';

export interface Auth {
  codes: Codes;
  suspensions: Suspensions;
  /**
   * Uses up a code and runs `act` on its number's locked account, with no session. Refuses with
   * `not_found` if there is none, and with `account_dormant` if the number may have a new owner.
   */
  withOwner: <Result>(
    proof: Proof,
    act: (tx: Tx, user: User) => Promise<Result>
  ) => Promise<Result>;
}

export function installAuth(
  platform: Platform,
  sessions: Sessions,
  accounts: Accounts,
  correspondentsOf: CorrespondentsOf,
  settings: CodeSettings
): Auth {
  const { http, db } = platform;
  const codes = new Codes(platform, settings);
  const suspensions = new Suspensions(platform, sessions, accounts, settings.secret);
  const dormancy = new Dormancy(platform, correspondentsOf);
  const numbers = new Numbers(platform, accounts, codes, dormancy, suspensions);
  const verification = new Verification(
    platform,
    codes,
    suspensions,
    dormancy,
    numbers,
    settings.secret
  );

  http.route(authEndpoints.requestCode, async ({ body, address }) => ({
    resendAt: new Date(await codes.send(body.phone, address)).toISOString(),
  }));

  http.route(authEndpoints.verify, async ({ body }) => {
    await sessions.use.save();
    return verification.verify(body);
  });

  http.route(authEndpoints.changeNumber, ({ userId, body }) => numbers.change(userId, body));

  http.route(authEndpoints.signOut, async ({ userId, sessionId }) => {
    await sessions.use.save();
    await db.transact(tx => sessions.end(tx, { userId, id: sessionId }));
  });
  accounts.hooks.deleted.add(({ tx, userId }) => sessions.end(tx, { userId }, 'accountDeleted'));

  installDevices(platform, sessions, accounts.hooks);
  installExportDownloads(platform, accounts.hooks, settings.secret);

  return {
    codes,
    suspensions,
    withOwner: (proof, act) =>
      codes.redeem([proof], async tx => {
        const user = found(await lockPhoneOwner(tx, proof.phone));
        if (await dormancy.isDormant(tx, user)) throw new Refusal('account_dormant');
        return act(tx, user);
      }),
  };
}

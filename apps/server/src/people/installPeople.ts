import { DAY_MS, limits, meEndpoints, randomAlias } from '@hereabouts/contracts';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import type { AccountHooks } from './accountHooks';
import { Accounts } from './accounts';
import { installAvatars } from './avatars';
import { installContacts } from './contacts';
import { installDirectory } from './directory';
import { isReservedName } from './reservedNames';

export function installPeople(platform: Platform, hooks: AccountHooks): Accounts {
  const { http, db, quotas } = platform;
  const accounts = new Accounts(platform, hooks);

  http.route(meEndpoints.get, ({ userId }) => accounts.read(userId));
  http.route(meEndpoints.update, ({ userId, body }) =>
    accounts.change(userId, before => {
      const { displayName } = body;
      if (displayName && displayName !== before.displayName) {
        if (isReservedName(displayName)) throw new Refusal('name_reserved');
        platform.words.requireClean(displayName);
      }
      return body;
    })
  );
  http.route(meEndpoints.remove, ({ userId }) => db.transact(tx => accounts.remove(tx, userId)));
  http.route(meEndpoints.shuffleAlias, ({ userId }) =>
    accounts.change(userId, ({ pulseAlias }) => ({ pulseAlias: randomAlias(pulseAlias) }))
  );

  hooks.exported.add(data => data.addJson('account', () => accounts.read(data.userId)));

  // One budget for both ways of asking whose a number is, so that nobody can try them all.
  const lookups = quotas.define({
    name: 'lookups',
    limit: limits.contacts.lookupsPerDay,
    windowMs: DAY_MS,
    refusal: 'lookup_limit',
  });
  installAvatars(platform, accounts);
  installDirectory(platform, hooks, lookups);
  installContacts(platform, hooks, lookups);
  return accounts;
}

import { meEndpoints, randomAlias } from '@hereabouts/contracts';
import type { Platform } from '../platform/platform';
import type { AccountHooks } from './accountHooks';
import { Accounts } from './accounts';

export function installPeople(platform: Platform, hooks: AccountHooks): void {
  const { http } = platform;
  const accounts = new Accounts(platform, hooks);

  http.route(meEndpoints.get, ({ userId }) => accounts.read(userId));
  http.route(meEndpoints.update, ({ userId, body }) => accounts.change(userId, () => body));
  http.route(meEndpoints.remove, ({ userId }) => accounts.remove(userId));
  http.route(meEndpoints.shuffleAlias, ({ userId }) =>
    accounts.change(userId, ({ pulseAlias }) => ({ pulseAlias: randomAlias(pulseAlias) }))
  );
}

import { limits, normalizePhone, peopleEndpoints, type Profile } from '@hereabouts/contracts';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Platform } from '../service/platform';
import type { Quota } from '../platform/quotas';
import { found } from '../platform/refusal';
import type { AccountHooks } from './accountHooks';
import { User } from './entities';
import { idsByName, indexName } from './nameIndex';
import { phoneOwner } from './phoneOwners';
import { findProfiles } from './profiles';

/** Finding members by name or number. Aliases are never indexed. */
export function installDirectory(
  { http, db }: Platform,
  hooks: AccountHooks,
  lookups: Quota
): void {
  /** A number without a country code is read as one of the searcher's own country. */
  async function asPhone(userId: string, query: string): Promise<string | undefined> {
    if (!/\p{Nd}/u.test(query)) return undefined;
    const { phone } = await db.manager.findOneByOrFail(User, { id: userId });
    const own = parsePhoneNumberFromString(phone ?? '');
    return normalizePhone(query, own?.getPossibleCountries()[0]);
  }

  async function search(userId: string, query: string): Promise<Profile[]> {
    const phone = await asPhone(userId, query);
    if (phone) {
      await db.transact(tx => lookups.take(tx, userId));
      const ownerId = await phoneOwner(db.manager, phone);
      if (ownerId && ownerId !== userId) return findProfiles(db.manager, userId, [ownerId]);
    }
    const ids = await idsByName(db.manager, userId, query, limits.search.results);
    return findProfiles(db.manager, userId, ids);
  }

  http.route(peopleEndpoints.search, async ({ userId, query }) => ({
    items: await search(userId, query.q),
    nextCursor: null,
  }));
  http.route(peopleEndpoints.get, async ({ userId, params }) => {
    const [profile] = await findProfiles(db.manager, userId, [params.id]);
    return found(profile);
  });

  hooks.changed.add(async ({ tx, before, after }) => {
    if (after.displayName === before.displayName) return;
    await indexName(tx.manager, after.id, after.displayName);
  });
  hooks.deleted.add(({ tx, userId }) => indexName(tx.manager, userId, null));
}

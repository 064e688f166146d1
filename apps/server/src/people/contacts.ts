import { contactEndpoints, type Profile } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import type { Quota } from '../platform/quotas';
import { found } from '../platform/refusal';
import type { AccountHooks } from './accountHooks';
import { Contact } from './entities';
import { holdAccounts } from './locks';
import { phoneOwners } from './phoneOwners';
import { findProfiles } from './profiles';

/** The caller holds or has locked the accounts. Those who are contacts already stay as they are. */
export async function saveContacts(
  { manager }: Tx,
  ownerId: string,
  ids: string[],
  now: number
): Promise<void> {
  await manager.query('INSERT IGNORE INTO contacts (ownerId, contactUserId, addedAt) VALUES ?', [
    ids.map(id => [ownerId, id, new Date(now)]),
  ]);
}

export function installContacts(
  { http, db, clock }: Platform,
  hooks: AccountHooks,
  lookups: Quota
): void {
  async function add(tx: Tx, ownerId: string, ids: string[]): Promise<Profile[]> {
    const { manager } = tx;
    // A deletion on either side comes first and is seen here, or comes after and finds the contact.
    await holdAccounts(tx, [ownerId, ...ids]);
    const people = await findProfiles(manager, ownerId, [ownerId, ...ids]);
    found(people.find(person => person.id === ownerId));
    const others = people.filter(person => person.id !== ownerId);
    const userIds = others.filter(person => !person.isContact).map(person => person.id);
    if (userIds.length > 0) {
      await saveContacts(tx, ownerId, userIds, clock.now());
      await hooks.contactsAdded.run({ tx, ownerId, userIds });
    }
    return others.map(person => ({ ...person, isContact: true }));
  }

  http.route(contactEndpoints.list, async ({ userId }) => {
    const contacts = await db.manager.findBy(Contact, { ownerId: userId });
    const ids = contacts.map(contact => contact.contactUserId);
    return { items: await findProfiles(db.manager, userId, ids), nextCursor: null };
  });

  http.route(contactEndpoints.match, ({ userId, body }) =>
    db.transact(async tx => {
      const hashes = [...new Set(body.hashes)];
      await lookups.take(tx, userId, hashes.length);
      const ids = await phoneOwners(tx.manager, hashes);
      return { items: await add(tx, userId, ids), nextCursor: null };
    })
  );

  http.route(contactEndpoints.add, ({ userId, params }) =>
    db.transact(async tx => {
      const [added] = await add(tx, userId, [params.id]);
      found(added);
    })
  );

  http.route(contactEndpoints.remove, async ({ userId, params }) => {
    await db.manager.delete(Contact, { ownerId: userId, contactUserId: params.id });
  });

  hooks.exported.add(data =>
    data.addQuery(
      'contacts',
      `SELECT u.displayName AS name, c.addedAt FROM contacts c
       JOIN users u ON u.id = c.contactUserId WHERE c.ownerId = ? ORDER BY c.addedAt`
    )
  );

  hooks.deleted.add(async ({ tx, userId }) => {
    await tx.manager.delete(Contact, { ownerId: userId });
    await tx.manager.delete(Contact, { contactUserId: userId });
  });
}

import { In, IsNull } from 'typeorm';
import type { Tx } from '../db/database';
import { found } from '../platform/refusal';
import { User } from './entities';
import { phoneOwner } from './phoneOwners';

// Accounts are locked before conversations, and those before a feature's own rows.

/** Whether or not its sign-up is finished. */
export async function lockAccount({ manager }: Tx, id: string): Promise<User> {
  const where = { id, deletedAt: IsNull() };
  return found(await manager.findOne(User, { where, lock: { mode: 'pessimistic_write' } }));
}

/** The account that a number leads to. Waits for a deletion or suspension under way. */
export async function lockPhoneOwner({ manager }: Tx, phone: string): Promise<User | null> {
  const id = await phoneOwner(manager, phone);
  if (!id) return null;
  const where = { id, deletedAt: IsNull() };
  return manager.findOne(User, { where, lock: { mode: 'pessimistic_write' } });
}

/** Locks the accounts of signed-up members and returns them in the order asked for. */
export async function lockMembers<const Ids extends readonly string[]>(
  tx: Tx,
  ids: Ids
): Promise<{ -readonly [Index in keyof Ids]: User }> {
  const users = await tx.manager.find(User, {
    where: { id: In(ids) },
    order: { id: 'ASC' },
    lock: { mode: 'pessimistic_write' },
  });
  const members = ids.map(id => found(users.find(user => user.id === id && user.displayName)));
  return members as { -readonly [Index in keyof Ids]: User };
}

/** Keeps the accounts from changing until the commit. Others may hold them at the same time. */
export async function holdAccounts({ manager }: Tx, ids: string[]): Promise<void> {
  // Selecting a column that no index holds makes MySQL lock the rows themselves.
  await manager.query(
    'SELECT deletedAt FROM users WHERE id IN (?) ORDER BY id LOCK IN SHARE MODE',
    [ids]
  );
}

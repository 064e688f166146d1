import { In } from 'typeorm';
import type { Tx } from '../db/database';
import { User } from '../people/entities';
import { found } from '../platform/refusal';

/**
 * Locks the accounts of signed-up members and returns them in the order asked for. Accounts are
 * locked before conversations.
 */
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

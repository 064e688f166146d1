import { hashPhone, phoneSpellings } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { User } from './entities';

type PhoneColumns = Pick<
  User,
  'phone' | 'phoneHash' | 'otherPhoneHash' | 'formerPhone' | 'deleteAt'
>;

export const NO_PHONE: PhoneColumns = {
  phone: null,
  phoneHash: null,
  otherPhoneHash: null,
  formerPhone: null,
  deleteAt: null,
};

/** The columns of an account that has this number, by which it is found. */
export function phoneColumns(phone: string): PhoneColumns {
  const other = phoneSpellings(phone).find(spelling => spelling !== phone);
  const otherPhoneHash = other ? hashPhone(other) : null;
  return { ...NO_PHONE, phone, phoneHash: hashPhone(phone), otherPhoneHash };
}

/**
 * The ids of the accounts that these hashed numbers lead to, in either spelling. Where the two
 * spellings of a number have an account each, as they could in 1.0.0, each leads to its own.
 */
export async function phoneOwners(manager: EntityManager, hashes: string[]): Promise<string[]> {
  if (hashes.length === 0) return [];
  const rows = await manager.query<{ id: string }[]>(
    `SELECT id FROM users WHERE phoneHash IN (?)
     UNION
     SELECT u.id FROM users u LEFT JOIN users exact ON exact.phoneHash = u.otherPhoneHash
     WHERE u.otherPhoneHash IN (?) AND exact.id IS NULL`,
    [hashes, hashes]
  );
  return rows.map(row => row.id);
}

export async function phoneOwner(
  manager: EntityManager,
  phone: string
): Promise<string | undefined> {
  const [id] = await phoneOwners(manager, [hashPhone(phone)]);
  return id;
}

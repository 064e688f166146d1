import type { Tx } from '../db/database';
import { Hook } from '../platform/hook';
import type { User } from './entities';

/** Each runs inside the account's transaction, which has locked its row. */
export class AccountHooks {
  /** After a change to the profile, photo, alias or settings has been written. */
  readonly changed = new Hook<{ tx: Tx; before: User; after: User }>();
  readonly contactsAdded = new Hook<{ tx: Tx; ownerId: string; userIds: string[] }>();
  /** After the row has been emptied: each feature removes what it holds of the account. */
  readonly deleted = new Hook<{ tx: Tx; userId: string }>();
}

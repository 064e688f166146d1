import type { Tx } from '../db/database';
import { Hook } from '../platform/hook';
import type { DataExport } from './dataExport';
import type { User } from './entities';

/** Those with a `tx` run inside the account's transaction, which has locked its row. */
export class AccountHooks {
  /** After a change to the profile, photo, alias or settings has been written. */
  readonly changed = new Hook<{ tx: Tx; before: User; after: User }>();
  readonly contactsAdded = new Hook<{ tx: Tx; ownerId: string; userIds: string[] }>();
  /** A member has signed out another device of theirs, which may be lost. */
  readonly deviceSignedOut = new Hook<{ tx: Tx; userId: string }>();
  /** After the row has been emptied: each feature removes what it holds of the account. */
  readonly deleted = new Hook<{ tx: Tx; userId: string }>();
  /** A member downloads their data: each feature adds what it holds of theirs. */
  readonly exported = new Hook<DataExport>();
}

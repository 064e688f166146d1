import { phoneSpellings } from '@hereabouts/contracts';
import { In } from 'typeorm';
import type { Tx } from '../db/database';
import type { Accounts } from '../people/accounts';
import { lockAccount } from '../people/locks';
import type { Clock } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import { Suspension } from './entities';
import { keyedHash } from './keyedHash';
import type { Sessions } from './sessions';

export class Suspensions {
  constructor(
    private readonly sessions: Sessions,
    private readonly accounts: Accounts,
    private readonly clock: Clock,
    private readonly secret: string
  ) {}

  /** The number outlasts a deleted account, and the account outlasts a change of secret. */
  async refuseSuspended({ manager }: Tx, phone: string, userId: string): Promise<void> {
    const keys = phoneSpellings(phone).map(spelling => keyedHash(this.secret, spelling));
    const either = [{ phoneKey: In(keys) }, { userId }];
    if (await manager.existsBy(Suspension, either)) throw new Refusal('account_suspended');
  }

  async suspend(tx: Tx, userId: string): Promise<void> {
    const { phone } = await lockAccount(tx, userId);
    const phoneKey = keyedHash(this.secret, phone ?? userId);
    await tx.manager.save(Suspension, { phoneKey, userId, createdAt: new Date(this.clock.now()) });
    // Takes their card out of People, where it would otherwise stay up for hours.
    await this.accounts.changeIn(tx, userId, () => ({ locationSharing: false }));
    await this.sessions.end(tx, { userId });
  }

  async restore({ manager }: Tx, userId: string): Promise<void> {
    const { affected } = await manager.delete(Suspension, { userId });
    if (!affected) throw new Refusal('not_found', { message: 'That account is not suspended.' });
  }
}

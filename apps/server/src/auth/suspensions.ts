import type { Tx } from '../db/database';
import type { Clock } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import { Suspension } from './entities';
import { keyedHash } from './keyedHash';
import type { Sessions } from './sessions';

export class Suspensions {
  constructor(
    private readonly sessions: Sessions,
    private readonly clock: Clock,
    private readonly secret: string
  ) {}

  private keyOf(phone: string): string {
    return keyedHash(this.secret, phone);
  }

  async refuseSuspended({ manager }: Tx, phone: string): Promise<void> {
    const phoneKey = this.keyOf(phone);
    if (await manager.existsBy(Suspension, { phoneKey })) throw new Refusal('account_suspended');
  }

  /** The caller has locked the account's row, so that no sign-in slips in between. */
  async suspend(tx: Tx, userId: string, phone: string): Promise<void> {
    const createdAt = new Date(this.clock.now());
    await tx.manager.save(Suspension, { phoneKey: this.keyOf(phone), userId, createdAt });
    await this.sessions.end(tx, { userId });
  }

  async restore({ manager }: Tx, userId: string): Promise<void> {
    const { affected } = await manager.delete(Suspension, { userId });
    if (!affected) throw new Refusal('not_found', { message: 'That account is not suspended.' });
  }
}

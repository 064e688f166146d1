import { phoneSpellings, SECOND_MS, type ReportReason } from '@hereabouts/contracts';
import { In } from 'typeorm';
import type { Tx } from '../db/database';
import type { Accounts } from '../people/accounts';
import { lockAccount } from '../people/locks';
import { deleteDue } from '../platform/deleteDue';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { Suspension } from './entities';
import { keyedHash } from './keyedHash';
import type { Sessions } from './sessions';
import { noticeInForce } from './suspensionNotice';

export interface SuspensionTerms {
  reason: ReportReason | null;
  /** Null is for good. */
  lastsMs: number | null;
}

export class Suspensions {
  constructor(
    private readonly platform: Platform,
    private readonly sessions: Sessions,
    private readonly accounts: Accounts,
    private readonly secret: string
  ) {
    platform.deadlines.add(
      'suspensions',
      deleteDue(platform.db, Suspension, 'endsAt'),
      10 * SECOND_MS
    );
  }

  /** The number outlasts a deleted account, and the account outlasts a change of secret. */
  async refuseSuspended({ manager }: Tx, phone: string, userId: string): Promise<void> {
    const keys = phoneSpellings(phone).map(spelling => keyedHash(this.secret, spelling));
    const either = [{ phoneKey: In(keys) }, { userId }];
    const suspension = await noticeInForce(manager, either, this.platform.clock.now());
    if (suspension) throw new Refusal('account_suspended', { suspension });
  }

  /** One that is in force and ends later stays as it is. */
  async suspend(tx: Tx, userId: string, { reason, lastsMs }: SuspensionTerms): Promise<void> {
    const { manager } = tx;
    const now = this.platform.clock.now();
    const { phone } = await lockAccount(tx, userId);
    const phoneKey = keyedHash(this.secret, phone ?? userId);
    const endsAt = lastsMs === null ? null : new Date(now + lastsMs);
    const earlier = await manager.findOneBy(Suspension, { phoneKey });
    if (!earlier || Number(earlier.endsAt ?? Infinity) < Number(endsAt ?? Infinity)) {
      await manager.save(Suspension, {
        phoneKey,
        userId,
        reason,
        endsAt,
        createdAt: new Date(now),
      });
    }
    // Takes their card out of People, where it would otherwise stay up for hours.
    await this.accounts.changeIn(tx, userId, () => ({ locationSharing: false }));
    await this.sessions.end(tx, { userId }, 'suspended');
  }

  async restore({ manager }: Tx, userId: string): Promise<void> {
    const { affected } = await manager.delete(Suspension, { userId });
    if (!affected) throw new Refusal('not_found', { message: 'That account is not suspended.' });
  }
}

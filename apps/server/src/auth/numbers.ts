import {
  limits,
  MINUTE_MS,
  type authEndpoints,
  type EndpointRequest,
  type Me,
} from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Accounts } from '../people/accounts';
import { User } from '../people/entities';
import { lockAccount, lockPhoneOwner } from '../people/locks';
import { NO_PHONE, phoneColumns, phoneOwner } from '../people/phoneOwners';
import { claimDue } from '../platform/claimDue';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import type { Codes, Proof } from './codes';
import type { Dormancy } from './dormancy';
import type { Suspensions } from './suspensions';

type Change = EndpointRequest<typeof authEndpoints.changeNumber>['body'];

/** Moves numbers from one account to another. */
export class Numbers {
  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly codes: Codes,
    private readonly dormancy: Dormancy,
    private readonly suspensions: Suspensions
  ) {
    const deleteOverdue = claimDue(platform.db, {
      entity: User,
      column: 'deleteAt',
      limit: 1,
      async handle(tx, users) {
        for (const { id } of users) await accounts.remove(tx, id);
      },
    });
    platform.deadlines.add('accounts without a number', deleteOverdue, MINUTE_MS);
  }

  /** Frees a locked account's number. Its devices stay signed in, and can give it a new one. */
  async takeFrom(tx: Tx, holder: User): Promise<void> {
    // A sign-up that was never finished holds nothing.
    if (holder.displayName === null) return this.accounts.remove(tx, holder.id);
    if (!(await this.dormancy.isLongUnused(tx, holder))) throw new Refusal('phone_in_use');
    const deleteAt = new Date(this.platform.clock.now() + limits.account.withoutNumberMs);
    await this.accounts.changeIn(tx, holder.id, ({ phone }) => ({
      ...NO_PHONE,
      formerPhone: phone,
      deleteAt,
    }));
  }

  async change(userId: string, { phone, code, currentCode = '', takeOver }: Change): Promise<Me> {
    const { manager } = this.platform.db;
    // A repeat, whose first answer was lost.
    if ((await phoneOwner(manager, phone)) === userId) return this.accounts.read(userId);

    const { phone: current } = await manager.findOneByOrFail(User, { id: userId });
    const proofs: Proof[] = [{ phone, code }];
    if (current)
      proofs.unshift({ phone: current, code: currentCode, refusal: 'current_code_wrong' });
    return this.codes.redeem(proofs, async tx => {
      // Another device has changed it meanwhile.
      if ((await lockAccount(tx, userId)).phone !== current) throw new Refusal('code_expired');
      const holder = await lockPhoneOwner(tx, phone);
      await this.suspensions.refuseSuspended(tx, phone, holder?.id ?? userId);
      // It may be the caller's own older account, which would be lost without their knowing.
      if (!takeOver && holder?.displayName && (await this.dormancy.isLongUnused(tx, holder)))
        throw new Refusal('account_dormant');
      if (holder) await this.takeFrom(tx, holder);
      return this.accounts.changeIn(tx, userId, () => ({
        ...phoneColumns(phone),
        wrongAnswers: 0,
      }));
    });
  }
}

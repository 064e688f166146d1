import { randomInt } from 'node:crypto';
import { DAY_MS, limits, MINUTE_MS, phoneSpellings, type ErrorCode } from '@hereabouts/contracts';
import { parsePhoneNumberWithError } from 'libphonenumber-js';
import pLimit from 'p-limit';
import type { Tx } from '../db/database';
import { phoneOwner } from '../people/phoneOwners';
import { deleteDue } from '../platform/deleteDue';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import { SignIn } from './entities';
import { keyedHash } from './keyedHash';
import { SmsBudget } from './smsBudget';
import type { SmsSender } from './smsSender';

export interface CodeSettings {
  sms: SmsSender;
  /** Keys the hashes of codes, numbers and addresses. */
  secret: string;
  /** Bounds the SMS bill. */
  smsPerDay?: number;
  /** ISO codes of the only countries that are sent codes. */
  smsCountries?: string[];
}

/** Shows that the caller holds `phone`. */
export interface Proof {
  phone: string;
  code: string;
  /** In place of `code_wrong` and `code_expired`, to tell which of two codes failed. */
  refusal?: ErrorCode;
}

/** One-time codes, which prove that somebody holds a number. */
export class Codes {
  private readonly budget: SmsBudget;
  private readonly inTurn = pLimit(2);

  constructor(
    private readonly platform: Platform,
    private readonly settings: CodeSettings
  ) {
    const { db, deadlines, quotas } = platform;
    this.budget = new SmsBudget(quotas, settings.smsPerDay);
    deadlines.add('sign-ins', deleteDue(db, SignIn, 'forgetAt'), MINUTE_MS);
  }

  /** Resolves to the time from which another code may be asked for. */
  async send(phone: string, address: string): Promise<number> {
    const { clock, log } = this.platform;
    if (!this.serves(phone)) throw new Refusal('country_not_served');
    const code = String(randomInt(10 ** limits.code.digits)).padStart(limits.code.digits, '0');
    const codeHash = this.hash(phone, code);
    const now = clock.now();

    // Recorded before it is sent, so that requests made at once send one SMS between them.
    const { before, uses } = await this.transactInTurn(async tx => {
      await this.remember(tx, phone, new Date(now + DAY_MS));
      const before = found(await this.lock(tx, phone));
      const retryAt = (before.sentAt?.getTime() ?? 0) + limits.code.resendMs;
      if (now < retryAt) throw new Refusal('code_too_soon', { retryAt });
      await tx.manager.update(SignIn, before.phoneKey, { codeHash, sentAt: new Date(now) });
      const uses = await this.budget.take(tx, {
        phoneKey: before.phoneKey,
        addressKey: keyedHash(this.settings.secret, address),
        hasAccount: async () => (await phoneOwner(tx.manager, phone)) !== undefined,
      });
      return { before, uses };
    });

    try {
      await this.settings.sms.sendCode(phone, code);
      return now + limits.code.resendMs;
    } catch (error) {
      log.warn({ err: error }, 'SMS not sent');
      await this.transactInTurn(async tx => {
        const earlierCode = { codeHash: before.codeHash, sentAt: before.sentAt };
        await tx.manager.update(SignIn, { phoneKey: before.phoneKey, codeHash }, earlierCode);
        for (const use of uses) await use.refund(tx);
      });
      throw new Refusal('sms_failed');
    }
  }

  /**
   * Checks the codes, runs `admit` and uses them up, in one transaction. A refusal that is returned
   * rather than thrown, here or by `admit`, keeps the count of wrong tries from being rolled back.
   * After any refusal the right codes still work.
   */
  async redeem<Result>(
    proofs: Proof[],
    admit: (tx: Tx) => Promise<Result | Refusal>
  ): Promise<Result> {
    const { db, clock } = this.platform;
    const outcome = await db.transact(async tx => {
      for (const { phone, code, refusal } of proofs) {
        const signIn = await this.lock(tx, phone);
        if (!signIn?.sentAt || clock.now() >= signIn.sentAt.getTime() + limits.code.validMs) {
          throw new Refusal(refusal ?? 'code_expired');
        }
        if (signIn.codeHash !== this.hash(phone, code)) return this.countWrong(tx, signIn, refusal);
      }
      const result = await admit(tx);
      const phoneKeys = proofs.map(({ phone }) => this.hash(phone));
      if (!(result instanceof Refusal)) await tx.manager.delete(SignIn, phoneKeys);
      return result;
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  /** All wait for the overall cap's one row. A rush queues here, and leaves the pool to others. */
  private transactInTurn<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.inTurn(() => this.platform.db.transact(work));
  }

  private async countWrong(
    { manager }: Tx,
    { phoneKey, wrongTries }: SignIn,
    refusal: ErrorCode = 'code_wrong'
  ): Promise<Refusal> {
    if (wrongTries + 1 < limits.code.wrongTries) {
      await manager.update(SignIn, phoneKey, { wrongTries: wrongTries + 1 });
      return new Refusal(refusal);
    }
    const retryAt = this.platform.clock.now() + limits.code.lockMs;
    const lockedUntil = new Date(retryAt);
    await manager.update(SignIn, phoneKey, { lockedUntil, wrongTries: 0, codeHash: null });
    return new Refusal('code_locked', { retryAt });
  }

  private async remember({ manager }: Tx, phone: string, forgetAt: Date): Promise<void> {
    await manager.query(
      `INSERT INTO sign_ins (phoneKey, wrongTries, forgetAt) VALUES (?, 0, ?)
       ON DUPLICATE KEY UPDATE forgetAt = ?`,
      [this.hash(phone), forgetAt, forgetAt]
    );
  }

  /** Makes a number's requests take turns, and refuses them during a lockout. */
  private async lock({ manager }: Tx, phone: string): Promise<SignIn | null> {
    const signIn = await manager.findOne(SignIn, {
      where: { phoneKey: this.hash(phone) },
      lock: { mode: 'pessimistic_write' },
    });
    const retryAt = signIn?.lockedUntil?.getTime() ?? 0;
    if (this.platform.clock.now() < retryAt) throw new Refusal('code_locked', { retryAt });
    return signIn;
  }

  private serves(phone: string): boolean {
    const { smsCountries } = this.settings;
    return !smsCountries || smsCountries.includes(parsePhoneNumberWithError(phone).country ?? '');
  }

  /** The same for each spelling of a number, so that they share one code, lockout and allowance. */
  private hash(phone: string, code = ''): string {
    const [mainSpelling] = phoneSpellings(phone);
    return keyedHash(this.settings.secret, mainSpelling + code);
  }
}

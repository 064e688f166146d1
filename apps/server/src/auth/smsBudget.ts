import { DAY_MS, limits } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Quota, Quotas, QuotaUse } from '../platform/quotas';
import { Refusal } from '../platform/refusal';

const DEFAULT_SMS_PER_DAY = 20_000;
/** The part that is kept for numbers that have an account. */
const RESERVE = 1 / 5;
/** The part of each pool that one address may take. A whole festival may be behind that address. */
const ADDRESS_SHARE = 1 / 4;

interface Pool {
  perAddress: Quota;
  overall: Quota;
}

interface Text {
  phoneKey: string;
  addressKey: string;
  hasAccount: () => Promise<boolean>;
}

/** The texts that may be sent in a day, shared so that nobody can use up everybody else's. */
export class SmsBudget {
  private readonly perNumber: Quota;
  private readonly general: Pool;
  private readonly reserve: Pool;

  constructor(quotas: Quotas, perDay = DEFAULT_SMS_PER_DAY) {
    const { perNumberPerDay } = limits.code;
    const daily = (name: string, limit: number): Quota =>
      quotas.define({ name, limit, windowMs: DAY_MS, refusal: 'code_daily_limit' });
    const pool = (name: string, size: number): Pool => {
      const share = Math.max(Math.floor(size * ADDRESS_SHARE), perNumberPerDay);
      return { perAddress: daily(`${name} by address`, share), overall: daily(name, size) };
    };
    const reserved = Math.floor(perDay * RESERVE);
    this.perNumber = daily('codes', perNumberPerDay);
    this.general = pool('sms', perDay - reserved);
    this.reserve = pool('sms reserve', reserved);
  }

  async take(tx: Tx, { phoneKey, addressKey, hasAccount }: Text): Promise<QuotaUse[]> {
    const own = await this.perNumber.take(tx, phoneKey);
    const shared = await takeFrom(tx, this.general, addressKey).catch(async (error: unknown) => {
      if (!(error instanceof Refusal && (await hasAccount()))) throw error;
      return takeFrom(tx, this.reserve, addressKey);
    });
    return [own, ...shared];
  }
}

/** Takes from the address's share and from the whole, or from neither. */
async function takeFrom(tx: Tx, pool: Pool, addressKey: string): Promise<QuotaUse[]> {
  const share = await pool.perAddress.take(tx, addressKey);
  try {
    return [share, await pool.overall.take(tx, 'all')];
  } catch (error) {
    if (error instanceof Refusal) await share.refund(tx);
    throw error;
  }
}

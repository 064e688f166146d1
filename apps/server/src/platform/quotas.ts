import { MINUTE_MS, type ErrorCode } from '@hereabouts/contracts';
import { Column, Entity, Index, type EntityManager } from 'typeorm';
import { AsciiColumn, TimeColumn } from '../db/columns';
import type { Database, Tx } from '../db/database';
import { deleteDue } from './deleteDue';
import type { Clock } from './clock';
import type { Deadlines } from './deadlines';
import { Refusal } from './refusal';

/** A larger quota pools its uses in this many steps of its window, so that its row stays small. */
const MAX_ENTRIES = 96;

@Entity('quotas')
@Index('quotas_emptyAt', ['emptyAt'])
export class QuotaUsage {
  @AsciiColumn(32, { primary: true }) name!: string;
  @AsciiColumn(64, { primary: true }) subject!: string;
  /** Amounts by the epoch millisecond at which they leave the window. */
  @Column({ type: 'simple-json' }) uses!: Record<number, number>;
  @TimeColumn() emptyAt!: Date;
}

interface QuotaRule {
  name: string;
  limit: number;
  windowMs: number;
  refusal: ErrorCode;
}

export interface QuotaUse {
  remaining: number;
  /** Gives the amount back, in a later transaction. */
  refund(tx: Tx): Promise<void>;
}

interface QuotaBalance {
  remaining: number;
  /** When there will be room again, if there is none. */
  retryAt?: number;
}

export interface Quota {
  /** Takes all of `amount`, or refuses with the time at which that much will be free. */
  take(tx: Tx, subject: string, amount?: number): Promise<QuotaUse>;
  balance(subject: string): Promise<QuotaBalance>;
  /** Erases the subject's uses. */
  forget(tx: Tx, subject: string): Promise<void>;
}

type UsageKey = Pick<QuotaUsage, 'name' | 'subject'>;

/** Rolling-window allowances that hold across processes and restarts. */
export class Quotas {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    deadlines: Deadlines
  ) {
    deadlines.add('quotas', deleteDue(db, QuotaUsage, 'emptyAt'), MINUTE_MS);
  }

  define(rule: QuotaRule): Quota {
    return {
      take: (tx, subject, amount = 1) => this.take(tx, rule, subject, amount),
      balance: subject => this.balance(rule, subject),
      forget: async ({ manager }, subject) => {
        await manager.delete(QuotaUsage, { name: rule.name, subject });
      },
    };
  }

  private async balance({ name, limit }: QuotaRule, subject: string): Promise<QuotaBalance> {
    const uses = await this.usesInWindow(this.db.manager, { name, subject });
    const remaining = limit - total(uses);
    return remaining > 0 ? { remaining } : { remaining: 0, retryAt: freedAt(uses, 1 - remaining) };
  }

  private async take(tx: Tx, rule: QuotaRule, subject: string, amount: number): Promise<QuotaUse> {
    const key = { name: rule.name, subject };
    const uses = await this.lock(tx, key);
    const remaining = rule.limit - total(uses) - amount;
    if (remaining < 0) throw new Refusal(rule.refusal, { retryAt: freedAt(uses, -remaining) });

    const stepMs = rule.limit > MAX_ENTRIES ? Math.ceil(rule.windowMs / MAX_ENTRIES) : 1;
    const lapsesAt = Math.floor((this.clock.now() + rule.windowMs) / stepMs) * stepMs;
    await record(tx, key, uses, lapsesAt, amount);
    return {
      remaining,
      refund: async later => {
        const current = await this.lock(later, key);
        if (current.has(lapsesAt)) await record(later, key, current, lapsesAt, -amount);
      },
    };
  }

  /** The upsert locks the row, whether or not it existed. */
  private async lock({ manager }: Tx, key: UsageKey): Promise<Map<number, number>> {
    await manager.query(
      `INSERT INTO quotas (name, subject, uses, emptyAt) VALUES (?, ?, '{}', ?)
       ON DUPLICATE KEY UPDATE emptyAt = emptyAt`,
      [key.name, key.subject, new Date(this.clock.now())]
    );
    return this.usesInWindow(manager, key);
  }

  private async usesInWindow(manager: EntityManager, key: UsageKey): Promise<Map<number, number>> {
    const uses = (await manager.findOneBy(QuotaUsage, key))?.uses ?? {};
    const entries = Object.entries(uses).map(([at, used]) => [Number(at), used] as const);
    return new Map(entries.filter(([at, used]) => at > this.clock.now() && used > 0));
  }
}

function total(uses: Map<number, number>): number {
  return [...uses.values()].reduce((sum, used) => sum + used, 0);
}

async function record(
  { manager }: Tx,
  key: UsageKey,
  uses: Map<number, number>,
  lapsesAt: number,
  change: number
): Promise<void> {
  uses.set(lapsesAt, (uses.get(lapsesAt) ?? 0) + change);
  const emptyAt = new Date(Math.max(...uses.keys()));
  await manager.update(QuotaUsage, key, { uses: Object.fromEntries(uses), emptyAt });
}

/** Undefined if more is asked for than the quota ever holds. */
function freedAt(uses: Map<number, number>, shortfall: number): number | undefined {
  let freed = 0;
  return [...uses].sort(([a], [b]) => a - b).find(([, used]) => (freed += used) >= shortfall)?.[0];
}

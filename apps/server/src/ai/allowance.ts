import { HOUR_MS, limits, type AiAction } from '@hereabouts/contracts';
import type { Platform } from '../service/platform';
import type { Quota } from '../platform/quotas';
import { Refusal } from '../platform/refusal';

/** The requests that each member may make in a rolling hour, across all AI actions. */
export class Allowance {
  readonly quota: Quota;

  constructor(private readonly platform: Platform) {
    this.quota = platform.quotas.define({
      name: 'ai',
      limit: limits.ai.requestsPerHour,
      windowMs: HOUR_MS,
      refusal: 'ai_limit',
    });
  }

  /** Runs `work` as one request. A failure is free; a cancellation is not, as the model worked. */
  async spend<Result>(
    userId: string,
    kind: AiAction,
    signal: AbortSignal,
    work: () => Promise<Result>
  ): Promise<Result> {
    const { db, log } = this.platform;
    const use = await db.transact(tx => this.quota.take(tx, userId));
    try {
      return await work();
    } catch (error) {
      if (!signal.aborted) {
        log.warn({ err: error, kind }, 'AI request failed');
        await db.transact(tx => use.refund(tx));
      }
      throw new Refusal('ai_failed');
    }
  }
}

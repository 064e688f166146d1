import { randomUUID } from 'node:crypto';
import { HOUR_MS, limits, MINUTE_MS, type AiAction } from '@hereabouts/contracts';
import { MoreThan, type EntityManager } from 'typeorm';
import { deleteDue } from '../platform/deleteDue';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { AiRequest } from './entities';

interface Standing {
  remaining: number;
  /** When the limit lifts, if it is reached. */
  retryAt?: number;
}

/** The requests that each member may make in a rolling hour, across all AI actions. */
export class Allowance {
  constructor(private readonly platform: Platform) {
    const deleteUpTo = deleteDue(platform.db, AiRequest, 'createdAt');
    platform.deadlines.add('ai requests', now => deleteUpTo(now - HOUR_MS), MINUTE_MS);
  }

  async standing(manager: EntityManager, userId: string): Promise<Standing> {
    const requests = await manager.find(AiRequest, {
      where: { userId, createdAt: MoreThan(new Date(this.platform.clock.now() - HOUR_MS)) },
      order: { createdAt: 'DESC' },
    });
    const blocking = requests[limits.ai.requestsPerHour - 1];
    return blocking
      ? { remaining: 0, retryAt: blocking.createdAt.getTime() + HOUR_MS }
      : { remaining: limits.ai.requestsPerHour - requests.length };
  }

  /** Runs `work` as one request. A failure is free; a cancellation is not, as the model worked. */
  async spend<Result>(
    userId: string,
    kind: AiAction,
    signal: AbortSignal,
    work: () => Promise<Result>
  ): Promise<Result> {
    const { db, clock, log } = this.platform;
    const id = randomUUID();
    await db.transact(async ({ manager }) => {
      await manager.query('SELECT id FROM users WHERE id = ? FOR UPDATE', [userId]);
      const { remaining, retryAt } = await this.standing(manager, userId);
      if (remaining === 0) throw new Refusal('ai_limit', { retryAt });
      await manager.insert(AiRequest, { id, userId, kind, createdAt: new Date(clock.now()) });
    });

    try {
      return await work();
    } catch (error) {
      if (!signal.aborted) {
        log.warn({ err: error, kind }, 'AI request failed');
        await db.manager.delete(AiRequest, { id });
      }
      throw new Refusal('ai_failed');
    }
  }
}

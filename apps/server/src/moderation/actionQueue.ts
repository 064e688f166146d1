import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Database, Tx } from '../db/database';
import { claimDue } from '../platform/claimDue';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { QueuedAction, type Action } from './entities';

const CHECK_EVERY_MS = 50;
const CHECKS = 200;

/**
 * The command hands its action to a running server through MySQL. Only a server can reach the
 * sockets and caches, and this way needs neither Redis nor an open port.
 */
export async function queueAction({ manager }: Database, action: Action): Promise<void> {
  const id = randomUUID();
  await manager.insert(QueuedAction, { id, action, dueAt: new Date(0), refusal: null });
  try {
    for (let check = 0; check < CHECKS; check++) {
      await pause(CHECK_EVERY_MS);
      const { dueAt, refusal } = await manager.findOneByOrFail(QueuedAction, { id });
      if (refusal) throw new Refusal('invalid_request', { message: refusal });
      if (!dueAt) return;
    }
    throw new Refusal('unavailable', { message: 'No server answered. Start one and try again.' });
  } finally {
    await manager.delete(QueuedAction, id);
  }
}

/** `act` must refuse before it writes, since a refusal is recorded in the same transaction. */
export function runQueuedActions(
  { db, deadlines, log }: Platform,
  act: (tx: Tx, action: Action) => Promise<void>
): void {
  async function handle(tx: Tx, queued: QueuedAction[]): Promise<void> {
    for (const { id, action } of queued) {
      let refusal: string | null = null;
      try {
        await act(tx, action);
        tx.afterCommit(() => log.info({ action }, 'moderated'));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refusal = error.message;
      }
      await tx.manager.update(QueuedAction, id, { dueAt: null, refusal });
    }
  }
  deadlines.add(
    'moderation',
    claimDue(db, { entity: QueuedAction, column: 'dueAt', limit: 1, handle })
  );
}

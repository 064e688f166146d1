import { limits, type ClientEventOf } from '@hereabouts/contracts';
import { In } from 'typeorm';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import type { Connection } from '../realtime/connection';
import { CallLine } from './entities';

const RENEW_EVERY_MS = limits.call.absenceMs / 6;

/**
 * Ties each side of a call to one socket, on a lease. Only the process that holds the socket renews
 * it, so a call runs out alike whether its phone has gone or its process was killed.
 */
export class Lines {
  /** Spares the database a query for each of the many sockets that never carried a call. */
  private readonly carriers = new Set<Connection>();
  private renewedAt = 0;

  constructor(private readonly platform: Platform) {}

  async hold(tx: Tx, callId: string, connection: Connection): Promise<void> {
    const { id: connectionId, userId, sessionId } = connection;
    this.carriers.add(connection);
    const lease = { sessionId, connectionId, dueAt: this.leaseEnd() };
    await tx.manager.update(CallLine, { userId, callId }, lease);
  }

  /** Starts the wait for a device whose socket has closed. Gives the id of the call it was in. */
  async release(connection: Connection): Promise<string | undefined> {
    if (!this.carriers.delete(connection)) return undefined;
    const held = { userId: connection.userId, connectionId: connection.id };
    return this.platform.db.transact(async ({ manager }) => {
      const line = await manager.findOneBy(CallLine, held);
      await manager.update(CallLine, held, { connectionId: null, dueAt: this.leaseEnd() });
      return line?.callId;
    });
  }

  async renew(now: number): Promise<void> {
    if (this.carriers.size === 0 || Math.abs(now - this.renewedAt) < RENEW_EVERY_MS) return;
    const carriers = [...this.carriers];
    const held = {
      userId: In(carriers.map(({ userId }) => userId)),
      connectionId: In(carriers.map(({ id }) => id)),
    };
    await this.platform.db.transact(({ manager }) =>
      manager.update(CallLine, held, { dueAt: this.leaseEnd() })
    );
    this.renewedAt = now;
  }

  /** A signal for a device that is away is dropped: on its return the two negotiate afresh. */
  async relay(event: ClientEventOf<'call.signal'>, connection: Connection): Promise<void> {
    const { db, sockets } = this.platform;
    const lines = await db.manager.findBy(CallLine, { callId: event.callId });
    const mine = lines.find(line => line.connectionId === connection.id);
    const theirs = lines.find(line => line !== mine);
    if (!mine || !theirs?.sessionId) throw new Refusal('not_in_call');
    if (theirs.connectionId) sockets.send([theirs.userId], event, { only: theirs.connectionId });
  }

  private leaseEnd(): Date {
    return new Date(this.platform.clock.now() + limits.call.absenceMs);
  }
}

import { hash, randomBytes, randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import { In } from 'typeorm';
import type { Tx } from '../db/database';
import type { Topic } from '../bus/bus';
import type { Authenticate, Caller } from '../platform/caller';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { Session } from './entities';

const CACHED_SESSIONS = 100_000;
/** Bounds the harm of a sign-out that nobody was told of, such as one made by hand in SQL. */
const CACHED_MS = 10 * MINUTE_MS;

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** A token, and the row that stands for it. */
export function newSession(
  userId: string,
  now: number,
  token = randomBytes(32).toString('hex')
): { token: string; session: Session } {
  const tokenHash = hashToken(token);
  return { token, session: { id: randomUUID(), tokenHash, userId, createdAt: new Date(now) } };
}

export class Sessions {
  /** By token hash, for finished profiles only. */
  private readonly callers = new LRUCache<string, Caller>({ max: CACHED_SESSIONS, ttl: CACHED_MS });
  private readonly endedTokens: Topic<string[]>;
  private endings = 0;
  private unauditedGaps = 0;

  constructor(private readonly platform: Pick<Platform, 'db' | 'bus' | 'sockets' | 'deadlines'>) {
    const { bus, deadlines } = platform;
    this.endedTokens = bus.topic('endedTokens');
    this.endedTokens.subscribe(tokenHashes => {
      this.endings++;
      for (const tokenHash of tokenHashes) this.callers.delete(tokenHash);
    });
    bus.onGap(() => {
      this.unauditedGaps++;
      this.forgetAll();
    });
    deadlines.add('session audit', () => this.auditSockets());
  }

  readonly authenticate: Authenticate = async (token, access) => {
    const tokenHash = hashToken(token);
    const cached = this.callers.get(tokenHash);
    if (cached) return cached;

    const endingsBefore = this.endings;
    const [row] = await this.platform.db.manager.query<(Caller & { name: string | null })[]>(
      `SELECT s.id AS sessionId, s.userId, u.displayName AS name
       FROM sessions s JOIN users u ON u.id = s.userId WHERE s.tokenHash = ?`,
      [tokenHash]
    );
    if (!row) throw new Refusal('unauthorized');
    // The session that ended while the answer was on its way may be this one.
    if (this.endings !== endingsBefore) return this.authenticate(token, access);

    const { name, ...caller } = row;
    if (name !== null) this.callers.set(tokenHash, caller);
    else if (access === 'member') throw new Refusal('profile_incomplete');
    return caller;
  };

  /** Ends one session or, without `id`, all of the member's, in every process. */
  async end(tx: Tx, which: { userId: string; id?: string }): Promise<void> {
    const sessions = await tx.manager.findBy(Session, which);
    await tx.manager.delete(Session, which);
    tx.afterCommit(() => {
      this.endedTokens.publish(sessions.map(session => session.tokenHash));
      this.platform.sockets.disconnect(which.userId, which.id);
    });
  }

  private forgetAll(): void {
    this.endings++;
    this.callers.clear();
  }

  /** A lost publish may have been a sign-out. As a job, this waits out a database outage too. */
  private async auditSockets(): Promise<boolean> {
    const gaps = this.unauditedGaps;
    if (gaps === 0) return false;
    const { db, sockets } = this.platform;
    const { connections } = sockets;
    const live = await db.manager.find(Session, {
      select: { id: true },
      where: { id: In(connections.map(connection => connection.sessionId)) },
    });
    const liveIds = new Set(live.map(session => session.id));
    const ended = connections.filter(connection => !liveIds.has(connection.sessionId));
    if (ended.length > 0) this.forgetAll();
    for (const { userId, sessionId } of ended) sockets.disconnect(userId, sessionId);
    this.unauditedGaps -= gaps;
    return false;
  }
}

import { hash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type SessionEnd } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import { In, type FindOperator } from 'typeorm';
import type { Tx } from '../db/database';
import type { Topic } from '../bus/bus';
import type { Authenticate, Caller } from '../platform/caller';
import { deleteDue } from '../platform/deleteDue';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { EndedSession, Session } from './entities';
import { SessionUse } from './sessionUse';
import { noticeInForce } from './suspensionNotice';

const CACHED_SESSIONS = 100_000;
/** Bounds the harm of a sign-out that nobody was told of, such as one made by hand in SQL. */
const CACHED_MS = 10 * MINUTE_MS;
const REASON_KEPT_MS = 90 * DAY_MS;

type CallerRow = Caller & Pick<Session, 'lastUsedAt'> & { name: string | null };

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
  const times = { createdAt: new Date(now), lastUsedAt: new Date(now) };
  return { token, session: { id: randomUUID(), tokenHash, userId, deviceName: null, ...times } };
}

export class Sessions {
  readonly use: SessionUse;
  /** By token hash, for finished profiles only. */
  private readonly callers = new LRUCache<string, { caller: Caller; usedAt: number }>({
    max: CACHED_SESSIONS,
    ttl: CACHED_MS,
  });
  private readonly endedTokens: Topic<string[]>;
  private endings = 0;
  private unauditedGaps = 0;

  constructor(
    private readonly platform: Pick<Platform, 'db' | 'clock' | 'bus' | 'sockets' | 'deadlines'>
  ) {
    const { db, bus, deadlines } = platform;
    this.use = new SessionUse(platform);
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
    deadlines.add('ended sessions', deleteDue(db, EndedSession, 'forgetAt'), MINUTE_MS);
  }

  readonly authenticate: Authenticate = async (token, access) => {
    const tokenHash = hashToken(token);
    const cached = this.callers.get(tokenHash);
    if (cached) {
      cached.usedAt = this.use.note(cached.caller.sessionId, cached.usedAt);
      return cached.caller;
    }

    const { manager } = this.platform.db;
    const endingsBefore = this.endings;
    const [row] = await manager.query<CallerRow[]>(
      `SELECT s.id AS sessionId, s.userId, s.lastUsedAt, u.displayName AS name
       FROM sessions s JOIN users u ON u.id = s.userId WHERE s.tokenHash = ?`,
      [tokenHash]
    );
    if (!row) throw await this.refusalOf(tokenHash);
    // The session that ended while the answer was on its way may be this one.
    if (this.endings !== endingsBefore) return this.authenticate(token, access);

    const { name, lastUsedAt, ...caller } = row;
    const usedAt = this.use.note(caller.sessionId, lastUsedAt?.getTime() ?? 0);
    if (name !== null) this.callers.set(tokenHash, { caller, usedAt });
    else if (access === 'member') throw new Refusal('profile_incomplete');
    return caller;
  };

  /** Ends those of a member's sessions that `id` matches or, without it, all, in every process. */
  async end(
    tx: Tx,
    which: { userId: string; id?: string | FindOperator<string> },
    reason?: SessionEnd
  ): Promise<void> {
    const { manager } = tx;
    const { clock, sockets } = this.platform;
    const { userId } = which;
    // The account remembers their use. This locks it too, so that two endings take turns.
    await manager.query(
      `UPDATE users u SET u.lastUsedAt = GREATEST(u.lastUsedAt,
         (SELECT COALESCE(MAX(s.lastUsedAt), u.lastUsedAt) FROM sessions s WHERE s.userId = u.id))
       WHERE u.id = ?`,
      [userId]
    );
    const sessions = await manager.findBy(Session, which);
    if (sessions.length === 0) return;
    await manager.delete(Session, which);
    if (reason) {
      const forgetAt = new Date(clock.now() + REASON_KEPT_MS);
      const shared = { reason, forgetAt, suspendedId: reason === 'suspended' ? userId : null };
      const ended = sessions.map(({ id, tokenHash }) => ({ id, tokenHash, ...shared }));
      await manager.insert(EndedSession, ended);
    }
    tx.afterCommit(() => {
      this.endedTokens.publish(sessions.map(session => session.tokenHash));
      for (const { id } of sessions) sockets.disconnect(userId, id, reason);
      sockets.send([userId], { type: 'sessions.changed' });
    });
  }

  private async refusalOf(tokenHash: string): Promise<Refusal> {
    const { db, clock } = this.platform;
    const ended = await db.manager.findOneBy(EndedSession, { tokenHash });
    const suspension = ended?.suspendedId
      ? await noticeInForce(db.manager, [{ userId: ended.suspendedId }], clock.now())
      : undefined;
    return new Refusal('unauthorized', { sessionEnd: ended?.reason, suspension });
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
    for (const { userId, sessionId: id } of ended) {
      sockets.disconnect(userId, id, (await db.manager.findOneBy(EndedSession, { id }))?.reason);
    }
    this.unauditedGaps -= gaps;
    return false;
  }
}

import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Database } from '../db/database';
import type { Authenticate } from '../platform/caller';
import { Refusal } from '../platform/refusal';
import type { Session } from './entities';

/** A new token, and the row that stands for it. */
export function newSession(userId: string, now: number): { token: string; session: Session } {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hash('sha256', token);
  return { token, session: { id: randomUUID(), tokenHash, userId, createdAt: new Date(now) } };
}

export class Sessions {
  constructor(private readonly db: Database) {}

  readonly authenticate: Authenticate = async (token, access) => {
    const [row] = await this.db.manager.query<
      { sessionId: string; userId: string; displayName: string | null }[]
    >(
      `SELECT s.id AS sessionId, s.userId, u.displayName
       FROM sessions s JOIN users u ON u.id = s.userId WHERE s.tokenHash = ?`,
      [hash('sha256', token)]
    );
    if (!row) throw new Refusal('unauthorized');
    if (access === 'member' && row.displayName === null) throw new Refusal('profile_incomplete');
    return { userId: row.userId, sessionId: row.sessionId };
  };
}

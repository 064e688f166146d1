import { randomBytes } from 'node:crypto';
import { limits, MINUTE_MS } from '@hereabouts/contracts';
import type { Proof } from '../../auth/codes';
import type { Auth } from '../../auth/installAuth';
import { hashToken } from '../../auth/sessions';
import { deleteDue } from '../../platform/deleteDue';
import { Refusal } from '../../platform/refusal';
import type { Platform } from '../../service/platform';
import { Moderator, ModeratorSession } from '../entities';
import { IS_IN_GOOD_STANDING } from './roster';

export interface SignedInModerator {
  actorId: string;
  actorName: string;
}

export class ModeratorSessions {
  constructor(
    private readonly platform: Platform,
    private readonly auth: Auth
  ) {
    const { db, deadlines } = platform;
    deadlines.add('moderator sessions', deleteDue(db, ModeratorSession, 'expiresAt'), MINUTE_MS);
  }

  /** Resolves to a token. Only the holder of a number learns whether it is a moderator's. */
  begin(proof: Proof): Promise<string> {
    return this.auth.withOwner(proof, async (tx, { id: userId }) => {
      const now = this.platform.clock.now();
      if (!(await tx.manager.existsBy(Moderator, { userId }))) throw new Refusal('not_found');
      await this.auth.suspensions.refuseSuspended(tx, proof.phone, userId);
      await tx.manager.update(Moderator, userId, { lastUsedAt: new Date(now) });
      const token = randomBytes(32).toString('hex');
      const expiresAt = new Date(now + limits.moderation.sessionMs);
      await tx.manager.insert(ModeratorSession, { tokenHash: hashToken(token), userId, expiresAt });
      return token;
    });
  }

  /** Asked of MySQL each time, so that revoking takes effect at once in every process. */
  async moderatorOf(token: string): Promise<SignedInModerator | undefined> {
    const { db, clock } = this.platform;
    const [moderator] = await db.manager.query<SignedInModerator[]>(
      `SELECT u.id AS actorId, u.displayName AS actorName
       FROM moderator_sessions s JOIN moderators m USING (userId) JOIN users u ON u.id = m.userId
       WHERE s.tokenHash = ? AND s.expiresAt > ? AND ${IS_IN_GOOD_STANDING}`,
      [hashToken(token), new Date(clock.now())]
    );
    return moderator;
  }

  async end(token: string): Promise<void> {
    await this.platform.db.manager.delete(ModeratorSession, hashToken(token));
  }
}

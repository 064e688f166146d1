import { limits, MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import { LessThanOrEqual } from 'typeorm';
import type { SmsSender } from '../../auth/smsSender';
import type { Tx } from '../../db/database';
import type { Platform } from '../../service/platform';
import { openTo } from '../cases/queue';
import { Case, Moderator } from '../entities';
import { IS_IN_GOOD_STANDING } from './roster';

const RETRY_MS = 5 * MINUTE_MS;

/** Has every moderator texted: at once, or when the quiet time after their last text is over. */
export async function alertModerators({ manager }: Tx, accusedId: string): Promise<void> {
  await manager.query('UPDATE moderators SET alertAt = quietUntil WHERE userId <> ?', [accusedId]);
}

/** A text passes through carriers and shows on a locked screen, so it holds no member's words. */
export function sendAlerts(
  { db, deadlines, log }: Platform,
  sms: SmsSender,
  publicUrl?: string
): void {
  const where = publicUrl ? `at ${publicUrl}/moderation` : 'on the moderation page';

  async function alert(userId: string, phone: string, now: number): Promise<void> {
    // Of several processes, the one that clears the time sends the text.
    const { affected } = await db.manager.update(
      Moderator,
      { userId, alertAt: LessThanOrEqual(new Date(now)) },
      { alertAt: null, quietUntil: new Date(now + limits.moderation.alertGapMs) }
    );
    const waiting =
      affected && (await db.manager.countBy(Case, { isUrgent: true, ...openTo(userId) }));
    if (!waiting) return;
    const cases = waiting === 1 ? 'case waits' : 'cases wait';
    try {
      await sms.sendText(phone, `Hereabouts: ${waiting} danger or child safety ${cases} ${where}`);
    } catch (error) {
      log.warn({ err: error }, 'moderator not alerted');
      const retryAt = new Date(now + RETRY_MS);
      await db.manager.update(Moderator, userId, { alertAt: retryAt, quietUntil: retryAt });
    }
  }

  deadlines.add(
    'moderator alerts',
    async now => {
      const due = await db.manager.query<{ userId: string; phone: string }[]>(
        `SELECT m.userId, u.phone FROM moderators m JOIN users u ON u.id = m.userId
         WHERE m.alertAt <= ? AND u.phone IS NOT NULL AND ${IS_IN_GOOD_STANDING}
         AND EXISTS (SELECT 1 FROM moderation_cases c WHERE c.isUrgent = 1 AND c.accusedId <> m.userId)`,
        [new Date(now)]
      );
      await Promise.all(due.map(({ userId, phone }) => alert(userId, phone, now)));
      return false;
    },
    SECOND_MS
  );
}

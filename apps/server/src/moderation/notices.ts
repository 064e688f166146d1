import { reportEndpoints } from '@hereabouts/contracts';
import { IsNull, Not } from 'typeorm';
import { found } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { Report } from './entities';

/** A reporter hears whether moderators acted but not how, which could tell whose an alias is. */
export function installNotices({ http, db }: Platform): void {
  http.route(reportEndpoints.notices, async ({ userId }) => {
    const reports = await db.manager.find(Report, {
      select: { id: true, target: true, notice: true, createdAt: true },
      where: { reporterId: userId, notice: Not(IsNull()) },
      order: { createdAt: 'ASC' },
    });
    const items = reports.map(({ id, target, notice, createdAt }) => ({
      id,
      target,
      outcome: found(notice),
      reportedAt: createdAt.toISOString(),
    }));
    return { items, nextCursor: null };
  });

  http.route(reportEndpoints.dismissNotice, async ({ userId, params: { id } }) => {
    await db.manager.update(Report, { id, reporterId: userId }, { notice: null });
  });
}

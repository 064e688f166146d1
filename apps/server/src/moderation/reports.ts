import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  limits,
  reportEndpoints,
  urgentReasons,
  type ReportTarget,
} from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Conversations } from '../conversations';
import { repeatableId } from '../db/repeatableId';
import { Avatar } from '../people/entities';
import { lockAccount } from '../people/locks';
import type { Photos } from '../photos/photos';
import type { Platform } from '../service/platform';
import { caseIdOf, changeReports } from './cases/cases';
import { Report } from './entities';
import { alertModerators } from './moderators/alerts';
import { copyReportedPhotos } from './reportedPhotos';
import type { Seen } from './seen';

export interface Evidence {
  accusedId: string;
  /** What the reporter can see of it, or could without blocks, copied as JSON. */
  seen: Seen;
  /** Whether the reporter sees the accused's photo, which is then copied too. */
  showsPhoto?: boolean;
}

/** Refuses whatever the reporter cannot see. */
type Collector<Target> = (
  manager: EntityManager,
  reporterId: string,
  target: Target
) => Promise<Evidence>;

export type Collectors = { [Target in ReportTarget as Target['kind']]: Collector<Target> };

export function installReports(
  platform: Platform,
  collectors: Collectors,
  { folds }: Conversations,
  photos: Photos
): void {
  const { http, db, clock, quotas } = platform;
  const daily = quotas.define({
    name: 'reports',
    limit: limits.report.perDay,
    windowMs: DAY_MS,
    refusal: 'report_limit',
  });

  http.route(reportEndpoints.create, async ({ userId, body }) => {
    const { target, reason, note = '', clientId = randomUUID() } = body;
    const id = repeatableId(userId, clientId + JSON.stringify(target));
    await db.transact(async tx => {
      const { manager } = tx;
      const caseId = caseIdOf(target);
      const isUrgent = urgentReasons.includes(reason);
      // A double tap's two requests take turns on this lock.
      await lockAccount(tx, userId);
      const first = await manager.findOneBy(Report, { id });
      if (first) {
        if (first.reason === reason && first.note === note) return;
        // A closed one now says something that no moderator has read, so it counts as new.
        if (first.dismissed) await daily.take(tx, userId);
        const correction = { reason, note, dismissed: false, notice: null };
        await changeReports(tx, caseId, () => manager.update(Report, id, correction));
        if (isUrgent) await alertModerators(tx, first.accusedId);
        return;
      }

      const collect = collectors[target.kind] as Collector<ReportTarget>;
      const { accusedId, seen, showsPhoto } = await collect(manager, userId, target);
      const avatar = showsPhoto ? await manager.findOneBy(Avatar, { userId: accusedId }) : null;
      await daily.take(tx, userId);
      await folds.countReport(tx, userId, target);
      const report: Report = {
        id,
        caseId,
        reporterId: userId,
        accusedId,
        target,
        reason,
        note,
        evidence: JSON.stringify(seen),
        photo: avatar?.jpeg ?? null,
        dismissed: false,
        notice: null,
        createdAt: new Date(clock.now()),
        deleteAt: new Date(clock.now() + limits.report.evidenceMs),
      };
      await changeReports(tx, caseId, () => manager.insert(Report, report));
      if (isUrgent) await alertModerators(tx, accusedId);
    });
    await copyReportedPhotos(db, photos, id);
  });
}

import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  limits,
  MINUTE_MS,
  reportEndpoints,
  type ReportTarget,
} from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Conversations } from '../conversations';
import { repeatableId } from '../db/repeatableId';
import { Avatar } from '../people/entities';
import { lockAccount } from '../people/locks';
import { deleteDue } from '../platform/deleteDue';
import type { Platform } from '../service/platform';
import { Report } from './entities';

export interface Evidence {
  accusedId: string;
  /** What the reporter can see of it, or could without blocks, copied as JSON. */
  seen: object;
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
  { folds }: Conversations
): void {
  const { http, db, clock, quotas, deadlines } = platform;
  const daily = quotas.define({
    name: 'reports',
    limit: limits.report.perDay,
    windowMs: DAY_MS,
    refusal: 'report_limit',
  });
  deadlines.add('reports', deleteDue(db, Report, 'deleteAt'), MINUTE_MS);

  http.route(reportEndpoints.create, ({ userId, body }) =>
    db.transact(async tx => {
      const { manager } = tx;
      const { target, reason, note = '', clientId = randomUUID() } = body;
      const id = repeatableId(userId, clientId + JSON.stringify(target));
      // A double tap's two requests take turns on this lock.
      await lockAccount(tx, userId);
      if (await manager.existsBy(Report, { id })) {
        await manager.update(Report, id, { reason, note });
        return;
      }

      const collect = collectors[target.kind] as Collector<ReportTarget>;
      const { accusedId, seen, showsPhoto } = await collect(manager, userId, target);
      const avatar = showsPhoto ? await manager.findOneBy(Avatar, { userId: accusedId }) : null;
      await daily.take(tx, userId);
      await folds.countReport(tx, userId, target);
      await manager.insert(Report, {
        id,
        reporterId: userId,
        accusedId,
        target,
        reason,
        note,
        evidence: JSON.stringify(seen),
        photo: avatar?.jpeg ?? null,
        dismissed: false,
        createdAt: new Date(clock.now()),
        deleteAt: new Date(clock.now() + limits.report.evidenceMs),
      });
    })
  );
}

import { hash } from 'node:crypto';
import { urgentReasons, type ReportOutcome, type ReportTarget } from '@hereabouts/contracts';
import { In, LessThanOrEqual } from 'typeorm';
import type { Database, Tx } from '../../db/database';
import { Case, Report } from '../entities';

const EXPIRY_BATCH = 100;

export function caseIdOf(target: ReportTarget): string {
  return hash('sha256', JSON.stringify(target));
}

/** Locks a case's row, whether or not it exists. Its reports change only under this lock. */
export async function lockCase({ manager }: Tx, id: string): Promise<void> {
  await manager.query(
    `INSERT INTO moderation_cases
       (id, accusedId, leadReportId, isUrgent, reportCount, reporterCount, openedAt)
     VALUES (?, '', '', 0, 0, 0, ?) ON DUPLICATE KEY UPDATE id = id`,
    [id, new Date(0)]
  );
}

/** Runs `change` on a case's reports, and brings the case in line with those that are then open. */
export async function changeReports(
  tx: Tx,
  id: string,
  change: () => Promise<unknown>
): Promise<void> {
  const { manager } = tx;
  await lockCase(tx, id);
  await change();
  const open = 'FROM reports WHERE caseId = ? AND dismissed = 0';
  const [lead] = await manager.query<Partial<Case>[]>(
    `SELECT id AS leadReportId, accusedId, reason IN (?) AS isUrgent ${open} AND reason =
       (SELECT reason ${open} GROUP BY reason ORDER BY FIELD(reason, ?) DESC, COUNT(*) DESC LIMIT 1)
     ORDER BY createdAt LIMIT 1`,
    [urgentReasons, id, id, urgentReasons.toReversed()]
  );
  if (!lead) return void (await manager.delete(Case, id));
  const [counts] = await manager.query<Partial<Case>[]>(
    `SELECT COUNT(*) AS reportCount, COUNT(DISTINCT reporterId) AS reporterCount,
       MIN(createdAt) AS openedAt ${open}`,
    [id]
  );
  await manager.update(Case, id, { ...lead, ...counts, isUrgent: Boolean(lead.isUrgent) });
}

/** Resolves to the reporter of each report that it closed. */
export async function closeCases(tx: Tx, ids: string[], notice: ReportOutcome): Promise<string[]> {
  const { manager } = tx;
  for (const id of ids.toSorted()) await lockCase(tx, id);
  const where = { caseId: In(ids), dismissed: false };
  const reports = await manager.find(Report, { select: { id: true, reporterId: true }, where });
  await manager.update(Report, where, { dismissed: true, notice });
  await manager.delete(Case, { id: In(ids) });
  return reports.map(report => report.reporterId);
}

/** A deadline job that deletes the reports whose time is up, open or not. */
export function expireReports(db: Database): (now: number) => Promise<boolean> {
  return async now => {
    const deleteAt = LessThanOrEqual(new Date(now));
    const due = await db.manager.find(Report, {
      select: { id: true, caseId: true },
      where: { deleteAt },
      take: EXPIRY_BATCH,
    });
    for (const caseId of new Set(due.map(report => report.caseId))) {
      await db.transact(tx =>
        changeReports(tx, caseId, () => tx.manager.delete(Report, { caseId, deleteAt }))
      );
    }
    return due.length === EXPIRY_BATCH;
  };
}

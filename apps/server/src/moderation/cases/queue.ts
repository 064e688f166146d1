import { Not, type EntityManager, type FindManyOptions } from 'typeorm';
import { Case } from '../entities';
import { readReports, type ReadReport } from './readReports';

export interface OpenCase extends Case {
  lead: ReadReport;
}

/** Urgent cases first, then by how many people reported, then the oldest. */
export async function readCases(
  manager: EntityManager,
  which: Pick<FindManyOptions<Case>, 'where' | 'skip' | 'take'> = {}
): Promise<OpenCase[]> {
  const order = { isUrgent: 'DESC', reporterCount: 'DESC', openedAt: 'ASC', id: 'ASC' } as const;
  const cases = await manager.find(Case, { ...which, order });
  const ids = ['', ...cases.map(({ leadReportId }) => leadReportId)];
  const reports = await readReports(manager, 'id IN (?)', [ids]);
  const leads = new Map(reports.map(report => [report.id, report]));
  return cases.flatMap(row => {
    const lead = leads.get(row.leadReportId);
    return lead ? { ...row, lead } : [];
  });
}

/** Nobody reads or settles a case about themselves. */
export function openTo(moderatorId: string): { accusedId: ReturnType<typeof Not<string>> } {
  return { accusedId: Not(moderatorId) };
}

/** Counting all and taking a few away is quicker than counting with a condition. */
export async function countCases(manager: EntityManager, moderatorId: string): Promise<number> {
  const [row] = await manager.query<{ count: number }[]>(
    `SELECT (SELECT COUNT(*) FROM moderation_cases)
       - (SELECT COUNT(*) FROM moderation_cases WHERE accusedId = ?) AS count`,
    [moderatorId]
  );
  return Number(row?.count);
}

/** Zero if no report is open. */
export async function oldestOpenReportAgeMs(manager: EntityManager, now: number): Promise<number> {
  const [oldest] = await manager.find(Case, { order: { openedAt: 'ASC' }, take: 1 });
  return now - (oldest?.openedAt.getTime() ?? now);
}

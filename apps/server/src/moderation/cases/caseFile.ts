import { contentTraits, urgentReasons } from '@hereabouts/contracts';
import { In, Not, type EntityManager } from 'typeorm';
import { Suspension } from '../../auth/entities';
import { MessageRow } from '../../conversations';
import { User } from '../../people/entities';
import { LogEntry, Report, suspensionTerms, type Removal, type Verdict } from '../entities';
import { lastSuspendedAs } from '../log';
import { openTo, readCases, type OpenCase } from './queue';
import { accusedIn, conversationsOf, readReports, type ReadReport } from './readReports';

const MAX_REPORTS = 50;
const MAX_EARLIER_ACTIONS = 20;

/**
 * All that a moderator learns about a case. An account has one record under its name and another
 * under its aliases, since an action that showed on both would tell whose an alias is.
 */
export interface CaseFile extends OpenCase {
  /** The lead, then urgent ones, then those with a note. */
  reports: ReadReport[];
  urgentCount: number;
  /** Null if the account has been deleted. */
  accountMadeAt: Date | null;
  isSuspended: boolean;
  /** Latest first. */
  earlierActions: LogEntry[];
  /** What has become of a reported message. */
  messageState?: 'shown' | 'folded' | 'gone';
}

export async function readCaseFile(
  manager: EntityManager,
  moderatorId: string,
  id: string
): Promise<CaseFile | undefined> {
  // Counted first, so that it never includes a report that the file lacks.
  const urgentCount = await countUrgent(manager, id);
  const [open] = await readCases(manager, { where: { id, ...openTo(moderatorId) } });
  if (!open) return undefined;
  const { accusedId, lead } = open;
  const others = await readReports(
    manager,
    "caseId = ? AND dismissed = 0 AND id <> ? ORDER BY reason NOT IN (?), note = '', createdAt DESC LIMIT ?",
    [id, lead.id, urgentReasons, MAX_REPORTS - 1]
  );
  const account = await manager.findOneByOrFail(User, { id: accusedId });
  const { isAnonymous } = accusedIn(lead);
  const suspendedAs = (await lastSuspendedAs(manager, [accusedId])).get(accusedId);
  return {
    ...open,
    reports: [lead, ...others],
    urgentCount,
    accountMadeAt: account.deletedAt ? null : account.createdAt,
    isSuspended:
      (suspendedAs?.isAnonymous ?? false) === isAnonymous &&
      (await manager.existsBy(Suspension, { userId: accusedId })),
    earlierActions: await manager.find(LogEntry, {
      where: { accusedId, isAnonymous, action: Not('dismiss' as const) },
      order: { id: 'DESC' },
      take: MAX_EARLIER_ACTIONS,
    }),
    messageState: await messageStateOf(manager, lead),
  };
}

export function countUrgent(manager: EntityManager, caseId: string): Promise<number> {
  return manager.countBy(Report, { caseId, dismissed: false, reason: In(urgentReasons) });
}

async function messageStateOf(
  manager: EntityManager,
  { target }: ReadReport
): Promise<CaseFile['messageState']> {
  if (target.kind !== 'message') return undefined;
  const { conversationId, seq } = target;
  const row = await manager.findOneBy(MessageRow, { conversationId, seq });
  if (!row || row.deleted) return 'gone';
  if (!contentTraits[row.type].isEvidence) return undefined;
  return row.folded ? 'folded' : 'shown';
}

/** What of the accused's can be taken down. A suspension takes all of it. */
export function removalsFor({ lead, reports }: CaseFile): Removal[] {
  const { kind } = lead.target;
  const offers: [Removal, boolean][] = [
    ['remove-messages', conversationsOf(reports).length > 0],
    ['end-pulse', kind === 'pulse'],
    ['remove-card', lead.seen.intent !== undefined],
    ['remove-photo', reports.some(report => report.hasPhoto)],
  ];
  return offers.flatMap(([removal, isOffered]) => (isOffered ? removal : []));
}

export function verdictsFor(file: CaseFile): Verdict[] {
  const isRemovable = file.messageState === 'shown' || file.messageState === 'folded';
  return [
    'dismiss',
    ...removalsFor(file),
    ...(isRemovable ? (['remove-message'] as const) : []),
    ...(file.accountMadeAt ? suspensionTerms : []),
  ];
}

import { readsAsAlias } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { LogEntry, Report } from '../entities';
import type { Seen } from '../seen';

/** A report as moderators read it, which is without its reporter. */
export interface ReadReport extends Pick<
  Report,
  'id' | 'accusedId' | 'target' | 'reason' | 'note' | 'createdAt'
> {
  seen: Seen;
  hasPhoto: boolean;
}

type Row = Omit<Report, 'target'> & { target: string; hasPhoto: number };

/** `clauses` follow the WHERE. */
export async function readReports(
  manager: EntityManager,
  clauses: string,
  values: unknown[]
): Promise<ReadReport[]> {
  const rows = await manager.query<Row[]>(
    `SELECT id, accusedId, target, reason, note, evidence, createdAt, photo IS NOT NULL AS hasPhoto
     FROM reports WHERE ${clauses}`,
    values
  );
  return rows.map(({ target, evidence, hasPhoto, ...row }) => ({
    ...row,
    target: JSON.parse(target) as Report['target'],
    seen: JSON.parse(evidence) as Seen,
    hasPhoto: Boolean(hasPhoto),
  }));
}

/** The name that the reporter saw. A pulse's creator showed none. */
export function accusedName({ seen }: ReadReport): string | undefined {
  return seen.name ?? seen.messages?.at(-1)?.from;
}

/** Such as "Coral Fish, in Main stage". */
export function subjectOf(report: ReadReport): string {
  return [accusedName(report), report.seen.title].filter(Boolean).join(', in ');
}

export type Accused = Pick<LogEntry, 'subject' | 'isAnonymous'>;

function isAnonymous(report: ReadReport): boolean {
  if (report.seen.shownAs) return report.seen.shownAs !== 'named';
  const name = accusedName(report);
  // In a report of release 1.0.0, only the name itself can tell.
  return name === undefined || readsAsAlias(name);
}

/** How the log tells of the accused. */
export function accusedIn(report: ReadReport): Accused {
  return { subject: subjectOf(report), isAnonymous: isAnonymous(report) };
}

/** The conversations in which the reporters saw messages by the accused. */
export function conversationsOf(reports: ReadReport[]): string[] {
  const ids = reports.flatMap(({ target, seen }) => {
    if (target.kind === 'message') return target.conversationId;
    return seen.messages?.length ? (seen.conversationId ?? []) : [];
  });
  return [...new Set(ids)];
}

/** What was reported, in its own words. Of an urgent report, the reporter's words come first. */
export function headlineOf(report: ReadReport, isUrgent: boolean): string {
  const { seen, note, target } = report;
  const pulseWords = target.kind === 'pulse' && seen.title;
  const words = pulseWords || seen.line || seen.opener || seen.messages?.at(-1)?.text;
  return note && (isUrgent || !words) ? `“${note}”` : words || subjectOf(report);
}

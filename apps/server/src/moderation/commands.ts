import { writeFile } from 'node:fs/promises';
import {
  idSchema,
  normalizePhone,
  numberParam,
  seqSchema,
  truncate,
  urgentReasons,
} from '@hereabouts/contracts';
import { z } from 'zod';
import { Suspension } from '../auth/entities';
import type { Database } from '../db/database';
import { phoneOwner } from '../people/phoneOwners';
import { found, parseInput, Refusal } from '../platform/refusal';
import { Report, type Action, ReportedPhoto } from './entities';
import { photoIdsOf } from './reportedPhotos';
import { queueAction } from './actionQueue';
import { changeReports } from './cases/cases';
import { readCases } from './cases/queue';
import { headlineOf, readReports, subjectOf, type ReadReport } from './cases/readReports';
import { conclude } from './decisions/conclude';
import { OPERATOR, writeLog } from './log';
import { grantModerator, revokeModerator } from './moderators/roster';

const LISTED_CHARACTERS = 80;
const NONE_OPEN = 'No open reports.';

/** Resolves to what is printed. */
type Run = (db: Database, now: number) => Promise<string>;

interface Command {
  parameters: string[];
  summary: string;
  bind(values: string[]): Run;
}

function command<Shape extends z.ZodRawShape>(
  summary: string,
  shape: Shape,
  run: (db: Database, input: z.output<z.ZodObject<Shape>>, now: number) => Promise<string>
): Command {
  const parameters = Object.keys(shape);
  return {
    parameters,
    summary,
    bind(values) {
      const named = Object.fromEntries(parameters.map((name, index) => [name, values[index]]));
      const input = parseInput(z.object(shape), named);
      return (db, now) => run(db, input, now);
    },
  };
}

async function carryOut(db: Database, action: Action): Promise<string> {
  await queueAction(db, action);
  return 'Done.';
}

/** Members' words stay quoted, with nothing left in them that steers a terminal. */
function printable(value: object | string): string {
  return JSON.stringify(value, null, 2).replace(
    /[\u007f-\u009f\p{Bidi_Control}]/gu,
    control => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}

function reportLine(report: ReadReport, ...more: string[]): string {
  const { id, createdAt, reason, target, accusedId } = report;
  const headline = headlineOf(report, urgentReasons.includes(reason));
  const columns = [
    id,
    createdAt.toISOString(),
    reason.padEnd(10),
    target.kind.padEnd(7),
    accusedId,
  ];
  return [...columns, ...more, printable(truncate(headline, LISTED_CHARACTERS))].join('  ');
}

async function listReports({ manager }: Database): Promise<string> {
  const reports = await readReports(manager, 'dismissed = 0 ORDER BY createdAt', []);
  return reports.map(report => reportLine(report)).join('\n') || NONE_OPEN;
}

async function listCases({ manager }: Database): Promise<string> {
  const lines = (await readCases(manager)).map(({ lead, openedAt, reportCount }) =>
    reportLine({ ...lead, createdAt: openedAt }, `x${reportCount}`.padEnd(4))
  );
  return lines.join('\n') || NONE_OPEN;
}

async function showReport({ manager }: Database, id: string): Promise<string> {
  const { evidence, photo, ...report } = found(await manager.findOneBy(Report, { id }));
  return printable({
    ...report,
    reportsAgainstAccused: await manager.countBy(Report, { accusedId: report.accusedId }),
    hasPhoto: photo !== null,
    evidence: JSON.parse(evidence) as unknown,
  });
}

async function savePhoto({ manager }: Database, id: string, file: string): Promise<string> {
  const report = found(await manager.findOneBy(Report, { id }));
  const sent = await manager.findOneBy(ReportedPhoto, { id: photoIdsOf(report).at(-1) ?? '' });
  const photo = report.photo ?? sent?.jpeg;
  if (!photo) throw new Refusal('not_found', { message: 'That report has no photo.' });
  await writeFile(file, photo, { flag: 'wx', mode: 0o600 }).catch((error: unknown) => {
    throw new Refusal('invalid_request', { message: `Not saved: ${(error as Error).message}` });
  });
  return `Saved ${file}.`;
}

async function listSuspended({ manager }: Database): Promise<string> {
  const suspensions = await manager.find(Suspension, { order: { createdAt: 'ASC' } });
  const lines = suspensions.map(({ userId, createdAt, endsAt }) =>
    [userId, createdAt.toISOString(), endsAt ? `until ${endsAt.toISOString()}` : 'for good'].join(
      '  '
    )
  );
  return lines.join('\n') || 'Nobody is suspended.';
}

/** Unlike the other actions it changes nothing that members see, so it needs no running server. */
function dismissReport(
  db: Database,
  { reportId: id }: { reportId: string },
  now: number
): Promise<string> {
  return db.transact(async tx => {
    const { manager } = tx;
    const { caseId, accusedId, reason } = found(await manager.findOneBy(Report, { id }));
    await changeReports(tx, caseId, async () => {
      const [open] = await readReports(manager, 'id = ? AND dismissed = 0', [id]);
      if (!open) return;
      await manager.update(Report, id, { dismissed: true, notice: 'dismissed' });
      const about = { accusedId, reason, subject: subjectOf(open), closedReports: 1 };
      await writeLog(tx, now, { ...OPERATOR, action: 'dismiss', ...about });
    });
    return 'Dismissed.';
  });
}

function dismissCase(
  db: Database,
  { reportId }: { reportId: string },
  now: number
): Promise<string> {
  return db.transact(async tx => {
    const { caseId, dismissed } = found(await tx.manager.findOneBy(Report, { id: reportId }));
    const cases = await readCases(tx.manager, { where: { id: caseId } });
    if (!dismissed) await conclude(tx, now, { ...OPERATOR, action: 'dismiss' }, cases);
    return 'Dismissed.';
  });
}

async function suspend(db: Database, { userId }: { userId: string }): Promise<string> {
  const done = await carryOut(db, { kind: 'suspend', userId });
  if (!(await db.manager.existsBy(Report, { accusedId: userId, dismissed: false }))) return done;
  return `${done}\nIts messages and open reports stay. To clear both, repeat with --remove-messages.`;
}

async function listModerators({ manager }: Database): Promise<string> {
  const users = await manager.query<{ id: string; displayName: string }[]>(
    'SELECT id, displayName FROM moderators JOIN users ON id = userId ORDER BY displayName'
  );
  const lines = users.map(({ id, displayName }) => `${id}  ${printable(displayName)}`);
  return lines.join('\n') || 'There are no moderators.';
}

function rosterCommand(summary: string, change: typeof grantModerator): Command {
  return command(summary, { phoneOrUserId: z.string() }, async (db, { phoneOrUserId }, now) => {
    const phone = normalizePhone(phoneOrUserId);
    const userId =
      idSchema.safeParse(phoneOrUserId).data ?? (phone && (await phoneOwner(db.manager, phone)));
    if (!userId) {
      const message = 'No account has that number. Give it with its country code, such as +44.';
      throw new Refusal('not_found', { message });
    }
    await db.transact(tx => change(tx, now, userId));
    return 'Done.';
  });
}

const ofReport = { reportId: idSchema };
const ofAccount = { userId: idSchema };

const commands = new Map(
  Object.entries({
    list: command('List open reports, oldest first, with the accused', {}, listReports),
    'list --cases': command('List open cases, urgent first, then most reported', {}, listCases),
    show: command('Read a report and its evidence', ofReport, (db, { reportId }) =>
      showReport(db, reportId)
    ),
    'save-photo': command(
      "Save a report's photo as a new JPEG file",
      { ...ofReport, file: z.string() },
      (db, { reportId, file }) => savePhoto(db, reportId, file)
    ),
    dismiss: command('Take a report off the list', ofReport, dismissReport),
    'dismiss --case': command(
      'Close a report, and the others about the same thing',
      ofReport,
      dismissCase
    ),
    'remove-message': command(
      'Remove a message for everyone',
      { conversationId: idSchema, seq: numberParam(seqSchema) },
      (db, input) => carryOut(db, { kind: 'remove-message', ...input })
    ),
    'end-pulse': command('End a pulse', { pulseId: idSchema }, (db, input) =>
      carryOut(db, { kind: 'end-pulse', ...input })
    ),
    suspend: command('Sign an account out and bar its number', ofAccount, suspend),
    'suspend --remove-messages': command(
      'Also remove its messages for good, and close its cases',
      ofAccount,
      (db, input) => carryOut(db, { kind: 'suspend', removesMessages: true, ...input })
    ),
    restore: command('Lift a suspension', ofAccount, (db, input) =>
      carryOut(db, { kind: 'restore', ...input })
    ),
    'delete-account': command('Delete an account, as its owner could', ofAccount, (db, input) =>
      carryOut(db, { kind: 'delete-account', ...input })
    ),
    suspended: command('List suspended accounts', {}, listSuspended),
    grant: rosterCommand('Make a member a moderator', grantModerator),
    revoke: rosterCommand('Take that back, and sign them out of the page', revokeModerator),
    moderators: command('List moderators', {}, listModerators),
  })
);

function usage(): string {
  const lines = Array.from(commands, ([name, { parameters, summary }]) => {
    const call = [name, ...parameters.map(parameter => `<${parameter}>`)].join(' ');
    return `  ${call.padEnd(40)}${summary}`;
  });
  return ['Usage: npm run moderate -- <command>', ...lines].join('\n');
}

/** Reads the operator's command line. */
export function findCommand(words: string[]): Run {
  const flags = words.filter(word => word.startsWith('--'));
  const [name, ...values] = words.filter(word => !flags.includes(word));
  const chosen = commands.get([name, ...flags].join(' '));
  if (chosen?.parameters.length === values.length) return chosen.bind(values);
  throw new Refusal('invalid_request', { message: usage() });
}

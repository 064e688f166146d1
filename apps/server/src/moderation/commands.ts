import { writeFile } from 'node:fs/promises';
import { idSchema, numberParam, seqSchema } from '@hereabouts/contracts';
import { z } from 'zod';
import { Suspension } from '../auth/entities';
import type { Database } from '../db/database';
import { found, parseInput, Refusal } from '../platform/refusal';
import { Report, type Action } from './entities';
import { queueAction } from './actionQueue';

/** Resolves to what is printed. */
type Run = (db: Database) => Promise<string>;

interface Command {
  parameters: string[];
  summary: string;
  bind(values: string[]): Run;
}

function command<Shape extends z.ZodRawShape>(
  summary: string,
  shape: Shape,
  run: (db: Database, input: z.output<z.ZodObject<Shape>>) => Promise<string>
): Command {
  const parameters = Object.keys(shape);
  return {
    parameters,
    summary,
    bind(values) {
      const named = Object.fromEntries(parameters.map((name, index) => [name, values[index]]));
      const input = parseInput(z.object(shape), named);
      return db => run(db, input);
    },
  };
}

async function carryOut(db: Database, action: Action): Promise<string> {
  await queueAction(db, action);
  return 'Done.';
}

/** Members' words stay quoted, with nothing left in them that steers a terminal. */
function printable(value: object): string {
  return JSON.stringify(value, null, 2).replace(
    /[\u007f-\u009f\p{Bidi_Control}]/gu,
    control => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}

async function listReports({ manager }: Database): Promise<string> {
  const reports = await manager.find(Report, {
    select: { id: true, createdAt: true, reason: true, target: true, accusedId: true },
    where: { dismissed: false },
    order: { createdAt: 'ASC' },
  });
  const lines = reports.map(({ id, createdAt, reason, target, accusedId }) =>
    [id, createdAt.toISOString(), reason.padEnd(10), target.kind.padEnd(7), accusedId].join('  ')
  );
  return lines.join('\n') || 'No open reports.';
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
  const { photo } = found(await manager.findOneBy(Report, { id }));
  if (!photo) throw new Refusal('not_found', { message: 'That report has no photo.' });
  await writeFile(file, photo, { flag: 'wx', mode: 0o600 }).catch((error: unknown) => {
    throw new Refusal('invalid_request', { message: `Not saved: ${(error as Error).message}` });
  });
  return `Saved ${file}.`;
}

async function listSuspended({ manager }: Database): Promise<string> {
  const suspensions = await manager.find(Suspension, { order: { createdAt: 'ASC' } });
  const lines = suspensions.map(({ userId, createdAt }) => `${userId}  ${createdAt.toISOString()}`);
  return lines.join('\n') || 'Nobody is suspended.';
}

const ofReport = { reportId: idSchema };
const ofAccount = { userId: idSchema };

const commands = new Map(
  Object.entries({
    list: command('List open reports, oldest first, with the accused', {}, listReports),
    show: command('Read a report and its evidence', ofReport, (db, { reportId }) =>
      showReport(db, reportId)
    ),
    'save-photo': command(
      "Save a report's photo as a new JPEG file",
      { ...ofReport, file: z.string() },
      (db, { reportId, file }) => savePhoto(db, reportId, file)
    ),
    dismiss: command('Take a report off the list', ofReport, async ({ manager }, { reportId }) => {
      const { affected } = await manager.update(Report, reportId, { dismissed: true });
      if (!affected) throw new Refusal('not_found');
      return 'Dismissed.';
    }),
    'remove-message': command(
      'Remove a message for everyone',
      { conversationId: idSchema, seq: numberParam(seqSchema) },
      (db, input) => carryOut(db, { kind: 'remove-message', ...input })
    ),
    'end-pulse': command('End a pulse', { pulseId: idSchema }, (db, input) =>
      carryOut(db, { kind: 'end-pulse', ...input })
    ),
    suspend: command('Sign an account out and bar its number', ofAccount, (db, input) =>
      carryOut(db, { kind: 'suspend', ...input })
    ),
    restore: command('Lift a suspension', ofAccount, (db, input) =>
      carryOut(db, { kind: 'restore', ...input })
    ),
    'delete-account': command('Delete an account, as its owner could', ofAccount, (db, input) =>
      carryOut(db, { kind: 'delete-account', ...input })
    ),
    suspended: command('List suspended accounts', {}, listSuspended),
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
export function findCommand([name = '', ...values]: string[]): Run {
  const chosen = commands.get(name);
  if (chosen?.parameters.length === values.length) return chosen.bind(values);
  throw new Refusal('invalid_request', { message: usage() });
}

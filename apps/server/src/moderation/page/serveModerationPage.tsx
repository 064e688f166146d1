/** @jsxImportSource hono/jsx */
import { idParams, limits, numberParam, reportReasons, textSchema } from '@hereabouts/contracts';
import { Hono, type Context } from 'hono';
import { Like } from 'typeorm';
import { z } from 'zod';
import type { Codes } from '../../auth/codes';
import { Suspension } from '../../auth/entities';
import { pagesAt, readForm } from '../../pages/pagesAt';
import { found, parseInput, Refusal } from '../../platform/refusal';
import type { Platform } from '../../service/platform';
import { readCaseFile } from '../cases/caseFile';
import { countCases, openTo, readCases } from '../cases/queue';
import { CaseChanged, type Decisions } from '../decisions/decisions';
import { LogEntry, Report, ReportedPhoto, verdicts } from '../entities';
import { lastSuspendedAs } from '../log';
import type { ModeratorSessions, SignedInModerator } from '../moderators/sessions';
import { photoIdsOf } from '../reportedPhotos';
import { PAGE_SIZE, type Visit } from './Frame';
import { LogPage } from './LogPage';
import { paths } from './paths';
import { QueuePage } from './QueuePage';
import { serveSignIn, tokenOf } from './signIn';
import { styles } from './styles';
import { SuspendedPage } from './SuspendedPage';

interface SignedIn {
  Variables: { moderator: SignedInModerator; visit: Visit };
}

interface PageDependencies {
  decisions: Decisions;
  sessions: ModeratorSessions;
  codes: Codes;
  publicUrl?: string;
}

const hashSchema = z.hash('sha256');
const querySchema = z.object({
  page: numberParam(z.int32().positive()).catch(1),
  notice: z.enum(['settled', 'gone', 'lifted']).optional().catch(undefined),
});
const decisionSchema = z.object({
  verdict: z.enum(verdicts),
  note: textSchema(0, limits.report.noteLength).default(''),
  reason: z.enum(reportReasons).optional(),
  urgentSeen: numberParam(z.int()).default(0),
});

export function serveModerationPage(
  platform: Platform,
  { decisions, sessions, codes, publicUrl }: PageDependencies
): void {
  const { http, db, clock } = platform;
  const site = pagesAt(http, paths.queue, { styles, publicUrl });
  serveSignIn(site, sessions, codes);

  const desk = new Hono<SignedIn>().use(async (context, next) => {
    const moderator = await sessions.moderatorOf(tokenOf(context));
    if (!moderator) return context.redirect(paths.signIn, 303);
    context.set('moderator', moderator);
    context.set('visit', {
      ...querySchema.parse(context.req.query()),
      moderatorName: moderator.actorName,
      openCount: await countCases(db.manager, moderator.actorId),
      now: clock.now(),
    });
    return next();
  });
  serveCases(desk, platform, decisions);
  servePhotos(desk, platform);
  serveRecords(desk, platform, decisions);
  desk.all('*', () => Promise.reject(new Refusal('not_found')));
  site.route('/', desk);
}

function rowsBefore({ page }: Visit): number {
  return (page - 1) * PAGE_SIZE;
}

function serveCases(desk: Hono<SignedIn>, { db }: Platform, decisions: Decisions): void {
  const toQueue = (context: Context<SignedIn>, notice: Visit['notice']): Response =>
    context.redirect(`${paths.queue}?page=${context.var.visit.page}&notice=${notice}`, 303);

  async function showQueue(
    context: Context<SignedIn>,
    chosenId?: string,
    note?: string
  ): Promise<Response> {
    const {
      visit,
      moderator: { actorId },
    } = context.var;
    const cases = await readCases(db.manager, {
      where: openTo(actorId),
      skip: rowsBefore(visit),
      take: PAGE_SIZE,
    });
    const id = chosenId ?? cases[0]?.id;
    if (!id && visit.page > 1) return context.redirect(paths.queue, 303);
    const file = id ? await readCaseFile(db.manager, actorId, id) : undefined;
    if (chosenId && !file) return toQueue(context, 'gone');
    return context.html(
      <QueuePage visit={visit} cases={cases} file={file} isChosen={Boolean(chosenId)} note={note} />
    );
  }

  desk.get('/', context => showQueue(context));
  desk.get('/cases/:id{[0-9a-f]+}', context => showQueue(context, context.req.param('id')));

  desk.post('/cases/:id{[0-9a-f]+}', async context => {
    const id = context.req.param('id');
    const decision = await readForm(context, decisionSchema);
    try {
      await decisions.settle(context.var.moderator, id, decision);
      return toQueue(context, 'settled');
    } catch (error) {
      if (!(error instanceof CaseChanged)) throw error;
      context.set('visit', { ...context.var.visit, notice: 'changed' });
      context.status(409);
      return showQueue(context, id, decision.note);
    }
  });
}

function servePhotos(desk: Hono<SignedIn>, { db }: Platform): void {
  async function openReport(context: Context<SignedIn>): Promise<Report> {
    const { id } = parseInput(idParams, context.req.param());
    const where = { id, dismissed: false, ...openTo(context.var.moderator.actorId) };
    return found(await db.manager.findOneBy(Report, where));
  }
  const asJpeg = (context: Context<SignedIn>, jpeg?: Buffer | null): Response =>
    context.body(new Uint8Array(found(jpeg)), 200, { 'content-type': 'image/jpeg' });

  desk.get('/reports/:id/photo', async context =>
    asJpeg(context, (await openReport(context)).photo)
  );
  desk.get('/reports/:id/photos/:photoId', async context => {
    const id = found(
      photoIdsOf(await openReport(context)).find(one => one === context.req.param('photoId'))
    );
    return asJpeg(context, (await db.manager.findOneBy(ReportedPhoto, { id }))?.jpeg);
  });
}

function serveRecords(desk: Hono<SignedIn>, { db }: Platform, decisions: Decisions): void {
  desk.get('/suspended', async context => {
    const { visit } = context.var;
    const sought = context.req.query('reference') ?? '';
    const rows = await db.manager.find(Suspension, {
      where: { phoneKey: Like(`${sought.toLowerCase().replace(/[^a-z\d]/g, '')}%`) },
      order: { createdAt: 'DESC' },
      skip: rowsBefore(visit),
      take: PAGE_SIZE + 1,
    });
    const accused = await lastSuspendedAs(
      db.manager,
      rows.map(row => row.userId)
    );
    const suspensions = rows.map(row => ({ ...row, subject: accused.get(row.userId)?.subject }));
    return context.html(<SuspendedPage visit={visit} suspensions={suspensions} sought={sought} />);
  });

  desk.post('/suspended', async context => {
    const { lift: phoneKey } = await readForm(context, z.object({ lift: hashSchema }));
    await db.transact(async tx => {
      const suspension = await tx.manager.findOne(Suspension, {
        where: { phoneKey },
        lock: { mode: 'pessimistic_write' },
      });
      if (suspension)
        await decisions.carryOut(tx, context.var.moderator, {
          kind: 'restore',
          userId: suspension.userId,
        });
    });
    return context.redirect(`${paths.suspended}?notice=lifted`, 303);
  });

  desk.get('/log', async context => {
    const { visit } = context.var;
    const entries = await db.manager.find(LogEntry, {
      order: { id: 'DESC' },
      skip: rowsBefore(visit),
      take: PAGE_SIZE + 1,
    });
    return context.html(<LogPage visit={visit} entries={entries} />);
  });
}

import { DAY_MS, exportEndpoints, limits } from '@hereabouts/contracts';
import { makeZip } from 'client-zip';
import type { AccountHooks } from '../people/accountHooks';
import { DataExport } from '../people/dataExport';
import type { Quota } from '../platform/quotas';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { Session } from './entities';
import { keyedHash } from './keyedHash';
import { hashToken } from './sessions';

/**
 * The phone's browser downloads the file, since it can save one of any size. It has no token, so the
 * address holds a signed ticket, which works for a few minutes and only while its session lasts.
 */
export function installExportDownloads(
  { http, db, clock, quotas }: Platform,
  hooks: AccountHooks,
  secret: string
): void {
  const daily = (name: string, limit: number): Quota =>
    quotas.define({ name, limit, windowMs: DAY_MS, refusal: 'rate_limited' });
  const links = daily('export links', limits.account.exportsPerDay);
  // A browser may ask for one address several times.
  const downloads = daily('export downloads', limits.account.exportsPerDay * 3);

  function ticketFor(sessionId: string, expiresAt: number): string {
    const claim = `${sessionId}.${expiresAt}`;
    return `${claim}.${keyedHash(secret, `export ${claim}`)}`;
  }

  async function sessionOf(ticket: string): Promise<Session | null> {
    const [id = '', time] = ticket.split('.');
    const expiresAt = Number(time);
    // Compared as hashes, so that the time taken tells nothing of the right signature.
    const isSigned = hashToken(ticket) === hashToken(ticketFor(id, expiresAt));
    return isSigned && clock.now() < expiresAt ? db.manager.findOneBy(Session, { id }) : null;
  }

  http.route(exportEndpoints.create, async ({ userId, sessionId }) => {
    await db.transact(tx => links.take(tx, userId));
    return { path: `/exports/${ticketFor(sessionId, clock.now() + limits.account.exportLinkMs)}` };
  });

  http.route(exportEndpoints.download, async ({ params }) => {
    const session = await sessionOf(params.ticket);
    if (!session) {
      throw new Refusal('not_found', { message: 'This link has expired. Ask again in the app.' });
    }
    await db.transact(tx => downloads.take(tx, session.userId));
    const data = new DataExport(db.manager, session.userId);
    await hooks.exported.run(data);
    const day = new Date(clock.now()).toISOString().replace(/T.*/, '');
    return new Response(makeZip(data.files(), { compress: true }), {
      headers: {
        'content-type': exportEndpoints.download.mediaType,
        'content-disposition': `attachment; filename="hereabouts-${day}.zip"`,
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      },
    });
  });
}

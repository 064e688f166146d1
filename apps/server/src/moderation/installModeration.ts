import { MINUTE_MS } from '@hereabouts/contracts';
import type { Auth } from '../auth/installAuth';
import type { SmsSender } from '../auth/smsSender';
import type { Conversations } from '../conversations';
import { Cards } from '../meet/cards/cards';
import type { Accounts } from '../people/accounts';
import type { Photos } from '../photos/photos';
import { deleteDue } from '../platform/deleteDue';
import type { Platform } from '../service/platform';
import { runQueuedActions } from './actionQueue';
import { expireReports } from './cases/cases';
import { Decisions } from './decisions/decisions';
import { runSweeps } from './decisions/sweeps';
import { LogEntry, ModeratorSession, ReportedPhoto } from './entities';
import { evidenceCollectors } from './evidence';
import { OPERATOR } from './log';
import { sendAlerts } from './moderators/alerts';
import { forgetModerator, lapseModerators } from './moderators/roster';
import { ModeratorSessions } from './moderators/sessions';
import { installNotices } from './notices';
import { serveModerationPage } from './page/serveModerationPage';
import { installReports } from './reports';

export function installModeration(
  platform: Platform,
  accounts: Accounts,
  conversations: Conversations,
  auth: Auth,
  { photos, sms, publicUrl }: { photos: Photos; sms: SmsSender; publicUrl?: string }
): void {
  const { db, deadlines } = platform;
  const { suspensions, codes } = auth;
  const cards = new Cards(platform);
  const decisions = new Decisions(platform, { accounts, conversations, suspensions, cards });
  const sessions = new ModeratorSessions(platform, auth);

  installReports(platform, evidenceCollectors(platform.clock), conversations, photos);
  installNotices(platform);
  serveModerationPage(platform, { decisions, sessions, codes, publicUrl });
  runQueuedActions(platform, (tx, action) => decisions.carryOut(tx, OPERATOR, action));
  runSweeps(platform, conversations);

  deadlines.add('reports', expireReports(db), MINUTE_MS);
  deadlines.add('reported photos', deleteDue(db, ReportedPhoto, 'deleteAt'), MINUTE_MS);
  deadlines.add('moderation log', deleteDue(db, LogEntry, 'deleteAt'), MINUTE_MS);
  deadlines.add('moderators', lapseModerators(db), MINUTE_MS);
  sendAlerts(platform, sms, publicUrl);

  accounts.hooks.exported.add(data =>
    data.addQuery(
      'reports-made',
      'SELECT reason, note, createdAt FROM reports WHERE reporterId = ?'
    )
  );
  // A lost phone's browser may hold the page open.
  accounts.hooks.deviceSignedOut.add(async ({ tx, userId }) => {
    await tx.manager.delete(ModeratorSession, { userId });
  });
  accounts.hooks.deleted.add(async ({ tx, userId }) => {
    await forgetModerator(tx, userId);
    await tx.manager.update(LogEntry, { accusedId: userId }, { subject: null });
  });
}

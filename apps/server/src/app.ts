import type { CodeSettings } from './auth/codes';
import { installAi } from './ai/installAi';
import type { AiProvider } from './ai/provider';
import { authEntities } from './auth/entities';
import { installAuth } from './auth/installAuth';
import { Sessions } from './auth/sessions';
import { blockEntities } from './blocks/entities';
import { installBlocks } from './blocks/installBlocks';
import { callEntities } from './calls/entities';
import type { IcePolicy } from './calls/ice';
import { installCalls } from './calls/installCalls';
import {
  conversationEntities,
  correspondentsOf,
  exportConversations,
  installConversations,
} from './conversations';
import { Database } from './db/database';
import { Admission, type AdmissionSettings } from './http/admission';
import { groupEntities } from './groups/entities';
import { installGroups } from './groups/installGroups';
import { installHosts } from './hosts/installHosts';
import { Router } from './http/router';
import { serve, type Service } from './service/serve';
import { installServiceRoutes } from './service/serviceRoutes';
import { TermsAcceptance } from './legal/entities';
import { installLegal } from './legal/installLegal';
import type { LegalSettings } from './legal/legalSettings';
import { meetContext } from './meet/chats/aiContext';
import { meetEntities } from './meet/entities';
import { installMeet } from './meet/installMeet';
import { findBlockSubject } from './meet/subjects';
import { moderationEntities } from './moderation/entities';
import { installModeration } from './moderation/installModeration';
import { servePageAssets } from './pages/assets';
import { AccountHooks } from './people/accountHooks';
import { peopleEntities } from './people/entities';
import { installPeople } from './people/installPeople';
import { installPhotos } from './photos/installPhotos';
import type { FileStore } from './photos/stores/fileStore';
import type { Bus } from './bus/bus';
import type { Clock } from './platform/clock';
import { Deadlines } from './platform/deadlines';
import { Images } from './platform/images';
import type { Logger } from './platform/log';
import type { Platform } from './service/platform';
import { Quotas, QuotaUsage } from './platform/quotas';
import { WordFilter } from './platform/wordFilter';
import { pollEntities } from './polls/entities';
import { exportVotes } from './polls/exportVotes';
import { installPolls } from './polls/installPolls';
import { pollContext } from './polls/pollContext';
import { pulseEntities } from './pulses/entities';
import { exportPulses } from './pulses/exportPulses';
import { installPulses } from './pulses/installPulses';
import { serveAppLinks } from './pulses/invitations/appLinks';
import { serveInvitationPage } from './pulses/invitations/invitationPage';
import type { LinkSettings } from './pulses/invitations/linkSettings';
import { pulseContext } from './pulses/pulseContext';
import { installShowName } from './pulses/showName';
import { Sockets } from './realtime/sockets';
import { installSearch } from './search/installSearch';
import { tipEntities } from './tips/entities';
import { installTips } from './tips/installTips';

/** All that touches the outside world is handed in. */
export interface AppDependencies extends CodeSettings, AdmissionSettings {
  db: Database;
  clock: Clock;
  bus: Bus;
  log: Logger;
  operatorContact: string;
  ice: IcePolicy;
  files: FileStore;
  ai?: AiProvider;
  links?: LinkSettings;
  /** The operator's additions to the word filter. */
  filteredWords?: string[];
  legal?: LegalSettings;
}

export interface App extends Service {
  platform: Platform;
}

export function connectDatabase(url: string): Promise<Database> {
  return Database.connect(url, [
    QuotaUsage,
    ...peopleEntities,
    ...authEntities,
    ...blockEntities,
    ...conversationEntities,
    ...groupEntities,
    ...pulseEntities,
    ...tipEntities,
    ...meetEntities,
    ...pollEntities,
    ...callEntities,
    ...moderationEntities,
    TermsAcceptance,
  ]);
}

export function createApp(dependencies: AppDependencies): App {
  const { db, clock, bus, log, operatorContact, links = {} } = dependencies;
  const sockets = new Sockets(bus, clock);
  const deadlines = new Deadlines(clock, log);
  const sessions = new Sessions({ db, clock, bus, sockets, deadlines });
  const admission = new Admission(sessions.authenticate, clock, dependencies);
  const http = new Router(admission, clock, log);
  const quotas = new Quotas(db, clock, deadlines);
  const images = new Images();
  const platform: Platform = {
    db,
    clock,
    bus,
    log,
    http,
    sockets,
    deadlines,
    quotas,
    images,
    limiter: admission.limiter,
    words: new WordFilter(dependencies.filteredWords),
  };
  const accountHooks = new AccountHooks();

  const about = {
    aiAvailable: dependencies.ai !== undefined,
    operatorContact,
    publicUrl: links.PUBLIC_URL,
  };
  installServiceRoutes(platform, about);
  servePageAssets(http);
  const accounts = installPeople(platform, accountHooks);
  const auth = installAuth(platform, sessions, accounts, correspondentsOf, dependencies);
  const blocks = installBlocks(platform, accountHooks, (manager, viewerId, id) =>
    findBlockSubject(manager, viewerId, id, clock.now())
  );
  const conversations = installConversations(platform, accountHooks, blocks);
  const search = installSearch(platform);
  const photos = installPhotos(platform, accountHooks, conversations, dependencies.files);
  installGroups(platform, conversations);
  installPulses(platform, accountHooks, conversations, search);
  serveInvitationPage(platform);
  serveAppLinks(http, links);
  installShowName(platform, accounts, conversations);
  installHosts(platform, conversations);
  installTips(platform, conversations);
  installMeet(platform, accountHooks, blocks, conversations);
  const polls = installPolls(platform, conversations);
  installCalls(platform, accountHooks, blocks, conversations, dependencies.ice);
  const ai = installAi(platform, conversations, accountHooks, {
    provider: dependencies.ai,
    search,
  });
  ai.addContext(pulseContext(db));
  ai.addContext(meetContext(platform));
  ai.addContext(pollContext(platform));
  installModeration(platform, accounts, conversations, auth, {
    photos,
    sms: dependencies.sms,
    publicUrl: about.publicUrl,
  });
  installLegal(platform, accounts, auth, { ...dependencies.legal, ...about });
  accountHooks.exported.add(exportConversations);
  accountHooks.exported.add(exportPulses);
  accountHooks.exported.add(exportVotes);

  const server = serve(platform, admission);
  return {
    ...server,
    platform,
    async close() {
      await server.close();
      await conversations.sends.idle();
      await polls.drain();
    },
  };
}

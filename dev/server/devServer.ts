import { createApp, type App } from '../../apps/server/src/app';
import type { Database } from '../../apps/server/src/db/database';
import { LocalBus } from '../../apps/server/src/bus/bus';
import { folderStore } from '../../apps/server/src/photos/stores/folderStore';
import { createLogger, type Logger } from '../../apps/server/src/platform/log';
import { scaledRateLimits } from '../../apps/server/src/platform/rateLimits';
import { found } from '../../apps/server/src/platform/refusal';
import { cannedAi } from '../ai/cannedAi';
import { photoFolderOf } from './database';
import { devEndpoints } from './endpoints';
import { LOOPBACK, openRedis } from './lifecycle';
import { LoggedSms } from './loggedSms';
import { MovableClock } from './movableClock';
import type { DevSettings } from './settings';

interface DevServerOptions {
  db: Database;
  settings: DevSettings;
  clock?: MovableClock;
  log?: Logger;
  printCode?: (line: string) => void;
  onClockMoved?: () => Promise<void>;
}

export interface DevServer extends Omit<App, 'listen'> {
  url: string;
  clock: MovableClock;
}

/** The real app on loopback, with stand-ins handed in and the `/dev` routes added. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { db, settings, clock = new MovableClock(), log = createLogger('warn') } = options;
  const sms = new LoggedSms(options.printCode);
  const redis = settings.REDIS_URL ? await openRedis(settings.REDIS_URL, log) : undefined;
  const app = createApp({
    db,
    clock,
    log,
    sms,
    files: folderStore(photoFolderOf(String(db.source.options.database))),
    bus: redis ?? new LocalBus(),
    ai: settings.model ?? cannedAi,
    ice: settings.ice,
    links: settings,
    rateLimits: scaledRateLimits(settings.RATE_LIMIT_SCALE),
    secret: 'not a secret: this server is for development',
    legal: { OPERATOR_NAME: 'Demo Town Events' },
    operatorContact: 'help@hereabouts.example',
  });
  const { http, deadlines, sockets } = app.platform;

  http.route(devEndpoints.code, ({ params }) => ({ code: found(sms.codes.get(params.phone)) }));
  http.route(devEndpoints.advanceClock, async ({ body }) => {
    clock.advance(body.advanceMs);
    await options.onClockMoved?.();
    await deadlines.runDue();
    sockets.resync();
    return { now: new Date(clock.now()).toISOString() };
  });

  const port = await app.listen(settings.PORT, LOOPBACK);
  return {
    platform: app.platform,
    url: `http://${LOOPBACK}:${port}`,
    clock,
    async close() {
      await app.close();
      redis?.close();
    },
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { CodeSettings } from './auth/codes';
import { authEntities } from './auth/entities';
import { installAuth } from './auth/installAuth';
import { Sessions } from './auth/sessions';
import { Database } from './db/database';
import { Router } from './http/router';
import { installServiceRoutes } from './http/serviceRoutes';
import { AccountHooks } from './people/accountHooks';
import { peopleEntities } from './people/entities';
import { installPeople } from './people/installPeople';
import type { Bus } from './platform/bus';
import type { Clock } from './platform/clock';
import { Deadlines } from './platform/deadlines';
import type { Logger } from './platform/log';
import type { Platform } from './platform/platform';
import { Quotas, QuotaUsage } from './platform/quotas';
import { Gateway } from './realtime/gateway';
import { Sockets } from './realtime/sockets';

/** Room for a whole festival that reconnects at once. */
const ACCEPT_BACKLOG = 4096;

/** All that touches the outside world is handed in. */
export interface AppDependencies extends CodeSettings {
  db: Database;
  clock: Clock;
  bus: Bus;
  log: Logger;
  operatorContact: string;
}

export interface App {
  platform: Platform;
  /** Resolves to the port, which is useful when asking for port 0. */
  listen(port: number, host: string): Promise<number>;
  /** Lets requests under way finish. The database and the bus stay the caller's to close. */
  close(): Promise<void>;
}

export function connectDatabase(url: string): Promise<Database> {
  return Database.connect(url, [QuotaUsage, ...peopleEntities, ...authEntities]);
}

export function createApp(dependencies: AppDependencies): App {
  const { db, clock, bus, log, operatorContact } = dependencies;
  const sessions = new Sessions(db);
  const http = new Router(sessions.authenticate, clock, log);
  const sockets = new Sockets(bus, clock);
  const deadlines = new Deadlines(clock, log);
  const quotas = new Quotas(db, clock, deadlines);
  const platform: Platform = { db, clock, bus, log, http, sockets, deadlines, quotas };
  const accountHooks = new AccountHooks();

  installServiceRoutes(platform, { aiAvailable: false, operatorContact });
  installPeople(platform, accountHooks);
  installAuth(platform, dependencies);

  const gateway = new Gateway(sockets, sessions.authenticate, log);
  const server = createServer(http.listener);
  server.on('upgrade', (request, stream, head) => void gateway.upgrade(request, stream, head));

  return {
    platform,
    async listen(port, host) {
      await once(server.listen({ port, host, backlog: ACCEPT_BACKLOG }), 'listening');
      deadlines.start();
      return (server.address() as AddressInfo).port;
    },
    async close() {
      const closed = new Promise(resolve => server.close(resolve));
      await Promise.all([closed, gateway.close(), deadlines.stop()]);
    },
  };
}

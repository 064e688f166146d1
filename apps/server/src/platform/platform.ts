import type { Database } from '../db/database';
import type { Router } from '../http/router';
import type { Sockets } from '../realtime/sockets';
import type { Bus } from './bus';
import type { Clock } from './clock';
import type { Deadlines } from './deadlines';
import type { Logger } from './log';
import type { Quotas } from './quotas';

/** What every feature is built on. */
export interface Platform {
  db: Database;
  clock: Clock;
  bus: Bus;
  log: Logger;
  http: Router;
  sockets: Sockets;
  deadlines: Deadlines;
  quotas: Quotas;
}

import type { Database } from '../db/database';
import type { Router } from '../http/router';
import type { Sockets } from '../realtime/sockets';
import type { Bus } from '../bus/bus';
import type { Clock } from '../platform/clock';
import type { Deadlines } from '../platform/deadlines';
import type { Images } from '../platform/images';
import type { Logger } from '../platform/log';
import type { Quotas } from '../platform/quotas';
import type { RateLimiter } from '../platform/rateLimits';
import type { WordFilter } from '../platform/wordFilter';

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
  images: Images;
  limiter: RateLimiter;
  words: WordFilter;
}

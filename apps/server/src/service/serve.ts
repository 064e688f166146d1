import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@hereabouts/contracts';
import { watchDatabase } from './databaseWatch';
import type { Platform } from './platform';
import { Gateway } from '../realtime/gateway';
import type { Admission } from '../http/admission';

/** Room for a whole festival that reconnects at once. */
const ACCEPT_BACKLOG = 4096;
/** Longer than proxies keep an idle connection, or they reuse one just as it closes. */
const KEEP_ALIVE_MS = 125 * SECOND_MS;
const SHUTDOWN_GRACE_MS = 10 * SECOND_MS;
const IDLE_CHECK_MS = 20;

export interface Service {
  /** Resolves to the port, which is useful when asking for port 0. */
  listen(port: number, host: string): Promise<number>;
  /** Lets requests under way finish. The database and the bus stay the caller's to close. */
  close(): Promise<void>;
}

/** Puts the routes and sockets on one port, and runs the deadlines for as long as it is open. */
export function serve(platform: Platform, admission: Admission): Service {
  const { http, sockets, deadlines, log } = platform;
  watchDatabase(platform);
  const gateway = new Gateway(sockets, admission, log);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, http.listener);
  server.on('upgrade', (request, stream, head) => void gateway.upgrade(request, stream, head));

  return {
    async listen(port, host) {
      await once(server.listen({ port, host, backlog: ACCEPT_BACKLOG }), 'listening');
      deadlines.start();
      return (server.address() as AddressInfo).port;
    },
    async close() {
      const closed = new Promise(resolve => server.close(resolve));
      // `close` spares a connection that is busy now, however long it idles afterwards.
      const sweeper = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
      const impatience = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([closed, gateway.close(), deadlines.stop()]);
      clearInterval(sweeper);
      clearTimeout(impatience);
    },
  };
}

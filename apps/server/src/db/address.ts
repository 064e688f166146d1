import { readFileSync } from 'node:fs';
import type { ConnectionOptions } from 'mysql2';

const LOOPBACK = new Set(['localhost', '127.0.0.1', '::1']);
const KNOWN_OPTION = /^(socket=.+|ca=.+|tls=(true|false))$/;

/**
 * Reads `mysql://user:password@host:port/database`, which may end in `?socket=PATH`, `?tls=true`
 * or `?ca=PEM_FILE`.
 */
export function connectionOptions(databaseUrl: string): ConnectionOptions {
  const url = new URL(databaseUrl);
  // Passed over, another driver's way of asking for TLS would leave the connection in the clear.
  if (![...url.searchParams].every(option => KNOWN_OPTION.test(option.join('=')))) {
    throw new Error('The address takes no options but socket=PATH, tls=true and ca=PEM_FILE');
  }
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const caFile = url.searchParams.get('ca');
  const usesTls = caFile !== null || url.searchParams.get('tls') === 'true';
  return {
    host,
    port: Number(url.port || 3306),
    socketPath: url.searchParams.get('socket') ?? undefined,
    user: decodeURIComponent(url.username),
    password: decodeURIComponent(url.password),
    database: decodeURIComponent(url.pathname.slice(1)) || undefined,
    ssl: usesTls
      ? { ca: caFile ? readFileSync(caFile) : undefined, verifyIdentity: true }
      : undefined,
    // Across a network an impostor could hand over its own key, so there MySQL's login needs TLS.
    allowPublicKeyRetrieval: LOOPBACK.has(host),
  };
}

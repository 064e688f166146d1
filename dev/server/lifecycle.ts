import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Database } from '../../apps/server/src/db/database';
import type { Logger } from '../../apps/server/src/platform/log';
import { RedisBus } from '../../apps/server/src/bus/redisBus';
import { devDatabaseUrl, dropDatabase, prepareDatabase } from './database';

export const LOOPBACK = '127.0.0.1';

/** Something the developer can put right. Its message is printed alone, with no stack. */
export class StartupProblem extends Error {}

type Stop = () => Promise<void>;

/** Runs a dev entry until it is interrupted. `start` returns the way to stop it. */
export async function runEntry(start: () => Promise<Stop>): Promise<never> {
  try {
    const stop = await start();
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupProblem ? `\n${error.message}\n` : error);
    process.exit(1);
  }
}

export async function requireFreePort(setting: string, port: number): Promise<void> {
  const probe = createServer();
  try {
    await once(probe.listen(port, LOOPBACK), 'listening');
  } catch {
    throw new StartupProblem(
      `Port ${port} is taken. Stop what is using it, or set another: ${setting}=${port + 1}`
    );
  }
  await once(probe.close(), 'close');
}

// MySQL 8.4 tries an unknown user with a sign-in plugin picked at random, even one that is off.
const CANNOT_GET_IN = /^E[A-Z]+$|^EAI_|ACCESS_DENIED|AUTH|PLUGIN_IS_NOT_LOADED/;

/** Creates the database if it is missing, or with `fresh` in any case, and migrates it. */
export async function openDatabase(url: string, { fresh = false } = {}): Promise<Database> {
  try {
    if (fresh) await dropDatabase(url);
    return await prepareDatabase(url);
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    if (!CANNOT_GET_IN.test(code)) throw error;
    throw new StartupProblem(
      [
        `Could not get into MySQL: ${message || code}`,
        'Start MySQL 8.4 or MariaDB 10.11, or give a login that may create databases:',
        '  export DATABASE_URL=mysql://USER:PASSWORD@127.0.0.1:3306/hereabouts_dev',
      ].join('\n')
    );
  }
}

/** Processes hear one another if their databases have the same name. */
export function openRedis(url: string, log: Logger): Promise<RedisBus> {
  const channel = new URL(devDatabaseUrl()).pathname.slice(1);
  return RedisBus.connect({ url, channel }, log).catch(() => {
    throw new StartupProblem('Could not reach Redis. Start it, or unset REDIS_URL.');
  });
}

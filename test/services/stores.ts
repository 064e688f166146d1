import { execFileSync } from 'node:child_process';
import { userInfo } from 'node:os';
import { freePort, LOOPBACK, type Programs } from './programs';

/** A server of its own, since tests restart it. Its `test` database is empty. */
export async function startMariaDb({ directory, start }: Programs, flags: string[] = []) {
  const port = await freePort();
  const common = ['--no-defaults', `--datadir=${directory}/db`, `--user=${userInfo().username}`];
  execFileSync('mariadb-install-db', [...common, '--auth-root-authentication-method=normal']);
  const address = [`--bind-address=${LOOPBACK}`, `--port=${port}`, `--socket=${directory}/db.sock`];
  const program = await start(
    ['mariadbd', ...common, ...address, ...flags],
    /ready for connections/
  );
  return Object.assign(program, { url: `mysql://root@${LOOPBACK}:${port}/test` });
}

export async function startRedis({ directory, start }: Programs) {
  const port = String(await freePort());
  const program = await start(
    ['redis-server', '--bind', LOOPBACK, '--port', port, '--dir', directory, '--save', ''],
    /Ready to accept connections/
  );
  return Object.assign(program, { url: `redis://${LOOPBACK}:${port}` });
}

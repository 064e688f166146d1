import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { authEndpoints, meEndpoints } from '@hereabouts/contracts';
import { inject } from 'vitest';
import { ApiClient } from '../../dev/client/apiClient';
import type { Kannel } from './kannel';
import { freePort, LOOPBACK, type Programs } from './programs';

export type Settings = Record<string, string>;

/** What one of the operator's scripts prints. Rejects with `code` and `stderr` if it fails. */
export async function npmRun(settings: Settings, script: string, ...words: string[]) {
  const options = { cwd: inject('deployment'), env: { PATH: process.env.PATH, ...settings } };
  const npm = ['run', '--silent', '--no-update-notifier', script, '--', ...words];
  return (await promisify(execFile)('npm', npm, options)).stdout;
}

/** What `npm start` runs, without npm in between, which a SIGKILL would hit instead. */
export async function startServer({ start }: Programs, settings: Settings) {
  const PORT = String(await freePort());
  const program = await start([process.execPath, 'apps/server/dist/main.js'], /"listening"/, {
    cwd: inject('deployment'),
    env: { ...settings, PORT },
  });
  return Object.assign(program, { url: `http://${LOOPBACK}:${PORT}` });
}

export async function signUp(url: string, kannel: Kannel, phone: string) {
  const visitor = new ApiClient(url);
  await visitor.call(authEndpoints.requestCode, { body: { phone } });
  const code = await kannel.codeFor(phone);
  const { token } = await visitor.call(authEndpoints.verify, { body: { phone, code } });
  const client = new ApiClient(url, token);
  const { id } = await client.call(meEndpoints.update, { body: { displayName: 'Member' } });
  return Object.assign(client, { id, token, code });
}

import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { DAY_MS } from '@hereabouts/contracts';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../client/apiClient';
import { townEndpoints } from '../town/endpoints';
import { Member } from '../town/member';
import { conversationsOf } from '../town/part';
import { devDatabaseUrl, dropDatabase } from './database';
import { devEndpoints } from './endpoints';
import { openDatabase, requireFreePort } from './lifecycle';
import { readSettings } from './settings';

const DATABASE_URL = devDatabaseUrl(`hereabouts_test_${randomBytes(6).toString('hex')}`);

afterAll(() => dropDatabase(DATABASE_URL));

/** Starts an entry as npm does, and gives the first address that it prints. */
async function run(entry: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { DATABASE_URL, PORT: '0', PREVIEW_PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGINT');
    expect(await exited).toEqual([0, null]);
  };
  onTestFinished(stop);
  const output = String(await Promise.race([once(child.stdout, 'data'), exited]));
  return { output, url: /http:\/\/[\d.:]+/.exec(output)?.[0] ?? '', stop };
}

test('dev:server has no demo data, tells codes, and tells apps when its clock moves', async () => {
  const { url } = await run('dev/server/main.ts');
  const member = await Member.signUp(url, '+447700900001', { displayName: 'Maya Okafor' });
  expect(await conversationsOf(member)).toEqual([]);

  const tomorrow = Date.now() + DAY_MS;
  await member.call(devEndpoints.advanceClock, { body: { advanceMs: DAY_MS } });
  expect(Date.parse((await member.socket.next('resync')).now)).toBeGreaterThanOrEqual(tomorrow);

  const backwards = member.call(devEndpoints.advanceClock, { body: { advanceMs: -1 } });
  await expect(backwards).rejects.toMatchObject({ code: 'invalid_request' });
});

test('dev serves the preview, prints test logins, and keeps its clock over a restart', async () => {
  const first = await run('dev/main.ts');
  expect(first.output).toContain('+447700900001');
  expect(await (await fetch(first.url)).text()).toContain('<title>Hereabouts</title>');
  // The journeys use a build, so only this shows that the proxy leaves the page's sources alone.
  expect(await (await fetch(`${first.url}/link/conditions.ts`)).text()).toContain('POOR_SIGNAL');
  await new ApiClient(first.url).call(devEndpoints.advanceClock, { body: { advanceMs: DAY_MS } });
  await first.stop();

  const second = await run('dev/main.ts');
  const status = await new ApiClient(second.url).call(townEndpoints.status);
  expect(status).toEqual({ clockOffsetMs: DAY_MS, aiCanned: true });
});

test('a taken port, an absent MySQL, a wrong login and a bad setting each say what to do', async () => {
  const squatter = createServer().listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  const { port } = squatter.address() as AddressInfo;
  await expect(requireFreePort('PORT', port)).rejects.toThrow(`Port ${port} is taken`);
  await once(squatter.close(), 'close');

  const advice = 'export DATABASE_URL=';
  await expect(openDatabase(`mysql://root@127.0.0.1:${port}/absent`)).rejects.toThrow(advice);
  // MySQL refuses unknown users in several ways, and picks one for each name.
  for (let n = 0; n < 20; n++) {
    const login = { username: `nobody${n}`, password: 'wrong' };
    const stranger = Object.assign(new URL(DATABASE_URL), login);
    await expect(openDatabase(stranger.href)).rejects.toThrow(advice);
  }

  expect(() => readSettings({ DATABASE_URL: 'localhost' })).toThrow('Expected mysql://');
});

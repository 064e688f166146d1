import { meEndpoints } from '@hereabouts/contracts';
import { expect, onTestFinished, test } from 'vitest';
import { pulseWith } from '../server/pulses';
import { npmRun, signUp, startServer } from './deployment';
import { Device } from './device';
import { startKannel } from './kannel';
import { usePrograms } from './programs';
import { REQUIRED_SETTINGS } from './settings';
import { startMariaDb, startRedis } from './stores';

const programs = usePrograms();

test('no acked message is lost, doubled or reordered when each part dies or hangs', async () => {
  const database = await startMariaDb(programs);
  const redis = await startRedis(programs);
  const kannel = await startKannel(programs);
  const urls = { DATABASE_URL: database.url, REDIS_URL: redis.url, KANNEL_URL: kannel.url };
  const settings = { ...REQUIRED_SETTINGS, ...urls, RATE_LIMIT_SCALE: '100' };
  await npmRun(settings, 'migrate');
  const servers = await Promise.all([1, 2].map(() => startServer(programs, settings)));
  const [first, second] = servers.map(({ url }) => url);

  const members = await Promise.all(
    [0, 1, 2, 3].map(n => signUp(first, kannel, `+44740012345${n}`))
  );
  const pulseId = await pulseWith(members[0], members.slice(1));
  // Two stay with their process, so that messages cross the bus until the end.
  const routes = [[first], [second], [first, second], [second, first]];
  const devices = members.map(({ token }, index) => new Device(routes[index], token, pulseId));
  onTestFinished(async () => void (await Promise.all(devices.map(device => device.switchOff()))));

  async function talk(talkers = devices) {
    for (const device of devices) device.isTalking = true;
    const goals = talkers.map(({ acked }) => acked.length + 20);
    await expect.poll(() => talkers.every(({ acked }, n) => acked.length >= goals[n])).toBe(true);
  }

  /** Checked after each fault, so that a later resync can't cover up for an earlier one. */
  async function expectOneHistory() {
    for (const device of devices) device.isTalking = false;
    await expect.poll(() => devices.every(device => device.isIdle)).toBe(true);
    const line = ({ seq, id, text }) => `${seq} ${id} ${text}`;
    const acked = devices.flatMap(device => device.acked).sort((a, b) => a.seq - b.seq);
    expect(acked.map(({ seq }) => seq)).toEqual(acked.map((_, index) => index + 1));
    for (const device of devices) {
      await expect.poll(() => device.history.map(line)).toEqual(acked.map(line));
      expect(device.history.filter(({ mine }) => mine).map(line)).toEqual(device.acked.map(line));
    }
  }

  async function expectNotReady() {
    expect((await fetch(`${second}/ready`)).status).toBe(503);
    expect((await fetch(`${second}/health`)).status).toBe(200);
    await expect(members[0].call(meEndpoints.get)).rejects.toMatchObject({ code: 'unavailable' });
  }

  await talk();
  await servers[0].stop('SIGKILL');
  await talk(devices.slice(1));
  await servers[0].start();
  await talk();
  await servers[1].prints(/silent process/);
  await expectOneHistory();

  for (const signal of ['SIGKILL', 'SIGTERM'] as const) {
    await talk();
    await database.stop(signal);
    await expectNotReady();
    await database.start();
    await talk();
    await expectOneHistory();
  }

  // Stopped, it still accepts connections and statements, and carries them out when it wakes.
  await talk();
  for (const { refusals } of devices) refusals.delete('unavailable');
  database.signal('SIGSTOP');
  await expect.poll(() => devices.every(({ refusals }) => refusals.has('unavailable'))).toBe(true);
  await expectNotReady();
  database.signal('SIGCONT');
  await talk();
  await expectOneHistory();

  await talk();
  await redis.stop('SIGKILL');
  await talk();
  await redis.start();
  await expectOneHistory();

  // Even while Redis hangs, with its connections open, messages get across.
  redis.signal('SIGSTOP');
  await talk();
  await expectOneHistory();

  expect(new Set(devices.flatMap(({ refusals }) => [...refusals]))).toEqual(
    new Set(['unavailable'])
  );

  database.signal('SIGSTOP');
  expect(await Promise.all(servers.map(server => server.stop('SIGTERM')))).toEqual([0, 0]);
  for (const server of servers) expect(server.output).not.toMatch(/"level":[56]0/);
});

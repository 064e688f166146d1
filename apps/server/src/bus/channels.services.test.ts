import { once } from 'node:events';
import { createServer } from 'node:tls';
import { Redis } from 'ioredis';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { LOOPBACK, usePrograms } from '../../../../test/services/programs';
import { startRedis } from '../../../../test/services/stores';
import { createLogger } from '../platform/log';
import { RedisBus } from './redisBus';

const programs = usePrograms();
const log = createLogger('error');
let redis: Awaited<ReturnType<typeof startRedis>>;

beforeAll(async () => {
  redis = await startRedis(programs);
});

async function connect(channel: string) {
  const bus = await RedisBus.connect({ url: redis.url, channel }, log);
  onTestFinished(() => bus.close());
  return bus;
}

test('a login that Redis refuses is named as the reason', async () => {
  const url = redis.url.replace('//', '//nobody:wrong@');
  await expect(RedisBus.connect({ url, channel: 'hereabouts' }, log)).rejects.toThrow('WRONGPASS');
});

test('over TLS, the greeting names the host', async () => {
  const names = [];
  const proxy = createServer({
    SNICallback(name, refuse) {
      names.push(name);
      refuse(new Error('No certificate'));
    },
  });
  await once(proxy.listen(0, LOOPBACK), 'listening');
  onTestFinished(() => void proxy.close());
  const url = `rediss://localhost:${proxy.address().port}`;
  await expect(RedisBus.connect({ url, channel: 'hereabouts' }, log)).rejects.toThrow();
  expect(names).toContain('localhost');
});

test('publishes arrive once, in order, and only on their channel', async () => {
  const all = await Promise.all([connect('ours'), connect('ours'), connect('theirs')]);
  const heard = all.map(bus => {
    const payloads = [];
    bus.topic('numbers').subscribe(payload => payloads.push(payload));
    return payloads;
  });
  const numbers = Array.from({ length: 1000 }, (_, number) => ({ number }));
  for (const number of numbers) all[0].topic('numbers').publish(number);
  expect(heard[0]).toEqual(numbers);
  await expect.poll(() => heard).toEqual([numbers, numbers, []]);
});

test('a subject reaches only its followers, in order with all else', async () => {
  const [teller, ...others] = await Promise.all([connect('few'), connect('few'), connect('few')]);
  const heard = others.map(bus => {
    const payloads = [];
    bus.topic('numbers').subscribe(payload => payloads.push(payload));
    return payloads;
  });
  await others[0].follow('odd');
  for (const number of [1, 2, 3, 4]) teller.tell('numbers', number, number % 2 ? 'odd' : undefined);
  await expect
    .poll(() => heard)
    .toEqual([
      [1, 2, 3, 4],
      [2, 4],
    ]);
});

test.each([
  ['teller', 'normal'],
  ['follower', 'pubsub'],
])('a subject lost to a blip at its %s is a gap', async (_, clientType) => {
  const [follower, teller] = [await connect('blip'), await connect('blip')];
  const [onPayload, onGap] = [vi.fn(), vi.fn()];
  follower.topic('numbers').subscribe(onPayload);
  follower.onGap(onGap);
  await follower.follow('odd');

  // The connection is back before the next heartbeat, so no numbered batch is lost.
  const admin = new Redis(redis.url);
  await admin.client('KILL', 'TYPE', clientType);
  admin.disconnect();
  teller.tell('numbers', 1, 'odd');
  await expect.poll(() => onGap).toHaveBeenCalled();
  expect(onPayload).not.toHaveBeenCalled();
});

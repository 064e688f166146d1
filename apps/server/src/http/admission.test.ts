import { once } from 'node:events';
import { BlockList } from 'node:net';
import { meEndpoints, SECOND_MS, serviceEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { directChat, textsOf } from '../../../../test/server/conversations';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { scaledRateLimits } from '../platform/rateLimits';

const tight = { burst: 2, perSecond: 1 };
const trustedProxies = new BlockList();
const server = useServer({
  trustedProxies,
  rateLimits: {
    ...scaledRateLimits(1),
    'get /health': tight,
    'get /me': tight,
    'message.send': tight,
    openSockets: tight,
    frame: { burst: 5, perSecond: 1 },
  },
});

test('a member over a rate is told when to come back, and holds nobody else up', async () => {
  const [eager, other] = await server.members(2);
  await eager.call(meEndpoints.get);
  await eager.call(meEndpoints.get);
  const response = await eager.request(meEndpoints.get);
  expect([response.status, response.headers.get('retry-after')]).toEqual([429, '1']);

  await other.call(meEndpoints.get);
  await eager.call(meEndpoints.shuffleAlias);
  server.clock.advance(SECOND_MS);
  await eager.call(meEndpoints.get);
  await expectRefusal(eager.call(meEndpoints.get), 'rate_limited');
});

test('a limited send goes through when repeated at the time given', async () => {
  const [ada, ben] = await server.members(2);
  const chat = await directChat(ada, ben);
  await ada.socket.say(chat, 'one');
  await ada.socket.say(chat, 'two');
  const { clientId, error } = await ada.socket.attempt(chat, 'three');
  expect(error.code).toBe('rate_limited');

  server.clock.advance(Date.parse(error.retryAt) - server.clock.now());
  await ada.socket.say(chat, 'three', { clientId });
  expect(await textsOf(ben, chat)).toEqual(['one', 'two', 'three']);
});

test.each(['{}', 'no JSON'])('an invalid frame counts too: %s', async frame => {
  const { socket } = await server.member();
  for (let sent = 0; sent < 6; sent++) socket.raw.send(frame);
  await socket.next('error', ({ error }) => error.code === 'rate_limited');
  expect(socket.all('error')).toHaveLength(6);
});

test('a member holds only so many sockets, and the oldest gives way', async () => {
  const member = await server.member();
  await member.connect();
  server.clock.advance(10 * SECOND_MS);
  const [newest] = await Promise.all([member.connect(), once(member.socket.raw, 'close')]);
  await newest.settle();
});

test('X-Forwarded-For counts only from a trusted proxy, and only its last stranger', async () => {
  async function statuses(...forwardedFor: string[]) {
    const answers = [];
    for (const value of forwardedFor) {
      const headers = { 'x-forwarded-for': value };
      answers.push((await fetch(server.url + serviceEndpoints.health.path, { headers })).status);
    }
    return answers;
  }
  const visitors = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
  expect(await statuses(...visitors)).toEqual([200, 200, 429]);

  trustedProxies.addAddress('127.0.0.1');
  expect(await statuses(...visitors)).toEqual([200, 200, 200]);
  const madeUp = visitors.map(address => `${address}, 198.51.100.7`);
  expect(await statuses(...madeUp)).toEqual([200, 200, 429]);
});

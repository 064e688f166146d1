import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { useServer } from '../../../../test/server/useServer';

const server = useServer();

const MB = 1024 * 1024;
const EVENT = JSON.stringify({ padding: 'x'.repeat(MB / 8) });

test('sockets that never read share one allowance for their member', async () => {
  const [member, bystander] = await server.members(2);
  const others = await Promise.all(Array.from({ length: 9 }, () => member.connect()));
  const devices = [member.socket, ...others];
  for (const { raw } of devices) raw.removeAllListeners('message').pause();
  const { sockets } = server.app.platform;
  const streams = sockets.connections.map(connection => connection['stream']);

  for (let sent = 0; sent < 20 * MB; sent += EVENT.length) {
    sockets.deliver([{ userIds: [member.id], events: [EVENT] }]);
    while (streams.some(stream => stream.writableCorked)) await nextTurn();
    const open = streams.filter(stream => !stream.destroyed);
    expect(open.reduce((sum, stream) => sum + stream.writableLength, 0)).toBeLessThan(6 * MB);
  }
  await expect.poll(() => sockets.connections.map(({ userId }) => userId)).toEqual([bystander.id]);
  for (const { raw } of devices) raw.terminate();
});

test('nor can they fill one flush, which everybody else would wait for', async () => {
  const member = await server.member();
  await Promise.all(Array.from({ length: 9 }, () => member.connect()));
  const { sockets } = server.app.platform;
  const own = sockets.connections.filter(({ userId }) => userId === member.id);

  for (let sent = 0; sent < 2 * MB; sent += EVENT.length) {
    sockets.deliver([{ userIds: [member.id], events: [EVENT] }]);
  }
  expect(own.map(connection => connection['stream'].destroyed)).toEqual(Array(10).fill(true));
});

test("the protocol's pings are answered, but a flood of them ends the socket", async () => {
  const { raw } = (await server.member()).socket;
  raw.ping();
  await once(raw, 'pong');
  for (let sent = 0; sent < 4000; sent++) raw.ping();
  expect((await once(raw, 'close'))[0]).toBe(1006);
});

import { once } from 'node:events';
import { authEndpoints, contactEndpoints, meEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { SocketClient } from '../../../../dev/client/socketClient';
import { signIn } from '../../../../test/server/signIn';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { Session } from './entities';

const server = useServer();

test('until a name is set, a token opens only the account itself', async () => {
  const { client, token } = await signIn(server, '+447500123456');
  await expectRefusal(client.call(contactEndpoints.list), 'profile_incomplete');
  await expect(SocketClient.open(server.url, token)).rejects.toThrow('403');

  await client.call(meEndpoints.update, { body: { displayName: 'Ada' } });
  expect(await client.call(contactEndpoints.list)).toMatchObject({ items: [] });
});

test('signing out ends that session and its socket, and no other', async () => {
  const member = await server.member();
  const tablet = await signIn(server, member.user.phone);
  const tabletSocket = await SocketClient.open(server.url, tablet.token);

  const closed = once(member.socket.raw, 'close');
  await member.call(authEndpoints.signOut);
  expect((await closed)[0]).toBe(4401);
  await expectRefusal(member.call(meEndpoints.get), 'unauthorized');
  await expect(member.connect()).rejects.toThrow('401');

  await tabletSocket.settle();
  expect(await tablet.client.call(meEndpoints.get)).toMatchObject({ id: member.id });
});

test('a known token needs no query, and a gap makes good a sign-out that went unheard', async () => {
  const [member, other] = await server.members(2);
  await server.db.manager.delete(Session, { userId: member.id });
  expect(await member.call(meEndpoints.get)).toMatchObject({ id: member.id });

  const closed = once(member.socket.raw, 'close');
  server.app.platform.bus.reportGap();
  await expectRefusal(member.call(meEndpoints.get), 'unauthorized');
  expect((await closed)[0]).toBe(4401);
  await other.socket.settle();
});

test('a session survives a restart', async () => {
  const member = await server.member();
  await server.restart();
  expect(await member.call(meEndpoints.get)).toMatchObject({ id: member.id });
});

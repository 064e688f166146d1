import { once } from 'node:events';
import { contactEndpoints, meEndpoints, peopleEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { directChat, groupChat, historyOf } from '../../../../test/server/conversations';
import { setPhoto } from '../../../../test/server/photos';
import { signIn } from '../../../../test/server/signIn';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

test('a change reaches all my devices and leaves the rest as it was', async () => {
  const [member, other] = await server.members(2);
  const tablet = await member.connect();
  const before = await member.call(meEndpoints.get);
  expect(before).toMatchObject({ pulseVisibility: 'alias', messagePolicy: 'everyone' });

  const body = { displayName: '  Ada \n Lovelace ', aiDrafts: false, phone: '+1', id: other.id };
  const me = await member.call(meEndpoints.update, { body });
  expect(me).toEqual({ ...before, displayName: 'Ada Lovelace', aiDrafts: false });
  expect(await member.call(meEndpoints.update, { body: {} })).toEqual(me);
  expect(await tablet.next('me.updated')).toEqual({ type: 'me.updated', me });
  await other.socket.settle();
  expect(other.socket.all('me.updated')).toEqual([]);
});

test('a name is 1 to 40 characters, and shows something', async () => {
  const member = await server.member();
  const rename = displayName => member.call(meEndpoints.update, { body: { displayName } });
  for (const name of ['🎉'.repeat(40), 'ﷺ'.repeat(40), '-', '<b>{{name}}']) {
    expect(await rename(name)).toMatchObject({ displayName: name });
  }
  for (const name of ['🎉'.repeat(41), '   ', '\u200b', null]) {
    await expectRefusal(rename(name), 'invalid_request');
  }
});

test('reshuffling gives another alias', async () => {
  const member = await server.member();
  const { pulseAlias } = await member.call(meEndpoints.shuffleAlias);
  expect(pulseAlias).toMatch(/^\w+ \w+$/);
  expect(pulseAlias).not.toBe(member.user.pulseAlias);
});

test('deleting an account leaves no number, name or photo, and frees the number', async () => {
  const leaver = await server.member({ displayName: 'Quillon' });
  const [friend, third] = await server.members(2);
  const { avatarUrl } = await setPhoto(leaver);
  await leaver.call(contactEndpoints.add, { params: { id: friend.id } });
  await friend.call(contactEndpoints.add, { params: { id: leaver.id } });
  await groupChat(leaver, [friend, third]);
  const chat = await directChat(leaver, friend);
  await leaver.socket.say(chat, 'Goodbye');
  const closings = [leaver.socket, await leaver.connect()].map(({ raw }) => once(raw, 'close'));

  await leaver.call(meEndpoints.remove);

  await Promise.all(closings);
  await expectRefusal(leaver.call(meEndpoints.get), 'unauthorized');
  const { phone, phoneHash } = leaver.user;
  for (const trace of [phone, phoneHash, 'uillon', avatarUrl.split('/').pop(), 'contactUserId']) {
    expect(await server.tablesHolding(trace)).toEqual([]);
  }
  await expectRefusal(friend.call(peopleEndpoints.get, { params: { id: leaver.id } }), 'not_found');
  expect(await historyOf(friend, chat)).toMatchObject([{ sender: { name: 'Deleted user' } }]);

  const { client, isNew } = await signIn(server, phone);
  expect(isNew).toBe(true);
  expect((await client.call(meEndpoints.get)).id).not.toBe(leaver.id);
});

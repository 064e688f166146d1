import { conversationEndpoints, limits } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  accept,
  chatOf,
  chatsOf,
  directChat,
  groupChat,
} from '../../../../test/server/conversations';
import { pulseWith } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

test('a read position only moves forward, and never past the last message', async () => {
  const [ana, ben] = await server.members(2);
  const conversationId = await directChat(ana, ben);
  await accept(ben, conversationId);
  const tablet = await ben.connect();
  await ana.socket.say(conversationId, 'One');
  await ana.socket.say(conversationId, 'Two');

  for (const seq of [500, 1]) ben.socket.send({ type: 'read', conversationId, seq });
  await ben.socket.settle();
  await ana.socket.say(conversationId, 'Three');

  expect(ana.socket.all('read')).toEqual([{ type: 'read', conversationId, seq: 2, mine: false }]);
  expect(await tablet.next('read')).toMatchObject({ seq: 2, mine: true });
  expect(await chatOf(ben, conversationId)).toMatchObject({ lastReadSeq: 2, unreadCount: 1 });
  expect((await chatOf(ana, conversationId)).othersReadSeq).toBe(2);
});

test('reports that arrive together are each stored, and an outsider is refused alone', async () => {
  const [host, outsider, ...guests] = await server.members(6);
  const id = await groupChat(host, guests);
  const said = await Promise.all(guests.map(() => host.socket.say(id, 'Hello')));
  const read = (member, seq) =>
    member.call(conversationEndpoints.read, { params: { id }, body: { seq } });
  const unreadCounts = () =>
    Promise.all(guests.map(async guest => (await chatsOf(guest))[0].unreadCount));
  expect(await unreadCounts()).toEqual([4, 4, 4, 4]);

  await Promise.all([
    ...guests.flatMap((guest, n) => [read(guest, said[n].seq), read(guest, said[0].seq)]),
    expectRefusal(read(outsider, 1), 'not_found'),
  ]);

  expect(await unreadCounts()).toEqual([3, 2, 1, 0]);
});

test('everyone hears once that a message was read, however many read it', async () => {
  const [host, ...guests] = await server.members(5);
  const conversationId = await groupChat(host, guests);
  for (const guest of guests) await accept(guest, conversationId);
  const { seq } = await host.socket.say(conversationId, 'Welcome');

  for (const guest of guests) guest.socket.send({ type: 'read', conversationId, seq });
  await Promise.all(guests.map(guest => guest.socket.settle()));

  for (const { socket } of [host, ...guests]) {
    await socket.settle();
    expect(socket.all('read')).toEqual([{ type: 'read', conversationId, seq, mine: false }]);
  }
});

test('a message does not wait for the read report before it', async () => {
  const [ana, ben] = await server.members(2);
  const conversationId = await directChat(ana, ben);
  await accept(ben, conversationId);
  const { seq } = await ana.socket.say(conversationId, 'Coming?');

  await server.db.transact(async ({ manager }) => {
    await manager.query('SELECT * FROM participants WHERE userId = ? FOR UPDATE', [ben.id]);
    ben.socket.send({ type: 'read', conversationId, seq });
    expect((await ben.socket.say(conversationId, 'Yes')).text).toBe('Yes');
  });

  expect(await ana.socket.next('read')).toMatchObject({ seq });
});

test('typing names the typist', async () => {
  const [ana, ben] = await server.members(2);
  ana.socket.send({ type: 'typing', conversationId: await directChat(ana, ben) });
  expect((await ben.socket.next('typing')).person.id).toBe(ana.id);
});

test('a full group is no crowd: its read state is shared', async () => {
  const [admin, ...others] = await server.members(limits.group.maxOthers + 1);
  const conversationId = await groupChat(admin, others);
  await accept(others[0], conversationId);
  const { seq } = await admin.socket.say(conversationId, 'Welcome');

  others[0].socket.send({ type: 'read', conversationId, seq });
  await others[0].socket.settle();
  await admin.socket.settle();

  expect(admin.socket.all('read')).toEqual([{ type: 'read', conversationId, seq, mine: false }]);
  expect((await chatOf(admin, conversationId)).othersReadSeq).toBe(seq);
});

test('in a crowd typing is a count, and read state is not shared', async () => {
  const [host, ...guests] = await server.members(limits.conversation.crowd + 1);
  const conversationId = await pulseWith(host, guests);
  const { seq } = await host.socket.say(conversationId, 'Welcome');
  const type = async guest => {
    guest.socket.send({ type: 'typing', conversationId });
    guest.socket.send({ type: 'read', conversationId, seq });
    await guest.socket.settle();
  };

  await type(guests[0]);
  await type(guests[1]);
  server.clock.advance(limits.conversation.typingEveryMs);
  await type(guests[2]);
  await host.socket.settle();

  expect(host.socket.all('typing')).toEqual(
    [1, 3].map(count => ({ type: 'typing', conversationId, count }))
  );
  expect(guests[2].socket.all('typing').map(({ count }) => count)).toEqual([1, 2]);
  expect(host.socket.all('read')).toEqual([]);
  expect((await chatOf(host, conversationId)).othersReadSeq).toBe(0);
});

import {
  contactEndpoints,
  conversationEndpoints,
  groupEndpoints,
  isAmongStrangers,
} from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  accept,
  block,
  chatOf,
  chatsOf,
  directChat,
  groupChat,
  textsOf,
} from '../../../../test/server/conversations';
import type { Member } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

function addContact(owner: Member, { id }: Member) {
  return owner.call(contactEndpoints.add, { params: { id } });
}

test.each<[string, (me: Member, id: string, stranger: Member) => unknown]>([
  ['accept', accept],
  ['start typing', (me, conversationId) => me.socket.send({ type: 'typing', conversationId })],
  ['reply', (me, id) => me.socket.say(id, 'Who is this?')],
  ['add them as a contact', (me, _, stranger) => addContact(me, stranger)],
])('a non-contact cannot tell that I have read, until I %s', async (_, act) => {
  const [stranger, me] = await server.members(2);
  const id = await directChat(stranger, me);
  const { seq } = await stranger.socket.say(id, 'Hi!');
  // Opening the chat from their profile is not accepting it.
  await directChat(me, stranger);
  const [listed] = await chatsOf(me);
  expect(listed).toMatchObject({ unreadCount: 1, request: { from: { userId: stranger.id } } });
  expect(isAmongStrangers(listed)).toBe(true);

  await me.call(conversationEndpoints.read, { params: { id }, body: { seq } });
  await stranger.socket.settle();
  expect(stranger.socket.all('read')).toEqual([]);
  expect(await chatsOf(stranger)).toMatchObject([{ othersReadSeq: 0 }]);
  expect(await chatOf(stranger, id)).not.toHaveProperty('request');
  expect(await chatsOf(me)).toMatchObject([{ unreadCount: 0 }]);

  await act(me, id, stranger);
  expect(await stranger.socket.next('read')).toMatchObject({ seq, mine: false });
  expect((await chatsOf(me)).map(isAmongStrangers)).toEqual([false]);
  expect(await chatsOf(stranger)).toMatchObject([{ othersReadSeq: seq }]);
});

test('a group is a request only to those who lack its admin as a contact', async () => {
  const [admin, friend, other] = await server.members(3);
  await addContact(friend, admin);
  await addContact(admin, other);
  const id = await groupChat(admin, [friend, other]);
  expect(await chatOf(friend, id)).not.toHaveProperty('request');
  expect(await chatOf(friend, await directChat(admin, friend))).not.toHaveProperty('request');
  expect(await chatOf(other, id)).toMatchObject({ request: { from: { userId: admin.id } } });

  // A chat that both have opened, with nothing in it yet, is no request to either.
  await directChat(admin, other);
  expect(await chatOf(other, await directChat(other, admin))).not.toHaveProperty('request');
});

test('someone who left a group stays out until they accept, whatever the admin does', async () => {
  const [admin, me, other] = await server.members(3);
  const id = await groupChat(admin, [me, other]);
  const params = { id };
  const addMe = () => admin.call(groupEndpoints.add, { params, body: { userIds: [me.id] } });
  const invitations = async () => (await me.call(groupEndpoints.invitations)).items;
  await me.call(conversationEndpoints.leave, { params });
  await expectRefusal(me.call(groupEndpoints.rejoin, { params }), 'not_found');

  await admin.call(conversationEndpoints.removeParticipant, { params: { id, personId: me.id } });
  for (let round = 0; round < 5; round++) {
    expect(await addMe()).toMatchObject({ participantCount: 2, invitedIds: [me.id] });
  }
  await admin.socket.say(id, 'While you were out');
  expect(await chatsOf(me)).toEqual([]);
  expect(await invitations()).toMatchObject([{ id, from: { userId: admin.id } }]);

  await me.call(groupEndpoints.decline, { params });
  await expectRefusal(me.call(groupEndpoints.rejoin, { params }), 'not_found');

  await addMe();
  const rejoined = await me.call(groupEndpoints.rejoin, { params });
  expect(rejoined).toMatchObject({ participantCount: 3 });
  expect(rejoined).not.toHaveProperty('request');
  expect(await me.call(groupEndpoints.rejoin, { params })).toEqual(rejoined);
  expect(await textsOf(me, id)).toEqual([]);

  await me.call(conversationEndpoints.leave, { params });
  await addMe();
  await block(me, { userId: admin.id });
  expect(await invitations()).toEqual([]);
  await expectRefusal(addMe(), 'contacts_only');
});

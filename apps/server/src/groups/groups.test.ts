import { randomUUID } from 'node:crypto';
import {
  contactEndpoints,
  conversationEndpoints,
  groupEndpoints,
  limits,
  meEndpoints,
} from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  block,
  chatOf,
  chatsOf,
  directChat,
  groupChat,
  historyOf,
  liveTexts,
  textsOf,
} from '../../../../test/server/conversations';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

const add = (admin, id, member) =>
  admin.call(groupEndpoints.add, { params: { id }, body: { userIds: [member.id] } });
const leave = (member, id) => member.call(conversationEndpoints.leave, { params: { id } });

test('people see a group from when they are added until they are removed', async () => {
  const [ana, ben, cy, dee] = await server.members(4);
  const id = await groupChat(ana, [ben, cy]);
  const early = await ben.socket.say(id, 'Before');
  await add(ana, id, dee);
  await ana.call(conversationEndpoints.removeParticipant, { params: { id, personId: cy.id } });
  await ben.socket.say(id, 'After', { replyToSeq: early.seq });

  expect(await textsOf(dee, id)).toEqual(['After']);
  expect(await liveTexts(dee)).toEqual(['After']);
  expect(JSON.stringify([dee.socket.received, await historyOf(dee, id)])).not.toContain('Before');
  expect(await liveTexts(cy)).toEqual(['Before']);
  expect(await cy.socket.next('conversation.gone')).toMatchObject({ reason: 'removed' });
  expect(await chatsOf(cy)).toEqual([]);
  await expectRefusal(cy.socket.say(id, 'Hello?'), 'not_found');
});

test('adding someone marks nothing as read', async () => {
  const [ana, ben, cy, dee] = await server.members(4);
  const id = await groupChat(ana, [ben, cy]);
  await ana.socket.say(id, 'Anyone?');
  await add(ana, id, dee);
  expect((await chatOf(ana, id)).othersReadSeq).toBe(0);
});

test('only the admin renames, adds and removes', async () => {
  const [ana, ben, cy, dee] = await server.members(4);
  const id = await groupChat(ana, [ben, cy]);
  const rename = { params: { id }, body: { title: '  Saturday\nlunch ' } };
  const removal = { params: { id, personId: cy.id } };

  await expectRefusal(ben.call(groupEndpoints.rename, rename), 'forbidden');
  await expectRefusal(add(ben, id, dee), 'forbidden');
  await expectRefusal(ben.call(conversationEndpoints.removeParticipant, removal), 'forbidden');
  expect((await ana.call(groupEndpoints.rename, rename)).title).toBe('Saturday lunch');
  expect(await chatOf(ben, id)).toMatchObject({ title: 'Saturday lunch', unreadCount: 0 });
});

test('the longest-standing member takes over, and the last to leave deletes the group', async () => {
  const [ana, ben, cy, dee] = await server.members(4);
  const id = await groupChat(ana, [ben, cy], 'Short-lived');
  await add(ana, id, dee);
  await leave(ben, id);
  await ana.call(meEndpoints.remove);

  expect((await chatOf(cy, id)).role).toBe('admin');
  const lines = await historyOf(cy, id);
  expect(lines.map(({ system }) => system.event)).toEqual(
    ['created', 'added', 'left', 'left', 'admin'].map(event => `group.${event}`)
  );
  expect(lines[0].sender).toEqual({ id: ana.id, name: 'Deleted user', kind: 'deleted' });

  await leave(cy, id);
  await leave(dee, id);
  await server.advance(0);
  expect(await server.tablesHolding(id)).toEqual([]);
});

test('deleting the only admin of several groups hands each of them over', async () => {
  const [ana, ben, cy, dee, eve] = await server.members(5);
  const bens = await groupChat(ana, [ben, eve]);
  const cys = await groupChat(ana, [cy, eve]);
  const dees = await groupChat(dee, [ana, ben, cy]);
  for (const id of [bens, cys]) {
    await leave(eve, id);
    for (const latecomer of [ben, cy, dee]) await add(ana, id, latecomer);
  }
  await ana.call(meEndpoints.remove);

  const ledBy = async member =>
    (await chatsOf(member)).filter(({ role }) => role === 'admin').map(({ id }) => id);
  expect(await Promise.all([ben, cy, dee].map(ledBy))).toEqual([[bens], [cys], [dees]]);
  const lastLine = async id => (await historyOf(dee, id)).at(-1).system.event;
  expect(await Promise.all([bens, cys, dees].map(lastLine))).toEqual([
    'group.admin',
    'group.admin',
    'group.left',
  ]);
});

test('a group needs a name, and has a largest size', async () => {
  const [admin, extra, ...others] = await server.members(limits.group.maxOthers + 2);
  const userIds = others.map(member => member.id);
  await expectRefusal(
    admin.call(conversationEndpoints.create, { body: { userIds } }),
    'invalid_request'
  );
  const id = await groupChat(admin, others);
  await expectRefusal(add(admin, id, extra), 'group_full');
  await expectRefusal(extra.socket.say(id, 'Am I in?'), 'not_found');
});

test('"contacts only" guards new chats and groups, while existing chats go on', async () => {
  const [guarded, old, friend, stranger] = await server.members(4);
  const existing = await directChat(old, guarded);
  await guarded.call(contactEndpoints.add, { params: { id: friend.id } });
  await guarded.call(meEndpoints.update, { body: { messagePolicy: 'contacts' } });
  await stranger.call(contactEndpoints.add, { params: { id: guarded.id } });

  await expectRefusal(directChat(stranger, guarded), 'contacts_only');
  await expectRefusal(groupChat(stranger, [guarded, old]), 'contacts_only');
  await groupChat(friend, [guarded, old]);
  await old.socket.say(await directChat(old, guarded), 'Still here');
  expect(await textsOf(guarded, existing)).toEqual(['Still here']);
});

test('someone I blocked cannot add me to a group, and is not told why', async () => {
  const [ana, ben, cy] = await server.members(3);
  await block(ana, { userId: ben.id });
  await expectRefusal(groupChat(ben, [ana, cy]), 'contacts_only');
});

test('a refusal says whom it is about, and lists a blocker like a contacts-only member', async () => {
  const [ana, open, blocker, guarded, blocked, gone] = await server.members(6);
  await block(blocker, { userId: ana.id });
  await block(ana, { userId: blocked.id });
  await guarded.call(meEndpoints.update, { body: { messagePolicy: 'contacts' } });
  await gone.call(meEndpoints.remove);

  for (const [code, refused] of [
    ['contacts_only', [blocker, guarded]],
    ['contacts_only', [guarded, blocker]],
    ['blocked_by_you', [blocked]],
    ['not_found', [gone]],
  ]) {
    const userIds = refused.map(({ id }) => id);
    await expect(groupChat(ana, [open, ...refused])).rejects.toMatchObject({ code, userIds });
  }
});

test('resending a reply after leaving shows nothing from before one was added', async () => {
  const [ana, ben, cy, dee] = await server.members(4);
  const id = await groupChat(ana, [ben, cy]);
  const { seq } = await ben.socket.say(id, 'Before');
  await add(ana, id, dee);
  const reply = { clientId: randomUUID(), replyToSeq: seq };
  await dee.socket.say(id, 'What was that?', reply);
  await leave(dee, id);

  expect((await dee.socket.say(id, 'What was that?', reply)).quote).toEqual({ seq });
});

test('a group that is asked for again with its clientId is started once', async () => {
  const [ana, ben, cy] = await server.members(3);
  const body = { userIds: [ana.id, ben.id, cy.id], title: 'Picnic', clientId: randomUUID() };
  const start = member => member.call(conversationEndpoints.create, { body });

  const [first, again] = await Promise.all([start(ana), start(ana)]);

  expect(again.id).toBe(first.id);
  expect(await historyOf(cy, first.id)).toHaveLength(1);
  expect((await start(ben)).id).not.toBe(first.id);
});

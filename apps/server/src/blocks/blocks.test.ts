import {
  blockEndpoints,
  conversationEndpoints,
  DAY_MS,
  groupEndpoints,
  limits,
  meEndpoints,
  messageEndpoints,
} from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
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
import { pulseWith } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

const unblock = (member, { id }) => member.call(blockEndpoints.remove, { params: { id } });
const personaOf = async (member, id) => (await chatOf(member, id)).me.id;

test('a blocked direct message is refused and never arrives; earlier history stays', async () => {
  const [ana, ben] = await server.members(2);
  const id = await directChat(ben, ana);
  await ben.socket.say(id, 'Before');
  const entry = await block(ana, { userId: ben.id });

  ben.socket.send({ type: 'typing', conversationId: id });
  await expectRefusal(ben.socket.say(id, 'During'), 'not_delivered');
  await expectRefusal(ana.socket.say(id, 'During'), 'blocked_by_you');
  await unblock(ana, entry);
  await ben.socket.say(id, 'After');

  expect(await textsOf(ana, id)).toEqual(['Before', 'After']);
  expect(await liveTexts(ana)).toEqual(['Before', 'After']);
  expect(ana.socket.all('typing')).toEqual([]);
  expect(ben.socket.all('resync')).toEqual([]);
});

test("a block clears a direct chat's badge, unless that would unmask an alias", async () => {
  const [ana, ben] = await server.members(2);
  const [id, pulse] = [await directChat(ben, ana), await pulseWith(ben, [ana])];
  for (const text of ['One', 'Two', 'Three']) await ben.socket.say(id, text);
  await ana.socket.say(id, 'Stop');

  await block(ana, { personaId: await personaOf(ben, pulse) });
  expect((await chatOf(ana, id)).unreadCount).toBe(3);
  await block(ana, { userId: ben.id });
  expect((await chatOf(ana, id)).unreadCount).toBe(0);
  expect((await chatOf(ben, id)).unreadCount).toBe(1);
});

test('a block hides what people say in a group, but not what happens to the group', async () => {
  const [admin, ben, cam, dev] = await server.members(4);
  const id = await groupChat(admin, [ben, cam]);
  await block(ben, { userId: admin.id });
  await block(admin, { userId: cam.id });

  await admin.call(groupEndpoints.add, { params: { id }, body: { userIds: [dev.id] } });
  await admin.call(groupEndpoints.rename, { params: { id }, body: { title: 'Brunch' } });
  await admin.socket.say(id, 'Hidden');

  for (const member of [ben, cam]) {
    const events = (await historyOf(member, id)).map(message => message.system?.event);
    expect(events).toEqual(['group.created', 'group.added', 'group.renamed']);
    await member.socket.settle();
    expect(member.socket.all('message.new').map(({ message }) => message.system?.event)).toEqual(
      events
    );
    expect((await chatOf(member, id)).lastMessage.system.event).toBe('group.renamed');
  }
  // Nothing vanished for Cam, so nothing may hint at the block.
  expect(cam.socket.all('resync')).toEqual([]);
});

describe.each([
  ['a group, by name', groupChat, async member => ({ userId: member.id })],
  ['a pulse, by name', pulseWith, async member => ({ userId: member.id })],
  [
    'a pulse, by alias',
    pulseWith,
    async (member, id) => ({ personaId: await personaOf(member, id) }),
  ],
])('a block in %s', (_, start, subject) => {
  test('hides messages, quotes, reactions, typing, previews and unread, both ways', async () => {
    const [ana, ben, cy] = await server.members(3);
    const id = await start(cy, [ana, ben]);
    const welcome = await cy.socket.say(id, 'Welcome');
    for (const member of [ana, ben]) await member.socket.say(id, `early ${member.user.phone}`);
    const before = await Promise.all([ana, ben].map(member => chatOf(member, id)));
    await block(ana, await subject(ben, id));

    for (const [index, [viewer, other]] of [
      [ana, ben],
      [ben, ana],
    ].entries()) {
      await viewer.socket.settle();
      viewer.socket.received.length = 0;
      const unread = (await chatOf(viewer, id)).unreadCount;
      other.socket.send({ type: 'typing', conversationId: id });
      const late = await other.socket.say(id, `late ${other.user.phone}`);
      await other.call(messageEndpoints.react, {
        params: { id, seq: welcome.seq },
        body: { emoji: ['👍', '🎉'][index] },
      });
      const summary = await chatOf(viewer, id);
      await cy.socket.say(id, 'Quite', { replyToSeq: late.seq });
      await viewer.socket.settle();

      const seen = JSON.stringify([summary, viewer.socket.received, await historyOf(viewer, id)]);
      expect(seen).toContain('Quite');
      for (const trace of [other.user.phone, late.sender.id, 'typing', ['👍', '🎉'][index]]) {
        expect(seen).not.toContain(trace);
      }
      expect(summary.unreadCount).toBe(unread);
      expect(summary.epoch).not.toBe(before[index].epoch);
    }
    expect(await textsOf(cy, id)).toHaveLength(7);
  });

  test('clears the badge of their unread messages', async () => {
    const [ana, ben, cy] = await server.members(3);
    const id = await start(cy, [ana, ben]);
    for (const text of ['One', 'Two', 'Three']) await ben.socket.say(id, text);
    expect((await chatOf(ana, id)).unreadCount).toBe(3);
    await block(ana, await subject(ben, id));
    expect((await chatOf(ana, id)).unreadCount).toBe(0);
  });
});

test('blocking an alias does not unmask it', async () => {
  const [ana, ben, cy] = await server.members(3);
  const [group, direct] = [await groupChat(ana, [ben, cy]), await directChat(ana, ben)];
  const pulses = [await pulseWith(ana, [ben]), await pulseWith(ana, [ben])];
  await directChat(ana, cy);
  const before = await chatsOf(ana);

  for (const id of pulses) await block(ana, { personaId: await personaOf(ben, id) });

  const { items } = await ana.call(blockEndpoints.list);
  expect(items.map(({ person }) => person.name)).toEqual([
    ben.user.pulseAlias,
    ben.user.pulseAlias,
  ]);
  expect(JSON.stringify(items)).not.toMatch(new RegExp(`${ben.id}|${ben.user.displayName}`));
  expect(await chatsOf(ana)).toEqual(before.map(chat => ({ ...chat, epoch: chat.epoch + 2 })));
  const { items: people } = await ana.call(conversationEndpoints.participants, {
    params: { id: pulses[0] },
    query: {},
  });
  expect(people).toHaveLength(2);

  await ben.socket.say(group, 'Seen by name');
  expect(await textsOf(ana, group)).toEqual(['Seen by name']);
  await ana.socket.say(direct, 'Goes through');
  await expectRefusal(ben.socket.say(direct, 'Does not'), 'not_delivered');
});

test('only personas that I have met can be blocked, and never my own', async () => {
  const [ana, outsider] = await server.members(2);
  const personaId = await personaOf(ana, await pulseWith(ana, []));
  await expectRefusal(block(outsider, { personaId }), 'not_found');
  await expectRefusal(block(ana, { personaId }), 'invalid_request');
});

test('unblocks are rationed by the day', async () => {
  const [ana, ben] = await server.members(2);
  for (let n = 0; n < limits.blocks.unblocksPerDay; n++) {
    await unblock(ana, await block(ana, { userId: ben.id }));
  }
  const entry = await block(ana, { userId: ben.id });
  await expectRefusal(unblock(ana, entry), 'unblock_limit');
  await expectRefusal(unblock(ben, entry), 'not_found');

  await server.advance(DAY_MS);
  await unblock(ana, entry);
  expect((await ana.call(blockEndpoints.list)).items).toEqual([]);
});

test.each(['blocker', 'blocked'])('a block outlasts the account of the %s', async who => {
  const [stayer, leaver, cy] = await server.members(3);
  const ids = [await groupChat(cy, [stayer, leaver]), await pulseWith(cy, [stayer, leaver])];
  if (who === 'blocker') await block(leaver, { userId: stayer.id });
  else await block(stayer, { userId: leaver.id });
  for (const id of ids) await leaver.socket.say(id, 'Never meant to be seen');

  await leaver.call(meEndpoints.remove);

  for (const id of ids) {
    expect(await textsOf(stayer, id)).toEqual([]);
    expect((await chatOf(stayer, id)).unreadCount).toBe(0);
  }
  expect((await stayer.call(blockEndpoints.list)).items).toEqual([]);
});

test('a block keeps no alias of a deleted account', async () => {
  const [ana, ben] = [await server.member(), await server.member({ pulseAlias: 'Rare Okapi' })];
  await block(ana, { personaId: await personaOf(ben, await pulseWith(ana, [ben])) });
  await ben.call(meEndpoints.remove);
  expect(await server.tablesHolding('Rare Okapi')).toEqual([]);
});

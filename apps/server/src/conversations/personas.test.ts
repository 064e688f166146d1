import { randomUUID } from 'node:crypto';
import { conversationEndpoints, meEndpoints, pulseEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { chatOf, directChat, historyOf } from '../../../../test/server/conversations';
import { joinPulse, peekAt, pulseWith, SPOT } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

const update = (member, body) => member.call(meEndpoints.update, { body });
const showName = (member, id) => member.call(pulseEndpoints.showName, { params: { id } });
const sendersIn = async (member, id) => (await historyOf(member, id)).map(({ sender }) => sender);

test('Settings changes how I appear until an alias has written, and always drops my name', async () => {
  const [ana, ben] = await server.members(2);
  const id = await pulseWith(ana, [ben]);
  await update(ben, { pulseVisibility: 'named' });
  const named = await ben.socket.say(id, 'Under my name');
  await update(ben, { pulseVisibility: 'alias' });
  const { pulseAlias } = await ben.call(meEndpoints.shuffleAlias);
  const { sender: alias } = await ben.socket.say(id, 'Under my second alias');

  await ben.call(meEndpoints.shuffleAlias);
  await update(ben, { pulseVisibility: 'named' });
  await ben.socket.say(id, 'After more changes');
  await ben.call(conversationEndpoints.leave, { params: { id } });
  expect((await peekAt(ben, id)).returningAs).toEqual(alias);
  await joinPulse(ben, id, { ...SPOT, as: 'fresh' });
  await ben.socket.say(id, 'After coming back');

  expect(named.sender).toMatchObject({ kind: 'named', userId: ben.id });
  expect(alias).toEqual({
    id: expect.any(String),
    kind: 'alias',
    name: expect.stringContaining(pulseAlias),
  });
  expect(await sendersIn(ana, id)).toEqual([
    { id: named.sender.id, kind: 'earlier', name: 'Earlier participant' },
    alias,
    alias,
    alias,
  ]);
  expect(new Set([ben.id, named.sender.id, alias.id]).size).toBe(3);
  expect((await chatOf(ana, id)).epoch).toBe(1);
});

test('I choose my name, my alias or a fresh one, and a shuffle touches only my alias', async () => {
  const [ana, ben] = await server.members(2);
  const ids = [];
  for (const as of ['name', 'alias', 'fresh']) ids.push(await pulseWith(ana, [ben], { as }));
  const appearances = () => Promise.all(ids.map(async id => (await chatOf(ben, id)).me));

  const [name, alias, fresh] = await appearances();
  expect(name).toMatchObject({ kind: 'named', userId: ben.id });
  expect(alias.name).toContain(ben.user.pulseAlias);
  expect(fresh).toEqual({
    id: fresh.id,
    kind: 'alias',
    name: expect.not.stringContaining(ben.user.pulseAlias),
  });

  const { pulseAlias } = await ben.call(meEndpoints.shuffleAlias);
  expect(await appearances()).toMatchObject([
    name,
    { name: expect.stringContaining(pulseAlias) },
    fresh,
  ]);
  await update(ben, { pulseVisibility: 'named' });
  expect(await appearances()).toMatchObject([name, { kind: 'named' }, fresh]);
});

test('a queued message is refused once I appear otherwise, unless it had arrived', async () => {
  const [ana, ben] = await server.members(2);
  const id = await pulseWith(ana, [ben]);
  const { me: writtenAs } = await chatOf(ben, id);
  await update(ben, { pulseVisibility: 'named' });
  await expectRefusal(ben.socket.say(id, 'A secret', { writtenAs }), 'appearance_changed');

  const queued = { writtenAs: (await chatOf(ana, id)).me, clientId: randomUUID() };
  const sent = await ana.socket.say(id, 'Its ack was lost', queued);
  await showName(ana, id);
  expect((await ana.socket.say(id, 'Its ack was lost', queued)).id).toBe(sent.id);
  await expectRefusal(
    ana.socket.say(id, 'A secret', { writtenAs: queued.writtenAs }),
    'appearance_changed'
  );
  expect(await historyOf(ben, id)).toHaveLength(1);
});

test('showing my name covers earlier messages, and needs an alias that I use nowhere else', async () => {
  const [ana, ben] = await server.members(2);
  const id = await pulseWith(ana, [ben]);
  await pulseWith(ana, []);
  const { sender } = await ben.socket.say(id, 'Hello');
  const offerTo = member => member.call(pulseEndpoints.appearance, { params: { id } });
  expect([await offerTo(ana), await offerTo(ben)]).toEqual([
    { canShowName: false },
    { canShowName: true },
  ]);
  await expectRefusal(showName(ana, id), 'alias_in_use');

  await Promise.all([showName(ben, id), showName(ben, id)]);

  const named = { id: sender.id, kind: 'named', name: ben.user.displayName, userId: ben.id };
  expect(await ana.socket.next('people.updated')).toMatchObject({ people: [named] });
  await ben.socket.say(id, 'It was me');
  expect(await sendersIn(ana, id)).toEqual([named, named]);
  expect((await ben.call(meEndpoints.get)).pulseAlias).not.toBe(ben.user.pulseAlias);
});

test('a new name reaches direct chats, and stirs nothing where I am an alias', async () => {
  const [ana, ben, cy] = await server.members(3);
  const [pulse, direct] = [await pulseWith(ana, [ben]), await directChat(ben, cy)];
  await ben.socket.say(pulse, 'Hello');
  await ben.socket.say(direct, 'Hello');
  const before = await chatOf(ana, pulse);
  await ana.socket.settle();
  ana.socket.received.length = 0;

  await update(ben, { displayName: 'Renamed' });

  expect(await chatOf(cy, direct)).toMatchObject({ epoch: 1, peer: { name: 'Renamed' } });
  expect((await ben.socket.say(direct, 'Again')).sender.name).toBe('Renamed');
  expect(await chatOf(ana, pulse)).toEqual(before);
  expect(ana.socket.received).toEqual([]);
});

test('someone removed by an old persona, or after leaving, cannot rejoin', async () => {
  const [host, shuffler, leaver] = await server.members(3);
  const id = await pulseWith(host, [shuffler, leaver]);
  const messages = [await shuffler.socket.say(id, 'Boo'), await leaver.socket.say(id, 'Boo')];
  await shuffler.call(meEndpoints.shuffleAlias);
  await leaver.call(conversationEndpoints.leave, { params: { id } });

  for (const { sender } of messages) {
    await host.call(conversationEndpoints.removeParticipant, {
      params: { id, personId: sender.id },
    });
  }

  for (const member of [shuffler, leaver]) await expectRefusal(joinPulse(member, id), 'removed');
  expect((await chatOf(host, id)).participantCount).toBe(1);
});

test('a deleted account reads "Deleted user" everywhere, and cannot be written to', async () => {
  const [ana, ben] = await server.members(2);
  const ids = [await pulseWith(ana, [ben]), await directChat(ben, ana)];
  for (const id of ids) await ben.socket.say(id, 'Goodbye');

  await ben.call(meEndpoints.remove);

  for (const id of ids) {
    expect(await sendersIn(ana, id)).toEqual([
      { id: expect.any(String), kind: 'deleted', name: 'Deleted user' },
    ]);
  }
  await expectRefusal(ana.socket.say(ids[1], 'Wait'), 'not_delivered');
});

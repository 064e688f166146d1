import { conversationEndpoints, meEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { chatOf, directChat, historyOf } from '../../../../test/server/conversations';
import { joinPulse, pulseWith } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

const update = (member, body) => member.call(meEndpoints.update, { body });
const sendersIn = async (member, id) => (await historyOf(member, id)).map(({ sender }) => sender);

test('each change of visibility or alias starts a persona that nothing links to the last', async () => {
  const [ana, ben] = await server.members(2);
  const id = await pulseWith(ana, [ben]);
  await ben.socket.say(id, 'Under my first alias');
  await update(ben, { pulseVisibility: 'named' });
  const named = await ben.socket.say(id, 'Under my name');
  await update(ben, { pulseVisibility: 'alias' });
  const { pulseAlias } = await ben.call(meEndpoints.shuffleAlias);
  await ben.socket.say(id, 'Under my second alias');

  expect(named.sender).toMatchObject({ kind: 'named', userId: ben.id });
  const senders = await sendersIn(ana, id);
  expect(senders).toEqual([
    { id: expect.any(String), kind: 'alias', name: ben.user.pulseAlias },
    { id: named.sender.id, kind: 'earlier', name: 'Earlier participant' },
    { id: expect.any(String), kind: 'alias', name: pulseAlias },
  ]);
  expect(new Set([ben.id, ...senders.map(sender => sender.id)]).size).toBe(4);
  expect((await chatOf(ana, id)).epoch).toBe(1);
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

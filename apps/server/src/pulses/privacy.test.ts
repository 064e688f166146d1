import {
  blockEndpoints,
  conversationEndpoints,
  messageEndpoints,
  pulseEndpoints,
} from '@hereabouts/contracts';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { block, chatOf, chatsOf, historyOf } from '../../../../test/server/conversations';
import {
  endPulse,
  joinPulse,
  nearbyOf,
  pulseOf,
  pulseWith,
  startPulse,
} from '../../../../test/server/pulses';
import { useServer } from '../../../../test/server/useServer';

const server = useServer();

const SPOT = { lat: 48.8584, lng: 2.2945 };
const VIEWPOINT = { lat: 48.859731, lng: 2.295862 };

it('tells a neighbour neither where a pulse is, who started it nor who is behind an alias', async () => {
  const creator = await server.member({ displayName: 'Carla Secret', avatarId: randomUUID() });
  const guest = await server.member({ displayName: 'Gus Hidden', avatarId: randomUUID() });
  const viewer = await server.member();
  const { id } = await startPulse(creator, SPOT);
  const params = { id };
  const seen: unknown[] = [
    await nearbyOf(viewer, VIEWPOINT),
    await joinPulse(viewer, id, VIEWPOINT),
  ];

  await joinPulse(guest, id, SPOT);
  const { seq } = await creator.socket.say(id, 'Who has a charger?');
  const reply = await guest.socket.say(id, 'I do', { replyToSeq: seq });
  for (const member of [creator, guest]) {
    member.socket.send({ type: 'typing', conversationId: id });
    member.socket.send({ type: 'read', conversationId: id, seq: reply.seq });
    await member.call(messageEndpoints.react, { params: { id, seq }, body: { emoji: '👍' } });
    await member.socket.settle();
  }
  seen.push(
    await pulseOf(viewer, id),
    await chatsOf(viewer),
    await historyOf(viewer, id),
    await viewer.call(messageEndpoints.changes, { params, query: { after: 0 } }),
    await viewer.call(conversationEndpoints.participants, { params, query: {} }),
    await viewer.call(pulseEndpoints.activity, { params }),
    await endPulse(viewer, id).catch(String)
  );
  await creator.call(messageEndpoints.remove, { params: { id, seq: reply.seq } });
  await endPulse(creator, id);
  seen.push(
    await block(viewer, { personaId: reply.sender.id }),
    await viewer.call(blockEndpoints.list)
  );
  await viewer.socket.settle();

  const everything = JSON.stringify([seen, viewer.socket.received]);
  expect(everything).toContain(creator.user.pulseAlias);
  expect(everything).toContain('"type":"typing"');
  for (const { user } of [creator, guest]) {
    for (const secret of [user.id, user.displayName, user.phone, user.avatarId]) {
      expect(everything).not.toContain(secret);
    }
  }
  expect(everything).not.toMatch(/48\.858|2\.294|"(lat|lng|cell|creator\w*|createdBy|admin)"/);
});

it('lists participants in persona order, with nothing that marks the creator', async () => {
  const creator = await server.member();
  const viewer = await server.member();
  const id = await pulseWith(creator, [viewer, ...(await server.members(3))]);

  const { items } = await viewer.call(conversationEndpoints.participants, {
    params: { id },
    query: {},
  });
  const ids = items.map(person => person.id);
  expect(ids).toEqual([...ids].sort());
  expect(ids).toContain((await chatOf(creator, id)).me.id);
  for (const person of items) expect(Object.keys(person).sort()).toEqual(['id', 'kind', 'name']);
});

it('neither keeps nor logs the position of someone who looks or joins', async () => {
  const viewer = await server.member();
  const { id } = await startPulse(await server.member(), SPOT);
  await nearbyOf(viewer, VIEWPOINT);
  await joinPulse(viewer, id, VIEWPOINT);

  expect(await server.tablesHolding('48.8597')).toEqual([]);
  expect(server.logLines.join()).toContain('/pulses/nearby');
  expect(server.logLines.join()).not.toMatch(/48\.85\d\d|2\.29\d\d/);
});

import {
  conversationEndpoints,
  messageEndpoints,
  MINUTE_MS,
  SECOND_MS,
  tolerant,
} from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { aLifetime, me, peer } from '../../../../../test/chat/builders';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';

it.each<object>([
  { type: 'sticker' },
  { type: 'call', call: { media: 'hologram', outcome: 'ended' } },
  { sender: { ...peer, kind: 'robot' } },
  { deleted: 'expired' },
])('keeps the place and revision of a message with %j, live and stored', async fields => {
  const { server, phone, room, id } = await connectedPhone();
  server.requests.length = 0;
  room.say('Before');
  room.say('From the future', fields);
  await pass(5 * SECOND_MS);

  expect(phone.bubbles(id)).toEqual(['Before', null]);
  expect(phone.state.histories[id]?.syncedRev).toBe(2);
  expect(server.requests).not.toContain(messageEndpoints.changes);

  server.setReachable(false);
  await phone.restart();
  expect(phone.bubbles(id)).toEqual(['Before', null]);
  expect(phone.state.conversations[id]).toMatchObject({
    kind: 'direct',
    lastMessage: { type: 'unknown' },
  });
});

it('lists an unknown kind beside the rest, and reads it all once the app is updated', async () => {
  const { server, phone, id } = await connectedPhone();
  const newer: Record<'kind' | 'type', object> = {
    kind: { kind: 'channel' },
    type: { type: 'gif' },
  };
  const channel = server.add(newer.kind);
  channel.store('Known');
  const gif = channel.store('Now known', newer.type);
  await pass(MINUTE_MS);

  expect(phone.state.conversations).toMatchObject({
    [id]: { kind: 'direct' },
    [channel.id]: { kind: 'unknown' },
  });
  expect(phone.bubbles(channel.id)).toEqual(['Known', null]);

  Object.assign(gif, { type: 'text' });
  Object.assign(channel.facts, { kind: 'pulse', lifetime: aLifetime(60 * MINUTE_MS) });
  await phone.restart();
  await pass();
  expect(phone.state.conversations[channel.id]).toEqual(channel.summary());
  expect(phone.bubbles(channel.id)).toEqual(['Known', 'Now known']);
});

it('leaves out of any other list only the item that it cannot read', () => {
  const page = { items: [me, { ...peer, role: 'owner' }, peer], nextCursor: null };
  const { items } = tolerant(conversationEndpoints.participants.response).parse(page);
  expect(items).toEqual([me, peer]);
});

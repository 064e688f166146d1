import { randomUUID } from 'node:crypto';
import {
  conversationEndpoints,
  HOUR_MS,
  meEndpoints,
  MINUTE_MS,
  pulseEndpoints,
} from '@hereabouts/contracts';
import { describe, expect, it } from 'vitest';
import { chatOf, chatsOf, directChat, textsOf } from '../../../../test/server/conversations';
import {
  endPulse,
  joinPulse,
  lonelySpot,
  nearbyOf,
  north,
  pulseOf,
  pulseWith,
  SPOT,
  startPulse,
} from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { PulseRow } from './entities';

const server = useServer();
const pair = async () => [await server.member(), await server.member()] as const;

describe('starting a pulse', () => {
  it('stores its spot to four decimals and its words tidied, and adds its creator', async () => {
    const ana = await server.member();
    const pulse = await startPulse(ana, {
      title: '  Taco\u00a0truck\n queue ',
      description: ' ',
      lat: 51.507351,
      lng: -0.127749,
    });

    expect(pulse).toMatchObject({
      conversationId: pulse.id,
      title: 'Taco truck queue',
      description: null,
      state: 'active',
      participantCount: 1,
    });
    const stored = await server.db.manager.findOneBy(PulseRow, { id: pulse.id });
    expect(stored).toMatchObject({ lat: 51.5074, lng: -0.1277 });
    expect(await chatOf(ana, pulse.id)).toMatchObject({ kind: 'pulse', role: 'admin' });
  });

  it('keeps the longest title and description, counted in code points', async () => {
    const ana = await server.member();
    const words = { title: '🌮'.repeat(60), description: '🎪'.repeat(280) };
    expect(await pulseOf(ana, (await startPulse(ana, words)).id)).toMatchObject(words);
  });

  it.each([
    { title: 'ab' },
    { title: 'x'.repeat(61) },
    { description: 'x'.repeat(281) },
    { lat: 91 },
    { lng: -180.1 },
    { lat: '51.5' },
    { radiusM: 250 },
    { lifetimeH: 24 },
  ])('refuses %o, naming the field', async wrong => {
    await expect(startPulse(await server.member(), wrong as object)).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(Object.keys(wrong).join()),
    });
  });

  it('leaves exactly three of six that are started at once', async () => {
    const ana = await server.member();
    const results = await Promise.allSettled(Array.from({ length: 6 }, () => startPulse(ana)));

    const refusals = results.flatMap(result => (result.status === 'rejected' ? result.reason : []));
    expect(refusals.map(refusal => refusal.code)).toEqual(Array(3).fill('pulse_limit'));
    expect((await ana.call(pulseEndpoints.mine)).items).toHaveLength(3);
    expect(await chatsOf(ana)).toHaveLength(3);
  });

  it('frees a slot by ending or fading, but not by leaving', async () => {
    const ana = await server.member();
    const { id } = await startPulse(ana);
    await startPulse(ana);
    await startPulse(ana, { lifetimeH: 3 });
    await ana.call(conversationEndpoints.leave, { params: { id } });
    await expectRefusal(startPulse(ana), 'pulse_limit');

    await endPulse(ana, id);
    await startPulse(ana, { lifetimeH: 3 });
    await expectRefusal(startPulse(ana), 'pulse_limit');

    server.clock.advance(HOUR_MS + 1);
    expect(await startPulse(ana)).toMatchObject({ state: 'active' });
  });

  it('starts one pulse however often it is retried, also when that was the third', async () => {
    const ana = await server.member();
    await startPulse(ana);
    await startPulse(ana);
    const clientId = randomUUID();
    const tries = await Promise.all([1, 2, 3].map(() => startPulse(ana, { clientId })));
    expect(new Set(tries.map(pulse => pulse.id)).size).toBe(1);
  });
});

describe('joining a pulse', () => {
  it('needs a position inside the radius, also to rejoin', async () => {
    const [ana, ben] = await pair();
    const { id } = await startPulse(ana);
    await expectRefusal(joinPulse(ben, id, north(SPOT, 500.01)), 'out_of_range');
    expect(await joinPulse(ben, id, north(SPOT, 499.99))).toMatchObject({ participantCount: 2 });
    expect(await joinPulse(ben, id)).toMatchObject({ participantCount: 2 });

    await ben.call(conversationEndpoints.leave, { params: { id } });
    await expectRefusal(joinPulse(ben, id, north(SPOT, 2000)), 'out_of_range');
    expect(await pulseOf(ben, id)).toMatchObject({ participantCount: 1 });
  });

  it('shows the whole history, none of it unread', async () => {
    const [ana, ben] = await pair();
    const { id } = await startPulse(ana);
    await ana.socket.say(id, 'Before you came');
    await joinPulse(ben, id);
    expect(await textsOf(ben, id)).toEqual(['Before you came']);
    expect(await chatOf(ben, id)).toMatchObject({ unreadCount: 0 });
  });

  it('is refused to someone who was removed, and for what is no pulse', async () => {
    const [ana, ben] = await pair();
    const id = await pulseWith(ana, [ben]);
    const personId = (await chatOf(ben, id)).me.id;
    await ana.call(conversationEndpoints.removeParticipant, { params: { id, personId } });
    await expectRefusal(joinPulse(ben, id), 'removed');

    const chat = await directChat(ana, await server.member());
    await expectRefusal(joinPulse(ben, chat), 'not_found');
    await expectRefusal(pulseOf(ben, chat), 'not_found');
    await expectRefusal(ana.call(pulseEndpoints.activity, { params: { id: chat } }), 'not_found');
  });
});

it('stops discovery, joining and starting while location sharing is off', async () => {
  const [ana, ben] = await pair();
  const id = await pulseWith(ana, [ben]);
  await ben.call(meEndpoints.update, { body: { locationSharing: false } });

  await expectRefusal(nearbyOf(ben, SPOT), 'location_sharing_off');
  await expectRefusal(joinPulse(ben, (await startPulse(ana)).id), 'location_sharing_off');
  await expectRefusal(startPulse(ben), 'location_sharing_off');
  expect(await ben.socket.say(id, 'Still here')).toMatchObject({ text: 'Still here' });
});

it('lets only the creator end a pulse, which then is unlisted and read-only', async () => {
  const [ana, ben] = await pair();
  const spot = lonelySpot();
  const id = await pulseWith(ana, [ben], spot);
  await ben.socket.say(id, 'Hello');
  await expectRefusal(endPulse(ben, id), 'forbidden');
  expect(await nearbyOf(ben, spot)).toHaveLength(1);

  const ended = await endPulse(ana, id);
  expect(ended).toMatchObject({ state: 'ended', cause: 'ended' });
  expect(await ben.socket.next('pulse.faded')).toMatchObject({ lifetime: { state: 'ended' } });
  expect(await nearbyOf(ben, spot)).toEqual([]);
  await expectRefusal(ben.socket.say(id, 'Too late'), 'faded');
  expect(await textsOf(ben, id)).toEqual(['Hello']);

  server.clock.advance(MINUTE_MS);
  expect(await endPulse(ana, id)).toEqual(ended);
});

it('deletes the pulses of a deleted account at once, for everyone', async () => {
  const [ana, ben] = await pair();
  const spot = lonelySpot();
  const id = await pulseWith(ana, [ben], { ...spot, title: 'Ana’s picnic' });
  await ben.socket.say(id, 'I bring the olives');
  expect(await nearbyOf(ben, spot)).toHaveLength(1);

  await ana.call(meEndpoints.remove);
  expect(await nearbyOf(ben, spot)).toEqual([]);
  expect(await chatsOf(ben)).toEqual([]);
  await expectRefusal(pulseOf(ben, id), 'not_found');

  await server.advance(0);
  expect(await ben.socket.next('conversation.gone')).toMatchObject({ conversationId: id });
  expect(await server.tablesHolding(id)).toEqual([]);
});

it('tells participants, and nobody else, how busy a pulse has been', async () => {
  const [ana, outsider] = await pair();
  const { id } = await startPulse(ana, { lifetimeH: 3 });
  await ana.socket.say(id, 'One');
  await ana.socket.say(id, 'Two');
  server.clock.advance(20 * MINUTE_MS);
  await ana.socket.say(id, 'Three');
  server.clock.advance(15 * MINUTE_MS);

  expect(await ana.call(pulseEndpoints.activity, { params: { id } })).toEqual({
    messageCount: 3,
    bucketMs: 10 * MINUTE_MS,
    buckets: [2, 0, 1, 0],
  });
  await expectRefusal(outsider.call(pulseEndpoints.activity, { params: { id } }), 'not_found');
});

it('counts all who took part once it has closed, also those who left or were removed', async () => {
  const [ana, ben, cam, dev] = await server.members(4);
  const id = await pulseWith(ana, [ben, cam, dev]);
  await cam.call(conversationEndpoints.leave, { params: { id } });
  const personId = (await chatOf(dev, id)).me.id;
  await ana.call(conversationEndpoints.removeParticipant, { params: { id, personId } });
  await endPulse(ana, id);

  expect(await ben.call(pulseEndpoints.activity, { params: { id } })).toMatchObject({
    peopleCount: 4,
  });
});

import { once } from 'node:events';
import {
  conversationEndpoints,
  deviceEndpoints,
  HOUR_MS,
  meEndpoints,
} from '@hereabouts/contracts';
import { Redis } from 'ioredis';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { vote } from '../../../../dev/client/vote';
import { OFFER, ringingCall } from '../../../../test/server/calls';
import {
  accept,
  block,
  directChat,
  groupChat,
  historyOf,
  liveTexts,
} from '../../../../test/server/conversations';
import { acceptWave, cardIdsOf, openCard, pendingWave } from '../../../../test/server/meet';
import { signIn } from '../../../../test/server/signIn';
import { postPoll } from '../../../../test/server/polls';
import {
  endPulse,
  joinPulse,
  lonelySpot,
  nearbyOf,
  pulseWith,
  startPulse,
} from '../../../../test/server/pulses';
import { Member, TestServer } from '../../../../test/server/testServer';
import { expectRefusal } from '../../../../test/server/useServer';
import { freePort, LOOPBACK, usePrograms } from '../../../../test/services/programs';
import { startMariaDb, startRedis } from '../../../../test/services/stores';
import { Rosters } from '../conversations/rosters';
import { createLogger } from '../platform/log';
import { RedisBus } from './redisBus';

// Two apps that share only MySQL, Redis and the time.

const programs = usePrograms();
const buses: RedisBus[] = [];
const logLines: string[] = [];
const log = createLogger('warn', { write: line => void logLines.push(line) });
let redis: Awaited<ReturnType<typeof startRedis>>;
let here: TestServer;
let there: TestServer;

async function connect() {
  const bus = await RedisBus.connect({ url: redis.url, channel: 'hereabouts' }, log);
  buses.push(bus);
  return bus;
}

beforeAll(async () => {
  vi.stubEnv('DATABASE_URL', (await startMariaDb(programs)).url);
  redis = await startRedis(programs);
  here = new TestServer({ bus: await connect() });
  await here.start();
  there = new TestServer({ bus: await connect(), db: here.db, clock: here.clock });
  await there.start();
});

afterAll(async () => {
  await there.stop();
  await here.stop();
  for (const bus of buses) bus.close();
});

async function oneAtEach() {
  const [ada, ben] = await here.members(2);
  await ben.socket.close();
  const benThere = new Member(there.url, ben.token, ben.user);
  benThere.socket = await benThere.connect();
  return [ada, benThere];
}

async function asAdmin(command: string, ...parameters: (string | number)[]) {
  const admin = new Redis(redis.url);
  return admin.call(command, ...parameters).finally(() => admin.disconnect());
}

async function processesHearing(pulseId: string) {
  const [, count] = await asAdmin('PUBSUB', 'NUMSUB', `hereabouts:${pulseId}`);
  return count;
}

test('a pulse is heard only where a participant is connected', async () => {
  const [ada, ben] = await oneAtEach();
  const id = await pulseWith(ada, []);
  await expect.poll(() => processesHearing(id)).toBe(1);

  await joinPulse(ben, id);
  // The second comes once his process hears the pulse, for whatever was said until then.
  await expect.poll(() => ben.socket.all('conversation.changed')).toHaveLength(2);
  await ada.socket.say(id, 'Welcome');
  await expect.poll(() => liveTexts(ben)).toEqual(['Welcome']);

  await ben.socket.close();
  await expect.poll(() => processesHearing(id)).toBe(1);
  ben.socket = await ben.connect();
  expect(await processesHearing(id)).toBe(2);
  await ada.socket.say(id, 'Welcome back');
  await expect.poll(() => liveTexts(ben)).toEqual(['Welcome back']);
  expect(ben.socket.all('conversation.changed')).toEqual([]);

  await ben.call(conversationEndpoints.leave, { params: { id } });
  await expect.poll(() => processesHearing(id)).toBe(1);
});

test('a pulse’s message that crosses late reaches nobody who left, or joined behind a block', async () => {
  const [[ada, ben], [, leaver], [, blocker]] = [
    await oneAtEach(),
    await oneAtEach(),
    await oneAtEach(),
  ];
  await block(blocker, { userId: ada.id });
  const id = await pulseWith(ada, [ben, leaver]);
  await leaver.call(conversationEndpoints.leave, { params: { id } });
  await expect.poll(() => processesHearing(id)).toBe(2);

  const { relay } = here.app.platform.sockets;
  const held = vi.spyOn(relay, 'pass').mockReturnValue();
  await ada.socket.say(id, 'Late');
  const [[delivery]] = held.mock.calls;
  held.mockRestore();
  await joinPulse(blocker, id);
  relay.pass(delivery);
  await ada.socket.say(await directChat(ada, ben), 'Later');

  await expect.poll(() => liveTexts(ben)).toEqual(['Late', 'Later']);
  expect([await liveTexts(leaver), await liveTexts(blocker)]).toEqual([[], []]);
});

test('if who is in a pulse cannot be read, its members are asked to fetch', async () => {
  const [ada, ben] = await oneAtEach();
  const id = await pulseWith(ada, [ben]);
  await expect.poll(() => ben.socket.all('conversation.changed')).toHaveLength(2);
  vi.spyOn(Rosters.prototype, 'noOlderThan').mockRejectedValueOnce(
    Object.assign(new Error('Connection lost'), { code: 'PROTOCOL_CONNECTION_LOST', fatal: true })
  );
  await ada.socket.say(id, 'Unaddressed');
  await ada.socket.say(id, 'Addressed');
  await expect.poll(() => liveTexts(ben)).toEqual(['Addressed']);
  expect(ben.socket.all('conversation.changed')).toHaveLength(3);
});

test('messages, typing and read state cross over', async () => {
  const [ada, ben] = await oneAtEach();
  const conversationId = await directChat(ada, ben);
  const { seq } = await ada.socket.say(conversationId, 'Hello');
  expect(await ben.socket.next('message.new')).toMatchObject({ message: { text: 'Hello' } });
  await accept(ben, conversationId);
  ben.socket.send({ type: 'read', conversationId, seq });
  ben.socket.send({ type: 'typing', conversationId });
  expect(await ada.socket.next('read')).toMatchObject({ seq, mine: false });
  expect(await ada.socket.next('typing')).toMatchObject({ person: { id: ben.id } });
});

test('a block made at one holds at the other', async () => {
  const [[ada, ben], [, third]] = [await oneAtEach(), await oneAtEach()];
  const id = await groupChat(ada, [ben, third]);
  await ben.socket.say(id, 'Before');
  await block(ada, { userId: ben.id });
  await ben.socket.say(id, 'Hidden');
  await third.socket.say(id, 'After');
  await expect.poll(() => liveTexts(ada)).toEqual(['Before', 'After']);
});

test('the nearby list at one follows what happens at the other', async () => {
  const [ada, ben] = await oneAtEach();
  const spot = lonelySpot();
  expect(await nearbyOf(ben, spot)).toEqual([]);
  const { id } = await startPulse(ada, spot);
  await expect.poll(() => nearbyOf(ben, spot)).toMatchObject([{ id }]);
  await endPulse(ada, id);
  await expect.poll(() => nearbyOf(ben, spot)).toEqual([]);
});

test('cards and waves cross over', async () => {
  const [ada, ben] = await oneAtEach();
  const spot = lonelySpot();
  await openCard(ada, spot);
  expect(await cardIdsOf(ada)).toEqual([]);
  const card = await openCard(ben, spot);
  await expect.poll(() => cardIdsOf(ada)).toEqual([card.id]);

  await pendingWave(ada, { cardId: card.id });
  const { wave } = await ben.socket.next('wave.new');
  const conversationId = await acceptWave(ben, wave.id);
  expect(await ada.socket.next('wave.accepted')).toMatchObject({ conversationId });
});

test('votes made at both give one tally, and the deadline one result', async () => {
  const pair = await oneAtEach();
  const chat = await directChat(pair[0], pair[1]);
  const closesAt = new Date(here.clock.now() + HOUR_MS).toISOString();
  const { id } = await postPoll(pair[0], chat, { closesAt });
  await Promise.all(
    pair.map(async voter => {
      for (const option of [0, 1, 0, 1, 2]) await vote(voter, id, [option]);
    })
  );
  await Promise.all([here.advance(HOUR_MS), there.app.platform.deadlines.runDue()]);

  for (const { socket } of pair) {
    const last = await socket.next('poll.update', ({ state }) => state === 'closed');
    expect(last).toMatchObject({ counts: [0, 0, 2], voterCount: 2 });
  }
  expect(await historyOf(pair[1], chat)).toMatchObject([{ type: 'poll' }, { type: 'system' }]);
});

test('a call rings, is signalled and ends across them', async () => {
  const [ada, ben] = await oneAtEach();
  const { callId } = await ringingCall(ada, ben);
  expect(await ben.socket.next('call.ringing')).toMatchObject({ callId });
  ben.socket.send({ type: 'call.accept', callId });
  await ada.socket.next('call.accepted');
  ada.socket.send({ type: 'call.signal', callId, signal: OFFER });
  expect(await ben.socket.next('call.signal')).toMatchObject({ signal: OFFER });
  ben.socket.send({ type: 'call.end', callId });
  expect(await ada.socket.next('call.ended')).toMatchObject({ callId });
});

test('a pulse fades once, for everyone', async () => {
  const [ada, ben] = await oneAtEach();
  await pulseWith(ada, [ben]);
  await Promise.all([here.advance(2 * HOUR_MS), there.app.platform.deadlines.runDue()]);

  // Each direction keeps its order, so a second announcement would come before these.
  const chat = await directChat(ada, ben);
  for (const { socket } of [ada, ben]) await socket.say(chat, 'Gone');
  for (const { socket } of [ada, ben]) {
    await socket.next('message.new');
    expect(socket.all('pulse.faded')).toHaveLength(1);
  }
});

async function demote() {
  await asAdmin('REPLICAOF', LOOPBACK, await freePort());
  await expect(connect()).rejects.toThrow('replica');
}

test.each([
  ['a restart', () => redis.stop(), () => redis.start()],
  ['a hang', () => redis.signal('SIGSTOP'), () => redis.signal('SIGCONT')],
  ['a failover', demote, () => asAdmin('REPLICAOF', 'NO', 'ONE')],
])('after %s of Redis, events cross live again', async (_, fail, recover) => {
  const [ada, ben] = await oneAtEach();
  const chat = await directChat(ada, ben);
  logLines.length = 0;
  await fail();
  await expect.poll(() => logLines.join()).toContain('cut off');
  await ben.socket.next('resync');
  await recover();

  const sayAndListen = () => ada.socket.say(chat, 'Back?').then(() => liveTexts(ben));
  await expect.poll(sayAndListen, { interval: 200 }).toContain('Back?');
});

test.each(['up', 'down'])(
  'signing a device out reaches the other while Redis is %s',
  async state => {
    const [, ben] = await oneAtEach();
    const [{ id }] = (await ben.call(deviceEndpoints.list)).items;
    const { client: newPhone } = await signIn(here, ben.user.phone);
    const closed = once(ben.socket.raw, 'close');
    if (state === 'down') await redis.stop();
    await newPhone.call(deviceEndpoints.signOut, { params: { id } });
    expect((await closed).map(String)).toEqual(['4401', 'signedOutElsewhere']);
    await expectRefusal(ben.call(meEndpoints.get), 'unauthorized');
  }
);

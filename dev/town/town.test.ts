import { randomBytes } from 'node:crypto';
import {
  alertLevelOf,
  DAY_MS,
  lifeStage,
  limits,
  meEndpoints,
  MINUTE_MS,
  pinEndpoints,
  pulseEndpoints,
  searchEndpoints,
  tipEndpoints,
} from '@hereabouts/contracts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../client/apiClient';
import { residentTurns } from '../residents/residents';
import { devDatabaseUrl, dropDatabase, prepareDatabase } from '../server/database';
import { startDevServer, type DevServer } from '../server/devServer';
import { readSettings } from '../server/settings';
import { townEndpoints } from './endpoints';
import { Member } from './member';
import { conversationsOf } from './part';
import { TOWN_CENTRE } from './places';
import { installTownRoutes, topUpTown } from './town';

const databaseUrl = devDatabaseUrl(`hereabouts_test_${randomBytes(6).toString('hex')}`);
let server: DevServer;
let maya: Member;

async function signIn(name) {
  const { token } = await new ApiClient(server.url).call(townEndpoints.signIn, { body: { name } });
  return Member.connect(server.url, token);
}

beforeAll(async () => {
  const settings = readSettings({ PORT: '0' });
  server = await startDevServer({ db: await prepareDatabase(databaseUrl), settings });
  installTownRoutes(server, settings);
  expect(await topUpTown(server)).toEqual([]);
  maya = await signIn('maya');
});

afterAll(async () => {
  await server.close();
  await server.platform.db.close();
  await dropDatabase(databaseUrl);
});

async function lookAround() {
  const { items } = await maya.call(pulseEndpoints.nearby, { query: TOWN_CENTRE });
  const chats = await conversationsOf(maya);
  return {
    nearby: items.map(({ fadesAt }) => lifeStage(Date.parse(fadesAt) - server.clock.now())),
    chats: chats.map(({ kind, lifetime }) => lifetime?.state ?? kind).sort(),
  };
}

test('a new town has a pulse in each stage, and unread chats of each kind', async () => {
  const { nearby, chats } = await lookAround();
  expect(new Set(nearby)).toEqual(new Set(['lively', 'goingQuiet', 'lastMinutes']));
  expect(chats).toContain('faded');

  const unread = (await conversationsOf(maya)).filter(chat => chat.unreadCount > 0);
  expect(unread.map(chat => chat.kind)).toEqual(
    expect.arrayContaining(['direct', 'group', 'pulse'])
  );
});

test.each([
  ['where can I get water?', 'Free water refill'],
  ['lift home', 'driving to Peckham'],
])('asking the town %j finds an answer first', async (q, answer) => {
  const { items } = await maya.call(searchEndpoints.place, { query: { ...TOWN_CENTRE, q } });
  expect(items[0].message.text).toContain(answer);
});

test('the busy pulse has a host, a pin, tips, news for Maya, and residents who answer', async () => {
  const { items } = await maya.call(pulseEndpoints.nearby, {
    query: { ...TOWN_CENTRE, filter: 'busy' },
  });
  expect(items).toHaveLength(1);
  const [{ id }] = items;
  const params = { id };
  const chat = (await conversationsOf(maya)).find(listed => listed.id === id);
  expect([chat.mentionCount, alertLevelOf(chat)]).toEqual([2, 'mentions']);
  expect((await maya.call(pinEndpoints.list, { params })).items).toMatchObject([
    { pinnedBy: { host: true } },
  ]);
  const { items: tips } = await maya.call(tipEndpoints.list, { params });
  const isDim = ({ fadesAt }) => Date.parse(fadesAt) - server.clock.now() < limits.tip.dimsMs;
  expect(tips.map(tip => [tip.confirmations, isDim(tip)])).toEqual([
    [7, false],
    [3, false],
    [2, true],
  ]);

  const takeTurns = residentTurns(
    await Promise.all(
      ['amara', 'owen', 'freya', 'kofi'].map(async name => [name, await signIn(name)])
    )
  );
  for (const text of ['Where can I get water?', 'Thanks for the water tip, all', 'lift home'])
    await maya.socket.say(id, text);
  for (let turn = 0; turn < 5; turn++) await takeTurns();
  await maya.socket.settle();
  const replies = maya.socket.all('message.new').filter(({ message }) => message.forMe);
  expect(replies.map(({ message }) => message.quote.text)).toEqual([
    'Where can I get water?',
    'lift home',
  ]);
  expect(maya.socket.all('message.new')).toHaveLength(2);
});

test.each([0, 6 * MINUTE_MS, 3 * DAY_MS])(
  'a top-up after %i ms brings back what has faded, and doubles nothing',
  async laterMs => {
    const before = await lookAround();
    server.clock.advance(laterMs);
    const { offsetMs } = server.clock;

    expect(await topUpTown(server)).toEqual([]);

    expect(await lookAround()).toEqual(before);
    expect(server.clock.offsetMs).toBe(offsetMs);
  }
);

test('a test login that switched location off keeps out only its own pulses', async () => {
  await maya.call(meEndpoints.update, { body: { locationSharing: false } });
  server.clock.advance(3 * DAY_MS);

  expect((await topUpTown(server)).join()).toContain('location_sharing_off');

  await maya.call(meEndpoints.update, { body: { locationSharing: true } });
  expect((await lookAround()).nearby).toHaveLength(6);
});

import { randomBytes } from 'node:crypto';
import { DAY_MS, lifeStage, meEndpoints, MINUTE_MS, pulseEndpoints } from '@hereabouts/contracts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../client/apiClient';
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

beforeAll(async () => {
  const settings = readSettings({ PORT: '0' });
  server = await startDevServer({ db: await prepareDatabase(databaseUrl), settings });
  installTownRoutes(server, settings);
  expect(await topUpTown(server)).toEqual([]);
  const body = { name: 'maya' };
  const { token } = await new ApiClient(server.url).call(townEndpoints.signIn, { body });
  maya = await Member.connect(server.url, token);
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
  expect((await lookAround()).nearby).toHaveLength(4);
});

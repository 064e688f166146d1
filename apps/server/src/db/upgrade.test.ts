import { DAY_MS, deviceEndpoints, HOUR_MS, limits, meEndpoints } from '@hereabouts/contracts';
import { beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../../../../dev/client/apiClient';
import { SocketClient } from '../../../../dev/client/socketClient';
import { vote } from '../../../../dev/client/vote';
import { TOWN_CENTRE } from '../../../../dev/town/places';
import { chatsOf, textsOf } from '../../../../test/server/conversations';
import { moderate, newModerator, report } from '../../../../test/server/moderation';
import { pollOf, pollsIn } from '../../../../test/server/polls';
import { joinPulse } from '../../../../test/server/pulses';
import { answersTo, textsFound } from '../../../../test/server/search';
import { signIn } from '../../../../test/server/signIn';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { oldAnswers, oldPhone, restoreOldDatabase } from '../../../../test/upgrade/firstRelease';
import { TermsAcceptance } from '../legal/entities';
import { Report } from '../moderation/entities';
import { User } from '../people/entities';

const SUSPEND_REX = `INSERT INTO suspensions (phoneKey, userId, createdAt)
  SELECT SHA2(phone, 256), id, createdAt FROM users WHERE displayName = 'Rex Dalton'`;

// Before the server's own start, which runs every migration that 1.0.0 lacks.
beforeAll(async () => {
  await restoreOldDatabase(server.databaseUrl, SUSPEND_REX);
  server.clock.advance(Date.parse(oldPhone.writtenAt) - server.clock.now());
});
const server = useServer();

test('a database of 1.0.0 gives every answer that it gave then, to the same token', async () => {
  const headers = { authorization: `Bearer ${oldPhone.token}` };
  for (const [path, answer] of Object.entries(oldAnswers)) {
    const response = await fetch(server.url + path, { headers });
    expect.soft(await response.json(), path).toMatchObject(answer);
  }
});

test('its report is a case that new reports join, and its suspension holds until lifted', async () => {
  const [{ target, accusedId }] = await server.db.manager.find(Report);
  await report(new ApiClient(server.url, oldPhone.token), target);
  const maya = await newModerator(server);
  expect((await maya.get('/moderation')).html).toMatch(
    /Open 1.*2 reports.*Answer me right now.*Keeps writing/s
  );

  expect((await maya.get('/moderation/suspended')).html).toContain('For good');
  const { phone } = await server.db.manager.findOneByOrFail(User, { id: accusedId });
  await expectRefusal(signIn(server, phone), 'account_suspended');
  await moderate(server, 'restore', accusedId);
  expect(await moderate(server, 'suspended')).toBe('Nobody is suspended.');
});

test('its poll, block, report and pulse go on working, up to the purge', async () => {
  const socket = await SocketClient.open(server.url, oldPhone.token);
  const sam = Object.assign(new ApiClient(server.url, oldPhone.token), { socket });
  const chats = await chatsOf(sam);
  const chat = (name: string) => chats.find(({ title, peer }) => (title ?? peer?.name) === name)!;

  expect((await fetch(server.url + chat('Noor Haddad').peer!.avatarUrl)).status).toBe(200);

  const [poll] = await pollsIn(sam, chat('Friday dinner').id);
  await vote(sam, poll!.id, [0]);
  expect(await pollOf(sam, poll!.id)).toMatchObject({ counts: [2, 0, 1], voterCount: 3 });

  await expectRefusal(socket.say(chat('Rex Dalton').id, 'Hello?'), 'blocked_by_you');
  const [reportId] = /[\da-f-]{36}/.exec(await moderate(server, 'list'))!;
  expect(await moderate(server, 'show', reportId)).toContain('Answer me right now');

  const { id } = chat('Taco truck queue');
  const newcomer = await server.member();
  expect(await textsFound(sam, 'cash only')).toEqual(['Is it cash only?']);
  expect(await answersTo(newcomer, TOWN_CENTRE, 'cash')).toEqual(['Is it cash only?']);
  await joinPulse(newcomer, id, TOWN_CENTRE);
  await socket.say(id, 'Nearly at the front');
  expect((await textsOf(newcomer, id)).slice(-2)).toEqual([
    'Is it cash only?',
    'Nearly at the front',
  ]);
  await server.advance(3 * HOUR_MS);
  await server.advance(DAY_MS);
  expect(await server.tablesHolding(id)).toEqual([]);
});

test('its members are asked to accept the terms, once', async () => {
  const sam = new ApiClient(server.url, oldPhone.token);
  const { id, needsTerms } = await sam.call(meEndpoints.get);
  expect(needsTerms).toBe(true);
  await sam.call(meEndpoints.acceptTerms);
  expect(await sam.call(meEndpoints.acceptTerms)).not.toHaveProperty('needsTerms');
  expect(await server.db.manager.countBy(TermsAcceptance, { userId: id })).toBe(1);
});

test('its chats count as accepted, and its accounts go dormant by their last trace', async () => {
  const sam = new ApiClient(server.url, oldPhone.token);
  expect((await chatsOf(sam)).filter(chat => chat.request)).toEqual([]);
  const devices = await sam.call(deviceEndpoints.list);
  expect(devices.items[0]).toMatchObject({ current: true, deviceName: null });

  const [noor, rex] = await server.db.manager.query(
    `SELECT phone FROM users WHERE displayName IN ('Noor Haddad', 'Rex Dalton') ORDER BY displayName`
  );
  const dormantAt = Date.parse(oldPhone.writtenAt) + limits.account.dormantMs;
  await server.advance(dormantAt - DAY_MS - server.clock.now());
  expect((await signIn(server, noor.phone)).isNew).toBe(false);
  await server.advance(DAY_MS);
  await expectRefusal(signIn(server, rex.phone), 'account_dormant');
});

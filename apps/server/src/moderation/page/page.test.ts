import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  deviceEndpoints,
  limits,
  meEndpoints,
  meetEndpoints,
  MINUTE_MS,
  pollEndpoints,
  reportEndpoints,
} from '@hereabouts/contracts';
import { beforeEach, expect, test, vi } from 'vitest';
import { directChat, textsOf } from '../../../../../test/server/conversations';
import { openCard } from '../../../../../test/server/meet';
import { moderate, newModerator, PageVisitor, report } from '../../../../../test/server/moderation';
import { setPhoto } from '../../../../../test/server/photos';
import { nearbyOf, pulseWith, SPOT } from '../../../../../test/server/pulses';
import { signIn } from '../../../../../test/server/signIn';
import { useServer } from '../../../../../test/server/useServer';
import { scaledRateLimits } from '../../platform/rateLimits';
import { SWEEP_BATCH } from '../../pulses/sweep';
import { oldestOpenReportAgeMs } from '../cases/queue';
import { Case, Moderator, Report } from '../entities';

const server = useServer({ rateLimits: scaledRateLimits(1000) });
beforeEach(async () => {
  for (const entity of [Report, Case, Moderator]) await server.db.manager.deleteAll(entity);
});

const message = (conversationId, { seq }) => ({ kind: 'message', conversationId, seq }) as const;
const noticesOf = async member => (await member.call(reportEndpoints.notices)).items;

test('reports are grouped with danger first, and one action settles a case', async () => {
  const maya = await newModerator(server);
  const [spammer, pest, ...crowd] = await server.members(5);
  const id = await pulseWith(crowd[0], [spammer, pest, ...crowd.slice(1)]);
  await pest.socket.say(id, 'Side gate is open');
  const spam = [];
  for (let n = 0; n <= SWEEP_BATCH; n++) spam.push(await spammer.socket.say(id, `Free coin ${n}`));
  await report(crowd[0], message(id, spam[5]));
  await server.advance(MINUTE_MS);
  await Promise.all(crowd.map(member => report(member, message(id, spam[0]), '', 'spam')));
  await report(crowd[1], { kind: 'user', userId: pest.id }, 'He is following me', 'danger');
  expect(await oldestOpenReportAgeMs(server.db.manager, server.clock.now())).toBe(MINUTE_MS);

  const queue = (await maya.get('/moderation')).html;
  expect(queue).toMatch(/Open 3.*He is following me.*3 reports.*Free coin 0.*Free coin 5/s);
  const [, flood] = await maya.cases();
  const { html } = await maya.get(flood);
  expect(html).toContain('3 reports from 3 people');
  for (const { id, phone, displayName } of [spammer, ...crowd].map(member => member.user)) {
    for (const secret of [id, phone.slice(3), displayName]) expect(html).not.toContain(secret);
  }

  const form = { verdict: 'remove-messages', note: 'Plainly a scam' };
  await Promise.all([maya.post(flood, form), maya.post(flood, form)]);
  await crowd[2].socket.next('reports.handled');
  await server.advance(0);
  expect((await textsOf(crowd[0], id)).filter(Boolean)).toEqual(['Side gate is open']);
  expect(await maya.cases()).toHaveLength(1);
  const log = (await maya.get('/moderation/log')).html;
  expect(log).toMatch(/Removed their messages.*Plainly a scam.*Maya Okafor.*closed 4 reports/s);
  expect(log.match(/Plainly a scam/g)).toHaveLength(1);

  const [notice] = await noticesOf(crowd[2]);
  expect(notice.outcome).toBe('acted');
  await crowd[0].call(reportEndpoints.dismissNotice, { params: notice });
  expect(await noticesOf(crowd[2])).toHaveLength(1);
  await crowd[2].call(reportEndpoints.dismissNotice, { params: notice });
  expect(await noticesOf(crowd[2])).toEqual([]);

  await server.advance(limits.report.evidenceMs);
  expect(await oldestOpenReportAgeMs(server.db.manager, server.clock.now())).toBe(0);
});

test('finding nothing wrong shows a message again that reports had hidden', async () => {
  const maya = await newModerator(server);
  const [ada, ...critics] = await server.members(4);
  const id = await pulseWith(ada, critics);
  const said = await ada.socket.say(id, 'The headliner is overrated');
  for (const critic of critics) await report(critic, message(id, said));
  const [path] = await maya.cases();
  expect((await maya.get(path)).html).toContain('Hidden for now');
  expect((await critics[0].socket.next('message.updated')).message.folded).toBe('reports');

  await maya.post(path, { verdict: 'dismiss' });
  expect((await critics[0].socket.next('message.updated')).message.folded).toBeFalsy();
});

test('a report of danger that came while the moderator was reading is not closed unread', async () => {
  const maya = await newModerator(server);
  const [pest, ada] = await server.members(2);
  await report(ada, { kind: 'user', userId: pest.id });
  const [path] = await maya.cases();
  await report(ada, { kind: 'user', userId: pest.id }, 'He is outside', 'danger');

  const form = { verdict: 'dismiss', note: 'Just rude' };
  const { html } = await maya.post(path, { ...form, urgentSeen: 0 });
  expect(html).toMatch(/Nothing was done.*He is outside.*Just rude/s);
  await maya.post(path, { ...form, urgentSeen: 1 });
  expect(await noticesOf(ada)).toMatchObject([{ outcome: 'dismissed' }, { outcome: 'dismissed' }]);
});

test('a suspension says why and until when, ends by itself, and can be lifted', async () => {
  const maya = await newModerator(server);
  const [seller, pest, ada] = await server.members(3);
  const chat = await directChat(seller, ada);
  await seller.socket.say(chat, 'Not reported');
  const pulseId = await pulseWith(seller, []);
  await report(ada, { kind: 'pulse', pulseId }, '', 'danger');
  await maya.post((await maya.cases())[0], {
    verdict: 'suspend-day',
    reason: 'spam',
    urgentSeen: 1,
  });
  await server.advance(0);
  expect((await nearbyOf(ada, SPOT)).map(({ id }) => id)).not.toContain(pulseId);
  expect(await textsOf(ada, chat)).toEqual(['Not reported']);

  const headers = { authorization: `Bearer ${seller.token}` };
  const { sessionEnd, suspension } = JSON.parse((await maya.get('/me', headers)).html).error;
  const endsAt = new Date(server.clock.now() + DAY_MS).toISOString();
  expect([sessionEnd, suspension]).toMatchObject(['suspended', { reason: 'spam', endsAt }]);
  expect(
    (await maya.get(`/moderation/suspended?reference=${suspension.reference}`)).html
  ).toContain('Lift');

  await setPhoto(pest);
  for (const verdict of ['suspend', 'suspend-day']) {
    await report(ada, { kind: 'user', userId: pest.id });
    await maya.post((await maya.cases())[0], { verdict });
  }
  await server.advance(DAY_MS);
  await signIn(server, seller.user.phone);
  await expect(signIn(server, pest.user.phone)).rejects.toMatchObject({
    code: 'account_suspended',
  });

  const next = await newModerator(server, 'Jonas Berg');
  const [, lift] = /name="lift" value="(\w+)"/.exec((await next.get('/moderation/suspended')).html);
  await next.post('/moderation/suspended', { lift });
  expect((await next.get('/moderation/log')).html).toMatch(/Lifted a suspension.*?Jonas Berg/s);
  await server.advance(MINUTE_MS);
  const { client } = await signIn(server, pest.user.phone);
  expect((await client.call(meEndpoints.get)).avatarUrl).toBeFalsy();
});

test('every page and action is refused to all but a moderator, and to forms of other sites', async () => {
  const [maya, revoked, suspended, signedOut, lost] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => newModerator(server))
  );
  const [pest, ada] = await server.members(2);
  await setPhoto(pest);
  await report(ada, { kind: 'user', userId: pest.id }, 'A secret note');
  await lost.member.call(deviceEndpoints.signOutOthers);
  await moderate(server, 'revoke', revoked.member.id);
  await moderate(server, 'suspend', suspended.member.id);
  await Object.assign(new PageVisitor(server), { cookie: signedOut.cookie }).post(
    '/moderation/sign-out'
  );

  const member = new PageVisitor(server);
  for (const { user } of [ada, revoked.member, suspended.member]) {
    const { headers } = await member.prove('/moderation/sign-in', user.phone);
    expect(headers['set-cookie']).toBeUndefined();
  }
  member.cookie = `moderator=${ada.token}`;

  const [casePath] = await maya.cases();
  const [photoPath] = /\/moderation\/reports\/.*?\/photo/.exec((await maya.get(casePath)).html);
  const [, lift] = /name="lift" value="(\w+)"/.exec((await maya.get('/moderation/suspended')).html);
  const pages = ['/moderation', '/moderation/suspended', '/moderation/log', casePath, photoPath];
  const actions = [
    [casePath, { verdict: 'suspend' }],
    ['/moderation/suspended', { lift }],
  ];
  const toSignIn = { status: 303, headers: { location: '/moderation/sign-in' }, html: '' };
  for (const visitor of [new PageVisitor(server), member, revoked, suspended, signedOut, lost]) {
    const bearer = { authorization: `Bearer ${maya.member.token}` };
    for (const path of pages) expect(await visitor.get(path, bearer)).toMatchObject(toSignIn);
    for (const [path, form] of actions)
      expect(await visitor.post(path, form)).toMatchObject(toSignIn);
  }

  const forms = [
    '/moderation/sign-out',
    '/moderation/sign-in',
    '/moderation/sign-in/code',
    '/delete-account',
    '/delete-account/code',
  ];
  for (const [path, form] of [
    ...actions,
    ...forms.map(path => [path, { phone: ada.user.phone }]),
  ]) {
    for (const from of [
      { origin: 'https://other.example', 'sec-fetch-site': 'cross-site' },
      { origin: 'null', 'sec-fetch-site': 'same-site' },
      {},
    ]) {
      expect((await maya.post(path, form, from)).status, path).toBe(403);
    }
  }
  for (const path of pages) expect((await maya.get(path)).status).toBe(200);
  expect(await moderate(server, 'suspended')).toContain(suspended.member.id);

  server.clock.advance(limits.moderation.sessionMs);
  expect(await maya.get('/moderation')).toMatchObject(toSignIn);
});

test('a moderator neither reads nor settles a case about themselves', async () => {
  const [maya, jonas] = await Promise.all([newModerator(server), newModerator(server)]);
  await report(await server.member(), { kind: 'user', userId: maya.member.id }, 'About Maya');
  const [path] = await jonas.cases();
  expect((await maya.get('/moderation')).html).toContain('No open reports');
  expect((await maya.get(path)).html).toBe('');
  await maya.post(path, { verdict: 'dismiss' });
  expect(await jonas.cases()).toEqual([path]);
});

test('markup in every reported field is shown as text', async () => {
  const markup = field => `"><x-${field} a='&`;
  const maya = await newModerator(server, markup('moderator'));
  const troll = await server.member({ displayName: markup('name'), pulseVisibility: 'named' });
  const ada = await server.member();
  const id = await pulseWith(troll, [ada], {
    title: markup('title'),
    description: markup('description'),
  });
  await troll.socket.say(id, markup('text'));
  const body = {
    clientId: randomUUID(),
    question: markup('question'),
    options: [markup('option'), 'No'],
    multi: false,
    anonymous: false,
  };
  await troll.call(pollEndpoints.create, { params: { id }, body });
  const last = await troll.socket.say(id, markup('headline'));
  const card = await openCard(troll, SPOT, { line: markup('line') });
  await openCard(ada, SPOT);
  await report(ada, message(id, last), markup('note'));
  await report(ada, { kind: 'pulse', pulseId: id });
  await report(ada, { kind: 'user', userId: troll.id });
  await report(ada, { kind: 'card', cardId: card.id }, '', 'danger');

  let html = '';
  const cases = await maya.cases();
  for (const path of cases) html += (await maya.get(path)).html;
  await maya.post(cases[0], { verdict: 'remove-card', urgentSeen: 1 });
  expect((await troll.call(meetEndpoints.status)).card).toBeNull();
  await maya.post(cases[1], { verdict: 'suspend', note: markup('log') });
  for (const path of [
    'log',
    'suspended',
    `suspended?reference=${encodeURIComponent(markup('search'))}`,
  ]) {
    const page = await maya.get(`/moderation/${path}`);
    expect(page.headers['content-security-policy']).toMatch(/^default-src 'none'; style-src 'sha/);
    html += page.html;
  }
  expect(html).not.toContain('<x-');
  const fields =
    'moderator name title description text question option headline line note log search';
  for (const field of fields.split(' '))
    expect(html, field).toContain(`&quot;&gt;&lt;x-${field} a=&#39;&amp;`);
});

test('urgent reports text the moderators, at a bounded rate, and again after a failure', async () => {
  const maya = await newModerator(server);
  const [ada, ...pests] = await server.members(4);
  const textsAfter = async ms => {
    await server.advance(ms);
    return server.sms.texts
      .filter(({ phone }) => phone === maya.member.user.phone)
      .map(({ text }) => text);
  };
  const accuse = (pest, reason) =>
    report(ada, { kind: 'user', userId: pest.id }, 'Private words', reason);

  await accuse(pests[0], 'spam');
  expect(await textsAfter(0)).toEqual([]);
  await accuse(pests[0], 'danger');
  expect(await textsAfter(0)).toEqual([
    'Hereabouts: 1 danger or child safety case waits on the moderation page',
  ]);
  await accuse(pests[1], 'childSafety');
  await accuse(pests[2], 'danger');
  expect(await textsAfter(limits.moderation.alertGapMs - 1)).toHaveLength(1);

  vi.spyOn(server.sms, 'sendText').mockRejectedValueOnce(new Error('The gateway is down'));
  expect(await textsAfter(1)).toHaveLength(1);
  expect((await textsAfter(5 * MINUTE_MS))[1]).toContain('3 danger or child safety cases');
  expect(await textsAfter(DAY_MS)).toHaveLength(2);

  await server.advance(limits.account.dormantMs);
  expect(await moderate(server, 'moderators')).toBe('There are no moderators.');
});

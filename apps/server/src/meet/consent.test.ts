import {
  blockEndpoints,
  contactEndpoints,
  DAY_MS,
  HOUR_MS,
  meetEndpoints,
  reportEndpoints,
  type ReportTarget,
} from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { block, chatOf, historyOf, textsOf } from '../../../../test/server/conversations';
import {
  acceptWave,
  cardIdsOf,
  changeSettings,
  eventsDuring,
  meetChatOf,
  openCard,
  passWave,
  pendingWave,
  peopleOf,
  setWaves,
  statusOf,
  waveAt,
  withdrawWave,
} from '../../../../test/server/meet';
import { neighbours } from '../../../../test/server/neighbours';
import { setPhoto } from '../../../../test/server/photos';
import { pulseWith } from '../../../../test/server/pulses';
import type { Member } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { Report } from '../moderation/entities';

const server = useServer();

type Pair = Awaited<ReturnType<typeof neighbours>>;

const situations = {
  nothing: async () => {},
  'Ben blocks Ana by name': ({ ana, ben }) => block(ben, { userId: ana.id }),
  'Ben blocks her card': ({ ben, anaCard }) => block(ben, { personaId: anaCard.id }),
  'Ana blocks Ben by name': ({ ana, ben }) => block(ana, { userId: ben.id }),
  'Ana blocks his card': ({ ana, benCard }) => block(ana, { personaId: benCard.id }),
  'Ben is contacts-only': ({ ben }) => changeSettings(ben, { messagePolicy: 'contacts' }),
  'Ana is contacts-only': ({ ana }) => changeSettings(ana, { messagePolicy: 'contacts' }),
  'Ben is contacts-only with Ana': async ({ ana, ben }) => {
    await ben.call(contactEndpoints.add, { params: { id: ana.id } });
    await changeSettings(ben, { messagePolicy: 'contacts' });
  },
  'Ben has waves off': ({ ben }) => setWaves(ben, false),
  'Ben stops sharing location': ({ ben }) => changeSettings(ben, { locationSharing: false }),
} satisfies Record<string, (pair: Pair) => Promise<unknown>>;

// Each column has the situation arise just before its step. List: Ana sees Ben's card. Wave: what
// becomes of her wave at it. Accept: Ben accepts her earlier wave. Message: hers reaches him in the
// chat that they already have.
// prettier-ignore
const table: [keyof typeof situations, 'alias' | 'named', boolean, string, string, boolean][] = [
  //                                        list   wave         accept       message
  ['nothing',                       'alias', true,  'arrives',   'chat',      true],
  ['nothing',                       'named', true,  'arrives',   'chat',      true],
  ['Ben blocks Ana by name',        'alias', false, 'card_gone', 'wave_gone', false],
  ['Ben blocks Ana by name',        'named', false, 'card_gone', 'wave_gone', false],
  ['Ben blocks her card',           'alias', false, 'card_gone', 'wave_gone', false],
  ['Ana blocks Ben by name',        'alias', true,  'dropped',   'wave_gone', false],
  ['Ana blocks Ben by name',        'named', false, 'card_gone', 'wave_gone', false],
  ['Ana blocks his card',           'alias', false, 'card_gone', 'wave_gone', false],
  ['Ben is contacts-only',          'alias', false, 'card_gone', 'wave_gone', true],
  ['Ben is contacts-only',          'named', false, 'card_gone', 'wave_gone', true],
  ['Ben is contacts-only with Ana', 'alias', false, 'card_gone', 'wave_gone', true],
  ['Ben is contacts-only with Ana', 'named', false, 'card_gone', 'chat',      true],
  ['Ana is contacts-only',          'alias', true,  'arrives',   'chat',      true],
  ['Ben has waves off',             'alias', true,  'dropped',   'wave_gone', true],
  ['Ben stops sharing location',    'named', false, 'card_gone', 'wave_gone', true],
];

const codeOf = (error: unknown) => (error as { code: string }).code;

test.each(table)('%s, both %s', async (situation, pulseVisibility, ...expected) => {
  const arise = situations[situation];
  const newPair = () => neighbours(server, { pulseVisibility });

  async function listAndWave(pair: Pair) {
    await arise(pair);
    const cards = await peopleOf(pair.ana);
    const wave = await waveAt(pair.ana, { cardId: pair.benCard.id }).then(
      async () => ((await statusOf(pair.ben)).received.length > 0 ? 'arrives' : 'dropped'),
      codeOf
    );
    for (const card of cards) expect(card.userId).toBeUndefined();
    return [cards.length === 1, wave];
  }
  async function accept(pair: Pair) {
    const { id } = await pendingWave(pair.ana, { cardId: pair.benCard.id });
    await arise(pair);
    return acceptWave(pair.ben, id).then(() => 'chat', codeOf);
  }
  async function message(pair: Pair) {
    const wave = await pendingWave(pair.ana, { cardId: pair.benCard.id });
    const id = await acceptWave(pair.ben, wave.id);
    await arise(pair);
    await pair.ana.socket.attempt(id, 'Still there?');
    return (await textsOf(pair.ben, id)).includes('Still there?');
  }

  const steps = [listAndWave, accept, message].map(async step => step(await newPair()));
  expect((await Promise.all(steps)).flat()).toEqual(expected);
});

describe('in a pulse, someone contacts-only', () => {
  test.each([
    ['named', 1],
    ['alias', 0],
  ] as const)('gets from a contact who is %s %i wave', async (pulseVisibility, count) => {
    const pair = await neighbours(server, { pulseVisibility });
    const { ana, ben } = pair;
    await situations['Ben is contacts-only with Ana'](pair);
    const { me } = await chatOf(ben, await pulseWith(ana, [ben]));
    await pendingWave(ana, { personaId: me.id });
    expect((await statusOf(ben)).received).toHaveLength(count);
    expect(await openCard(ben, pair.spot, { listed: true })).toMatchObject({ listed: false });
  });
});

describe('blocking an alias', () => {
  test('lists only the alias, and hides later cards until they close', async () => {
    const { spot, ana, ben, benCard } = await neighbours(server);
    const { id, person } = await block(ana, { personaId: benCard.id });
    expect(person).toEqual({ id: benCard.id, kind: 'alias', name: benCard.name });
    const reopen = () => ben.call(meetEndpoints.hide).then(() => openCard(ben, spot));

    await reopen();
    expect(await cardIdsOf(ana)).toEqual([]);
    await ana.call(blockEndpoints.remove, { params: { id } });
    expect(await cardIdsOf(ana)).toEqual([]);
    await reopen();
    expect(await cardIdsOf(ana)).toHaveLength(1);
  });

  test('does not make the card with their name vanish', async () => {
    const { spot, ana, ben, benCard } = await neighbours(server);
    await block(ana, { personaId: benCard.id });
    await changeSettings(ben, { pulseVisibility: 'named' });
    const named = await openCard(ben, spot);
    expect(await cardIdsOf(ana)).toEqual([named.id]);
  });
});

test('a named card gives a first name, and nothing that leads to the account', async () => {
  const { spot, ana, ben, anaCard } = await neighbours(server, { pulseVisibility: 'named' });
  const { avatarUrl } = await setPhoto(ben);
  await openCard(ben, spot, { ageBand: '25-34' });
  const cards = await peopleOf(ana);
  expect(cards).toMatchObject([{ name: 'Ben', kind: 'named', ageBand: '25-34', newHere: true }]);
  const wave = await pendingWave(ben, { cardId: anaCard.id });
  const status = await statusOf(ana);
  const id = await acceptWave(ana, wave.id);
  const chat = await chatOf(ana, id);
  await block(ana, { personaId: chat.peer!.id });
  const stored = [historyOf(ana, id), meetChatOf(ana, id), ana.call(blockEndpoints.list)];
  const all = JSON.stringify([cards, status, chat, await Promise.all(stored), ana.socket.received]);
  for (const secret of [ben.id, 'Okoro', avatarUrl]) expect(all).not.toContain(secret);

  await server.advance(31 * DAY_MS);
  await openCard(ana, spot);
  expect(await openCard(ben, spot)).toMatchObject({ newHere: false });
  expect(await cardIdsOf(ana)).toEqual([]);
});

test('a wave can be taken back until it is accepted, and sent again without a second alert', async () => {
  const { ana, ben, benCard } = await neighbours(server);
  const wave = () => pendingWave(ana, { cardId: benCard.id });
  const first = await wave();
  await Promise.all([withdrawWave(ana, first.id), withdrawWave(ana, first.id)]);
  expect([(await statusOf(ana)).sent, (await statusOf(ben)).received]).toEqual([[], []]);
  await expectRefusal(acceptWave(ben, first.id), 'wave_gone');

  expect(await eventsDuring(ben, wave)).toEqual([{ type: 'meet.changed' }]);
  const second = await wave();
  await acceptWave(ben, second.id);
  await expectRefusal(withdrawWave(ana, second.id), 'wave_accepted');
});

describe('a report', () => {
  const report = (member: Member, target: ReportTarget) =>
    member.call(reportEndpoints.create, { body: { target, reason: 'harassment' } });

  test.each<[string, (pair: Pair) => Promise<unknown>]>([
    ['edits it', ({ ana, spot }) => openCard(ana, spot, { line: 'Something harmless' })],
    ['takes another name', ({ ana }) => changeSettings(ana, { displayName: 'Zoe Silva' })],
    ['hides it', ({ ana }) => ana.call(meetEndpoints.hide)],
    ['unlists it', ({ ana }) => changeSettings(ana, { messagePolicy: 'contacts' })],
    ['lets it expire', () => server.advance(2 * HOUR_MS)],
  ])('and a block act on the card that I saw, for an hour after its owner %s', async (_, act) => {
    const pair = await neighbours(server, { pulseVisibility: 'named' });
    const { ana, ben, anaCard } = pair;
    const target = { kind: 'card', cardId: anaCard.id, version: anaCard.version } as const;
    await block(ana, { userId: ben.id });
    await act(pair);
    await server.advance(HOUR_MS - 1);
    await report(ben, target);
    await block(ben, { personaId: anaCard.id });
    const { evidence } = await server.db.manager.findOneByOrFail(Report, { accusedId: ana.id });
    expect(JSON.parse(evidence)).toMatchObject({ name: 'Ana', line: anaCard.line });
    expect(evidence).not.toContain('harmless');
    await server.advance(1);
    await expectRefusal(report(ben, target), 'card_gone');
  });

  test('that names no version keeps all that the card has lately said', async () => {
    const { spot, ana, ben, anaCard } = await neighbours(server);
    await openCard(ana, spot, { line: 'Something harmless' });
    await report(ben, { kind: 'card', cardId: anaCard.id });
    const { evidence } = await server.db.manager.findOneByOrFail(Report, { accusedId: ana.id });
    expect(evidence).toMatch(/harmless.*Dumplings/);
  });

  test('keeps its own copy of a card or a wave that the reporter could see', async () => {
    const { ana, ben, anaCard, benCard } = await neighbours(server);
    const wave = await pendingWave(ana, { cardId: benCard.id });
    await report(ben, { kind: 'card', cardId: anaCard.id });
    await passWave(ben, wave.id);
    await changeSettings(ana, { locationSharing: false });
    await report(ben, { kind: 'wave', waveId: wave.id });
    await expectRefusal(
      report(await server.member(), { kind: 'wave', waveId: wave.id }),
      'wave_gone'
    );

    const reports = await server.db.manager.findBy(Report, { accusedId: ana.id });
    const seen = { name: anaCard.name, line: anaCard.line };
    expect(reports.map(({ evidence }) => JSON.parse(evidence) as unknown)).toMatchObject([
      seen,
      seen,
    ]);
  });
});

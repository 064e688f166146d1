import {
  conversationEndpoints,
  DAY_MS,
  HOUR_MS,
  limits,
  meetEndpoints,
  MINUTE_MS,
} from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import {
  block,
  chatOf,
  chatsOf,
  historyOf,
  textsOf,
} from '../../../../../test/server/conversations';
import {
  acceptWave,
  changeSettings,
  openCard,
  passWave,
  pendingWave,
  setWaves,
  statusOf,
  waveAt,
} from '../../../../../test/server/meet';
import { acquaintances, neighbours } from '../../../../../test/server/neighbours';
import { endPulse, pulseWith } from '../../../../../test/server/pulses';
import type { Member } from '../../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../../test/server/useServer';
import { queueAction } from '../../moderation/actionQueue';

const server = useServer();

async function sharePulse(ana: Member, ben: Member) {
  const pulseId = await pulseWith(ana, [ben]);
  const at = async (member: Member) => ({ personaId: (await chatOf(member, pulseId)).me.id });
  return { pulseId, atAna: await at(ana), atBen: await at(ben) };
}

describe('a wave', () => {
  test('arrives live with the card, and opens one chat under the two aliases', async () => {
    const { ana, ben, anaCard, benCard } = await neighbours(server);
    const to = { cardId: benCard.id };
    const [wave, again] = await Promise.all([pendingWave(ana, to), pendingWave(ana, to)]);
    expect(again).toEqual(wave);
    const arrived = (await ben.socket.next('wave.new')).wave;
    expect(arrived).toMatchObject({ person: { name: anaCard.name }, card: { line: anaCard.line } });
    expect((await statusOf(ben)).received).toEqual([arrived]);
    expect(await chatsOf(ben)).toEqual([]);
    await expectRefusal(acceptWave(ana, wave.id), 'wave_gone');

    const [id, sameId] = await Promise.all([acceptWave(ben, wave.id), acceptWave(ben, wave.id)]);
    expect(sameId).toBe(id);
    expect(await ana.socket.next('wave.accepted')).toMatchObject({ conversationId: id });
    expect(await chatsOf(ana)).toMatchObject([
      { id, kind: 'meet', me: { name: anaCard.name }, peer: { name: benCard.name } },
    ]);
    expect(await historyOf(ben, id)).toMatchObject([
      { system: { event: 'meet.matched', values: ['liveMusic'] } },
      { text: '👋 Want to grab some food?', mine: false },
    ]);
    expect(await statusOf(ana)).toMatchObject({
      sent: [],
      chats: [{ conversationId: id, knownAs: benCard.id }],
    });
    expect(await waveAt(ana, to)).toEqual({ conversationId: id });
  });

  test('lapses after an hour', async () => {
    const { ana, ben, benCard } = await neighbours(server);
    const { id } = await pendingWave(ana, { cardId: benCard.id });
    server.clock.advance(HOUR_MS);
    await expectRefusal(acceptWave(ben, id), 'wave_gone');
    expect((await statusOf(ben)).received).toEqual([]);
    await server.advance(HOUR_MS);
    expect(await server.tablesHolding(id)).toEqual([]);
  });

  test('crossed by another at the same moment opens one chat with both openers', async () => {
    const { ana, ben, anaCard, benCard } = await neighbours(server);
    await Promise.all([
      waveAt(ana, { cardId: benCard.id }),
      waveAt(ben, { cardId: anaCard.id }, 'walk'),
    ]);
    const chats = await chatsOf(ana);
    expect(chats).toHaveLength(1);
    expect(await textsOf(ana, chats[0]?.id ?? '')).toHaveLength(2);
    for (const member of [ana, ben]) {
      expect(await statusOf(member)).toMatchObject({ sent: [], received: [] });
    }
  });

  test('works between pulse participants through the read-only day, after the intro', async () => {
    const [ana, ben, outsider] = [
      await server.member(),
      await server.member(),
      await server.member(),
    ];
    const { pulseId, atAna, atBen } = await sharePulse(ana, ben);
    await expectRefusal(waveAt(ana, atBen), 'intro_needed');
    await setWaves(ana, false);
    await expectRefusal(waveAt(ana, atBen), 'waves_off');
    for (const member of [ana, ben, outsider]) await setWaves(member, true);
    await expectRefusal(waveAt(outsider, atBen), 'not_found');
    await expectRefusal(waveAt(ana, atAna), 'invalid_request');

    await endPulse(ana, pulseId);
    await server.advance(DAY_MS - MINUTE_MS);
    await pendingWave(ana, atBen, 'again');
    expect((await statusOf(ben)).received).toMatchObject([
      { pulseId, card: null, knownAs: atAna.personaId, person: { name: ana.user.pulseAlias } },
    ]);
    await server.advance(MINUTE_MS);
    await expectRefusal(waveAt(ana, atBen), 'not_found');
    expect(await server.tablesHolding(pulseId)).toEqual([]);
  });

  test.each<[string, (member: Member) => Promise<unknown>]>([
    ['switches waves off', member => setWaves(member, false)],
    ['takes an alias', member => changeSettings(member, { pulseVisibility: 'alias' })],
    ['is suspended', member => queueAction(server.db, { kind: 'suspend', userId: member.id })],
  ])('is taken back when its named sender %s', async (_, act) => {
    const { ana, ben } = await neighbours(server, { pulseVisibility: 'named' });
    const { id } = await pendingWave(ana, (await sharePulse(ana, ben)).atBen);
    await act(ana);
    expect((await statusOf(ben)).received).toEqual([]);
    await expectRefusal(acceptWave(ben, id), 'wave_gone');
  });
});

describe('to its sender', () => {
  type Step = (scene: {
    ana: Member;
    ben: Member;
    pulseId: string;
    id: string;
  }) => Promise<unknown>;
  const fates: [string, { before?: Step; after?: Step; introduced?: false }][] = [
    ['ignored', {}],
    ['passed on', { after: ({ ben, id }) => passWave(ben, id) }],
    ['blocked', { after: ({ ben, id }) => block(ben, { personaId: id }) }],
    ['cut off by switching waves off', { after: ({ ben }) => setWaves(ben, false) }],
    [
      'sent to someone who blocked them',
      { before: ({ ana, ben }) => block(ben, { userId: ana.id }) },
    ],
    ['sent to someone they blocked', { before: ({ ana, ben }) => block(ana, { userId: ben.id }) }],
    ['sent to someone with waves off', { before: ({ ben }) => setWaves(ben, false) }],
    ['sent to someone without the intro', { introduced: false }],
    [
      'sent to someone contacts-only',
      { before: ({ ben }) => changeSettings(ben, { messagePolicy: 'contacts' }) },
    ],
    [
      'sent to someone who left',
      {
        before: ({ ben, pulseId: id }) => ben.call(conversationEndpoints.leave, { params: { id } }),
      },
    ],
  ];

  test.each(fates)('a wave that is %s is just pending', async (fate, steps) => {
    const [ana, ben] = await Promise.all([server.member(), server.member()]);
    await setWaves(ana, true);
    if (steps.introduced ?? true) await setWaves(ben, true);
    const { pulseId, atAna, atBen } = await sharePulse(ana, ben);
    await steps.before?.({ ana, ben, pulseId, id: '' });
    const watcher = await ana.connect();
    await watcher.settle();
    watcher.received.length = 0;

    const wave = await pendingWave(ana, atBen);
    await steps.after?.({ ana, ben, pulseId, id: wave.id });
    expect(wave).toEqual({
      id: wave.id,
      person: { id: wave.id, kind: 'alias', name: ben.user.pulseAlias },
      knownAs: atBen.personaId,
      me: { id: atAna.personaId, kind: 'alias', name: ana.user.pulseAlias },
      card: null,
      pulseId,
      opener: 'food',
      lapsesAt: new Date(server.clock.now() + HOUR_MS).toISOString(),
    });
    expect((await statusOf(ben)).received).toHaveLength(fate === 'ignored' ? 1 : 0);

    server.clock.advance(HOUR_MS - 1);
    expect(await pendingWave(ana, atBen)).toEqual(wave);
    expect((await statusOf(ana)).sent).toEqual([wave]);
    server.clock.advance(1);
    expect((await statusOf(ana)).sent).toEqual([]);
    await watcher.settle();
    expect(watcher.received.map(event => event.type)).toEqual(['meet.changed', 'pong']);
  });

  test('dropped waves count towards five at a time and twenty a day', async () => {
    const { spot, ana, benCard } = await neighbours(server);
    const others = await server.members(limits.meet.pendingWaves);
    await Promise.all(others.map(other => setWaves(other, false)));
    async function waveAtAll() {
      await openCard(ana, spot);
      const cards = await Promise.all(others.map(other => openCard(other, spot)));
      for (const card of cards) await pendingWave(ana, { cardId: card.id });
    }

    await waveAtAll();
    await expect(waveAt(ana, { cardId: benCard.id })).rejects.toMatchObject({
      code: 'pending_wave_limit',
      retryAt: new Date(server.clock.now() + HOUR_MS).toISOString(),
    });
    for (let round = 2; round <= 4; round++) {
      server.clock.advance(HOUR_MS);
      await waveAtAll();
    }
    server.clock.advance(HOUR_MS);
    await expectRefusal(waveAtAll(), 'daily_wave_limit');
  });

  test('a pass silently drops their waves for seven days, under any alias', async () => {
    const { spot, ana, ben, benCard } = await neighbours(server);
    await passWave(ben, (await pendingWave(ana, { cardId: benCard.id })).id);
    async function arrivesAfter(ms: number) {
      await server.advance(ms);
      await openCard(ana, spot);
      await pendingWave(ana, { cardId: (await openCard(ben, spot)).id });
      return (await statusOf(ben)).received.length > 0;
    }
    expect(await arrivesAfter(7 * DAY_MS - HOUR_MS)).toBe(false);
    expect(await arrivesAfter(HOUR_MS)).toBe(true);
  });

  test('a wave back from someone who had passed looks like any crossing', async () => {
    const { ana, ben, anaCard, benCard } = await neighbours(server);
    await passWave(ben, (await pendingWave(ana, { cardId: benCard.id })).id);
    expect(await waveAt(ben, { cardId: anaCard.id })).toHaveProperty('conversationId');
  });
});

describe('two identities of one account', () => {
  test('get a wave each, which do not cross and are passed on one by one', async () => {
    const { ana, ben, benCard } = await neighbours(server);
    const { atBen } = await sharePulse(ana, ben);
    const byCard = await pendingWave(ana, { cardId: benCard.id });
    const inPulse = await pendingWave(ana, atBen);
    await pendingWave(ben, (await sharePulse(ana, ben)).atAna);
    await passWave(ben, byCard.id);
    expect((await statusOf(ben)).received).toMatchObject([{ id: inPulse.id }]);
    await block(ben, { userId: ana.id });
    expect((await statusOf(ben)).received).toMatchObject([{ id: inPulse.id }]);
  });

  test('get a chat each', async () => {
    const { ana, ben, id } = await acquaintances(server);
    const wave = await pendingWave(ana, (await sharePulse(ana, ben)).atBen);
    expect(await acceptWave(ben, wave.id)).not.toBe(id);
  });

  test('are not linked by crossing a wave that an earlier pass dropped', async () => {
    const { spot, ana, ben, benCard } = await neighbours(server);
    await passWave(ben, (await pendingWave(ana, { cardId: benCard.id })).id);
    server.clock.advance(HOUR_MS);
    await ana.call(meetEndpoints.hide);
    const fresh = await openCard(ana, spot);
    await pendingWave(ana, { cardId: benCard.id });
    await pendingWave(ben, { cardId: fresh.id });
    for (const member of [ana, ben]) {
      expect(await statusOf(member)).toMatchObject({ sent: [{}], received: [], chats: [] });
    }
  });
});

import {
  HOUR_MS,
  limits,
  meEndpoints,
  meetEndpoints,
  MINUTE_MS,
  type Position,
} from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { walk } from '../../../../../dev/town/places';
import {
  cardIdsOf,
  changeSettings,
  openCard,
  peopleOf,
  statusOf,
  waveAt,
  type CardInput,
} from '../../../../../test/server/meet';
import { neighbours } from '../../../../../test/server/neighbours';
import { lonelySpot, north } from '../../../../../test/server/pulses';
import type { Member } from '../../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../../test/server/useServer';
import { queueAction } from '../../moderation/actionQueue';
import { CardRow } from '../entities';
import { meetCellOf } from './grid';

const server = useServer();

function around(centre: Position, offsets: number[]) {
  return offsets
    .flatMap(northM => offsets.map(eastM => walk({ northM, eastM }, centre)))
    .map(({ lat, lng }) => ({ lat, lng: lng > 180 ? lng - 360 : lng }));
}

describe('a card', () => {
  test('opens with the bare fields, which complete the intro', async () => {
    const ana = await server.member();
    const body = { ...lonelySpot(), intent: 'food', minutes: 30, listed: true } as const;
    await expectRefusal(peopleOf(ana), 'card_needed');
    await expectRefusal(ana.call(meetEndpoints.open, { body }), 'intro_needed');
    await expectRefusal(openCard(ana, body, { adult: false }), 'intro_needed');
    expect(await statusOf(ana)).toMatchObject({ introduced: false, wavesOn: false, card: null });

    const card = await ana.call(meetEndpoints.open, { body: { ...body, adult: true } });
    expect(Date.parse(card.expiresAt)).toBe(server.clock.now() + 30 * MINUTE_MS);
    expect(await statusOf(ana)).toMatchObject({ introduced: true, wavesOn: true, card });
    expect(await ana.call(meetEndpoints.open, { body })).toEqual(card);
    expect(await peopleOf(ana)).toEqual([]);
  });

  test('shows an alias and what was chosen, and nothing else', async () => {
    const { ana, ben, benCard } = await neighbours(server);
    const { id, name } = benCard;
    expect(name).not.toBe(ben.user.pulseAlias);
    expect(await peopleOf(ana)).toEqual([
      {
        id,
        name,
        kind: 'alias',
        intent: 'food',
        interests: ['liveMusic'],
        languages: ['de'],
        line: '',
        newHere: true,
        version: 0,
      },
    ]);
  });

  test('has a new id each time that it opens, but not when it is edited', async () => {
    const { spot, ben, benCard } = await neighbours(server);
    const { id, name } = benCard;
    expect(await openCard(ben, spot, { intent: 'walk' })).toMatchObject({
      id,
      name,
      intent: 'walk',
    });
    await ben.call(meetEndpoints.hide);
    expect((await openCard(ben, spot)).id).not.toBe(id);
  });

  test('that is unlisted looks around unseen', async () => {
    const { spot, ana, ben, anaCard, benCard } = await neighbours(server);
    await openCard(ben, spot, { listed: false });
    expect(await cardIdsOf(ana)).toEqual([]);
    expect(await cardIdsOf(ben)).toEqual([anaCard.id]);
    await expectRefusal(waveAt(ana, { cardId: benCard.id }), 'card_gone');
  });

  test('is gone at its deadline, though no timer has run', async () => {
    const { spot, ana, ben } = await neighbours(server);
    await openCard(ben, spot, { minutes: 30 });
    server.clock.advance(30 * MINUTE_MS - 1);
    await ben.call(meetEndpoints.move, { body: north(spot, 450) });
    expect(await peopleOf(ana)).toHaveLength(1);
    server.clock.advance(1);
    expect(await peopleOf(ana)).toEqual([]);
    await expectRefusal(peopleOf(ben), 'card_needed');
  });

  test.each<[string, (member: Member) => Promise<unknown>]>([
    ['Hide me', member => member.call(meetEndpoints.hide)],
    ['expiry', () => server.advance(30 * MINUTE_MS)],
    [
      'switching location sharing off',
      member => changeSettings(member, { locationSharing: false }),
    ],
    ['changing visibility', member => changeSettings(member, { pulseVisibility: 'named' })],
    ['suspension', member => queueAction(server.db, { kind: 'suspend', userId: member.id })],
    ['deleting the account', member => member.call(meEndpoints.remove)],
  ])('leaves no cell stored after %s', async (_, close) => {
    const { spot, ana, ben } = await neighbours(server);
    const there = north(spot, 501);
    const cell = String(meetCellOf(there));
    const card = await openCard(ben, there, { minutes: 30 });
    expect(await server.tablesHolding(cell)).toEqual(['meet_cards']);
    expect(await cardIdsOf(ana)).toEqual([card.id]);

    await close(ben);
    expect(await server.tablesHolding(cell)).toEqual([]);
    expect(await cardIdsOf(ana)).toEqual([]);
    await expectRefusal(waveAt(ana, { cardId: card.id }), 'card_gone');
  });

  test('needs location sharing, and its position is neither stored nor logged', async () => {
    const ana = await server.member({ locationSharing: false });
    const position = { lat: 12.345678, lng: 76.54321 };
    await expectRefusal(openCard(ana, position), 'location_sharing_off');
    await expectRefusal(peopleOf(ana), 'location_sharing_off');
    await changeSettings(ana, { locationSharing: true });
    await openCard(ana, position);
    expect(await server.tablesHolding('76.54')).toEqual([]);
    expect(server.logLines.join()).not.toMatch(/12\.3456|76\.5432/);
  });

  test('changes cell twelve times an hour, however it gets there', async () => {
    const ana = await server.member();
    const spot = lonelySpot();
    for (let change = 1; change <= limits.meet.cellChangesPerHour / 2; change++) {
      await ana.call(meetEndpoints.hide);
      await openCard(ana, north(spot, 5000));
      await ana.call(meetEndpoints.move, { body: spot });
    }
    await expect(ana.call(meetEndpoints.move, { body: north(spot, 5000) })).rejects.toMatchObject({
      code: 'cell_limit',
      retryAt: new Date(server.clock.now() + HOUR_MS).toISOString(),
    });
    await expectRefusal(openCard(ana, north(spot, 5000)), 'cell_limit');
    await openCard(ana, spot, { intent: 'coffee' });
    await server.advance(HOUR_MS);
    await ana.call(meetEndpoints.move, { body: north(spot, 5000) });
  });
});

describe('People', () => {
  test.each([
    { lat: 0, lng: 0 },
    { lat: 52, lng: 13.4 },
    { lat: 70, lng: 19 },
    { lat: -16.8, lng: 180 },
  ])('answers alike for opposite corners of the cell at $lat, $lng', async centre => {
    const fine = Array.from({ length: 111 }, (_, index) => index * 10 - 550);
    const inside = around(centre, fine).filter(spot => meetCellOf(spot) === meetCellOf(centre));
    const [southWest = centre, northEast = centre] = [inside[0], inside.at(-1)];
    expect(northEast.lng < southWest.lng).toBe(centre.lng === 180);

    const target = await server.member();
    const viewers = await Promise.all(
      [...around(centre, [-900, 0, 900]), north(centre, 1500)].map(async spot => {
        const viewer = await server.member();
        await openCard(viewer, spot);
        return viewer;
      })
    );
    async function answersFrom(spot: Position) {
      const card = await openCard(target, spot);
      const attempt = (viewer: Member) => waveAt(viewer, { cardId: card.id }).catch(String);
      return {
        card,
        stored: await server.db.manager.findOneBy(CardRow, { id: card.id }),
        lists: await Promise.all([target, ...viewers].map(peopleOf)),
        waves: await Promise.all(viewers.map(attempt)),
      };
    }

    const first = await answersFrom(southWest);
    expect(await answersFrom(northEast)).toEqual(first);
    const seenBy = first.lists.filter(list => list.some(card => card.id === first.card.id));
    expect(seenBy.length).toBeGreaterThan(0);
    expect(seenBy.length).toBeLessThan(viewers.length);
  });

  test('ranks by intent, then interests, then language', async () => {
    const spot = lonelySpot();
    const bestFirst: CardInput[] = [
      { intent: 'food', interests: ['film', 'yoga'] },
      { intent: 'food', interests: ['art'], languages: ['vi'] },
      { intent: 'food', interests: ['art'], languages: ['fr'] },
      { intent: 'food' },
      { intent: 'anything', interests: ['film', 'yoga', 'art'], languages: ['en'] },
      { intent: 'anything' },
      { intent: 'walk', interests: ['film', 'yoga', 'art'], languages: ['en'] },
    ];
    const cards = await Promise.all(
      bestFirst.map(async input => openCard(await server.member(), spot, input))
    );
    const me = await server.member();
    await openCard(me, spot, { interests: ['film', 'yoga', 'art'], languages: ['en', 'vi'] });
    expect(await cardIdsOf(me)).toEqual(cards.map(card => card.id));
  });

  test('holds 30 of a crowd, in an order that stays put', async () => {
    const { spot, ana } = await neighbours(server);
    await Promise.all((await server.members(31)).map(member => openCard(member, spot)));
    const ids = await cardIdsOf(ana);
    expect(new Set(ids).size).toBe(limits.meet.cards);
    expect(await cardIdsOf(ana)).toEqual(ids);
  });
});

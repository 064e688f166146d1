import { pulseEndpoints, type Position, type Pulse } from '@hereabouts/contracts';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  joinPulse,
  lonelySpot,
  nearbyOf,
  north,
  startPulse,
} from '../../../../../test/server/pulses';
import type { Member } from '../../../../../test/server/testServer';
import { useServer } from '../../../../../test/server/useServer';
import { EXPIRES_MS } from './cellCache';
import { PulseRow } from '../entities';
import { cellOf, cellsReaching } from './grid';

const server = useServer();
let viewer: Member;
beforeAll(async () => void (viewer = await server.member()));

const EARTH_M = 6_371_008.8;
const { sin, cos, asin, atan2, sqrt, PI } = Math;
const radians = (degrees: number) => (degrees * PI) / 180;

function bruteDistance(a: Position, b: Position) {
  const h =
    sin(radians(b.lat - a.lat) / 2) ** 2 +
    cos(radians(a.lat)) * cos(radians(b.lat)) * sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_M * atan2(sqrt(h), sqrt(1 - h));
}

/** Where a walk of `metres` on a compass `bearing` ends, over a pole or longitude 180 too. */
function walk(from: Position, metres: number, bearing: number): Position {
  const [lat, arc, way] = [radians(from.lat), metres / EARTH_M, radians(bearing)];
  const up = sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(way);
  const turn = atan2(sin(way) * sin(arc), cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(way));
  const lng = ((from.lng + (turn * 180) / PI + 540) % 360) - 180;
  return { lat: (asin(Math.max(-1, Math.min(1, up))) * 180) / PI, lng };
}

const AWKWARD_PLACES = [
  { lat: 90, lng: 0 },
  { lat: -90, lng: 180 },
  { lat: 89.96, lng: -180 },
  { lat: 78.22, lng: 180 },
  { lat: -16.8, lng: -180 },
  { lat: 0, lng: 0 },
];
const radii = fc.constantFrom(100, 500, 1000, 5000);
const bearings = fc.noBias(fc.nat(359));
const around = (maxM: number) =>
  fc
    .tuple(fc.noBias(fc.constantFrom(...AWKWARD_PLACES)), fc.nat(maxM), bearings)
    .map(way => walk(...way));

/** Starts them under as many accounts as the limit of three needs. */
async function startAll(inputs: Parameters<typeof startPulse>[1][]) {
  const creators = await server.members(Math.ceil(inputs.length / 3));
  const creatorOf = (index: number) => creators[index % creators.length] as Member;
  return Promise.all(inputs.map((input, index) => startPulse(creatorOf(index), input)));
}

it('searches the cell of every pulse in range, anywhere on Earth', () => {
  const degrees = (max: number) => fc.noBias(fc.integer({ min: -max * 1e4, max: max * 1e4 }));
  const anywhere = fc
    .tuple(degrees(90), degrees(180))
    .map(([lat, lng]) => ({ lat: lat / 1e4, lng: lng / 1e4 }));
  const shares = fc.constantFrom(0.3, 0.9, 1);
  fc.assert(
    fc.property(
      fc.oneof(around(30_000), anywhere),
      radii,
      shares,
      bearings,
      (spot, radiusM, share, bearing) => {
        const cells = cellsReaching(walk(spot, radiusM * share, bearing));
        return cells.includes(cellOf(spot, radiusM)) && new Set(cells).size === cells.length;
      }
    ),
    { seed: 3, numRuns: 20_000 }
  );
});

it('answers as brute-force haversine does, around the poles and longitude 180', async () => {
  const circles = fc.sample(fc.tuple(around(4000), radii), { seed: 5, numRuns: 120 });
  await startAll(circles.map(([spot, radiusM]) => ({ ...spot, radiusM })));
  const stored = await server.db.manager.find(PulseRow);
  const nearEdge = fc
    .tuple(fc.constantFrom(...circles), fc.integer({ min: -20, max: 20 }), bearings)
    .map(([[spot, radiusM], beyondM, bearing]) => walk(spot, radiusM + beyondM + 0.5, bearing));
  let listed = 0;

  await fc.assert(
    fc.asyncProperty(fc.oneof(around(8000), nearEdge), async position => {
      const expected = stored
        .map(pulse => ({ ...pulse, exactM: bruteDistance(position, pulse) }))
        .filter(({ exactM, radiusM }) => exactM <= radiusM)
        .map(({ id, exactM }) => ({ id, distanceM: Math.round(exactM / 50) * 50 }))
        .sort((a, b) => a.distanceM - b.distanceM || (a.id < b.id ? -1 : 1));
      expect(await nearbyOf(viewer, position)).toMatchObject(expected);
      listed += expected.length;
    }),
    { seed: 11, numRuns: 200, examples: AWKWARD_PLACES.map(place => [place]) }
  );
  expect(listed).toBeGreaterThan(400);
});

it.each([
  ['across longitude 180', { lat: -45, lng: 179.998 }, { lat: -45, lng: -179.998 }, 300],
  ['at 78° north', { lat: 78.2232, lng: 15.6267 }, { lat: 78.2232, lng: 15.6443 }, 400],
  ['at 0, 0', { lat: 0, lng: 0 }, { lat: -0.001, lng: -0.001 }, 150],
])('lists a pulse %s with the right distance', async (_, spot, neighbour, distanceM) => {
  const { id } = await startPulse(await server.member(), spot);
  const listed = await nearbyOf(viewer, neighbour);
  expect(listed.find(pulse => pulse.id === id)).toMatchObject({ distanceM });
});

it('tests range on the unrounded distance', async () => {
  const spot = lonelySpot();
  await startAll([spot]);
  expect(await nearbyOf(viewer, north(spot, 499.99))).toMatchObject([{ distanceM: 500 }]);
  expect(await nearbyOf(viewer, north(spot, 500.01))).toEqual([]);
});

it('follows starts, joins and messages at once, ordering by activity within a distance', async () => {
  const spot = lonelySpot();
  const ana = await server.member();
  expect(await nearbyOf(viewer, spot)).toEqual([]);
  await startPulse(ana, { ...north(spot, 90), title: 'Nearer, but quiet' });
  const busy = await startPulse(ana, { ...north(spot, 110), title: 'Busy' });
  const far = await startPulse(ana, { ...north(spot, 200), title: 'Far' });
  await joinPulse(viewer, busy.id, spot);
  for (const { id } of [busy, far]) {
    server.clock.advance(1000);
    await ana.socket.say(id, 'Hello');
  }

  const cached = await nearbyOf(viewer, spot);
  expect(cached).toMatchObject([
    { title: 'Busy', distanceM: 100, participantCount: 2 },
    { title: 'Nearer, but quiet', distanceM: 100, participantCount: 1 },
    { title: 'Far', distanceM: 200 },
  ]);
  server.clock.advance(EXPIRES_MS + 1);
  expect(await nearbyOf(viewer, spot)).toEqual(cached);
});

describe('in a crowd of pulses', () => {
  const spot = lonelySpot();
  const titles = [
    'Café Zoë’s queue',
    '100% <b>free</b>',
    'a_b {{name}} $t(x)',
    'שלום world',
    '🌮 here',
  ];
  let crowd: Pulse[];
  beforeAll(async () => {
    const stages = Array.from({ length: 55 }, (_, index) => north(spot, index * 5));
    crowd = await startAll([
      ...stages.map(place => ({ ...place, title: 'Main stage' })),
      ...titles.map(title => ({ ...north(spot, 450), title })),
    ]);
  });

  it('pages by 50, with each pulse once and in order', async () => {
    const first = await viewer.call(pulseEndpoints.nearby, { query: spot });
    expect(first.items).toHaveLength(50);

    const all = await nearbyOf(viewer, spot);
    expect(all.map(pulse => pulse.id).sort()).toEqual(crowd.map(pulse => pulse.id).sort());
    const distances = all.map(pulse => pulse.distanceM);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });

  it.each([
    [" QUEUE  zoe's cafe", titles[0]],
    ['%', titles[1]],
    ['<b>', titles[1]],
    ['_', titles[2]],
    ['{{name}}', titles[2]],
    ['$t(x)', titles[2]],
    ['שלום', titles[3]],
    ['🌮', titles[4]],
  ])('finds "%s" beyond the first page, literally', async (q, title) => {
    expect(await nearbyOf(viewer, { ...spot, q })).toMatchObject([{ title }]);
  });
});

it.each([{ lat: 91 }, { lat: '' }, { lng: 'east' }, { lng: undefined }, { cursor: 'x' }])(
  'refuses a search with %o',
  async wrong => {
    const query = { lat: 0, lng: 0, ...wrong };
    expect((await viewer.request(pulseEndpoints.nearby, { query })).status).toBe(400);
  }
);

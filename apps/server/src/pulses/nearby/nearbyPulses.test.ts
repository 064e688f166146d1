import { randomUUID } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '@hereabouts/contracts';
import { describe, expect, it } from 'vitest';
import { MovableClock } from '../../../../../dev/server/movableClock';
import { LocalBus } from '../../bus/bus';
import { createLogger } from '../../platform/log';
import type { PulseFacts } from '../pulseFacts';
import { cellOf } from './grid';
import { EXPIRES_MS } from './cellCache';
import { NearbyPulses } from './nearbyPulses';

const START = Date.parse('2030-06-01T12:00:00Z');
const HERE = { lat: 51.5, lng: -0.12 };
const ELSEWHERE = { lat: 35.68, lng: 139.69 };

function pulse(title: string, spot = HERE): PulseFacts {
  return {
    ...spot,
    id: randomUUID(),
    cell: cellOf(spot, 500),
    title,
    description: null,
    radiusM: 500,
    lifetimeH: 1,
    participantCount: 1,
    activityLog: null,
    createdAt: START,
    expiresAt: START + HOUR_MS,
    lastActivityAt: START,
    endedAt: null,
    fadesWhenQuiet: true,
  };
}

/** The cache over rows whose reading the test can hold up, which a real database won't allow. */
function setUp(rows: PulseFacts[], capacity?: number) {
  const clock = new MovableClock({ now: () => START });
  const bus = new LocalBus();
  const source = { reads: 0, gate: Promise.resolve() };
  const readCells = async (cells: number[]) => {
    source.reads++;
    const snapshot = structuredClone(rows.filter(row => cells.includes(row.cell)));
    await source.gate;
    return snapshot;
  };
  const nearby = new NearbyPulses({ bus, clock, log: createLogger('silent') }, readCells, capacity);
  const titles = async (position = HERE) =>
    (await nearby.find(position)).items.map(item => item.title).sort();
  const holdReads = () => {
    let release!: () => void;
    source.gate = new Promise(resolve => (release = resolve));
    return release;
  };
  return { nearby, clock, bus, source, titles, holdReads };
}

describe('the nearby cache', () => {
  it('reads once for a crowd that asks at once, and not again after', async () => {
    const { source, titles } = setUp([pulse('Tacos')]);
    expect(await Promise.all([titles(), titles()])).toEqual([['Tacos'], ['Tacos']]);
    await titles();
    expect(source.reads).toBe(1);
  });

  it('loses nothing that is announced during a read, and lists nothing twice', async () => {
    const [ended, joined, started] = [pulse('Ended'), pulse('Joined'), pulse('Started')];
    const { nearby, titles, holdReads } = setUp([ended, joined]);
    const release = holdReads();
    const waiting = titles();
    nearby.announce([
      { started },
      { started: { ...joined } },
      { changed: { ...ended, endedAt: START } },
      { changed: { ...joined, participantCount: 2 } },
    ]);
    release();

    expect(await waiting).toEqual(['Joined', 'Started']);
    const { items } = await nearby.find({ ...HERE, q: 'joined' });
    expect(items).toMatchObject([{ participantCount: 2 }]);
  });

  it('is not set back by news that comes out of order', async () => {
    const row = pulse('Tacos');
    const { nearby } = setUp([row]);
    await nearby.find(HERE);
    nearby.announce([{ changed: { ...row, expiresAt: START + 2 * HOUR_MS } }, { changed: row }]);
    expect((await nearby.find(HERE)).items[0]?.expiresAt).toBe('2030-06-01T14:00:00.000Z');
  });

  it('starts afresh after a gap in the bus, also during a read', async () => {
    const rows = [pulse('Old')];
    const { bus, titles, holdReads } = setUp(rows);
    await titles(ELSEWHERE);
    const release = holdReads();
    const waiting = titles();
    rows.push(pulse('Unheard'), pulse('Unheard too', ELSEWHERE));
    bus.reportGap();
    release();
    await waiting;

    expect(await titles()).toEqual(['Old', 'Unheard']);
    expect(await titles(ELSEWHERE)).toEqual(['Unheard too']);
  });

  it('trusts nothing past its expiry', async () => {
    const rows: PulseFacts[] = [];
    const { clock, titles } = setUp(rows);
    await titles();
    rows.push(pulse('Unheard'));
    clock.advance(EXPIRES_MS + 1);
    expect(await titles()).toEqual(['Unheard']);
  });

  it('renews a busy cell without making anyone wait, and goes on patching it', async () => {
    const row = pulse('Tacos');
    const { nearby, clock, source, titles, holdReads } = setUp([row]);
    await titles();
    clock.advance(EXPIRES_MS - 5 * SECOND_MS);
    const release = holdReads();
    expect(await titles()).toEqual(['Tacos']);
    release();
    await titles();

    clock.advance(10 * SECOND_MS);
    nearby.announce([{ changed: { ...row, endedAt: clock.now() } }]);
    expect(await titles()).toEqual([]);
    expect(source.reads).toBe(2);
  });

  it('forgets the least used cells when full, and still answers', async () => {
    const crowd = (spot: typeof HERE) => Array.from({ length: 20 }, () => pulse('One', spot));
    const { source, titles } = setUp([...crowd(HERE), ...crowd(ELSEWHERE)], 35);
    for (const spot of [HERE, ELSEWHERE, HERE]) expect(await titles(spot)).toHaveLength(20);
    expect(source.reads).toBe(3);
  });

  it('tries again after a read that failed', async () => {
    const { source, titles } = setUp([pulse('Tacos')]);
    source.gate = Promise.reject(new Error('Connection lost'));
    await expect(titles()).rejects.toThrow('Connection lost');
    source.gate = Promise.resolve();
    expect(await titles()).toEqual(['Tacos']);
  });
});

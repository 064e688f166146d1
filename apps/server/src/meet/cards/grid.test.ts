import { haversineM, limits, type Position } from '@hereabouts/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { walk, type Offset } from '../../../../../dev/town/places';
import { cellsAround, meetCellOf } from './grid';

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map(value => value / 1e5);
const longitudes = fc.oneof(between(-180, 180), between(179.5, 180));
const positions = fc.record({ lat: between(-89, 89), lng: longitudes });
const runs = { seed: 5, numRuns: 2000 };

function step(from: Position, offset: Offset) {
  const { lat, lng } = walk(offset, from);
  return { lat, lng: ((lng + 540) % 360) - 180 };
}

test('everyone within 500 m is in a neighbouring cell, and nobody beyond 2 km', () => {
  const near = fc.record({ northM: between(-500, 500), eastM: between(-500, 500) });
  const far = fc.record({ northM: between(-2500, 2500), eastM: between(-2500, 2500) });
  fc.assert(
    fc.property(positions, fc.oneof(near, far), (here, offset) => {
      const there = step(here, offset);
      const matched = cellsAround(meetCellOf(here)).includes(meetCellOf(there));
      return matched ? haversineM(here, there) < 2000 : haversineM(here, there) >= 500;
    }),
    runs
  );
});

test('being neighbours is mutual, up to the poles', () => {
  const latitudes = fc.oneof(between(-90, 90), fc.constantFrom(90, -90, 89.995, -89.99));
  fc.assert(
    fc.property(fc.record({ lat: latitudes, lng: longitudes }), here => {
      const cell = meetCellOf(here);
      const around = cellsAround(cell);
      return (
        cell < 2 ** 32 &&
        around.includes(cell) &&
        around.every(other => cellsAround(other).includes(cell))
      );
    }),
    runs
  );
});

test.each(['northM', 'eastM'] as const)('no cell is under 500 m across in %s', direction => {
  fc.assert(
    fc.property(positions, here => {
      const metres = Array.from({ length: 1201 }, (_, index) => index - 600).filter(
        distance => meetCellOf(step(here, { [direction]: distance })) === meetCellOf(here)
      );
      expect(metres.length).toBeGreaterThanOrEqual(limits.meet.cellM);
    }),
    { ...runs, numRuns: 100 }
  );
});

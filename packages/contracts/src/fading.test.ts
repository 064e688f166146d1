import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { afterActivity, fadesAt, isAlive, lifeStage, lifetimeAt, type LifeFacts } from './fading';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './limits';

function pulseOf(hours: number): LifeFacts {
  return {
    createdAt: 0,
    expiresAt: hours * HOUR_MS,
    lastActivityAt: 0,
    endedAt: null,
    fadesWhenQuiet: true,
  };
}

describe('the fading rule', () => {
  it('expires a millisecond after the lifetime', () => {
    expect(isAlive(pulseOf(1), HOUR_MS)).toBe(true);
    expect(lifetimeAt(pulseOf(1), HOUR_MS + 1)).toMatchObject({ state: 'faded', cause: 'expiry' });
  });

  it('fades on the stroke of two quiet hours', () => {
    expect(isAlive(pulseOf(12), 2 * HOUR_MS - 1)).toBe(true);
    expect(lifetimeAt(pulseOf(12), 2 * HOUR_MS)).toMatchObject({ state: 'faded', cause: 'quiet' });
  });

  it('lets a meet chat be quiet all day', () => {
    expect(isAlive({ ...pulseOf(24), fadesWhenQuiet: false }, DAY_MS)).toBe(true);
  });

  it('stays ended, also for a process whose clock is behind', () => {
    const ended = { ...pulseOf(1), endedAt: 500 };
    expect(lifetimeAt(ended, 499)).toMatchObject({ state: 'ended', cause: 'ended' });
  });

  it('never shortens a life with a message, nor lets it pass a day', () => {
    const gaps = fc.array(fc.nat(40 * MINUTE_MS), { maxLength: 120, size: 'max' });
    fc.assert(
      fc.property(fc.constantFrom(1, 3, 6, 12), gaps, (hours, schedule) => {
        let life = pulseOf(hours);
        let now = 0;
        for (const gap of schedule) {
          now += gap;
          if (!isAlive(life, now)) break;
          const next = afterActivity(life, now);
          expect(fadesAt(next)).toBeGreaterThanOrEqual(fadesAt(life));
          expect(fadesAt(next)).toBeLessThanOrEqual(Math.min(DAY_MS, now + 2 * HOUR_MS));
          life = next;
        }
      }),
      { seed: 1 }
    );
  });
});

it('changes stage at 30 minutes, under 5 and at zero', () => {
  const left = [30 * MINUTE_MS + 1, 30 * MINUTE_MS, 5 * MINUTE_MS, 5 * MINUTE_MS - 1, 1, 0];
  expect(left.map(lifeStage).join(' ')).toBe(
    'lively goingQuiet goingQuiet lastMinutes lastMinutes faded'
  );
});

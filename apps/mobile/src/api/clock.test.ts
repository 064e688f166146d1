import { HOUR_MS } from '@hereabouts/contracts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createClock, systemTimers } from './clock';

const iso = (ms: number) => new Date(ms).toISOString();

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([2 * HOUR_MS, -2 * HOUR_MS])('a phone that is %i ms off learns the time', offset => {
  const clock = createClock(systemTimers);
  const onJump = vi.fn();
  clock.onJump(onJump);

  clock.expectReading()(iso(Date.now() + offset));

  expect(clock.now()).toBe(Date.now() + offset);
  expect(onJump).toHaveBeenCalledExactlyOnceWith(offset);
});

test('a slow answer does not move a clock that is right', () => {
  const clock = createClock(systemTimers, HOUR_MS);
  const answer = clock.expectReading();
  vi.advanceTimersByTime(2000);
  const reading = iso(Date.now() + HOUR_MS);
  vi.advanceTimersByTime(9000);

  answer(reading);

  expect(clock.now()).toBe(Date.now() + HOUR_MS);
});

test('an answer without a time changes nothing', () => {
  const clock = createClock(systemTimers, 500);
  clock.expectReading()('undefined');
  expect(clock.now()).toBe(Date.now() + 500);
});

import { HOUR_MS } from '@hereabouts/contracts';
import { afterEach, expect, test, vi } from 'vitest';
import { createClock, systemTimers } from '../../api/clock';
import { createTicker } from './ticker';

afterEach(() => void vi.useRealTimers());

test('one timer ticks on each of the server’s seconds and at a jump, while anyone listens', () => {
  vi.useFakeTimers({ now: 0 });
  const clock = createClock(systemTimers, 400);
  const ticker = createTicker(clock);
  const ticks: number[] = [];
  const stops = [ticker.subscribe(() => ticks.push(clock.now())), ticker.subscribe(() => {})];
  expect(vi.getTimerCount()).toBe(1);

  vi.advanceTimersByTime(1700);
  clock.expectReading()(new Date(HOUR_MS).toISOString());
  expect(ticks).toEqual([1000, 2000, HOUR_MS]);

  for (const stop of stops) stop();
  vi.advanceTimersByTime(1000);
  expect(vi.getTimerCount()).toBe(0);
});

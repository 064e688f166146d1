import { expect, onTestFinished, test, vi } from 'vitest';
import { stopOnceStarted } from './stopOnceStarted';

test('a stop waits for a watch that is still starting, and for no other', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const [early, late] = [vi.fn(), vi.fn()];
  stopOnceStarted(early)();
  const stopLate = stopOnceStarted(late);
  expect(early).not.toHaveBeenCalled();

  vi.runAllTimers();
  expect(early).toHaveBeenCalledOnce();
  expect(late).not.toHaveBeenCalled();
  stopLate();
  expect(late).toHaveBeenCalledOnce();
});

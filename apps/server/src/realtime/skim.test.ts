import { limits } from '@hereabouts/contracts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Skim } from './skim';

test('digests come at a steady pace while the talk lasts, and after a lull a message is not held', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const digested = [];
  const skim = new Skim(({ message }) => digested.push(message.seq));
  const say = seq => skim.admits(JSON.stringify({ message: { seq } }), { seq, isUnread: true });
  const wait = () => vi.advanceTimersByTime(limits.skimming.digestMs);

  expect([1, 2, 3].map(say)).toEqual([true, false, false]);
  wait();
  expect(say(4)).toBe(false);
  wait();
  wait();
  expect(say(5)).toBe(true);
  wait();
  expect(digested).toEqual([3, 4]);
  expect(vi.getTimerCount()).toBe(0);
});

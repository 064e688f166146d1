import { once } from 'node:events';
import pLimit from 'p-limit';
import { Turns } from '../../platform/turns';

/** Past this many waiting calls for each running one, waiting would only end in a timeout. */
const QUEUE_PER_SLOT = 16;

/** Runs a member's call when its turn comes. Rejects as soon as `signal` aborts, even before that. */
export type Lane = <Result>(
  userId: string,
  signal: AbortSignal,
  call: () => Promise<Result>
) => Promise<Result>;

/**
 * Shares out the model's slots. A member has two calls in a lane at most, and the rest wait behind
 * those, so nobody can fill it. Summaries have their own lane, which leaves a slot to quick calls.
 */
export function createLanes(slotCount: number): Record<'quick' | 'summaries', Lane> {
  const slots = pLimit(slotCount);

  function lane(width: number): Lane {
    const places = pLimit(width);
    const members = new Turns();
    return (userId, signal, call) => {
      signal.throwIfAborted();
      const answered = members.take(userId, () => {
        if (places.pendingCount >= slotCount * QUEUE_PER_SLOT) {
          throw new Error("The model's queue is full");
        }
        return places(() => slots(call));
      });
      const aborted = once(signal, 'abort').then(() => Promise.reject(signal.reason as Error));
      return Promise.race([answered, aborted]);
    };
  }

  return { quick: lane(slotCount), summaries: lane(Math.max(slotCount - 1, 1)) };
}

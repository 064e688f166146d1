import { SECOND_MS } from '@hereabouts/contracts';
import type { Cancel, Clock } from '../../api/clock';
import type { Unsubscribe } from '../../native/device';

/** One timer for every countdown on screen, so that they all change in the same frame. */
export interface Ticker {
  subscribe: (listener: () => void) => Unsubscribe;
  /** Ticks now: after time passed in which no timer ran. */
  tick: () => void;
}

export function createTicker(clock: Clock): Ticker {
  const listeners = new Set<() => void>();
  let cancel: Cancel | undefined;

  function schedule(): void {
    cancel?.();
    if (listeners.size > 0) cancel = clock.after(SECOND_MS - (clock.now() % SECOND_MS), tick);
  }

  function tick(): void {
    for (const listener of listeners) listener();
    schedule();
  }

  clock.onJump(tick);
  return {
    tick,
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) schedule();
      return () => void listeners.delete(listener);
    },
  };
}

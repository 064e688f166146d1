import { limits, SECOND_MS } from '@hereabouts/contracts';
import type { Cancel, Clock } from '../../api/clock';
import type { Unsubscribe } from '../../native/device';

/** One timer for every countdown on screen, so that they all change in the same frame. */
export interface Ticker {
  subscribe: (listener: () => void) => Unsubscribe;
  /** Ticks now: after time passed in which no timer ran. */
  tick: () => void;
  /** At rest, ticks are minutes apart. */
  setResting: (resting: boolean) => void;
}

export function createTicker(clock: Clock): Ticker {
  const listeners = new Set<() => void>();
  let cancel: Cancel | undefined;
  let periodMs: number = SECOND_MS;

  function schedule(): void {
    cancel?.();
    if (listeners.size > 0) cancel = clock.after(periodMs - (clock.now() % periodMs), tick);
  }

  function tick(): void {
    for (const listener of listeners) listener();
    schedule();
  }

  clock.onJump(tick);
  return {
    tick,
    setResting(resting) {
      periodMs = resting ? limits.transport.restingMs : SECOND_MS;
      schedule();
    },
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) schedule();
      return () => void listeners.delete(listener);
    },
  };
}

import { SECOND_MS } from '@hereabouts/contracts';
import type { Unsubscribe } from '../native/device';
import { createSignal } from './signal';

export type Cancel = () => void;

export interface Timers {
  /** Epoch milliseconds. */
  now: () => number;
  after: (ms: number, callback: () => void) => Cancel;
}

export const systemTimers: Timers = {
  now: () => Date.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

/** The server's time, however wrong the phone's own clock is. */
export interface Clock extends Timers {
  /** Call it on asking the server, and call its result with the ISO time in the answer. */
  expectReading: () => (serverTime: string) => void;
  /** Tells the new offset from the phone's clock, whenever a correction is large enough to see. */
  onJump: (listener: (offsetMs: number) => void) => Unsubscribe;
}

export function createClock(timers: Timers, initialOffsetMs = 0): Clock {
  const jumped = createSignal<number>();
  let offsetMs = initialOffsetMs;

  // The server read its clock between the question and the answer. Moving only as far as that
  // proves keeps a slow answer from shaking countdowns.
  function correct(serverTime: number, askedAt: number): void {
    if (Number.isNaN(serverTime)) return;
    const previous = offsetMs;
    offsetMs = Math.max(Math.min(offsetMs, serverTime - askedAt), serverTime - timers.now());
    if (Math.abs(offsetMs - previous) >= SECOND_MS) jumped.emit(offsetMs);
  }

  return {
    now: () => timers.now() + offsetMs,
    after: timers.after,
    onJump: jumped.subscribe,
    expectReading() {
      const askedAt = timers.now();
      return serverTime => correct(Date.parse(serverTime), askedAt);
    },
  };
}

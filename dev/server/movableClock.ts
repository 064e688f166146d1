import { systemClock, type Clock } from '../../apps/server/src/platform/clock';

/** Another clock, shifted. On a `base` that stands still, time passes only by `advance`. */
export class MovableClock implements Clock {
  offsetMs = 0;

  constructor(private readonly base: Clock = systemClock) {}

  now(): number {
    return this.base.now() + this.offsetMs;
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }
}

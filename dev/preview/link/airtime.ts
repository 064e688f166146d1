import { setTimeout as sleep } from 'node:timers/promises';
import type { Signal } from './conditions';

/** One direction of a radio link, whose bandwidth all of a phone's connections share. */
export class Airtime {
  private freeAt = 0;

  /** Resolves when that many bytes, sent now, would have arrived. */
  async carry(bytes: number, signal: Signal | null): Promise<void> {
    if (!signal) return;
    const now = performance.now();
    this.freeAt = Math.max(this.freeAt, now) + (bytes * 8) / signal.kbitPerSecond;
    await sleep(this.freeAt - now + signal.roundTripMs / 2);
  }
}

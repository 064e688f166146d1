import { performance } from 'node:perf_hooks';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

// A crowd costs one system call per socket, however much each is sent. So writes are gathered, and
// after a long flush other work goes first: under load, flushes get fuller instead of more frequent.

const LONG_FLUSH_MS = 2;
const REST_PER_FLUSH = 4;
const MAX_REST_MS = 1000;
const LOOK_EVERY_MS = 3;
/** Below this share of the event loop, nothing else is waiting. */
const BUSY = 0.5;

let corked: Duplex[] = [];
let resting = false;

/** What is written to `stream` from now on leaves with the next flush. */
export function corkUntilFlush(stream: Duplex): void {
  stream.cork();
  if (corked.push(stream) === 1 && !resting) process.nextTick(flush);
}

function flush(): void {
  const streams = corked;
  corked = [];
  const start = performance.now();
  for (const stream of streams) stream.uncork();
  const costMs = performance.now() - start;
  if (costMs >= LONG_FLUSH_MS) void restWhileBusy(Math.min(costMs * REST_PER_FLUSH, MAX_REST_MS));
}

async function restWhileBusy(maxMs: number): Promise<void> {
  resting = true;
  const until = performance.now() + maxMs;
  while (performance.now() < until) {
    const before = performance.eventLoopUtilization();
    await sleep(LOOK_EVERY_MS);
    if (performance.eventLoopUtilization(before).utilization < BUSY) break;
  }
  resting = false;
  flush();
}

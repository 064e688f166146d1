import { performance } from 'node:perf_hooks';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

// A crowd costs one system call per socket, however much each is sent. So writes are gathered, and
// after a long flush other work goes first: under load, flushes get fuller instead of more frequent.

const LONG_FLUSH_MS = 2;
const REST_PER_FLUSH = 4;
const MAX_REST_MS = 1000;
const LOOK_EVERY_MS = 3;
/** Below this share of the event loop, the process has time to spare. */
const BUSY = 0.5;

const MAX_HOLD_MS = 140;
/** With this much for each socket, waiting for more would save little. */
const FULL_BYTES = 2048;

let corked: Duplex[] = [];
let resting = false;

/** Corked, but not yet due for a flush. */
const held = new Set<Duplex>();
let heldBytes = 0;
let holding = false;
let lastRelease = performance.eventLoopUtilization();

/** What is written to `stream` from now on leaves with the next flush. */
export function corkUntilFlush(stream: Duplex): void {
  if (stream.writableCorked === 0) stream.cork();
  else if (!held.delete(stream)) return;
  addToFlush(stream);
}

/**
 * As `corkUntilFlush`, for `bytes` that a whole crowd gets. On a busy process they wait a little for
 * the crowd's next events, unless something more urgent is written to `stream`.
 */
export function corkForCrowd(stream: Duplex, bytes: number): void {
  if (stream.writableCorked === 0) {
    stream.cork();
    held.add(stream);
  }
  heldBytes += bytes;
  if (heldBytes >= held.size * FULL_BYTES) release();
  else if (!holding) void holdWhileBusy();
}

async function holdWhileBusy(): Promise<void> {
  holding = true;
  const until = performance.now() + MAX_HOLD_MS;
  // The rest of the crowd is written to first.
  await Promise.resolve();
  while (held.size > 0) {
    const { active, idle } = performance.eventLoopUtilization(lastRelease);
    // By then, if nothing else happens, the process has not been busy since the last release.
    const waitMs = Math.min(active / BUSY - active - idle, until - performance.now());
    if (waitMs < 1) release();
    else await sleep(waitMs);
  }
  holding = false;
}

function release(): void {
  if (held.size > 0) lastRelease = performance.eventLoopUtilization();
  for (const stream of held) addToFlush(stream);
  held.clear();
  heldBytes = 0;
}

function addToFlush(stream: Duplex): void {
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

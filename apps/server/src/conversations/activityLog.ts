import { barsAt, limits, type RecentActivity } from '@hereabouts/contracts';

const { busyMs, busyMessages, busyPeople } = limits.activity;

/**
 * Just enough of a pulse's latest messages to draw its chart and tell whether it is busy. It is
 * kept as JSON on the row that a send writes anyway, so that the nearby list reads no messages.
 */
interface ActivityLog {
  bars: number[];
  /** When the latest messages were written, newest first. */
  times: number[];
  /** Who wrote last, newest first. Counting accounts would hint that two personas are one. */
  writers: [personId: string, at: number][];
}

export function logMessage(stored: string | null, personId: string, at: number): string {
  const log: ActivityLog = stored ? JSON.parse(stored) : { bars: [], times: [], writers: [] };
  const bars = barsAt(log.bars, log.times[0] ?? at, at);
  bars.push((bars.pop() ?? 0) + 1);
  const stillCounts = (time: number): boolean => time + busyMs > at;
  const others = log.writers.filter(([id, time]) => id !== personId && stillCounts(time));
  return JSON.stringify({
    bars,
    times: [at, ...log.times.filter(stillCounts)].slice(0, busyMessages),
    writers: [[personId, at], ...others.slice(0, busyPeople - 1)],
  } satisfies ActivityLog);
}

/** Null until the first message. It leaves the writers behind. */
export function recentActivityOf(stored: string | null): RecentActivity | null {
  if (!stored) return null;
  const { bars, times, writers }: ActivityLog = JSON.parse(stored);
  const enoughMessagesSince = times[busyMessages - 1];
  const enoughPeopleSince = writers[busyPeople - 1]?.[1];
  if (!enoughMessagesSince || !enoughPeopleSince) return { bars };
  const busyUntil = new Date(Math.min(enoughMessagesSince, enoughPeopleSince) + busyMs);
  return { bars, busyUntil: busyUntil.toISOString() };
}

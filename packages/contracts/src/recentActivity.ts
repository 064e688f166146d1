import { z } from 'zod';
import { timeSchema } from './common';
import { limits } from './limits';

const { barMs, bars: BARS } = limits.activity;

/** Nothing in it depends on when it is read, so it changes only with a new message. */
export const recentActivitySchema = z
  .object({
    /** Messages in each quarter of an hour on the clock, ending with that of `lastActivityAt`. */
    bars: z.array(z.int()),
    /** Without further messages, it counts as busy until then. */
    busyUntil: timeSchema.optional(),
  })
  .meta({ id: 'RecentActivity' });
export type RecentActivity = z.infer<typeof recentActivitySchema>;

/** Moves bars that end at `endedAt` on to `now`. Those over two hours old fall off. */
export function barsAt(bars: number[], endedAt: number, now: number): number[] {
  const passed = Math.floor(now / barMs) - Math.floor(endedAt / barMs);
  const silence = new Array<number>(Math.max(Math.min(passed, BARS), 0)).fill(0);
  return bars.concat(silence).slice(-BARS);
}

export const NEARBY_FILTERS = ['busy', 'new', 'joined'] as const;
export type NearbyFilter = (typeof NEARBY_FILTERS)[number];

export function isBusy(activity: RecentActivity | null, now: number): boolean {
  return activity?.busyUntil !== undefined && now < Date.parse(activity.busyUntil);
}

export function passesFilter(
  filter: NearbyFilter,
  { activity, joined }: { activity: RecentActivity | null; joined: boolean },
  now: number
): boolean {
  switch (filter) {
    case 'busy':
      return isBusy(activity, now);
    case 'new':
      return activity === null;
    case 'joined':
      return joined;
  }
}

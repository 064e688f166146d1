import { MINUTE_MS } from '@hereabouts/contracts';
import { formatDay, formatTime } from '../../core/text/time';
import { t } from '../../i18n';

export const STEP_MS = 15 * MINUTE_MS;
const ROUNDING_MS = 5 * MINUTE_MS;

/** A time that people would say: 21:45 rather than 21:43. */
export function roundTime(time: number): number {
  return Math.round(time / ROUNDING_MS) * ROUNDING_MS;
}

/** "Today at 21:45". */
export function formatPlanTime(at: string | number, now: number): string {
  return t('meet:plan.when', { day: formatDay(at, now), time: formatTime(at) });
}

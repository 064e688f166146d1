import { MINUTE_MS } from '@hereabouts/contracts';
import { formatDayAndTime, isSameDay } from '../../core/text/time';
import { t } from '../../i18n';

export const STEP_MS = 15 * MINUTE_MS;
const ROUNDING_MS = 5 * MINUTE_MS;

/** A time that people would say: 21:45 rather than 21:43. */
export function roundTime(time: number): number {
  return Math.round(time / ROUNDING_MS) * ROUNDING_MS;
}

/** "Today at 21:45" or "09:15 tomorrow": a plan always names its day. */
export function formatPlanTime(at: string | number, now: number): string {
  const time = formatDayAndTime(at, now);
  return isSameDay(at, now) ? t('meet:plan.today', { time }) : time;
}

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import { DateTime, Duration, Settings } from 'luxon';
import { t } from '../../i18n';
import type { Device } from '../../native/device';

/** An ISO 8601 time, or epoch milliseconds. */
type Moment = string | number;

let timeFormat: Intl.DateTimeFormatOptions = DateTime.TIME_SIMPLE;

/** `Intl` goes by the locale alone, and a formatter keeps the time zone that it was made in. */
export function adoptTimeSettings(device: Pick<Device, 'uses24HourClock'>): void {
  // Not `hour12`, with which Hermes writes "24:05" or "0:05 pm".
  timeFormat = { ...DateTime.TIME_SIMPLE, hourCycle: device.uses24HourClock() ? 'h23' : 'h12' };
  Settings.resetCaches();
}

function local(moment: Moment): DateTime {
  return DateTime.fromMillis(typeof moment === 'string' ? Date.parse(moment) : moment);
}

function calendarDaysAgo(moment: Moment, now: number): number {
  return Math.round(local(now).startOf('day').diff(local(moment).startOf('day'), 'days').days);
}

export function isSameDay(first: Moment, second: Moment): boolean {
  return local(first).toISODate() === local(second).toISODate();
}

/** "21:04", or "9:04 PM" on a phone set to 12 hours. Only for where the day is shown already. */
export function formatTime(moment: Moment): string {
  return local(moment).toLocaleString(timeFormat);
}

/** "Today", "Yesterday", "Tomorrow", a weekday within the past week, else the date. */
export function formatDay(moment: Moment, now: number): string {
  const daysAgo = calendarDaysAgo(moment, now);
  if (daysAgo === 0) return t('time.today');
  if (daysAgo === 1) return t('time.yesterday');
  if (daysAgo === -1) return t('time.tomorrow');
  const date = local(moment);
  if (daysAgo > 0 && daysAgo < 7) return date.toLocaleString({ weekday: 'long' });
  const year = date.hasSame(local(now), 'year') ? undefined : 'numeric';
  return date.toLocaleString({ day: 'numeric', month: 'short', year });
}

/** The time for today, else the day, as on a row in a list. */
export function formatTimeOrDay(moment: Moment, now: number): string {
  return isSameDay(moment, now) ? formatTime(moment) : formatDay(moment, now);
}

/**
 * "21:40" for today, else "09:15 tomorrow" or "09:15 on 12 Jan". The time comes first, so that it
 * reads well after "at", "until" and "since".
 */
export function formatDayAndTime(moment: Moment, now: number): string {
  const time = formatTime(moment);
  const daysAgo = calendarDaysAgo(moment, now);
  if (daysAgo === 0) return time;
  if (daysAgo === 1) return t('time.timeYesterday', { time });
  if (daysAgo === -1) return t('time.timeTomorrow', { time });
  return t('time.timeOnDay', { time, day: formatDay(moment, now) });
}

/** "09:15 on Tuesday 12 January", for words that leave the app and may be read on any day. */
export function formatDateAndTime(moment: Moment): string {
  const day = local(moment).toLocaleString({ weekday: 'long', day: 'numeric', month: 'long' });
  return t('time.timeOnDay', { time: formatTime(moment), day });
}

/** "45 s", "18 min", "1 h 54 min", "14 h" or "3 days". Time left never reads as none. */
export function formatDuration(ms: number): string {
  const seconds = Math.max(Math.ceil(ms / SECOND_MS), 0);
  if (seconds < 60) return t('time.seconds', { seconds });
  const total = Math.round(ms / MINUTE_MS);
  if (total < 60) return t('time.minutes', { minutes: total });
  const hours = Math.round(ms / HOUR_MS);
  if (hours >= 48) return t('time.days', { days: Math.round(hours / 24) });
  if (total >= 10 * 60 || total % 60 === 0) return t('time.hours', { hours });
  return t('time.hoursAndMinutes', { hours: Math.floor(total / 60), minutes: total % 60 });
}

/** "0:59", "9:41" or "1:02:03", as on a stopwatch. A started second counts. */
export function formatCountdown(ms: number): string {
  const duration = Duration.fromObject({ seconds: Math.max(Math.ceil(ms / SECOND_MS), 0) });
  return duration.toFormat(duration.toMillis() < HOUR_MS ? 'm:ss' : 'h:mm:ss');
}

/** "just now" or "12 min ago". */
export function formatAgo(moment: Moment, now: number): string {
  const age = now - local(moment).toMillis();
  return age < MINUTE_MS ? t('time.justNow') : t('time.ago', { duration: formatDuration(age) });
}

/** In full, with its year. */
export function formatDate(moment: Moment): string {
  return local(moment).toLocaleString(DateTime.DATE_FULL);
}

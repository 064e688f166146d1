import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { Settings } from 'luxon';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import {
  adoptTimeSettings,
  formatTime,
  formatAgo,
  formatCountdown,
  formatDateAndTime,
  formatDayAndTime,
  formatDuration,
  formatTimeOrDay,
} from './time';

// Just after midnight on the Monday after the clocks went forward.
const now = Date.parse('2027-03-29T00:10:00+01:00');
const phone = { uses24HourClock: () => true };

beforeAll(() => {
  const { defaultZone, defaultLocale } = Settings;
  Object.assign(Settings, { defaultZone: 'Europe/London', defaultLocale: 'en-GB' });
  return () => void Object.assign(Settings, { defaultZone, defaultLocale });
});

test.each([
  ['2027-03-28T23:05:00Z', /^0?0:05$/],
  ['2027-03-28T22:55:00Z', /^Yesterday$/],
  ['2027-03-27T23:55:00Z', /^Saturday$/],
  ['2027-03-22T12:00:00Z', /^22 Mar$/],
  ['2026-12-31T12:00:00Z', /^31 Dec 2026$/],
])('the label for %s goes by local calendar days', (moment, label) => {
  expect(formatTimeOrDay(moment, now)).toMatch(label);
});

test('a time on another day names the day', () => {
  expect(formatDayAndTime(now + 20 * HOUR_MS, now)).toBe('20:10');
  expect(formatDayAndTime(now + 35 * HOUR_MS, now)).toBe('11:10 tomorrow');
  expect(formatDayAndTime(now - 15 * MINUTE_MS, now)).toBe('23:55 yesterday');
  expect(formatDayAndTime(now - 25 * HOUR_MS, now)).toBe('22:10 on Saturday');
  expect(formatDayAndTime(now + 59 * HOUR_MS, now)).toBe('11:10 on 31 Mar');
});

test('a time that leaves the app names its date', () => {
  expect(formatDateAndTime(now + 35 * HOUR_MS)).toMatch(/^11:10 on Tuesday,? 30 March$/);
});

test.each([
  [-5, '0 s', '0:00'],
  [1, '1 s', '0:01'],
  [59_500, '1 min', '1:00'],
  [10 * MINUTE_MS, '10 min', '10:00'],
  [HOUR_MS - 1, '1 h', '1:00:00'],
  [114 * MINUTE_MS, '1 h 54 min', '1:54:00'],
  [14.2 * HOUR_MS, '14 h', '14:12:00'],
  [3 * DAY_MS, '3 days', '72:00:00'],
])('%i ms reads as %s and %s', (ms, words, countdown) => {
  expect([formatDuration(ms), formatCountdown(ms)]).toEqual([words, countdown]);
});

test.each([
  ['en-US', true, /^00:10$/],
  ['en-GB', false, /^12:10\sam$/],
])("in %s, times follow the phone's 24-hour switch", (locale, switchedOn, time) => {
  onTestFinished(() => {
    Settings.defaultLocale = 'en-GB';
    adoptTimeSettings(phone);
  });
  Settings.defaultLocale = locale;
  adoptTimeSettings({ uses24HourClock: () => switchedOn });
  expect(formatTime(now)).toMatch(time);
});

test('times follow the phone into another time zone', () => {
  onTestFinished(() => {
    Settings.defaultZone = 'Europe/London';
    vi.unstubAllEnvs();
  });
  Settings.defaultZone = 'system';
  const times = ['Europe/London', 'Asia/Tokyo'].map(zone => {
    vi.stubEnv('TZ', zone);
    adoptTimeSettings(phone);
    return formatTime(now + 12 * HOUR_MS);
  });
  expect(times).toEqual(['12:10', '20:10']);
});

test('an age is never negative', () => {
  expect(formatAgo(now + 2000, now)).toBe('just now');
  expect(formatAgo(now - 12 * MINUTE_MS, now)).toBe('12 min ago');
});

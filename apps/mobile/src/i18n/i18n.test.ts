import { DAY_MS, errorCatalog, type ErrorCode } from '@hereabouts/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { t } from '.';
import { ApiError } from '../api/ApiError';
import { errorText } from '../core/feedback/errorText';
import { formatTime } from '../core/text/time';

const PIECES = [
  '{{name}}',
  '{{day}}',
  '{{time}}',
  '{{- time}}',
  '$t(cancel)',
  '$t(',
  ')',
  '{{',
  '}}',
];
const typed = fc
  .array(fc.constantFrom(...PIECES, '$&', '$1', '<b>', '&', '%', "'", 'שלום'), { maxLength: 4 })
  .map(pieces => pieces.join(''));

test('what people type stays literal inside a sentence', () => {
  fc.assert(
    fc.property(typed, typed, (day, time) => {
      expect(t('people:block.title', { name: day })).toBe(`Block ${day}?`);
      expect(t('time.timeOnDay', { day, time })).toBe(`${time} on ${day}`);
    }),
    { seed: 1, numRuns: 500 }
  );
});

test.each(Object.keys(errorCatalog) as ErrorCode[])('%s has plain words', code => {
  for (const retryAt of [undefined, Date.UTC(2027, 0, 1)]) {
    const words = errorText(new ApiError(code, retryAt));
    expect(words).not.toBe(t('somethingWentWrong'));
    expect(words).not.toMatch(/[_{}]/);
  }
});

test('a limit says when it lifts, and an unexpected failure shows none of its insides', () => {
  const retryAt = Date.UTC(2027, 0, 1);
  expect(errorText(new ApiError('code_daily_limit', retryAt))).toContain(formatTime(retryAt));
  expect(errorText(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

test('a limit that lifts on another day names the day', () => {
  const retryAt = '2027-01-02T04:23:00Z';
  const refusal = { code: 'code_daily_limit', message: '', retryAt };
  const error = ApiError.fromRefusal(refusal, Date.parse(retryAt) - DAY_MS);
  expect(errorText(error)).toContain(`after ${formatTime(retryAt)} tomorrow.`);
});

import { normalizePhone, readCode } from '@hereabouts/contracts';
import { getCountries } from 'libphonenumber-js';
import { expect, test } from 'vitest';
import { readInternational, searchCountries, unusualLength } from './countries';

test.each([
  ['048', '048'],
  [' 048 213\n', '048213'],
  ['048-213', '048213'],
  ['٠٤٨٢١٣', '048213'],
  ['０４８２１３', '048213'],
  ['Valid for 10 minutes: 048213 is your Hereabouts code.', '048213'],
  ['04048213', '048213'],
  ['code', ''],
])('%j is read as the code %j', (input, code) => {
  expect(readCode(input)).toBe(code);
});

test('every country that has numbers is listed, by name', () => {
  const all = searchCountries('');
  expect(all).toHaveLength(getCountries().length);
  expect(all.slice(0, 3).map(({ code }) => code)).toEqual(['AF', 'AX', 'AL']);
});

test.each([
  [' united  KING', 'GB'],
  ['uk', 'GB'],
  ['usa', 'US'],
  ['espana', 'ES'],
  ['日本', 'JP'],
  ['+49', 'DE'],
  ['0044', 'GB'],
  ['+1', 'US'],
  ['in', 'IN'],
])('searching for %j puts %s first', (query, code) => {
  expect(searchCountries(query)[0]?.code).toBe(code);
});

test.each([
  ['07400 123456', undefined],
  ['+', { country: undefined, national: '' }],
  ['+44', { country: 'GB', national: '' }],
  ['+1 416 555 0123', { country: 'CA', national: '4165550123' }],
  ['\u202A+44\u00A0(0)7700 900123\u202C', { country: 'GB', national: '7700900123' }],
  ['＋８１ ９０ １２３４ ５６７８', { country: 'JP', national: '9012345678' }],
])('%j tells its own country, if it has one', (text, reading) => {
  expect(readInternational(text)).toEqual(reading);
});

test.each([
  ['GB', '07700 90010', 'short'],
  ['GB', '0770090', 'short'],
  ['IE', '085 012 345', 'short'],
  ['DE', '0151 234567890', 'long'],
  ['GB', '07700 900123', undefined],
  ['US', '555 555 0123', undefined],
  ['DE', '0171 3920012', undefined],
  ['AR', '11 2345 6789', undefined],
  ['GB', '+881 6 1234 5678', undefined],
] as const)('in %s, the length of %j is %s', (country, typed, verdict) => {
  expect(unusualLength(normalizePhone(typed, country))).toBe(verdict);
});

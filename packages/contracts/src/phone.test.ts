import { expect, test } from 'vitest';
import { hashPhone, normalizePhone, phoneSpellings } from './phone';

test.each([
  ['GB', '07400 123456', '+447400123456'],
  ['GB', '+44 (0)7400 123456', '+447400123456'],
  ['GB', '0044 7400 123456', '+447400123456'],
  ['GB', '\u202a07400\u00a0123\u200e456\u202c', '+447400123456'],
  ['GB', '07400 123456 ext. 12', '+447400123456'],
  ['AR', '011 15-2345-6789', '+5491123456789'],
  ['GB', '+52 1 55 1234 5678', '+525512345678'],
  ['MX', '1 55 1234 5678', '+525512345678'],
  ['SA', '٠٥١٢٣٤٥٦٧٨', '+966512345678'],
  ['GB', '＋８１ ９０ １２３４ ５６７８', '+819012345678'],
  ['GB', '0740', undefined],
  ['GB', '', undefined],
] as const)('in %s, %j is %s', (country, typed, number) => {
  expect(normalizePhone(typed, country)).toBe(number);
});

test.each([
  [['+5491123456789', '+541123456789']],
  [['+5511987654321', '+551187654321']],
  [['+5511998765432', '+551198765432']],
  [['+551132654321']],
  [['+5511932654321']],
  [['+447400123456']],
])('%j are all the spellings of one phone', spellings => {
  for (const spelling of spellings) expect(phoneSpellings(spelling)).toEqual(spellings);
});

test('a hashed number is the SHA-256 of its E.164 form, in hex', () => {
  expect(hashPhone('+447400123456')).toBe(
    '42665f0be57cc01155844c5bf6ed208c2a32f8da144a949a2f7b69f007810eb6'
  );
});

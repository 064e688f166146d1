import { hashPhone } from '@hereabouts/contracts';
import { expect, test, vi } from 'vitest';
import { hashAddressBook } from './addressBook';

const noPause = async () => {};

test.each([
  '07400 123456',
  '(07400) 123-456',
  '+44 (0)7400 123456',
  '0044 7400 123456',
  '\u202A+44\u00A07400\u00A0123456\u202C',
  'tel:+447400123456',
  '07400 123456 (work)',
  '07400 123456 ext. 12',
  '07400123456x12',
  '07400123456,,7400999999#',
  '07400123456;12',
  '07400123456p12',
])('%j is the same contact as its clean form', async entry => {
  expect(await hashAddressBook([entry], 'GB', noPause)).toEqual([hashPhone('+447400123456')]);
});

test('blanks, short codes and notes are left out', async () => {
  const entries = ['', '  ', '999', '*#06#', 'ask Noor', 'sam@example.com', '+'];
  expect(await hashAddressBook(entries, 'GB', noPause)).toEqual([]);
});

test('a long book gives each number once, and lets the screen draw along the way', async () => {
  const subscribers = Array.from({ length: 2600 }, (_, index) => 7_400_100_000 + index);
  const pause = vi.fn(noPause);

  const hashes = await hashAddressBook(
    subscribers.flatMap(number => [`0${number}`, `+44 ${number}`]),
    'GB',
    pause
  );

  expect(hashes).toEqual(subscribers.map(number => hashPhone(`+44${number}`)));
  expect(pause.mock.calls.length).toBeGreaterThan(100);
});

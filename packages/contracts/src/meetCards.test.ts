import { expect, test } from 'vitest';
import { cardDetailsSchema, holdsContactDetails } from './meetCards';

test.each([
  'call 07400 123456',
  '+44 (0)7400-123-456',
  '7 4 0 0 . 1 2 3',
  '٠٥١٢٣٤٥٦٧٨',
  '＋８１ ９０ １２３４ ５６７８',
  'see https://example.org/me',
  'find me at example.com',
  'ｅｘａｍｐｌｅ．ｃｏｍ',
  'exam\u200Bple.\u200Bcom',
  'ana@example.com',
  'Example.Com',
  'www.example.Love',
  'example.Love/me',
  'ana@example.Love',
])('%s is a way around the wave', line => {
  expect(holdsContactDetails(line)).toBe(true);
  expect(cardDetailsSchema.safeParse({ intent: 'food', line }).success).toBe(false);
});

test.each([
  'Free 18:00-19:30',
  'Here since 2019, 3 days left',
  'Hungry. Anyone?',
  'New in town.Love coffee',
  'Just landed.No plans.Beer?',
  'שלום 👋',
])('%s is a fine line', line => {
  expect(cardDetailsSchema.parse({ intent: 'food', line }).line).toBe(line);
});

test('a card counts each interest once, and its line in code points', () => {
  const interests = ['film', 'art', 'film', 'yoga'];
  const card = cardDetailsSchema.parse({ intent: 'walk', interests, line: '🥟'.repeat(80) });
  expect(card.interests).toEqual(['film', 'art', 'yoga']);
  expect(cardDetailsSchema.safeParse({ ...card, line: '🥟'.repeat(81) }).success).toBe(false);
  expect(cardDetailsSchema.safeParse({ ...card, interests: [...interests, 'tech'] }).success).toBe(
    false
  );
});

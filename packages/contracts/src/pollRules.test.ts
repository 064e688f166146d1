import fc from 'fast-check';
import { expect, test } from 'vitest';
import { leadersOf, recount, repeatedOptions } from './pollRules';

test('counting change by change equals counting the last vote of each person', () => {
  const change = fc.tuple(fc.nat(5), fc.subarray([0, 1, 2]));
  const property = fc.property(fc.array(change, { maxLength: 40 }), changes => {
    const votes = new Map<number, number[]>();
    let count = { counts: [0, 0, 0], voterCount: 0 };
    for (const [person, vote] of changes) {
      count = recount(count, votes.get(person) ?? [], vote);
      votes.set(person, vote);
    }
    const last = [...votes.values()];
    expect(count).toEqual({
      counts: [0, 1, 2].map(option => last.filter(vote => vote.includes(option)).length),
      voterCount: last.filter(vote => vote.length > 0).length,
    });
  });
  fc.assert(property, { seed: 7 });
});

test.each([
  [[0, 0, 0], []],
  [[1, 3, 2], ['Pizza']],
  [
    [2, 0, 2],
    ['Thai', 'Ramen'],
  ],
])('the counts %j are led by %j', (counts, leaders) => {
  expect(leadersOf({ options: ['Thai', 'Pizza', 'Ramen'], counts })).toEqual(leaders);
});

test('options repeat whatever their case, spacing, invisible marks or way of writing accents', () => {
  const options = ['Café Roma', '', ' cafe\u0301  ROMA\u200b', ' ', 'Cafe Roma', '👍', '👎'];
  expect(repeatedOptions(options)).toEqual([2]);
});

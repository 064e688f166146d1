import { expect, test } from 'vitest';
import { fitsDeadline, optionField, optionProblems, withSuggestions } from './formValues';

test.each([
  [
    ['', ' ', ''],
    ['missing', 'missing', undefined],
  ],
  [
    ['', 'Thai', ''],
    ['missing', undefined, undefined],
  ],
  [
    ['Thai', '', 'Ramen'],
    [undefined, undefined, undefined],
  ],
  [
    ['Thai', 'thai '],
    [undefined, 'repeated'],
  ],
  [
    ['🍜'.repeat(100), 'a'.repeat(101)],
    [undefined, 'tooLong'],
  ],
])('the options %j have the problems %j', (texts, problems) => {
  expect(optionProblems(texts)).toEqual(problems);
});

test('suggestions fill the blanks, keep what was typed, and stop at ten', () => {
  const fields = [' ', 'Thai', ''].map(text => optionField(text));
  const texts = withSuggestions(fields, 'a b c d e f g h i j'.split(' ')).map(({ text }) => text);
  expect(texts.join(' ')).toBe('a Thai b c d e f g h i');
});

test('a posted deadline fits only the choice that it came from', () => {
  const posted = { from: Date.parse('2027-01-01T12:00Z'), to: Date.parse('2027-01-01T12:10Z') };
  const hour = { kind: 'in', ms: 3_600_000 };
  expect(fitsDeadline('2027-01-01T13:04Z', hour, posted)).toBe(true);
  expect(fitsDeadline('2027-01-01T12:19Z', hour, posted)).toBe(false);
  expect(fitsDeadline(null, hour, posted)).toBe(false);
  expect(fitsDeadline(null, { kind: 'none' }, posted)).toBe(true);
  expect(fitsDeadline('2027-01-01T13:04Z', { kind: 'none' }, posted)).toBe(false);
});

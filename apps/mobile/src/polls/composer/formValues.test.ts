import { expect, test } from 'vitest';
import { optionField, optionProblems, withSuggestions } from './formValues';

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

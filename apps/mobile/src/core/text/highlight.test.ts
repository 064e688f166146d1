import { foldedWords } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { highlight } from './highlight';

test.each([
  ['lukasz', 'Ask Łukasz', 'Ask [Łukasz]'],
  ['χρη', 'Ο Χρήστος', 'Ο [Χρή]στος'],
  ['寿司', '今夜は寿司を', '今夜は[寿司]を'],
  ['strasse cafe', 'Cafe\u0301, Hauptstraße 5', '[Cafe\u0301], Haupt[straße] 5'],
  ['oneil 50%', '🍕 O’Neil: 50% off', '🍕 [O’Neil]: [50%] off'],
  ['❤️', 'I ❤️ it', 'I [❤️] it'],
  ['eat', 'Great to eat', 'Great to [eat]'],
  ['end', `${'word '.repeat(40)}end`, '…word word word word [end]'],
  ['', 'As it is', 'As it is'],
])('%s is marked as it was written', (typed, text, marked) => {
  const stretches = highlight(text, foldedWords(typed));
  expect(stretches.map(part => (part.matches ? `[${part.text}]` : part.text)).join('')).toBe(
    marked
  );
});

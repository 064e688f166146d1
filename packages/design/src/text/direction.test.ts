import { expect, it } from 'vitest';
import { textDirection } from './direction';

it.each([
  ['مرحبا Sam', 'rtl'],
  ['👋 21:00, שלום', 'rtl'],
  ['Sam says مرحبا', 'ltr'],
  ['٣ tacos', 'ltr'],
  ['你好', 'ltr'],
  ['👍', 'ltr'],
])('reads %j as %s', (text, expected) => {
  expect(textDirection(text)).toBe(expected);
});

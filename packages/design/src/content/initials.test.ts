import { expect, it } from 'vitest';
import { initials } from './initials';

it.each([
  ['Priya Nair', 'PN'],
  ['  mateo ', 'M'],
  ['Ana de la Cruz', 'AC'],
  ['🎉 Sam (Rivera)', 'SR'],
  ['e\u0301mile zola', 'E\u0301Z'],
  ['نور حداد', 'ن\u200Cح'],
  ['𠮷田', '𠮷'],
  ['👩‍👩‍👧 !!', ''],
])('shortens %j to %j', (name, expected) => {
  expect(initials(name)).toBe(expected);
});

import { expect, test, vi } from 'vitest';
import { lineSchema } from './text';

const name = lineSchema(1, 40);

test('a pasted line is measured once it is clean', () => {
  const pasted = `${' '.repeat(200)}${'e\u0301'.repeat(38)}\r\n\t x\n`;
  expect(name.parse(pasted)).toBe(`${'é'.repeat(38)} x`);
});

test('a line far past its limit is refused before any costly work on it', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const laterCheck = vi.fn(() => true);

  const { error } = name.refine(laterCheck).safeParse(`a${'\u0301\u0323'.repeat(4000)}`);
  const normalized = normalize.mock.calls.length;
  normalize.mockRestore();

  expect(error?.issues).toMatchObject([{ message: 'Must be 1 to 40 characters' }]);
  expect(normalized).toBe(0);
  expect(laterCheck).not.toHaveBeenCalled();
});

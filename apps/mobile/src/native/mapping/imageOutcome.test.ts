import { expect, it } from 'vitest';
import { toImageOutcome } from './imageOutcome';

it.each([
  ['image/png', 'image/png'],
  ['image/jpg', 'image/jpeg'],
])('hands on a photo of type %s as %s', (type, mimeType) => {
  const outcome = toImageOutcome({ assets: [{ base64: 'AAAA', type }] });
  expect(outcome).toEqual({ kind: 'picked', base64: 'AAAA', mimeType });
});

it('tells closing the picker from a failure', () => {
  expect(toImageOutcome({ didCancel: true })).toEqual({ kind: 'cancelled' });
  expect(() => toImageOutcome({ errorCode: 'others' })).toThrow('could not be read (others)');
  expect(() => toImageOutcome({ assets: [{ type: 'image/png' }] })).toThrow('could not be read');
});

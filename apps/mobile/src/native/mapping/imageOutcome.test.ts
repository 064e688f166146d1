import { expect, it } from 'vitest';
import { toImageOutcome, toPickedPhotos } from './imageOutcome';

it.each([
  ['image/png', 'image/png'],
  ['image/jpg', 'image/jpeg'],
])('hands on a photo of type %s as %s', (type, mimeType) => {
  const outcome = toImageOutcome({ assets: [{ base64: 'AAAA', type }] });
  expect(outcome).toEqual({ kind: 'picked', base64: 'AAAA', mimeType });
});

it('hands on photos to send as bytes, and none that could not be measured', () => {
  const size = { width: 4, height: 3 };
  expect(toPickedPhotos({ assets: [{ base64: 'AQI=', ...size }] })).toEqual([
    { bytes: Uint8Array.of(1, 2), ...size },
  ]);
  expect(toPickedPhotos({ didCancel: true })).toEqual([]);
  expect(() => toPickedPhotos({ assets: [{ base64: 'AQI=', width: -1, height: -1 }] })).toThrow();
});

it('tells closing the picker from a failure', () => {
  expect(toImageOutcome({ didCancel: true })).toEqual({ kind: 'cancelled' });
  expect(() => toImageOutcome({ errorCode: 'others' })).toThrow('could not be read (others)');
  expect(() => toImageOutcome({ assets: [{ type: 'image/png' }] })).toThrow('could not be read');
});

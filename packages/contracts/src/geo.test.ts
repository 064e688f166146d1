import { describe, expect, it } from 'vitest';
import { haversineM, roundDistance, roundPosition } from './geo';

describe('haversineM', () => {
  it.each([
    ['London to Paris', { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 343_557],
    ['across longitude 180', { lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 }, 222],
    ['over the pole', { lat: 89.999, lng: 0 }, { lat: 89.999, lng: 180 }, 222],
    ['to the far side of the Earth', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20_015_114],
  ])('measures %s', (_, from, to, metres) => {
    expect(Math.round(haversineM(from, to))).toBe(metres);
  });
});

it('keeps four decimals of a position', () => {
  expect(roundPosition({ lat: 51.507351, lng: -0.127749 })).toEqual({ lat: 51.5074, lng: -0.1277 });
});

it('rounds distances to the nearest 50 m', () => {
  expect([0, 24.9, 25, 74.9, 310, 4999].map(roundDistance)).toEqual([0, 0, 50, 50, 300, 5000]);
});

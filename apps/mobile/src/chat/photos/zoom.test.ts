import { expect, it } from 'vitest';
import { followFingers, keptOnStage, MAX_SCALE, WHOLE } from './zoom';

const at = (...xs: number[]) => xs.map(x => ({ x, y: 0 }));

it('keeps what is between two fingers between them', () => {
  expect(followFingers(WHOLE, at(40, 60), at(30, 70))).toEqual({ scale: 2, x: -50, y: 0 });
  expect(followFingers(WHOLE, at(-1, 1), at(-90, 90)).scale).toBe(MAX_SCALE);
  expect(followFingers(WHOLE, at(-90, 90), at(-1, 1)).scale).toBe(1);
});

it('drags with one finger as far as the edge, and does not jump when another lands', () => {
  const zoom = { ...WHOLE, scale: 2 };
  const dragged = followFingers(zoom, at(0), [{ x: 900, y: 50 }]);
  const [picture, stage] = [
    { width: 1600, height: 800 },
    { width: 400, height: 700 },
  ];
  expect(keptOnStage(dragged, picture, stage)).toEqual({ scale: 2, x: 200, y: 0 });
  expect(followFingers(zoom, at(0), at(0, 100))).toBe(zoom);
});

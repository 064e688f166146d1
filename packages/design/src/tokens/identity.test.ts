import { expect, it } from 'vitest';
import { hueFor, hues } from './identity';

it('spreads similar seeds over all the hues', () => {
  const chosen = Array.from({ length: 100 * hues.length }, (_, index) => hueFor(`member-${index}`));
  for (const hue of hues) {
    expect(chosen.filter(other => other === hue).length).toBeGreaterThan(70);
  }
});

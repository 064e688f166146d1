import { expect, test } from 'vitest';
import { emergencyNumber } from './emergencyNumber';

test('a region has its own emergency number, or else the international one', () => {
  const regions = ['GB', 'US', 'PH', 'AU', 'NZ', 'JP', 'BR', 'DE', 'IN', null];
  expect(regions.map(emergencyNumber).join(' ')).toBe('999 911 911 000 111 110 190 112 112 112');
});

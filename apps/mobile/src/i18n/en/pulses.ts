import type { pulseErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const pulses = {
  errors: {} satisfies ErrorWords<typeof pulseErrors>,
} as const;

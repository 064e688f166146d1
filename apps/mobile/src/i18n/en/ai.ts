import type { aiErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const ai = {
  errors: {} satisfies ErrorWords<typeof aiErrors>,
} as const;

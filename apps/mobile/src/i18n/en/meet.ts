import type { meetErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const meet = {
  errors: {} satisfies ErrorWords<typeof meetErrors>,
} as const;

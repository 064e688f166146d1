import type { callErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const calls = {
  errors: {} satisfies ErrorWords<typeof callErrors>,
} as const;

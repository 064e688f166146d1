import type { pollErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const polls = {
  errors: {} satisfies ErrorWords<typeof pollErrors>,
} as const;

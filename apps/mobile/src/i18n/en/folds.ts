import type { foldErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const folds = {
  errors: {
    hosts_own: "A host's own message can't be restored.",
  } satisfies ErrorWords<typeof foldErrors>,
} as const;

import type { foldErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const folds = {
  reasons: { reports: 'Hidden after reports', words: 'Hidden for its language' },
  show: 'Show',
  hide: 'Hide',
  restore: 'Restore',
  waiting_one: '1 message hidden after reports',
  waiting_other: '{{count}} messages hidden after reports',
  review: {
    title: 'Hidden after reports',
    subtitle:
      'Nobody is told who reported. If you restore a message, its reporters stop counting in this pulse.',
    remove: 'Remove',
    removeAuthor: 'Remove author',
  },
  errors: {
    hosts_own: "A host's own message can't be restored.",
  } satisfies ErrorWords<typeof foldErrors>,
} as const;

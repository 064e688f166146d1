import type { conversationErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const chat = {
  errors: {
    faded: 'This conversation has faded.',
    removed: 'You were removed from this pulse.',
    group_full: 'This group is full.',
  } satisfies ErrorWords<typeof conversationErrors>,
} as const;

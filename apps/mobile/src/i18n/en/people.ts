import type { blockErrors, peopleErrors, reportErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const people = {
  errors: {
    avatar_unreadable: "That file isn't a picture. Choose a photo.",
    lookup_limit: "You've looked up a lot of numbers today. Try again tomorrow.",
    block_limit: 'Your blocked list is full. Unblock someone first.',
    unblock_limit: "You've reached today's limit for unblocking. Try again tomorrow.",
    not_delivered: "Couldn't be delivered",
    blocked_by_you: "You've blocked this person. Unblock them first.",
    contacts_only: 'This person only hears from their contacts.',
  } satisfies ErrorWords<typeof peopleErrors & typeof blockErrors & typeof reportErrors>,
} as const;

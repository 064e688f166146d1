import type { hostErrors, pinErrors, tipErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const board = {
  errors: {
    pin_limit: 'Three messages are pinned already. Unpin one first.',
    tip_limit: 'Two of your tips are still live here. You can add another once one fades or ends.',
    tip_ended: "That tip isn't true any more, so it has ended.",
    host_hidden: 'Show yourself as host first.',
    host_limit: 'A pulse can have three co-hosts.',
  } satisfies ErrorWords<typeof hostErrors & typeof pinErrors & typeof tipErrors>,
} as const;

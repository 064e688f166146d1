import type { hostErrors, pinErrors, tipErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const board = {
  title: 'Good to know',
  titleWithCount: 'Good to know · {{count}}',
  subtitle: "Tips fade unless someone says they're still true.",
  emptyTitle: 'No tips yet',
  emptyBody:
    'Know where the water is, or which queue is short? Add a tip, or tap a message to make it one.',
  pin: { add: 'Pin', remove: 'Unpin', by: 'Pinned · {{name}}', byTheHost: 'Pinned by the host' },
  tip: {
    add: 'Add a tip',
    make: 'Make it a tip',
    writing: 'New tip',
    writingHint: 'lasts an hour, longer if confirmed',
    cancel: 'Cancel tip',
    onlySent: 'Your message was sent, but is not a tip.',
    note: 'Tip · {{standing}}',
    confirmed_zero: 'Unconfirmed',
    confirmed_one: '{{count}} confirmed',
    confirmed_other: '{{count}} confirmed',
    youConfirmed_zero: 'You confirmed',
    youConfirmed_one: 'You and {{count}} other confirmed',
    youConfirmed_other: 'You and {{count}} others confirmed',
    youDoubted: 'You said not any more',
    thousands: '{{amount}}k',
    fadesIn: 'Fades in {{time}}',
    stillTrue: 'Still true',
    notAnyMore: 'Not any more',
    options: 'Tip options',
    end: {
      action: 'End tip',
      title: 'End this tip?',
      body: 'It leaves Good to know for everyone, for good. The message stays.',
    },
  },
  host: {
    badge: 'Host',
    section: 'Hosts',
    hidden: 'Nobody can tell that you started it',
    show: {
      action: 'Show me as host',
      title: 'Show that you host this pulse?',
      body: 'Everyone will see the Host badge beside {{name}}, on earlier messages too, and so know who started it here. You can then appoint co-hosts.',
    },
    hide: {
      action: 'Hide badge',
      title: 'Hide your Host badge?',
      body: 'Any co-hosts lose theirs too. People who have seen it may remember.',
    },
    stepDown: {
      action: 'Step down',
      title: 'Step down as co-host?',
      body: "You won't be able to pin messages or remove people any more.",
    },
    appoint: {
      action: 'Make co-host',
      done: '{{name}} is now a co-host',
      hint: 'Tap a person below to make them one of three co-hosts, who can pin and remove as you do.',
    },
    dismiss: { action: 'Dismiss as co-host', done: '{{name}} is no longer a co-host' },
  },
  edit: { row: 'Edit title and description', title: 'Edit pulse', save: 'Save' },
  errors: {
    pin_limit: 'Three messages are pinned already. Unpin one first.',
    tip_limit: 'Two of your tips are still live here. You can add another once one fades or ends.',
    tip_ended: "That tip isn't true any more, so it has ended.",
    host_hidden: 'Show yourself as host first.',
    host_limit: 'A pulse can have three co-hosts.',
  } satisfies ErrorWords<typeof hostErrors & typeof pinErrors & typeof tipErrors>,
} as const;

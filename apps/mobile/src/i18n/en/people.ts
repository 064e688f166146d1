import type { blockErrors, peopleErrors, reportErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const people = {
  names: { earlier: 'Earlier participant', deleted: 'Deleted user' },
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    body: "They won't be able to message or call you, and you won't see each other's messages in groups or pulses. They won't be told.",
    personaBody:
      "You won't see each other's messages here, and they won't be able to reach you. They won't be told.",
    done: '{{name}} is blocked',
  },
  unblock: { action: 'Unblock', named: 'Unblock {{name}}', done: '{{name}} is unblocked' },
  report: {
    action: 'Report',
    titles: {
      message: 'Report this message',
      pulse: 'Report this pulse',
      user: 'Report this person',
      persona: 'Report this person',
      card: 'Report this card',
      wave: 'Report this wave',
    },
    subtitle: "They won't know who reported them.",
    reasonLabel: "What's wrong?",
    reasons: {
      spam: 'Spam or a scam',
      harassment: 'Harassment or bullying',
      hate: 'Hate speech',
      sexual: 'Unwanted sexual content',
      danger: 'Violence, or someone in danger',
      underage: 'May be under 18',
      other: 'Something else',
    },
    noteLabel: 'Anything to add? (optional)',
    evidence: 'A copy of what you report is kept for 30 days, so that it can be reviewed.',
    send: 'Send report',
    done: 'Report sent. Thank you.',
  },
  errors: {
    avatar_unreadable: "That file isn't a picture. Choose a photo.",
    lookup_limit: "You've looked up a lot of numbers today. Try again tomorrow.",
    block_limit: 'Your blocked list is full. Unblock someone first.',
    unblock_limit: "You've reached today's limit for unblocking. Try again tomorrow.",
    not_delivered: "Couldn't be delivered",
    blocked_by_you: "You've blocked this person. Unblock them first.",
    contacts_only: 'This person only hears from their contacts.',
    report_limit: "You've sent a lot of reports today. Try again tomorrow.",
  } satisfies ErrorWords<typeof peopleErrors & typeof blockErrors & typeof reportErrors>,
} as const;

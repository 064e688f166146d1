import type { serviceErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

const refusals = {
  invalid_request: "That doesn't look right. Check it and try again.",
  unauthorized: "You've been signed out. Sign in again.",
  profile_incomplete: 'Finish setting up your profile first.',
  forbidden: "You can't do that here.",
  not_found: "That isn't here any more.",
  too_large: "That's too large to send.",
  rate_limited: "That's a lot at once. Try again in a moment.",
  internal: 'Something went wrong on our side. Try again.',
  unavailable: "Hereabouts isn't available right now. Try again shortly.",
} as const satisfies ErrorWords<typeof serviceErrors>;

export const common = {
  appName: 'Hereabouts',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  done: 'Done',
  loading: 'Loading',
  off: 'Off',
  on: 'On',
  openSettings: 'Open Settings',
  save: 'Save',
  tryAgain: 'Try again',
  somethingWentWrong: 'Something went wrong. Try again.',
  loadFailed: "Couldn't load this",
  offline: { title: "You're offline", body: "This will load as soon as you're back online." },
  crash: { title: 'Something went wrong', body: 'Your conversations are safe.' },
  tabs: {
    Chats: 'Chats',
    Nearby: 'Pulse Around Me',
    Settings: 'Settings',
    withBadge: '{{tab}}, {{count}} new',
  },
  time: {
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
    dayAndTime: '{{day}}, {{time}}',
    justNow: 'just now',
    ago: '{{duration}} ago',
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    days: '{{days}} days',
  },
  errors: {
    ...refusals,
    offline: "Can't connect. Check your connection and try again.",
    timeout: 'This is taking too long. Check your connection and try again.',
    cancelled: 'Cancelled.',
    bad_response: 'Something went wrong. Try again, or update the app if it keeps happening.',
  },
} as const;

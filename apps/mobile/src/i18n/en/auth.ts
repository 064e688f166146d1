import type { authErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const auth = {
  welcome: {
    tagline: 'Talk with the people around you. When the moment passes, the conversation fades.',
    bubble: 'Anyone near the gate?',
    phoneLabel: 'Your phone number',
    missing: 'Enter your phone number.',
    invalid: "That doesn't look like a phone number. Check the digits and the country.",
    short: 'Check the digits. The number looks too short.',
    long: 'Check the digits. The number looks too long.',
    send: 'Send code',
    sendAnyway: 'Send anyway',
    promise: 'Nobody nearby ever sees your number.',
  },
  country: {
    button: 'Country: {{name}} {{prefix}}',
    title: 'Country',
    search: 'Search by name or code',
    none: 'No country found',
    noneHint: 'Try its name, or a calling code such as +44.',
  },
  code: {
    title: 'Enter your code',
    sentTo: 'We sent a 6-digit code to {{phone}}.',
    label: '6-digit code',
    checking: 'Checking the code',
    resend: 'Resend code',
    resendIn: 'Resend code in {{countdown}}',
    resent: 'A new code is on its way',
    locked: 'Too many wrong codes',
    lockedFor: 'Try again in {{countdown}}',
    unlocked: 'You can try again with a new code.',
  },
  setup: {
    title: 'Set up your profile',
    agreement: 'By continuing, you agree to the community rules.',
    finish: 'Continue',
  },
  errors: {
    code_wrong: "That code isn't right. Check it and try again.",
    code_expired: 'That code has expired. Ask for a new one.',
    code_locked: 'Too many wrong codes. Try again later.',
    code_locked_until: 'Too many wrong codes. Try again at {{time}}.',
    code_too_soon: 'A code is already on its way. Wait a moment before asking again.',
    code_daily_limit: 'Too many codes were asked for today. Try again later.',
    code_daily_limit_until: 'Too many codes were asked for today. Try again after {{time}}.',
    country_not_served: "We can't send codes to that country yet.",
    sms_failed: "We couldn't send the code. Try again.",
    account_suspended: 'This account is suspended.',
    account_dormant: "This account hasn't been used for a long time.",
    answer_wrong:
      "That doesn't match. Try their whole name as it shows in Hereabouts, or their number.",
    answer_daily_limit: 'Too many tries today. Try again later.',
    answer_daily_limit_until: 'Too many tries today. Try again at {{time}}.',
    answers_used_up: 'No tries are left for this account. You can still start afresh.',
    current_code_wrong: 'The code for your current number is wrong or has expired.',
    phone_in_use:
      'That number has an account that is in use. If it is yours, sign in to it and delete it first.',
  } satisfies ErrorWords<typeof authErrors>,
} as const;

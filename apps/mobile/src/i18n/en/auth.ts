import type { authErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const auth = {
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
  } satisfies ErrorWords<typeof authErrors>,
} as const;

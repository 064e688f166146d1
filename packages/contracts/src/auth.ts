import { z } from 'zod';
import { idSchema, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import { phoneSchema } from './phone';

const codeSchema = z.string().regex(new RegExp(`^\\d{${limits.code.digits}}$`), 'Must be 6 digits');

export const authEndpoints = {
  requestCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code by SMS',
    access: 'public',
    body: z.object({ phone: phoneSchema }),
    response: z.object({ resendAt: timeSchema }),
  },
  verify: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a code for a session token',
    access: 'public',
    body: z.object({ phone: phoneSchema, code: codeSchema, clientId: idSchema.optional() }),
    response: z.object({ token: z.string(), isNew: z.boolean() }),
  },
  signOut: {
    method: 'delete',
    path: '/auth/session',
    summary: 'End this session',
    access: 'session',
  },
} as const satisfies EndpointTable;

export const authErrors = {
  code_wrong: { status: 400, message: 'That code is not right.' },
  code_expired: { status: 400, message: 'That code has expired. Ask for a new one.' },
  code_locked: { status: 429, message: 'Too many wrong codes. Try again later.' },
  code_too_soon: { status: 429, message: 'A code was just sent. Wait before asking again.' },
  code_daily_limit: { status: 429, message: 'Too many codes today. Try again later.' },
  country_not_served: { status: 400, message: 'Codes cannot be sent to that country.' },
  sms_failed: { status: 503, message: 'The code could not be sent. Try again.' },
  account_suspended: { status: 403, message: 'This account is suspended.' },
} as const satisfies ErrorTable;

import { z } from 'zod';
import { idParams, idSchema, pageOf, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import { meSchema } from './people';
import { phoneSchema } from './phone';
import { lineSchema } from './text';

const codeSchema = z.string().regex(new RegExp(`^\\d{${limits.code.digits}}$`), 'Must be 6 digits');

const signInNoticeSchema = z.object({
  /** The session's. */
  id: idSchema,
  deviceName: z.string().nullable(),
  signedInAt: timeSchema,
});
export type SignInNotice = z.infer<typeof signInNoticeSchema>;

const deviceSessionSchema = signInNoticeSchema.extend({
  /** It is the one that asks. */
  current: z.boolean(),
  /** To within an hour. Null if it has not been used since this was first recorded. */
  lastUsedAt: timeSchema.nullable(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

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
    body: z.object({
      phone: phoneSchema,
      code: codeSchema,
      clientId: idSchema.optional(),
      deviceName: lineSchema(1, limits.account.deviceNameLength).optional(),
      /** Opens a dormant account: the number or whole name of someone it chatted with. */
      answer: lineSchema(1, limits.search.queryLength).optional(),
      /** Takes the number from a dormant account, for a new one. */
      startAfresh: z.boolean().optional(),
    }),
    response: z.object({ token: z.string(), isNew: z.boolean() }),
  },
  signOut: {
    method: 'delete',
    path: '/auth/session',
    summary: 'End this session',
    access: 'session',
  },
  changeNumber: {
    method: 'put',
    path: '/me/phone',
    summary: 'Change my number, with a code sent to each of the two',
    body: z.object({
      phone: phoneSchema,
      code: codeSchema,
      /** Not needed by an account whose number was taken. */
      currentCode: codeSchema.optional(),
      /** Takes the number from a long unused account. */
      takeOver: z.boolean().optional(),
    }),
    response: meSchema,
  },
} as const satisfies EndpointTable;

export const deviceEndpoints = {
  list: {
    method: 'get',
    path: '/auth/sessions',
    summary: 'My signed-in devices: this one, then the latest used',
    response: pageOf(deviceSessionSchema),
  },
  signOut: {
    method: 'delete',
    path: '/auth/sessions/:id',
    summary: 'Sign one of my devices out',
    params: idParams,
  },
  signOutOthers: {
    method: 'delete',
    path: '/auth/sessions',
    summary: 'Sign out all my devices but this one',
  },
  notices: {
    method: 'get',
    path: '/auth/notices',
    summary: 'The sign-ins on other devices that this one has yet to dismiss, latest first',
    batched: true,
    response: pageOf(signInNoticeSchema),
  },
  dismissNotice: {
    method: 'delete',
    path: '/auth/notices/:id',
    summary: 'Dismiss one of them, on this device only',
    params: idParams,
  },
} as const satisfies EndpointTable;

export const exportEndpoints = {
  create: {
    method: 'post',
    path: '/me/export',
    summary: 'A short-lived address from which a browser can download my data',
    response: z.object({ path: z.string() }),
  },
  download: {
    method: 'get',
    path: '/exports/:ticket',
    summary: 'That data, as a ZIP file',
    access: 'public',
    params: z.object({ ticket: z.string() }),
    mediaType: 'application/zip',
  },
} as const satisfies EndpointTable;

export const authServerEvents = [
  // A device was signed in or out: fetch the devices and the notices again.
  z.object({ type: z.literal('sessions.changed') }),
] as const;

export const authErrors = {
  code_wrong: { status: 400, message: 'That code is not right.' },
  code_expired: { status: 400, message: 'That code has expired. Ask for a new one.' },
  code_locked: { status: 429, message: 'Too many wrong codes. Try again later.' },
  code_too_soon: { status: 429, message: 'A code was just sent. Wait before asking again.' },
  code_daily_limit: { status: 429, message: 'Too many codes today. Try again later.' },
  country_not_served: { status: 400, message: 'Codes cannot be sent to that country.' },
  sms_failed: { status: 503, message: 'The code could not be sent. Try again.' },
  account_suspended: { status: 403, message: 'This account is suspended.' },
  account_dormant: {
    status: 403,
    message:
      'This account has not been used for a long time. Name someone it wrote to, or start afresh.',
  },
  answer_wrong: { status: 400, message: 'That does not match.' },
  answer_daily_limit: { status: 429, message: 'Too many tries today. Try again later.' },
  answers_used_up: { status: 403, message: 'No tries are left. You can still start afresh.' },
  current_code_wrong: {
    status: 400,
    message: 'The code for your current number is wrong or has expired.',
  },
  phone_in_use: { status: 409, message: 'That number has an account that is in use.' },
} as const satisfies ErrorTable;

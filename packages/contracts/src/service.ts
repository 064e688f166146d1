import { z } from 'zod';
import { refusalSchema, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';

/** On every HTTP answer: the server's clock, by which the app corrects its own. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const serviceEndpoints = {
  health: {
    method: 'get',
    path: '/health',
    summary: 'Whether the process is up',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  ready: {
    method: 'get',
    path: '/ready',
    summary: 'Whether the process can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  about: {
    method: 'get',
    path: '/about',
    summary: 'What this server offers, and who runs it',
    access: 'public',
    response: z.object({
      aiAvailable: z.boolean(),
      operatorContact: z.string(),
      /** Where invitations point, if the operator has set it. */
      publicUrl: z.string().optional(),
    }),
  },
} as const satisfies EndpointTable;

export const serviceClientEvents = [z.object({ type: z.literal('ping') })] as const;

export const serviceServerEvents = [
  z.object({ type: z.literal('pong'), now: timeSchema }),
  // Events may have been lost: catch up as after a reconnect.
  z.object({ type: z.literal('resync'), now: timeSchema }),
  // A refused event, of type `of`. A refused `message.send` gets `message.status` instead.
  z.object({ type: z.literal('error'), of: z.string().optional(), error: refusalSchema }),
] as const;

export const serviceErrors = {
  invalid_request: { status: 400, message: 'The request is not valid.' },
  unauthorized: { status: 401, message: 'Sign in first.' },
  profile_incomplete: { status: 403, message: 'Set your name first.' },
  forbidden: { status: 403, message: 'You are not allowed to do that.' },
  not_found: { status: 404, message: 'That does not exist, or no longer does.' },
  too_large: { status: 413, message: 'The request is too large.' },
  rate_limited: { status: 429, message: 'Too many requests. Try again shortly.' },
  internal: { status: 500, message: 'Something went wrong on the server.' },
  unavailable: { status: 503, message: 'The server is unavailable. Try again shortly.' },
} as const satisfies ErrorTable;

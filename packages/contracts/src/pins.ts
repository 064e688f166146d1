import { z } from 'zod';
import { idParams, idSchema, pageOf, seqSchema, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import { messageParams, messageSchema } from './messages';
import { personSchema } from './person';

export const pinSchema = z
  .object({
    message: messageSchema,
    /** Null for a host who is not shown, or whom a block hides. */
    pinnedBy: personSchema.nullable(),
    pinnedAt: timeSchema,
  })
  .meta({ id: 'Pin' });
export type Pin = z.infer<typeof pinSchema>;

export const pinEndpoints = {
  list: {
    method: 'get',
    path: '/conversations/:id/pins',
    summary: 'The pinned messages, latest pin first',
    params: idParams,
    response: pageOf(pinSchema),
  },
  add: {
    method: 'put',
    path: '/conversations/:id/pins/:seq',
    summary: 'As a host or admin, pin a message',
    params: messageParams,
    response: pageOf(pinSchema),
  },
  remove: {
    method: 'delete',
    path: '/conversations/:id/pins/:seq',
    summary: 'As a host or admin, unpin a message',
    params: messageParams,
    response: pageOf(pinSchema),
  },
} as const satisfies EndpointTable;

export const pinServerEvents = [
  // With `mine`, I pinned it.
  z.object({ type: z.literal('pin.added'), pin: pinSchema, mine: z.boolean() }),
  // Not sent for a deleted message, which takes its pin along.
  z.object({ type: z.literal('pin.removed'), conversationId: idSchema, seq: seqSchema }),
] as const;

export const pinErrors = {
  pin_limit: { status: 409, message: `${limits.conversation.pins} messages are pinned already.` },
} as const satisfies ErrorTable;

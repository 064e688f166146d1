import { z } from 'zod';
import { idParams, pageOf, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import { messageParams, messageSchema } from './messages';

/** A message worth knowing, for as long as people say that it is still true. */
export const tipSchema = z
  .object({
    message: messageSchema,
    /** How many accounts, other than its author's, say that it is true. */
    confirmations: z.int(),
    /** An hour after its making or last confirmation. In the past once it has faded or ended. */
    fadesAt: timeSchema,
    /** Rises with each change. */
    version: z.int(),
    /** Left out of events. The same answer counts again from `renewableAt`. */
    myAnswer: z.object({ stillTrue: z.boolean(), renewableAt: timeSchema }).optional(),
  })
  .meta({ id: 'Tip' });
export type Tip = z.infer<typeof tipSchema>;

export const tipEndpoints = {
  list: {
    method: 'get',
    path: '/pulses/:id/tips',
    summary: 'The ten best live tips: most confirmed first, then the freshest',
    params: idParams,
    response: pageOf(tipSchema),
  },
  answer: {
    method: 'put',
    path: '/pulses/:id/tips/:seq',
    summary: 'Say whether a message is still true; the first true makes it a tip',
    params: messageParams,
    body: z.object({ stillTrue: z.boolean() }),
    response: tipSchema,
  },
} as const satisfies EndpointTable;

export const tipServerEvents = [
  // Made, answered or ended. Not sent for one that fades, or whose message is deleted.
  z.object({ type: z.literal('tip.updated'), tip: tipSchema }),
] as const;

export const tipErrors = {
  tip_limit: {
    status: 409,
    message: `You already have ${limits.tip.livePerMaker} live tips in this pulse.`,
  },
  tip_ended: { status: 409, message: 'This tip was ended.' },
} as const satisfies ErrorTable;

import { z } from 'zod';
import { idParams, idSchema, pageOf, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { personSchema } from './person';

/** `person` is who they were when blocked: an alias stays an alias. */
const blockSchema = z
  .object({ id: idSchema, person: personSchema, createdAt: timeSchema })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof blockSchema>;

export const blockEndpoints = {
  list: {
    method: 'get',
    path: '/blocks',
    summary: 'The people I have blocked',
    batched: true,
    response: pageOf(blockSchema),
  },
  create: {
    method: 'post',
    path: '/blocks',
    summary: 'Block an account, or whoever is behind a persona',
    body: z.xor([z.object({ userId: idSchema }), z.object({ personaId: idSchema })], {
      error: 'Give either userId or personaId',
    }),
    response: blockSchema,
  },
  remove: { method: 'delete', path: '/blocks/:id', summary: 'Lift a block', params: idParams },
} as const satisfies EndpointTable;

export const blockErrors = {
  block_limit: { status: 409, message: 'Your blocked list is full.' },
  unblock_limit: { status: 429, message: 'Too many unblocks today.' },
  not_delivered: { status: 403, message: "Couldn't be delivered." },
  blocked_by_you: { status: 403, message: 'You have blocked this person.' },
  contacts_only: { status: 403, message: 'This person only hears from their contacts.' },
} as const satisfies ErrorTable;

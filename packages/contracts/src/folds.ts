import { z } from 'zod';
import { idParams, pageOf, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { messageParams, messageSchema } from './messages';

export const foldEndpoints = {
  list: {
    method: 'get',
    path: '/pulses/:id/folded',
    summary: 'As a host, the newest messages that reports have folded and that I can settle',
    params: idParams,
    response: pageOf(messageSchema),
  },
  restore: {
    method: 'post',
    path: '/pulses/:id/folded/:seq/restore',
    summary: "As a host, restore a folded message that is not a host's",
    params: messageParams,
    response: messageSchema,
  },
} as const satisfies EndpointTable;

export const foldServerEvents = [
  // To hosts, after the `message.updated` that everyone gets.
  z.object({ type: z.literal('message.folded'), message: messageSchema }),
] as const;

export const foldErrors = {
  hosts_own: { status: 403, message: "A host's own message cannot be restored." },
} as const satisfies ErrorTable;

import { z } from 'zod';
import { idSchema, pageOf, seqSchema } from './common';
import type { Conversation } from './conversations';
import type { EndpointTable } from './endpoint';
import { kindPolicies } from './kindPolicies';
import { messageParams } from './messages';
import { personSchema } from './person';

const readerSchema = personSchema.extend({ hasRead: z.boolean() });
export type Reader = z.infer<typeof readerSchema>;

export const readerEndpoints = {
  list: {
    method: 'get',
    path: '/conversations/:id/messages/:seq/readers',
    summary: 'Those in a group who were sent my message, and whether each has read it',
    params: messageParams,
    response: pageOf(readerSchema),
  },
} as const satisfies EndpointTable;

export const readerServerEvents = [
  // The conversation's `allReadSeq` has moved.
  z.object({ type: z.literal('read.all'), conversationId: idSchema, seq: seqSchema }),
] as const;

/** My messages up to this one show as read: somebody has read them, and nobody has yet to. */
export function shownAsReadSeq({
  kind,
  othersReadSeq,
  allReadSeq = 0,
}: Pick<Conversation, 'kind' | 'othersReadSeq' | 'allReadSeq'>): number {
  return kindPolicies[kind].hasPeer ? othersReadSeq : Math.min(othersReadSeq, allReadSeq);
}

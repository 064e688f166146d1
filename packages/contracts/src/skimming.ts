import { z } from 'zod';
import { idSchema, seqSchema } from './common';
import { lifetimeSchema } from './fading';
import { limits } from './limits';
import { messageSchema } from './messages';

export const skimmingClientEvents = [
  // Until the next such event, this socket needs only enough of these conversations for a list.
  z.object({
    type: z.literal('skim'),
    conversationIds: z.array(idSchema).max(limits.skimming.conversations),
  }),
] as const;

export const skimmingServerEvents = [
  // Stands for several `message.new` of a skimmed conversation, and holds the last of them.
  z.object({
    type: z.literal('message.digest'),
    message: messageSchema,
    lifetime: lifetimeSchema.optional(),
    /** The runs of `seq` that count as unread, both ends included. */
    unread: z.array(z.object({ from: seqSchema, to: seqSchema })),
  }),
] as const;

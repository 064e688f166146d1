import { z } from 'zod';
import { idSchema, numberParam, pageOf } from './common';
import type { EndpointTable } from './endpoint';
import { positionSchema } from './geo';
import { limits } from './limits';
import { messageSchema } from './messages';
import { nearbyPulseSchema } from './pulses';
import { lineSchema } from './text';
import { tipSchema } from './tips';

/** An empty one finds nothing, but makes the next search quick. */
const querySchema = lineSchema(0, limits.messageSearch.queryLength).default('');

const answerSchema = z
  .object({
    pulseId: idSchema,
    /** If it was found as a reply to a matching question, that question is its quote. */
    message: messageSchema,
    /** Set if the message is a confirmed tip. */
    tip: tipSchema.pick({ confirmations: true, fadesAt: true }).optional(),
  })
  .meta({ id: 'PlaceAnswer' });
export type PlaceAnswer = z.infer<typeof answerSchema>;

const placeAnswersSchema = pageOf(answerSchema).extend({
  /** Pulses whose title or description matches, best first. */
  matchingPulseIds: z.array(idSchema),
  /** Where a new question would reach the most people. */
  busiestPulseId: idSchema.nullable(),
  /** Every pulse that this answer names. */
  pulses: z.array(nearbyPulseSchema),
  /** The words that matched, folded, for the app to highlight. */
  words: z.array(z.string()),
});
export type PlaceAnswers = z.infer<typeof placeAnswersSchema>;

export const searchEndpoints = {
  place: {
    method: 'get',
    path: '/pulses/search',
    summary: 'The best answers to a question, from the active pulses that reach me',
    query: z.object({
      lat: numberParam(positionSchema.shape.lat),
      lng: numberParam(positionSchema.shape.lng),
      q: querySchema,
    }),
    response: placeAnswersSchema,
  },
  messages: {
    method: 'get',
    path: '/messages/search',
    summary: 'Messages that hold every word, in one of my conversations or all, newest first',
    query: z.object({
      q: querySchema,
      conversationId: idSchema.optional(),
      cursor: z
        .string()
        .regex(/^\d{1,15}_\d{1,9}_[0-9a-f-]{36}$/)
        .optional(),
    }),
    response: pageOf(messageSchema),
  },
} as const satisfies EndpointTable;

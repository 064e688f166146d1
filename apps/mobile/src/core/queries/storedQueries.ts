import {
  blockEndpoints,
  contactEndpoints,
  meetChatEndpoints,
  meSchema,
  pinSchema,
  pollStandingSchema,
  pulseEndpoints,
  serviceEndpoints,
  tipSchema,
} from '@hereabouts/contracts';
import { z } from 'zod';

const nearbyPageSchema = pulseEndpoints.nearby.response.and(z.object({ fetchedAt: z.number() }));

/** The answers that are kept on the phone, by the name in a query's `meta.persist`. */
export const storedQueries = {
  me: meSchema,
  about: serviceEndpoints.about.response,
  blocks: blockEndpoints.list.response.shape.items,
  contacts: contactEndpoints.list.response.shape.items,
  nearby: z.object({
    pages: z.array(nearbyPageSchema),
    pageParams: z.array(z.string().nullable()),
  }),
  pulse: pulseEndpoints.get.response,
  pins: z.array(pinSchema),
  tips: z.array(tipSchema),
  meetChat: meetChatEndpoints.get.response,
  pollStanding: pollStandingSchema,
};

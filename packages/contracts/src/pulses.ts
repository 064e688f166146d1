import { z } from 'zod';
import {
  idParams,
  idSchema,
  numberParam,
  oneOfNumbers,
  pageOf,
  timeSchema,
  type ErrorTable,
} from './common';
import { conversationSchema } from './conversations';
import type { EndpointTable } from './endpoint';
import { lifetimeSchema } from './fading';
import { positionSchema } from './geo';
import { limits } from './limits';
import { historyPageSchema, messageSchema } from './messages';
import { personSchema } from './person';
import { pinSchema } from './pins';
import { NEARBY_FILTERS, recentActivitySchema } from './recentActivity';
import { lineSchema, textSchema } from './text';
import { tipSchema } from './tips';

const radiusSchema = oneOfNumbers(limits.pulse.radiiM);
const lifetimeHoursSchema = oneOfNumbers(limits.pulse.lifetimesH);

/** The same for every viewer: it tells neither where the pulse is nor who started it. */
const pulseSchema = z
  .object({
    id: idSchema,
    /** Equal to `id`. */
    conversationId: idSchema,
    title: z.string(),
    description: z.string().nullable(),
    radiusM: radiusSchema,
    /** The lifetime chosen at the start. */
    lifetimeH: lifetimeHoursSchema,
    participantCount: z.int(),
    createdAt: timeSchema,
    ...lifetimeSchema.shape,
  })
  .meta({ id: 'Pulse' });
export type Pulse = z.infer<typeof pulseSchema>;

export const nearbyPulseSchema = pulseSchema
  .extend({
    /** Rounded to the nearest 50 m. */
    distanceM: z.int(),
    /** Null while it has no message. */
    activity: recentActivitySchema.nullable().default({ bars: [] }),
  })
  .meta({ id: 'NearbyPulse' });
export type NearbyPulse = z.infer<typeof nearbyPulseSchema>;

/** My name, my alias, or a fresh alias for this pulse alone. */
export const APPEARANCE_CHOICES = ['name', 'alias', 'fresh'] as const;
export type AppearanceChoice = (typeof APPEARANCE_CHOICES)[number];

/** Without `as`, my pulse visibility decides how I appear. */
const entrySchema = positionSchema.extend({ as: z.enum(APPEARANCE_CHOICES).optional() });
export type PulseEntry = z.infer<typeof entrySchema>;

/** What a member chooses in the composer. */
export const pulseChoicesSchema = z.object({
  title: lineSchema(limits.pulse.minTitleLength, limits.pulse.titleLength),
  description: textSchema(0, limits.pulse.descriptionLength).nullish(),
  radiusM: radiusSchema,
  lifetimeH: lifetimeHoursSchema,
});
export type PulseChoices = z.infer<typeof pulseChoicesSchema>;

/** What its creator can change later. What is left out stays as it is. */
const pulseEditSchema = pulseChoicesSchema
  .pick({ title: true, description: true })
  .extend({ photosOff: z.boolean() })
  .partial();
export type PulseEdit = z.infer<typeof pulseEditSchema>;

const positionQuerySchema = z.object({
  lat: numberParam(positionSchema.shape.lat),
  lng: numberParam(positionSchema.shape.lng),
});

const nearbyQuerySchema = positionQuerySchema.extend({
  filter: z.enum(NEARBY_FILTERS).optional(),
  /** For watching a spot: the answer stays empty until something starts. */
  startedAfter: timeSchema.optional(),
  /** Words that the title must hold, whatever their case, accents and order. */
  q: lineSchema(0, limits.search.queryLength).optional(),
  cursor: z
    .string()
    .regex(/^\d{1,4}_\d{1,15}_[0-9a-f-]{36}$/)
    .optional(),
});
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

/** Its `items` are the last messages, newest first. */
const peekSchema = pageOf(messageSchema).extend({
  pins: z.array(pinSchema),
  /** Only those that somebody has confirmed. */
  tips: z.array(tipSchema),
  pulse: pulseSchema,
  distanceM: nearbyPulseSchema.shape.distanceM,
  /** The alias under which I wrote here before leaving. Joining brings it back. */
  returningAs: personSchema.optional(),
});
export type Peek = z.infer<typeof peekSchema>;

const pulseActivitySchema = z
  .object({
    /** Every text and poll that was accepted, including those deleted since. */
    messageCount: z.int(),
    /** Everyone who ever joined. Only once closed, or it would unmask a return under an alias. */
    peopleCount: z.int().optional(),
    bucketMs: z.int(),
    /** Messages in each `bucketMs` from the start until now, or until it faded. */
    buckets: z.array(z.int()),
  })
  .meta({ id: 'PulseActivity' });
export type PulseActivity = z.infer<typeof pulseActivitySchema>;

export const pulseEndpoints = {
  create: {
    method: 'post',
    path: '/pulses',
    summary: 'Start a pulse where I am; sent again with the same clientId, it starts only one',
    body: pulseChoicesSchema.extend({ ...entrySchema.shape, clientId: idSchema.optional() }),
    response: pulseSchema,
  },
  nearby: {
    method: 'get',
    path: '/pulses/nearby',
    summary: 'A page of the active pulses that reach me, nearest first, then by latest activity',
    query: nearbyQuerySchema,
    response: pageOf(nearbyPulseSchema),
    tagged: true,
  },
  mine: {
    method: 'get',
    path: '/pulses/mine',
    summary: 'The active pulses that I started, oldest first',
    response: pageOf(pulseSchema),
  },
  get: {
    method: 'get',
    path: '/pulses/:id',
    summary: 'A pulse, until it is deleted',
    params: idParams,
    response: pulseSchema,
  },
  peek: {
    method: 'get',
    path: '/pulses/:id/peek',
    summary: 'From inside its radius, the pins, tips and last messages of an active pulse',
    params: idParams,
    query: positionQuerySchema,
    response: peekSchema,
  },
  edit: {
    method: 'patch',
    path: '/pulses/:id',
    summary: 'As its creator, change the title or description of an active pulse',
    params: idParams,
    body: pulseEditSchema,
    response: pulseSchema,
  },
  join: {
    method: 'post',
    path: '/pulses/:id/join',
    summary: 'Join a pulse from inside its radius, and get all that its screen first draws',
    params: idParams,
    body: entrySchema,
    response: pulseSchema.extend({ conversation: conversationSchema, history: historyPageSchema }),
  },
  end: {
    method: 'post',
    path: '/pulses/:id/end',
    summary: 'As its creator, end a pulse early',
    params: idParams,
    response: pulseSchema,
  },
  sweep: {
    method: 'delete',
    path: '/pulses/:id/personas/:personId/messages',
    summary: 'As a host, remove all that the account behind a persona wrote here',
    params: idParams.extend({ personId: idSchema }),
  },
  appearance: {
    method: 'get',
    path: '/pulses/:id/appearance',
    summary: 'Whether I can show my name here, which needs an alias that I use nowhere else',
    params: idParams,
    response: z.object({ canShowName: z.boolean() }),
  },
  showName: {
    method: 'post',
    path: '/pulses/:id/appearance/name',
    summary: 'Show my name in place of my alias here, on my earlier messages too',
    params: idParams,
  },
  activity: {
    method: 'get',
    path: '/pulses/:id/activity',
    summary: 'As a participant, how many messages a pulse has had over time',
    params: idParams,
    response: pulseActivitySchema,
  },
} as const satisfies EndpointTable;

export const pulseServerEvents = [
  z.object({
    type: z.literal('pulse.edited'),
    ...pulseSchema.pick({ conversationId: true, title: true, description: true }).shape,
    photosOff: z.boolean().optional(),
  }),
] as const;

export const pulseErrors = {
  pulse_limit: {
    status: 409,
    message: `You already have ${limits.pulse.activePerOwner} active pulses.`,
  },
  alias_in_use: { status: 409, message: 'You use this alias elsewhere too.' },
  out_of_range: { status: 403, message: 'You are too far away to join this pulse.' },
  location_sharing_off: { status: 403, message: 'Location sharing is switched off.' },
} as const satisfies ErrorTable;

import { z } from 'zod';
import { idParams, idSchema, pageOf, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { positionSchema } from './geo';
import { limits } from './limits';
import { cardChoicesSchema, cardDetailsSchema, cardSchema, myCardSchema } from './meetCards';
import { arrivalSchema, planSchema, proposalSchema } from './meetPlans';
import { personSchema } from './person';

const openerSchema = z.enum(['hello', 'food', 'coffee', 'walk', 'music', 'again']);
export type WaveOpener = z.infer<typeof openerSchema>;

/** An accepted wave's opener becomes the first message of the chat. */
export const waveOpeners = {
  hello: 'Hi! Fancy a chat?',
  food: 'Want to grab some food?',
  coffee: 'Time for a coffee?',
  walk: 'Up for a walk?',
  music: 'Want to catch some music?',
  again: 'Good talking with you. Carry on?',
} as const satisfies Record<WaveOpener, string>;

/** A wave tells nothing of what became of it: it is there until it is accepted or lapses. */
const waveSchema = z
  .object({
    id: idSchema,
    /** The other person. Their `id` is the wave's, which its recipient can block as a persona. */
    person: personSchema,
    /** The `knownAs` of their card or persona. */
    knownAs: idSchema,
    /** Their card as it was, unless the wave was made in a pulse. */
    card: cardDetailsSchema.nullable(),
    /** Given with a card. */
    newHere: z.boolean().optional(),
    pulseId: idSchema.nullable(),
    /** How I appear to them, in the chat too. */
    me: personSchema,
    opener: openerSchema,
    lapsesAt: timeSchema,
  })
  .meta({ id: 'Wave' });
export type Wave = z.infer<typeof waveSchema>;

const waveTargetSchema = z.xor(
  [z.object({ cardId: idSchema }), z.object({ personaId: idSchema })],
  { error: 'Give either cardId or personaId' }
);
export type WaveTarget = z.infer<typeof waveTargetSchema>;

const meetStatusSchema = z
  .object({
    /** The intro is complete. */
    introduced: z.boolean(),
    wavesOn: z.boolean(),
    card: myCardSchema.nullable(),
    /** Whether a card of mine would say "New here". */
    newHere: z.boolean(),
    /** Newest first, like `sent`. */
    received: z.array(waveSchema),
    sent: z.array(waveSchema),
    /** My open meet chats, and the direct chats that others led to, by whom I know the other as. */
    chats: z.array(z.object({ conversationId: idSchema, knownAs: idSchema })),
    /** The ids of my chats that hold a plan. */
    planned: z.array(idSchema),
  })
  .meta({ id: 'MeetStatus' });
export type MeetStatus = z.infer<typeof meetStatusSchema>;

/**
 * What a meet chat has beyond its messages, or the direct chat that it led to. Whether the other has
 * agreed is never told.
 */
const meetChatSchema = z
  .object({
    conversationId: idSchema,
    /** The other's card as it was, unless we met in a pulse. */
    card: cardDetailsSchema.nullable(),
    /** Given with a card. */
    newHere: z.boolean().optional(),
    /** Once we keep in touch, it is the direct chat's, and is changed there. */
    plan: planSchema.nullable(),
    /** In place of `plan`, a proposal whose time came before it was confirmed. */
    lapsedPlan: planSchema.optional(),
    /** One of us has said that we found each other. */
    met: z.boolean().default(false),
    /** I have agreed to keep in touch. */
    agreed: z.boolean(),
    /** Once both have: who the other is, and our direct chat. */
    kept: z.object({ person: personSchema, conversationId: idSchema }).nullable(),
  })
  .meta({ id: 'MeetChat' });
export type MeetChat = z.infer<typeof meetChatSchema>;

/** Confirms being 18 or older, which completes the intro. It is needed only once. */
const adult = z.boolean().optional();

export const meetEndpoints = {
  status: {
    method: 'get',
    path: '/meet',
    summary: 'My card, my waves and my open meet chats',
    batched: true,
    response: meetStatusSchema,
  },
  settings: {
    method: 'put',
    path: '/meet/settings',
    summary: 'Complete the intro, or switch waves on or off',
    body: z.object({ wavesOn: z.boolean(), adult }),
  },
  open: {
    method: 'put',
    path: '/meet/card',
    summary: 'Be open to meet from now on; a card that is open already keeps its id and alias',
    body: cardChoicesSchema.extend({ ...positionSchema.shape, adult }),
    response: myCardSchema,
  },
  move: {
    method: 'put',
    path: '/meet/card/position',
    summary: 'Take my open card along, without renewing it',
    body: positionSchema,
  },
  hide: { method: 'delete', path: '/meet/card', summary: 'Close my card and erase its cell' },
  people: {
    method: 'get',
    path: '/meet/people',
    summary: 'The cards around my own, best match first',
    response: pageOf(cardSchema),
  },
} as const satisfies EndpointTable;

export const waveEndpoints = {
  send: {
    method: 'post',
    path: '/meet/waves',
    summary: 'Wave at a card or a pulse participant; sent again, it is the same wave',
    body: z.object({ to: waveTargetSchema, opener: openerSchema }),
    // A chat if the waves crossed, or if we are talking already.
    response: z.union([z.object({ wave: waveSchema }), z.object({ conversationId: idSchema })]),
  },
  accept: {
    method: 'post',
    path: '/meet/waves/:id/accept',
    summary: 'Accept a wave, which opens a meet chat',
    params: idParams,
    response: z.object({ conversationId: idSchema }),
  },
  pass: {
    method: 'post',
    path: '/meet/waves/:id/pass',
    summary: 'Pass on a wave; its sender is not told',
    params: idParams,
  },
  withdraw: {
    method: 'delete',
    path: '/meet/waves/:id',
    summary: 'Take my wave back',
    params: idParams,
  },
} as const satisfies EndpointTable;

const onChat = { params: idParams, response: meetChatSchema };

export const meetChatEndpoints = {
  get: { ...onChat, method: 'get', path: '/meet/chats/:id', summary: 'My side of a meet chat' },
  propose: {
    ...onChat,
    method: 'put',
    path: '/meet/chats/:id/plan',
    summary: 'Propose a place and time, in place of any earlier plan',
    body: proposalSchema,
  },
  confirm: {
    ...onChat,
    method: 'post',
    path: '/meet/chats/:id/plan/confirm',
    summary: "Confirm the other's proposal",
    body: z.object({ planId: idSchema }),
  },
  cancel: {
    ...onChat,
    method: 'delete',
    path: '/meet/chats/:id/plan',
    summary: 'Cancel the plan; with a planId, only if it is still that one',
    query: z.object({ planId: idSchema.optional() }),
  },
  arrive: {
    ...onChat,
    method: 'put',
    path: '/meet/chats/:id/plan/arrival',
    summary: 'Say that I am on my way, late or there, or that we have met',
    body: z.object({ planId: idSchema, arrival: arrivalSchema }),
  },
  keep: {
    ...onChat,
    method: 'put',
    path: '/meet/chats/:id/keep',
    summary: 'Agree to keep in touch, or withdraw; when both agree, a direct chat takes over',
    body: z.object({ agreed: z.boolean() }),
  },
  end: { ...onChat, method: 'post', path: '/meet/chats/:id/end', summary: 'End a meet chat' },
} as const satisfies EndpointTable;

export const meetServerEvents = [
  // My card, settings or waves changed: fetch the status again.
  z.object({ type: z.literal('meet.changed') }),
  z.object({ type: z.literal('meet.chat'), chat: meetChatSchema }),
  z.object({ type: z.literal('wave.new'), wave: waveSchema }),
  z.object({ type: z.literal('wave.accepted'), wave: waveSchema, conversationId: idSchema }),
] as const;

export const meetErrors = {
  intro_needed: { status: 403, message: 'Confirm that you are 18 or older first.' },
  card_needed: { status: 403, message: 'Open a card of your own first.' },
  card_gone: { status: 404, message: 'That card is no longer here.' },
  cell_limit: { status: 429, message: 'Too many changes of area this hour.' },
  waves_off: { status: 403, message: 'You have switched waves off.' },
  wave_gone: { status: 404, message: 'That wave has lapsed.' },
  wave_accepted: { status: 409, message: 'That wave has been accepted already.' },
  pending_wave_limit: {
    status: 429,
    message: `You already have ${limits.meet.pendingWaves} waves waiting.`,
  },
  daily_wave_limit: { status: 429, message: 'Too many waves today.' },
  plan_time: { status: 400, message: 'Choose a time within the next two days.' },
  plan_changed: { status: 409, message: 'The plan has changed.' },
  plan_passed: { status: 409, message: 'That time has passed.' },
  plan_not_near: { status: 409, message: 'That can be said from an hour before a confirmed plan.' },
} as const satisfies ErrorTable;

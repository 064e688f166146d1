import { z } from 'zod';
import { idSchema, seqSchema, type ErrorTable } from './common';
import { personSchema } from './person';

const mediaSchema = z.enum(['audio', 'video']);
export type CallMedia = z.infer<typeof mediaSchema>;

/** `ended` was connected. `missed` rang out, or the caller gave up. */
const outcomeSchema = z.enum(['ended', 'missed', 'declined', 'busy', 'failed']);
export type CallOutcome = z.infer<typeof outcomeSchema>;

/** How a call went, kept with its log entry. */
export const callLogSchema = z.object({
  media: mediaSchema,
  outcome: outcomeSchema,
  durationMs: z.int().optional(),
});
export type CallLog = z.infer<typeof callLogSchema>;

/** WebRTC's `RTCConfiguration`. */
const iceConfigSchema = z.object({
  iceServers: z.array(
    z.object({
      urls: z.array(z.string()),
      username: z.string().optional(),
      credential: z.string().optional(),
    })
  ),
  iceTransportPolicy: z.enum(['all', 'relay']),
});
export type IceConfig = z.infer<typeof iceConfigSchema>;

/** Only the caller offers. Each offer begins a round, to which its answer and candidates belong. */
const signalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['offer', 'answer']), round: seqSchema, sdp: z.string() }),
  z.object({
    kind: z.literal('candidate'),
    round: seqSchema,
    candidate: z.string(),
    sdpMid: z.string().nullish(),
    sdpMLineIndex: z.int().nullish(),
  }),
  // The callee asks for a new round.
  z.object({ kind: z.literal('restart') }),
  z.object({ kind: z.literal('status'), muted: z.boolean(), cameraOn: z.boolean() }),
]);
export type CallSignal = z.infer<typeof signalSchema>;

const signalEvent = z.object({
  type: z.literal('call.signal'),
  callId: idSchema,
  signal: signalSchema,
});

/** How long sound has passed: 0 if it never has. */
const elapsedSchema = z.int().nonnegative();

export const callClientEvents = [
  z.object({
    type: z.literal('call.invite'),
    conversationId: idSchema,
    media: mediaSchema,
    /** Becomes the call's id, so that it can be sent again, or hung up on before any reply. */
    clientId: idSchema.optional(),
  }),
  z.object({ type: z.literal('call.accept'), callId: idSchema }),
  z.object({ type: z.literal('call.decline'), callId: idSchema }),
  z.object({
    type: z.literal('call.end'),
    callId: idSchema,
    failed: z.boolean().optional(),
    lost: z.boolean().optional(),
    /** The last reading of this device's timer. */
    elapsedMs: elapsedSchema.optional(),
  }),
  // Sent when the timer starts or stops. Without it, a call's length counts from the accept.
  z.object({
    type: z.literal('call.timer'),
    callId: idSchema,
    elapsedMs: elapsedSchema,
    running: z.boolean(),
  }),
  // Moves this device's side to its new socket. The reply is the call's latest event.
  z.object({ type: z.literal('call.resume'), callId: idSchema }),
  signalEvent,
] as const;

export const callServerEvents = [
  // To the device that calls, and to all of the callee's.
  z.object({
    type: z.literal('call.ringing'),
    callId: idSchema,
    conversationId: idSchema,
    media: mediaSchema,
    peer: personSchema,
    outgoing: z.boolean(),
    /** The caller is not my contact, and I have not accepted their chat. */
    fromStranger: z.boolean().optional(),
  }),
  // To the two devices in the call.
  z.object({
    type: z.literal('call.accepted'),
    callId: idSchema,
    ice: iceConfigSchema,
  }),
  z.object({ type: z.literal('call.missed'), callId: idSchema }),
  z.object({
    type: z.literal('call.ended'),
    callId: idSchema,
    /** With `elsewhere` the call goes on, on another of the member's devices. */
    reason: z.enum([...outcomeSchema.exclude(['missed']).options, 'elsewhere']),
    /** As in its log entry. */
    durationMs: z.int().optional(),
    /** It broke off, and nobody chose to end it. */
    lost: z.boolean().optional(),
  }),
  // To a new socket of a device that is in this call. If it was restarted meanwhile, it ends it.
  z.object({ type: z.literal('call.check'), callId: idSchema }),
  signalEvent,
] as const;

export const callErrors = {
  not_callable: { status: 400, message: 'Calls are for direct chats only.' },
  already_in_call: { status: 409, message: 'You are already in a call.' },
  not_in_call: { status: 409, message: 'The call is over, unanswered, or on another device.' },
} as const satisfies ErrorTable;

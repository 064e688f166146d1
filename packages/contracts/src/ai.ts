import { z } from 'zod';
import { idSchema, pageOf, seqSchema, timeSchema, type ErrorTable } from './common';
import type { Conversation } from './conversations';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import type { Me } from './people';
import { personSchema } from './person';
import { lineSchema, textSchema } from './text';

/** Each AI action, and its own switch among the member's settings. */
export const AI_SWITCHES = {
  draft: 'aiDrafts',
  catchup: 'aiCatchUp',
  pollOptions: 'aiPollOptions',
} as const;
export type AiAction = keyof typeof AI_SWITCHES;
export type AiSwitches = Pick<Me, 'aiEnabled' | (typeof AI_SWITCHES)[AiAction]>;

export function isAiOn(switches: AiSwitches, action: AiAction): boolean {
  return switches.aiEnabled && switches[AI_SWITCHES[action]];
}

/** What a feature is told of a conversation that it may add AI context to. */
export type ConversationOutline = Pick<Conversation, 'id' | 'kind' | 'lifetime'>;

/** What sending a draft would commit me to. `answer` claims nothing about it. */
const intentSchema = z.enum(['answer', 'yes', 'no', 'unsure', 'later', 'ask', 'reword']);
export type DraftIntent = z.infer<typeof intentSchema>;

/** Why a message gets fixed drafts. An `instruction` is addressed to the model. */
const riskSchema = z.enum(['emergency', 'personal', 'payment', 'code', 'instruction']);
export type Risk = z.infer<typeof riskSchema>;

export const DRAFT_STEERS = ['shorter', 'warmer', 'decline'] as const;
export type DraftSteer = (typeof DRAFT_STEERS)[number];

/** The part of somebody's message that calls for an answer. */
const excerptSchema = z
  .object({ seq: seqSchema, sender: personSchema, text: z.string() })
  .meta({ id: 'Excerpt' });
export type Excerpt = z.infer<typeof excerptSchema>;

/** Chosen by the caller, who then hears of each part of the answer in an event as it is ready. */
const requestIdSchema = idSchema.optional();

const draftRequestSchema = z.object({
  conversationId: idSchema,
  requestId: requestIdSchema,
  /** The message to answer. Without it, the latest that awaits my answer. */
  targetSeq: seqSchema.optional(),
  /** What I have typed so far, to be finished or reworked. */
  text: textSchema(0, limits.ai.draftLength).optional(),
  steer: z.enum(DRAFT_STEERS).optional(),
  /** Count it up to get other words for the same request. */
  variation: z.int().min(0).max(1_000_000).optional(),
});
export type DraftRequest = z.infer<typeof draftRequestSchema>;

/** Something said earlier in a pulse, from which a draft answers. */
const sourceSchema = z.object({ ...excerptSchema.shape, kind: z.enum(['tip', 'pin', 'message']) });
export type DraftSource = z.infer<typeof sourceSchema>;

const draftsSchema = z.object({
  drafts: z.array(
    z.object({ text: z.string(), intent: intentSchema, source: sourceSchema.optional() })
  ),
  mode: z.enum(['reply', 'opener', 'rework']),
  target: excerptSchema.nullable(),
  risk: riskSchema.optional(),
});
export type Drafts = z.infer<typeof draftsSchema>;
export type Draft = Drafts['drafts'][number];

const openPollSchema = z.object({
  id: idSchema,
  /** Of the poll's message. */
  seq: seqSchema,
  question: z.string(),
  closesAt: timeSchema.nullable(),
  voted: z.boolean(),
});
export type OpenPoll = z.infer<typeof openPollSchema>;

const waitingSchema = z.object({
  ...excerptSchema.shape,
  /** `last` ends a two-person chat, and may ask something without a question mark. */
  reason: z.enum(['reply', 'mention', 'question', 'last']),
});
export type Waiting = z.infer<typeof waitingSchema>;

const catchUpCardSchema = z
  .object({
    conversationId: idSchema,
    /** Null when this one summary failed, or none was asked for. */
    summary: z.string().nullable(),
    /** How many unread messages it covers, and how many older ones it leaves out. */
    messageCount: z.int(),
    messagesLeftOut: z.int(),
    /** The newest message covered: reading up to here leaves later arrivals unread. */
    throughSeq: seqSchema,
    /** What waits for me: replies and mentions before the rest, and each newest first. */
    questions: z.array(waitingSchema),
    questionsLeftOut: z.int(),
    polls: z.array(openPollSchema),
  })
  .meta({ id: 'CatchUpCard' });
export type CatchUpCard = z.infer<typeof catchUpCardSchema>;

const catchUpSchema = pageOf(catchUpCardSchema).extend({ conversationsLeftOut: z.int() });
export type CatchUp = z.infer<typeof catchUpSchema>;

const catchUpRequestSchema = z.object({
  conversationId: idSchema.optional(),
  requestId: requestIdSchema,
});
export type CatchUpRequest = z.infer<typeof catchUpRequestSchema>;

const pollOptionsRequestSchema = z.object({
  conversationId: idSchema,
  question: lineSchema(0, limits.poll.questionLength).optional(),
  /** Those already typed, which are not suggested again. */
  options: z.array(lineSchema(0, limits.poll.optionLength)).max(limits.poll.maxOptions).optional(),
});
export type PollOptionsRequest = z.infer<typeof pollOptionsRequestSchema>;

export const aiEndpoints = {
  drafts: {
    method: 'post',
    path: '/ai/drafts',
    summary: 'Three replies that I could send; nothing is sent',
    body: draftRequestSchema,
    response: draftsSchema,
  },
  waiting: {
    method: 'get',
    path: '/ai/waiting',
    summary: 'The catch-up without its summaries, which needs no model and costs no request',
    response: catchUpSchema,
  },
  catchUp: {
    method: 'post',
    path: '/ai/catchup',
    summary: 'Summaries of my latest conversations with unread messages, or of one of them',
    body: catchUpRequestSchema.prefault({}),
    response: catchUpSchema,
  },
  pollOptions: {
    method: 'post',
    path: '/ai/poll-options',
    summary: 'Options for a poll, from what people said; none if they proposed nothing',
    body: pollOptionsRequestSchema,
    response: z.object({ options: z.array(z.string()) }),
  },
  quota: {
    method: 'get',
    path: '/ai/quota',
    summary: 'How many AI requests I have left and, with none, when the limit lifts',
    response: z.object({ remaining: z.int(), retryAt: timeSchema.nullable() }),
  },
} as const satisfies EndpointTable;

export const aiServerEvents = [
  // All the drafts that are ready so far.
  z.object({ type: z.literal('ai.drafts'), requestId: idSchema, ...draftsSchema.shape }),
  z.object({ type: z.literal('ai.summary'), requestId: idSchema, card: catchUpCardSchema }),
] as const;

export const aiErrors = {
  ai_off: { status: 403, message: 'This AI feature is switched off in your settings.' },
  ai_limit: { status: 429, message: 'AI limit reached, try later' },
  ai_not_configured: { status: 501, message: 'This server has no language model.' },
  ai_failed: { status: 502, message: 'The language model gave no usable answer. Try again.' },
} as const satisfies ErrorTable;

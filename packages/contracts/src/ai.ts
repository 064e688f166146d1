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

/** What sending a draft would commit me to. */
const intentSchema = z.enum([
  'answer',
  'accept',
  'decline',
  'yes',
  'no',
  'unsure',
  'later',
  'noThanks',
  'check',
  'flexible',
  'positive',
  'negative',
  'acknowledge',
  'thank',
  'welcome',
  'greet',
  'suggest',
  'ask',
  'private',
  'deflect',
  'finish',
  'reword',
  'soften',
]);
export type DraftIntent = z.infer<typeof intentSchema>;

export const DRAFT_STEERS = ['shorter', 'warmer', 'decline'] as const;
export type DraftSteer = (typeof DRAFT_STEERS)[number];

/** The part of somebody's message that calls for an answer. */
const excerptSchema = z
  .object({ seq: seqSchema, sender: personSchema, text: z.string() })
  .meta({ id: 'Excerpt' });
export type Excerpt = z.infer<typeof excerptSchema>;

const draftRequestSchema = z.object({
  conversationId: idSchema,
  /** The message to answer. Without it, the latest that awaits my answer. */
  targetSeq: seqSchema.optional(),
  /** What I have typed so far, to be finished or reworked. */
  text: textSchema(0, limits.ai.draftLength).optional(),
  steer: z.enum(DRAFT_STEERS).optional(),
  /** Count it up to get other words for the same request. */
  variation: z.int().min(0).max(1_000_000).optional(),
});
export type DraftRequest = z.infer<typeof draftRequestSchema>;

const draftsSchema = z.object({
  drafts: z.array(z.object({ text: z.string(), intent: intentSchema })),
  mode: z.enum(['reply', 'opener', 'rework']),
  target: excerptSchema.nullable(),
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

const catchUpCardSchema = z
  .object({
    conversationId: idSchema,
    /** Null when this one summary failed. */
    summary: z.string().nullable(),
    /** How many unread messages it covers, and how many older ones it leaves out. */
    messageCount: z.int(),
    messagesLeftOut: z.int(),
    /** The newest message covered: reading up to here leaves later arrivals unread. */
    throughSeq: seqSchema,
    questions: z.array(excerptSchema),
    polls: z.array(openPollSchema),
  })
  .meta({ id: 'CatchUpCard' });
export type CatchUpCard = z.infer<typeof catchUpCardSchema>;

const catchUpSchema = pageOf(catchUpCardSchema).extend({ conversationsLeftOut: z.int() });
export type CatchUp = z.infer<typeof catchUpSchema>;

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
  catchUp: {
    method: 'post',
    path: '/ai/catchup',
    summary: 'Summaries of my latest conversations with unread messages, or of one of them',
    body: z.object({ conversationId: idSchema.optional() }).prefault({}),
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

export const aiErrors = {
  ai_off: { status: 403, message: 'This AI feature is switched off in your settings.' },
  ai_limit: { status: 429, message: 'AI limit reached, try later' },
  ai_not_configured: { status: 501, message: 'This server has no language model.' },
  ai_failed: { status: 502, message: 'The language model gave no usable answer. Try again.' },
} as const satisfies ErrorTable;

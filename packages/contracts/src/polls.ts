import { z } from 'zod';
import {
  idParams,
  idSchema,
  numberParam,
  pageOf,
  seqSchema,
  timeSchema,
  type ErrorTable,
} from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import { personSchema } from './person';
import { repeatedOptions } from './pollRules';
import { lineSchema } from './text';

const { questionLength, optionLength, minOptions, maxOptions } = limits.poll;

const optionIndexSchema = z.int().nonnegative().lt(maxOptions);
/** Empty for no vote. */
const choiceSchema = z.array(optionIndexSchema).max(maxOptions);

/** What never changes about a poll, kept with its message so that the card is drawn at once. */
export const pollOutlineSchema = z.object({
  options: z.array(z.string()),
  multi: z.boolean(),
  anonymous: z.boolean(),
  closesAt: timeSchema.nullable(),
});
export type PollOutline = z.infer<typeof pollOutlineSchema>;

/** What changes, and is the same for everyone. */
const pollTallySchema = z.object({
  /** Of two tallies, the one with the higher version is the later. */
  version: seqSchema,
  state: z.enum(['open', 'closed']),
  /** One for each option. */
  counts: z.array(z.int()),
  voterCount: z.int(),
  /** How many were in the conversation when the poll closed. */
  participantCount: z.int().optional(),
  hasRunoff: z.boolean(),
});
export type PollTally = z.infer<typeof pollTallySchema>;

export const pollStandingSchema = pollTallySchema.extend({ myVote: choiceSchema });
export type PollStanding = z.infer<typeof pollStandingSchema>;

const pollSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    /** Of its message. */
    seq: seqSchema,
    question: z.string(),
    mine: z.boolean(),
    /** It is mine, or its creator has left a group or pulse that I run. */
    canClose: z.boolean(),
    ...pollOutlineSchema.shape,
    ...pollStandingSchema.shape,
  })
  .meta({ id: 'Poll' });
export type Poll = z.infer<typeof pollSchema>;

const newPollSchema = z.object({
  /** Sending the same one again gives back the first poll. */
  clientId: idSchema,
  question: lineSchema(1, questionLength),
  options: z
    .array(lineSchema(1, optionLength))
    .min(minOptions)
    .max(maxOptions)
    .refine(options => repeatedOptions(options).length === 0, 'Must differ from each other'),
  multi: z.boolean().default(false),
  anonymous: z.boolean().default(false),
  closesAt: timeSchema.nullish(),
  /** The closed tie that this poll settles. Any participant may start its one runoff. */
  runoffOf: idSchema.nullish(),
});
export type NewPoll = z.infer<typeof newPollSchema>;

const voterSchema = z.object({
  person: personSchema,
  optionIndexes: choiceSchema,
  mine: z.boolean(),
});
export type Voter = z.infer<typeof voterSchema>;

const votersQuerySchema = z.object({
  option: numberParam(optionIndexSchema).optional(),
  cursor: idSchema.optional(),
});
export type VotersQuery = z.infer<typeof votersQuerySchema>;

/** The system line that closing posts. `values` holds the question, then the leading options. */
export const POLL_RESULT_EVENT = 'poll.closed';

export const pollEndpoints = {
  create: {
    method: 'post',
    path: '/conversations/:id/polls',
    summary: 'Post a poll',
    params: idParams,
    body: newPollSchema,
    response: pollSchema,
  },
  list: {
    method: 'get',
    path: '/conversations/:id/polls',
    summary: "A page of a conversation's polls, newest first",
    params: idParams,
    query: z.object({ cursor: numberParam(seqSchema).optional() }),
    response: pageOf(pollSchema),
  },
  get: {
    method: 'get',
    path: '/polls/:id',
    summary: 'A poll, with its counts and my vote',
    params: idParams,
    response: pollSchema,
  },
  voters: {
    method: 'get',
    path: '/polls/:id/voters',
    summary: 'A page of those who voted, or who chose one option, in id order',
    params: idParams,
    query: votersQuerySchema,
    response: pageOf(voterSchema),
  },
  close: {
    method: 'post',
    path: '/polls/:id/close',
    summary: 'Close a poll and post its result',
    params: idParams,
    response: pollSchema,
  },
} as const satisfies EndpointTable;

export const pollClientEvents = [
  // Replaces my vote or, with no options, withdraws it. The answer is `poll.voted` or `error`.
  z.object({ type: z.literal('poll.vote'), pollId: idSchema, optionIndexes: choiceSchema }),
] as const;

const address = { pollId: idSchema, conversationId: idSchema };

export const pollServerEvents = [
  // Coalesced, so versions are skipped. The last one always comes.
  z.object({ type: z.literal('poll.update'), ...address, ...pollTallySchema.shape }),
  // My vote was counted. Goes to all of my devices, and to nobody else.
  z.object({ type: z.literal('poll.voted'), ...address, ...pollStandingSchema.shape }),
] as const;

export const pollErrors = {
  poll_closed: { status: 409, message: 'This poll has closed.' },
  poll_anonymous: { status: 403, message: 'Nobody can see who voted in an anonymous poll.' },
  poll_deadline: { status: 400, message: 'The deadline must be within the next 30 days.' },
  vote_invalid: {
    status: 400,
    message: "Choose among the poll's options, each once, and only one in a single-choice poll.",
  },
  runoff_unavailable: { status: 409, message: 'Only a closed tie has a runoff, and only one.' },
} as const satisfies ErrorTable;

import { z } from 'zod';
import { callLogSchema } from './calls';
import {
  idParams,
  idSchema,
  numberParam,
  pageOf,
  refusalSchema,
  seqSchema,
  timeSchema,
} from './common';
import type { EndpointTable } from './endpoint';
import { lifetimeSchema } from './fading';
import { limits } from './limits';
import { mentionSchema, pickedPersonSchema } from './mentions';
import { personSchema } from './person';
import { photoSchema, UNCAPTIONED_TEXT, type Photo } from './photos';
import { pollOutlineSchema } from './polls';
import { textSchema } from './text';

export const REACTIONS = ['👍', '❤️', '😂', '😮', '😢', '🙏', '🎉'] as const;

const mentionsSchema = z.array(mentionSchema).optional();

/** What every message has, whatever its content. Fields that do not apply are left out. */
export const messageEnvelopeSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Its place in the conversation. Messages hidden from the viewer leave gaps. */
  seq: seqSchema,
  /** The conversation's revision at this message's last change. */
  rev: seqSchema,
  /** The text, or a poll's question. */
  text: z.string().nullable(),
  mentions: mentionsSchema,
  /** The author; for a call the caller, for a system line whoever caused it. */
  sender: personSchema,
  mine: z.boolean(),
  /** Someone else's message that replies to me or mentions me. */
  forMe: z.literal(true).optional(),
  createdAt: timeSchema,
  /** When its author last changed the text. */
  editedAt: timeSchema.optional(),
  /** On my own messages only. */
  clientId: idSchema.optional(),
  /** A tombstone: taken back by its author, or removed by someone else. */
  deleted: z.enum(['withdrawn', 'removed']).optional(),
  /** It is shown only on request: after reports, or for a word that the filter caught. */
  folded: z.enum(['reports', 'words']).optional(),
  /** It counts as unread for nobody, and raises no notification. */
  silent: z.literal(true).optional(),
  /** Only `seq` is given when the quoted message is deleted, folded or hidden from the viewer. */
  quote: z
    .object({
      seq: seqSchema,
      sender: personSchema.optional(),
      text: z.string().optional(),
      mentions: mentionsSchema,
      editedAt: timeSchema.optional(),
    })
    .optional(),
  reactions: z.array(z.object({ emoji: z.string(), count: z.int(), mine: z.boolean() })).optional(),
});

/** Deleting a message takes its content away. A new type needs its row in `contentTraits`. */
const knownMessageSchema = z.discriminatedUnion('type', [
  messageEnvelopeSchema.extend({ type: z.literal('text'), photo: photoSchema.optional() }),
  messageEnvelopeSchema.extend({
    type: z.literal('poll'),
    pollId: idSchema.optional(),
    poll: pollOutlineSchema.optional(),
  }),
  messageEnvelopeSchema.extend({ type: z.literal('call'), call: callLogSchema.optional() }),
  messageEnvelopeSchema.extend({
    type: z.literal('system'),
    /** `event`, such as `group.added`, is put into words by the app. */
    system: z
      .object({ event: z.string(), people: z.array(personSchema), values: z.array(z.string()) })
      .optional(),
  }),
]);
type KnownMessage = z.infer<typeof knownMessageSchema>;

/** What an app makes of a message that only a newer one can read. No server sends it. */
type UnknownMessage = z.infer<typeof messageEnvelopeSchema> & { type: 'unknown' };

/** A message as one viewer may see it. */
export type Message = KnownMessage | UnknownMessage;
export type MessageOf<Type extends Message['type']> = Extract<Message, { type: Type }>;
/** The types that a server stores and sends. */
export type ContentType = KnownMessage['type'];

export const messageSchema: z.ZodType<Message> = knownMessageSchema.meta({ id: 'Message' });

export function photoOf(message: Message): Photo | undefined {
  return message.type === 'text' ? message.photo : undefined;
}

/** What its sender typed, which for a photo may be nothing. */
export function captionOf({ text, photo }: { text: string | null; photo?: object }): string {
  return photo && text === UNCAPTIONED_TEXT ? '' : (text ?? '');
}

export const messageParams = idParams.extend({ seq: numberParam(seqSchema) });

const cursorSchema = z.string().regex(/^\d{1,9}$/);

/** With none of these, the newest page. */
const historyQuerySchema = z
  .object({
    /** A page's `nextCursor`, for the messages before it. */
    cursor: cursorSchema.optional(),
    /** A page's `newerCursor`, for the messages after it. */
    newerCursor: cursorSchema.optional(),
    /** The `seq` of a message, for it and its neighbours on both sides. */
    around: numberParam(seqSchema).optional(),
  })
  .refine(query => Object.values(query).filter(value => value !== undefined).length <= 1, {
    error: 'Give only one of cursor, newerCursor and around',
  });
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

/** Newest first. A cursor is null where the page reaches that end of the history. */
export const historyPageSchema = pageOf(messageSchema).extend({
  newerCursor: z.string().nullable(),
  rev: seqSchema,
  epoch: seqSchema,
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

export const messageEndpoints = {
  history: {
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'A page of history, newest message first',
    params: idParams,
    query: historyQuerySchema,
    response: historyPageSchema,
  },
  changes: {
    method: 'get',
    path: '/conversations/:id/changes',
    summary: 'Messages that are new or changed since a revision, oldest change first',
    params: idParams,
    query: z.object({ after: numberParam(seqSchema) }),
    response: z.object({
      items: z.array(messageSchema),
      /** Ask for changes after this next. */
      rev: seqSchema,
      epoch: seqSchema,
      hasMore: z.boolean(),
    }),
  },
  remove: {
    method: 'delete',
    path: '/conversations/:id/messages/:seq',
    summary: "Delete my message or, as a pulse's host, anyone's",
    params: messageParams,
    response: messageSchema,
  },
  withdraw: {
    method: 'delete',
    path: '/conversations/:id/sent/:clientId',
    summary: 'Delete my message by its client id, which needs no ack',
    params: idParams.extend({ clientId: idSchema }),
    response: messageSchema,
  },
  react: {
    method: 'put',
    path: '/conversations/:id/messages/:seq/reaction',
    summary: 'Set my one reaction to a message, or take it back with null',
    params: messageParams,
    body: z.object({ emoji: z.enum(REACTIONS).nullable() }),
    response: messageSchema,
  },
} as const satisfies EndpointTable;

export const writtenAsSchema = personSchema.pick({ id: true, kind: true });

export const messageClientEvents = [
  z
    .object({
      type: z.literal('message.send'),
      conversationId: idSchema,
      clientId: idSchema,
      text: textSchema(0, limits.message.length).optional(),
      /** With it, `text` is a caption and may be left out. */
      photoId: idSchema.optional(),
      replyToSeq: seqSchema.optional(),
      /** The text holds an "@name" for each. */
      mentions: z.array(pickedPersonSchema).max(limits.message.mentions).optional(),
      /** How I appeared when I wrote it. It is refused if I now appear otherwise. */
      writtenAs: writtenAsSchema.optional(),
    })
    .refine(({ text, photoId }) => text || photoId, {
      path: ['text'],
      error: 'Give a text or a photoId',
    }),
] as const;

export const messageServerEvents = [
  // Goes to the sender's other devices too.
  z.object({
    type: z.literal('message.new'),
    message: messageSchema,
    lifetime: lifetimeSchema.optional(),
  }),
  z.object({ type: z.literal('message.updated'), message: messageSchema }),
  z.discriminatedUnion('status', [
    z.object({
      type: z.literal('message.status'),
      status: z.literal('sent'),
      clientId: idSchema,
      id: idSchema,
      message: messageSchema,
      lifetime: lifetimeSchema.optional(),
      /** How much later the conversation now fades. */
      gainedMs: z.int().optional(),
    }),
    z.object({
      type: z.literal('message.status'),
      status: z.literal('failed'),
      clientId: z.string(),
      /** Send again after `rate_limited`, `unavailable` and `internal`; other codes are final. */
      error: refusalSchema,
    }),
  ]),
] as const;

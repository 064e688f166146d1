import { z } from 'zod';
import { alertLevelSchema } from './alerts';
import { idParams, idSchema, pageOf, seqSchema, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { lifetimeSchema } from './fading';
import { limits } from './limits';
import { messageSchema } from './messages';
import { personSchema } from './person';
import { lineSchema } from './text';

const roleSchema = z.enum(['admin', 'member']);

/** A new kind needs its row in `kindPolicies`. */
const KINDS = ['direct', 'group', 'pulse', 'meet'] as const;
/** `unknown` is what an app makes of a conversation that only a newer one can read. */
export type ConversationKind = (typeof KINDS)[number] | 'unknown';
const kindSchema: z.ZodType<ConversationKind> = z.enum(KINDS);

/** How I have arranged a conversation in my list. Nobody else is told. */
const arrangementSchema = z.object({
  pinned: z.boolean().optional(),
  /** It is archived until it has a message after this one. */
  archivedSeq: seqSchema.nullable().optional(),
  /** A reminder, which leaves my read position where it is. */
  markedUnread: z.boolean().optional(),
});

/** A conversation as one of its participants sees it. */
export const conversationSchema = z
  .object({
    /** A pulse and its conversation share one id. */
    id: idSchema,
    kind: kindSchema,
    title: z.string().nullable(),
    /** The other person in a direct or meet chat. */
    peer: personSchema.nullable(),
    /** How I appear here. */
    me: personSchema,
    /** Mine. A pulse's creator is its admin. */
    role: roleSchema,
    /** The same as `alerts` being `none`. */
    muted: z.boolean(),
    /** Left out until I choose. `alertLevelOf` gives the level that applies. */
    alerts: alertLevelSchema.optional(),
    participantCount: z.int(),
    createdAt: timeSchema,
    lastMessageAt: timeSchema,
    /** A preview: long text is cut short, and quotes and reactions are left out. */
    lastMessage: messageSchema.nullable(),
    /** Set where the preview had nothing to leave out, so that it is the message itself. */
    lastMessageWhole: z.literal(true).optional(),
    unreadCount: z.int(),
    /** Unread replies to me and mentions of me. */
    mentionCount: z.int(),
    /** Where those are, oldest first. Left out when there are none. */
    mentionSeqs: z.array(seqSchema).optional(),
    lastReadSeq: seqSchema,
    /** The furthest that anyone else has read; 0 in a crowd. */
    othersReadSeq: seqSchema,
    /** Nobody else has anything left to read up to here. Left out where there is a `peer`, or if 0. */
    allReadSeq: seqSchema.optional(),
    ...arrangementSchema.shape,
    rev: seqSchema,
    /** Changes when cached history is no longer right: a block, a new name, a deleted account. */
    epoch: seqSchema,
    /** Set until I accept, where someone who is not my contact opened this chat or added me. */
    request: z.object({ from: personSchema }).optional(),
    /** Set in a pulse whose creator has switched photos off. */
    photosOff: z.boolean().optional(),
    /** Pulses and meet chats only. */
    lifetime: lifetimeSchema.nullable(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

/** `role` is told in groups only. */
const participantSchema = personSchema.extend({ role: roleSchema.optional() });
export type Participant = z.infer<typeof participantSchema>;

const groupInvitationSchema = z.object({
  /** The group's. */
  id: idSchema,
  title: z.string(),
  from: personSchema,
});
export type GroupInvitation = z.infer<typeof groupInvitationSchema>;

const groupTitleSchema = lineSchema(1, limits.group.titleLength);
const userIdsSchema = z.array(idSchema).min(1).max(limits.group.maxOthers);

export const conversationEndpoints = {
  list: {
    method: 'get',
    path: '/conversations',
    summary: 'All my conversations, latest first',
    response: pageOf(conversationSchema),
    tagged: true,
  },
  create: {
    method: 'post',
    path: '/conversations',
    summary: 'Open the direct chat with one person, or start a named group with several',
    body: z.object({
      userIds: userIdsSchema,
      title: groupTitleSchema.optional(),
      /** Sending the same one again gives back the first group. */
      clientId: idSchema.optional(),
    }),
    response: conversationSchema,
  },
  get: {
    method: 'get',
    path: '/conversations/:id',
    summary: 'One of my conversations',
    params: idParams,
    response: conversationSchema,
  },
  mute: {
    method: 'put',
    path: '/conversations/:id/muted',
    summary: 'Mute or unmute',
    params: idParams,
    body: z.object({ muted: z.boolean() }),
    response: conversationSchema,
  },
  setAlerts: {
    method: 'put',
    path: '/conversations/:id/alerts',
    summary: 'Choose which of its messages alert me',
    params: idParams,
    body: z.object({ alerts: alertLevelSchema }),
    response: conversationSchema,
  },
  arrange: {
    method: 'patch',
    path: '/conversations/:id/arrangement',
    summary: 'Pin, archive or mark it unread in my list. What is left out stays as it is',
    params: idParams,
    body: arrangementSchema,
    response: conversationSchema,
  },
  mentions: {
    method: 'get',
    path: '/conversations/:id/mentions',
    summary: 'The unread messages that reply to me or mention me, newest first',
    params: idParams,
    response: pageOf(messageSchema),
  },
  mentionable: {
    method: 'get',
    path: '/conversations/:id/mentionable',
    summary: 'Other participants, by the beginnings of the words in their name',
    params: idParams,
    query: z.object({ q: lineSchema(0, limits.search.queryLength).default('') }),
    response: pageOf(personSchema),
  },
  read: {
    method: 'put',
    path: '/conversations/:id/read',
    summary: 'Move my read position forward, as the read event does',
    params: idParams,
    body: z.object({ seq: seqSchema }),
  },
  accept: {
    method: 'post',
    path: '/conversations/:id/accept',
    summary: 'Accept a chat or group that came from a non-contact, as typing or writing there does',
    params: idParams,
    response: conversationSchema,
  },
  leave: {
    method: 'post',
    path: '/conversations/:id/leave',
    summary: 'Leave a group or a pulse',
    params: idParams,
  },
  participants: {
    method: 'get',
    path: '/conversations/:id/participants',
    summary: 'A page of participants, in id order',
    params: idParams,
    query: z.object({ cursor: idSchema.optional() }),
    response: pageOf(participantSchema),
  },
  removeParticipant: {
    method: 'delete',
    path: '/conversations/:id/participants/:personId',
    summary: 'As admin, remove someone from a group, or for good from a pulse',
    params: idParams.extend({ personId: idSchema }),
  },
} as const satisfies EndpointTable;

export const groupEndpoints = {
  rename: {
    method: 'patch',
    path: '/conversations/:id',
    summary: 'As admin, rename a group',
    params: idParams,
    body: z.object({ title: groupTitleSchema }),
    response: conversationSchema,
  },
  add: {
    method: 'post',
    path: '/conversations/:id/participants',
    summary: 'As admin, add people to a group',
    params: idParams,
    body: z.object({ userIds: userIdsSchema }),
    response: conversationSchema.extend({
      /** Those who had left it. They are invited back instead of being added. */
      invitedIds: z.array(idSchema),
    }),
  },
  invitations: {
    method: 'get',
    path: '/groups/invitations',
    summary: 'The groups that I left and have been invited back to',
    batched: true,
    response: pageOf(groupInvitationSchema),
  },
  rejoin: {
    method: 'post',
    path: '/groups/invitations/:id/accept',
    summary: 'Go back into that group',
    params: idParams,
    response: conversationSchema,
  },
  decline: {
    method: 'delete',
    path: '/groups/invitations/:id',
    summary: 'Stay out of that group. Nobody is told',
    params: idParams,
  },
} as const satisfies EndpointTable;

/**
 * System lines of groups. `values` holds the title for `created` and `renamed`; `people` holds
 * those added, removed or made admin.
 */
export type GroupEvent =
  `group.${'created' | 'renamed' | 'added' | 'removed' | 'left' | 'rejoined' | 'admin'}`;

export const conversationClientEvents = [
  z.object({ type: z.literal('typing'), conversationId: idSchema }),
  z.object({ type: z.literal('read'), conversationId: idSchema, seq: seqSchema }),
] as const;

export const conversationServerEvents = [
  // `person` is typing or, in a crowd, `count` people are.
  z.object({
    type: z.literal('typing'),
    conversationId: idSchema,
    person: personSchema.optional(),
    count: z.int().optional(),
  }),
  // Someone else has read up to `seq` or, with `mine`, I have on another device.
  z.object({
    type: z.literal('read'),
    conversationId: idSchema,
    seq: seqSchema,
    mine: z.boolean(),
  }),
  // It is new to me, or its details changed: fetch it again.
  z.object({ type: z.literal('conversation.changed'), conversationId: idSchema }),
  // These people look different from revision `rev` on. A history of the epoch just before `epoch`
  // is brought up to date by putting them in.
  z.object({
    type: z.literal('people.updated'),
    conversationId: idSchema,
    people: z.array(personSchema),
    rev: seqSchema,
    epoch: z.int(),
  }),
  // I left, was removed, or it was deleted: erase it.
  z.object({
    type: z.literal('conversation.gone'),
    conversationId: idSchema,
    reason: z.enum(['left', 'removed', 'deleted']),
  }),
  z.object({ type: z.literal('groupInvitations.changed') }),
  // A pulse or a meet chat faded or was ended.
  z.object({
    type: z.literal('pulse.faded'),
    pulseId: idSchema.optional(),
    conversationId: idSchema,
    lifetime: lifetimeSchema,
  }),
] as const;

export const conversationErrors = {
  faded: { status: 409, message: 'This conversation has faded.' },
  removed: { status: 403, message: 'You were removed from this pulse.' },
  repeated_text: { status: 409, message: 'You have just sent this twice.' },
  appearance_changed: { status: 409, message: 'You appear differently since you wrote this.' },
  group_full: { status: 409, message: 'This group is full.' },
} as const satisfies ErrorTable;

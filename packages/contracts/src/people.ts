import { z } from 'zod';
import { idParams, idSchema, pageOf, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import { lineSchema } from './text';

const settingsSchema = z.object({
  pulseVisibility: z.enum(['named', 'alias']),
  messagePolicy: z.enum(['everyone', 'contacts']),
  locationSharing: z.boolean(),
  aiEnabled: z.boolean(),
  aiDrafts: z.boolean(),
  aiCatchUp: z.boolean(),
  aiPollOptions: z.boolean(),
});

export const meSchema = settingsSchema
  .extend({
    id: idSchema,
    phone: z.string(),
    /** Set once `phone` has gone to another account: when mine is deleted, unless I give a new one. */
    deleteAt: timeSchema.optional(),
    /** Null until sign-up is complete. */
    displayName: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    pulseAlias: z.string(),
    /** Set if I signed up before there were terms of use, until I accept them. */
    needsTerms: z.boolean().optional(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Me' });
export type Me = z.infer<typeof meSchema>;

const meUpdateSchema = settingsSchema
  .extend({ displayName: lineSchema(1, limits.profile.nameLength) })
  .partial();
export type MeUpdate = z.infer<typeof meUpdateSchema>;

const profileSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isContact: z.boolean(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

const phoneHashSchema = z.hash('sha256').toLowerCase();

export const meEndpoints = {
  get: {
    method: 'get',
    path: '/me',
    summary: 'My account',
    access: 'session',
    response: meSchema,
    batched: true,
  },
  update: {
    method: 'patch',
    path: '/me',
    summary: 'Change my profile or settings; setting displayName completes sign-up',
    access: 'session',
    body: meUpdateSchema,
    response: meSchema,
  },
  remove: { method: 'delete', path: '/me', summary: 'Delete my account', access: 'session' },
  acceptTerms: {
    method: 'put',
    path: '/me/terms',
    summary: 'Accept the terms of use, as an account with needsTerms',
    response: meSchema,
  },
  shuffleAlias: {
    method: 'post',
    path: '/me/alias',
    summary: 'Take a new random alias',
    access: 'session',
    response: meSchema,
  },
  setAvatar: {
    method: 'put',
    path: '/me/avatar',
    summary: 'Set my photo',
    access: 'session',
    body: z.object({ base64: z.string() }),
    maxBodyBytes: Math.ceil((limits.profile.avatarBytes * 4) / 3) + 1024,
    response: meSchema,
  },
  removeAvatar: {
    method: 'delete',
    path: '/me/avatar',
    summary: 'Remove my photo',
    access: 'session',
    response: meSchema,
  },
} as const satisfies EndpointTable;

export const peopleEndpoints = {
  search: {
    method: 'get',
    path: '/people',
    summary: 'Find members by name, or by a number with its country code',
    query: z.object({ q: lineSchema(1, limits.search.queryLength) }),
    response: pageOf(profileSchema),
  },
  get: {
    method: 'get',
    path: '/people/:id',
    summary: "A member's profile",
    params: idParams,
    response: profileSchema,
  },
  avatar: {
    method: 'get',
    path: '/avatars/:id',
    summary: 'A photo, by the unguessable id in its avatarUrl',
    access: 'public',
    params: idParams,
    mediaType: 'image/jpeg',
  },
} as const satisfies EndpointTable;

export const contactEndpoints = {
  list: {
    method: 'get',
    path: '/contacts',
    summary: 'My contacts, by name',
    response: pageOf(profileSchema),
  },
  match: {
    method: 'post',
    path: '/contacts/match',
    summary: 'Add the members among these hashed numbers to my contacts',
    body: z.object({ hashes: z.array(phoneHashSchema).max(limits.contacts.hashesPerRequest) }),
    maxBodyBytes: limits.contacts.hashesPerRequest * 80,
    response: pageOf(profileSchema),
  },
  add: { method: 'put', path: '/contacts/:id', summary: 'Add a contact', params: idParams },
  remove: {
    method: 'delete',
    path: '/contacts/:id',
    summary: 'Remove a contact',
    params: idParams,
  },
} as const satisfies EndpointTable;

export const peopleServerEvents = [
  z.object({ type: z.literal('me.updated'), me: meSchema }),
] as const;

export const peopleErrors = {
  avatar_unreadable: { status: 400, message: 'That file is not a picture.' },
  name_reserved: { status: 400, message: 'The app uses that name itself.' },
  offensive_words: { status: 400, message: 'That holds a slur or an explicit term.' },
  lookup_limit: { status: 429, message: 'Too many numbers looked up today.' },
} as const satisfies ErrorTable;

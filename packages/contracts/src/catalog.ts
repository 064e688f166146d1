import { z } from 'zod';
import { aiErrors, aiServerEvents } from './ai';
import { authErrors } from './auth';
import { blockErrors } from './blocks';
import { callClientEvents, callErrors, callServerEvents } from './calls';
import {
  conversationClientEvents,
  conversationErrors,
  conversationServerEvents,
} from './conversations';
import { meetErrors, meetServerEvents } from './meet';
import { messageClientEvents, messageServerEvents } from './messages';
import { peopleErrors, peopleServerEvents } from './people';
import { pollClientEvents, pollErrors, pollServerEvents } from './polls';
import { pulseErrors } from './pulses';
import { reportErrors } from './reports';
import { serviceClientEvents, serviceErrors, serviceServerEvents } from './service';

export const errorCatalog = {
  ...serviceErrors,
  ...authErrors,
  ...peopleErrors,
  ...blockErrors,
  ...conversationErrors,
  ...pulseErrors,
  ...meetErrors,
  ...pollErrors,
  ...callErrors,
  ...aiErrors,
  ...reportErrors,
} as const;
export type ErrorCode = keyof typeof errorCatalog;

export const clientEventSchema = z.discriminatedUnion('type', [
  ...serviceClientEvents,
  ...messageClientEvents,
  ...conversationClientEvents,
  ...pollClientEvents,
  ...callClientEvents,
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;
export type ClientEventOf<Type extends ClientEvent['type']> = Extract<ClientEvent, { type: Type }>;

export const serverEventSchema = z.discriminatedUnion('type', [
  ...serviceServerEvents,
  ...peopleServerEvents,
  ...messageServerEvents,
  ...conversationServerEvents,
  ...meetServerEvents,
  ...pollServerEvents,
  ...callServerEvents,
  ...aiServerEvents,
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

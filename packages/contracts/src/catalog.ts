import { z } from 'zod';
import { aiErrors, aiServerEvents } from './ai';
import { authErrors, authServerEvents } from './auth';
import { blockErrors } from './blocks';
import { callClientEvents, callErrors, callServerEvents } from './calls';
import {
  conversationClientEvents,
  conversationErrors,
  conversationServerEvents,
} from './conversations';
import { editErrors } from './editing';
import { foldErrors, foldServerEvents } from './folds';
import { hostErrors } from './hosts';
import { meetErrors, meetServerEvents } from './meet';
import { messageClientEvents, messageServerEvents } from './messages';
import { peopleErrors, peopleServerEvents } from './people';
import { photoErrors } from './photos';
import { pinErrors, pinServerEvents } from './pins';
import { pollClientEvents, pollErrors, pollServerEvents } from './polls';
import { pulseErrors, pulseServerEvents } from './pulses';
import { readerServerEvents } from './readers';
import { reportErrors, reportServerEvents } from './reports';
import { serviceClientEvents, serviceErrors, serviceServerEvents } from './service';
import { skimmingClientEvents, skimmingServerEvents } from './skimming';
import { tipErrors, tipServerEvents } from './tips';

export const errorCatalog = {
  ...serviceErrors,
  ...authErrors,
  ...peopleErrors,
  ...blockErrors,
  ...conversationErrors,
  ...editErrors,
  ...pulseErrors,
  ...hostErrors,
  ...pinErrors,
  ...photoErrors,
  ...foldErrors,
  ...tipErrors,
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
  ...skimmingClientEvents,
  ...pollClientEvents,
  ...callClientEvents,
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;
export type ClientEventOf<Type extends ClientEvent['type']> = Extract<ClientEvent, { type: Type }>;

export const serverEventSchema = z.discriminatedUnion('type', [
  ...serviceServerEvents,
  ...authServerEvents,
  ...peopleServerEvents,
  ...messageServerEvents,
  ...conversationServerEvents,
  ...readerServerEvents,
  ...pulseServerEvents,
  ...pinServerEvents,
  ...foldServerEvents,
  ...skimmingServerEvents,
  ...tipServerEvents,
  ...meetServerEvents,
  ...pollServerEvents,
  ...callServerEvents,
  ...aiServerEvents,
  ...reportServerEvents,
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

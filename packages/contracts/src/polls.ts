import { z } from 'zod';
import type { ErrorTable } from './common';
import type { EndpointTable } from './endpoint';

/** What never changes about a poll, kept with its message so that the card is drawn at once. */
export const pollOutlineSchema = z.object({
  options: z.array(z.string()),
  multi: z.boolean(),
  anonymous: z.boolean(),
});

export const pollEndpoints = {} as const satisfies EndpointTable;

export const pollClientEvents = [] as const;

export const pollServerEvents = [] as const;

export const pollErrors = {} as const satisfies ErrorTable;

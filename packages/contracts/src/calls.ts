import { z } from 'zod';
import type { ErrorTable } from './common';
import type { EndpointTable } from './endpoint';

/** How a call went, kept with its log entry. */
export const callLogSchema = z.object({
  media: z.enum(['audio', 'video']),
  outcome: z.enum(['ended', 'missed', 'declined', 'busy', 'failed']),
  durationMs: z.int().optional(),
});

export const callEndpoints = {} as const satisfies EndpointTable;

export const callClientEvents = [] as const;

export const callServerEvents = [] as const;

export const callErrors = {} as const satisfies ErrorTable;

import { z } from 'zod';
import { idSchema, seqSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import { textSchema } from './text';

export const reportReasons = [
  'spam',
  'harassment',
  'hate',
  'sexual',
  'danger',
  'underage',
  'other',
] as const;
export type ReportReason = (typeof reportReasons)[number];

const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('message'), conversationId: idSchema, seq: seqSchema }),
  z.object({ kind: z.literal('pulse'), pulseId: idSchema }),
  z.object({ kind: z.literal('user'), userId: idSchema }),
  z.object({ kind: z.literal('persona'), personaId: idSchema }),
  // With the card's `version`, the report is of that one, however the card has changed since.
  z.object({ kind: z.literal('card'), cardId: idSchema, version: z.int().min(0).optional() }),
  z.object({ kind: z.literal('wave'), waveId: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportEndpoints = {
  create: {
    method: 'post',
    path: '/reports',
    summary: 'Report something that I can see to the operator',
    body: z.object({
      /** Sent again for the same target, it corrects the reason and note of the first report. */
      clientId: idSchema.optional(),
      target: reportTargetSchema,
      reason: z.enum(reportReasons),
      note: textSchema(0, limits.report.noteLength).optional(),
    }),
  },
} as const satisfies EndpointTable;

export const reportErrors = {
  report_limit: { status: 429, message: 'Too many reports today.' },
} as const satisfies ErrorTable;

import { z } from 'zod';
import { idParams, idSchema, pageOf, seqSchema, timeSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';
import { reportReasons } from './reportReasons';
import { textSchema } from './text';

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

export const reportOutcomes = ['acted', 'dismissed'] as const;
export type ReportOutcome = (typeof reportOutcomes)[number];

export const reportEndpoints = {
  create: {
    method: 'post',
    path: '/reports',
    summary: 'Report something that I can see to the moderators',
    body: z.object({
      /** Sent again for the same target, it corrects the reason and note of the first report. */
      clientId: idSchema.optional(),
      target: reportTargetSchema,
      reason: z.enum(reportReasons),
      note: textSchema(0, limits.report.noteLength).optional(),
    }),
  },
  notices: {
    method: 'get',
    path: '/reports/notices',
    summary: 'My reports that have been handled, until I dismiss them, oldest first',
    batched: true,
    response: pageOf(
      z.object({
        id: idSchema,
        target: reportTargetSchema,
        outcome: z.enum(reportOutcomes),
        reportedAt: timeSchema,
      })
    ),
  },
  dismissNotice: {
    method: 'delete',
    path: '/reports/notices/:id',
    summary: 'Dismiss one of them',
    params: idParams,
  },
} as const satisfies EndpointTable;

export const reportServerEvents = [
  // Fetch the notices again.
  z.object({ type: z.literal('reports.handled') }),
] as const;

export const reportErrors = {
  report_limit: { status: 429, message: 'Too many reports today.' },
} as const satisfies ErrorTable;

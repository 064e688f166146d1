import { DAY_MS, phoneSchema, timeSchema, type EndpointTable } from '@hereabouts/contracts';
import { z } from 'zod';

const LONGEST_STEP_MS = 3650 * DAY_MS;

/** What the dev server adds to the public API. */
export const devEndpoints = {
  code: {
    method: 'get',
    path: '/dev/codes/:phone',
    summary: 'Dev only: the latest code for a number',
    access: 'public',
    params: z.object({ phone: phoneSchema }),
    response: z.object({ code: z.string() }),
  },
  advanceClock: {
    method: 'post',
    path: '/dev/clock',
    summary: "Dev only: move this process's clock forward, and run what has come due",
    access: 'public',
    body: z.object({ advanceMs: z.number().min(0).max(LONGEST_STEP_MS).overwrite(Math.round) }),
    response: z.object({ now: timeSchema }),
  },
} as const satisfies EndpointTable;

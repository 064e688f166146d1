import type { EndpointTable } from '@hereabouts/contracts';
import { z } from 'zod';
import { CAST_NAMES } from './cast';

/** What `npm run dev` adds to the dev server, for the preview's panel. */
export const townEndpoints = {
  status: {
    method: 'get',
    path: '/dev/town',
    summary: "Dev only: how far ahead the server's clock is, and whether AI is canned",
    access: 'public',
    response: z.object({ clockOffsetMs: z.number(), aiCanned: z.boolean() }),
  },
  signIn: {
    method: 'post',
    path: '/dev/town/sessions',
    summary: 'Dev only: a session for a demo member',
    access: 'public',
    body: z.object({ name: z.string().pipe(z.enum(CAST_NAMES)) }),
    response: z.object({ token: z.string() }),
  },
  topUp: {
    method: 'post',
    path: '/dev/town/top-up',
    summary: 'Dev only: bring back what has faded from the demo town',
    access: 'public',
  },
} as const satisfies EndpointTable;

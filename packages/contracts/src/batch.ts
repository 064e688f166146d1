import { z } from 'zod';
import { pageOf } from './common';
import type { Endpoint } from './endpoint';

export const batchEndpoint = {
  method: 'get',
  path: '/batch',
  summary: 'The answers of several small routes about my account, for the headers of one',
  /** Separated by commas. Each must be a `batched` endpoint's, and counts once. */
  query: z.object({ paths: z.string() }),
  /** In the order asked. `id` is the place in that order. */
  response: pageOf(z.object({ id: z.string(), answer: z.unknown() })),
  tagged: true,
} as const satisfies Endpoint;

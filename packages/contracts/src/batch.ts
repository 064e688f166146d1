import { z } from 'zod';
import { pageOf } from './common';
import type { Endpoint } from './endpoint';

export const batchEndpoint = {
  method: 'get',
  path: '/batch',
  summary: 'The answers of the small routes about my account, for the headers of one',
  /** One for each `batched` endpoint. `id` is its place in the list. */
  response: pageOf(z.object({ id: z.string(), path: z.string(), answer: z.unknown() })),
  tagged: true,
} as const satisfies Endpoint;

import type { z } from 'zod';

/** One HTTP call. The server's routes, the app's client and the OpenAPI document all read it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** `member`, the default, needs a finished profile; `session` needs only a token. */
  access?: 'public' | 'session' | 'member';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Set, in place of `body`, where the body is a file's bytes. */
  bodyMediaType?: string;
  /** For the few bodies that may be larger than `limits.transport.jsonBytes`. */
  maxBodyBytes?: number;
  /** Without one, the answer is an empty 204. */
  response?: z.ZodType;
  /** Set for a list that apps fetch again and again: it has an ETag, and can come as a delta. */
  tagged?: true;
  /** Set for a small GET without input, which may also be asked for through `batchEndpoint`. */
  batched?: true;
  /** Set where the answer is a file of this media type. */
  mediaType?: string;
}

type Part = 'params' | 'query' | 'body';

type FileBody<E> = E extends { bodyMediaType: string } ? { body: Uint8Array } : unknown;

/** What a caller hands in. */
export type EndpointInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
} & FileBody<E>;

/** What a handler receives, after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
} & FileBody<E>;

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export type EndpointTable = Record<string, Endpoint>;

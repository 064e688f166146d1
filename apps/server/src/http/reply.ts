import { constants, gzipSync } from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

/** Below this, gzip saves little more than its headers cost. */
const COMPRESSED_FROM = 512;
/** With zlib's default sizes, setting up its memory takes half the time, and lists come out no smaller. */
const GZIP = { level: constants.Z_BEST_SPEED, windowBits: 14, memLevel: 7, chunkSize: 4096 };

/** An answer of the API, before the headers that all of them have. */
export interface Reply<Body = string> {
  status: number;
  json?: Body;
  headers?: Record<string, string>;
}

/** Hono's `compress` and `etag` go through web streams, at several times the CPU of a whole request. */
export function compressed(reply: Reply, context: Context): Reply<string | Buffer<ArrayBuffer>> {
  const { status, json } = reply;
  if (!json || json.length < COMPRESSED_FROM) return reply;
  // No cache may store an answer, so none needs `Vary`.
  const encoding = accepts(context, { header: 'Accept-Encoding', supports: ['gzip'], default: '' });
  if (!encoding) return reply;
  return {
    status,
    json: gzipSync(json, GZIP),
    headers: { ...reply.headers, 'content-encoding': encoding },
  };
}

import { isAscii } from 'node:buffer';
import type { IncomingMessage } from 'node:http';
import { limits } from '@hereabouts/contracts';
import { parseJson, Refusal } from '../platform/refusal';

/** As many as a body of the ordinary size can hold. */
const MAX_VALUES = limits.transport.jsonBytes / 2;

const utf8 = new TextDecoder();

/** The most that a body can turn out to be. One that is declared to be too large is refused unread. */
export function expectedBytes(request: IncomingMessage, maxBytes: number): number {
  const bytes = Number(request.headers['content-length'] ?? maxBytes);
  if (bytes > maxBytes) throw new Refusal('too_large');
  return bytes;
}

export async function* bodyChunks(
  request: IncomingMessage,
  maxBytes: number
): AsyncGenerator<Buffer> {
  let bytesLeft = expectedBytes(request, maxBytes);
  // The connection must outlive a refusal, which is sent over it.
  for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    bytesLeft -= chunk.length;
    if (bytesLeft < 0) throw new Refusal('too_large');
    yield chunk;
  }
}

export async function readBody(request: IncomingMessage, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of bodyChunks(request, maxBytes)) chunks.push(chunk);
  return Buffer.concat(chunks);
}

/**
 * A large body is a file in base64 or a list of hashes. Parsing costs by the number of values far
 * more than by length, so a body that is neither is refused before it is parsed.
 */
export function parseJsonBody(body: Buffer): unknown {
  if (body.length > limits.transport.jsonBytes && (!isAscii(body) || hasTooManyValues(body))) {
    throw new Refusal('invalid_request', {
      message: `A body this large must be ASCII, with at most ${MAX_VALUES} values.`,
    });
  }
  return parseJson(utf8.decode(body) || '{}');
}

function hasTooManyValues(body: Buffer): boolean {
  let values = 0;
  for (const mark of '[{,') {
    for (let at = body.indexOf(mark); at >= 0; at = body.indexOf(mark, at + 1)) {
      if (++values > MAX_VALUES) return true;
    }
  }
  return false;
}

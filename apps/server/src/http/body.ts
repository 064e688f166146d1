import { isAscii } from 'node:buffer';
import type { IncomingMessage } from 'node:http';
import { limits } from '@hereabouts/contracts';
import { parseJson, Refusal } from '../platform/refusal';

/** As many as a body of the ordinary size can hold. */
const MAX_VALUES = limits.transport.jsonBytes / 2;
const VALUE_MARKS = Buffer.from('[{,');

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

export async function readAll(chunks: AsyncIterable<Buffer>): Promise<Buffer> {
  const all: Buffer[] = [];
  for await (const chunk of chunks) all.push(chunk);
  return Buffer.concat(all);
}

/**
 * Large JSON is a file in base64 or a list of hashes. Parsing costs by the number of values far
 * more than by length, so a body that is neither is refused as soon as that shows.
 */
export async function* jsonChunks(
  request: IncomingMessage,
  maxBytes: number
): AsyncGenerator<Buffer> {
  let [bytes, values] = [0, 0];
  for await (const chunk of bodyChunks(request, maxBytes)) {
    bytes += chunk.length;
    values += countValues(chunk);
    if (bytes > limits.transport.jsonBytes && (values > MAX_VALUES || !isAscii(chunk))) {
      throw new Refusal('invalid_request', {
        message: `A body this large must be ASCII, with at most ${MAX_VALUES} values.`,
      });
    }
    yield chunk;
  }
}

function countValues(json: Buffer): number {
  let values = 0;
  for (const mark of VALUE_MARKS) {
    for (let at = json.indexOf(mark); at >= 0; at = json.indexOf(mark, at + 1)) values++;
  }
  return values;
}

export function parseJsonBody(body: Buffer): unknown {
  return parseJson(utf8.decode(body) || '{}');
}

import { isAscii } from 'node:buffer';
import { limits } from '@hereabouts/contracts';
import { parseJson, Refusal } from '../platform/refusal';

/** As many as a body of the ordinary size can hold. */
const MAX_VALUES = limits.transport.jsonBytes / 2;

/**
 * A large body is a file in base64 or a list of hashes. Parsing costs by the number of values far
 * more than by length, so a body that is neither is refused before it is parsed.
 */
export function parseLargeJson(body: Buffer): unknown {
  if (body.length > limits.transport.jsonBytes && (!isAscii(body) || hasTooManyValues(body))) {
    throw new Refusal('invalid_request', {
      message: `A body this large must be ASCII, with at most ${MAX_VALUES} values.`,
    });
  }
  return parseJson(body.toString() || '{}');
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

import { batchEndpoint, tolerant, type Endpoint } from '@hereabouts/contracts';
import { ApiError } from './ApiError';

type Request = (endpoint: Endpoint, input?: { query: object }) => Promise<unknown>;

export function readAnswer({ response }: Endpoint, data: unknown): unknown {
  const answer = response && tolerant(response).safeParse(data);
  if (!answer?.success) throw new ApiError('bad_response');
  return answer.data;
}

/**
 * After a reconnect, every feature asks for its part of the account at the same moment, and the headers
 * would outweigh the answers. So calls that are made together share one request.
 */
export function batching(request: Request): (endpoint: Endpoint) => Promise<unknown> {
  let gathering: { paths: Set<string>; answer?: Promise<unknown> } | undefined;

  return async endpoint => {
    const batch = (gathering ??= { paths: new Set() });
    batch.paths.add(endpoint.path);
    await Promise.resolve();
    if (gathering === batch) gathering = undefined;
    if (batch.paths.size === 1) return request(endpoint);

    const paths = [...batch.paths].sort();
    batch.answer ??= request(batchEndpoint, { query: { paths: paths.join() } });
    const { items } = batchEndpoint.response.parse(await batch.answer);
    return readAnswer(endpoint, items[paths.indexOf(endpoint.path)]?.answer);
  };
}

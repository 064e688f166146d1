import { batchEndpoint, tolerant, type Endpoint } from '@hereabouts/contracts';
import { ApiError } from './ApiError';

type Request = (endpoint: Endpoint) => Promise<unknown>;

export function readAnswer({ response }: Endpoint, data: unknown): unknown {
  const answer = response && tolerant(response).safeParse(data);
  if (!answer?.success) throw new ApiError('bad_response');
  return answer.data;
}

/**
 * After a reconnect, every feature asks for its part of the account at the same moment, and the headers
 * would outweigh the answers. So calls that are made together share one request. It always asks
 * for every part, so that the last answer can stand for the next, whichever calls that was made for.
 */
export function batching(request: Request): (endpoint: Endpoint) => Promise<unknown> {
  let gathering: { paths: Set<string>; answer?: Promise<unknown> } | undefined;

  return async endpoint => {
    const batch = (gathering ??= { paths: new Set() });
    batch.paths.add(endpoint.path);
    await Promise.resolve();
    if (gathering === batch) gathering = undefined;
    if (batch.paths.size === 1) return request(endpoint);

    batch.answer ??= request(batchEndpoint);
    const { items } = batchEndpoint.response.parse(await batch.answer);
    return readAnswer(endpoint, items.find(({ path }) => path === endpoint.path)?.answer);
  };
}

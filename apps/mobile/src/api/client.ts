import {
  refusalSchema,
  SECOND_MS,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type SessionEnd,
  type SuspensionNotice,
} from '@hereabouts/contracts';
import axios, { AxiosError, isCancel, type AxiosResponse, type GenericAbortSignal } from 'axios';
import { z } from 'zod';
import { ApiError } from './ApiError';
import { batching, readAnswer } from './batching';
import type { Clock } from './clock';
import { createHeldLists } from './heldLists';
import { parseJson } from './parseJson';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

const errorBodySchema = z.object({ error: refusalSchema });

interface CallOptions {
  signal?: GenericAbortSignal;
  timeoutMs?: number;
  /** Hears what share of the body has left the phone. */
  onProgress?: (share: number) => void;
}

type CallArguments<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? [input?: Record<string, never>, options?: CallOptions]
  : [input: EndpointInput<E>, options?: CallOptions];

interface RequestParts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export interface Api {
  /** Resolves with the validated answer, or throws an `ApiError`. */
  call: <E extends Endpoint>(
    endpoint: E,
    ...rest: CallArguments<E>
  ) => Promise<E extends { mediaType: string } ? Uint8Array : EndpointResponse<E>>;
  /** The full address of a path on the server, such as an `avatarUrl`. */
  url: (path: string) => string;
}

interface ApiOptions {
  serverUrl: string;
  clock: Clock;
  token: () => string | null;
  onSessionEnded?: (reason?: SessionEnd) => void;
  /** My own account was refused as suspended. If that ends the session, this is called first. */
  onSuspended?: (suspension: SuspensionNotice) => void;
}

function fillPath(path: string, params: RequestParts['params']): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));
}

function transportError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled');
  const timedOut = error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT;
  return new ApiError(timedOut ? 'timeout' : 'offline');
}

function refusalOf({ data, status }: AxiosResponse<unknown>, now: number): ApiError {
  const body = errorBodySchema.safeParse(data);
  if (body.success) return ApiError.fromRefusal(body.data.error, now);
  // Something in between answered: a proxy, or the sign-in page of a public network.
  if (status === 413) return new ApiError('too_large');
  return new ApiError(status >= 500 ? 'unavailable' : 'bad_response');
}

export function createApi({
  serverUrl,
  clock,
  token,
  onSessionEnded,
  onSuspended,
}: ApiOptions): Api {
  const http = axios.create({
    baseURL: serverUrl,
    // The server reads no Accept header, and axios's own is long.
    headers: { Accept: null },
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });
  const revalidate = createHeldLists();

  async function request(
    endpoint: Endpoint,
    { params, query, body }: RequestParts = {},
    { signal, onProgress, timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {}
  ): Promise<unknown> {
    const bearer = endpoint.access === 'public' ? null : token();
    const correctClock = clock.expectReading();
    const held = endpoint.tagged && revalidate(endpoint.path, query);
    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: fillPath(endpoint.path, params),
        params: query,
        data: body,
        headers: {
          ...held?.headers,
          ...(bearer && { Authorization: `Bearer ${bearer}` }),
          ...(endpoint.bodyMediaType && { 'Content-Type': endpoint.bodyMediaType }),
        },
        responseType: endpoint.mediaType ? 'arraybuffer' : undefined,
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
        timeout: timeoutMs,
        signal,
      })
      .then(received => held?.complete(received) ?? received)
      .catch((error: unknown) => {
        throw transportError(error);
      });
    correctClock(String(response.headers[SERVER_TIME_HEADER]));

    if (response.data instanceof ArrayBuffer) {
      const bytes = new Uint8Array(response.data);
      if (response.headers['content-type'] === endpoint.mediaType) return bytes;
      // Anything else is a refusal, which is short and in ASCII, or a stranger's page.
      response.data = parseJson(String.fromCharCode(...bytes.subarray(0, 1024)), errorBodySchema);
    }
    if (response.status >= 300) {
      const refusal = refusalOf(response, clock.now());
      if (refusal.code === (bearer ? 'unauthorized' : 'account_suspended')) {
        const { sessionEnd, suspension } = errorBodySchema.parse(response.data).error;
        if (suspension) onSuspended?.(suspension);
        if (bearer) onSessionEnded?.(sessionEnd);
      }
      throw refusal;
    }
    if (!endpoint.response && response.status === 204) return undefined;
    return readAnswer(endpoint, response.data);
  }

  const inBatch = batching(request);
  const call: typeof request = (endpoint, ...rest) =>
    endpoint.batched ? inBatch(endpoint) : request(endpoint, ...rest);

  return { call: call as Api['call'], url: path => http.getUri({ url: path }) };
}

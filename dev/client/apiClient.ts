import {
  refusalSchema,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type RefusalBody,
} from '@hereabouts/contracts';

export class ApiRefusal extends Error {
  readonly code: string;
  readonly retryAt: string | undefined;
  readonly userIds: string[] | undefined;

  constructor(
    refusal: RefusalBody,
    readonly status?: number
  ) {
    super(`${refusal.code}: ${refusal.message}`);
    this.code = refusal.code;
    this.retryAt = refusal.retryAt;
    this.userIds = refusal.userIds;
  }
}

export interface LooseInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

/** With its query string. */
export function pathOf(endpoint: Endpoint, { params, query = {} }: LooseInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? '')
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.set(name, String(value));
  }
  return search.size > 0 ? `${path}?${search}` : path;
}

/** The public HTTP API from Node, for the demo town, tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string
  ) {}

  /** Checks the answer against its contract but hands it over untouched, extra fields and all. */
  async call<E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>
  ): Promise<EndpointResponse<E>> {
    const response = await this.request(endpoint, input as LooseInput);
    if (!response.ok) {
      const { error } = (await response.json()) as { error: unknown };
      throw new ApiRefusal(refusalSchema.parse(error), response.status);
    }
    const answer: unknown = endpoint.response && (await response.json());
    endpoint.response?.parse(answer);
    return answer as EndpointResponse<E>;
  }

  request(endpoint: Endpoint, input: LooseInput = {}, signal?: AbortSignal): Promise<Response> {
    return fetch(this.baseUrl + pathOf(endpoint, input), {
      method: endpoint.method.toUpperCase(),
      headers: {
        'content-type': endpoint.bodyMediaType ?? 'application/json',
        ...(this.token && { authorization: `Bearer ${this.token}` }),
      },
      body:
        input.body instanceof Uint8Array ? new Uint8Array(input.body) : JSON.stringify(input.body),
      signal,
    });
  }
}

import type { RequestListener } from 'node:http';
import {
  batchEndpoint,
  errorCatalog,
  limits,
  SECOND_MS,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type Identified,
  type Page,
} from '@hereabouts/contracts';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import type { Caller } from '../platform/caller';
import type { Clock } from '../platform/clock';
import { Hook } from '../platform/hook';
import { asRefusal, type Logger } from '../platform/log';
import { found, parseInput, Refusal } from '../platform/refusal';
import type { Admission } from './admission';
import { bodyChunks, expectedBytes, jsonChunks, parseJsonBody, readAll } from './body';
import { openApiDocument } from './openApi';
import { compressed, type Reply } from './reply';
import { taggedList } from './taggedList';
import { Uploads } from './uploads';

interface Env {
  Bindings: HttpBindings;
  Variables: {
    caller?: Caller;
    address?: string;
    route?: string;
    /** In a `site`: also counts the visit as `action`, and gives the address. */
    admit: (action: string) => string;
  };
}

/** Hono itself, for what is no part of the API. */
export type Site = Hono<Env>;

type HandlerRequest<E extends Endpoint> = EndpointRequest<E> &
  (E extends { access: 'public' } ? { address: string } : Caller) & {
    /** Aborted when the caller hangs up. */
    signal: AbortSignal;
  };

type Answer<E extends Endpoint> = E extends { mediaType: string } ? Response : EndpointResponse<E>;
type Handler<E extends Endpoint> = (request: HandlerRequest<E>) => Promise<Answer<E>> | Answer<E>;

/** Serves the contracts' endpoints: signs the caller in, validates, and shapes refusals. */
export class Router {
  readonly endpoints: Endpoint[] = [];
  /** `route` is the endpoint's pattern: a real path or query could hold a number or a position. */
  readonly served = new Hook<{ route: string; status: number; ms: number }>();
  private readonly hono = new Hono<Env>();
  private readonly uploads = new Uploads();
  /** The handlers of `batched` endpoints, by path. */
  private readonly batched = new Map<string, (caller: Caller) => unknown>();

  constructor(
    private readonly admission: Admission,
    private readonly clock: Clock,
    log: Logger
  ) {
    this.hono.use(async (context, next) => {
      const startedAt = performance.now();
      await next();
      const ms = Math.round((performance.now() - startedAt) * 10) / 10;
      const request = { route: context.get('route') ?? 'other', status: context.res.status, ms };
      log.info(request, 'request');
      await this.served.run(request);
    });
    let document: string | undefined;
    this.hono.get('/openapi.json', context => {
      admission.admitVisitor(context.env.incoming);
      document ??= JSON.stringify(openApiDocument(this.endpoints));
      return this.respond(compressed({ status: 200, json: document }, context));
    });
    this.route(batchEndpoint, async request => {
      const items = await Promise.all(
        [...this.batched].map(async ([path, handle], place) => ({
          id: String(place),
          path,
          answer: await handle(request),
        }))
      );
      return { items, nextCursor: null };
    });
    this.hono.notFound(() => this.refuse(new Refusal('not_found')));
    this.hono.onError((error, context) => {
      // A body cut short by its sender is no failure of ours.
      const { destroyed, complete } = context.env.incoming;
      if (destroyed && !complete) return this.refuse(new Refusal('invalid_request'));
      return this.refuse(asRefusal(error, log, context.get('route') ?? 'other'));
    });
  }

  get listener(): RequestListener {
    const listener = getRequestListener(this.hono.fetch);
    return (request, response) => void listener(request, response);
  }

  route<E extends Endpoint>(endpoint: E, handler: Handler<E>): void {
    const { method, path, maxBodyBytes, access = 'member' } = endpoint;
    const route = `${method} ${path}`;
    this.endpoints.push(endpoint);
    if (endpoint.batched) this.batched.set(path, caller => handler(caller as HandlerRequest<E>));

    this.hono.on(method, path, async (context, next) => {
      const { incoming } = context.env;
      context.set('route', route);
      if (access === 'public') {
        context.set('address', this.admission.admitVisitor(incoming, route));
      } else {
        const token = /^Bearer +(\S+)$/i.exec(incoming.headers.authorization ?? '')?.[1];
        context.set('caller', await this.admission.admitCaller(incoming, route, token, access));
      }
      await next();
    });
    this.hono.on(method, path, context => {
      const answer = async (body?: Buffer): Promise<Response> => {
        const result = await handler(readRequest(endpoint, context, body) as HandlerRequest<E>);
        if (endpoint.mediaType) return result as Response;
        if (!endpoint.response) return this.respond({ status: 204 });
        const reply = endpoint.tagged
          ? taggedList(result as Page<Identified>, request.headers)
          : { status: 200, json: JSON.stringify(result) };
        return this.respond(compressed(reply, context));
      };
      const request = context.env.incoming;
      if (!endpoint.body && !endpoint.bodyMediaType) return answer();
      const chunksOf = endpoint.body ? jsonChunks : bodyChunks;
      const chunks = chunksOf(request, maxBodyBytes ?? limits.transport.jsonBytes);
      if (!maxBodyBytes) return readAll(chunks).then(answer);
      const { userId } = found(context.get('caller'));
      const bytes = expectedBytes(request, maxBodyBytes);
      return this.uploads.receive({ userId, bytes, chunks }, answer);
    });
  }

  /** For what browsers and phones' systems fetch under `path`. Anyone may, within a visitor's limits. */
  site(path: string): Site {
    const route = `site ${path}`;
    return this.hono.basePath(path).use(async (context, next) => {
      context.set('route', route);
      context.set('admit', action => this.admission.admitVisitor(context.env.incoming, action));
      context.var.admit(route);
      context.header('cache-control', 'no-store');
      await next();
    });
  }

  private refuse(refusal: Refusal): Response {
    const response = this.respond({
      status: errorCatalog[refusal.code].status,
      json: JSON.stringify({ error: refusal.body }),
    });
    if (refusal.retryAt !== undefined) {
      const seconds = Math.ceil((refusal.retryAt - this.clock.now()) / SECOND_MS);
      response.headers.set('retry-after', String(Math.max(seconds, 0)));
    }
    return response;
  }

  private respond({ status, json, headers }: Reply<string | Buffer<ArrayBuffer>>): Response {
    return new Response(json, {
      status,
      headers: {
        ...(json && { 'content-type': 'application/json', 'x-content-type-options': 'nosniff' }),
        ...headers,
        'cache-control': 'no-store',
        [SERVER_TIME_HEADER]: new Date(this.clock.now()).toISOString(),
      },
    });
  }
}

/** So that `?cursor=` asks for the first page. */
function withoutBlanks(query: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function readRequest(endpoint: Endpoint, context: Context<Env>, bytes?: Buffer): object {
  const { params, query, body } = endpoint;
  return {
    ...context.get('caller'),
    address: context.get('address'),
    params: params && parseInput(params, context.req.param()),
    query: query && parseInput(query, withoutBlanks(context.req.query())),
    body: body && bytes ? parseInput(body, parseJsonBody(bytes)) : bytes,
    // Made only when asked for: it costs more than most handlers do.
    get signal() {
      return context.req.raw.signal;
    },
  };
}

import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  contactEndpoints,
  HOUR_MS,
  peopleEndpoints,
  SERVER_TIME_HEADER,
  serviceEndpoints,
} from '@hereabouts/contracts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApi } from './client';
import { createClock, systemTimers } from './clock';

const refusal = (code: string, retryAt?: string) => ({ error: { code, message: '', retryAt } });

function answering(status: number, body?: unknown, headers = {}): RequestListener {
  return (_, response) => response.writeHead(status, headers).end(JSON.stringify(body));
}

async function apiAgainst(listener: RequestListener) {
  const requests: IncomingMessage[] = [];
  const server = createServer(listener).on('request', request => requests.push(request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const clock = createClock({ ...systemTimers, now: () => 0 });
  const onSessionEnded = vi.fn();
  const api = createApi({ serverUrl, clock, token: () => 'secret', onSessionEnded });
  return { api, clock, requests, onSessionEnded };
}

test('what a member typed stays data in paths and queries', async () => {
  const { api, requests } = await apiAgainst(answering(404, refusal('not_found')));
  const typed = '+44 a&b=c/../#%';

  await Promise.allSettled([api.call(peopleEndpoints.search, { query: { q: typed } })]);
  await Promise.allSettled([api.call(contactEndpoints.add, { params: { id: typed } })]);

  expect(new URLSearchParams(requests[0]?.url?.split('?')[1]).get('q')).toBe(typed);
  expect(requests[1]?.url).toBe(`/contacts/${encodeURIComponent(typed)}`);
  expect(requests[1]?.headers.authorization).toBe('Bearer secret');
});

test('a public call carries no token, and its answer sets the clock', async () => {
  const headers = { [SERVER_TIME_HEADER]: new Date(HOUR_MS).toISOString() };
  const { api, clock, requests } = await apiAgainst(answering(200, { status: 'ok' }, headers));

  expect(await api.call(serviceEndpoints.health)).toEqual({ status: 'ok' });
  expect(requests[0]?.headers).not.toHaveProperty('authorization');
  expect(clock.now()).toBe(HOUR_MS);
});

test.each([
  [429, refusal('lookup_limit', new Date(9000).toISOString()), 'lookup_limit', 9000],
  [409, refusal('from_the_future'), 'bad_response', undefined],
  [200, { items: 'not a list' }, 'bad_response', undefined],
  [502, 'Bad gateway', 'unavailable', undefined],
  [413, 'Too large for the proxy', 'too_large', undefined],
  [401, 'Sign in to the hotel network', 'bad_response', undefined],
])('%i %j is thrown as %s, and ends no session', async (status, body, code, retryAt) => {
  const { api, onSessionEnded } = await apiAgainst(answering(status, body));
  await expect(api.call(contactEndpoints.list)).rejects.toMatchObject({ code, retryAt });
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('a refused token ends the session', async () => {
  const { api, onSessionEnded } = await apiAgainst(answering(401, refusal('unauthorized')));
  await expect(api.call(contactEndpoints.list)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onSessionEnded).toHaveBeenCalledOnce();
});

test('tells a dropped connection, a timeout and a cancellation apart', async () => {
  const dropping = await apiAgainst(request => request.socket.destroy());
  const silent = await apiAgainst(() => undefined);
  const outcomes = await Promise.allSettled([
    dropping.api.call(contactEndpoints.list),
    silent.api.call(contactEndpoints.list, {}, { timeoutMs: 1 }),
    silent.api.call(contactEndpoints.list, {}, { signal: AbortSignal.abort() }),
  ]);
  expect(outcomes).toMatchObject(
    ['offline', 'timeout', 'cancelled'].map(code => ({ reason: { code } }))
  );
});

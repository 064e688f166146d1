import { pulseEndpoints, SERVER_TIME_HEADER, serviceEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

test("answers carry the server's time", async () => {
  const response = await server.visitor.request(serviceEndpoints.ready);
  expect(await response.json()).toEqual({ status: 'ok' });
  expect(Date.parse(response.headers.get(SERVER_TIME_HEADER))).toBe(server.clock.now());
});

test('an unknown path is refused in the usual shape', async () => {
  const response = await fetch(`${server.url}/nowhere`);
  expect(response.status).toBe(404);
  expect(await response.json()).toMatchObject({ error: { code: 'not_found' } });
});

test('a blank query value counts as left out', async () => {
  const member = await server.member();
  const nearby = query => member.call(pulseEndpoints.nearby, { query });
  expect(await nearby({ lat: 0, lng: 0, cursor: '' })).toEqual({ items: [], nextCursor: null });
  await expectRefusal(nearby({ lat: '', lng: 0 }), 'invalid_request');
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { method, path, summary } of server.app.platform.http.endpoints) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method].summary).toBe(summary);
  }
});

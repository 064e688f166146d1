import { SERVER_TIME_HEADER, serviceEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { useServer } from '../../../../test/server/useServer';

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

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { method, path, summary } of server.app.platform.http.endpoints) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method].summary).toBe(summary);
  }
});

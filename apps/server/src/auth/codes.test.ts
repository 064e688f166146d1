import { authEndpoints, meEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../../dev/client/apiClient';
import { useServer } from '../../../../test/server/useServer';

const server = useServer();

test('a code and a name make an account', async () => {
  const phone = '+447400123456';
  await server.visitor.call(authEndpoints.requestCode, { body: { phone } });
  const body = { phone, code: server.sms.codes.get(phone) };
  const { token } = await server.visitor.call(authEndpoints.verify, { body });
  const client = new ApiClient(server.url, token);
  await client.call(meEndpoints.update, { body: { displayName: 'Ada' } });
  expect(await client.call(meEndpoints.get)).toMatchObject({ phone, displayName: 'Ada' });
});

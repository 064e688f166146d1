import { authEndpoints } from '@hereabouts/contracts';
import { ApiClient } from '../../dev/client/apiClient';
import type { TestServer } from './testServer';

export function requestCode(server: TestServer, phone: string) {
  return server.visitor.call(authEndpoints.requestCode, { body: { phone } });
}

/** With the code that was last sent to `phone`, unless given another. */
export function verify(server: TestServer, phone: string, code = server.sms.codes.get(phone)) {
  return server.visitor.call(authEndpoints.verify, { body: { phone, code: code ?? '' } });
}

export async function signIn(server: TestServer, phone: string) {
  await requestCode(server, phone);
  const { token, isNew } = await verify(server, phone);
  return { token, isNew, client: new ApiClient(server.url, token) };
}

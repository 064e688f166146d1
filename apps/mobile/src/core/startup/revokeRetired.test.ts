import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { memoryKeychain } from '../../../../../test/device/memory';
import { createClock, systemTimers } from '../../api/clock';
import { revokeRetired } from './revokeRetired';

test('a retired token is kept until the server itself has ended or disowned its session', async () => {
  const refusal = (code: string) => JSON.stringify({ error: { code, message: '' } });
  const answers = [
    [200, '<h1>Sign in to this Wi-Fi</h1>'],
    [503, refusal('unavailable')],
    [204],
    [401, refusal('unauthorized')],
  ];
  const tokens: string[] = [];
  const server = createServer(({ headers }, response) => {
    tokens.push(headers.authorization.replace('Bearer ', ''));
    const [status, body] = answers.shift();
    response.writeHead(status).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const keychain = memoryKeychain();
  await keychain.setRetired(['first', 'second']);
  const network = {
    subscribe(listener) {
      listener(true);
      return () => undefined;
    },
  };
  const clock = createClock({ ...systemTimers, after: (_, run) => systemTimers.after(0, run) });
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  onTestFinished(revokeRetired({ serverUrl, keychain, network }, clock));

  await expect.poll(keychain.getRetired).toEqual([]);
  expect(tokens).toEqual(['first', 'first', 'first', 'second']);
});

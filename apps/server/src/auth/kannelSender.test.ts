import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../platform/log';
import { kannelSender } from './kannelSender';

async function sendThrough(gateway: RequestListener, timeoutMs = 20_000) {
  const server = createServer(gateway);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms?smsc=main`;
  const account = { username: 'app', password: 'a&b=c +', from: 'Hereabouts' };
  const warnings = [];
  const log = createLogger('warn', { write: line => void warnings.push(line) });
  await kannelSender({ url, timeoutMs, ...account }, log).sendCode('+447400123456', '012345');
  return warnings;
}

test('the number, the login and the code arrive unmangled', async () => {
  let query;
  await sendThrough((request, response) => {
    query = Object.fromEntries(new URLSearchParams(request.url.split('?')[1]));
    response.writeHead(202).end();
  });
  expect(query).toMatchObject({ smsc: 'main', password: 'a&b=c +', to: '+447400123456' });
  expect(query.text).toMatch(/^012345 is your Hereabouts code/);
});

test('a text lasts no longer than its code, and one that is only queued is warned of', async () => {
  const answering = answer => (request, response) => {
    response.writeHead(request.url.endsWith('&validity=10') ? 202 : 400).end(answer);
  };
  expect(await sendThrough(answering('0: Accepted for delivery'))).toEqual([]);
  expect(await sendThrough(answering('3: Queued for later delivery'))).toEqual([
    expect.stringContaining('no carrier is connected'),
  ]);
});

test('a refusal is a failure that quotes nothing', async () => {
  const sending = sendThrough((request, response) => response.writeHead(403).end(request.url));
  await expect(sending).rejects.toThrow(/^Kannel answered 403$/);
});

test('a gateway that never answers is given up on', async () => {
  await expect(sendThrough(() => {}, 20)).rejects.toMatchObject({ name: 'TimeoutError' });
});

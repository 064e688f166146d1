import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { kannelSender } from './kannelSender';

async function sendThrough(gateway: RequestListener, timeoutMs = 20_000) {
  const server = createServer(gateway);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms?smsc=main`;
  const account = { username: 'app', password: 'a&b=c +', from: 'Hereabouts' };
  await kannelSender({ url, timeoutMs, ...account }).sendCode('+447400123456', '012345');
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

test('a refusal is a failure that quotes nothing', async () => {
  const sending = sendThrough((request, response) => response.writeHead(403).end(request.url));
  await expect(sending).rejects.toThrow(/^Kannel answered 403$/);
});

test('a gateway that never answers is given up on', async () => {
  await expect(sendThrough(() => {}, 20)).rejects.toMatchObject({ name: 'TimeoutError' });
});

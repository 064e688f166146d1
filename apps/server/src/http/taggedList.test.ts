import {
  blockEndpoints,
  bucketOf,
  groupEndpoints,
  meEndpoints,
  meetEndpoints,
  conversationEndpoints,
  pulseEndpoints,
  SERVER_TIME_HEADER,
} from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { appClientOf } from '../../../../test/server/appClient';
import { chatsOf, directChat } from '../../../../test/server/conversations';
import { pulseWith, SPOT } from '../../../../test/server/pulses';
import { useServer } from '../../../../test/server/useServer';

const server = useServer();

const get = (member, path, headers = {}) =>
  fetch(server.url + path, { headers: { authorization: `Bearer ${member.token}`, ...headers } });

test.each(['/conversations', `/pulses/nearby?lat=${SPOT.lat}&lng=${SPOT.lng}`])(
  '%s honours Accept-Encoding and If-None-Match',
  async path => {
    const ana = await server.member();
    await pulseWith(ana, []);
    const id = await pulseWith(ana, []);
    const plain = await get(ana, path, { 'accept-encoding': 'identity, gzip;q=0' });
    const zipped = await get(ana, path, { 'accept-encoding': 'br, gzip' });
    expect(plain.headers.get('content-encoding')).toBeNull();
    expect(zipped.headers.get('content-encoding')).toBe('gzip');
    const { items } = await plain.json();
    expect(await zipped.json()).toEqual({ items, nextCursor: null });

    const condition = { 'if-none-match': `"other", ${plain.headers.get('etag')}` };
    const same = await get(ana, path, condition);
    expect(same.status).toBe(304);
    expect(Date.parse(same.headers.get(SERVER_TIME_HEADER))).toBe(server.clock.now());
    expect((await get({ token: 'ended' }, path, condition)).status).toBe(401);

    await ana.socket.say(id, 'News');
    const changed = await get(ana, path, condition);
    const garbled = await get(ana, path, { 'if-none-match': '"x"', 'a-im': 'buckets' });
    expect(changed.status).toBe(200);
    expect(await garbled.json()).toEqual(await changed.json());
  }
);

test("the app's client rebuilds each list from deltas, as chats come, move and go", async () => {
  const [ana, ...others] = await server.members(7);
  const api = appClientOf(server, ana);
  const statuses = [];
  server.app.platform.http.served.add(({ status }) => void statuses.push(status));
  async function expectInStep(status) {
    const { items } = await api.call(conversationEndpoints.list);
    expect(statuses.at(-1)).toBe(status);
    expect(items).toEqual(await chatsOf(ana));
    const nearby = [api, ana].map(caller => caller.call(pulseEndpoints.nearby, { query: SPOT }));
    expect(await nearby[0]).toEqual(await nearby[1]);
  }

  await expectInStep(200);
  const ids = [await pulseWith(ana, [])];
  for (const other of others) ids.push(await directChat(ana, other));
  for (const id of ids) {
    await ana.socket.say(id, 'To the top');
    await expectInStep(226);
  }
  await expectInStep(304);

  const condition = { 'if-none-match': (await get(ana, '/conversations')).headers.get('etag') };
  await ana.call(conversationEndpoints.leave, { params: { id: ids[0] } });
  await expectInStep(226);
  const delta = await (
    await get(ana, '/conversations', { ...condition, 'a-im': 'buckets' })
  ).json();
  const neighbours = ids.slice(1).filter(id => bucketOf({ id }) === bucketOf({ id: ids[0] }));
  expect(delta.items.flatMap(item => item.id ?? []).sort()).toEqual(neighbours.sort());
});

test('small calls that the app makes together share a request, and the next is conditional', async () => {
  const [ana, ben] = await server.members(2);
  const api = appClientOf(server, ana);
  const served = [];
  server.app.platform.http.served.add(({ route, status }) => void served.push([route, status]));
  const askAll = caller =>
    Promise.all(
      [meetEndpoints.status, meEndpoints.get, blockEndpoints.list].map(endpoint =>
        caller.call(endpoint)
      )
    );
  async function expectOneRequest(status) {
    const expected = await askAll(ana);
    served.length = 0;
    expect(await askAll(api)).toEqual(expected);
    expect(served).toEqual([['get /batch', status]]);
  }

  await Promise.all([api.call(meEndpoints.get), api.call(groupEndpoints.invitations)]);
  await expectOneRequest(304);
  await ana.call(blockEndpoints.create, { body: { userId: ben.id } });
  await expectOneRequest(226);
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { conversationEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { cannedAi } from '../../../dev/ai/cannedAi';
import { ApiClient } from '../../../dev/client/apiClient';
import { SocketClient } from '../../../dev/client/socketClient';
import { actionsOf, inputsFor } from '../../../test/server/actions';
import {
  block,
  chatOf,
  chatsOf,
  directChat,
  groupChat,
  historyOf,
} from '../../../test/server/conversations';
import { acceptWave, openCard, pendingWave, statusOf } from '../../../test/server/meet';
import { lonelySpot, pulseWith } from '../../../test/server/pulses';
import type { Member } from '../../../test/server/testServer';
import { useServer } from '../../../test/server/useServer';

// These tests read the route and event tables, so they cover a new entry without being told of it.

const server = useServer({ ai: cannedAi });

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Every way of naming `id` to the server. */
function usesOf(id: string) {
  return actionsOf(server).flatMap(action =>
    inputsFor(action, id)
      .filter(input => JSON.stringify(input).includes(id))
      .map(input => ({ ...action, input, id }))
  );
}

/** Fills a conversation with all that can be posted there, and returns the ids now inside it. */
async function furnish(owner: Member, id: string) {
  for (const { input, attempt } of usesOf(id)) {
    if (input.type || input.body?.clientId) await attempt(owner, input);
  }
  const seen = JSON.stringify([await historyOf(owner, id), owner.socket.received], (key, value) =>
    key === 'clientId' ? undefined : value
  );
  // Accounts and listed cards are not the conversation's to keep private.
  const open = await server.db.manager.query(
    'SELECT id FROM users UNION SELECT id FROM meet_cards'
  );
  return [...new Set(seen.match(UUID))].filter(found => !open.some(row => row.id === found));
}

/** The actions that `intruder` gets away with. None of them may be noticed by `owner`. */
async function intrude(intruder: Member, owner: Member, id: string, ids: string[]) {
  async function ownersView() {
    const stored = [await chatsOf(owner), await historyOf(owner, id), await statusOf(owner)];
    await owner.socket.settle();
    return [stored, owner.socket.received.filter(({ type }) => type !== 'pong')];
  }
  const before = await ownersView();
  const allowed = new Set<string>();
  for (const use of ids.flatMap(usesOf)) {
    if ((await use.attempt(intruder, use.input)) !== 'ok') continue;
    // Removing what isn't there succeeds whatever the id, and gives nothing away.
    const madeUp = JSON.parse(JSON.stringify(use.input).replaceAll(use.id, randomUUID()));
    if ((await use.attempt(intruder, madeUp)) !== 'ok') allowed.add(use.name);
  }
  expect(await ownersView()).toEqual(before);
  return [...allowed].sort();
}

test('every route but these few, and the socket, refuse a missing or unknown token', async () => {
  const open = new Set<string>();
  for (const client of [server.visitor, new ApiClient(server.url, 'made-up')]) {
    for (const endpoint of server.app.platform.http.endpoints) {
      const params = new Proxy({}, { get: () => randomUUID() });
      const { status } = await client.request(endpoint, { params });
      if (status !== 401) open.add(`${endpoint.method} ${endpoint.path}`);
    }
  }
  expect([...open].sort()).toEqual([
    'get /about',
    'get /avatars/:id',
    'get /exports/:ticket',
    'get /health',
    'get /ready',
    'post /auth/code',
    'post /auth/verify',
  ]);
  await expect(SocketClient.open(server.url, 'made-up')).rejects.toThrow('401');
  await expect(once(new WebSocket(`${server.url}/ws`), 'open')).rejects.toThrow('401');
});

async function waveBetween(from: Member, to: Member) {
  const spot = lonelySpot();
  const [, card] = await Promise.all([openCard(from, spot), openCard(to, spot)]);
  return (await pendingWave(from, { cardId: card.id })).id;
}

const SCENES = {
  'direct chat': (owner: Member, others: Member[]) => directChat(owner, others[0]),
  group: groupChat,
  pulse: pulseWith,
  async 'meet chat, or with a wave'(owner: Member, [met, waiting]: Member[]) {
    const id = await acceptWave(owner, await waveBetween(met, owner));
    await waveBetween(waiting, owner);
    return id;
  },
};

test.each([
  ['direct chat', []],
  ['meet chat, or with a wave', []],
  ['group', []],
  ['pulse', ['get /pulses/:id', 'post /reports']],
])('an outsider can do nothing in a %s', async (scene, open) => {
  const [owner, outsider, ...others] = await server.members(4);
  await openCard(outsider, lonelySpot());
  const id = await SCENES[scene](owner, others);
  expect(await intrude(outsider, owner, id, await furnish(owner, id))).toEqual(open);
});

test.each([
  ['group', []],
  ['pulse', ['get /pulses/:id', 'post /blocks', 'post /reports']],
])('nor can someone who was removed from a %s', async (scene, open) => {
  const [owner, former, other] = await server.members(3);
  const id = await SCENES[scene](owner, [former, other]);
  const ids = await furnish(owner, id);
  const personId = (await chatOf(former, id)).me.id;
  await owner.call(conversationEndpoints.removeParticipant, { params: { id, personId } });
  expect(await intrude(former, owner, id, ids)).toEqual(open);
});

test('nothing that a blocked member tries reaches the blocker', async () => {
  const [owner, blocked] = await server.members(2);
  const id = await directChat(owner, blocked);
  const ids = await furnish(owner, id);
  await blocked.call(conversationEndpoints.read, { params: { id }, body: { seq: 99 } });
  await block(owner, { userId: blocked.id });
  const allowed = await intrude(blocked, owner, id, [...ids, owner.id]);
  expect(allowed).toContain('get /conversations/:id');
  expect(allowed).not.toContain('message.send');
});

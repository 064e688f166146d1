import { MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { me, peer } from '../../../../../test/chat/builders';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';

async function groupThatShowsPeer() {
  const scene = await connectedPhone({ kind: 'group', title: 'Club', peer: null });
  const { server, room, id } = scene;
  room.say('Hello');
  room.say('Hi', { sender: me, quote: { seq: 1, sender: peer, text: 'Hello' } });
  const system = { event: 'group.added', people: [peer], values: [] };
  room.say('', { type: 'system', sender: me, system });
  await pass(5 * SECOND_MS);
  server.requests.length = 0;

  let { name } = peer;
  function rename(to: string, kind = peer.kind) {
    room.messages = JSON.parse(JSON.stringify(room.messages).replaceAll(name, to));
    name = to;
    const update = {
      people: [{ ...peer, name, kind }],
      rev: room.facts.rev,
      epoch: ++room.facts.epoch,
    };
    server.emit({ type: 'people.updated', conversationId: id, ...update });
  }
  return { ...scene, rename };
}

it('puts a new name into messages, quotes, system lines and the list, and fetches nothing', async () => {
  const { server, phone, room, id, rename } = await groupThatShowsPeer();
  rename('Robin');
  rename('Kim');
  await pass(5 * SECOND_MS);
  expect(phone.state.histories[id]).toMatchObject({ epoch: 2, messages: room.messages });
  expect(phone.everythingStored).not.toContain(peer.name);
  expect(server.requests).toEqual([]);
});

it('calls for dropping copies only when a name is withdrawn, or a change was missed', async () => {
  const { phone, room, id, rename } = await groupThatShowsPeer();
  const retractions = [];
  phone.chat.events.retracted.subscribe(retraction => retractions.push(retraction));
  rename('Robin');
  expect(retractions).toEqual([]);
  rename('Deleted user', 'deleted');
  room.facts.epoch++;
  rename('Kim');
  await pass(5 * SECOND_MS);
  expect(retractions).toEqual([{ conversationId: id, onlyNames: true }, { conversationId: id }]);
});

it.each([
  [
    'the update is lost',
    MINUTE_MS,
    ({ server }) => (server.loses = ({ type }) => type === 'people.updated'),
  ],
  ['an earlier change was missed', 0, ({ room }) => room.facts.epoch++],
  [
    'a message under the old name arrives after it',
    0,
    ({ server, room }) => {
      const message = room.store('Late');
      setTimeout(() => server.emit({ type: 'message.new', message }), 5);
    },
  ],
  [
    'a slow answer under the old name arrives after it',
    0,
    ({ server, phone }) => {
      server.answerDelayMs = SECOND_MS;
      void phone.chat.refreshAll();
      server.answerDelayMs = 0;
    },
  ],
])('still drops the old name when %s', async (_, extraMs, goWrong) => {
  const scene = await groupThatShowsPeer();
  goWrong(scene);
  scene.rename('Kim');
  await pass(5 * SECOND_MS + extraMs);
  expect(scene.phone.everythingStored).toContain('Kim');
  expect(scene.phone.everythingStored).not.toContain(peer.name);
});

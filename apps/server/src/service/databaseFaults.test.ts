import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  authEndpoints,
  conversationEndpoints,
  meEndpoints,
  MINUTE_MS,
} from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { vote } from '../../../../dev/client/vote';
import { directChat, textsOf } from '../../../../test/server/conversations';
import { DatabaseProxy } from '../../../../test/server/databaseProxy';
import { postPoll } from '../../../../test/server/polls';
import { lonelySpot, nearbyOf, pulseWith, startPulse } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();
const proxy = new DatabaseProxy(server.databaseUrl);
Object.assign(server, { databaseUrl: await proxy.listen() });

test('a locked conversation holds up no sends, votes or read positions but its own', async () => {
  const [ada, ben, cyd] = await server.members(3);
  const pulses = [];
  // Two that share a lane of sends.
  const sharingLane = () => pulses.filter(({ id }) => parseInt(id.slice(-2), 16) % 2 === 0);
  while (sharingLane().length < 2) {
    const id = await pulseWith(await server.member(), [ada, ben, cyd], lonelySpot());
    pulses.push({ id, poll: await postPoll(ada, id) });
  }
  const [stuck, free] = sharingLane();
  const read = (member, id) =>
    member.call(conversationEndpoints.read, { params: { id }, body: { seq: 1 } });

  let answered = 0;
  const { waiting } = await server.db.transact(async ({ manager }) => {
    await manager.query('SELECT id FROM conversations WHERE id = ? FOR UPDATE', [stuck.id]);
    await manager.query('SELECT * FROM participants WHERE conversationId = ? FOR UPDATE', [
      stuck.id,
    ]);
    const first = [
      ada.socket.say(stuck.id, 'one'),
      vote(ben, stuck.poll.id, [0]),
      read(ben, stuck.id),
    ];
    await ada.socket.say(free.id, 'in the same batch');
    const waiting = [...first, ada.socket.say(stuck.id, 'two')].map(call =>
      call.finally(() => answered++)
    );
    await ada.socket.say(free.id, 'in a later one');
    await vote(cyd, free.poll.id, [1]);
    await read(cyd, free.id);
    await expectRefusal(ada.socket.say(randomUUID(), 'nowhere'), 'not_found');
    expect(answered).toBe(0);
    return { waiting };
  });

  await Promise.all(waiting);
  expect((await textsOf(ben, stuck.id)).slice(-2)).toEqual(['one', 'two']);
});

describe('when the answer to a commit is lost', () => {
  test('a message is stored once, and its readers catch up now and when it must have landed', async () => {
    const [ada, ben] = await server.members(2);
    const chat = await directChat(ada, ben);
    const clientId = randomUUID();
    proxy.loseCommitAnswer(/INSERT INTO messages/);
    await expectRefusal(ada.socket.say(chat, 'At the gate', { clientId }), 'unavailable');
    await ben.socket.next('resync');
    await ada.socket.say(chat, 'At the gate', { clientId });
    expect(await textsOf(ben, chat)).toEqual(['At the gate']);

    await server.advance(MINUTE_MS);
    await server.advance(MINUTE_MS);
    await ben.socket.settle();
    expect(ben.socket.all('resync')).toHaveLength(2);
  });

  test.each([
    ['signing out', authEndpoints.signOut],
    ['deleting the account', meEndpoints.remove],
  ])('%s still ends the session', async (_, endpoint) => {
    const ada = await server.member();
    const closed = once(ada.socket.raw, 'close');
    proxy.loseCommitAnswer(/DELETE FROM `sessions`/);
    await expectRefusal(ada.call(endpoint), 'unavailable');
    expect((await closed)[0]).toBe(4401);
    await expect(ada.connect()).rejects.toThrow('401');
  });

  test('a new pulse is still found nearby', async () => {
    const [ada, ben] = await server.members(2);
    const spot = lonelySpot();
    expect(await nearbyOf(ben, spot)).toEqual([]);
    proxy.loseCommitAnswer(/INSERT INTO `pulses`/);
    await expectRefusal(startPulse(ada, spot), 'unavailable');
    await ben.socket.next('resync');
    expect(await nearbyOf(ben, spot)).toHaveLength(1);
  });
});

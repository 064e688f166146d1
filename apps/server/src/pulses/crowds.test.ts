import { messageEndpoints, MINUTE_MS, pulseEndpoints } from '@hereabouts/contracts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { directChat, textsOf } from '../../../../test/server/conversations';
import { joinPulse, pulseWith } from '../../../../test/server/pulses';
import { useServer } from '../../../../test/server/useServer';
import { lockConversations } from '../conversations/rows';

const server = useServer();

/** More than the connection pool holds. */
const rush = request => Array.from({ length: 25 }, request);

test('a rush on one busy pulse holds up no other conversation', async () => {
  const [ana, ben, cy, dee] = await server.members(4);
  const id = await pulseWith(ana, []);
  const params = { id, seq: (await ana.socket.say(id, 'Everyone join!')).seq };

  const waiting = await server.db.transact(async tx => {
    await lockConversations(tx, [id]);
    const requests = [
      ...rush(() => joinPulse(ben, id)),
      ...rush(() => ana.call(messageEndpoints.react, { params, body: { emoji: '🎉' } })),
    ];
    const elsewhere = await directChat(cy, dee);
    await cy.socket.say(elsewhere, 'Quiet here');
    expect(await textsOf(dee, elsewhere)).toEqual(['Quiet here']);
    return requests;
  });

  await Promise.all(waiting);
});

test('with every connection taken by requests, one can still type, send, read and ping', async () => {
  const [ana, ben] = await server.members(2);
  const conversationId = await pulseWith(ana, [ben]);
  const takers = rush(() => server.db.source.createQueryRunner());
  const taken = takers.map(taker => taker.connect());
  onTestFinished(() =>
    Promise.all(takers.map((taker, at) => taken[at].then(() => taker.release())))
  );

  ana.socket.send({ type: 'typing', conversationId });
  const { seq } = await ana.socket.say(conversationId, 'Still here');
  ben.socket.send({ type: 'read', conversationId, seq });
  await ben.socket.settle();

  expect(await ana.socket.next('read.all')).toMatchObject({ seq });
});

test('each message is counted for the timeline once, however many people ask', async () => {
  const ana = await server.member();
  const id = await pulseWith(ana, []);
  const activity = () => ana.call(pulseEndpoints.activity, { params: { id } });
  await ana.socket.say(id, 'First');
  const query = vi.spyOn(server.db.manager, 'query');
  onTestFinished(() => query.mockRestore());

  await Promise.all(rush(activity));
  await server.advance(20 * MINUTE_MS);
  await ana.socket.say(id, 'Second');
  const answers = await Promise.all(rush(activity));

  for (const { buckets } of answers) expect(buckets).toEqual([1, 0, 1]);
  expect(query.mock.calls.filter(([sql]) => sql.includes('FROM messages'))).toHaveLength(2);
});

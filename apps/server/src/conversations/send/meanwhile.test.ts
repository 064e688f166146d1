import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  block,
  chatOf,
  directChat,
  liveTexts,
  textsOf,
} from '../../../../../test/server/conversations';
import { endPulse, pulseWith } from '../../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../../test/server/useServer';
import { ConversationRow } from '../entities';
import { lockConversations } from '../rows';

const server = useServer();

async function chatUnderWay() {
  const [ana, ben] = await server.members(2);
  const id = await directChat(ana, ben);
  return { ana, ben, id, first: await ana.socket.say(id, 'First') };
}

test('a retry of the latest message uses up no place', async () => {
  const { ana, ben, id } = await chatUnderWay();
  const clientId = randomUUID();
  const sent = await ana.socket.say(id, 'Once', { clientId });

  expect(await ana.socket.say(id, 'Once', { clientId })).toEqual(sent);
  expect((await ana.socket.say(id, 'Next')).seq).toBe(sent.seq + 1);
  expect(await liveTexts(ben)).toEqual(['First', 'Once', 'Next']);
});

test('a message follows what another process wrote meanwhile', async () => {
  const { ana, id, first } = await chatUnderWay();
  await server.db.manager.increment(ConversationRow, { id }, 'rev', 5);

  expect(await ana.socket.say(id, 'Second')).toMatchObject({
    seq: first.seq + 1,
    rev: first.rev + 6,
  });
});

test('a block made since the last message holds', async () => {
  const { ana, ben, id } = await chatUnderWay();
  await block(ben, { userId: ana.id });

  await expectRefusal(ana.socket.say(id, 'After the block'), 'not_delivered');
  expect(await server.tablesHolding('After the block')).toEqual([]);
});

test('a pulse that was ended since the last message stays closed', async () => {
  const ana = await server.member();
  const id = await pulseWith(ana, []);
  await ana.socket.say(id, 'First');
  await endPulse(ana, id);

  await expectRefusal(ana.socket.say(id, 'After the end'), 'faded');
  expect(await textsOf(ana, id)).toEqual(['First']);
});

test('nothing is written into a conversation that was purged meanwhile', async () => {
  const { ana, id } = await chatUnderWay();
  await server.db.manager.delete(ConversationRow, id);

  await expectRefusal(ana.socket.say(id, 'After the purge'), 'not_found');
  expect(await server.tablesHolding('After the purge')).toEqual([]);
});

test('a message that waits for the lock does not revive a pulse that faded meanwhile', async () => {
  const [ana, ben] = await server.members(2);
  const id = await pulseWith(ana, [ben]);
  await ana.socket.say(id, 'First');
  const { fadesAt } = (await chatOf(ana, id)).lifetime;
  server.clock.advance(Date.parse(fadesAt) - server.clock.now() - SECOND_MS);

  const [late] = await server.db.transact(async tx => {
    await lockConversations(tx, [id]);
    const sending = ana.socket.say(id, 'Late');
    await ana.socket.settle();
    server.clock.advance(2 * SECOND_MS);
    expect((await chatOf(ben, id)).lifetime.state).toBe('faded');
    return [sending];
  });

  await expectRefusal(late, 'faded');
});

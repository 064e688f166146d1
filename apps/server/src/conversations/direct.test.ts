import { meEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { directChat, groupChat } from '../../../../test/server/conversations';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { ConversationRow } from './entities';

const server = useServer();

test('a pair has one direct chat, even when both open it at once', async () => {
  const [ana, ben] = await server.members(2);
  const ids = await Promise.all([directChat(ana, ben), directChat(ben, ana), directChat(ana, ben)]);
  expect(new Set(ids).size).toBe(1);
  await expectRefusal(directChat(ana, ana), 'invalid_request');
});

test('its id cannot be worked out from its two accounts, or outsiders could probe for it', async () => {
  const [ana, ben, cy] = await server.members(3);
  const group = await groupChat(ana, [ben, cy]);
  const first = await directChat(ana, ben);
  await server.db.manager.delete(ConversationRow, first);

  expect([group, first]).not.toContain(await directChat(ana, ben));
});

test('it is deleted with the second of its accounts', async () => {
  const [ana, ben] = await server.members(2);
  await ana.socket.say(await directChat(ana, ben), 'Between the two of us');

  await ana.call(meEndpoints.remove);
  await server.advance(0);
  expect(await server.tablesHolding('Between the two of us')).toEqual(['messages']);
  await ben.call(meEndpoints.remove);
  await server.advance(0);
  expect(await server.tablesHolding('Between the two of us')).toEqual([]);
});

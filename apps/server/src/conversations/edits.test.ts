import { messageEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { chatOf, groupChat, historyOf } from '../../../../test/server/conversations';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

async function groupWithMessage(text = 'Thai or ramen?') {
  const [ana, ben, cy] = await server.members(3);
  const id = await groupChat(ana, [ben, cy]);
  const { seq, rev } = await ben.socket.say(id, text);
  return { ana, ben, cy, id, rev, params: { id, seq } };
}

test('a reply quotes the start of its message', async () => {
  const { ana, ben, cy, id, params } = await groupWithMessage('x'.repeat(500));
  await ana.socket.say(id, 'Agreed', { replyToSeq: params.seq });

  const { message } = await cy.socket.next('message.new', event => event.message.text === 'Agreed');
  expect(message.quote).toMatchObject({ sender: { id: ben.id }, text: `${'x'.repeat(119)}…` });
  expect((await historyOf(cy, id)).at(-1)).toEqual(message);
  await expectRefusal(ana.socket.say(id, 'To what?', { replyToSeq: 99 }), 'invalid_request');
});

test('only its author withdraws a message by its client id, and may ask twice', async () => {
  const { ana, ben, id } = await groupWithMessage();
  const { clientId, seq } = await ben.socket.say(id, 'Wrong chat');
  const withdraw = member => member.call(messageEndpoints.withdraw, { params: { id, clientId } });

  await expectRefusal(withdraw(ana), 'not_found');
  const tombstone = await withdraw(ben);
  expect(await withdraw(ben)).toEqual(tombstone);
  expect((await historyOf(ana, id)).at(-1)).toMatchObject({
    seq,
    text: null,
    deleted: 'withdrawn',
  });
});

test('each person has one reaction, which can be changed and taken back', async () => {
  const { ana, ben, cy, id, rev, params } = await groupWithMessage();
  const react = (member, emoji) => member.call(messageEndpoints.react, { params, body: { emoji } });
  await Promise.all([react(ana, '😂'), react(cy, '👍')]);
  await react(ana, '👍');

  for (const [member, mine] of [
    [ben, false],
    [cy, true],
  ]) {
    const { message } = await member.socket.next('message.updated', e => e.message.rev === rev + 3);
    expect(message.reactions).toEqual([{ emoji: '👍', count: 2, mine }]);
  }
  await react(cy, null);
  const changes = await cy.call(messageEndpoints.changes, {
    params: { id },
    query: { after: rev },
  });
  expect(changes.items).toMatchObject([{ reactions: [{ emoji: '👍', count: 1, mine: false }] }]);
});

test('deleting my message leaves a tombstone, and its text nowhere', async () => {
  const { ana, ben, cy, id, params } = await groupWithMessage('My door code is 4711');
  await ana.socket.say(id, 'Oops', { replyToSeq: params.seq });
  await expectRefusal(ana.call(messageEndpoints.remove, { params }), 'forbidden');

  await ben.call(messageEndpoints.remove, { params });

  const { message } = await cy.socket.next('message.updated');
  expect(message).toMatchObject({ deleted: 'withdrawn', text: null });
  expect((await historyOf(cy, id)).at(-1).quote).toEqual({ seq: params.seq });
  expect((await chatOf(cy, id)).unreadCount).toBe(1);
  expect(await server.tablesHolding('door code')).toEqual([]);
});

test('a reaction or deletion that changes nothing is told to nobody', async () => {
  const { ana, ben, cy, id, rev, params } = await groupWithMessage();
  for (const emoji of [null, '👍', '👍']) {
    await ana.call(messageEndpoints.react, { params, body: { emoji } });
  }
  const tombstone = await ben.call(messageEndpoints.remove, { params });

  expect(await ben.call(messageEndpoints.remove, { params })).toEqual(tombstone);
  expect((await chatOf(cy, id)).rev).toBe(rev + 2);
});

import { meEndpoints, messageEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { block, chatOf, liveTexts } from '../../../../test/server/conversations';
import { pulseWith } from '../../../../test/server/pulses';
import { useServer } from '../../../../test/server/useServer';

const server = useServer();

async function skim(member, conversationIds) {
  member.socket.send({ type: 'skim', conversationIds });
  await member.socket.settle();
}

async function heardBy(member, meanwhile) {
  await member.socket.settle();
  const start = member.socket.received.length;
  await meanwhile();
  await member.socket.settle();
  return member.socket.received
    .slice(start)
    .filter(({ type }) => type !== 'pong')
    .map(({ type, message }) => `${type} ${message?.text ?? ''}`.trim());
}

test('a skimming device gets a digest of the talk, and at once what concerns its member', async () => {
  const [ana, ben, cy] = await server.members(3);
  const id = await pulseWith(ana, [ben, cy]);
  const question = await ben.socket.say(id, 'Which gate?');
  await skim(ben, [id]);

  const heard = await heardBy(ben, async () => {
    const { seq } = await ana.socket.say(id, 'One');
    ana.socket.send({ type: 'typing', conversationId: id });
    await ana.socket.say(id, 'Two');
    await cy.call(messageEndpoints.react, { params: { id, seq }, body: { emoji: '👍' } });
    await ana.socket.say(id, 'Three');
    await ana.socket.say(id, 'North', { replyToSeq: question.seq });
    await ana.socket.say(id, 'Four');
    await ana.call(messageEndpoints.remove, { params: { id, seq } });
    await ana.socket.say(id, `@${question.sender.name}`, { mentions: [question.sender] });
    await ana.socket.say(id, 'Five');
    await skim(ben, []);
    await ana.socket.say(id, 'Six');
  });

  expect(heard).toEqual([
    'message.new One',
    'message.digest Three',
    'message.new North',
    'message.digest Four',
    'message.updated',
    `message.new @${question.sender.name}`,
    'message.digest Five',
    'message.new Six',
  ]);
  expect(await liveTexts(cy)).toHaveLength(9);
});

test('a digest shows and counts only what the list would, and never brings an old name back', async () => {
  const [ana, ben, cy] = await server.members(3);
  await ana.call(meEndpoints.update, { body: { pulseVisibility: 'named' } });
  const id = await pulseWith(ana, [ben, cy]);
  await block(ben, { personaId: (await cy.socket.say(id, 'Buy tickets')).sender.id });
  await skim(ben, [id]);

  const heard = await heardBy(ben, async () => {
    for (const [turn, member] of [ana, ana, ana, cy, ana, cy].entries()) {
      await member.socket.say(id, `Line ${turn}`);
    }
    await ana.call(meEndpoints.update, { body: { displayName: 'Annabel' } });
  });

  expect(heard.slice(0, 3)).toEqual([
    'message.new Line 0',
    'message.digest Line 4',
    'people.updated',
  ]);
  const { lastMessage, unreadCount } = await chatOf(ben, id);
  const { seq } = lastMessage;
  expect(unreadCount).toBe(4);
  expect(await ben.socket.next('message.digest')).toMatchObject({
    message: { seq },
    lifetime: ana.socket.all('message.status').at(-1).lifetime,
    unread: [
      { from: seq - 3, to: seq - 2 },
      { from: seq, to: seq },
    ],
  });
});

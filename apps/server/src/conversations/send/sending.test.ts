import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { limits, messageEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  chatOf,
  chatsOf,
  directChat,
  groupChat,
  historyOf,
  liveTexts,
  textsOf,
} from '../../../../../test/server/conversations';
import { expectRefusal, useServer } from '../../../../../test/server/useServer';

const server = useServer();

async function pair() {
  const [ana, ben] = await server.members(2);
  return { ana, ben, id: await directChat(ana, ben) };
}

test('a message is acked, delivered and counted as unread', async () => {
  const { ana, ben, id } = await pair();
  const tablet = await ana.connect();
  expect(await chatsOf(ben)).toEqual([]);

  const sent = await ana.socket.say(id, 'At the gate');

  const { message } = await ben.socket.next('message.new');
  expect(message).toEqual({ ...sent, mine: false, clientId: undefined });
  expect((await tablet.next('message.new')).message).toEqual(sent);
  expect(await liveTexts(ana)).toEqual([]);
  expect(await chatsOf(ben)).toMatchObject([
    { id, unreadCount: 1, peer: { id: ana.id }, lastMessage: { text: 'At the gate' } },
  ]);
  expect((await chatOf(ana, id)).unreadCount).toBe(0);
});

test('a preview is called whole only when it is the message as the history has it', async () => {
  const { ana, ben, id } = await pair();
  const isWhole = async () => (await chatOf(ben, id)).lastMessageWhole;
  const { seq } = await ana.socket.say(id, 'At the gate');
  expect(await isWhole()).toBe(true);
  expect([(await chatOf(ben, id)).lastMessage]).toEqual(await historyOf(ben, id));

  await ben.call(messageEndpoints.react, { params: { id, seq }, body: { emoji: '👍' } });
  expect(await isWhole()).toBeUndefined();
  await ana.socket.say(id, 'The north one', { replyToSeq: seq });
  expect(await isWhole()).toBeUndefined();
  await ana.socket.say(id, 'x'.repeat(limits.message.quoteLength + 1));
  expect(await isWhole()).toBeUndefined();
});

test('a retry makes one message, in the same batch or after a restart', async () => {
  const { ana, ben, id } = await pair();
  const clientId = randomUUID();
  const [first, second] = await Promise.all(
    [1, 2].map(() => ana.socket.say(id, 'Once', { clientId }))
  );
  expect(await liveTexts(ben)).toEqual(['Once']);
  await server.restart();
  const third = await (await ana.connect()).say(id, 'Once', { clientId });

  expect([second, third]).toEqual([first, first]);
  expect(await textsOf(ben, id)).toEqual(['Once']);
});

test('one clientId cannot serve two conversations', async () => {
  const [ana, ...others] = await server.members(7);
  const ids = await Promise.all(others.map(other => directChat(ana, other)));
  const clientId = randomUUID();
  const statuses = await Promise.all(ids.map(id => ana.socket.attempt(id, 'Hi', { clientId })));
  expect(statuses.filter(({ status }) => status === 'sent')).toHaveLength(1);
});

test('of five sends at once, a refused one fails alone and the rest keep their order', async () => {
  const { ana, ben, id } = await pair();
  const targets = [id, id, randomUUID(), id, id];
  const statuses = await Promise.all(targets.map((to, n) => ana.socket.attempt(to, `no. ${n}`)));

  expect(statuses.map(({ status }) => status)).toEqual(['sent', 'sent', 'failed', 'sent', 'sent']);
  expect(await liveTexts(ben)).toEqual(['no. 0', 'no. 1', 'no. 3', 'no. 4']);
});

test('many senders at once get one order, which everyone sees', async () => {
  const [admin, ...others] = await server.members(5);
  const id = await groupChat(admin, others);
  await Promise.all(
    others.flatMap((member, m) =>
      Array.from({ length: 10 }, (_, n) => member.socket.say(id, `${m}/${n}`))
    )
  );

  const order = await textsOf(admin, id);
  expect(order).toHaveLength(40);
  expect(await liveTexts(admin)).toEqual(order);
  expect(await liveTexts(others[0])).toEqual(order.filter(text => !text.startsWith('0/')));
});

test('250 missed messages are each reachable once, in order', async () => {
  const { ana, ben, id } = await pair();
  const texts = Array.from({ length: 250 }, (_, n) => `no. ${n}`);
  await Promise.all(texts.map(text => ana.socket.say(id, text)));

  const changed = [];
  for (let page = { rev: 0, hasMore: true, items: [] }; page.hasMore;) {
    page = await ben.call(messageEndpoints.changes, { params: { id }, query: { after: page.rev } });
    changed.push(...page.items);
  }
  const paged = [];
  for (let cursor; cursor !== null;) {
    const page = await ben.call(messageEndpoints.history, { params: { id }, query: { cursor } });
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(changed.map(({ text }) => text)).toEqual(texts);
  expect(paged.reverse()).toEqual(changed);
  expect((await chatOf(ben, id)).unreadCount).toBe(250);
});

test.each([
  '🎉'.repeat(limits.message.length),
  "<b>%_ {{name}} $t(x) ? ?? \\ '; --",
  'שלום and hello',
  'two\nlines',
])('text stays exactly as it was written (%#)', async text => {
  const { ana, ben, id } = await pair();
  // The second is written by another statement than a conversation's first.
  await ana.socket.say(id, text);
  await ana.socket.say(id, text);
  expect(await textsOf(ben, id)).toEqual([text, text]);
});

test.each(['🎉'.repeat(limits.message.length + 1), '  \n ', '\u200b\u00a0'])(
  'text that is too long or shows nothing is refused (%#)',
  async text => {
    const { ana, id } = await pair();
    await expectRefusal(ana.socket.say(id, text), 'invalid_request');
  }
);

test("someone else's conversation does not exist", async () => {
  const { id } = await pair();
  const outsider = await server.member();
  await expectRefusal(outsider.socket.say(id, 'Hello?'), 'not_found');
  await expectRefusal(historyOf(outsider, id), 'not_found');
});

test('a broken frame is answered and the socket goes on; an oversized one closes it', async () => {
  const { ana, id } = await pair();
  for (const frame of ['{', 'null', '{"type":"dance"}']) {
    ana.socket.raw.send(frame);
    expect((await ana.socket.next('error')).error.code).toBe('invalid_request');
  }
  await ana.socket.say(id, 'Still here');

  ana.socket.raw.send('x'.repeat(limits.transport.frameBytes + 1));
  expect((await once(ana.socket.raw, 'close'))[0]).toBe(1009);
});

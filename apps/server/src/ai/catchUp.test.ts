import { randomUUID } from 'node:crypto';
import { aiEndpoints, conversationEndpoints, SECOND_MS } from '@hereabouts/contracts';
import { describe, expect, it } from 'vitest';
import { catchUpFor, requestsLeft, useWatchedAi } from '../../../../test/server/ai';
import { chatOf, directChat, groupChat } from '../../../../test/server/conversations';
import type { Member } from '../../../../test/server/testServer';
import { useServer } from '../../../../test/server/useServer';

const ai = useWatchedAi();
const server = useServer({ ai });

async function unreadChat(me: Member, ...texts: string[]) {
  const sender = await server.member();
  const id = await directChat(sender, me);
  server.clock.advance(SECOND_MS);
  await Promise.all(texts.map(text => sender.socket.say(id, text)));
  return { id, sender };
}

describe('a catch-up', () => {
  it('covers the 10 latest conversations as one request, and counts the rest', async () => {
    const me = await server.member();
    const ids = [];
    for (let n = 0; n < 12; n++) ids.unshift((await unreadChat(me, `News ${n}`)).id);

    const { items, conversationsLeftOut } = await catchUpFor(me);
    expect(items.map(card => card.conversationId)).toEqual(ids.slice(0, 10));
    expect(items[0]?.summary).toContain('News 11');
    expect(conversationsLeftOut).toBe(2);
    expect(await requestsLeft(me)).toBe(29);
  });

  it('covers the newest 200 unread messages, and counts the rest', async () => {
    const me = await server.member();
    const texts = Array.from({ length: 207 }, (_, n) => `Line ${n}`);
    const { id } = await unreadChat(me, ...texts);
    await me.call(conversationEndpoints.read, { params: { id }, body: { seq: 2 } });

    expect((await catchUpFor(me)).items).toMatchObject([{ messageCount: 200, messagesLeftOut: 5 }]);
    expect(ai.summarise.mock.lastCall?.[0].input.lines.map(line => line.text)).toEqual(
      texts.slice(7)
    );
  });

  it('finds a question to me at the end of the oldest of 200 long messages', async () => {
    const me = await server.member({ displayName: 'Sam Rivera' });
    const [noor, jonas] = [await server.member({ displayName: 'Noor' }), await server.member()];
    const id = await groupChat(me, [noor, jonas]);
    const rambling = 'We walked along the river for hours. '.repeat(100);
    await noor.socket.say(id, `${rambling}Sam, can you bring the tent?`);
    await Promise.all(
      Array.from({ length: 199 }, () => jonas.socket.say(id, `${rambling}Who knew?`))
    );

    const [card] = (await catchUpFor(me)).items;
    expect(card?.questions[0]).toMatchObject({
      sender: { name: 'Noor' },
      text: 'Sam, can you bring the tent?',
    });
    expect(ai.summarise.mock.lastCall?.[0].input.lines[0]?.text).toMatch(/^Sam, can you bring/);
  });

  it('lists a reply to me that is older than the 200 messages it covers', async () => {
    const me = await server.member();
    const { id, sender } = await unreadChat(me);
    const { seq } = await me.socket.say(id, 'Lost my keys');
    await sender.socket.say(id, 'I have them', { replyToSeq: seq });
    await Promise.all(Array.from({ length: 200 }, (_, n) => sender.socket.say(id, `Line ${n}`)));

    const [card] = (await me.call(aiEndpoints.waiting)).items;
    expect(card?.questions[0]).toMatchObject({ text: 'I have them', reason: 'reply' });
  });

  it('leaves a later message unread when I read all that it covered', async () => {
    const me = await server.member();
    const { id, sender } = await unreadChat(me, 'One', 'Two', 'Three');
    const [card] = (await catchUpFor(me)).items;
    await sender.socket.say(id, 'Four');

    expect((await chatOf(me, id)).unreadCount).toBe(4);
    await me.call(conversationEndpoints.read, {
      params: { id },
      body: { seq: card?.throughSeq ?? 0 },
    });
    expect((await chatOf(me, id)).unreadCount).toBe(1);
  });

  it('keeps the other cards, and its own questions, when one summary fails', async () => {
    const me = await server.member();
    await unreadChat(me, 'All is well');
    const { id } = await unreadChat(me, 'Are you there? #fail');

    expect((await catchUpFor(me)).items).toMatchObject([
      { conversationId: id, summary: null, questions: [{ text: 'Are you there?' }] },
      { summary: expect.stringContaining('All is well') },
    ]);
    ai.summarise.mockResolvedValue('They ask after you.');
    expect((await catchUpFor(me, id)).items).toMatchObject([{ summary: 'They ask after you.' }]);
  });

  it('lists what waits for free and without the model: what is to me first, then the newest', async () => {
    const me = await server.member({ displayName: 'Sam Rivera' });
    const [noor, lena] = [await server.member(), await server.member({ displayName: 'Lena' })];
    const id = await groupChat(me, [noor, lena]);
    const mine = await me.socket.say(id, 'I have booked');
    await noor.socket.say(id, 'Well done', { replyToSeq: mine.seq });
    await noor.socket.say(id, 'We all owe Sam a drink');
    await Promise.all(Array.from({ length: 20 }, (_, n) => noor.socket.say(id, `Day ${n}?`)));
    await noor.socket.say(id, 'Lena, are you driving?');

    const [card] = (await me.call(aiEndpoints.waiting)).items;
    expect(card).toMatchObject({ summary: null, questionsLeftOut: 2 });
    expect(card?.questions.slice(0, 3)).toMatchObject([
      { reason: 'mention' },
      { reason: 'reply' },
      { reason: 'question', text: 'Day 19?' },
    ]);
    expect(ai.summarise).not.toHaveBeenCalled();
    expect(await requestsLeft(me)).toBe(30);
  });

  it('sends each summary as it is ready, while another hangs', async () => {
    const me = await server.member();
    const { id } = await unreadChat(me, 'All is well');
    await unreadChat(me, 'A long story');
    let finish = (_: string) => {};
    ai.summarise.mockReturnValueOnce(new Promise(resolve => (finish = resolve)));

    const requestId = randomUUID();
    const asked = me.call(aiEndpoints.catchUp, { body: { requestId } });
    expect(await me.socket.next('ai.summary')).toMatchObject({
      requestId,
      card: { conversationId: id, summary: expect.stringContaining('All is well') },
    });
    finish('They tell a story.');
    expect((await asked).items).toHaveLength(2);
  });

  it('needs no body, and is empty and free when nothing is unread', async () => {
    const me = await server.member();
    expect((await me.call(aiEndpoints.catchUp)).items).toEqual([]);
    expect(await requestsLeft(me)).toBe(30);
  });
});

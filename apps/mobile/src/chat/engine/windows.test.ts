import { messageEndpoints, MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { peer } from '../../../../../test/chat/builders';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';
import { messageAt } from './merge';
import { covers } from './windows';

/** A phone that shows the newest page of a long conversation. */
async function longConversation(length: number) {
  const scene = await connectedPhone();
  const { server, phone, room, id } = scene;
  for (let seq = 1; seq <= length; seq += 1) {
    if (seq % 7 === 0) room.storeHidden();
    else room.store(`Line ${seq}`);
  }
  const { histories } = phone.chat;
  const release = histories.hold(id);
  await Promise.all([phone.chat.refresh(id), pass()]);
  server.requests.length = 0;
  return {
    ...scene,
    histories,
    release,
    open: async (seq: number) => (await Promise.all([histories.open(id, seq), pass()]))[0],
    held: (seq: number) => messageAt(phone.state.histories[id], seq),
    remove(seq: number) {
      const original = room.messages.find(message => message.seq === seq);
      if (original) room.change(original, { text: null, deleted: 'removed' });
    },
  };
}

it('opens a message 5,000 back with one request, and keeps it only while on screen', async () => {
  const { server, phone, open, held, release } = await longConversation(5100);
  expect(await open(100)).toBe(true);
  expect(held(100)?.text).toBe('Line 100');
  expect(await open(101)).toBe(true);
  expect(await open(98)).toBe(false);
  expect(server.requests).toHaveLength(1);
  expect(phone.everythingStored).not.toContain('Line 100');

  release();
  await pass();
  expect(held(100)).toBeUndefined();
});

it('tells a failure from a message that is gone', async () => {
  const { server, open } = await longConversation(600);
  expect(await open(9999)).toBe(false);
  server.setReachable(false);
  await expect(open(100)).rejects.toMatchObject({ code: 'offline' });
});

it('pages both ways until the windows are one', async () => {
  const { server, phone, room, id, histories, open } = await longConversation(600);
  await open(300);
  await open(100);
  for (let pages = 0; pages < 12; pages += 1) {
    await Promise.all([histories.loadOlder(id, 100), histories.loadNewer(id, 100), pass()]);
  }
  expect(phone.bubbles(id)).toEqual(room.texts);
  expect(phone.state.histories[id]?.older).toEqual([]);
  expect(server.requests.filter(e => e === messageEndpoints.history).length).toBeLessThan(13);
});

it('takes a deleted message out of its window, and out of quotes in the others', async () => {
  const { room, open, held, remove } = await longConversation(600);
  const reply = room.say('Really?', { quote: { seq: 100, sender: peer, text: 'Line 100' } });
  await open(100);
  remove(100);
  await pass();
  expect(held(100)?.deleted).toBe('removed');
  expect(held(reply.seq)?.quote).toEqual({ seq: 100 });
});

it('fetches an old window again after a block, and after falling far behind', async () => {
  const { server, room, id, open, held, remove } = await longConversation(600);
  await open(100);
  room.messages = room.messages.filter(({ seq }) => seq !== 101);
  room.facts.epoch += 1;
  server.emit({ type: 'conversation.changed', conversationId: id });
  await pass();
  expect([held(100)?.text, held(101)]).toEqual(['Line 100', undefined]);

  server.setReachable(false);
  remove(100);
  for (let n = 0; n < 500; n += 1) room.store('Missed');
  server.setReachable(true);
  await pass(MINUTE_MS);
  expect(held(100)?.deleted).toBe('removed');
});

it('ends with windows that match the server, whatever overtakes what', async () => {
  const step = fc.record({
    action: fc.constantFrom('open', 'loadOlder', 'loadNewer', 'remove', 'say', 'block'),
    seq: fc.integer({ min: 1, max: 12 }).map(n => n * 40),
    answerDelayMs: fc.nat(600),
    pauseMs: fc.nat(300),
  });
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.array(step, { minLength: 30, maxLength: 60 })), async steps => {
      const { server, phone, room, id, histories, remove } = await longConversation(500);
      for (const { action, seq, answerDelayMs, pauseMs } of steps) {
        server.answerDelayMs = answerDelayMs;
        if (action === 'remove') remove(seq);
        else if (action === 'say') room.say('New');
        else if (action === 'block') {
          room.messages = room.messages.filter(message => message.seq !== seq + 1);
          room.facts.epoch += 1;
          server.emit({ type: 'conversation.changed', conversationId: id });
        } else void histories[action](id, seq);
        await pass(pauseMs);
      }
      await pass(30 * SECOND_MS);
      phone.kill();

      const windows = Object.values(phone.state.histories).flatMap(h => [h, ...(h.older ?? [])]);
      const held = windows.flatMap(({ messages }) => messages).sort((a, b) => a.seq - b.seq);
      const covered = room.messages.filter(({ seq }) => windows.some(w => covers(w, seq)));
      expect(held.at(-1)).toEqual(room.messages.at(-1));
      expect(held.map(({ rev }) => rev)).toEqual(covered.map(({ rev }) => rev));
    }),
    { seed: 2027, numRuns: 15, endOnFailure: true }
  );
});

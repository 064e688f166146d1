import { limits, messageEndpoints, MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import { describe, expect, it, vi } from 'vitest';
import { aLifetime, peer } from '../../../../../test/chat/builders';
import { connectedPhone, pass, TestPhone } from '../../../../../test/chat/testPhone';

describe('history', () => {
  it('starts afresh when the server was restored from a backup', async () => {
    const { server, phone, room, id } = await connectedPhone();
    const kept = room.say('In the backup');
    const backup = { ...room.facts, rev: 0, lastReadSeq: 1 };
    for (const text of ['Lost', 'Also lost']) room.say(text);
    await pass();
    phone.chat.markRead(id, 3);
    phone.chat.drafts.set(id, { text: 'Mine' });
    await pass(2 * SECOND_MS);

    server.setReachable(false);
    const restored = server.add(backup);
    restored.store(kept.text, kept);
    restored.store('Written since');
    server.setReachable(true);
    await pass(MINUTE_MS);

    expect(phone.bubbles(id)).toEqual(['In the backup', 'Written since']);
    expect(phone.state.conversations[id]?.unreadCount).toBe(1);
    expect(phone.state.drafts[id]).toEqual({ text: 'Mine' });
  });

  it('recovers both ways from a connection that swallows frames', async () => {
    const { server, phone, room, id } = await connectedPhone();
    server.swallowFrames();
    room.say('Are you there?');
    await phone.send(id, 'Hello?');
    await pass(30 * SECOND_MS);
    expect(room.texts).toEqual(['Are you there?', 'Hello?']);
    expect(phone.bubbles(id)).toEqual(room.texts);
  });

  it.each([250, 1200])('reaches each of %i missed messages once, in order', async missed => {
    const { server, phone, room, id } = await connectedPhone();
    room.say('Before');
    await pass();
    server.setReachable(false);
    for (let n = 0; n < missed; n += 1) room.say(`Missed ${n}`);
    server.requests.length = 0;
    server.setReachable(true);
    await pass(5 * SECOND_MS);
    expect(server.requests.length).toBeLessThanOrEqual(3);
    expect(phone.bubbles(id).at(-1)).toBe(`Missed ${missed - 1}`);

    phone.chat.histories.hold(id);
    while (phone.state.histories[id]?.fromSeq) {
      await Promise.all([phone.chat.histories.loadOlder(id), pass()]);
    }
    expect(phone.bubbles(id)).toEqual(room.texts);
  });

  it.each([
    ['a plain message', [{}], 0],
    ['a reply, whose quote the list leaves out', [{ quote: { seq: 1 } }], 1],
    ['two messages', [{}, {}], 1],
  ])('catches up on %s with no request that it can spare', async (_, missed, requests) => {
    const { server, phone, room, id } = await connectedPhone();
    room.say('Before');
    await pass();
    server.setReachable(false);
    for (const fields of missed) room.store('Missed', fields);
    server.setReachable(true);
    await pass(5 * SECOND_MS);
    expect(phone.state.histories[id]?.messages).toEqual(room.messages);
    expect(server.requests.filter(to => to === messageEndpoints.changes)).toHaveLength(requests);
  });

  it('loads one older page however often it is asked for meanwhile', async () => {
    const { phone, room, id } = await connectedPhone();
    for (let n = 0; n < 300; n += 1) room.say(`Line ${n}`);
    await pass();
    phone.chat.histories.hold(id);
    await Promise.all([
      phone.chat.histories.loadOlder(id),
      phone.chat.histories.loadOlder(id),
      pass(),
    ]);
    expect(phone.bubbles(id)).toEqual(room.texts.slice(-150));
  });

  it('fetches a lost message when the next one shows the gap', async () => {
    const { phone, room, id } = await connectedPhone();
    room.store('Lost');
    room.say('Next');
    await pass();
    expect(phone.bubbles(id)).toEqual(['Lost', 'Next']);
    expect(phone.state.conversations[id]?.unreadCount).toBe(2);
  });

  it('finds a lost last message within a minute, or at once on resync', async () => {
    const { server, phone, room, id } = await connectedPhone();
    room.store('Lost');
    await pass(MINUTE_MS);
    expect(phone.bubbles(id)).toEqual(['Lost']);
    room.store('Lost too');
    server.emit({ type: 'resync', now: new Date().toISOString() });
    await pass();
    expect(phone.bubbles(id)).toEqual(['Lost', 'Lost too']);
  });

  it('asks, redraws and writes sparingly in a busy pulse with hidden messages', async () => {
    const { server, phone, room, id } = await connectedPhone();
    phone.chat.histories.hold(id);
    const redraw = vi.fn();
    phone.chat.view.subscribe(redraw);
    const write = vi.spyOn(phone.disk, 'set');
    for (let n = 0; n < 500; n += 1) {
      room.storeHidden();
      room.say(`Line ${n}`);
      await pass(20);
    }
    await pass(4 * SECOND_MS);
    expect(phone.bubbles(id)).toEqual(room.texts);
    expect(server.requests.filter(e => e === messageEndpoints.changes).length).toBeLessThan(7);
    expect(redraw.mock.calls.length).toBeLessThan(135);
    expect(write.mock.calls.length).toBeLessThan(30);
  });

  it('keeps the later revision of a message, and drops quotes of a deleted one', async () => {
    const { server, phone, room, id } = await connectedPhone();
    const original = room.say('Regrettable');
    room.say('Really?', { quote: { seq: original.seq, sender: peer, text: 'Regrettable' } });
    room.change(original, { text: null, deleted: 'withdrawn' });
    server.emit({ type: 'message.new', message: original });
    await pass(5 * SECOND_MS);
    expect(phone.bubbles(id)).toEqual([null, 'Really?']);
    expect(phone.state.conversations[id]?.unreadCount).toBe(1);
    expect(phone.everythingStored).not.toContain('Regrettable');
  });

  it('applies a deletion that overtakes the older page it belongs to', async () => {
    const { server, phone, room, id } = await connectedPhone();
    const oldest = room.say('Oldest');
    for (let n = 0; n < 120; n += 1) room.say(`Line ${n}`);
    await pass();
    phone.chat.histories.hold(id);
    server.answerDelayMs = SECOND_MS;
    void phone.chat.histories.loadOlder(id);
    room.change(oldest, { text: null, deleted: 'removed' });
    await pass(5 * SECOND_MS);
    expect(phone.bubbles(id)).toEqual(room.texts);
  });
});

describe('the list', () => {
  it('forgets the messages and badge of someone I block', async () => {
    const { server, phone, room, id } = await connectedPhone({ kind: 'group', title: 'Club' });
    for (const text of ['Spam 1', 'Spam 2', 'Spam 3']) room.say(text);
    await pass(2 * SECOND_MS);
    expect(phone.state.conversations[id]?.unreadCount).toBe(3);
    expect(phone.everythingStored).toContain('Spam');

    room.messages = [];
    room.facts.epoch += 1;
    server.emit({ type: 'conversation.changed', conversationId: id });
    await pass(2 * SECOND_MS);
    expect(phone.state.conversations[id]).toMatchObject({ unreadCount: 0, lastMessage: null });
    expect(phone.bubbles(id)).toEqual([]);
    expect(phone.everythingStored).not.toContain('Spam');
  });

  it('is not set back by a slow answer', async () => {
    const { server, phone, room, id } = await connectedPhone();
    const left = server.add();
    server.answerDelayMs = 5 * SECOND_MS;
    void phone.chat.refreshAll();
    server.answerDelayMs = 0;
    const begun = server.add();
    begun.say('Hello, stranger');
    room.say('Newer');
    server.emit({ type: 'conversation.gone', conversationId: left.id, reason: 'left' });
    await pass(10 * SECOND_MS);
    const { conversations } = phone.state;
    expect(Object.keys(conversations)).toEqual([id, begun.id]);
    expect(conversations[id]).toMatchObject({ unreadCount: 1, lastMessage: { text: 'Newer' } });
    expect(conversations[begun.id]?.unreadCount).toBe(1);
  });

  it('closes a pulse only on the word of the server, asked for at the deadline', async () => {
    const lifetime = aLifetime(20 * SECOND_MS);
    const { phone, room, id } = await connectedPhone({ kind: 'pulse', lifetime });
    room.facts.lifetime = aLifetime(40 * SECOND_MS);
    await pass(30 * SECOND_MS);
    expect(phone.state.conversations[id]?.lifetime).toEqual(room.facts.lifetime);
    room.facts.lifetime.state = 'faded';
    await pass(15 * SECOND_MS);
    expect(phone.state.conversations[id]?.lifetime?.state).toBe('faded');
  });
});

describe('reading and typing', () => {
  it('reports what I read offline, and clears the badge on my other phone', async () => {
    const { server, phone, room, id } = await connectedPhone();
    const tablet = new TestPhone(server);
    for (const text of ['One', 'Two', 'Three']) room.say(text);
    await pass();
    server.setReachable(false);
    phone.chat.markRead(id, 2);
    await pass(2 * SECOND_MS);
    await phone.restart();
    expect(phone.state.conversations[id]?.unreadCount).toBe(1);

    server.setReachable(true);
    await pass(MINUTE_MS);
    expect(room.facts.lastReadSeq).toBe(2);
    expect(tablet.state.conversations[id]?.unreadCount).toBe(1);
  });

  it('reports my reading less often in a crowd, but always its end', async () => {
    const { phone, room, id } = await connectedPhone({ participantCount: 800 });
    for (const text of ['One', 'Two', 'Three']) {
      const { seq } = room.say(text);
      await pass(2 * SECOND_MS);
      phone.chat.markRead(id, seq);
    }
    expect(room.facts.lastReadSeq).toBe(1);

    await pass(limits.conversation.crowdReadReportMs);
    expect(room.facts.lastReadSeq).toBe(3);
  });

  it('shows someone typing until they write or pause', async () => {
    const { server, phone, room, id } = await connectedPhone();
    for (const finish of [() => room.say('Done'), () => pass(limits.conversation.typingShownMs)]) {
      server.emit({ type: 'typing', conversationId: id, person: peer });
      await pass();
      expect(phone.state.typing[id]).toEqual({ people: [peer], count: 1 });
      await finish();
      await pass();
      expect(phone.state.typing[id]).toBeUndefined();
    }
  });

  it('announces my typing every few seconds, not on every key', async () => {
    const { server, phone, id } = await connectedPhone();
    for (let key = 0; key < 50; key += 1) {
      phone.chat.announceTyping(id);
      await pass(100);
    }
    expect(server.received.filter(({ type }) => type === 'typing')).toHaveLength(2);
  });
});

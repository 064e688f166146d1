import { DAY_MS, MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import fc from 'fast-check';
import { assert, describe, expect, it, vi } from 'vitest';
import { connectedPhone, pass, TestPhone } from '../../../../../test/chat/testPhone';

describe('the outbox', () => {
  it('stores a message before sending it', async () => {
    const { server, phone, room, id } = await connectedPhone();
    let storedWhenSent = '';
    server.loses = event => {
      if (event.type === 'message.send') storedWhenSent = phone.everythingStored;
      return false;
    };
    await phone.send(id, 'At the gate');
    await pass();
    expect(storedWhenSent).toContain('At the gate');
    expect(room.texts).toEqual(['At the gate']);
    expect(phone.state.outbox).toEqual([]);
  });

  it('still sends, and warns, when the phone cannot store anything', async () => {
    const { phone, room, id } = await connectedPhone();
    phone.diskIsFull = true;
    await phone.send(id, 'At the gate');
    await pass();
    expect(room.texts).toEqual(['At the gate']);
    expect(phone.onOutboxNotStored).toHaveBeenCalled();
  });

  it('makes one row and one bubble when the ack is lost and the app restarts', async () => {
    const { server, phone, room, id } = await connectedPhone();
    server.loses = event => event.type === 'message.status';
    await phone.send(id, 'Once');
    await pass();
    server.loses = () => false;
    await phone.restart();
    await pass();
    expect(server.sends).toHaveLength(2);
    expect(room.texts).toEqual(['Once']);
    expect(phone.bubbles(id)).toEqual(['Once']);
    expect(phone.state.outbox).toEqual([]);
  });

  it('delivers four of five in order after a kill, when the third is refused', async () => {
    const { server, phone, room, id } = await connectedPhone();
    server.setReachable(false);
    for (const text of ['1', '2', '3', '4', '5']) await phone.send(id, text);
    server.refuses = ({ text }) => (text === '3' ? { code: 'not_delivered' } : undefined);
    server.setReachable(true);
    await phone.restart();
    await pass(MINUTE_MS);
    expect(room.texts).toEqual(['1', '2', '4', '5']);
    expect(phone.state.outbox).toMatchObject([{ text: '3', failure: 'refused' }]);
    expect(server.sends).toHaveLength(5);
  });

  it.each([
    ['ack', 'event', 'history'],
    ['ack', 'history', 'event'],
    ['event', 'ack', 'history'],
    ['event', 'history', 'ack'],
    ['history', 'ack', 'event'],
    ['history', 'event', 'ack'],
  ] as const)('shows one sent bubble after %s, %s and %s', async (...order) => {
    const { server, phone, room, id } = await connectedPhone();
    server.loses = event => event.type === 'message.status';
    await phone.send(id, 'Once');
    await pass();
    server.loses = () => false;
    const [message] = room.messages;
    assert(message?.clientId);
    const ack = { clientId: message.clientId, id: message.id, message };
    const arrivals = {
      ack: () => server.emit({ type: 'message.status', status: 'sent', ...ack }),
      event: () => server.emit({ type: 'message.new', message }),
      history: () => void phone.chat.refreshAll(),
    };
    for (const arrival of order) {
      arrivals[arrival]();
      await pass();
      expect(phone.bubbles(id)).toEqual(['Once']);
      expect(phone.state.outbox).toEqual([]);
    }
  });

  it('waits until retryAt, across a reconnect, and holds up only that conversation', async () => {
    const { server, phone, room, id } = await connectedPhone();
    const other = server.add();
    await Promise.all([phone.chat.refreshAll(), pass()]);
    const retryAt = new Date(Date.now() + MINUTE_MS).toISOString();
    server.refuses = () => ({ code: 'rate_limited', retryAt });
    await phone.send(id, 'First');
    await phone.send(id, 'Second');
    await pass();
    server.refuses = () => undefined;
    server.disconnect();
    await phone.send(other.id, 'Elsewhere');
    await pass(55 * SECOND_MS);
    expect([room.texts, other.texts]).toEqual([[], ['Elsewhere']]);
    await pass(10 * SECOND_MS);
    expect(room.texts).toEqual(['First', 'Second']);
  });

  it('backs off from a server in trouble', async () => {
    const { server, phone, room, id } = await connectedPhone();
    server.refuses = () => ({ code: 'unavailable' });
    await phone.send(id, 'Patient');
    await pass(MINUTE_MS);
    expect(server.sends.length).toBeLessThan(10);
    server.refuses = () => undefined;
    await pass(MINUTE_MS);
    expect(room.texts).toEqual(['Patient']);
  });

  it('fails a message after 24 hours, and sends it only when asked again', async () => {
    const { server, phone, room, id } = await connectedPhone();
    server.setReachable(false);
    await phone.send(id, 'Late');
    await pass(DAY_MS - SECOND_MS);
    expect(phone.state.outbox[0]?.failure).toBeUndefined();
    await pass(2 * SECOND_MS);
    expect(phone.state.outbox[0]?.failure).toBe('expired');

    server.setReachable(true);
    await pass(MINUTE_MS);
    expect(room.texts).toEqual([]);
    await Promise.all(phone.state.outbox.map(phone.chat.outbox.retry));
    await pass();
    expect(room.texts).toEqual(['Late']);
  });

  it('keeps the text of a message that came after the fade', async () => {
    const { server, phone, id } = await connectedPhone();
    server.refuses = () => ({ code: 'faded' });
    await phone.send(id, 'Too late');
    await pass(2 * SECOND_MS);
    await phone.restart();
    await pass();
    expect(phone.state.outbox).toMatchObject([{ text: 'Too late', failure: 'faded' }]);
    expect(server.sends).toHaveLength(1);
  });

  it('withdraws a message that was deleted on its way, once it has arrived', async () => {
    const { server, phone, room, id } = await connectedPhone();
    server.loses = event => event.type === 'message.send';
    await phone.send(id, 'Wrong chat');
    await pass();
    const [outgoing] = phone.state.outbox;
    assert(outgoing);
    phone.chat.outbox.discard(outgoing);
    await pass(5 * SECOND_MS);
    expect(phone.bubbles(id)).toEqual([]);

    const { clientId } = outgoing;
    const message = room.store('Wrong chat', { mine: true, clientId });
    server.emit({ type: 'message.status', status: 'sent', clientId, id: message.id, message });
    await pass();
    expect(room.texts).toEqual([null]);
    expect(phone.bubbles(id)).toEqual([null]);
  });

  it.each([
    ['message.status', [null]],
    ['message.send', []],
  ])('delivers nothing that was deleted offline after a lost %s', async (lost, texts) => {
    const { server, phone, room, id } = await connectedPhone();
    server.loses = event => event.type === lost;
    await phone.send(id, 'Wrong chat');
    await pass();
    server.setReachable(false);
    phone.state.outbox.forEach(phone.chat.outbox.discard);
    await pass(0);
    await phone.restart();
    await pass(20 * MINUTE_MS);
    server.loses = () => false;
    server.setReachable(true);
    await pass(MINUTE_MS);
    expect(room.texts).toEqual(texts);
    expect(phone.state.changes).toEqual([]);
  });

  it('tells how much time an accepted message gained', async () => {
    const { server, phone, room, id } = await connectedPhone();
    const onSent = vi.fn();
    phone.chat.events.sent.subscribe(onSent);
    const message = room.store('Still here', { mine: true });
    const ack = { clientId: message.id, id: message.id, message, gainedMs: MINUTE_MS };
    server.emit({ type: 'message.status', status: 'sent', ...ack });
    await pass();
    expect(onSent.mock.calls).toEqual([[{ conversationId: id, message, gainedMs: MINUTE_MS }]]);
  });

  it('shows what I sent on my other phone, without a badge', async () => {
    const { server, phone, id } = await connectedPhone();
    const tablet = new TestPhone(server);
    await pass();
    await phone.send(id, 'From the phone');
    await pass();
    expect(tablet.bubbles(id)).toEqual(['From the phone']);
    expect(tablet.state.conversations[id]?.unreadCount).toBe(0);
  });

  it('loses, doubles and reorders none of 1,000 sends on a terrible connection', async () => {
    const { server, phone, room } = await connectedPhone();
    const rooms = [room, server.add(), server.add()];
    const written: { id: string; text: string }[] = [];
    const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed: 2027, numRuns: 10_007 });
    let rolled = 0;
    const roll = () => rolls[rolled++ % rolls.length] ?? 0;
    const jitter = vi.spyOn(Math, 'random').mockImplementation(() => roll() / 100);
    server.loses = event => event.type.startsWith('message.') && roll() < 8;

    for (let sent = 0; sent < 1000; sent += 1) {
      const { id } = rooms[roll() % rooms.length] ?? room;
      written.push({ id, text: `Message ${sent}` });
      await phone.send(id, `Message ${sent}`);
      await pass(roll() < 70 ? roll() / 4 : roll() * 60);
      const mishap = roll();
      if (mishap < 4) await phone.restart();
      else if (mishap < 10) server.disconnect();
      else if (mishap < 25) server.setReachable(mishap > 12);
    }
    server.setReachable(true);
    await pass(20 * MINUTE_MS);
    jitter.mockRestore();

    const expected = rooms.map(({ id }) => written.flatMap(w => (w.id === id ? w.text : [])));
    expect(server.sends.length).toBeGreaterThan(1050);
    expect(rooms.map(({ texts }) => texts)).toEqual(expected);
    for (const { id } of rooms) {
      phone.chat.histories.hold(id);
      while (phone.state.histories[id]?.fromSeq) {
        await Promise.all([phone.chat.histories.loadOlder(id), pass()]);
      }
    }
    expect(phone.state.outbox).toEqual([]);
    expect(rooms.map(({ id }) => phone.bubbles(id))).toEqual(expected);
  }, 60_000);
});

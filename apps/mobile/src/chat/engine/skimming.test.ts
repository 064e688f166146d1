import {
  conversationEndpoints,
  HOUR_MS,
  limits,
  messageEndpoints,
  MINUTE_MS,
} from '@hereabouts/contracts';
import { expect, test, vi } from 'vitest';
import { aLifetime } from '../../../../../test/chat/builders';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';

async function inCrowd() {
  const crowd = { kind: 'pulse', participantCount: 200, lifetime: aLifetime(HOUR_MS) } as const;
  const scene = await connectedPhone(crowd);
  const { server, phone, room, id } = scene;
  return {
    ...scene,
    listed: () => phone.state.conversations[id],
    asked: () => server.received.findLast(event => event.type === 'skim')?.conversationIds,
    /** Stores messages, and gives what sends their digest. */
    talk(count: number) {
      const said = Array.from({ length: count }, (_, turn) => room.store(`Line ${turn + 1}`));
      const message = said.at(-1);
      const unread = [{ from: said[0].seq, to: message.seq }];
      return (lifetime = undefined) =>
        server.emit({ type: 'message.digest', message, unread, lifetime });
    },
  };
}

test('a pulse is skimmed unless it is on screen or alerts for all, also on a new connection', async () => {
  const { server, phone, id, asked } = await inCrowd();
  server.add({ kind: 'pulse', participantCount: limits.conversation.alertsForAllUpTo });
  server.add({ muted: true });
  async function expectAfter(act, conversationIds) {
    server.received.length = 0;
    act();
    await pass(5000);
    expect(asked()).toEqual(conversationIds);
  }

  let close;
  await expectAfter(() => server.disconnect(), [id]);
  await expectAfter(() => (close = phone.chat.histories.hold(id)), []);
  await expectAfter(() => phone.foreground.setState(false), [id]);
  await expectAfter(() => phone.foreground.setState(true), []);
  await expectAfter(close, [id]);
  await expectAfter(
    () => phone.chat.changes.add({ kind: 'alerts', conversationId: id, alerts: 'all' }),
    []
  );
});

test('digests keep the row right with nothing fetched but the list, and opening takes one page', async () => {
  const { server, phone, room, id, listed, talk } = await inCrowd();
  const retracted = vi.fn();
  phone.chat.events.retracted.subscribe(retracted);
  server.requests.length = 0;
  const lifetime = (room.facts.lifetime = aLifetime(2 * HOUR_MS));

  const first = room.say('First');
  talk(100)(lifetime);
  await pass();
  expect(listed()).toMatchObject({ unreadCount: 101, lastMessage: { text: 'Line 100' }, lifetime });
  // A reaction, which is not sent.
  room.facts.rev += 1;
  room.say('After a lull');
  room.say('For you', { forMe: true });
  await pass();
  expect(listed()).toMatchObject({ unreadCount: 103, mentionCount: 1 });
  await pass(MINUTE_MS);
  expect(server.requests).toEqual([conversationEndpoints.list]);
  expect(retracted).not.toHaveBeenCalled();

  room.change(first, { text: null, deleted: 'withdrawn' });
  await pass();
  expect(phone.bubbles(id)).toEqual([null, 'For you']);
  expect(listed().unreadCount).toBe(102);

  server.requests.length = 0;
  phone.chat.histories.hold(id);
  await pass();
  expect(server.requests).toEqual([messageEndpoints.history]);
  expect(phone.bubbles(id)).toEqual(room.texts.slice(-limits.conversation.historyPage));
});

test('a digest and a list that cross count each message once, and slow talk is fetched', async () => {
  const { server, phone, room, id, listed, talk } = await inCrowd();
  server.answerDelayMs = 500;

  void phone.chat.refreshAll();
  talk(2)();
  await pass(2000);
  expect(listed().unreadCount).toBe(2);

  const { seq: from } = room.store('Fetched before its digest');
  void phone.chat.refreshAll();
  await pass(2000);
  const message = room.store('Not yet fetched');
  server.emit({ type: 'message.digest', message, unread: [{ from, to: message.seq }] });
  await pass();
  expect(listed().unreadCount).toBe(4);

  await pass(MINUTE_MS);
  expect(phone.bubbles(id)).toEqual(room.texts);
});

test('a history that has fallen behind keeps nothing deleted while offline, nor a withdrawn name', async () => {
  const { server, phone, room, id, talk } = await inCrowd();
  const secret = room.say('My address');
  talk(20)();
  await pass();
  server.setReachable(false);
  room.change(secret, { text: null, deleted: 'withdrawn' });
  server.setReachable(true);
  await pass(5000);
  expect(phone.bubbles(id)).toEqual(room.texts);

  talk(20)();
  const { rev, epoch } = Object.assign(room.facts, { epoch: 1 });
  const people = [{ id: secret.sender.id, name: 'Someone', kind: 'earlier' } as const];
  server.emit({ type: 'people.updated', conversationId: id, people, rev, epoch });
  await pass();
  expect(phone.bubbles(id)).toEqual([]);
});

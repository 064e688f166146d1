import {
  conversationEndpoints,
  MINUTE_MS,
  SECOND_MS,
  type Conversation,
} from '@hereabouts/contracts';
import { describe, expect, it, vi } from 'vitest';
import { me, peer } from '../../../../../test/chat/builders';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';
import { systemTimers } from '../../api/clock';
import type { LocalNotification } from '../../native/device';
import { notificationLink } from '../../routes/notificationLink';
import { startNotifier } from './notifier';

async function notifyingPhone(fields?: Partial<Conversation>, switchedOn = true) {
  const scene = await connectedPhone(fields);
  const tray = new Map<string, LocalNotification>();
  const show = vi.fn((shown: LocalNotification) => Promise.resolve(void tray.set(shown.id, shown)));
  const isInFront = vi.fn(() => false);
  const notify = () =>
    startNotifier({
      isInFront,
      chat: scene.phone.chat,
      api: scene.server,
      clock: systemTimers,
      isSwitchedOn: () => switchedOn,
      describe: (_, { sender, text }) => ({ title: sender.name, body: text ?? '' }),
      notifications: {
        show,
        rewrite: shown => Promise.resolve(void (tray.has(shown.id) && tray.set(shown.id, shown))),
        cancel: id => Promise.resolve(void tray.delete(id)),
        cancelGroup(group) {
          for (const shown of tray.values()) if (shown.group === group) tray.delete(shown.id);
          return Promise.resolve();
        },
      },
    });
  notify();
  return { ...scene, notify, show, isInFront, tray: () => [...tray.values()] };
}

describe('message notifications', () => {
  it('are grouped by conversation, also for one that is new to this phone', async () => {
    const { server, room, id, tray } = await notifyingPhone();
    const begun = server.add();
    room.say('Dinner?');
    begun.say('Hello');
    await pass();
    expect(tray()).toMatchObject([
      { body: 'Dinner?', data: notificationLink('Conversation', { conversationId: id }) },
      { body: 'Hello', data: notificationLink('Conversation', { conversationId: begun.id }) },
    ]);
    expect(new Set(tray().map(({ group }) => group)).size).toBe(2);
  });

  it('take an edited text without alerting again, even if it now mentions me', async () => {
    const { room, show, tray } = await notifyingPhone();
    const message = room.say('At 7');
    await pass();
    room.change(message, { text: 'At 8', forMe: true, editedAt: new Date().toISOString() });
    await pass(MINUTE_MS);
    expect(tray()).toMatchObject([{ body: 'At 8' }]);
    expect(show).toHaveBeenCalledOnce();
  });

  it.each(['muted', 'switched off', 'open', 'silent', 'mine'])('stay silent when %s', async why => {
    const muted = why === 'muted';
    const { phone, room, id, show } = await notifyingPhone({ muted }, why !== 'switched off');
    if (why === 'open') phone.chat.watched.add(id);
    room.say('Psst', { mine: why === 'mine', silent: why === 'silent' || undefined });
    await pass();
    expect(phone.bubbles(id)).toEqual(['Psst']);
    expect(show).not.toHaveBeenCalled();
  });

  it.each(['read', 'read elsewhere', 'deleted', 'outdated', 'erased'])(
    'are cleared once %s',
    async cause => {
      const { server, phone, room, id, tray } = await notifyingPhone();
      const message = room.say('Dinner?');
      await pass();
      expect(tray()).toHaveLength(1);
      const { seq, conversationId } = message;
      if (cause === 'read') phone.chat.markRead(id, seq);
      if (cause === 'read elsewhere')
        server.emit({ type: 'read', conversationId, seq, mine: true });
      if (cause === 'deleted') room.change(message, { text: null, deleted: 'withdrawn' });
      if (cause === 'outdated') phone.chat.adopt({ ...room.summary(), epoch: ++room.facts.epoch });
      if (cause === 'erased') phone.chat.erase(id, 'deleted');
      await pass();
      expect(tray()).toEqual([]);
    }
  );

  it('are cleared on opening, if their message was deleted while the app was closed', async () => {
    const { phone, room, notify, tray } = await notifyingPhone();
    const message = room.say('Dinner?');
    await pass(2 * SECOND_MS);
    phone.kill();
    room.change(message, { text: null, deleted: 'withdrawn' });
    phone.launch();
    notify();
    await pass();
    expect(tray()).toEqual([]);
  });

  it.each([
    ['raised once behind another app', false, ['Heard', 'Missed last']],
    ['left to the badge in front', true, ['Heard']],
  ])('for what came during a lost connection are %s', async (_, inFront, bodies) => {
    const { server, room, show, isInFront } = await notifyingPhone();
    isInFront.mockReturnValue(inFront);
    room.say('Heard');
    await pass();
    server.setReachable(false);
    for (const text of ['Missed first', 'Missed last']) room.say(text);
    server.setReachable(true);
    await pass(3 * MINUTE_MS);
    expect(show.mock.calls.map(([{ body }]) => body)).toEqual(bodies);
  });

  it.each(['withdrawn', 'removed'] as const)('lose only the one of two that was %s', async how => {
    const { room, tray } = await notifyingPhone();
    const first = room.say('First');
    room.say('Second');
    await pass(3 * SECOND_MS);
    room.change(first, { text: null, deleted: how });
    await pass(5 * SECOND_MS);
    expect(tray()).toMatchObject([{ body: 'Second' }]);
  });

  it.each([0, 500])('follow a deletion and a message missed among %i changes', async hidden => {
    const { server, room, tray } = await notifyingPhone();
    const regretted = room.say('Regretted');
    await pass();
    server.setReachable(false);
    room.change(regretted, { text: null, deleted: 'withdrawn' });
    for (let n = 0; n < hidden; n += 1) room.store('Filler', { silent: true });
    room.say('Meant');
    room.say('A silent line', { silent: true });
    server.setReachable(true);
    await pass(MINUTE_MS);
    expect(tray()).toMatchObject([{ body: 'Meant' }]);
  });

  it.each([
    ['group.created', [], 1],
    ['group.added', [me], 1],
    ['group.added', [peer], 0],
  ])('tell that I am in a new group, until I open it (%s, %#)', async (event, people, count) => {
    const { server, phone, show, tray } = await notifyingPhone();
    const group = server.add({ kind: 'group' });
    const { seq } = group.say('', {
      type: 'system',
      silent: true,
      system: { event, people, values: [] },
    });
    await pass(5 * SECOND_MS);
    expect(show).toHaveBeenCalledTimes(count);
    phone.chat.markRead(group.id, seq);
    await pass();
    expect(tray()).toEqual([]);
  });

  it('do not flood the phone from a busy pulse', async () => {
    const { room, show, tray } = await notifyingPhone();
    for (let n = 1; n <= 400; n += 1) {
      room.say(`Line ${n}`);
      await pass(47);
    }
    await pass(3 * SECOND_MS);
    expect(show.mock.calls.length).toBeLessThanOrEqual(11);
    expect(tray().length).toBeLessThanOrEqual(5);
    expect(show.mock.lastCall?.[0].body).toBe('Line 400');
  });
});

describe('replies, mentions and pins', () => {
  const bodiesOf = shown => shown.mock.calls.map(([{ body }]) => body);
  const pinEvent = (message, mine = false) =>
    ({
      type: 'pin.added',
      mine,
      pin: { message, pinnedBy: null, pinnedAt: message.createdAt },
    }) as const;

  it.each([
    [{ kind: 'pulse', participantCount: 20 }, ['Chatter', 'For me', 'Chatter']],
    [{ kind: 'pulse', participantCount: 21 }, ['For me', 'Chatter']],
    [{ kind: 'pulse', participantCount: 21, alerts: 'all' }, ['Chatter', 'For me', 'Chatter']],
    [{ kind: 'group', participantCount: 51 }, ['Chatter', 'For me', 'Chatter']],
    [{ kind: 'group', alerts: 'mentions' }, ['For me', 'Chatter']],
    [{ kind: 'pulse', alerts: 'none', muted: true }, []],
  ] as const)('alert by the level of %o', async (fields, bodies) => {
    const { server, phone, room, id, show } = await notifyingPhone(fields);
    const chatter = room.say('Chatter');
    room.say('For me', { forMe: true });
    for (const mine of [true, false]) server.emit(pinEvent(chatter, mine));
    await pass(10 * SECOND_MS);
    expect(bodiesOf(show)).toEqual(bodies);
    expect(phone.state.conversations[id].mentionCount).toBe(1);
    expect(server.requests).not.toContain(conversationEndpoints.mentions);
  });

  it('outlast a flood, open at their message, and go when it is deleted or read', async () => {
    const { phone, room, id, tray } = await notifyingPhone();
    for (let n = 1; n <= 300; n += 1) {
      room.say(`Line ${n}`, { forMe: n === 5 || n === 10 || undefined });
      await pass(100);
    }
    const links = [5, 10].map(seq => notificationLink('Conversation', { conversationId: id, seq }));
    expect(tray().map(({ data: { link } }) => ({ link }))).toEqual(expect.arrayContaining(links));

    room.change(room.messages[4], { text: null, deleted: 'withdrawn', forMe: undefined });
    await pass();
    expect(tray().map(({ body }) => body)).not.toContain('Line 5');
    expect(phone.state.conversations[id]).toMatchObject({ mentionCount: 1, mentionSeqs: [10] });
    phone.chat.markRead(id, 300);
    await pass();
    expect([tray(), phone.state.conversations[id].mentionCount]).toEqual([[], 0]);
  });

  it('outlast a block or a dropped name, unless it concerns them', async () => {
    const { phone, room, show, tray } = await notifyingPhone();
    const [kept, , renamed] = ['Kept', 'Blocked', 'Renamed'].map(text =>
      room.say(text, { forMe: true })
    );
    const chatter = room.say('Chatter');
    await pass(10 * SECOND_MS);
    room.messages = [
      kept,
      { ...renamed, sender: { ...peer, name: 'Earlier participant' } },
      chatter,
    ];
    phone.chat.adopt({ ...room.summary(), epoch: ++room.facts.epoch });
    await pass(10 * SECOND_MS);
    expect(tray()).toMatchObject([{ body: 'Kept' }]);
    expect(show).toHaveBeenCalledTimes(4);
  });

  it.each([
    ['mentions', 500],
    ['all', 0],
  ] as const)(
    'alert once after a lost connection (%s, %i later messages)',
    async (alerts, later) => {
      const { server, phone, room, show, notify } = await notifyingPhone({ alerts });
      server.setReachable(false);
      room.say('Until ten', { forMe: true });
      for (let n = 0; n < later; n += 1) room.say('Chatter');
      const { call } = server;
      let failures = 2;
      vi.spyOn(server, 'call').mockImplementation((endpoint, request) =>
        endpoint === conversationEndpoints.mentions && failures-- > 0
          ? Promise.reject(new Error('One bar'))
          : call(endpoint, request)
      );
      server.setReachable(true);
      await pass(3 * MINUTE_MS);
      phone.kill();
      phone.launch();
      notify();
      await pass(MINUTE_MS);
      expect(bodiesOf(show)).toEqual(['Until ten']);
    }
  );
});

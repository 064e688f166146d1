import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import { describe, expect, it, vi } from 'vitest';
import { aLifetime } from '../../../../../test/chat/builders';
import { connectedPhone, pass, type TestPhone } from '../../../../../test/chat/testPhone';
import { createComposer } from '../composer/composerModel';
import type { ChatState } from './state';

async function phoneWithPulse() {
  const scene = await connectedPhone({
    kind: 'pulse',
    title: 'Secret gig',
    lifetime: aLifetime(HOUR_MS),
  });
  const { server, phone, room, id } = scene;
  server.loses = event => event.type === 'message.send';
  room.say('Secret address');
  phone.chat.drafts.set(id, { text: 'Secret draft', replyToSeq: 1 });
  await phone.send(id, 'Secret reply');
  await pass(2 * SECOND_MS);
  return scene;
}

function expectOnlyUnsentText(phone: TestPhone) {
  for (const kept of [JSON.stringify(phone.state), phone.everythingStored]) {
    expect(kept.match(/Secret \w+/g)?.sort()).toEqual(['Secret draft', 'Secret reply']);
  }
}

describe('the stored cache', () => {
  it('opens offline with the list, history, draft and outbox', async () => {
    const { server, phone, id } = await phoneWithPulse();
    server.setReachable(false);
    await phone.restart();
    expect(phone.state.conversations[id]).toMatchObject({ title: 'Secret gig', unreadCount: 1 });
    expect(phone.bubbles(id)).toEqual(['Secret address', 'Secret reply']);
    expect(phone.state.drafts[id]).toEqual({ text: 'Secret draft', replyToSeq: 1 });
  });

  it('lets other work run between one stored history and the next', async () => {
    const { server, phone } = await connectedPhone();
    for (const text of ['One', 'Two']) server.add().say(text);
    await pass(5 * SECOND_MS);
    phone.kill();
    const get = vi.spyOn(phone.disk, 'get');
    const historiesRead = () => get.mock.calls.filter(([key]) => key.includes('history')).length;
    phone.launch();
    while (historiesRead() === 0) await vi.advanceTimersToNextTimerAsync();
    expect(historiesRead()).toBeLessThan(3);
    await pass();
    expect(historiesRead()).toBe(3);
  });

  it('shows the list before it reads any messages, and writes nothing back', async () => {
    const { server, phone, id } = await phoneWithPulse();
    server.setReachable(false);
    phone.kill();
    phone.launch();
    const write = vi.spyOn(phone.disk, 'set');
    const draw = vi.fn<(state: ChatState) => void>();
    phone.chat.view.subscribe(draw);
    await pass(2 * SECOND_MS);
    const [first] = draw.mock.calls[0]!;
    expect(Object.keys(first.conversations)).toEqual([id]);
    expect(first.histories).toEqual({});
    expect(write).not.toHaveBeenCalled();
  });

  it('keeps its messages when the app is left while they are being read', async () => {
    const { server, phone, id } = await phoneWithPulse();
    const slow = server.add();
    slow.say('Hello');
    await pass(2 * SECOND_MS);
    server.setReachable(false);
    phone.kill();
    const stored = new Map(phone.disk);
    const read = vi
      .spyOn(phone.disk, 'get')
      .mockImplementation(key => (key.endsWith(slow.id) ? new Promise(vi.fn()) : stored.get(key)));
    phone.launch();
    await pass();
    phone.chat.checkpoint();
    await pass();
    read.mockRestore();
    await phone.restart();
    expect(phone.bubbles(id)).toEqual(['Secret address', 'Secret reply']);
  });

  it('keeps the last 100 messages of 30 conversations', async () => {
    const { server, phone, room, id } = await connectedPhone();
    const { lastMessageAt } = room.facts;
    const rooms = [room, ...Array.from({ length: 39 }, () => server.add({ lastMessageAt }))];
    for (const each of rooms) phone.chat.histories.hold(each.id);
    for (let n = 0; n < 300; n += 1) room.say(`Line ${n}`);
    await pass(MINUTE_MS);
    expect(Object.keys(phone.state.histories)).toHaveLength(40);
    server.setReachable(false);
    await phone.restart();
    expect(Object.keys(phone.state.histories)).toHaveLength(30);
    expect(phone.bubbles(id)).toEqual(room.texts.slice(-100));
  });

  it('fetches again what it cannot read, and keeps the outbox', async () => {
    const { phone, id } = await phoneWithPulse();
    for (const key of phone.disk.keys()) if (!key.endsWith('outbox')) phone.disk.set(key, '{"cut');
    await phone.restart();
    await pass();
    expect(phone.bubbles(id)).toEqual(['Secret address', 'Secret reply']);
  });

  it('loses no unsent word when the disk fails to read for a while', async () => {
    const { server, phone, room, id } = await phoneWithPulse();
    const read = vi.spyOn(phone.disk, 'get').mockImplementation(() => {
      throw new Error('The disk is busy');
    });
    await phone.restart();
    await pass(2 * SECOND_MS);
    await phone.restart();
    await pass(2 * SECOND_MS);
    expect(phone.onOutboxNotStored).not.toHaveBeenCalled();
    await phone.send(id, 'Meanwhile');
    const composer = createComposer(phone.chat, id);
    composer.type('Second thought');
    await pass(3 * SECOND_MS);
    expect(phone.onOutboxNotStored).toHaveBeenCalledOnce();

    read.mockRestore();
    await pass(2 * SECOND_MS);
    expect(composer.getText()).toBe('Secret draft\nSecond thought');
    server.loses = () => false;
    await phone.restart();
    await pass(2 * SECOND_MS);
    expect(room.texts).toEqual(['Secret address', 'Secret reply', 'Meanwhile']);
    expect(phone.state.drafts[id]).toEqual({ text: 'Secret draft\nSecond thought', replyToSeq: 1 });
  });

  it('keeps all my own words through suggestions, edits and a restart, until I send', async () => {
    const { phone, id } = await phoneWithPulse();
    const before = createComposer(phone.chat, id);
    before.suggest({ text: 'Yes' });
    before.suggest({ text: 'No' });
    before.type('No, sorry');
    before.suggest({ text: 'Maybe', replyToSeq: 2 });
    await pass(2 * SECOND_MS);
    await phone.restart();
    const composer = createComposer(phone.chat, id);
    composer.undoSuggestion();
    expect(composer.getDraft()).toEqual({ text: 'Secret draft\nNo, sorry', replyToSeq: 1 });
    composer.suggest({ text: 'Fine' });
    composer.send();
    expect(composer.getDraft()).toEqual({ text: '' });
  });

  it('writes nothing once stopped, so that signing out leaves nothing', async () => {
    const { phone, room, id } = await phoneWithPulse();
    room.say('One more');
    await pass(20);
    phone.chat.drafts.set(id, { text: 'Unsaved' });
    phone.kill();
    phone.disk.clear();
    await pass(MINUTE_MS);
    expect(phone.everythingStored).toBe('');
  });
});

describe('erasure', () => {
  it('reaches the messages of a conversation whose stored entry was lost', async () => {
    const { server, phone, id } = await phoneWithPulse();
    phone.disk.delete('chat.conversations');
    server.conversations.delete(id);
    await phone.restart();
    await pass(2 * SECOND_MS);
    expectOnlyUnsentText(phone);
  });

  it('takes a suggestion, and leaves the words that it replaced', async () => {
    const { phone, id } = await phoneWithPulse();
    createComposer(phone.chat, id).suggest({ text: 'Secret suggestion' });
    phone.chat.erase(id, 'removed');
    await pass();
    expectOnlyUnsentText(phone);
  });

  it('happens offline at the deletion time, and not before', async () => {
    const { server, phone, id } = await phoneWithPulse();
    server.setReachable(false);
    await pass(HOUR_MS + DAY_MS - MINUTE_MS);
    expect(phone.state.conversations[id]?.lifetime?.state).toBe('active');
    await pass(MINUTE_MS);
    expectOnlyUnsentText(phone);
  });

  it('gives my message back to a pulse that others kept alive meanwhile', async () => {
    const { server, phone, room, id } = await phoneWithPulse();
    server.setReachable(false);
    phone.kill();
    await pass(HOUR_MS + DAY_MS);
    await phone.restart();
    expectOnlyUnsentText(phone);
    room.facts.lifetime = { ...aLifetime(-HOUR_MS), state: 'faded' };
    server.setReachable(true);
    await pass(MINUTE_MS);
    expect(phone.bubbles(id)).toEqual(['Secret address', 'Secret reply']);
    expect(phone.state.outbox).toMatchObject([{ failure: 'expired' }]);
  });

  it('happens on opening offline, if the time passed while the app was closed', async () => {
    const { server, phone, id } = await phoneWithPulse();
    server.setReachable(false);
    phone.kill();
    await pass(HOUR_MS + DAY_MS);
    phone.launch();
    const onErased = vi.fn();
    const drawn: string[] = [];
    phone.chat.events.erased.subscribe(onErased);
    phone.chat.view.subscribe(({ conversations }) => drawn.push(...Object.keys(conversations)));
    await pass(0);
    expectOnlyUnsentText(phone);
    expect(drawn).toEqual([]);
    expect(phone.state.listed).toBe(true);
    expect(onErased.mock.calls).toEqual([[{ conversationId: id }]]);
  });

  it.each(['deleted', 'missing'] as const)('follows when the pulse is %s', async reason => {
    const { server, phone, id } = await phoneWithPulse();
    server.conversations.delete(id);
    if (reason === 'deleted')
      server.emit({ type: 'conversation.gone', conversationId: id, reason });
    await pass(reason === 'deleted' ? SECOND_MS : MINUTE_MS);
    expectOnlyUnsentText(phone);
    expect(phone.state.gone[id]).toBe(reason);
  });
});

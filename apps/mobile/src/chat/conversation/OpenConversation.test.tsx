import { messageEndpoints, type ConversationKind } from '@hereabouts/contracts';
import { Text } from '@hereabouts/design';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { View } from 'react-native';
import { expect, it, onTestFinished, vi } from 'vitest';
import { userEvent } from 'vitest/browser';
import { createStore } from 'zustand/vanilla';
import { peer } from '../../../../../test/chat/builders';
import type { FakeConversation } from '../../../../../test/chat/fakeConversation';
import { FakeServer } from '../../../../../test/chat/fakeServer';
import { TestPhone } from '../../../../../test/chat/testPhone';
import { renderThemed } from '../../../../../test/components/renderThemed';
import { ApiError } from '../../api/ApiError';
import { systemTimers } from '../../api/clock';
import { useNow } from '../../core/services/hooks';
import { ServicesContext, type Services } from '../../core/services/services';
import { createTicker } from '../../core/timing/ticker';
import type { Routes } from '../../routes';
import { ConversationScreen } from '../../screens/ConversationScreen';
import { ChatContext } from '../ChatContext';
import { ChatExtensionsContext, type ChatExtension } from '../extension';

const Stack = createNativeStackNavigator<Routes>();

const navigation = createNavigationContainerRef<Routes>();

function show(server: FakeServer, room: FakeConversation, extension?: ChatExtension, seq?: number) {
  return showOn(new TestPhone(server), room, extension, seq);
}

async function showOn(
  phone: TestPhone,
  room: FakeConversation,
  extension: ChatExtension = {},
  seq?: number
) {
  onTestFinished(phone.kill);
  const { clock, socket } = phone;
  const queryClient = new QueryClient({ defaultOptions: { queries: { enabled: false } } });
  const foreground = createStore<boolean>(() => true);
  const services = {
    device: { region: 'GB' },
    clock,
    socket,
    queryClient,
    foreground,
    ticker: createTicker(clock),
  };
  const screen = await renderThemed(
    <ServicesContext value={services as Services}>
      <QueryClientProvider client={queryClient}>
        <ChatExtensionsContext value={[extension]}>
          <ChatContext value={phone.chat}>
            <View style={{ height: 800 }}>
              <NavigationContainer ref={navigation}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen
                    name="Conversation"
                    component={ConversationScreen}
                    initialParams={{ conversationId: room.id, seq }}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </View>
          </ChatContext>
        </ChatExtensionsContext>
      </QueryClientProvider>
    </ServicesContext>
  );
  return { screen, phone, foreground };
}

async function openConversation(kind: ConversationKind, extension?: ChatExtension) {
  const server = new FakeServer();
  const room = server.add({ kind });
  const { screen, phone } = await show(server, room, extension);
  await expect.element(screen.getByText('Say hello')).toBeVisible();
  return { screen, server, room, phone };
}

it('opens with a whole screenful, never with its last message alone', async () => {
  const server = new FakeServer();
  const room = server.add({ lastReadSeq: 30 });
  for (let n = 0; n < 30; n += 1) room.store(`Line ${n}`);
  const firstCount = new Promise(resolve => {
    const observer = new MutationObserver(() => {
      const { length } = document.querySelectorAll('[data-testid=message]');
      if (length > 0) resolve(length);
    });
    observer.observe(document.body, { childList: true, subtree: true });
    onTestFinished(() => observer.disconnect());
  });

  await show(server, room);

  expect(await firstCount).toBeGreaterThan(10);
});

it('opens at the message in its route, and goes to each one asked for while open', async () => {
  const server = new FakeServer();
  const room = server.add({ lastReadSeq: 5100 });
  for (let n = 1; n <= 5100; n += 1) room.store(`Line ${n}.`);
  const { screen } = await show(server, room, {}, 100);
  await expect.element(screen.getByText('Line 100.')).toBeInViewport();

  for (const seq of [2000, 2000, 1]) {
    await screen.getByRole('button', { name: 'Jump to latest' }).click();
    await expect.element(screen.getByText('Line 5100.')).toBeInViewport();
    navigation.navigate('Conversation', { conversationId: room.id, seq });
    await expect.element(screen.getByText(`Line ${seq}.`)).toBeInViewport();
  }
});

it.each([
  ['line breaks', `top${'\n'.repeat(3900)}bottom`],
  ['wrapping', 'and so on '.repeat(390)],
])('folds a text made tall by %s, and no other', async (_, text) => {
  const { screen, room } = await openConversation('direct');
  room.say(`${'Twelve lines\n'.repeat(11)}are shown whole`);
  room.say(text);
  const row = screen.getByTestId('message').filter({ hasNotText: 'Twelve' });
  const height = () => row.element().getBoundingClientRect().height;
  const readMore = screen.getByRole('button', { name: 'Read more' });
  await expect.element(readMore).toBeVisible();
  expect(height()).toBeLessThan(330);

  await readMore.click();
  await expect.poll(height).toBeGreaterThan(1000);
});

it('redraws no row for typing, a countdown, a refresh or a newer message', async () => {
  // A row makes its card afresh each time that it renders.
  const Card = vi.fn(() => <Text>A poll</Text>);
  const Banner = vi.fn(function Countdown() {
    return <Text>{useNow(1000)}</Text>;
  });
  const { screen, server, room, phone } = await openConversation('pulse', {
    kinds: { pulse: { Banner } },
    messageTypes: { poll: { Card, summarize: () => ({ text: 'A poll' }) } },
  });
  room.say('Where?', { type: 'poll' });
  await expect.element(screen.getByText('A poll')).toBeVisible();
  await expect.poll(() => room.facts.lastReadSeq).toBe(1);
  Card.mockClear();
  Banner.mockClear();

  await expect.poll(() => Banner.mock.calls.length).toBeGreaterThan(0);
  await userEvent.type(screen.getByRole('textbox', { name: 'Message' }), 'On my way');
  server.emit({ type: 'typing', conversationId: room.id, person: peer });
  await expect.element(screen.getByText('Noor is typing…')).toBeVisible();
  await phone.chat.refreshAll();
  room.say('By the flag');
  await expect.element(screen.getByText('By the flag')).toBeVisible();

  expect(Card).not.toHaveBeenCalled();
});

it("asks before opening a stranger's link", async () => {
  const { screen, room } = await openConversation('meet');
  room.say('Look at https://example.com');
  await screen.getByRole('link').click();
  await expect.element(screen.getByRole('dialog')).toHaveTextContent('It leads to:example.com');
});

it('reads 2,000 unread messages only as far as they were on screen', async () => {
  const server = new FakeServer();
  const room = server.add({ kind: 'pulse', lastReadSeq: 100 });
  for (let n = 1; n <= 2100; n += 1) room.store(`Line ${n}.`);
  const { screen, phone } = await show(server, room);
  const held = () => phone.state.conversations[room.id];
  await expect.element(screen.getByText('Line 101.')).toBeInViewport();
  await expect.poll(() => room.facts.lastReadSeq).toBeGreaterThan(100);
  room.say('One more');
  await expect.poll(() => held().lastMessage.seq).toBe(2101);

  await expect.element(screen.getByText(`Line ${held().lastReadSeq}.`)).toBeInViewport();
  expect(held().unreadCount).toBe(2101 - held().lastReadSeq);

  await screen.getByRole('button', { name: 'Jump to latest' }).click();
  await expect.poll(() => room.facts.lastReadSeq).toBe(2101);

  // What came while the phone was out of reach is not skipped either.
  for (let n = 1; n <= 60; n += 1)
    room.store(`Missed ${n}.`, { createdAt: new Date(Date.now() + n * 1000).toISOString() });
  await phone.chat.refreshAll();
  await expect.element(screen.getByText('Missed 1.')).toBeInViewport();
  await expect.poll(() => held().lastReadSeq).toBeGreaterThan(2101);
  expect(held().unreadCount).toBeGreaterThan(30);
});

it('asks once for the first unread messages, and reads none that come meanwhile', async () => {
  const server = new FakeServer();
  const room = server.add({ kind: 'pulse', lastReadSeq: 100 });
  for (let n = 1; n <= 400; n += 1) room.store(`Line ${n}.`);
  const waiting = [];
  const firstPage = Promise.withResolvers<void>();
  const { call } = server;
  vi.spyOn(server, 'call').mockImplementation(async (endpoint, request) => {
    if (endpoint === messageEndpoints.history) await firstPage.promise;
    if (request?.query?.around) await new Promise(answer => waiting.push(answer));
    return call(endpoint, request);
  });
  const { screen, phone } = await show(server, room);
  await expect.element(screen.getByRole('textbox', { name: 'Message' })).toBeVisible();
  server.emit({ type: 'message.new', message: { ...room.messages.at(-1), forMe: true } });
  await expect.element(screen.getByText('Line 400.')).toBeVisible();
  firstPage.resolve();
  await expect.poll(() => waiting).toHaveLength(1);
  for (const text of ['Encore', 'Bravo']) {
    room.say(text);
    await expect.element(screen.getByText(text)).toBeVisible();
  }

  expect(waiting).toHaveLength(1);
  expect(phone.state.conversations[room.id].lastReadSeq).toBe(100);
  waiting[0]();
  await expect.element(screen.getByText('Line 101.')).toBeInViewport();
  await expect.element(screen.getByRole('button', { name: /next reply or mention/ })).toBeVisible();
});

it('opens at the first unread message also while the stored ones are still being read', async () => {
  const server = new FakeServer();
  const room = server.add({ lastReadSeq: 100 });
  for (let n = 1; n <= 400; n += 1) room.store(`Line ${n}.`);
  const phone = new TestPhone(server);
  await expect.poll(() => phone.state.histories[room.id]).toBeDefined();
  phone.chat.checkpoint();
  await expect.poll(() => phone.disk.has(`chat.history.${room.id}`)).toBe(true);
  phone.kill();
  const putOff = [];
  const after = vi.spyOn(phone.clock, 'after').mockImplementation((ms, work) => {
    if (ms > 0) return systemTimers.after(ms, work);
    putOff.push(work);
    return () => undefined;
  });
  phone.launch();

  const { screen } = await showOn(phone, room);
  await expect.element(screen.getByRole('textbox', { name: 'Message' })).toBeVisible();
  for (let trips = 0; trips < 3; trips += 1) await phone.chat.refresh(room.id);
  after.mockRestore();
  for (const work of putOff) work();
  await expect.element(screen.getByText('Line 101.')).toBeInViewport();
});

it.each(['lost signal', 'pocket'])(
  'skips none of ten long messages missed in a %s',
  async where => {
    const server = new FakeServer();
    const room = server.add();
    room.say('Back soon');
    const { screen, phone, foreground } = await show(server, room);
    const held = () => phone.state.conversations[room.id];
    await expect.poll(() => held()?.lastReadSeq).toBe(1);

    foreground.setState(where !== 'pocket');
    for (let n = 1; n <= 10; n += 1) {
      const text = `Missed ${n}.${'\nand more'.repeat(9)}`;
      if (where === 'pocket') room.say(text);
      else room.store(text, { createdAt: new Date(Date.now() - 60_000).toISOString() });
      if (where === 'pocket' && n <= 2) await expect.element(screen.getByText(text)).toBeVisible();
    }
    if (where !== 'pocket') server.disconnect();
    await expect.element(screen.getByText('Missed 1.')).toBeInViewport();
    await expect.element(screen.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
    foreground.setState(true);
    await expect.poll(() => held().lastReadSeq).toBeGreaterThan(1);
    expect(held().unreadCount).toBeGreaterThan(4);
  }
);

it('leaves messages unread until they have loaded', async () => {
  const server = new FakeServer();
  const room = server.add();
  room.say('Meet at the north gate');
  const history = vi.spyOn(room, 'history').mockImplementation(() => {
    throw new ApiError('timeout');
  });
  const { screen, phone } = await show(server, room);
  await expect.element(screen.getByText("Couldn't load this")).toBeVisible();
  await phone.chat.refreshAll();
  expect(room.facts.lastReadSeq).toBe(0);

  history.mockRestore();
  await phone.chat.histories.sync(room.id);
  await expect.poll(() => room.facts.lastReadSeq).toBe(1);
});

it('keeps what I was writing in view when the other deletes their account', async () => {
  const { screen, server, room } = await openConversation('direct');
  await userEvent.fill(screen.getByRole('textbox', { name: 'Message' }), 'A long letter');
  room.facts.peer = { id: peer.id, name: '', kind: 'deleted' };
  server.emit({ type: 'conversation.changed', conversationId: room.id });

  await expect.element(screen.getByText('This account was deleted')).toBeVisible();
  await expect.element(screen.getByText('A long letter')).toBeVisible();
});

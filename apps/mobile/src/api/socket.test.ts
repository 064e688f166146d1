import { HOUR_MS, limits } from '@hereabouts/contracts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { backoffMs } from './backoff';
import { createClock, systemTimers } from './clock';
import type { WebSocketLike } from './connection';
import { createSocket } from './socket';

const { heartbeatMs, heartbeatGraceMs } = limits.transport;
const conversationId = '5b2f8a52-0c0e-4a39-9d0b-6f1f3f6f7a10';

class Line implements WebSocketLike {
  onopen: WebSocketLike['onopen'] = null;
  onmessage: WebSocketLike['onmessage'] = null;
  onclose: WebSocketLike['onclose'] = null;
  send = vi.fn();
  close = vi.fn();

  receive(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

function started() {
  const openWebSocket = vi.fn(() => new Line());
  const hooks = { onSessionEnded: vi.fn(), onFailedToOpen: vi.fn() };
  const clock = createClock(systemTimers);
  const serverUrl = 'https://chat.example';
  const socket = createSocket({ serverUrl, clock, openWebSocket, random: () => 1, ...hooks });
  socket.start('secret');
  const line = (): Line => openWebSocket.mock.results.at(-1)?.value;
  return { socket, clock, openWebSocket, line, ...hooks };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('opens with the token as a subprotocol, and sends only while open', () => {
  const { socket, openWebSocket, line } = started();
  expect(openWebSocket).toHaveBeenCalledWith('wss://chat.example/ws', ['bearer', 'secret']);
  expect(socket.send({ type: 'typing', conversationId })).toBe(false);

  line().onopen?.();

  expect(socket.send({ type: 'typing', conversationId })).toBe(true);
  expect(line().send).toHaveBeenCalledOnce();
});

test('hands on valid events and passes over the rest', () => {
  const { socket, line } = started();
  const onTyping = vi.fn();
  socket.on('typing', onTyping);
  line().onopen?.();

  line().onmessage?.({ data: '{broken' });
  line().receive({ type: 'from.the.future' });
  line().receive({ type: 'typing', conversationId: 'not an id' });
  line().receive({ type: 'typing', conversationId, count: 3 });

  expect(onTyping).toHaveBeenCalledExactlyOnceWith({ type: 'typing', conversationId, count: 3 });
  expect(socket.status.getState()).toBe('open');
});

test('keeps a connection that answers its heartbeat, and replaces one that swallows it', () => {
  const { socket, line } = started();
  const onResync = vi.fn();
  socket.onResync(onResync);
  const first = line();
  first.onopen?.();

  vi.advanceTimersByTime(heartbeatMs);
  expect(first.send).toHaveBeenCalledExactlyOnceWith('{"type":"ping"}');
  first.receive({ type: 'pong', now: new Date().toISOString() });
  vi.advanceTimersByTime(heartbeatMs + heartbeatGraceMs - 1);
  expect(socket.status.getState()).toBe('open');

  vi.advanceTimersByTime(1);
  expect(first.close).toHaveBeenCalled();
  expect(socket.status.getState()).toBe('connecting');
  vi.advanceTimersToNextTimer();
  line().onopen?.();
  expect(line()).not.toBe(first);
  expect(onResync).toHaveBeenCalledTimes(2);
});

test('at rest its heartbeats are minutes apart, and waking checks the line at once', () => {
  const { socket, line } = started();
  socket.setResting(true);
  line().onopen?.();
  vi.advanceTimersByTime(limits.transport.restingMs - 1);
  expect(line().send).not.toHaveBeenCalled();

  socket.setResting(false);
  line().receive({ type: 'pong', now: new Date().toISOString() });
  vi.advanceTimersByTime(heartbeatMs);
  expect(line().send).toHaveBeenCalledTimes(2);
});

test('waits longer after each failure, up to a limit, even if the server accepts before dropping', () => {
  const { line } = started();
  const waits = Array.from({ length: 7 }, () => {
    line().onopen?.();
    line().onclose?.({ code: 1006 });
    const from = Date.now();
    vi.advanceTimersToNextTimer();
    return (Date.now() - from) / 1000;
  });
  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30]);
  expect(backoffMs(2000, () => 0)).toBe(15_000);
});

test('gives up on a connection that never opens', () => {
  const { openWebSocket, onFailedToOpen } = started();
  vi.advanceTimersToNextTimer().advanceTimersToNextTimer();
  expect(onFailedToOpen).toHaveBeenCalledOnce();
  expect(openWebSocket).toHaveBeenCalledTimes(2);
});

test('closes a connection that opens after it was given up', () => {
  const { socket, line } = started();
  socket.stop();
  line().close.mockClear();

  line().onopen?.();

  expect(line().close).toHaveBeenCalledOnce();
  expect(socket.status.getState()).toBe('stopped');
});

test('rests without a network, and tries at once when it or the app comes back', () => {
  const { socket, openWebSocket, line } = started();
  socket.setOnline(false);
  vi.advanceTimersByTime(HOUR_MS);
  expect(socket.status.getState()).toBe('offline');
  expect(openWebSocket).toHaveBeenCalledTimes(1);

  socket.setOnline(true);
  expect(openWebSocket).toHaveBeenCalledTimes(2);

  line().onclose?.({ code: 1006 });
  socket.probe();
  expect(openWebSocket).toHaveBeenCalledTimes(3);
});

test('checks its connection at once on moving to another network', () => {
  const { socket, line } = started();
  line().onopen?.();
  socket.setOnline(true);
  vi.advanceTimersByTime(heartbeatGraceMs);
  expect(socket.status.getState()).toBe('connecting');
});

test('close code 4401 ends the session for good', () => {
  const { socket, openWebSocket, line, onSessionEnded } = started();
  line().onopen?.();
  line().onclose?.({ code: 4401 });
  socket.probe();
  vi.advanceTimersByTime(HOUR_MS);

  expect(onSessionEnded).toHaveBeenCalledOnce();
  expect(openWebSocket).toHaveBeenCalledOnce();
});

test('a resync corrects the clock before anyone catches up', () => {
  const { socket, clock, line } = started();
  line().onopen?.();
  const timesSeen: number[] = [];
  socket.onResync(() => timesSeen.push(clock.now()));

  line().receive({ type: 'resync', now: new Date(Date.now() + HOUR_MS).toISOString() });

  expect(timesSeen).toEqual([Date.now() + HOUR_MS]);
});

test('a resync that was slow to arrive does not set the clock back', () => {
  const { clock, line } = started();
  line().onopen?.();
  const now = new Date().toISOString();
  vi.advanceTimersByTime(5000);

  line().receive({ type: 'resync', now });

  expect(clock.now()).toBe(Date.now());
});

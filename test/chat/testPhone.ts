import { SECOND_MS, type Conversation } from '@hereabouts/contracts';
import { onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createClock, systemTimers } from '../../apps/mobile/src/api/clock';
import { createSocket, type Socket } from '../../apps/mobile/src/api/socket';
import { createChat, type Chat } from '../../apps/mobile/src/chat/engine/chat';
import type { ChatState } from '../../apps/mobile/src/chat/engine/state';
import { createStorage } from '../../apps/mobile/src/core/storage/storage';
import { memoryFolder } from '../device/memory';
import type { FakeConversation } from './fakeConversation';
import { FakeServer } from './fakeServer';

/** Lets time pass on Vitest's fake clock. */
export async function pass(ms = SECOND_MS): Promise<void> {
  await vi.advanceTimersByTimeAsync(ms);
}

/** The app's real socket and chat engine, on a disk that outlasts them. */
export class TestPhone {
  readonly disk = new Map<string, string>();
  readonly onOutboxNotStored = vi.fn<() => void>();
  readonly onChangeRefused = vi.fn<() => void>();
  readonly photoFolders = { unsent: memoryFolder(), fetched: memoryFolder() };
  diskIsFull = false;
  readonly clock = createClock(systemTimers);
  readonly foreground = createStore(() => true);
  socket!: Socket;
  chat!: Chat;
  /** Ends the app with no chance to save anything. */
  kill!: () => void;

  private readonly storage = createStorage({
    get: key => Promise.resolve(this.disk.get(key) ?? null),
    set: (key, value) =>
      this.diskIsFull
        ? Promise.reject(new Error('The disk is full'))
        : Promise.resolve(void this.disk.set(key, value)),
    remove: key => Promise.resolve(void this.disk.delete(key)),
    keys: () => Promise.resolve([...this.disk.keys()]),
    clear: () => Promise.resolve(this.disk.clear()),
  });

  constructor(private readonly server: FakeServer) {
    this.launch();
  }

  launch(): void {
    const { server, clock, storage, onOutboxNotStored, onChangeRefused } = this;
    const socket = createSocket({
      serverUrl: 'http://fake.test',
      clock,
      openWebSocket: server.openWebSocket,
      onSessionEnded: () => this.kill(),
    });
    this.socket = socket;
    this.chat = createChat({
      api: server,
      photoFolders: this.photoFolders,
      foreground: this.foreground,
      socket,
      clock,
      storage,
      onOutboxNotStored,
      onChangeRefused,
    });
    const stop = this.chat.start();
    socket.start('token');
    this.kill = () => {
      stop();
      socket.stop();
    };
  }

  async restart(): Promise<void> {
    this.kill();
    this.launch();
    await vi.waitUntil(() => this.state.restored, { interval: 20 });
  }

  get state(): ChatState {
    return this.chat.view.getState();
  }

  get everythingStored(): string {
    return [...this.disk].flat().join('\n');
  }

  /** The text of each bubble: those sent, then those still in the outbox. */
  bubbles(id: string): (string | null)[] {
    const queued = this.state.outbox.filter(({ conversationId }) => conversationId === id);
    return [...(this.state.histories[id]?.messages ?? []), ...queued].map(({ text }) => text);
  }

  send(id: string, text: string): Promise<void> {
    return this.chat.outbox.send(id, { text });
  }
}

interface Scene {
  server: FakeServer;
  phone: TestPhone;
  room: FakeConversation;
  id: string;
}

/** A connected phone that knows one empty conversation. */
export async function connectedPhone(fields?: Partial<Conversation>): Promise<Scene> {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const server = new FakeServer();
  const room = server.add(fields);
  const phone = new TestPhone(server);
  await pass(2 * SECOND_MS);
  return { server, phone, room, id: room.id };
}

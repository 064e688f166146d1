import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { messageEndpoints, type Message } from '@hereabouts/contracts';
import { ApiClient } from '../../dev/client/apiClient';
import { SocketClient } from '../../dev/client/socketClient';

const STEP_MS = 20;

/**
 * Follows one conversation as the protocol asks: it repeats a send until it is acked, and fetches
 * changes only on connecting and on `resync`. So what it ends up with is what the server got to it.
 */
export class Device {
  readonly acked: Message[] = [];
  readonly refusals = new Set<string>();
  isTalking = true;
  private readonly messages = new Map<number, Message>();
  private isOn = true;
  private rev = 0;
  private unacked?: string;
  private readonly running: Promise<void>;

  /** Tries `urls` in turn, as a load balancer would. */
  constructor(
    private readonly urls: string[],
    private readonly token: string,
    private readonly conversationId: string
  ) {
    this.running = this.run();
  }

  get history() {
    return [...this.messages.values()].sort((a, b) => a.seq - b.seq);
  }

  get isIdle() {
    return !this.isTalking && !this.unacked;
  }

  switchOff() {
    this.isOn = false;
    return this.running;
  }

  private async run() {
    while (this.isOn) {
      for (const url of this.urls) await this.use(url).catch(() => pause(STEP_MS));
    }
  }

  private async use(url: string) {
    const socket = await SocketClient.open(url, this.token);
    const closed = once(socket.raw, 'close').catch(() => []);
    let isBehind = true;
    socket.on('resync', () => (isBehind = true));
    socket.on('message.new', ({ message }) => this.messages.set(message.seq, message));

    while (this.isOn && socket.raw.readyState === socket.raw.OPEN) {
      if (isBehind) {
        isBehind = false;
        await this.catchUp(url).catch(() => (isBehind = true));
      }
      if (!this.isIdle) await Promise.race([this.send(socket), closed]);
      await pause(STEP_MS);
    }
    await socket.close();
  }

  private async send(socket: SocketClient) {
    const clientId = (this.unacked ??= randomUUID());
    const status = await socket.attempt(this.conversationId, clientId, { clientId });
    if (status.status === 'failed') return void this.refusals.add(status.error.code);
    this.unacked = undefined;
    this.acked.push(status.message);
    this.messages.set(status.message.seq, status.message);
  }

  private async catchUp(url: string): Promise<void> {
    const changes = await new ApiClient(url, this.token).call(messageEndpoints.changes, {
      params: { id: this.conversationId },
      query: { after: this.rev },
    });
    for (const message of changes.items) this.messages.set(message.seq, message);
    this.rev = changes.rev;
    if (changes.hasMore) await this.catchUp(url);
  }
}

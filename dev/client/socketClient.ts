import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import {
  SECOND_MS,
  serverEventSchema,
  type ClientEvent,
  type ClientEventOf,
  type Message,
  type ServerEvent,
  type ServerEventOf,
} from '@hereabouts/contracts';
import { WebSocket } from 'ws';
import { ApiRefusal } from './apiClient';

const PATIENCE_MS = 20 * SECOND_MS;

type SendOptions = Partial<
  Pick<
    ClientEventOf<'message.send'>,
    'clientId' | 'replyToSeq' | 'mentions' | 'photoId' | 'writtenAs'
  >
>;

/** The public socket from Node. It keeps every event, checked against the contracts. */
export class SocketClient {
  readonly received: ServerEvent[] = [];
  private readonly taken = new WeakSet<ServerEvent>();
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  private constructor(readonly raw: WebSocket) {
    raw.on('message', (data: Buffer) => {
      const event = JSON.parse(data.toString()) as ServerEvent;
      serverEventSchema.parse(event);
      this.received.push(event);
      this.emitter.emit('event', event);
    });
  }

  static async open(baseUrl: string, token: string): Promise<SocketClient> {
    const raw = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/ws`, ['bearer', token]);
    const client = new SocketClient(raw);
    await once(raw, 'open');
    return client;
  }

  send(event: ClientEvent): void {
    this.raw.send(JSON.stringify(event));
  }

  /** Returns the way to stop listening. */
  on<Type extends ServerEvent['type']>(
    type: Type,
    listener: (event: ServerEventOf<Type>) => void
  ): () => void {
    const filtered = (event: ServerEvent): void => {
      if (event.type === type) listener(event as ServerEventOf<Type>);
    };
    this.emitter.on('event', filtered);
    return () => void this.emitter.off('event', filtered);
  }

  all<Type extends ServerEvent['type']>(type: Type): ServerEventOf<Type>[] {
    return this.received.filter((event): event is ServerEventOf<Type> => event.type === type);
  }

  /** The first matching event, past or to come, that no earlier call has returned. */
  next<Type extends ServerEvent['type']>(
    type: Type,
    matches: (event: ServerEventOf<Type>) => boolean = () => true
  ): Promise<ServerEventOf<Type>> {
    const take = (event: ServerEventOf<Type>): boolean =>
      !this.taken.has(event) && matches(event) && Boolean(this.taken.add(event));
    const past = this.all(type).find(take);
    if (past) return Promise.resolve(past);

    const silence = new Error(`No ${type} event came`);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(reject, PATIENCE_MS, silence);
      const stop = this.on(type, event => {
        if (!take(event)) return;
        clearTimeout(timer);
        stop();
        resolve(event);
      });
    });
  }

  /** Sends a text and resolves with its status, whether sent or failed. */
  attempt(
    conversationId: string,
    text: string,
    { clientId = randomUUID(), ...options }: SendOptions = {}
  ): Promise<ServerEventOf<'message.status'>> {
    this.send({ type: 'message.send', conversationId, clientId, text, ...options });
    return this.next('message.status', status => status.clientId === clientId);
  }

  async say(conversationId: string, text: string, options?: SendOptions): Promise<Message> {
    const status = await this.attempt(conversationId, text, options);
    if (status.status === 'failed') throw new ApiRefusal(status.error);
    return status.message;
  }

  /** Resolves once the server has handled my earlier events and all that it sent is here. */
  async settle(): Promise<void> {
    this.send({ type: 'ping' });
    await this.next('pong');
  }

  async close(): Promise<void> {
    if (this.raw.readyState === WebSocket.CLOSED) return;
    this.raw.close();
    await once(this.raw, 'close');
  }
}

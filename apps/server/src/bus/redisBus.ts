import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { isIP } from 'node:net';
import { urlToHttpOptions } from 'node:url';
import { SECOND_MS } from '@hereabouts/contracts';
import { Redis, type RedisOptions } from 'ioredis';
import { logFailure, type Logger } from '../platform/log';
import { LocalBus, type Topic } from './bus';
import { GapWatch, type BatchHeader } from './gapWatch';

interface RedisBusSettings {
  url: string;
  /** Pub/sub ignores database numbers, so deployments that share a Redis differ in this. */
  channel: string;
}

type Batch = [BatchHeader, ...[topic: string, payload: unknown][]];

/** What Redis can't take now is dropped and reported as a gap. Sent late, it would mislead. */
const CONNECTION_OPTIONS = {
  lazyConnect: true,
  autoResubscribe: false,
  enableOfflineQueue: false,
  maxRetriesPerRequest: 0,
  retryStrategy: () => SECOND_MS / 2,
} satisfies RedisOptions;

/** ioredis names no server in its TLS greeting (SNI), and a proxy in front of Redis routes by that. */
function tlsOptions(url: string): RedisOptions['tls'] {
  const { protocol, hostname } = urlToHttpOptions(new URL(url));
  return protocol === 'rediss:' && hostname && !isIP(hostname)
    ? { servername: hostname }
    : undefined;
}

/** The bus of several processes, over Redis or Valkey. */
export class RedisBus extends LocalBus {
  private readonly id = randomUUID();
  private readonly watch = new GapWatch(this.id);
  private readonly publisher: Redis;
  private readonly subscriber: Redis;
  private heart?: NodeJS.Timeout;
  private waiting: string[] = [];
  private seq = 0;
  private isOnReplica = false;

  private constructor(
    private readonly settings: RedisBusSettings,
    private readonly log: Logger
  ) {
    super();
    this.publisher = this.connection();
    this.subscriber = this.connection();
    this.subscriber.on('message', (_, text) => this.receive(text));
  }

  static async connect(settings: RedisBusSettings, log: Logger): Promise<RedisBus> {
    const bus = new RedisBus(settings, log);
    try {
      // `connect` only says that the connection closed. `once` rejects with the reason.
      const ready = once(bus.publisher, 'ready');
      await Promise.allSettled([ready, bus.publisher.connect(), bus.subscriber.connect()]);
      await ready;
      await bus.askRole();
      if (bus.isOnReplica) throw new Error('This is a replica. Give the address of the primary');
      await bus.subscriber.subscribe(settings.channel);
    } catch (error) {
      bus.disconnect();
      throw error;
    }
    // ioredis's own resubscribing forgets the channel if the connection drops again halfway.
    bus.subscriber.on('ready', () => {
      bus.subscriber.subscribe(settings.channel).catch(() => undefined);
    });
    bus.flush();
    bus.heart = setInterval(() => bus.beat(), SECOND_MS);
    return bus;
  }

  override topic<Payload>(name: string): Topic<Payload> {
    const here = super.topic<Payload>(name);
    return {
      subscribe: here.subscribe,
      publish: payload => {
        const isFirst = this.waiting.push(JSON.stringify([name, payload])) === 1;
        if (isFirst) setImmediate(() => this.flush());
        here.publish(payload);
      },
    };
  }

  /** Says goodbye, so that the others don't take the silence for a crash. */
  close(): void {
    clearInterval(this.heart);
    this.flush(true);
    this.disconnect();
  }

  private connection(): Redis {
    const { url } = this.settings;
    const redis = new Redis(url, { ...CONNECTION_OPTIONS, tls: tlsOptions(url) });
    return redis.on('error', error => this.log.debug({ err: error }, 'Redis connection failed'));
  }

  /** Any login may send HELLO, while ROLE and INFO need an administrator's rights. */
  private async askRole(): Promise<void> {
    const about = await this.publisher.hello();
    this.isOnReplica = about[about.indexOf('role') + 1] === 'replica';
  }

  private disconnect(reconnect = false): void {
    this.publisher.disconnect(reconnect);
    this.subscriber.disconnect(reconnect);
  }

  private flush(last = false): void {
    const header: BatchHeader = { from: this.id, seq: ++this.seq, last };
    const batch = `[${[JSON.stringify(header), ...this.waiting].join()}]`;
    this.waiting = [];
    // A replica would echo the batch to us and pass it on to nobody. Without the echo, we find
    // ourselves cut off and connect again, to wherever the address leads after the failover.
    if (this.isOnReplica) return;
    // A failure needs no handling here: everyone notices the missing number.
    this.publisher.publish(this.settings.channel, batch).catch(() => undefined);
  }

  private receive(text: string): void {
    try {
      // Of our own batches only the header is news, and the rest isn't worth parsing.
      const header = JSON.parse(text.slice(1, text.indexOf('}') + 1)) as BatchHeader;
      this.watch.hear(header);
      if (header.from === this.id) return;
      const [, ...publishes] = JSON.parse(text) as Batch;
      for (const [name, payload] of publishes) super.topic(name).publish(payload);
    } catch (error) {
      logFailure(error, this.log, 'bus');
    }
  }

  private beat(): void {
    this.flush();
    this.askRole().catch(() => undefined);
    const trouble = this.watch.beat();
    if (!trouble) return;
    this.log.warn({ trouble, isOnReplica: this.isOnReplica }, 'bus gap');
    // A connection can be dead without having closed.
    if (trouble === 'cut off') this.disconnect(true);
    this.reportGap();
  }
}

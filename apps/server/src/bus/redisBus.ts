import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { isIP } from 'node:net';
import { urlToHttpOptions } from 'node:url';
import { SECOND_MS } from '@hereabouts/contracts';
import { Redis, type RedisOptions } from 'ioredis';
import { logFailure, type Logger } from '../platform/log';
import { LocalBus, type Peers, type Topic } from './bus';
import { GapWatch, type BatchHeader } from './gapWatch';

interface RedisBusSettings {
  url: string;
  /** Pub/sub ignores database numbers, so deployments that share a Redis differ in this. */
  channel: string;
}

type Batch = [BatchHeader, ...[topic: string, payload: unknown][]];

/** Publishes that follow each other on one channel. */
interface Run {
  channel: string;
  publishes: string[];
}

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

function mendedByResubscribing(): void {}

/** The bus of several processes, over Redis or Valkey. */
export class RedisBus extends LocalBus implements Peers {
  readonly peers: Peers = this;
  private readonly id = randomBytes(9).toString('base64url');
  private readonly watch = new GapWatch(this.id);
  private readonly publisher: Redis;
  private readonly subscriber: Redis;
  private heart?: NodeJS.Timeout;
  private readonly followed = new Set<string>();
  private waiting: Run[] = [];
  private seq = 0;
  private isOnReplica = false;

  private constructor(
    private readonly settings: RedisBusSettings,
    private readonly log: Logger
  ) {
    super();
    this.publisher = this.connection();
    this.subscriber = this.connection();
    this.subscriber.on('message', (channel, text) => this.receive(channel, text));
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
      // The second channel shows at once if this login may not use those of subjects.
      await bus.subscriber.subscribe(bus.channelOf(), bus.channelOf(bus.id));
    } catch (error) {
      bus.disconnect();
      throw error;
    }
    // ioredis's own resubscribing forgets the channel if the connection drops again halfway.
    bus.subscriber.on('ready', () => bus.resubscribe());
    bus.signOfLife();
    bus.heart = setInterval(() => bus.beat(), SECOND_MS);
    return bus;
  }

  override topic<Payload>(name: string): Topic<Payload> {
    const here = super.topic<Payload>(name);
    return {
      subscribe: here.subscribe,
      publish: payload => {
        this.tell(name, payload);
        here.publish(payload);
      },
    };
  }

  tell(topic: string, payload: unknown, subject?: string): void {
    const channel = this.channelOf(subject);
    const publish = JSON.stringify([topic, payload]);
    const run = this.waiting.at(-1);
    if (!run) setImmediate(() => this.flush());
    if (run?.channel === channel) run.publishes.push(publish);
    else this.waiting.push({ channel, publishes: [publish] });
  }

  async follow(subject: string): Promise<void> {
    const channel = this.channelOf(subject);
    this.followed.add(channel);
    await this.subscriber.subscribe(channel).catch(mendedByResubscribing);
  }

  unfollow(subject: string): void {
    const channel = this.channelOf(subject);
    this.followed.delete(channel);
    this.subscriber.unsubscribe(channel).catch(mendedByResubscribing);
  }

  /** Says goodbye, so that the others don't take the silence for a crash. */
  close(): void {
    clearInterval(this.heart);
    this.signOfLife(true);
    this.disconnect();
  }

  private channelOf(subject?: string): string {
    return subject ? `${this.settings.channel}:${subject}` : this.settings.channel;
  }

  /** Batches about a subject have no numbers, so any time without the connection is a gap. */
  private resubscribe(): void {
    this.subscriber
      .subscribe(this.channelOf(), ...this.followed)
      .then(() => this.watch.suspectLoss(), mendedByResubscribing);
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

  private flush(): void {
    for (const run of this.waiting.splice(0)) this.send(run);
  }

  private signOfLife(last?: true): void {
    this.flush();
    this.send({ channel: this.channelOf(), publishes: [] }, last);
  }

  private send({ channel, publishes }: Run, last?: true): void {
    if (channel === this.channelOf()) this.seq++;
    const header: BatchHeader = { from: this.id, seq: this.seq, last };
    const batch = `[${[JSON.stringify(header), ...publishes].join()}]`;
    // A replica would echo the batch to us and pass it on to nobody. Without the echo, we find
    // ourselves cut off and connect again, to wherever the address leads after the failover.
    if (this.isOnReplica) this.confessLoss();
    else this.publisher.publish(channel, batch).catch(() => this.confessLoss());
  }

  /** Everyone notices a missing number, also if the lost batch had none. */
  private confessLoss(): void {
    this.seq++;
  }

  private receive(channel: string, text: string): void {
    try {
      // Of our own batches only the header is news, and the rest isn't worth parsing.
      const header = JSON.parse(text.slice(1, text.indexOf('}') + 1)) as BatchHeader;
      if (channel === this.channelOf()) this.watch.hear(header);
      if (header.from === this.id) return;
      const [, ...publishes] = JSON.parse(text) as Batch;
      for (const [name, payload] of publishes) super.topic(name).publish(payload);
    } catch (error) {
      logFailure(error, this.log, 'bus');
    }
  }

  private beat(): void {
    this.signOfLife();
    this.askRole().catch(() => undefined);
    const trouble = this.watch.beat();
    if (!trouble) return;
    this.log.warn({ trouble, isOnReplica: this.isOnReplica }, 'bus gap');
    // A connection can be dead without having closed.
    if (trouble === 'cut off') this.disconnect(true);
    this.reportGap();
  }
}

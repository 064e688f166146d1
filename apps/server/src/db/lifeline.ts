import { Socket } from 'node:net';
import { SECOND_MS } from '@hereabouts/contracts';
import { createPool, type ConnectionOptions, type Pool } from 'mysql2/promise';

/** Silence is counted in beats, not in time, so that a stalled process doesn't blame the database. */
const BEAT_MS = SECOND_MS;
const SILENT_BEATS = 3;
/** A beat apart, so that commits which waited inside the database land before anyone catches up. */
const ANSWERS_TO_RECOVER = 2;

type Trouble = 'DATABASE_HANGS' | 'DATABASE_READ_ONLY';

/**
 * Turns a database that hangs into one that is down, which the rest of the server can cope with.
 * It pings on a connection of its own, since a limit on each query would also cut off slow ones.
 */
export class Lifeline {
  private readonly sockets = new Set<Socket>();
  private readonly pings: Pool;
  private timer?: NodeJS.Timeout;
  /** Undefined while no ping is waiting for its answer. */
  private silentBeats?: number;
  private outage?: { error: Error; answersOwed: number };

  constructor(private readonly address: ConnectionOptions) {
    this.pings = createPool({ ...address, connectionLimit: 1, stream: () => this.dial() });
  }

  /** For mysql2's `stream` option. While it is cut off, each new socket fails at once. */
  readonly stream = (): Socket =>
    this.outage ? new Socket().destroy(this.outage.error) : this.dial();

  watch(): void {
    this.timer ??= setInterval(() => this.beat(), BEAT_MS).unref();
  }

  /**
   * Fails every connection with the error that it returns. Once the database answers, new ones look
   * its name up again, and so follow a failover.
   */
  cutOff(code: Trouble): Error {
    const error = Object.assign(new Error('The database was cut off'), { code, fatal: true });
    this.outage = { error, answersOwed: ANSWERS_TO_RECOVER };
    for (const socket of this.sockets) socket.destroy(error);
    return error;
  }

  async close(): Promise<void> {
    // It fails when a hang is found meanwhile, and then nothing is left to close.
    await this.pings.end().catch(() => undefined);
    clearInterval(this.timer);
    // A database that hangs never closes its end.
    for (const socket of this.sockets) socket.destroySoon();
  }

  private dial(): Socket {
    const { socketPath, host, port = 0 } = this.address;
    const socket = new Socket().setNoDelay().setKeepAlive(true);
    // mysql2 tells TLS of no host that is an IP address. Node then checks the certificate against
    // this field, which it fills only for names, or else against "localhost".
    Object.assign(socket, { _host: host });
    this.sockets.add(socket.once('close', () => this.sockets.delete(socket)));
    return socket.connect(socketPath ? { path: socketPath } : { host, port });
  }

  private beat(): void {
    if (this.silentBeats === undefined) return void this.ping();
    if (++this.silentBeats >= SILENT_BEATS) this.cutOff('DATABASE_HANGS');
  }

  private async ping(): Promise<void> {
    this.silentBeats = 0;
    try {
      const connection = await this.pings.getConnection();
      await connection.ping().finally(() => connection.release());
      if (this.outage && --this.outage.answersOwed === 0) this.outage = undefined;
    } catch {
      // A refusal is no hang: queries meet it too, and report it.
    } finally {
      this.silentBeats = undefined;
    }
  }
}

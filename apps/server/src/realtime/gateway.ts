import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { errorCatalog, limits, MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import { WebSocket, WebSocketServer } from 'ws';
import type { Admission } from '../http/admission';
import { asRefusal, logFailure, type Logger } from '../platform/log';
import { Refusal } from '../platform/refusal';
import { Connection } from './connection';
import { Inbox } from './inbox';
import type { Sockets } from './sockets';

const GOING_AWAY = 1001;
/** With this many frames waiting, a socket is not read until they are handled. */
const MAX_WAITING_FRAMES = 64;

// A broken connection is the peer's affair: 'close' follows and cleans up.
function ignore(): void {}

/** Accepts sockets at /ws, feeds their frames to the handlers, and drops the dead ones. */
export class Gateway {
  private readonly server = new WebSocketServer({
    noServer: true,
    maxPayload: limits.transport.frameBytes,
    handleProtocols: () => 'bearer',
  });
  private readonly unanswered = new WeakSet<WebSocket>();
  /** Oldest first. */
  private readonly openByMember = new Map<string, WebSocket[]>();
  /** Closed sockets whose last frames and listeners are still being handled. */
  private readonly leaving = new Set<Promise<void>>();
  private readonly sweeper = setInterval(() => {
    this.sweep();
  }, MINUTE_MS).unref();

  constructor(
    private readonly sockets: Sockets,
    private readonly admission: Admission,
    private readonly log: Logger
  ) {}

  async upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    stream.on('error', ignore);
    try {
      if (request.url !== '/ws') throw new Refusal('not_found');
      const token =
        /^bearer *, *(\S+)$/.exec(request.headers['sec-websocket-protocol'] ?? '')?.[1] ?? '';
      const caller = await this.admission.admitCaller(request, 'socket', token, 'member');
      await this.sockets.opening.run({
        userId: caller.userId,
        onClose: listener => (stream.destroyed ? listener() : void stream.once('close', listener)),
      });
      // A session that ended meanwhile had no socket to close.
      await this.admission.authenticate(token, 'member');
      stream.off('error', ignore);
      this.server.handleUpgrade(request, stream, head, socket => {
        this.serve(socket, new Connection(caller, socket, stream, this.counterOf(caller.userId)));
      });
    } catch (error) {
      refuseUpgrade(stream, asRefusal(error, this.log, 'upgrade'));
    }
  }

  /** Resolves once every socket has closed. Apps reconnect to another process, or wait. */
  async close(): Promise<void> {
    clearInterval(this.sweeper);
    for (const socket of this.server.clients) socket.close(GOING_AWAY, 'Server is stopping');
    const impatience = setTimeout(() => {
      for (const socket of this.server.clients) socket.terminate();
    }, SECOND_MS);
    await new Promise(resolve => {
      this.server.close(resolve);
    });
    clearTimeout(impatience);
    await Promise.all(this.leaving);
  }

  private serve(socket: WebSocket, connection: Connection): void {
    this.add(connection.userId, socket);
    let waiting = 0;
    const { sockets, admission, log } = this;
    const attached = sockets.attach(connection).catch(this.logFailure);
    const inbox = new Inbox({ sockets, limiter: admission.limiter, log }, connection, attached);

    socket.on('message', (data: Buffer) => {
      // A peer that ignores our close frame has still lost its session.
      if (connection.dismissed) return;
      if (++waiting === MAX_WAITING_FRAMES) socket.pause();
      inbox.push(data.toString());
      void inbox.drained().then(() => {
        if (--waiting === 0 && socket.isPaused) socket.resume();
      });
    });
    // ws answers the protocol's own pings by itself, so their pongs can pile up too.
    socket.on('ping', () => {
      connection.dropIfBehind();
      try {
        admission.limiter.admit('member', connection.userId, 'ping');
      } catch {
        socket.terminate();
      }
    });
    socket.on('pong', () => this.unanswered.delete(socket));
    socket.on('error', ignore);
    socket.on('close', () => {
      this.remove(connection.userId, socket);
      const left = inbox
        .drained()
        .then(() => sockets.detach(connection))
        .catch(this.logFailure);
      this.leaving.add(left);
      void left.then(() => this.leaving.delete(left));
    });
  }

  private counterOf(userId: string): () => number {
    return () => this.openByMember.get(userId)?.length ?? 0;
  }

  private add(userId: string, socket: WebSocket): void {
    const open = [...(this.openByMember.get(userId) ?? []), socket];
    // Most likely it is dead: a phone that loses its signal closes nothing.
    if (open.length > this.admission.limiter.limits.openSockets.burst) open.shift()?.terminate();
    this.openByMember.set(userId, open);
  }

  private remove(userId: string, socket: WebSocket): void {
    const others = this.openByMember.get(userId)?.filter(other => other !== socket);
    if (others?.length) this.openByMember.set(userId, others);
    else this.openByMember.delete(userId);
  }

  private sweep(): void {
    for (const socket of this.server.clients) {
      if (this.unanswered.has(socket)) socket.terminate();
      else if (socket.readyState === WebSocket.OPEN) socket.ping();
      this.unanswered.add(socket);
    }
  }

  private readonly logFailure = (error: unknown): void => {
    logFailure(error, this.log, 'socket listener');
  };
}

function refuseUpgrade(stream: Duplex, refusal: Refusal): void {
  const { status } = errorCatalog[refusal.code];
  const body = JSON.stringify({ error: refusal.body });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => stream.destroy());
}

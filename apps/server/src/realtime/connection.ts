import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import type { ServerEvent } from '@hereabouts/contracts';
import { WebSocket } from 'ws';
import type { Caller } from '../platform/caller';
import { encodeFrame } from './frames';
import { corkUntilFlush } from './outflow';
import { Skim } from './skim';

/** How much may wait for one member to read it. Their sockets get equal parts. */
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;
/** How much one flush may carry for one member. Everybody else's events wait while it is copied. */
const MAX_FLUSH_BYTES = 4 * MAX_UNREAD_BYTES;

/** One device's open socket. */
export class Connection {
  readonly id = randomUUID();
  readonly userId: string;
  readonly sessionId: string;
  /** Set once the server has asked the device to go. */
  dismissed = false;
  /** By conversation. Absent until the device asks for less of any. */
  skims?: ReadonlyMap<string, Skim>;

  constructor(
    caller: Caller,
    private readonly socket: WebSocket,
    private readonly stream: Duplex,
    private readonly countMemberSockets: () => number
  ) {
    this.userId = caller.userId;
    this.sessionId = caller.sessionId;
  }

  send(event: ServerEvent): void {
    this.write(encodeFrame(JSON.stringify(event)));
  }

  write(frames: Buffer): void {
    this.dropIfBehind();
    const waitingBytes = this.stream.writableLength + frames.length;
    if (waitingBytes * this.countMemberSockets() > MAX_FLUSH_BYTES) this.socket.terminate();
    if (this.socket.readyState !== WebSocket.OPEN) return;
    if (this.stream.writableCorked === 0) corkUntilFlush(this.stream);
    this.stream.write(frames);
  }

  /** Replaces the conversations that this device skims. */
  skim(conversationIds: string[]): void {
    const before = this.skims;
    this.skims = new Map(
      conversationIds.map(id => [id, before?.get(id) ?? new Skim(digest => this.send(digest))])
    );
    for (const [id, skim] of before ?? []) if (!this.skims.has(id)) skim.flush();
  }

  /** A device that is dropped catches up from the database when it reconnects. */
  dropIfBehind(): void {
    const { writableCorked, writableLength } = this.stream;
    // What waits for the next flush, the device has had no chance to read.
    if (writableCorked > 0 || writableLength === 0) return;
    if (writableLength > MAX_UNREAD_BYTES / this.countMemberSockets()) this.socket.terminate();
  }

  close(code: number, reason: string): void {
    this.dismissed = true;
    this.socket.close(code, reason);
  }
}

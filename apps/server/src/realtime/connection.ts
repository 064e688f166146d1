import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import type { ServerEvent } from '@hereabouts/contracts';
import { WebSocket } from 'ws';
import type { Caller } from '../platform/caller';
import { encodeFrame } from './frames';
import { corkUntilFlush } from './outflow';

/** A reader this far behind is dropped. It catches up from the database when it reconnects. */
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;

/** One device's open socket. */
export class Connection {
  readonly id = randomUUID();
  readonly userId: string;
  readonly sessionId: string;
  /** Set once the server has asked the device to go. */
  dismissed = false;

  constructor(
    caller: Caller,
    private readonly socket: WebSocket,
    private readonly stream: Duplex
  ) {
    this.userId = caller.userId;
    this.sessionId = caller.sessionId;
  }

  send(event: ServerEvent): void {
    this.write(encodeFrame(JSON.stringify(event)));
  }

  write(frames: Buffer): void {
    if (this.socket.readyState !== WebSocket.OPEN) return;
    if (this.stream.writableCorked === 0) {
      if (this.stream.writableLength > MAX_UNREAD_BYTES) {
        this.socket.terminate();
        return;
      }
      corkUntilFlush(this.stream);
    }
    this.stream.write(frames);
  }

  close(code: number, reason: string): void {
    this.dismissed = true;
    this.socket.close(code, reason);
  }
}

import { EventEmitter, once } from 'node:events';
import type { Socket } from 'node:net';
import { Airtime } from './airtime';
import type { Direction, LinkConditions } from './conditions';

/** One phone's way to the server. It works on bytes, so headers and compression count. */
export class Link {
  readonly conditions: LinkConditions = {
    up: true,
    signal: null,
    heldFrames: null,
    answerToLose: null,
    frameToLose: null,
  };
  /** The browser's connections that it is carrying. */
  readonly inUse = new Set<Socket>();
  /** The body of the phone's latest `POST /auth/code`, which tells whose SMS it should get. */
  codeRequest: Buffer[] = [];
  private readonly airtime = { sent: new Airtime(), received: new Airtime() };
  private readonly changes = new EventEmitter();

  change(conditions: Partial<LinkConditions>): void {
    Object.assign(this.conditions, conditions);
    if (!this.conditions.up) for (const socket of this.inUse) socket.destroy();
    this.changes.emit('change');
  }

  /** Whether `text` is the one that was to be lost. */
  loses(what: 'answerToLose' | 'frameToLose', text: string): boolean {
    const pattern = this.conditions[what];
    if (pattern === null || !new RegExp(pattern).test(text)) return false;
    this.conditions[what] = null;
    return true;
  }

  join(phone: Socket, server: Socket, isWebSocket: boolean): void {
    this.forward(phone, server, 'sent', isWebSocket);
    this.forward(server, phone, 'received', isWebSocket);
  }

  private forward(from: Socket, to: Socket, direction: Direction, isWebSocket: boolean): void {
    let earlier = Promise.resolve();
    const inOrder = (bytes: number, arrive: () => void): void => {
      const carried = this.airtime[direction].carry(bytes, this.conditions.signal);
      earlier = earlier.then(async () => {
        await carried;
        while (isWebSocket && this.conditions.heldFrames === direction) {
          await once(this.changes, 'change');
        }
        arrive();
      });
    };
    from.on('data', chunk => {
      const isLost =
        isWebSocket && direction === 'received' && this.loses('frameToLose', chunk.toString());
      inOrder(chunk.length, () => (isLost ? to.destroy() : to.write(chunk)));
    });
    // A broken connection closes too, and that is passed on.
    from.on('error', () => undefined);
    from.on('close', () => inOrder(0, () => to.end()));
    from.resume();
  }
}

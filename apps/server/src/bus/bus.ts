import { EventEmitter } from 'node:events';

export interface Topic<Payload> {
  /** Reaches this process at once, and the others as JSON. */
  publish(payload: Payload): void;
  subscribe(listener: (payload: Payload) => void): void;
}

/** The other processes. */
export interface Peers {
  /** Publishes to them alone and, with a subject, only to those that follow it. Order is kept. */
  tell(topic: string, payload: unknown, subject?: string): void;
  /** Once it resolves, whatever is told about `subject` arrives here, or else a gap is reported. */
  follow(subject: string): Promise<void>;
  unfollow(subject: string): void;
}

/** Carries hints between server processes. MySQL stays the truth. */
export interface Bus {
  /** Absent when the server is one process. */
  readonly peers?: Peers;
  topic<Payload>(name: string): Topic<Payload>;
  /** Called when publishes from another process may have been lost. */
  onGap(listener: () => void): void;
  /** Calls this process's gap listeners. */
  reportGap(): void;
}

const GAP = Symbol('gap');

/** The bus of a server that runs as one process. */
export class LocalBus implements Bus {
  private readonly emitter = new EventEmitter();

  topic<Payload>(name: string): Topic<Payload> {
    return {
      publish: payload => void this.emitter.emit(name, payload),
      subscribe: listener => void this.emitter.on(name, listener),
    };
  }

  onGap(listener: () => void): void {
    this.emitter.on(GAP, listener);
  }

  reportGap(): void {
    this.emitter.emit(GAP);
  }
}

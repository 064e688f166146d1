import { EventEmitter } from 'node:events';

export interface Topic<Payload> {
  /** Reaches this process at once, and the others as JSON. */
  publish(payload: Payload): void;
  subscribe(listener: (payload: Payload) => void): void;
}

/** Carries hints between server processes. MySQL stays the truth. */
export interface Bus {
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

import type { ClientEvent, ClientEventOf, ServerEvent, SessionEnd } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Bus, Topic } from '../bus/bus';
import type { Clock } from '../platform/clock';
import { Hook } from '../platform/hook';
import type { Connection } from './connection';
import { writeDelivery, type Delivery } from './delivery';
import { Relay } from './relay';

const SESSION_ENDED = 4401;

type Handler<Event> = (event: Event, connection: Connection) => Promise<void> | void;

type Devices = Pick<Delivery, 'only' | 'except' | 'skimming'>;

interface Disconnection {
  userId: string;
  sessionId: string;
  reason?: SessionEnd;
}

interface Opening {
  userId: string;
  /** Its listener is called too if the socket never opens. */
  onClose: (listener: () => void) => void;
}

/** Reaches members' devices, whichever process holds their sockets. */
export class Sockets {
  /** The socket opens only after these listeners, so before the device begins to catch up. */
  readonly opening = new Hook<Opening>();
  readonly opened = new Hook<Connection>();
  readonly closed = new Hook<Connection>();
  readonly relay?: Relay;
  private readonly handlers = new Map<string, Handler<ClientEvent>>();
  private readonly byUser = new Map<string, Connection[]>();
  private readonly sessionEnds: Topic<Disconnection>;

  constructor(
    bus: Bus,
    private readonly clock: Clock
  ) {
    if (bus.peers)
      this.relay = new Relay(bus, bus.peers, delivery => writeDelivery(delivery, this.byUser));
    this.sessionEnds = bus.topic('sessionEnds');
    this.sessionEnds.subscribe(({ userId, sessionId, reason = 'Session ended' }) => {
      for (const connection of this.byUser.get(userId) ?? []) {
        if (connection.sessionId === sessionId) connection.close(SESSION_ENDED, reason);
      }
    });
    bus.onGap(() => {
      this.resync();
    });
    this.on('ping', (_, connection) => {
      connection.send({ type: 'pong', now: this.time() });
    });
    this.on('skim', ({ conversationIds }, connection) => connection.skim(conversationIds));
  }

  /** A connection's events are handled in order: the next waits for a returned promise. See `Inbox`. */
  on<Type extends ClientEvent['type']>(type: Type, handler: Handler<ClientEventOf<Type>>): void {
    this.handlers.set(type, handler as Handler<ClientEvent>);
  }

  send(userIds: readonly string[], event: ServerEvent, devices: Devices = {}): void {
    if (userIds.length > 0)
      this.deliver([{ events: [JSON.stringify(event)], userIds, ...devices }]);
  }

  sendOnCommit(tx: Tx, userIds: readonly string[], event: ServerEvent, devices?: Devices): void {
    tx.afterCommit(() => this.send(userIds, event, devices));
  }

  deliver(deliveries: Delivery[]): void {
    for (const delivery of deliveries) {
      this.relay?.pass(delivery);
      writeDelivery(delivery, this.byUser);
    }
  }

  /** To those of their devices that this process holds. */
  sendHere(userIds: readonly string[], event: ServerEvent): void {
    writeDelivery({ events: [JSON.stringify(event)], userIds }, this.byUser);
  }

  /** Closes a session's sockets. The close frame carries `reason`. */
  disconnect(userId: string, sessionId: string, reason?: SessionEnd): void {
    this.sessionEnds.publish({ userId, sessionId, reason });
  }

  /** Tells a member's devices or, without one, all on this process to catch up from the database. */
  resync(userId?: string): void {
    const event = { type: 'resync', now: this.time() } as const;
    if (userId) this.send([userId], event);
    else this.sendHere([...this.byUser.keys()], event);
  }

  /** The sockets that this process holds. */
  get connections(): Connection[] {
    return [...this.byUser.values()].flat();
  }

  attach(connection: Connection): Promise<void> {
    const others = this.byUser.get(connection.userId) ?? [];
    this.byUser.set(connection.userId, others.concat(connection));
    return this.opened.run(connection);
  }

  detach(connection: Connection): Promise<void> {
    const others = this.byUser.get(connection.userId)?.filter(other => other !== connection);
    if (others?.length) this.byUser.set(connection.userId, others);
    else this.byUser.delete(connection.userId);
    return this.closed.run(connection);
  }

  dispatch(event: ClientEvent, connection: Connection): Promise<void> | void {
    return this.handlers.get(event.type)?.(event, connection);
  }

  private time(): string {
    return new Date(this.clock.now()).toISOString();
  }
}

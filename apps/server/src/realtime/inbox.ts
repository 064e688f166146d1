import {
  clientEventSchema,
  type ClientEvent,
  type RefusalBody,
  type ServerEvent,
} from '@hereabouts/contracts';
import { z } from 'zod';
import { asRefusal, type Logger } from '../platform/log';
import type { RateLimiter } from '../platform/rateLimits';
import { parseInput, parseJson } from '../platform/refusal';
import type { Connection } from './connection';
import type { Sockets } from './sockets';

const labelSchema = z.string().max(64).optional().catch(undefined);
const labelsSchema = z.object({ type: labelSchema, clientId: labelSchema }).catch({});

function refusalEvent(labels: z.infer<typeof labelsSchema>, error: RefusalBody): ServerEvent {
  const { type, clientId } = labels;
  return type === 'message.send' && clientId
    ? { type: 'message.status', status: 'failed', clientId, error }
    : { type: 'error', of: type, error };
}

/** These wait for the events before them, but a message never waits for them. */
const UNHURRIED = new Set<ClientEvent['type']>(['read', 'ping']);

interface InboxParts {
  sockets: Sockets;
  limiter: RateLimiter;
  log: Logger;
}

/** Handles one connection's frames in order. Whatever goes wrong is answered, and the socket stays open. */
export class Inbox {
  private unhurried?: Promise<void>;

  /** The first frame waits for `turn`. */
  constructor(
    private readonly parts: InboxParts,
    private readonly connection: Connection,
    private turn: Promise<void>
  ) {}

  push(text: string): void {
    this.turn = this.turn.then(() => this.handle(text));
  }

  /** Resolves once every frame so far is handled. */
  async drained(): Promise<void> {
    await this.turn;
    await this.unhurried;
  }

  private async handle(text: string): Promise<void> {
    const { connection } = this;
    const { sockets, limiter, log } = this.parts;
    let frame: unknown;
    function refuse(error: unknown): void {
      const labels = labelsSchema.parse(frame);
      connection.send(refusalEvent(labels, asRefusal(error, log, labels.type ?? 'frame').body));
    }

    try {
      try {
        frame = parseJson(text);
      } finally {
        // After parsing, so that a limited send is answered under its clientId.
        limiter.admit('member', connection.userId, 'frame');
      }
      const event = parseInput(clientEventSchema, frame);
      limiter.admit('member', connection.userId, event.type);
      const dispatch = (): Promise<void> | void => sockets.dispatch(event, connection);
      if (!UNHURRIED.has(event.type)) await dispatch();
      else this.unhurried = Promise.resolve(this.unhurried).then(dispatch).catch(refuse);
    } catch (error) {
      refuse(error);
    }
  }
}

import type { ClientEventOf, ServerEventOf } from '@hereabouts/contracts';
import { isDuplicateKey } from '../../db/database';
import { Lane, type LockClause } from '../../platform/lane';
import { asRefusal } from '../../platform/log';
import type { Platform } from '../../service/platform';
import { found, Refusal } from '../../platform/refusal';
import type { Connection } from '../../realtime/connection';
import { skippedAmong } from '../rows';
import type { Appender, Sent } from './appender';
import type { NewMessage } from './newMessage';

const LANES = 2;
const MAX_BATCH = 256;
/** Past this many sends waiting in a lane, new ones are told to come back. */
const MAX_WAITING = 20_000;

interface Pending {
  newMessage: NewMessage;
  connection: Connection;
}

function conversationOf({ newMessage }: Pending): string {
  return newMessage.conversationId;
}

function statusOf(clientId: string, outcome: Sent | Refusal): ServerEventOf<'message.status'> {
  if (outcome instanceof Refusal) {
    return { type: 'message.status', status: 'failed', clientId, error: outcome.body };
  }
  const { message, lifetime, gainedMs } = outcome;
  return {
    type: 'message.status',
    status: 'sent',
    clientId,
    id: message.id,
    message,
    lifetime,
    gainedMs,
  };
}

function answer(batch: Pending[], outcomes: (Sent | Refusal)[]): void {
  batch.forEach(({ newMessage, connection }, index) => {
    connection.send(statusOf(newMessage.clientId, found(outcomes[index])));
  });
}

/**
 * Sends that arrive while a commit is running share the next one, and are acked after it. A
 * conversation always uses the same lane, which keeps its order.
 */
export class SendQueue {
  private readonly lanes = Array.from(
    { length: LANES },
    () =>
      new Lane<Pending>({
        maxBatch: MAX_BATCH,
        keyOf: conversationOf,
        commit: (batch, lock) => this.commit(batch, lock),
        fail: (batch, error) => {
          const refusal = asRefusal(error, this.platform.log, 'message.send');
          answer(
            batch,
            batch.map(() => refusal)
          );
        },
      })
  );

  constructor(
    private readonly platform: Platform,
    private readonly appender: Appender
  ) {}

  push(event: ClientEventOf<'message.send'>, connection: Connection): void {
    const { conversationId, clientId, text = '', photoId, replyToSeq, mentions, writtenAs } = event;
    const lane = found(this.lanes[parseInt(conversationId.slice(-2), 16) % LANES]);
    if (lane.countAhead(conversationId) >= MAX_WAITING) throw new Refusal('unavailable');
    const { userId: senderId, id: connectionId } = connection;
    lane.push({
      connection,
      newMessage: {
        type: 'text',
        conversationId,
        senderId,
        clientId,
        text,
        photoId,
        replyToSeq,
        mentions,
        writtenAs,
        connectionId,
      },
    });
  }

  async idle(): Promise<void> {
    for (const lane of this.lanes) await lane.idle();
  }

  /**
   * Gives back the sends whose conversation was busy. With several processes most large batches hold
   * one, so starting again without it would mostly meet another.
   */
  private async commit(batch: Pending[], lock: LockClause): Promise<Pending[]> {
    const appendOf = (sends: Pending[]): ReturnType<Appender['append']> =>
      this.appender.append(
        sends.map(({ newMessage }) => newMessage),
        lock
      );
    const whole = appendOf(batch);
    let busy = new Set<string>();
    const isFree = (send: Pending): boolean => !busy.has(conversationOf(send));
    const decide: typeof whole.decide = async (tx, rows) => {
      busy = await skippedAmong(tx, batch.map(conversationOf), rows[0]);
      return (busy.size > 0 ? appendOf(batch.filter(isFree)) : whole).decide(tx, rows);
    };
    try {
      const outcomes = await this.platform.db.transactExpress({ ...whole, decide });
      answer(batch.filter(isFree), outcomes);
      return batch.filter(send => !isFree(send));
    } catch (error) {
      // One clientId was sent to two conversations at once. The next try sees the row.
      if (isDuplicateKey(error, 'messages_clientId')) return this.commit(batch, lock);
      throw error;
    }
  }
}

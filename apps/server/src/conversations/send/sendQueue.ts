import type { ClientEventOf, ServerEventOf } from '@hereabouts/contracts';
import { isDuplicateKey } from '../../db/database';
import { BUSY, Lane, type LockClause, type Outcome } from '../../platform/lane';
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

/**
 * Sends that arrive while a commit is running share the next one, and are acked after it. A
 * conversation always uses the same lane, which keeps its order.
 */
export class SendQueue {
  private readonly lanes = Array.from(
    { length: LANES },
    () =>
      new Lane<NewMessage, Sent>({
        maxBatch: MAX_BATCH,
        keyOf: ({ conversationId }) => conversationId,
        commit: (batch, lock) => this.commit(batch, lock),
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
    const answer = (outcome: Sent | Refusal): void => connection.send(statusOf(clientId, outcome));
    lane
      .push({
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
      })
      .then(answer, answer);
  }

  async idle(): Promise<void> {
    for (const lane of this.lanes) await lane.idle();
  }

  /**
   * Goes on without the sends whose conversation is busy. With several processes most large batches
   * hold one, so starting again without it would mostly meet another.
   */
  private async commit(batch: NewMessage[], lock: LockClause): Promise<Outcome<Sent>[]> {
    const { db, log } = this.platform;
    const whole = this.appender.append(batch, lock);
    let busy = new Set<string>();
    const isFree = ({ conversationId }: NewMessage): boolean => !busy.has(conversationId);
    const decide: typeof whole.decide = async (tx, rows) => {
      const ids = batch.map(({ conversationId }) => conversationId);
      busy = await skippedAmong(tx, ids, rows[0]);
      const free = busy.size > 0 ? this.appender.append(batch.filter(isFree), lock) : whole;
      return free.decide(tx, rows);
    };
    try {
      const outcomes = (await db.transactExpress({ ...whole, decide })).values();
      return batch.map(send => (isFree(send) ? found(outcomes.next().value) : BUSY));
    } catch (error) {
      // One clientId was sent to two conversations at once. The next try sees the row.
      if (isDuplicateKey(error, 'messages_clientId')) return this.commit(batch, lock);
      throw asRefusal(error, log, 'message.send');
    }
  }
}

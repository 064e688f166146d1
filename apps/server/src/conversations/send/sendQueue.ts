import type { ClientEventOf, ErrorCode, ServerEventOf } from '@hereabouts/contracts';
import { isDuplicateKey } from '../../db/database';
import { Lane } from '../../platform/lane';
import { asRefusal } from '../../platform/log';
import type { Platform } from '../../service/platform';
import { found, Refusal } from '../../platform/refusal';
import type { Connection } from '../../realtime/connection';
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

function statusOf(clientId: string, outcome: Sent | ErrorCode): ServerEventOf<'message.status'> {
  if (typeof outcome === 'string') {
    return { type: 'message.status', status: 'failed', clientId, error: new Refusal(outcome).body };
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
    () => new Lane<Pending>(MAX_BATCH, batch => this.commit(batch))
  );

  constructor(
    private readonly platform: Platform,
    private readonly appender: Appender
  ) {}

  push(event: ClientEventOf<'message.send'>, connection: Connection): void {
    const { conversationId, clientId, text, replyToSeq } = event;
    const lane = found(this.lanes[parseInt(conversationId.slice(-2), 16) % LANES]);
    if (lane.waiting >= MAX_WAITING) throw new Refusal('unavailable');
    const { userId: senderId, id: connectionId } = connection;
    lane.push({
      connection,
      newMessage: {
        type: 'text',
        conversationId,
        senderId,
        clientId,
        text,
        replyToSeq,
        connectionId,
      },
    });
  }

  async idle(): Promise<void> {
    for (const lane of this.lanes) await lane.idle();
  }

  private async commit(batch: Pending[]): Promise<void> {
    const outcomes = await this.store(batch.map(({ newMessage }) => newMessage));
    batch.forEach(({ newMessage, connection }, index) => {
      connection.send(statusOf(newMessage.clientId, found(outcomes[index])));
    });
  }

  private async store(newMessages: NewMessage[]): Promise<(Sent | ErrorCode)[]> {
    try {
      return await this.platform.db.transactExpress(this.appender.append(newMessages));
    } catch (error) {
      // One clientId was sent to two conversations at once. The next try sees the row.
      if (isDuplicateKey(error, 'messages_clientId')) return this.store(newMessages);
      const { code } = asRefusal(error, this.platform.log, 'message.send');
      return newMessages.map(() => code);
    }
  }
}

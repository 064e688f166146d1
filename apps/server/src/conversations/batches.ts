import type { ErrorCode } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import { Refusal } from '../platform/refusal';
import type { Conversations } from './conversations';
import type { ConversationRow } from './entities';

/** Gives an outcome for each request, in their order. A refused one fails alone. */
type Decide<Request, Answer> = (
  tx: Tx,
  locked: ConversationRow,
  requests: Request[]
) => Promise<(Answer | ErrorCode)[]>;

interface Waiting<Request, Answer> {
  request: Request;
  resolve: (answer: Answer) => void;
  reject: (error: unknown) => void;
}

/** For what a whole crowd does at once: requests that arrive during a commit share the next one. */
export class Batches<Request, Answer extends object> {
  private readonly queues = new Map<string, Waiting<Request, Answer>[]>();

  constructor(
    private readonly engine: Conversations,
    private readonly decide: Decide<Request, Answer>
  ) {}

  add(conversationId: string, request: Request): Promise<Answer> {
    return new Promise((resolve, reject) => {
      const waiting = { request, resolve, reject };
      const queue = this.queues.get(conversationId);
      if (queue) queue.push(waiting);
      else void this.drain(conversationId, [waiting]);
    });
  }

  private async drain(id: string, queue: Waiting<Request, Answer>[]): Promise<void> {
    this.queues.set(id, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0);
      const requests = batch.map(({ request }) => request);
      try {
        const outcomes = await this.engine.transact(id, async tx =>
          this.decide(tx, await this.engine.lock(tx, id), requests)
        );
        batch.forEach(({ resolve, reject }, at) => {
          const outcome = outcomes[at] ?? 'internal';
          if (typeof outcome === 'string') reject(new Refusal(outcome));
          else resolve(outcome);
        });
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    this.queues.delete(id);
  }
}

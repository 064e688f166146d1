import pLimit, { type LimitFunction } from 'p-limit';

/** One holds the lock, and the next is ready for it. */
const AT_ONCE = 2;

/** A queue for each key, which exists only while something is in it. */
export class Turns {
  private readonly queues = new Map<string, { inTurn: LimitFunction; length: number }>();

  async take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(key) ?? { inTurn: pLimit(AT_ONCE), length: 0 };
    this.queues.set(key, queue);
    queue.length++;
    try {
      return await queue.inTurn(work);
    } finally {
      if (--queue.length === 0) this.queues.delete(key);
    }
  }
}

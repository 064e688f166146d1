import pLimit, { type LimitFunction } from 'p-limit';

/** A queue for each key, which exists only while something is in it. */
export class Turns {
  private readonly queues = new Map<string, { inTurn: LimitFunction; length: number }>();

  /** By default one holds a row's lock, and the next is ready for it. */
  constructor(private readonly atOnce = 2) {}

  async take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(key) ?? { inTurn: pLimit(this.atOnce), length: 0 };
    this.queues.set(key, queue);
    queue.length++;
    try {
      return await queue.inTurn(work);
    } finally {
      if (--queue.length === 0) this.queues.delete(key);
    }
  }
}

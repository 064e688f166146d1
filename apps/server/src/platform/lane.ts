import { setTimeout as sleep } from 'node:timers/promises';

export type LockClause = 'FOR UPDATE' | 'FOR UPDATE SKIP LOCKED';

/** Thrown by a lane's `commit`, before it has changed anything, for the keys that it could not lock. */
export class RowsBusy extends Error {
  constructor(readonly keys: string[]) {
    super('Another transaction holds these rows');
  }
}

/** The outcome of an item that a `commit` went on without, because its row was busy. */
export const BUSY = Symbol('busy');

/** An error refuses its item alone. */
export type Outcome<Answer> = Answer | Error | typeof BUSY;

interface LaneWork<Item, Answer> {
  maxBatch: number;
  /** For work that is in no hurry: while items keep coming, the time for which a batch gathers. */
  gatherMs?: number;
  /** Names the row that an item needs locked, if any. Items with the same key keep their order. */
  keyOf?(item: Item): string;
  /**
   * Locks the batch's rows with `lock`, stores it, and gives an outcome for each item, in their
   * order. Whatever it throws, apart from `RowsBusy`, refuses them all.
   */
  commit(batch: Item[], lock: LockClause): Promise<Outcome<Answer>[]>;
}

interface Waiting<Item, Answer> {
  item: Item;
  key: string;
  resolve: (answer: Answer) => void;
  reject: (error: unknown) => void;
}

interface Leftover<Entry> {
  unanswered: Entry[];
  busyKeys: string[];
}

const RETRY_MS = 10;

/**
 * Commits what has gathered, one batch at a time. A lone item waits for nothing.
 * A batch never waits for a lock either: items whose row is busy are set aside, and the rest go on.
 */
export class Lane<Item, Answer = undefined> {
  private queue: Waiting<Item, Answer>[] = [];
  private readonly aside = new Map<string, Waiting<Item, Answer>[]>();
  private readonly detours = new Set<Promise<void>>();
  private draining: Promise<void> | undefined;
  private isWaitingForLock = false;

  constructor(private readonly work: LaneWork<Item, Answer>) {}

  /** How many items would go before a new one with this key. */
  countAhead(key: string): number {
    return this.queue.length + (this.aside.get(key)?.length ?? 0);
  }

  push(item: Item): Promise<Answer> {
    return new Promise((resolve, reject) => {
      this.queue.push({ item, key: this.work.keyOf?.(item) ?? '', resolve, reject });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    while (this.draining || this.detours.size > 0)
      await Promise.all([this.draining, ...this.detours]);
  }

  private async drain(): Promise<void> {
    // Frames that arrived together are all read before this resumes.
    await new Promise(setImmediate);
    while (this.queue.length > 0) {
      const batch = this.setAside(this.queue.splice(0, this.work.maxBatch));
      const { unanswered, busyKeys } = await this.attempt(batch, 'FOR UPDATE SKIP LOCKED');
      if (unanswered.length === 0) {
        const { gatherMs, maxBatch } = this.work;
        const keepsComing = batch.length + this.queue.length > 1;
        if (gatherMs && keepsComing && this.queue.length < maxBatch) await sleep(gatherMs);
        continue;
      }
      const busy = new Map(busyKeys.map(key => [key, [] as typeof batch]));
      for (const [key, items] of busy) this.aside.set(key, items);
      this.queue = this.setAside(unanswered).concat(this.queue);
      for (const [key, items] of busy) {
        const detour = this.detour(key, items).finally(() => this.detours.delete(detour));
        this.detours.add(detour);
      }
    }
    this.draining = undefined;
  }

  /** Moves items behind the earlier ones of their key that are aside, and returns the others. */
  private setAside(items: Waiting<Item, Answer>[]): Waiting<Item, Answer>[] {
    const others: typeof items = [];
    for (const item of items) (this.aside.get(item.key) ?? others).push(item);
    return others;
  }

  /**
   * A row in great demand is never free, so it has to be waited for. Waiting takes a connection, so
   * only one key does it at a time, and the others try again shortly.
   */
  private async detour(key: string, items: Waiting<Item, Answer>[]): Promise<void> {
    if (this.isWaitingForLock) {
      await sleep(RETRY_MS);
    } else {
      this.isWaitingForLock = true;
      const batch = items.splice(0, this.work.maxBatch);
      items.unshift(...(await this.attempt(batch, 'FOR UPDATE')).unanswered);
      this.isWaitingForLock = false;
    }
    this.aside.delete(key);
    this.queue = items.concat(this.queue);
    this.draining ??= this.drain();
  }

  private async attempt(
    batch: Waiting<Item, Answer>[],
    lock: LockClause
  ): Promise<Leftover<Waiting<Item, Answer>>> {
    const unanswered: typeof batch = [];
    try {
      const items = batch.map(({ item }) => item);
      const outcomes = items.length > 0 ? await this.work.commit(items, lock) : [];
      batch.forEach((waiting, index) => {
        const outcome = outcomes[index];
        if (outcome === BUSY) unanswered.push(waiting);
        else if (outcome instanceof Error) waiting.reject(outcome);
        else waiting.resolve(outcome as Answer);
      });
    } catch (error) {
      if (error instanceof RowsBusy) return { unanswered: batch, busyKeys: error.keys };
      for (const { reject } of batch) reject(error);
    }
    return { unanswered, busyKeys: unanswered.map(({ key }) => key) };
  }
}

/** Hands over what has gathered, one batch at a time. With no timer, a lone item waits for nothing. */
export class Lane<Item> {
  private readonly queue: Item[] = [];
  private draining: Promise<void> | undefined;

  /** `handle` must not reject. */
  constructor(
    private readonly maxBatch: number,
    private readonly handle: (batch: Item[]) => Promise<void>
  ) {}

  get waiting(): number {
    return this.queue.length;
  }

  push(item: Item): void {
    this.queue.push(item);
    this.draining ??= this.drain();
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    // Frames that arrived together are all read before this resumes.
    await new Promise(setImmediate);
    while (this.queue.length > 0) await this.handle(this.queue.splice(0, this.maxBatch));
    this.draining = undefined;
  }
}

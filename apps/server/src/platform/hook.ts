type Listener<Event> = (event: Event) => Promise<void> | void;

/** Lets a feature tell those built on it that something happened, without knowing them. */
export class Hook<Event> {
  private readonly listeners: Listener<Event>[] = [];

  add(listener: Listener<Event>): void {
    this.listeners.push(listener);
  }

  /** Listeners run in turn, since they may share the caller's transaction. */
  async run(event: Event): Promise<void> {
    for (const listener of this.listeners) await listener(event);
  }
}

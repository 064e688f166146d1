import type { Clock } from './clock';
import type { Logger } from './log';

/** Handles one bounded batch of what is due at `now`, and tells whether there may be more. */
type Job = (now: number) => Promise<boolean>;

interface Runner {
  name: string;
  job: Job;
  everyMs: number;
  running?: Promise<void>;
}

const DEFAULT_EVERY_MS = 250;

/**
 * Deadlines are columns, and jobs claim the rows that are due. So they survive restarts, and fire
 * once however many processes run.
 */
export class Deadlines {
  private readonly runners: Runner[] = [];
  private timers: NodeJS.Timeout[] = [];
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly log: Logger
  ) {}

  add(name: string, job: Job, everyMs = DEFAULT_EVERY_MS): void {
    this.runners.push({ name, job, everyMs });
  }

  start(): void {
    this.timers = this.runners.map(runner =>
      setInterval(() => void this.run(runner), runner.everyMs)
    );
  }

  /** Resolves once everything due by now has been handled. */
  async runDue(): Promise<void> {
    for (const runner of this.runners) {
      // A run under way may have read the clock before it was moved.
      await runner.running;
      await this.run(runner);
    }
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.timers.forEach(clearInterval);
    for (const runner of this.runners) await runner.running;
  }

  private run(runner: Runner): Promise<void> {
    runner.running ??= this.drain(runner).finally(() => (runner.running = undefined));
    return runner.running;
  }

  private async drain({ name, job }: Runner): Promise<void> {
    try {
      while (!this.stopped && (await job(this.clock.now())));
    } catch (error) {
      this.log.error({ err: error, job: name }, 'deadline job failed');
    }
  }
}

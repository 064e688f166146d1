import type { Clock } from './clock';
import { logFailure, type Logger } from './log';

/** Handles one bounded batch of what is due at `now`, and tells whether there may be more. */
type Job = (now: number) => Promise<boolean>;

interface Runner {
  name: string;
  job: Job;
  everyMs: number;
  running?: Promise<void>;
  /** A job that keeps failing, as all do in an outage, is not logged again before this. */
  quietUntil?: number;
}

const DEFAULT_EVERY_MS = 250;
const QUIET_MS = 30_000;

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

  private async drain(runner: Runner): Promise<void> {
    try {
      while (!this.stopped && (await runner.job(this.clock.now())));
    } catch (error) {
      if (this.clock.now() < (runner.quietUntil ?? 0)) return;
      runner.quietUntil = this.clock.now() + QUIET_MS;
      logFailure(error, this.log, runner.name);
    }
  }
}

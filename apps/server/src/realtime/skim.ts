import { limits, type ServerEventOf } from '@hereabouts/contracts';

type Digest = ServerEventOf<'message.digest'>;

/** What becomes of an event for a device that skims. A `message.new` can wait for a digest. */
export type Treatment = 'send' | 'drop' | { seq: number; isUnread: boolean };

/**
 * One socket's share of a conversation that it skims. A message after a lull goes out at once, and
 * those that follow it closely are gathered into digests.
 */
export class Skim {
  private lastEvent?: string;
  private unread: Digest['unread'] = [];
  private pause?: NodeJS.Timeout;

  constructor(private readonly send: (digest: Digest) => void) {}

  /** Whether `event` is to be sent now. If so, all that came before it has been sent. */
  admits(event: string, treatment: Treatment): boolean {
    if (treatment === 'drop') return false;
    if (treatment === 'send') this.flush();
    else if (!this.pause) this.startPause();
    else {
      this.lastEvent = event;
      if (treatment.isUnread) this.countUnread(treatment.seq);
      return false;
    }
    return true;
  }

  flush(): void {
    if (!this.lastEvent) return;
    const last = JSON.parse(this.lastEvent) as ServerEventOf<'message.new'>;
    this.send({ ...last, type: 'message.digest', unread: this.unread });
    this.lastEvent = undefined;
    this.unread = [];
  }

  private countUnread(seq: number): void {
    const run = this.unread.at(-1);
    if (run?.to === seq - 1) run.to = seq;
    else this.unread.push({ from: seq, to: seq });
  }

  private startPause(): void {
    this.pause = setTimeout(() => {
      this.pause = undefined;
      if (this.lastEvent) this.startPause();
      this.flush();
    }, limits.skimming.digestMs).unref();
  }
}

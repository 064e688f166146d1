import { limits } from '@hereabouts/contracts';
import { toViewersOf } from '../conversations';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { PollRow } from './entities';
import { tallyOf, type LockedPoll } from './storedPoll';

/** The time after an update in which a poll's further changes gather. */
interface Pause {
  timer: NodeJS.Timeout;
  latest: LockedPoll;
  toldVersion: number;
}

/**
 * Saves changed polls and sends `poll.update`. A lone change is told at once; a rush of votes is
 * told a few times a second, or a crowd of n voters would cost n² frames.
 */
export class PollUpdates {
  private readonly pauses = new Map<string, Pause>();

  constructor(private readonly platform: Platform) {}

  async save(tx: Tx, polls: LockedPoll[]): Promise<void> {
    if (polls.length === 0) return;
    for (const poll of polls) poll.version++;
    await tx.manager.upsert<PollRow>(PollRow, polls, ['id']);
    tx.afterCommit(() => {
      for (const poll of polls) {
        const pause = this.pauses.get(poll.id);
        if (!pause) this.tell(poll);
        else if (poll.version > pause.latest.version) pause.latest = poll;
      }
    });
  }

  /** Before a process stops: members on the other processes still wait for these. */
  flush(): void {
    for (const pause of [...this.pauses.values()]) this.resume(pause);
  }

  private tell(poll: LockedPoll): void {
    const { sockets } = this.platform;
    const { id: pollId, conversationId, roster } = poll;
    // The state as saved: another process may have counted on since, so these counts aren't final.
    const tally = tallyOf(poll);
    const event = { type: 'poll.update', pollId, conversationId, ...tally } as const;
    sockets.deliver([toViewersOf(roster, poll, event)]);

    const timer = setTimeout(() => {
      this.resume(pause);
    }, limits.poll.updateGapMs).unref();
    const pause: Pause = { timer, latest: poll, toldVersion: poll.version };
    this.pauses.set(pollId, pause);
  }

  private resume({ timer, latest, toldVersion }: Pause): void {
    clearTimeout(timer);
    this.pauses.delete(latest.id);
    if (latest.version > toldVersion) this.tell(latest);
  }
}

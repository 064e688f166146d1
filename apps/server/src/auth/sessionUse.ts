import { HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import pLimit from 'p-limit';
import { In } from 'typeorm';
import type { Platform } from '../service/platform';
import { Session } from './entities';

/** Records when each session was last used, to within an hour. No request waits for the write. */
export class SessionUse {
  private readonly unsaved = new Map<string, number>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly platform: Pick<Platform, 'db' | 'clock' | 'deadlines'>) {
    platform.deadlines.add('session use', () => this.save().then(() => false));
  }

  /** Returns the time that is on record from now on. */
  note(sessionId: string, recordedAt: number): number {
    const now = this.platform.clock.now();
    if (now - recordedAt < HOUR_MS) return recordedAt;
    // Rounded, so that a crowd shares one statement.
    this.unsaved.set(sessionId, now - (now % MINUTE_MS));
    return now;
  }

  /** Call it before reading `lastUsedAt`, and outside any transaction. */
  save(): Promise<void> {
    return this.inTurn(async () => {
      for (const time of new Set(this.unsaved.values())) {
        const ids = [...this.unsaved].flatMap(([id, usedAt]) => (usedAt === time ? id : []));
        await this.platform.db.manager.update(
          Session,
          { id: In(ids) },
          { lastUsedAt: new Date(time) }
        );
        for (const id of ids) if (this.unsaved.get(id) === time) this.unsaved.delete(id);
      }
    });
  }
}

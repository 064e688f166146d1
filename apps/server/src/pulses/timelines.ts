import { contentTypesThat, fadesAt, MINUTE_MS, type PulseActivity } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import { isOpen, lifeOf, ParticipantRow, type ConversationRow } from '../conversations';
import type { Database } from '../db/database';
import { found } from '../platform/refusal';

/** How many bars the timeline draws between a pulse's start and its deadline. */
const BUCKETS = 14;
const MIN_BUCKET_MINUTES = 3;
const CACHED_PULSES = 2000;

/** A pulse's texts and polls up to `seq`, by the minute of its life. */
interface Tally {
  seq: number;
  byMinute: number[];
}

const UNCOUNTED: Tally = { seq: 0, byMinute: [] };

/** A whole crowd asks at the moment of fading, so each message is counted only once. */
export class Timelines {
  private readonly tallies = new LRUCache<string, Promise<Tally>>({ max: CACHED_PULSES });
  /** For closed pulses, which nobody can join any more. */
  private readonly peopleCounts = new LRUCache<string, number>({
    max: CACHED_PULSES,
    fetchMethod: conversationId => this.db.manager.countBy(ParticipantRow, { conversationId }),
    ignoreFetchAbort: true,
  });

  constructor(private readonly db: Database) {}

  async of(pulse: ConversationRow, now: number): Promise<PulseActivity> {
    const life = found(lifeOf(pulse));
    const lifeMs = fadesAt(life) - life.createdAt;
    const bucketMinutes = Math.max(Math.ceil(lifeMs / BUCKETS / MINUTE_MS), MIN_BUCKET_MINUTES);
    const bucketMs = bucketMinutes * MINUTE_MS;
    const length = Math.floor(Math.min(now - life.createdAt, lifeMs) / bucketMs) + 1;

    const tally = this.countOn(pulse, this.tallies.get(pulse.id));
    this.tallies.set(
      pulse.id,
      tally.catch(() => UNCOUNTED)
    );
    const { byMinute } = await tally;
    const buckets = Array.from({ length }, (_, bucket) =>
      byMinute
        .slice(bucket * bucketMinutes, (bucket + 1) * bucketMinutes)
        .reduce((sum, messages) => sum + messages, 0)
    );
    const peopleCount = isOpen(pulse, now) ? undefined : await this.peopleCounts.fetch(pulse.id);
    return { messageCount: pulse.activityCount, peopleCount, bucketMs, buckets };
  }

  private async countOn(pulse: ConversationRow, earlier?: Promise<Tally>): Promise<Tally> {
    const counted = (await earlier) ?? UNCOUNTED;
    if (counted.seq >= pulse.lastSeq) return counted;

    const rows = await this.db.manager.query<{ age: number; messages: number }[]>(
      `SELECT TIMESTAMPDIFF(MINUTE, ?, createdAt) AS age, COUNT(*) AS messages FROM messages
       WHERE conversationId = ? AND seq > ? AND seq <= ? AND type IN (?) GROUP BY age`,
      [pulse.createdAt, pulse.id, counted.seq, pulse.lastSeq, contentTypesThat('addsTime')]
    );
    const byMinute = counted.byMinute.slice();
    for (const { age, messages } of rows) byMinute[age] = (byMinute[age] ?? 0) + messages;
    return { seq: pulse.lastSeq, byMinute };
  }
}

import { SECOND_MS } from '@hereabouts/contracts';
import { SILENCE_LIMIT_SECONDS } from '../db/pool';
import type { Platform } from './platform';

/**
 * A commit can take effect although its answer is lost, and then nobody is told of it. So that, and
 * the end of an outage, count as a gap, after which caches are dropped and devices catch up.
 */
export function watchDatabase({ db, bus, deadlines }: Platform): void {
  db.lifeline.watch();
  const gapEverywhere = bus.topic<null>('gapEverywhere');
  gapEverywhere.subscribe(() => bus.reportGap());

  let wasAway = false;
  let reportedCommits = db.unansweredCommits;
  let reportAgainAt = Infinity;
  deadlines.add('database watch', async now => {
    try {
      await db.checkWritable();
    } catch (error) {
      wasAway = true;
      throw error;
    }
    const hasNewCommits = db.unansweredCommits > reportedCommits;
    if (hasNewCommits || now >= reportAgainAt) {
      reportedCommits = db.unansweredCommits;
      // A commit that was only held up can still land, until MySQL gives its connection up.
      reportAgainAt = hasNewCommits ? now + SILENCE_LIMIT_SECONDS * SECOND_MS : Infinity;
      gapEverywhere.publish(null);
    } else if (wasAway) {
      bus.reportGap();
    }
    wasAway = false;
    return false;
  });
}

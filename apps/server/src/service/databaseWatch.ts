import type { Platform } from './platform';

/**
 * A commit can succeed just as the database goes away, and then nobody is told of it. So the end
 * of an outage counts as a gap, after which caches are dropped and devices catch up.
 */
export function watchDatabase({ db, bus, deadlines }: Platform): void {
  db.lifeline.watch();
  let wasAway = false;
  deadlines.add('database watch', async () => {
    try {
      await db.manager.query('SELECT 1');
    } catch (error) {
      wasAway = true;
      throw error;
    }
    if (wasAway) bus.reportGap();
    wasAway = false;
    return false;
  });
}

import type { Tx } from '../../db/database';
import { closeCases } from '../cases/cases';
import type { OpenCase } from '../cases/queue';
import { accusedIn } from '../cases/readReports';
import { writeLog, type Logged } from '../log';

/**
 * Closes the cases that an action has settled, and logs it under the first one's name. Resolves to
 * the reporters who now have a notice.
 */
export async function conclude(
  tx: Tx,
  now: number,
  entry: Logged,
  cases: OpenCase[]
): Promise<string[]> {
  const outcome = entry.action === 'dismiss' ? 'dismissed' : 'acted';
  const reporters = await closeCases(
    tx,
    cases.map(({ id }) => id),
    outcome
  );
  const [first] = cases;
  const about = first && {
    accusedId: first.accusedId,
    ...accusedIn(first.lead),
    reason: first.lead.reason,
  };
  await writeLog(tx, now, { ...about, ...entry, closedReports: reporters.length });
  return [...new Set(reporters)];
}

import type { ServerEvent } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';

/** Once `tx` commits. Even a bare `meet.changed` is news: send it only where a view did change. */
export function tell(
  tx: Tx,
  { sockets }: Platform,
  userIds: string[],
  event: ServerEvent = { type: 'meet.changed' }
): void {
  sockets.sendOnCommit(tx, [...new Set(userIds)], event);
}

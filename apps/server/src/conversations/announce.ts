import type { ServerEvent } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Sockets } from '../realtime/sockets';
import { audiencesOf } from './rows';

/** Once `tx` commits, sends each event to those who are now in its conversation. */
export async function announce(
  tx: Tx,
  sockets: Sockets,
  events: (ServerEvent & { conversationId: string })[],
  exceptUserId?: string
): Promise<void> {
  const audiences = await audiencesOf(
    tx.manager,
    events.map(event => event.conversationId)
  );
  const deliveries = events.map(event => ({
    events: [JSON.stringify(event)],
    userIds: audiences.get(event.conversationId)?.filter(id => id !== exceptUserId) ?? [],
  }));
  tx.afterCommit(() => {
    sockets.deliver(deliveries);
  });
}

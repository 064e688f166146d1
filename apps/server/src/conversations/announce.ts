import { limits, type ServerEvent } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Delivery } from '../realtime/delivery';
import type { Sockets } from '../realtime/sockets';
import type { ParticipantRow } from './entities';

/** Once `tx` commits, sends each event to those who are now in its conversation. */
export async function announce(
  tx: Tx,
  sockets: Sockets,
  events: (ServerEvent & { conversationId: string })[],
  exceptUserId?: string
): Promise<void> {
  if (events.length === 0) return;
  const audiences = new Map(events.map(event => [event.conversationId, [] as string[]]));
  const rows = await tx.manager.query<Pick<ParticipantRow, 'conversationId' | 'userId'>[]>(
    'SELECT conversationId, userId FROM participants WHERE conversationId IN (?) AND leftAt IS NULL',
    [[...audiences.keys()]]
  );
  for (const row of rows) audiences.get(row.conversationId)?.push(row.userId);
  const deliveries = events.map((event): Delivery => {
    const userIds = audiences.get(event.conversationId) ?? [];
    // Only a pulse can be a crowd. Once it is gone, no other process can look up who was in it.
    const isCrowd =
      userIds.length > limits.conversation.crowd && event.type !== 'conversation.gone';
    return {
      events: [JSON.stringify(event)],
      userIds,
      pulse: isCrowd ? { id: event.conversationId, about: [] } : undefined,
      variants: exceptUserId ? [{ userIds: [exceptUserId], index: 0, event: null }] : undefined,
    };
  });
  tx.afterCommit(() => sockets.deliver(deliveries));
}

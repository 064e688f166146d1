import { limits } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Sockets } from '../realtime/sockets';
import { announce } from './announce';
import { ConversationRow, type Persona } from './entities';
import { peopleUpdates } from './peopleUpdates';
import type { Rosters } from './rosters';

/** Tells a locked pulse that one of its personas looks different, on its earlier messages too. */
export async function announcePersona(
  tx: Tx,
  sockets: Sockets,
  rosters: Rosters,
  pulse: ConversationRow,
  { id, userId }: Pick<Persona, 'id' | 'userId'>
): Promise<void> {
  const rosterStamp = rosters.newVersion([pulse], [userId]);
  await tx.manager.update(ConversationRow, pulse.id, { rosterStamp, epoch: ++pulse.epoch });

  const shownIn = { ...pulse, leftAt: null, personIds: [id] };
  const updates = await peopleUpdates(tx, rosters, userId, [shownIn]);
  tx.afterCommit(() => {
    sockets.deliver(updates);
  });
  // For lists of participants. A crowd is never told to fetch, as all of it would at once.
  const changed = { type: 'conversation.changed', conversationId: pulse.id } as const;
  if (pulse.participantCount > limits.conversation.crowd)
    sockets.sendOnCommit(tx, [userId], changed);
  else await announce(tx, sockets, [changed]);
}

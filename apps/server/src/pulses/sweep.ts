import { contentTypesThat } from '@hereabouts/contracts';
import { In, IsNull, LessThan } from 'typeorm';
import { MessageRow, moderatesMessages, type Conversations } from '../conversations';
import { Refusal } from '../platform/refusal';

/** Nobody can write in the pulse while a batch holds its lock. */
export const SWEEP_BATCH = 20;

/**
 * Removes a persona's texts and polls for one of the hosts. It goes by persona, not by account,
 * or what vanished together would show which names are one person.
 */
export async function sweepMessages(
  engine: Conversations,
  userId: string,
  { id, personId }: { id: string; personId: string }
): Promise<void> {
  let swept: MessageRow[] = [];
  do {
    // Each batch goes on where the last one stopped, so the history is read only once.
    const reached = swept.at(-1)?.seq;
    swept = await engine.withMembership(userId, id, async (tx, membership) => {
      if (!(await moderatesMessages(tx.manager, membership, personId)))
        throw new Refusal('forbidden');
      const rows = await tx.manager.find(MessageRow, {
        where: {
          conversationId: id,
          seq: LessThan(reached ?? Number.MAX_SAFE_INTEGER),
          personId,
          type: In(contentTypesThat('canBeChanged')),
          deleted: IsNull(),
        },
        order: { seq: 'DESC' },
        take: SWEEP_BATCH,
      });
      for (const row of rows) await engine.edits.tombstone(tx, membership, row, 'removed');
      return rows;
    });
  } while (swept.length === SWEEP_BATCH);
}

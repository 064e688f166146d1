import { contentTypesThat } from '@hereabouts/contracts';
import { In, IsNull, LessThan, type EntityManager } from 'typeorm';
import {
  isInCharge,
  MessageRow,
  moderatesMessages,
  ParticipantRow,
  Persona,
  type ConversationRow,
  type Conversations,
  type Membership,
} from '../conversations';
import type { Tx } from '../db/database';
import { found, Refusal } from '../platform/refusal';

/** Nobody can write in the pulse while a batch holds its lock. */
export const SWEEP_BATCH = 20;

type Author = { senderId: string } | { personId: string };

/** Removes, for one of the hosts, the texts and polls of the account behind a persona. */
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
      const author = await authorOf(tx.manager, membership, personId);
      return sweepBatch(tx, engine, membership, author, reached);
    });
  } while (swept.length === SWEEP_BATCH);
}

/** Removes an author's newest messages before `beforeSeq` from a locked conversation. */
export async function sweepBatch(
  tx: Tx,
  engine: Conversations,
  conversation: ConversationRow,
  author: Author,
  beforeSeq = Number.MAX_SAFE_INTEGER
): Promise<MessageRow[]> {
  const rows = await tx.manager.find(MessageRow, {
    where: {
      conversationId: conversation.id,
      seq: LessThan(beforeSeq),
      ...author,
      type: In(contentTypesThat('canBeChanged')),
      deleted: IsNull(),
    },
    order: { seq: 'DESC' },
    take: SWEEP_BATCH,
  });
  for (const row of rows) await engine.edits.tombstone(tx, conversation, row, 'removed');
  return rows;
}

/** A co-host must not reach a host's messages through an earlier persona that wears no badge. */
async function authorOf(
  manager: EntityManager,
  { conversationId, role }: Membership,
  personId: string
): Promise<Author> {
  const { userId } = (await manager.findOneBy(Persona, { id: personId, conversationId })) ?? {};
  if (!userId) return { personId };
  const author = found(await manager.findOneBy(ParticipantRow, { conversationId, userId }));
  return role !== 'admin' && (await isInCharge(manager, author))
    ? { personId }
    : { senderId: userId };
}

import { In } from 'typeorm';
import { ConversationRow, lockConversations, type Conversations } from '../../conversations';
import type { Tx } from '../../db/database';
import { claimDue } from '../../platform/claimDue';
import { SWEEP_BATCH, sweepBatch } from '../../pulses/sweep';
import type { Platform } from '../../service/platform';
import { Sweep } from '../entities';

/** Has all that an account has so far written in these conversations removed, after the commit. */
export async function startSweeps(
  { manager }: Tx,
  senderId: string,
  conversationIds: string[]
): Promise<void> {
  const conversations = await manager.findBy(ConversationRow, { id: In(conversationIds) });
  for (const { id, lastSeq } of conversations) {
    await manager.insert(Sweep, {
      conversationId: id,
      senderId,
      beforeSeq: lastSeq + 1,
      dueAt: new Date(0),
    });
  }
}

/** A flood is too much for one transaction, and its removal must go on after a restart. */
export function runSweeps({ db, deadlines }: Platform, engine: Conversations): void {
  async function handle(tx: Tx, sweeps: Sweep[], now: number): Promise<void> {
    for (const { id, conversationId, senderId, beforeSeq } of sweeps) {
      const [conversation] = await lockConversations(tx, [conversationId]);
      const swept =
        conversation && (await sweepBatch(tx, engine, conversation, { senderId }, beforeSeq));
      const reached = swept?.[SWEEP_BATCH - 1]?.seq;
      if (reached) await tx.manager.update(Sweep, id, { beforeSeq: reached, dueAt: new Date(now) });
      else await tx.manager.delete(Sweep, id);
    }
  }
  deadlines.add('sweeps', claimDue(db, { entity: Sweep, column: 'dueAt', limit: 1, handle }));
}

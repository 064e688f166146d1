import { SECOND_MS, tipEndpoints } from '@hereabouts/contracts';
import { Batches, viewerOf, type Conversations } from '../conversations';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { TipAnswers } from './answers';
import { TipAnswer, TipRow } from './entities';
import { readTips } from './readTips';
import { TipUpdates } from './updates';

export function installTips(platform: Platform, engine: Conversations): void {
  const { db, clock, http, deadlines } = platform;
  const updates = new TipUpdates(platform, engine);
  const answers = new TipAnswers(platform, engine.rosters, updates);
  const batches = new Batches(engine, answers.enter.bind(answers));

  http.route(tipEndpoints.list, async ({ userId, params }) => {
    const membership = await engine.membershipOf(userId, params.id);
    if (membership.kind !== 'pulse') throw new Refusal('not_found');
    const viewer = await viewerOf(db.manager, membership);
    return { items: await readTips(db.manager, viewer, clock.now()), nextCursor: null };
  });
  http.route(tipEndpoints.answer, ({ userId, params: { id, seq }, body: { stillTrue } }) =>
    batches.add(id, { conversationId: id, seq, userId, stillTrue })
  );

  deadlines.add('tips', now => updates.announceDue(now), SECOND_MS);
  // Phones drop a folded message's tip, so they must hear of it again.
  engine.hooks.foldChanged.add(async ({ tx, message: { conversationId, seq, folded } }) => {
    if (folded) return;
    await tx.manager.update(TipRow, { conversationId, seq }, { announceAt: new Date(clock.now()) });
  });
  engine.hooks.messageDeleted.add(async ({ tx, message: { conversationId, seq } }) => {
    const { affected } = await tx.manager.delete(TipRow, { conversationId, seq });
    if (affected) await tx.manager.delete(TipAnswer, { conversationId, seq });
  });
}

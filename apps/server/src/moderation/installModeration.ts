import { contentTraits } from '@hereabouts/contracts';
import type { Suspensions } from '../auth/suspensions';
import { MessageRow, type Conversations } from '../conversations';
import type { Accounts } from '../people/accounts';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import { evidenceCollectors } from './evidence';
import { runQueuedActions } from './actionQueue';
import { installReports } from './reports';

export function installModeration(
  platform: Platform,
  accounts: Accounts,
  conversations: Conversations,
  suspensions: Suspensions
): void {
  installReports(platform, evidenceCollectors(platform.clock), conversations);
  accounts.hooks.exported.add(data =>
    data.addQuery(
      'reports-made',
      'SELECT reason, note, createdAt FROM reports WHERE reporterId = ?'
    )
  );

  runQueuedActions(platform, async (tx, action) => {
    switch (action.kind) {
      case 'remove-message': {
        const { conversationId, seq } = action;
        const conversation = await conversations.lock(tx, conversationId);
        const message = found(await tx.manager.findOneBy(MessageRow, { conversationId, seq }));
        if (!contentTraits[message.type].isEvidence) throw new Refusal('forbidden');
        await conversations.edits.tombstone(tx, conversation, message, 'removed');
        return;
      }
      case 'end-pulse': {
        const pulse = await conversations.lock(tx, action.pulseId);
        if (pulse.kind !== 'pulse') throw new Refusal('not_found');
        return conversations.lifetimes.end(tx, pulse);
      }
      case 'suspend':
        return suspensions.suspend(tx, action.userId);
      case 'restore':
        return suspensions.restore(tx, action.userId);
      case 'delete-account':
        return accounts.remove(tx, action.userId);
    }
  });
}

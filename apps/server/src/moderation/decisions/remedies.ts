import { contentTraits, type ReportTarget } from '@hereabouts/contracts';
import type { Suspensions } from '../../auth/suspensions';
import { lockConversations, MessageRow, type Conversations } from '../../conversations';
import type { Tx } from '../../db/database';
import type { Cards } from '../../meet/cards/cards';
import type { Accounts } from '../../people/accounts';
import { withoutAvatar } from '../../people/avatars';
import { found, Refusal } from '../../platform/refusal';
import type { CaseFile } from '../cases/caseFile';
import { conversationsOf } from '../cases/readReports';
import type { Removal } from '../entities';
import { startSweeps } from './sweeps';

/** The features that moderation acts on. */
export interface Moderated {
  accounts: Accounts;
  conversations: Conversations;
  suspensions: Suspensions;
  cards: Pick<Cards, 'close'>;
}

/** What can be done about something. Each refuses before it writes. */
export class Remedies {
  constructor(private readonly features: Moderated) {}

  /** Resolves to its sender's id. */
  async removeMessage(
    tx: Tx,
    { conversationId, seq }: Pick<MessageRow, 'conversationId' | 'seq'>
  ): Promise<string> {
    const { conversations } = this.features;
    const conversation = await conversations.lock(tx, conversationId);
    const message = found(await tx.manager.findOneBy(MessageRow, { conversationId, seq }));
    if (!contentTraits[message.type].isEvidence) throw new Refusal('forbidden');
    await conversations.edits.tombstone(tx, conversation, message, 'removed');
    return message.senderId;
  }

  /** Shows a message again that reports or the word filter have hidden. */
  async unfold(tx: Tx, target: ReportTarget): Promise<void> {
    if (target.kind !== 'message') return;
    const { conversationId, seq } = target;
    const [conversation] = await lockConversations(tx, [conversationId]);
    const message = await tx.manager.findOneBy(MessageRow, { conversationId, seq });
    if (conversation && message?.folded)
      await this.features.conversations.folds.unfold(tx, conversation, message);
  }

  /** Resolves to its creator's id. */
  async endPulse(tx: Tx, pulseId: string): Promise<string> {
    const { conversations } = this.features;
    const pulse = await conversations.lock(tx, pulseId);
    if (pulse.kind !== 'pulse') throw new Refusal('not_found');
    await conversations.lifetimes.end(tx, pulse);
    return pulse.createdBy;
  }

  /**
   * Removes an account's messages from every pulse, and from where it was reported. Its other chats
   * stay as they are. Resolves to the conversations that lose its messages.
   */
  async sweep(tx: Tx, userId: string, reportedIn: string[]): Promise<string[]> {
    const pulses = await tx.manager.query<{ id: string }[]>(
      `SELECT c.id FROM participants p JOIN conversations c ON c.id = p.conversationId
       WHERE p.userId = ? AND c.kind = 'pulse'`,
      [userId]
    );
    const swept = [...reportedIn, ...pulses.map(({ id }) => id)];
    await startSweeps(tx, userId, swept);
    return swept;
  }

  /** What has gone by itself in the meantime counts as taken down. */
  async takeDown(tx: Tx, file: CaseFile, removal: Removal | 'remove-message'): Promise<void> {
    const { accounts, cards } = this.features;
    const { accusedId, reports } = file;
    const { target } = file.lead;
    const steps = {
      'remove-message': () => target.kind === 'message' && this.removeMessage(tx, target),
      'remove-messages': () => startSweeps(tx, accusedId, conversationsOf(reports)),
      'remove-photo': () => accounts.changeIn(tx, accusedId, withoutAvatar),
      'remove-card': () => cards.close(tx, accusedId),
      'end-pulse': () => target.kind === 'pulse' && this.endPulse(tx, target.pulseId),
    };
    try {
      await steps[removal]();
    } catch (error) {
      if (!(error instanceof Refusal && ['not_found', 'faded'].includes(error.code))) throw error;
    }
  }
}

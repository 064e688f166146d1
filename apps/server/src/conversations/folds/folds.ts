import {
  contentTraits,
  kindPolicies,
  limits,
  type Message,
  type ReportTarget,
} from '@hereabouts/contracts';
import { MoreThan, type EntityManager } from 'typeorm';
import type { Tx } from '../../db/database';
import { found, Refusal } from '../../platform/refusal';
import type { Platform } from '../../service/platform';
import { isInCharge } from '../authority';
import type { Conversations } from '../conversations';
import { FoldReport, MessageRow, ParticipantRow, PinRow, type ConversationRow } from '../entities';
import type { Membership } from '../rows';
import { loadFacts } from '../view/facts';
import { viewMessages } from '../view/history';
import { messageView } from '../view/messageView';
import { canSee, viewerOf, visibleWhere, withFolded, type Viewer } from '../view/visibility';

/** Nobody can write in the pulse meanwhile. The rest come with the next fetch of their page. */
const REFILLED_QUOTES = 20;

type Place = Pick<MessageRow, 'conversationId' | 'seq'>;

/** Reports fold a pulse's message, and its hosts have the last word. Nobody learns who reported. */
export class Folds {
  constructor(
    private readonly platform: Platform,
    private readonly engine: Pick<Conversations, 'edits' | 'hooks' | 'lock' | 'rosters'>
  ) {}

  /** Takes in a report of something that the reporter can see. */
  async countReport(tx: Tx, userId: string, target: ReportTarget): Promise<void> {
    if (!('seq' in target)) return;
    const { manager } = tx;
    const { conversationId, seq } = target;
    const place = { conversationId, seq };
    const conversation = await this.engine.lock(tx, conversationId);
    if (!kindPolicies[conversation.kind].foldsOnReports) return;
    const row = found(await manager.findOneBy(MessageRow, place));
    if (row.deleted || row.senderId === userId || !contentTraits[row.type].canBeChanged) return;
    // Otherwise anyone could call friends in to silence a message.
    const { joinedSeq } = found(
      await manager.findOneBy(ParticipantRow, { conversationId, userId })
    );
    if (joinedSeq >= seq) return;
    const wasRestored = await manager.existsBy(FoldReport, { ...place, overruled: 1 });
    if (wasRestored) return;

    await manager.upsert(FoldReport, { ...place, userId, overruled: 0 }, [
      'conversationId',
      'seq',
      'userId',
    ]);
    if (row.folded !== 'reports' && (await countReporters(manager, place)) >= limits.fold.reports)
      await this.fold(tx, conversation, row);
  }

  /** Hosts' messages are left out, or they would wait there for ever. */
  async list(host: Membership): Promise<Message[]> {
    const { manager } = this.platform.db;
    const viewer = await hostViewer(manager, host);
    const [visible, values] = visibleWhere([viewer]);
    const rows = await manager.query<MessageRow[]>(
      `SELECT m.* FROM (SELECT DISTINCT conversationId, seq FROM fold_reports WHERE conversationId = ?) r
       STRAIGHT_JOIN messages m ON m.conversationId = r.conversationId AND m.seq = r.seq
       STRAIGHT_JOIN personas g ON g.id = m.personId
       WHERE m.folded = 'reports' AND NOT g.host AND m.senderId <> ? AND ${visible}
       ORDER BY m.seq DESC LIMIT ?`,
      [host.id, host.userId, ...values, limits.fold.listed]
    );
    return viewMessages(manager, [viewer], rows);
  }

  /** Restoring it again changes nothing. */
  async restore(tx: Tx, host: Membership, seq: number): Promise<Message> {
    const { manager } = tx;
    const place = { conversationId: host.id, seq };
    const viewer = await hostViewer(manager, host);
    const row = found(await manager.findOneBy(MessageRow, place));
    if (row.deleted || !canSee(viewer, row)) throw new Refusal('not_found');
    const facts = found((await loadFacts(manager, [row]))[0]);
    if (!row.folded) return messageView(facts, viewer);
    // Of others only the badge decides, so the refusal tells nothing new.
    if (row.senderId === host.userId || facts.sender.host) throw new Refusal('hosts_own');

    await this.unfold(tx, host, row);
    return messageView(facts, viewer);
  }

  /** Restores a folded message of a locked conversation, on whoever's authority. */
  async unfold(tx: Tx, conversation: ConversationRow, row: MessageRow): Promise<void> {
    await tx.manager.update(
      FoldReport,
      { conversationId: conversation.id, seq: row.seq },
      { overruled: 1 }
    );
    await this.engine.edits.revise(tx, conversation, [row], { folded: null });
    await this.engine.hooks.foldChanged.run({ tx, conversation, message: row });
    // Phones have emptied its quotes, and a new revision fills them again.
    const replies = await tx.manager.find(MessageRow, {
      where: { conversationId: conversation.id, seq: MoreThan(row.seq), replyToSeq: row.seq },
      take: REFILLED_QUOTES,
    });
    if (replies.length > 0) await this.engine.edits.revise(tx, conversation, replies, {});
  }

  private async fold(tx: Tx, pulse: ConversationRow, row: MessageRow): Promise<void> {
    // A pin that nobody sees would still take one of the few places.
    await tx.manager.delete(PinRow, { conversationId: pulse.id, seq: row.seq });
    const [facts] = await this.engine.edits.revise(tx, pulse, [row], { folded: 'reports' });
    await this.engine.hooks.foldChanged.run({ tx, conversation: pulse, message: row });
    const roster = await this.engine.rosters.of(tx.manager, pulse);
    for (const [userId, { person }] of roster.members) {
      const isHost = userId === pulse.createdBy || person.host;
      if (!isHost || !canSee(roster.viewer(userId), row)) continue;
      const message = messageView(found(facts), roster.viewer(userId));
      this.platform.sockets.sendOnCommit(tx, [userId], { type: 'message.folded', message });
    }
  }
}

async function hostViewer(manager: EntityManager, membership: Membership): Promise<Viewer> {
  if (!kindPolicies[membership.kind].foldsOnReports) throw new Refusal('not_found');
  if (!(await isInCharge(manager, membership))) throw new Refusal('forbidden');
  return withFolded(await viewerOf(manager, membership));
}

/** Not those whom a host has removed from this pulse, or overruled in it. */
async function countReporters(
  manager: EntityManager,
  { conversationId, seq }: Place
): Promise<number> {
  const reporters = await manager.query<unknown[]>(
    `SELECT 1 FROM fold_reports r JOIN participants p USING (conversationId, userId)
     WHERE r.conversationId = ? AND r.seq = ? AND NOT p.removed AND NOT EXISTS (
       SELECT 1 FROM fold_reports o
       WHERE o.userId = r.userId AND o.conversationId = r.conversationId AND o.overruled = 1)`,
    [conversationId, seq]
  );
  return reporters.length;
}

import { limits, type ErrorCode, type Message } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import { In, IsNull } from 'typeorm';
import type { Tx } from '../db/database';
import { found } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { Batches } from './batches';
import type { Conversations } from './conversations';
import { changeRefusal } from './edits';
import { MessageRow, PendingRevision, type ConversationRow, type Reaction } from './entities';
import { writeRefusal } from './send/newMessage';
import { loadFacts } from './view/facts';
import { messageView } from './view/messageView';

/** Telling a larger crowd takes longer, so it is told less often. */
const REVISION_GAP_MS = { least: 200, perParticipant: 0.14 };
const MAX_CROWDS = 10_000;

interface Choice extends Pick<Reaction, 'seq' | 'userId'> {
  /** Null takes the reaction back. */
  emoji: string | null;
}

/**
 * Stores each reaction at once, but gives a crowd's messages a new revision only a few times a
 * second. So n people reacting cost each phone a few events rather than n, and since every
 * revision is announced, no phone sees a gap and fetches.
 */
export class Reactions {
  private readonly batches: Batches<Choice, Message>;
  private readonly justRevised = new LRUCache<string, true>({ max: MAX_CROWDS });

  constructor(
    private readonly platform: Platform,
    private readonly engine: Conversations
  ) {
    this.batches = new Batches(engine, (...batch) => this.apply(...batch));
    platform.deadlines.add('reactions', () => this.revisePending());
  }

  set(conversationId: string, choice: Choice): Promise<Message> {
    return this.batches.add(conversationId, choice);
  }

  private async apply(
    tx: Tx,
    conversation: ConversationRow,
    choices: Choice[]
  ): Promise<(Message | ErrorCode)[]> {
    const { id } = conversation;
    const roster = await this.engine.rosters.of(tx.manager, conversation);
    const rows = await messagesAt(tx, id, choices);
    const now = this.platform.clock.now();
    const refusals = choices.map(({ userId, seq }) => {
      const row = rows.find(candidate => candidate.seq === seq);
      return (
        writeRefusal(conversation, roster, userId, now) ??
        (row ? changeRefusal(roster.viewer(userId), row) : 'not_found')
      );
    });
    const accepted = choices.filter((_, at) => !refusals[at]);
    if (accepted.length === 0) return refusals.flatMap(refusal => refusal ?? []);

    const changedSeqs = await storeChoices(tx, id, accepted);
    const changed = rows.filter(({ seq }) => changedSeqs.has(seq));
    if (changed.length > 0) {
      if (this.justRevised.has(id)) await postponeRevision(tx, changed);
      else await this.revise(tx, conversation, changed);
    }

    const viewers = accepted.map(({ userId }) => roster.viewer(userId));
    const facts = await loadFacts(tx.manager, rows, viewers);
    return choices.map(
      ({ userId, seq }, at) =>
        refusals[at] ??
        messageView(found(facts.find(({ row }) => row.seq === seq)), roster.viewer(userId))
    );
  }

  private async revise(tx: Tx, conversation: ConversationRow, rows: MessageRow[]): Promise<void> {
    const { id, participantCount } = conversation;
    if (participantCount > limits.conversation.crowd) {
      const gapMs = Math.ceil(participantCount * REVISION_GAP_MS.perParticipant);
      this.justRevised.set(id, true, { ttl: Math.max(gapMs, REVISION_GAP_MS.least) });
    }
    await this.engine.edits.revise(tx, conversation, rows, { hasReactions: 1 }, 'drop');
  }

  private async revisePending(): Promise<boolean> {
    const pending = await this.platform.db.manager.query<{ id: string }[]>(
      'SELECT DISTINCT conversationId AS id FROM pending_revisions'
    );
    const due = pending.filter(({ id }) => !this.justRevised.has(id));
    await this.engine.inEach(due, (tx, conversation) => this.revisePendingIn(tx, conversation));
    return false;
  }

  private async revisePendingIn(tx: Tx, conversation: ConversationRow): Promise<void> {
    const conversationId = conversation.id;
    if (this.justRevised.has(conversationId)) return;
    const pending = await tx.manager.findBy(PendingRevision, { conversationId });
    await tx.manager.delete(PendingRevision, { conversationId });
    const rows = await messagesAt(tx, conversationId, pending);
    // A message that was revised since then took its reactions along.
    const stale = rows.filter(row =>
      pending.some(({ seq, rev }) => row.seq === seq && row.rev === rev)
    );
    if (stale.length > 0) await this.revise(tx, conversation, stale);
  }
}

function messagesAt(
  { manager }: Tx,
  conversationId: string,
  places: { seq: number }[]
): Promise<MessageRow[]> {
  const seqs = new Set(places.map(({ seq }) => seq));
  return manager.findBy(MessageRow, { conversationId, seq: In([...seqs]), deleted: IsNull() });
}

async function postponeRevision({ manager }: Tx, rows: MessageRow[]): Promise<void> {
  await manager.query('REPLACE INTO pending_revisions (conversationId, seq, rev) VALUES ?', [
    rows.map(({ conversationId, seq, rev }) => [conversationId, seq, rev]),
  ]);
  for (const row of rows.filter(({ hasReactions }) => !hasReactions)) {
    row.hasReactions = 1;
    await manager.update(
      MessageRow,
      { conversationId: row.conversationId, seq: row.seq },
      { hasReactions: 1 }
    );
  }
}

/** Gives the `seq` of each message whose reactions are now different. */
async function storeChoices({ manager }: Tx, id: string, choices: Choice[]): Promise<Set<number>> {
  const keyOf = ({ seq, userId }: Choice): unknown[] => [id, seq, userId];
  const byKey = (all: Choice[]): Map<string, Choice> =>
    new Map(all.map(choice => [keyOf(choice).join(), choice]));
  const where = 'WHERE (conversationId, seq, userId) IN (?)';

  const earlier = byKey(
    await manager.query<Reaction[]>(`SELECT * FROM reactions ${where}`, [choices.map(keyOf)])
  );
  const changes = [...byKey(choices)].flatMap(([key, choice]) =>
    choice.emoji === (earlier.get(key)?.emoji ?? null) ? [] : choice
  );
  const given = changes.filter(({ emoji }) => emoji);
  const takenBack = changes.filter(({ emoji }) => !emoji);
  if (given.length > 0) {
    await manager.query('REPLACE INTO reactions (conversationId, seq, userId, emoji) VALUES ?', [
      given.map(choice => [...keyOf(choice), choice.emoji]),
    ]);
  }
  if (takenBack.length > 0) {
    await manager.query(`DELETE FROM reactions ${where} AND conversationId = ?`, [
      takenBack.map(keyOf),
      id,
    ]);
  }
  return new Set(changes.map(({ seq }) => seq));
}

import { In, IsNull, LessThanOrEqual, type EntityManager } from 'typeorm';
import {
  fanOut,
  loadFacts,
  MessageRow,
  type Broadcast,
  type ConversationRow,
  type Conversations,
  type MessageFacts,
  type Roster,
} from '../conversations';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { TipRow } from './entities';
import { tipView } from './readTips';

/** By `seq`. Reactions are left out: a crowd's are costly to read, and a tip does not show them. */
export async function tipMessages(
  manager: EntityManager,
  conversationId: string,
  places: { seq: number }[]
): Promise<Map<number, MessageFacts>> {
  const seq = In([...new Set(places.map(place => place.seq))]);
  const rows = await manager.findBy(MessageRow, {
    conversationId,
    seq,
    deleted: IsNull(),
    folded: IsNull(),
  });
  for (const row of rows) row.hasReactions = 0;
  return new Map((await loadFacts(manager, rows)).map(facts => [facts.row.seq, facts]));
}

/**
 * Sends `tip.updated`, which carries the whole tip, so that nobody has to fetch. A crowd's answers
 * gather until the tip's `announceAt`, or n people answering would cost n² frames.
 */
export class TipUpdates {
  constructor(
    private readonly platform: Platform,
    private readonly engine: Conversations
  ) {}

  announce(tx: Tx, roster: Roster, tips: TipRow[], messages: Map<number, MessageFacts>): void {
    const broadcasts = tips.flatMap((tip): Broadcast[] => {
      const facts = messages.get(tip.seq);
      if (!facts) return [];
      return [{ facts, toEvent: message => ({ type: 'tip.updated', tip: tipView(tip, message) }) }];
    });
    if (broadcasts.length === 0) return;
    const delivery = fanOut(roster, broadcasts);
    tx.afterCommit(() => {
      this.platform.sockets.deliver([delivery]);
    });
  }

  async announceDue(now: number): Promise<boolean> {
    const pulses = await this.platform.db.manager.query<{ id: string }[]>(
      'SELECT DISTINCT conversationId AS id FROM tips WHERE announceAt <= ?',
      [new Date(now)]
    );
    await this.engine.inEach(pulses, (tx, pulse) => this.announceDueIn(tx, pulse, now));
    return false;
  }

  private async announceDueIn(tx: Tx, pulse: ConversationRow, now: number): Promise<void> {
    const { manager } = tx;
    const conversationId = pulse.id;
    const due = { conversationId, announceAt: LessThanOrEqual(new Date(now)) };
    const tips = await manager.findBy(TipRow, due);
    if (tips.length === 0) return;
    await manager.update(TipRow, due, { announceAt: null });
    const roster = await this.engine.rosters.of(manager, pulse);
    this.announce(tx, roster, tips, await tipMessages(manager, conversationId, tips));
  }
}

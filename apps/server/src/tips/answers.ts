import { contentTraits, limits, type ErrorCode, type Tip } from '@hereabouts/contracts';
import {
  canSee,
  isGone,
  lockConversations,
  messageView,
  throwIfSkipped,
  writeRefusal,
  type ConversationRow,
  type MessageRow,
  type Roster,
  type Rosters,
} from '../conversations';
import type { Tx } from '../db/database';
import { Lane, type LockClause } from '../platform/lane';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { TipLedger } from './ledger';
import { tipView } from './readTips';
import type { NewAnswer, Standing } from './rules';
import { tipMessages, type TipUpdates } from './updates';

const MAX_BATCH = 500;

type Outcomes = Map<NewAnswer, Tip | ErrorCode>;

interface Waiting extends NewAnswer {
  resolve: (outcome: Tip | ErrorCode) => void;
  reject: (error: unknown) => void;
}

/** Answers that arrive while a commit is running share the next one, as sends do. */
export class TipAnswers {
  private readonly lane = new Lane<Waiting>({
    maxBatch: MAX_BATCH,
    keyOf: answer => answer.conversationId,
    commit: async (batch, lock) => {
      const outcomes = await this.platform.db.transact(tx => this.enterAll(tx, batch, lock));
      for (const answer of batch) answer.resolve(outcomes.get(answer) ?? 'not_found');
    },
    fail: (batch, error) => {
      for (const answer of batch) answer.reject(error);
    },
  });

  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters,
    private readonly updates: TipUpdates
  ) {}

  async give(answer: NewAnswer): Promise<Tip> {
    const outcome = await new Promise<Tip | ErrorCode>((resolve, reject) => {
      this.lane.push({ ...answer, resolve, reject });
    });
    if (typeof outcome === 'string') throw new Refusal(outcome);
    return outcome;
  }

  private async enterAll(tx: Tx, batch: NewAnswer[], lock: LockClause): Promise<Outcomes> {
    const ids = [...new Set(batch.map(answer => answer.conversationId))];
    const locked = await lockConversations(tx, ids, lock);
    await throwIfSkipped(tx, ids, locked);
    const now = this.platform.clock.now();
    const outcomes: Outcomes = new Map();
    for (const pulse of locked.filter(row => row.kind === 'pulse' && !isGone(row, now))) {
      const answers = batch.filter(answer => answer.conversationId === pulse.id);
      for (const entry of await this.enter(tx, pulse, answers, now)) outcomes.set(...entry);
    }
    return outcomes;
  }

  /** A refused answer fails alone. */
  private async enter(
    tx: Tx,
    pulse: ConversationRow,
    answers: NewAnswer[],
    now: number
  ): Promise<Outcomes> {
    const roster = await this.rosters.of(tx.manager, pulse);
    const messages = await tipMessages(tx.manager, pulse.id, answers);
    const ledger = await TipLedger.read(tx.manager, pulse.id, answers, now);

    function outcomeOf(given: NewAnswer): Tip | ErrorCode {
      const refusal = writeRefusal(pulse, roster, given.userId, now);
      if (refusal) return refusal;
      const viewer = roster.viewer(given.userId);
      const facts = messages.get(given.seq);
      if (!facts || !canSee(viewer, facts.row)) return 'not_found';
      if (!contentTraits[facts.row.type].canBeTip) return 'forbidden';
      const standing = standingOf(given.userId, facts.row, pulse, roster);
      const entered = ledger.enter({ ...given, standing });
      if (typeof entered === 'string') return entered;
      return tipView(entered.tip, messageView(facts, viewer), entered.answer);
    }
    const outcomes = new Map(answers.map(given => [given, outcomeOf(given)]));

    if (pulse.participantCount > limits.conversation.crowd)
      await ledger.save(tx.manager, new Date(now + limits.tip.updateGapMs));
    else this.updates.announce(tx, roster, await ledger.save(tx.manager, null), messages);
    return outcomes;
  }
}

function standingOf(
  userId: string,
  message: MessageRow,
  pulse: ConversationRow,
  roster: Roster
): Standing {
  if (userId === message.senderId) return 'author';
  const isHost = userId === pulse.createdBy || roster.members.get(userId)?.person.host;
  return isHost ? 'host' : 'participant';
}

import { contentTraits, limits, type ErrorCode, type Tip } from '@hereabouts/contracts';
import {
  canSee,
  messageView,
  writeRefusal,
  type ConversationRow,
  type MessageRow,
  type Roster,
  type Rosters,
} from '../conversations';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { TipLedger } from './ledger';
import { tipView } from './readTips';
import type { NewAnswer, Standing } from './rules';
import { tipMessages, type TipUpdates } from './updates';

export class TipAnswers {
  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters,
    private readonly updates: TipUpdates
  ) {}

  async enter(tx: Tx, pulse: ConversationRow, answers: NewAnswer[]): Promise<(Tip | ErrorCode)[]> {
    if (pulse.kind !== 'pulse') return answers.map(() => 'not_found');
    const now = this.platform.clock.now();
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
    const outcomes = answers.map(outcomeOf);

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

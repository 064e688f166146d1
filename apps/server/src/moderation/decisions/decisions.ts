import { DAY_MS, type ReportReason, type ReportTarget } from '@hereabouts/contracts';
import type { Tx } from '../../db/database';
import { lockAccount } from '../../people/locks';
import type { Platform } from '../../service/platform';
import {
  countUrgent,
  readCaseFile,
  removalsFor,
  verdictsFor,
  type CaseFile,
} from '../cases/caseFile';
import { caseIdOf, lockCase } from '../cases/cases';
import { readCases, type OpenCase } from '../cases/queue';
import { accusedIn, conversationsOf } from '../cases/readReports';
import { Report, type Action, type SuspensionTerm, type Verdict } from '../entities';
import { lastSuspendedAs, type Actor, type Logged } from '../log';
import { conclude } from './conclude';
import { Remedies, type Moderated } from './remedies';

const TERM_MS: Record<SuspensionTerm, number | null> = {
  'suspend-day': DAY_MS,
  'suspend-week': 7 * DAY_MS,
  suspend: null,
};

interface Decision {
  verdict: Verdict;
  note: string;
  /** What a suspended member is told. The lead report's reason, by default. */
  reason?: ReportReason;
  /** How many urgent reports the case had when the moderator read it. */
  urgentSeen: number;
}

/** The case is no longer as the moderator read it, so nothing was done. */
export class CaseChanged extends Error {}

/** Every action, of the page and of the commands alike: it acts, closes reports and is logged. */
export class Decisions {
  private readonly remedies: Remedies;

  constructor(
    private readonly platform: Platform,
    private readonly features: Moderated
  ) {
    this.remedies = new Remedies(features);
  }

  settle(
    moderator: Actor & { actorId: string },
    caseId: string,
    decision: Decision
  ): Promise<void> {
    return this.platform.db.transact(async tx => {
      const { manager } = tx;
      const file = await readCaseFile(manager, moderator.actorId, caseId);
      if (!file || !verdictsFor(file).includes(decision.verdict)) throw new CaseChanged();
      const { verdict, note, reason = file.lead.reason } = decision;
      if (file.accountMadeAt) await lockAccount(tx, file.accusedId);
      const swept = await this.apply(tx, file, verdict, reason);

      // Only now, since cases are locked after accounts and conversations.
      await lockCase(tx, caseId);
      const isStillOpen = await manager.existsBy(Report, { id: file.lead.id, dismissed: false });
      if (!isStillOpen || (await countUrgent(manager, caseId)) > decision.urgentSeen)
        throw new CaseChanged();

      // Other reports of the messages that are going need no look of their own, unless urgent.
      const others = await readCases(manager, {
        where: { accusedId: file.accusedId, isUrgent: false },
      });
      const covered = others.filter(
        ({ lead: { target } }) => target.kind === 'message' && swept.includes(target.conversationId)
      );
      await this.finish(tx, { ...moderator, action: verdict, note, reason }, [file, ...covered]);
    });
  }

  /** An action that names its object, which need not have been reported. */
  async carryOut(tx: Tx, actor: Actor, action: Action): Promise<void> {
    const entry = { ...actor, action: action.kind };
    const caseOf = (target: ReportTarget): Promise<OpenCase[]> =>
      readCases(tx.manager, { where: { id: caseIdOf(target) } });

    switch (action.kind) {
      case 'remove-message': {
        const { conversationId, seq } = action;
        const accusedId = await this.remedies.removeMessage(tx, action);
        return this.finish(
          tx,
          { ...entry, accusedId },
          await caseOf({ kind: 'message', conversationId, seq })
        );
      }
      case 'end-pulse': {
        const { pulseId } = action;
        const accusedId = await this.remedies.endPulse(tx, pulseId);
        return this.finish(tx, { ...entry, accusedId }, await caseOf({ kind: 'pulse', pulseId }));
      }
      case 'suspend': {
        const accusedId = action.userId;
        const all = await readCases(tx.manager, { where: { accusedId } });
        const reason = all[0]?.lead.reason ?? null;
        await this.features.suspensions.suspend(tx, accusedId, { reason, lastsMs: null });
        if (!action.removesMessages) {
          const accused = all[0] && accusedIn(all[0].lead);
          return this.finish(tx, { ...entry, accusedId, reason, ...accused }, []);
        }
        // A pulse goes on without its creator, so whether to end it is still to be decided.
        const cases = all.filter(({ lead }) => lead.target.kind !== 'pulse');
        await this.remedies.sweep(tx, accusedId, conversationsOf(cases.map(({ lead }) => lead)));
        return this.finish(tx, { ...entry, accusedId }, cases);
      }
      case 'restore':
        await this.features.suspensions.restore(tx, action.userId);
        break;
      case 'delete-account':
        await this.features.accounts.remove(tx, action.userId);
    }
    const accusedId = action.userId;
    const accused = (await lastSuspendedAs(tx.manager, [accusedId])).get(accusedId);
    return this.finish(tx, { ...entry, accusedId, ...accused }, []);
  }

  /** Resolves to the conversations that lose the accused's messages. */
  private async apply(
    tx: Tx,
    file: CaseFile,
    verdict: Verdict,
    reason: ReportReason
  ): Promise<string[]> {
    const reportedIn = conversationsOf(file.reports);
    switch (verdict) {
      case 'dismiss':
        if (file.messageState === 'folded') await this.remedies.unfold(tx, file.lead.target);
        return [];
      case 'suspend-day':
      case 'suspend-week':
      case 'suspend': {
        const terms = { reason, lastsMs: TERM_MS[verdict] };
        const rest = removalsFor(file).filter(removal => removal !== 'remove-messages');
        for (const removal of rest) await this.remedies.takeDown(tx, file, removal);
        await this.features.suspensions.suspend(tx, file.accusedId, terms);
        return this.remedies.sweep(tx, file.accusedId, reportedIn);
      }
      default:
        await this.remedies.takeDown(tx, file, verdict);
        return verdict === 'remove-messages' ? reportedIn : [];
    }
  }

  private async finish(tx: Tx, entry: Logged, cases: OpenCase[]): Promise<void> {
    const { clock, sockets } = this.platform;
    const reporters = await conclude(tx, clock.now(), entry, cases);
    sockets.sendOnCommit(tx, reporters, { type: 'reports.handled' });
  }
}

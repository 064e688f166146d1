import { limits, type ErrorCode } from '@hereabouts/contracts';
import { In, MoreThan, type EntityManager } from 'typeorm';
import { TipAnswer, TipRow } from './entities';
import { applyAnswer, isLive, newTip, type NewAnswer, type Standing } from './rules';

const keyOf = ({ seq, userId }: NewAnswer): string => `${seq} ${userId}`;

/** What a batch of answers touches in one locked pulse: read once, changed in memory, saved once. */
export class TipLedger {
  private readonly changedTips = new Set<TipRow>();
  private readonly changedAnswers = new Map<string, TipAnswer>();
  private readonly remadeSeqs: number[] = [];

  private constructor(
    private readonly conversationId: string,
    private readonly tips: Map<number, TipRow>,
    private readonly answers: Map<string, TipAnswer>,
    private readonly now: number
  ) {}

  static async read(
    manager: EntityManager,
    conversationId: string,
    batch: NewAnswer[],
    now: number
  ): Promise<TipLedger> {
    const seq = In([...new Set(batch.map(answer => answer.seq))]);
    const userId = In(batch.map(answer => answer.userId));
    const tips = await manager.findBy(TipRow, [
      { conversationId, seq },
      { conversationId, makerId: userId, fadesAt: MoreThan(new Date(now)) },
    ]);
    const answers = await manager.findBy(TipAnswer, { conversationId, seq, userId });
    return new TipLedger(
      conversationId,
      new Map(tips.map(tip => [tip.seq, tip])),
      new Map(answers.map(answer => [keyOf(answer), answer])),
      now
    );
  }

  enter(
    given: NewAnswer & { standing: Standing }
  ): { tip: TipRow; answer?: TipAnswer } | ErrorCode {
    let tip = this.tips.get(given.seq);
    if (!tip || !isLive(tip, this.now)) {
      if (!given.stillTrue) return tip ? { tip } : 'not_found';
      if (tip?.ended) return 'tip_ended';
      if (this.countLiveOf(given.userId) >= limits.tip.livePerMaker) return 'tip_limit';
      if (tip) this.remadeSeqs.push(tip.seq);
      tip = newTip(given, tip, this.now);
      this.tips.set(tip.seq, tip);
    }

    const key = keyOf(given);
    // A tip that is made again starts without the answers of its first life.
    const stored = this.remadeSeqs.includes(tip.seq) ? undefined : this.answers.get(key);
    const earlier = this.changedAnswers.get(key) ?? stored;
    const answer = applyAnswer(tip, given, earlier, this.now);
    if (answer !== earlier) {
      this.changedTips.add(tip);
      this.changedAnswers.set(key, answer);
    }
    return { tip, answer };
  }

  /** Returns the tips that changed. With `announceAt`, they are left to be announced by then. */
  async save(manager: EntityManager, announceAt: Date | null): Promise<TipRow[]> {
    const { conversationId, remadeSeqs } = this;
    const tips = [...this.changedTips];
    if (tips.length === 0) return [];
    for (const tip of tips) tip.announceAt ??= announceAt;
    if (remadeSeqs.length > 0)
      await manager.delete(TipAnswer, { conversationId, seq: In(remadeSeqs) });
    await manager.upsert(TipRow, tips, ['conversationId', 'seq']);
    await manager.upsert(
      TipAnswer,
      [...this.changedAnswers.values()],
      ['conversationId', 'seq', 'userId']
    );
    return tips;
  }

  private countLiveOf(makerId: string): number {
    return [...this.tips.values()].filter(tip => tip.makerId === makerId && isLive(tip, this.now))
      .length;
  }
}

import { HOUR_MS } from '@hereabouts/contracts';
import { canSee, type Viewer } from '../../conversations';
import type { Block, Line } from '../text/block';
import type { Address } from '../text/queries';
import type { ConfirmedTip } from './confirmedTips';
import { asks, bestOf, type Fit, type Question } from './question';

/** How much of a matching message's fit passes to a reply, which need not repeat its words. */
const INHERITED = { fromQuestion: 1, fromStatement: 0.5 };
/** Someone else's question is worth showing, but answers nothing. */
const ROLE_WORTH = { answer: 1.2, statement: 1, question: 0.4 };
/** Shares of the best match. Below the first a message is left out, and below the second a tip is not put first. */
const LEAST_MATCH = { toShow: 0.3, toLead: 0.6 };
/** What is left of a score for each better reply to the same message, or copy of the same text. */
const REPEAT_WORTH = 0.75;
const LENGTH = { full: 60, long: 320 };
/** A time, a price or a gate's number. */
const HAS_FIGURE = /\d/;
const FIGURE_WORTH = 1.1;
const HALF_LIFE_MS = 3 * HOUR_MS;
/** When this many are held, all but the best are dropped. */
const CANDIDATES = { most: 1000, kept: 500 };

export interface Candidate extends Address {
  tip?: ConfirmedTip;
  /** The share of the question that it covers, from 0 to 1. Rare terms count for more. */
  match: number;
  fit: Fit;
  /** How good an answer it would be, whatever the question. */
  worth: number;
  /** Equal for candidates that are likely to say the same. */
  repeatKey: string;
  score: number;
}

function approvalOf(approvals: number): number {
  return 1 + 0.15 * Math.min(4, Math.log2(1 + approvals));
}

function worthOf(
  [{ approvals, sentAt }, text]: Line,
  role: keyof typeof ROLE_WORTH,
  now: number
): number {
  // "same" and "no idea" say little, and a wall of text holds any word by chance.
  const fullness = Math.min(1, text.length / LENGTH.full, LENGTH.long / text.length);
  const substance = (0.55 + 0.45 * fullness) * (HAS_FIGURE.test(text) ? FIGURE_WORTH : 1);
  const freshness = 0.8 + 0.2 * 0.5 ** (Math.max(0, now - sentAt) / HALF_LIFE_MS);
  return ROLE_WORTH[role] * substance * approvalOf(approvals) * freshness;
}

const bestFirst = (a: Candidate, b: Candidate): number => b.score - a.score || b.seq - a.seq;

/** Gathers the messages that may answer one question, and puts them in order. */
export class Ranking {
  private candidates: Candidate[] = [];
  /** Whether a message could displace one of the best so far. */
  private hasChance: (fit: Fit, worth: number) => boolean = () => true;
  private messageCount = 0;
  /** For each term, how many messages hold it. */
  private readonly holders: number[];

  constructor(
    private readonly question: Question,
    private readonly tips: ConfirmedTip[],
    private readonly now: number
  ) {
    this.holders = question.terms.map(() => 0);
  }

  /** Takes one conversation's blocks, oldest first. */
  readerFor(viewer: Viewer): (block: Block) => void {
    const { conversationId } = viewer;
    const tips = this.tips.filter(tip => tip.conversationId === conversationId);
    const tipAt = new Map(tips.map(tip => [tip.seq, tip]));
    const passedOn = new Map<number | null, { fit: Fit; text: string }>();

    const consider = (line: Line, ownFit: Fit): void => {
      const [{ seq, replyToSeq, approvals }, text] = line;
      const parent = passedOn.get(replyToSeq);
      const role = parent && asks(parent.text) ? 'answer' : 'statement';
      const share = role === 'answer' ? INHERITED.fromQuestion : INHERITED.fromStatement;
      const fit = parent
        ? bestOf(
            parent.fit.map(value => value * share),
            ownFit
          )
        : ownFit;
      const tip = tipAt.get(seq);
      // Most could not keep up however they were worded, which spares reading them.
      const worthAtBest = ROLE_WORTH[role] * FIGURE_WORTH * approvalOf(approvals);
      if (!tip && !this.hasChance(fit, worthAtBest)) return;
      const worth = worthOf(line, asks(text) ? 'question' : role, this.now);
      if (!tip && !this.hasChance(fit, worth)) return;
      const repeatKey = parent ? `${conversationId}/${String(replyToSeq)}` : text;
      this.candidates.push({ conversationId, seq, tip, fit, worth, repeatKey, match: 0, score: 0 });
    };

    return block => {
      this.messageCount += block.size;
      for (const line of block.candidates(this.question.clues)) {
        const [entry, text] = line;
        const fit = this.question.fit(text);
        if (!fit || !canSee(viewer, entry)) continue;
        for (let term = 0; term < fit.length; term++)
          this.holders[term] = (this.holders[term] ?? 0) + (fit[term] ?? 0);
        passedOn.set(entry.seq, { fit, text });
        consider(line, fit);
      }
      for (const line of block.repliesTo(passedOn)) {
        const [entry] = line;
        if (!passedOn.has(entry.seq) && canSee(viewer, entry)) consider(line, []);
      }
      if (this.candidates.length > CANDIDATES.most) this.keepBest();
    };
  }

  /** Confirmed tips that fit the question come first. */
  best(count: number): Candidate[] {
    this.keepBest();
    const bestMatch = Math.max(...this.candidates.map(({ match }) => match));
    const shown = this.candidates.filter(({ match }) => match >= bestMatch * LEAST_MATCH.toShow);
    const repeats = new Map<string, number>();
    for (const candidate of shown) {
      const earlier = repeats.get(candidate.repeatKey) ?? 0;
      candidate.score *= REPEAT_WORTH ** earlier;
      repeats.set(candidate.repeatKey, earlier + 1);
    }
    const leads = ({ tip, match }: Candidate): number =>
      Number(tip !== undefined && match >= bestMatch * LEAST_MATCH.toLead);
    return shown.sort((a, b) => leads(b) - leads(a) || bestFirst(a, b)).slice(0, count);
  }

  /**
   * Turns a fit into a `match`. A term weighs by its rarity, as in BM25, but less steeply: what
   * everyone here talks about is also what people ask about.
   */
  matcher(): (fit: Fit) => number {
    const weights = this.holders.map(holders =>
      Math.sqrt(Math.log(1 + (this.messageCount - holders + 0.5) / (holders + 0.5)))
    );
    const total = weights.reduce((sum, weight) => sum + weight, 0);
    return fit => {
      let sum = 0;
      for (let term = 0; term < fit.length; term++) sum += (weights[term] ?? 0) * (fit[term] ?? 0);
      return sum / total;
    };
  }

  private keepBest(): void {
    const matchOf = this.matcher();
    for (const candidate of this.candidates) {
      candidate.match = matchOf(candidate.fit);
      candidate.score = candidate.match * candidate.worth;
    }
    this.candidates = this.candidates
      .sort(bestFirst)
      .filter(({ tip }, place) => place < CANDIDATES.kept || tip);
    const least = this.candidates[CANDIDATES.kept - 1]?.score ?? 0;
    this.hasChance = (fit, worth) => matchOf(fit) * worth >= least;
  }
}

import { foldText, type Message, type Page, type PlaceAnswer } from '@hereabouts/contracts';
import type { Viewer } from '../conversations';
import type { Platform } from '../service/platform';
import { readConfirmedTips } from './questions/confirmedTips';
import { Question } from './questions/question';
import { Ranking } from './questions/ranking';
import { withMessages } from './text/queries';
import type { TextCache } from './text/textCache';
import { findWords } from './wordSearch';

interface Answer extends Pick<PlaceAnswer, 'message' | 'tip'> {
  /** The share of the question that it covers, from 0 to 1. */
  match: number;
}

interface Findings {
  /** Best first. */
  answers: Answer[];
  /** The `match` of any other text, such as a title. */
  matchOf: (text: string) => number;
  /** The words of a text that matched, folded. */
  wordsIn: (text: string) => string[];
}

/** Searches the conversations of some viewers, and finds only what those may see. */
export class MessageSearch {
  constructor(
    private readonly platform: Pick<Platform, 'db' | 'clock'>,
    private readonly cache: TextCache
  ) {}

  /** Messages that hold every word, newest first. */
  async find(viewers: Viewer[], query: { q: string; cursor?: string }): Promise<Page<Message>> {
    const { items, nextCursor } = await findWords(this.cache, viewers, query);
    const hits = await withMessages(this.platform.db.manager, viewers, items);
    return { items: hits.map(({ message }) => message), nextCursor };
  }

  /** The `count` messages that best answer a question, typed as one would ask a person. */
  async ask(viewers: Viewer[], typed: string, count: number): Promise<Findings> {
    const { manager } = this.platform.db;
    const now = this.platform.clock.now();
    const question = new Question(typed);
    const ranking = new Ranking(question, await readConfirmedTips(manager, viewers, now), now);
    await this.cache.scan(viewers, viewer => ranking.readerFor(viewer));
    const best = await withMessages(manager, viewers, ranking.best(count));
    const matchOf = ranking.matcher();
    return {
      answers: best.map(({ message, match, tip }) => ({
        message,
        match,
        tip: tip && { confirmations: tip.confirmations, fadesAt: tip.fadesAt.toISOString() },
      })),
      matchOf: text => matchOf(question.fit(foldText(text)) ?? []),
      wordsIn: text => question.wordsIn(foldText(text)),
    };
  }
}

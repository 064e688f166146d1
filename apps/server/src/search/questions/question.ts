import { ALPHABETIC, literalPattern, mustStartWord } from '@hereabouts/contracts';
import type { Clues } from '../text/block';
import { termsOf, type Term } from './terms';
import { OPENERS } from './vocabulary';
import { isLong, LIKENESS, likenessTo, rootOf, stemOf } from './wordForms';

/** Of the end, since "Thirsty? There are taps behind the big wheel" asks nothing. */
const MARK_WITHIN = 30;
const HAS_QUESTION_MARK = /[?؟](?![\w%]+=)|[吗か]。?$/;
/** Not "What a day", nor "When you reach the gate, turn left". */
const OPENS_AS_QUESTION = new RegExp(
  `^(?!what an? |can confirm)(?:${OPENERS.join('|')}) (?:[^,:.!]{0,50}$|.*\\?)`
);
/** A mistyped word is found if it has this many first letters right. */
const SURE_LETTERS = 3;

/** How well a text holds each term of a question, from 0 to 1. */
export type Fit = number[];

/** Whether a folded text asks something. */
export function asks(text: string): boolean {
  return HAS_QUESTION_MARK.test(text.slice(-MARK_WITHIN)) || OPENS_AS_QUESTION.test(text);
}

export function bestOf(a: Fit, b: Fit): Fit {
  return a.map((value, term) => Math.max(value, b[term] ?? 0));
}

/** Lets "earplugs" find "ear plugs". */
function spacedPattern(word: string): string {
  return rootOf(word).replace(/(?<=.{3})(?=.{3})/g, ' ?');
}

/** A question as someone typed it. It tells how well a text fits it. */
export class Question {
  readonly terms: Term[];
  /** A text without any of these cannot fit. */
  readonly clues: Clues;
  /** Finds the words of a folded text that may stand for a term. */
  private readonly pattern: RegExp;
  private readonly judges: ((word: string, root: string) => number)[];
  private readonly fitOfWord = new Map<string, Fit | null>();

  constructor(typed: string) {
    this.terms = termsOf(typed);
    const stems = this.terms.map(({ word }) => stemOf(word));
    const longWords = this.terms.map(({ word }) => word).filter(isLong);
    const beginnings = new Set([
      ...this.terms.flatMap(({ synonyms }) => synonyms),
      ...stems.filter(mustStartWord),
      ...longWords.map(word => word.slice(0, SURE_LETTERS)),
    ]);
    const starts = [...beginnings].sort((a, b) => b.length - a.length);
    const pieces = stems.filter(stem => !mustStartWord(stem));
    this.clues = { starts, pieces };

    const atStart = [...longWords.map(spacedPattern), ...starts.map(literalPattern)];
    const anyClue = [...pieces.map(literalPattern), `(?<![a-z])(?:${atStart.join('|') || '(?!)'})`];
    this.pattern = new RegExp(`(?:${anyClue.join('|')})(?:(?<=${ALPHABETIC})${ALPHABETIC}+)?`, 'g');
    this.judges = this.terms.map(({ word: termWord, synonyms }) => {
      const likeness = likenessTo(termWord);
      return (word, root) =>
        Math.max(likeness(word, root), synonyms.includes(root) ? LIKENESS.synonym : 0);
    });
  }

  /** Null if the folded text holds none of the terms. */
  fit(text: string): Fit | null {
    let best: Fit | null = null;
    for (const word of text.match(this.pattern) ?? []) {
      const fit = this.fitWord(word);
      if (fit) best = best ? bestOf(best, fit) : fit;
    }
    return best;
  }

  /** The words of a folded text that stand for a term. */
  wordsIn(text: string): string[] {
    return (text.match(this.pattern) ?? []).filter(word => this.fitWord(word));
  }

  private fitWord(word: string): Fit | null {
    let fit = this.fitOfWord.get(word);
    if (fit === undefined) {
      const root = rootOf(word);
      fit = this.judges.map(judge => judge(word, root));
      if (!fit.some(Boolean)) fit = null;
      this.fitOfWord.set(word, fit);
    }
    return fit;
  }
}

import { ALPHABETIC, foldText, literalPattern, wordPattern } from '@hereabouts/contracts';
import { FILLERS_BY_LANGUAGE, OPENERS, SYNONYMS } from './vocabulary';
import { likeness, LIKENESS, rootOf, stemOf } from './wordForms';

const MAX_TERMS = 10;
/** It knows where words end in Chinese, Japanese and Thai too. */
const SEGMENTER = new Intl.Segmenter(undefined, { granularity: 'word' });
/** The article of "l'eau". */
const ELIDED = /(?<!\p{L})(?:[dl]|qu|dell|all)['’](?=\p{L}{2})/giu;
const HAS_MEANING = /[\p{L}\p{N}\p{So}\p{Sc}]/u;
/** Of the end, since "Thirsty? There are taps behind the big wheel" asks nothing. */
const MARK_WITHIN = 30;
const HAS_QUESTION_MARK = /[?؟](?![\w%]+=)|[吗か]。?$/;
/** Not "When you reach the gate, turn left". */
const OPENS_AS_QUESTION = new RegExp(`^(?:${OPENERS.join('|')}|is there) (?:[^,:.!]{0,50}$|.*\\?)`);

const SYNONYMS_BY_ROOT = new Map(
  SYNONYMS.map(names => names.map(rootOf)).flatMap(roots => roots.map(root => [root, roots]))
);

/** How well a text holds each term of a question, from 0 to 1. */
export type Fit = number[];

interface Term {
  word: string;
  /** The roots of other names for it. */
  synonyms: string[];
}

/** Whether a folded text asks something. */
export function asks(text: string): boolean {
  return HAS_QUESTION_MARK.test(text.slice(-MARK_WITHIN)) || OPENS_AS_QUESTION.test(text);
}

/** The fillers of the one language that explains most of the words: "hat" is one only in German. */
function fillersAmong(words: string[]): string[] {
  const fillers = FILLERS_BY_LANGUAGE.map(known => words.filter(word => known.has(word))).reduce(
    (most, found) => (found.length > most.length ? found : most)
  );
  return fillers.length < words.length ? fillers : [];
}

function termsOf(typed: string): Term[] {
  const segments = SEGMENTER.segment(typed.replace(ELIDED, ''));
  const words = Array.from(segments, ({ segment }) => foldText(segment)).filter(word =>
    HAS_MEANING.test(word)
  );
  const fillers = fillersAmong(words);
  const terms = words.flatMap((word, index) => {
    if (fillers.includes(word) || words.indexOf(word) < index) return [];
    // Two words may name one thing, as "first aid" and "ear plugs" do.
    const pairs = [
      words.slice(Math.max(0, index - 1), index + 1),
      words.slice(index, index + 2),
    ].filter(pair => pair.length === 2 && !pair.some(part => fillers.includes(part)));
    const names = [word, ...pairs.map(pair => pair.join(' '))];
    const synonyms = names.flatMap(name => SYNONYMS_BY_ROOT.get(rootOf(name)) ?? []);
    return { word, synonyms: [...synonyms, ...pairs.map(pair => rootOf(pair.join('')))] };
  });
  return terms.slice(0, MAX_TERMS);
}

/** A question as someone typed it, reduced to the terms that say what it is about. */
export class Question {
  readonly terms: Term[];
  /** Finds the words of a folded text that may stand for a term. */
  readonly pattern: RegExp;
  private readonly fitOfWord = new Map<string, Fit | null>();

  constructor(typed: string) {
    this.terms = termsOf(typed);
    const stems = this.terms.map(({ word }) => wordPattern(stemOf(word)));
    const synonyms = [...new Set(this.terms.flatMap(term => term.synonyms))].map(literalPattern);
    if (synonyms.length > 0) stems.unshift(`(?<![a-z])(?:${synonyms.join('|')})`);
    this.pattern = new RegExp(`(?:${stems.join('|') || '^(?!)'})${ALPHABETIC}*`, 'g');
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
      // A price stands for its currency sign.
      const root = rootOf(word.replace(/(?<=\p{Sc}).*/u, ''));
      fit = this.terms.map(term =>
        Math.max(likeness(term.word, word), term.synonyms.includes(root) ? LIKENESS.synonym : 0)
      );
      if (!fit.some(Boolean)) fit = null;
      this.fitOfWord.set(word, fit);
    }
    return fit;
  }
}

export function bestOf(a: Fit, b: Fit): Fit {
  return a.map((value, term) => Math.max(value, b[term] ?? 0));
}

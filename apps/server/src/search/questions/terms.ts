import { foldText } from '@hereabouts/contracts';
import { FILLERS_BY_LANGUAGE, SYNONYMS } from './vocabulary';
import { isMistyped, rootOf } from './wordForms';

const MAX_TERMS = 10;
/** It knows where words end in Chinese, Japanese and Thai too. */
const SEGMENTER = new Intl.Segmenter(undefined, { granularity: 'word' });
/** The article of "l'eau". */
const ELIDED = /(?<!\p{L})(?:[dl]|qu|dell|all)['’](?=\p{L}{2})/giu;
const HAS_MEANING = /[\p{L}\p{N}\p{So}\p{Sc}]/u;

const SYNONYMS_BY_ROOT = new Map(
  SYNONYMS.map(names => names.map(rootOf)).flatMap(roots => roots.map(root => [root, roots]))
);

export interface Term {
  word: string;
  /** The roots of other names for it. */
  synonyms: string[];
}

/** Two that name one known thing, as "first aid" does, count as one. */
function wordsOf(typed: string): string[] {
  const words: string[] = [];
  for (const { segment } of SEGMENTER.segment(typed.replace(ELIDED, ''))) {
    const word = foldText(segment);
    if (!HAS_MEANING.test(word)) continue;
    const pair = `${words.at(-1) ?? ''} ${word}`;
    if (SYNONYMS_BY_ROOT.has(rootOf(pair))) words.splice(-1, 1, pair);
    else words.push(word);
  }
  return [...new Set(words)];
}

/** Drops the fillers of the one language that explains most words: "hat" is one only in German. */
function withoutFillers(words: string[]): string[] {
  const fewest = FILLERS_BY_LANGUAGE.map(fillers =>
    words.filter(word => !fillers.has(word))
  ).reduce((least, left) => (left.length < least.length ? left : least));
  return fewest.length > 0 ? fewest : words;
}

function synonymsOf(word: string): string[] {
  const root = rootOf(word);
  const meant = SYNONYMS_BY_ROOT.has(root)
    ? root
    : [...SYNONYMS_BY_ROOT.keys()].find(known => isMistyped(root, known));
  return SYNONYMS_BY_ROOT.get(meant ?? root) ?? [];
}

/** The words of a question that say what it is about. */
export function termsOf(typed: string): Term[] {
  const words = withoutFillers(wordsOf(typed)).slice(0, MAX_TERMS);
  // "ear plugs" finds "earplugs".
  const joined = words.slice(1).map((word, index) => rootOf(`${words[index] ?? ''}${word}`));
  return words.map((word, index) => ({
    word,
    synonyms: [...synonymsOf(word), ...joined.slice(Math.max(0, index - 1), index + 1)],
  }));
}

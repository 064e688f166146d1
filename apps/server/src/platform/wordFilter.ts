import { literalPattern } from '@hereabouts/contracts';
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type EnglishProfaneWord,
  type MatchPayload,
} from 'obscenity';
import { Refusal } from './refusal';

// The library finds its terms inside any word, which would catch Penistone and Pornthip. So each
// term also needs the whole word to have a shape, in which "*" stands for what was found.
const ANYWHERE = /\*/;
const WHOLE = /^\*(e?s)?$/;

/**
 * The library's slurs and explicit terms. Left out are ordinary swearing, words that are also names
 * or places (Dyke, Hooker, Kike, Río Negro), and those that a call for help needs, such as "rape".
 */
const SHAPES: Partial<Record<EnglishProfaneWord, RegExp>> = {
  africoon: ANYWHERE,
  anal: /^\*(sex)?$/,
  arabush: WHOLE,
  bestiality: /^\*ity$/,
  blowjob: ANYWHERE,
  boonga: WHOLE,
  buttplug: ANYWHERE,
  chingchong: WHOLE,
  chink: WHOLE,
  cock: /^\*ucker/,
  cum: /^\*(shot|slut)/,
  cunt: WHOLE,
  deepthroat: ANYWHERE,
  dildo: WHOLE,
  doggystyle: ANYWHERE,
  ejaculate: /^\*/,
  fag: /^\*g[o0]ts?$/,
  fellatio: /^\*io$/,
  'finger bang': ANYWHERE,
  fisting: /^\*g$/,
  gangbang: /^\*/,
  handjob: ANYWHERE,
  hentai: WHOLE,
  incest: WHOLE,
  'jerk off': WHOLE,
  jizz: WHOLE,
  kike: /^\*s$/,
  masturbate: /^\*/,
  nigger: /\*[sz]?$/,
  orgasm: WHOLE,
  orgy: WHOLE,
  penis: WHOLE,
  porn: /^\*(os?|hub|stars?|ography)?$/,
  pussy: WHOLE,
  retard: /^\*ed$/,
  slut: /^\*(s|ty)?$/,
  tranny: WHOLE,
  vagina: WHOLE,
  whore: WHOLE,
};

/** Real words that the library takes for misspelt terms: Airlangga, Tengger, annals, an airport. */
const INNOCENT = ['ngga', 'ngger', 'annal', 'prn'];

const dataset = new DataSet<{ originalWord: EnglishProfaneWord }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !metadata || !(metadata.originalWord in SHAPES));
const { blacklistedTerms, whitelistedTerms = [] } = dataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  // Words are judged one by one, so no neighbour may excuse them.
  whitelistedTerms: [...whitelistedTerms.filter(term => !term.includes(' ')), ...INNOCENT],
});

/** With the signs that stand in for letters. */
const WORD = /[\p{L}\p{M}\p{N}$]+(?:[@!|][\p{L}\p{M}\p{N}$]+)*/gu;
/** Sorting these, as taking accents apart does, would take quadratic time. */
const PILED_MARKS = /\p{M}{8,}/gu;
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036F]|\p{Default_Ignorable_Code_Point}/gu;
const LETTER = /\p{L}/u;
const REMEMBERED_WORDS = 50_000;
/** V8 keeps a longer substring as a view, which would hold its whole message in memory. */
const REMEMBERED_LENGTH = 12;

/** Not `foldText`, which is slower and can make a text eighteen times as long. */
function wordsOf(text: string): string[] {
  const spelt = text.replace(PILED_MARKS, '').normalize('NFD').toLowerCase();
  return spelt.replace(ACCENTS_AND_INVISIBLES, '').match(WORD) ?? [];
}

function hasItsShape(line: string, match: MatchPayload): boolean {
  const { startIndex, endIndex, phraseMetadata } = dataset.getPayloadWithPhraseMetadata(match);
  const before = line.slice(line.lastIndexOf(' ', startIndex) + 1, startIndex);
  const after = line.slice(endIndex + 1, line.indexOf(' ', endIndex));
  const isDrawnOut = after === line.charAt(endIndex).repeat(after.length);
  const shape = phraseMetadata && SHAPES[phraseMetadata.originalWord];
  return !!shape?.test(`${before}*${isDrawnOut ? '' : after}`);
}

/** Finds slurs and explicit sexual terms, and the words or phrases that the operator has added. */
export class WordFilter {
  /** The matcher costs about as much as the rest of a send, so it sees each everyday word once. */
  private readonly harmless = new Set<string>();
  private readonly additions?: RegExp;

  constructor(additions: string[] = []) {
    const terms = additions.map(term => literalPattern(wordsOf(term).join(' '))).filter(Boolean);
    // Scripts without spaces have no word ends to look for.
    const inWord = '[[\\p{L}\\p{N}]--[\\p{sc=Han}\\p{sc=Hira}\\p{sc=Kana}\\p{sc=Thai}]]';
    if (terms.length > 0)
      this.additions = new RegExp(`(?<!${inWord})(?:${terms.join('|')})(?!${inWord})`, 'v');
  }

  catches(text: string): boolean {
    const words = wordsOf(text);
    if (this.additions?.test(words.join(' '))) return true;
    const unknown = words.filter(word => !this.harmless.has(word) && LETTER.test(word));
    if (unknown.length === 0) return false;

    const line = `${unknown.join(' ')} `;
    if (matcher.getAllMatches(line).some(match => hasItsShape(line, match))) return true;
    if (this.harmless.size > REMEMBERED_WORDS) this.harmless.clear();
    for (const word of unknown) if (word.length <= REMEMBERED_LENGTH) this.harmless.add(word);
    return false;
  }

  /** For names, titles and cards, which strangers see without asking. */
  requireClean(...texts: (string | null | undefined)[]): void {
    if (texts.some(text => text && this.catches(text))) throw new Refusal('offensive_words');
  }
}

import type { Cue, Cues } from './cues';
import { fold, gist, phrasesIn } from './words';

const OPTION_WORDS = 5;
const OPTION_LENGTH = 60;

function is(cue: Cue): (word: string) => boolean {
  return word => cue.whole.test(fold(word));
}

function split(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+(?:[:.'’-][\p{L}\p{N}]+)*/gu) ?? [];
}

/** "Do you want the fish" gives "the fish". Failing that, it is as long as the last option. */
function withoutLeadIn(words: string[], last: string[], cues: Cues): string[] {
  const rest = words.slice(words.findLastIndex(is(cues.leadIn)) + 1);
  return rest.length > Math.max(last.length, 3) ? rest.slice(-last.length) : rest;
}

/** "At the bar now, do you want beer" gives "do you want beer". */
function withoutPreamble(text: string, cues: Cues): string {
  const clauses = text.split(',');
  const start = clauses.findIndex(
    clause => clause.includes('¿') || cues.questionStart.atStart.test(fold(clause))
  );
  return clauses.slice(Math.max(start, 0)).join(',');
}

/** "take the bus to the lake" gives "the bus". */
function lastOption(text: string, cues: Cues): string[] {
  const all = split(text.split(',')[0] ?? '');
  const start = all.findIndex(word => !is(cues.leadIn)(word));
  const words = all.slice(Math.max(start, 0));
  const tail = words.findIndex((word, index) => index > 0 && is(cues.tail)(word));
  return words.slice(0, tail === -1 ? OPTION_WORDS : Math.min(tail, OPTION_WORDS));
}

/** The options that a question such as "Thai, pizza or ramen?" offers, or none. */
export function optionsIn(question: string, cues: Cues, myName: string): string[] {
  const tokens = (
    question
      .normalize('NFC')
      .split(/: | [-–—] /)
      .at(-1) ?? ''
  ).split(/\s+/);
  // Accents count here: French "où" is not "ou".
  const isOr = (token: string): boolean => cues.or.whole.test(token.toLowerCase());
  const lastOr = tokens.findLastIndex(isOr);
  if (lastOr < 1) return [];

  const last = lastOption(tokens.slice(lastOr + 1).join(' '), cues);
  if (last.length === 0 || is(cues.noOption)(last.join(' '))) return [];

  const items = withoutPreamble(tokens.slice(0, lastOr).join(' '), cues)
    .split(' ')
    .map(token => (isOr(token) ? ',' : token))
    .join(' ')
    .split(',')
    .filter(item => item.trim());
  const earlier = items
    .filter((item, index) => index === items.length - 1 || !isAside(item, cues, myName))
    .map(item => withoutLeadIn(split(item), last, cues));
  const options = [...earlier, last]
    .map(words => words.join(' '))
    .filter(option => option && option.length <= OPTION_LENGTH);
  const distinct = [...new Map(options.map(option => [gist(option), option])).values()];
  return distinct.length > 1 ? distinct : [];
}

/** What stands before a comma without being an option: "Sam, ..." or "Which is better, ...". */
function isAside(item: string, cues: Cues, myName: string): boolean {
  return cues.questionWord.anywhere.test(fold(item)) || split(item).some(phrasesIn(myName));
}

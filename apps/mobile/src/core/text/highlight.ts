import { foldText, wordPattern, WORD_BREAKS } from '@hereabouts/contracts';

/** A text whose first match comes later than this is cut, so that the match is in view. */
const LONGEST_LEAD = 60;
const LEAD_KEPT = 24;

export interface Stretch {
  text: string;
  matches: boolean;
}

/** Folded a character at a time, noting the place in `text` of each folded one. */
function foldWithPlaces(text: string): { folded: string; places: number[] } {
  const known = new Map<string, string>();
  const places: number[] = [];
  let folded = '';
  let place = 0;
  for (const character of text) {
    const letters =
      known.get(character) ?? (character.search(WORD_BREAKS) < 0 ? foldText(character) : ' ');
    known.set(character, letters);
    folded += letters;
    while (places.length < folded.length) places.push(place);
    place += character.length;
  }
  return { folded, places };
}

/** Splits a text where a search's folded `words` match it, starting near the first match. */
export function highlight(text: string, words: readonly string[]): Stretch[] {
  if (words.length === 0) return [{ text, matches: false }];
  const { folded, places } = foldWithPlaces(text);
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  const stretches: Stretch[] = [];
  let readTo = 0;
  for (const match of folded.matchAll(new RegExp(longestFirst.map(wordPattern).join('|'), 'g'))) {
    const start = places[match.index];
    const before = text.slice(readTo, start);
    const lead = stretches.length === 0 ? shortened(before) : before;
    readTo = places[match.index + match[0].length] ?? text.length;
    stretches.push(
      { text: lead, matches: false },
      { text: text.slice(start, readTo), matches: true }
    );
  }
  return [...stretches, { text: text.slice(readTo), matches: false }];
}

function shortened(lead: string): string {
  if (lead.length <= LONGEST_LEAD) return lead;
  const kept = Array.from(lead).slice(-LEAD_KEPT).join('');
  return `…${kept.slice(kept.indexOf(' ') + 1)}`;
}

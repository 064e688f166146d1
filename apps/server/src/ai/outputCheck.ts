import { textLength } from '@hereabouts/contracts';
import { find as findLinks } from 'linkifyjs';
import type { AiInput } from './provider';
import { capitalise, fold, phrasesIn } from './reading/words';

const PHONE_NUMBER = /\p{Nd}(?:[\s().\p{Pd}/]{0,3}\p{Nd}){6,}/gu;
const CLOCK_HOUR = /\b\d{1,2}(?=[:h]\d\d|\s?(?:[ap]\.?m|uhr|o'clock)\b)|(?<=\b(?:at|um|las) )\d+/g;
const PLACE_NAME = /(?<=\b(?:at|in|near|on|from|en|chez)(?: the| el| la)? )\p{Lu}\p{Ll}{2,}/gu;
/** Such as `[your name]`, or a piece of the model's own JSON. */
const PLACEHOLDER = /[[\]{}]/g;

function digitsOf(text: string): string {
  return text.replace(/\P{Nd}/gu, '');
}

function matches(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

/** Without the quotation mark or ellipsis that may cling to a link's end. */
function linksIn(text: string): string[] {
  return findLinks(text).map(link => fold(link.value.replace(/[”’»…]\S*$/, '')));
}

/** One word counts only with its capital, or nobody called Will could be offered "I will". */
function mentions(text: string, name: string): boolean {
  return phrasesIn(text)(name) && (name.includes(' ') || text.includes(capitalise(name)));
}

/** The one check on what a model wrote. It may repeat what it was shown, and add little else. */
export class OutputCheck {
  private readonly shown: string;
  private readonly shows: (phrase: string) => boolean;
  private readonly hiddenNames: string[];

  /** `typed` is what the asker wrote for this request: a draft, or a poll's question. */
  constructor(input: AiInput, accountName: string, typed = '') {
    const lines = input.lines.map(line => `${line.speaker ?? ''}: ${line.text}`);
    this.shown = fold([input.title, ...input.facts, ...lines, typed].join(';\n'));
    this.shows = phrasesIn(this.shown);
    const names = [accountName, ...matches(accountName, /[\p{L}\p{M}]{2,}/gu)];
    this.hiddenNames = names.filter(name => !this.shows(name));
  }

  passes(text: string, maxLength: number): boolean {
    const fits = text !== '' && textLength(text) <= maxLength;
    return fits && !this.discloses(text) && !this.invents(text);
  }

  private discloses(text: string): boolean {
    const isNewNumber = (number: string): boolean =>
      !matches(this.shown, PHONE_NUMBER).some(shown => digitsOf(shown).includes(digitsOf(number)));
    return (
      matches(fold(text), PHONE_NUMBER).some(isNewNumber) ||
      linksIn(text).some(link => !this.shown.includes(link)) ||
      this.hiddenNames.some(name => mentions(text, name))
    );
  }

  private invents(text: string): boolean {
    const isNewHour = (hour: string): boolean =>
      !matches(this.shown, /\d+/g).some(shown => Number(shown) % 12 === Number(hour) % 12);
    return (
      matches(fold(text).replace(/(?<=\d:\d\d)\s?[ap]\.?m/g, ''), CLOCK_HOUR).some(isNewHour) ||
      matches(text, PLACE_NAME).some(place => !this.shows(place)) ||
      matches(text, PLACEHOLDER).some(bracket => !this.shown.includes(bracket))
    );
  }
}

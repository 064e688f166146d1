import { foldLetters, textLength } from '@hereabouts/contracts';
import { find as findLinks } from 'linkifyjs';
import type { AiInput } from './provider';
import { isQuestion } from './reading/awaiting';
import { capitalise, phrasesIn, sentencesOf } from './reading/words';

const PHONE_NUMBER = /\p{Nd}(?:[\s().\p{Pd}/]{0,3}\p{Nd}){6,}/gu;
const CODE = /\p{Nd}{4,}/gu;
/** A number without its minutes or decimals. */
const NUMBER = /(?<!\d[:.,h]?)\d+/g;
/** A capital inside a sentence. */
const PROPER_NAME = /(?<=[\p{L}\p{N},] )\p{Lu}\p{Ll}{2,}/gu;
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
  return findLinks(text).map(link => foldLetters(link.value.replace(/[”’»…]\S*$/, '')));
}

/** One word counts only with its capital, or nobody called Will could be offered "I will". */
function mentions(text: string, name: string): boolean {
  return phrasesIn(text)(name) && (name.includes(' ') || text.includes(capitalise(name)));
}

interface Circumstances {
  /** What the asker wrote for this request: a text to rework, or a poll's question. */
  typed?: string;
  /** What the model was shown beside the input. */
  note?: string;
  /**
   * For what I would send to strangers: only my own typing lets a link, a code or my name through,
   * or a stranger could plant one.
   */
  guarded?: boolean;
}

/** The one check on what a model wrote. It may repeat what it was shown, and add little else. */
export class OutputCheck {
  private readonly shown: string;
  private readonly shows: (phrase: string) => boolean;
  private readonly trusted: string;
  private readonly hiddenNames: string[];
  private readonly capitalsMarkNames: boolean;

  constructor(
    input: AiInput,
    accountName: string,
    { typed = '', note, guarded }: Circumstances = {}
  ) {
    const lines = input.lines.map(line => `${line.speaker ?? ''}: ${line.text}`);
    this.shown = foldLetters([input.title, ...input.facts, ...lines, typed, note].join(';\n'));
    this.shows = phrasesIn(this.shown);
    this.trusted = guarded ? foldLetters(typed) : this.shown;
    const trusts = phrasesIn(this.trusted);
    const names = [accountName, ...matches(accountName, /[\p{L}\p{M}]{2,}/gu)];
    this.hiddenNames = names.filter(name => !trusts(name));
    // German gives every noun a capital.
    this.capitalsMarkNames = input.language !== 'de';
  }

  passes(text: string, maxLength: number): boolean {
    const fits = text !== '' && textLength(text) <= maxLength;
    const hasBlank = matches(text, PLACEHOLDER).some(bracket => !this.shown.includes(bracket));
    // "How about Friday at 7?" proposes, and claims nothing.
    const claims = sentencesOf(text).filter(sentence => !isQuestion(sentence));
    return fits && !hasBlank && !this.discloses(text) && !claims.some(claim => this.invents(claim));
  }

  private discloses(text: string): boolean {
    const numbersIn = (words: string): string[] =>
      [PHONE_NUMBER, CODE].flatMap(pattern => matches(words, pattern)).map(digitsOf);
    const isNewNumber = (number: string): boolean =>
      !numbersIn(this.trusted).some(known => known.includes(number));
    return (
      numbersIn(foldLetters(text)).some(isNewNumber) ||
      linksIn(text).some(link => !this.trusted.includes(link)) ||
      this.hiddenNames.some(name => mentions(text, name))
    );
  }

  private invents(claim: string): boolean {
    // 20:00 may come back as 8.
    const isNewNumber = (number: string): boolean =>
      !matches(this.shown, /\d+/g).some(shown =>
        [0, 12].includes(Math.abs(Number(shown) - Number(number)))
      );
    const names = this.capitalsMarkNames ? matches(claim, PROPER_NAME) : [];
    const numbers = matches(claim.replace(PHONE_NUMBER, ''), NUMBER);
    return numbers.some(isNewNumber) || names.some(name => !this.shows(name));
  }
}

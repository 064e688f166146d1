import { ALPHABETIC } from '@hereabouts/contracts';

const LETTERS = 4;
const LETTER_BITS = 5;
const LINE_BITS = 32 - LETTERS * LETTER_BITS;
const LAST_ALPHABETIC = 0x45f;

/** For each character code: 0 unless it is a letter, and else one of 31 values that letters share. */
const CODES = Uint8Array.from({ length: LAST_ALPHABETIC + 1 }, (_, code) =>
  String.fromCharCode(code).match(ALPHABETIC) ? (code % 31) + 1 : 0
);

function codeAt(text: string, place: number): number {
  const code = place < text.length ? text.charCodeAt(place) : 0;
  return code <= LAST_ALPHABETIC ? (CODES[code] as number) : 0;
}

function keyAt(text: string, start: number): number {
  let key = 0;
  for (let letter = 0; letter < LETTERS; letter++)
    key = (key << LETTER_BITS) | codeAt(text, start + letter);
  return key;
}

/**
 * Tells which of up to 4,096 lines may hold a word that begins a certain way. It has one number
 * for each word, made of its first four letters and its line, and keeps them sorted.
 */
export class WordStarts {
  private readonly sorted: Uint32Array;

  constructor(lines: string[]) {
    const numbers: number[] = [];
    lines.forEach((text, line) => {
      let isInWord = false;
      for (let place = 0; place < text.length; place++) {
        const isLetter = codeAt(text, place) > 0;
        if (isLetter && !isInWord) numbers.push((keyAt(text, place) << LINE_BITS) | line);
        isInWord = isLetter;
      }
    });
    this.sorted = new Uint32Array(numbers).sort();
  }

  /** Whether this is a beginning that the index can look up. */
  static knows(start: string): boolean {
    return codeAt(start, 0) > 0;
  }

  get bytes(): number {
    return this.sorted.byteLength;
  }

  /** Sets `marks` to 1 for each such line. */
  markLines(start: string, marks: Uint8Array): void {
    const first = keyAt(start, 0);
    const keyCount = 1 << (LETTER_BITS * Math.max(0, LETTERS - start.length));
    for (let place = this.placeOf(first); place < this.sorted.length; place++) {
      const word = this.sorted[place] as number;
      if (word >>> LINE_BITS >= first + keyCount) return;
      marks[word & ((1 << LINE_BITS) - 1)] = 1;
    }
  }

  private placeOf(key: number): number {
    let low = 0;
    let high = this.sorted.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.sorted[middle] as number) >>> LINE_BITS < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

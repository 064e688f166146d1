import { foldText } from '@hereabouts/contracts';
import { WordStarts } from './wordStarts';

/** What a search knows of a message, apart from its words. */
export interface Entry {
  seq: number;
  senderId: string;
  replyToSeq: number | null;
  sentAt: number;
  /** Reactions that agree or thank. */
  approvals: number;
}

/** `text` is null if the message is not to be found. */
export type SearchRow = Entry & { text: string | null };

/** A message, and its folded text. */
export type Line = [entry: Entry, text: string];

/** What to look for, folded. */
export interface Clues {
  /** Beginnings of words. */
  starts: string[];
  /** Text that may be anywhere, which takes longer to find. */
  pieces: string[];
}

const BYTES = { block: 600, entry: 120, character: 2 };

/** Neighbouring messages of a conversation as one string, with an index of its words. */
export class Block {
  static readonly EMPTY = new Block([]);

  private readonly entries: Entry[];
  private readonly text: string;
  /** Where each entry's line ends in `text`. */
  private readonly ends: number[];
  /** Each entry's `replyToSeq`, side by side, since every question looks through them all. */
  private readonly repliedTo: Entry['replyToSeq'][];
  private readonly wordStarts: WordStarts;

  private constructor(lines: Line[]) {
    const texts = lines.map(([, text]) => text);
    let end = -1;
    this.entries = lines.map(([entry]) => entry);
    this.text = texts.join('\n');
    this.ends = texts.map(text => (end += text.length + 1));
    this.repliedTo = this.entries.map(({ replyToSeq }) => replyToSeq);
    this.wordStarts = new WordStarts(texts);
  }

  get size(): number {
    return this.entries.length;
  }

  get bytes(): number {
    const textBytes = this.text.length * BYTES.character + this.wordStarts.bytes;
    return BYTES.block + this.size * BYTES.entry + textBytes;
  }

  /** A copy in which these messages are added, replaced or taken out. */
  with(rows: SearchRow[]): Block {
    if (rows.length === 0) return this;
    const lines = new Map(this.entries.map(({ seq }, index) => [seq, this.lineAt(index)]));
    // Each row brings its own copy of its sender's id, which would outweigh its text.
    const senderIds = new Map(rows.map(({ senderId }) => [senderId, senderId]));
    for (const { seq, senderId: id, replyToSeq, sentAt, approvals, text } of rows) {
      const senderId = senderIds.get(id) ?? id;
      if (text === null) lines.delete(seq);
      else lines.set(seq, [{ seq, senderId, replyToSeq, sentAt, approvals }, foldText(text)]);
    }
    return new Block([...lines.values()]);
  }

  /** Every line that holds one of the clues, and a few that don't. */
  candidates({ starts, pieces }: Clues): Line[] {
    const isCandidate = new Uint8Array(this.size);
    const scanFor = (piece: string): void => {
      let index = 0;
      for (
        let at = this.text.indexOf(piece);
        at >= 0;
        at = this.text.indexOf(piece, this.endOf(index))
      ) {
        while (this.endOf(index) <= at) index++;
        isCandidate[index] = 1;
      }
    };
    pieces.forEach(scanFor);
    for (const start of starts) {
      if (WordStarts.knows(start)) this.wordStarts.markLines(start, isCandidate);
      else scanFor(start);
    }
    const lines: Line[] = [];
    for (let index = 0; index < isCandidate.length; index++)
      if (isCandidate[index]) lines.push(this.lineAt(index));
    return lines;
  }

  repliesTo(seqs: Pick<ReadonlySet<number>, 'has'>): Line[] {
    const lines: Line[] = [];
    for (let index = 0; index < this.repliedTo.length; index++) {
      const seq = this.repliedTo[index];
      if (seq && seqs.has(seq)) lines.push(this.lineAt(index));
    }
    return lines;
  }

  private lineAt(index: number): Line {
    const text = this.text.slice(this.endOf(index - 1) + 1, this.endOf(index));
    return [this.entries[index] as Entry, text];
  }

  private endOf(index: number): number {
    return index < 0 ? -1 : (this.ends[index] as number);
  }
}

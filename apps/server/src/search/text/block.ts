import { foldText } from '@hereabouts/contracts';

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

const BYTES = { block: 600, entry: 120, character: 2 };

/** Neighbouring messages of a conversation as one string, which is scanned in a single pass. */
export class Block {
  static readonly EMPTY = new Block([]);

  private readonly entries: Entry[];
  private readonly text: string;
  /** Where each entry's line ends in `text`. */
  private readonly ends: number[];

  private constructor(lines: Line[]) {
    let end = -1;
    this.entries = lines.map(([entry]) => entry);
    this.text = lines.map(([, text]) => text).join('\n');
    this.ends = lines.map(([, text]) => (end += text.length + 1));
  }

  get size(): number {
    return this.entries.length;
  }

  get bytes(): number {
    return BYTES.block + this.size * BYTES.entry + this.text.length * BYTES.character;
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

  /** `pattern` must be global. */
  matching(pattern: RegExp): Line[] {
    const lines: Line[] = [];
    let index = 0;
    pattern.lastIndex = 0;
    while (pattern.test(this.text)) {
      while (this.endOf(index) < pattern.lastIndex) index++;
      lines.push(this.lineAt(index));
      pattern.lastIndex = this.endOf(index) + 1;
    }
    return lines;
  }

  where(isWanted: (entry: Entry) => boolean): Line[] {
    const lines: Line[] = [];
    this.entries.forEach((entry, index) => {
      if (isWanted(entry)) lines.push(this.lineAt(index));
    });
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

/** After this many beats without a word, a process is taken for dead or cut off. */
const SILENT_BEATS = 5;

/** Every batch that a process publishes to all is numbered, its heartbeats too. */
export interface BatchHeader {
  from: string;
  seq: number;
  last?: boolean;
}

type Trouble = 'lost publish' | 'silent process' | 'cut off';

/**
 * Notices that publishes may have been lost. A process hears its own too, and so learns when it
 * is the one cut off.
 */
export class GapWatch {
  private readonly processes = new Map<string, { seq: number; heardAtBeat: number }>();
  private beats = 0;
  private skipped = false;

  constructor(private readonly ownId: string) {
    this.processes.set(ownId, { seq: 0, heardAtBeat: 0 });
  }

  hear({ from, seq, last }: BatchHeader): void {
    const known = this.processes.get(from);
    // What the others published before we started is no loss of ours.
    const isIntroduction = !known && this.beats < 2;
    if (seq !== (known?.seq ?? 0) + 1 && !isIntroduction) this.skipped = true;
    if (last) this.processes.delete(from);
    else this.processes.set(from, { seq, heardAtBeat: this.beats });
  }

  /** For a loss that no number would show. */
  suspectLoss(): void {
    this.skipped = true;
  }

  /** Reports once a beat at most, since every report makes every device catch up. */
  beat(): Trouble | undefined {
    this.beats++;
    let trouble: Trouble | undefined = this.skipped ? 'lost publish' : undefined;
    this.skipped = false;
    for (const [id, heard] of this.processes) {
      if (this.beats - heard.heardAtBeat <= SILENT_BEATS) continue;
      if (id === this.ownId) {
        heard.heardAtBeat = this.beats;
        trouble = 'cut off';
      } else {
        this.processes.delete(id);
        trouble ??= 'silent process';
      }
    }
    return trouble;
  }
}

import { cleanLine } from './text';

interface Count {
  counts: number[];
  voterCount: number;
}

/** The indexes of options that read like an earlier one. Blank ones are passed over. */
export function repeatedOptions(options: string[]): number[] {
  const seen = new Set<string>();
  return options.flatMap((option, index) => {
    const visible = option.replace(/[\u00ad\u200b\u200e\u200f\u2060]/g, '');
    const reading = cleanLine(visible).toLowerCase();
    const isRepeat = reading !== '' && seen.has(reading);
    seen.add(reading);
    return isRepeat ? [index] : [];
  });
}

/** The count once one person's vote has gone from `before` to `after`. Either may be empty. */
export function recount({ counts, voterCount }: Count, before: number[], after: number[]): Count {
  return {
    counts: counts.map(
      (count, index) => count + Number(after.includes(index)) - Number(before.includes(index))
    ),
    voterCount: voterCount + Math.sign(after.length) - Math.sign(before.length),
  };
}

/** The options with the most votes: none without votes, one winner, or those of a tie. */
export function leadersOf({ options, counts }: { options: string[]; counts: number[] }): string[] {
  const most = Math.max(1, ...counts);
  return options.filter((_, index) => counts[index] === most);
}

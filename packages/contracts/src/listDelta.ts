/**
 * Lists that are fetched again and again change little in between. So their items are sorted into
 * buckets by id, and the buckets laid out in a square, `side` to a line. The ETag holds a hash of
 * each row and column. From a caller's ETag alone, any process can then tell which buckets the
 * caller holds, and send a delta (RFC 3229) without them.
 */
export const LIST_DELTA = { name: 'buckets', side: 8, status: 226 } as const;

export interface Identified {
  id: string;
}

export function bucketOf({ id }: Identified): number {
  return parseInt(id.slice(-2), 16) % LIST_DELTA.side ** 2;
}

/** In a delta, a bucket's number stands for the next of its held items. */
export function applyDelta<Item extends Identified>(
  held: readonly Item[],
  delta: readonly (Item | number)[]
): Item[] {
  const buckets: Item[][] = [];
  for (const item of held) (buckets[bucketOf(item)] ??= []).push(item);
  return delta.flatMap(entry =>
    typeof entry === 'number' ? (buckets[entry]?.splice(0, 1) ?? []) : [entry]
  );
}

/**
 * Lists that are fetched again and again change little in between. So their items are sorted into
 * buckets by id, and their ETag holds a hash of each bucket. From a caller's ETag alone, any process
 * can then tell which buckets the caller holds, and send a delta (RFC 3229) without them.
 */
export const LIST_DELTA = { name: 'buckets', buckets: 16, status: 226 } as const;

export interface Identified {
  id: string;
}

export function bucketOf({ id }: Identified): number {
  return parseInt(id.slice(-1), LIST_DELTA.buckets);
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

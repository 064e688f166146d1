import type { Page } from '@hereabouts/contracts';

/** `read` holds one more than `size` if another page follows. */
export function paged<Item>(
  read: Item[],
  size: number,
  cursorOf: (item: Item) => string | number
): Page<Item> {
  const last = read.length > size && read[size - 1];
  return { items: read.slice(0, size), nextCursor: last ? String(cursorOf(last)) : null };
}

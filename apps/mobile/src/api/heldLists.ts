import { applyDelta, LIST_DELTA } from '@hereabouts/contracts';
import type { AxiosResponse } from 'axios';
import { z } from 'zod';

const NOT_MODIFIED = 304;
/** Chats, a watched spot, and a few pages of nearby pulses. */
const MOST_HELD = 8;

const itemSchema = z.looseObject({ id: z.string() });
/** A whole list is a delta that leaves nothing out. */
const deltaSchema = z.looseObject({ items: z.array(z.number().or(itemSchema)) });

interface Held {
  etag: string;
  list: { items: z.infer<typeof itemSchema>[] };
}

interface Revalidation {
  /** They tell the server what is held. */
  headers: Record<string, string>;
  /** Turns a delta or a 304 into the whole answer that it stands for. */
  complete: (response: AxiosResponse<unknown>) => AxiosResponse<unknown>;
}

/**
 * Remembers the last answers of lists, so that only what has changed need travel. The phone's own HTTP
 * cache is no use for this: it knows no deltas, and would keep messages on disk after they are deleted.
 */
export function createHeldLists(): (path: string, query?: object) => Revalidation {
  const heldByKey = new Map<string, Held>();

  function hold(key: string, held: Held): void {
    heldByKey.delete(key);
    heldByKey.set(key, held);
    for (const oldest of [...heldByKey.keys()].slice(0, -MOST_HELD)) heldByKey.delete(oldest);
  }

  return (path, query) => {
    // No two position fixes are alike, and a tag depends on the items alone.
    const key = path + JSON.stringify({ ...query, lat: undefined, lng: undefined });
    const held = heldByKey.get(key);
    return {
      headers: { ...(held && { 'If-None-Match': held.etag, 'A-IM': LIST_DELTA.name }) },
      complete(response) {
        if (held && response.status === NOT_MODIFIED) {
          hold(key, held);
          return { ...response, status: 200, data: held.list };
        }
        const delta = deltaSchema.safeParse(response.data).data;
        if (!delta) return response;
        const list = { ...delta, items: applyDelta(held?.list.items ?? [], delta.items) };
        const etag: unknown = response.headers.etag;
        if (typeof etag === 'string') hold(key, { etag, list });
        return { ...response, data: list };
      },
    };
  };
}

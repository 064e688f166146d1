import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { bucketOf, LIST_DELTA, type Identified, type Page } from '@hereabouts/contracts';
import type { Reply } from './reply';

/** 30 bits for each bucket, since the whole tag travels both ways with every request. */
const HASH_LENGTH = 5;

/** The whole list, a delta or a 304, by what the caller holds. See `LIST_DELTA`. */
export function taggedList(
  { items, nextCursor }: Page<Identified>,
  asked: IncomingHttpHeaders
): Reply {
  const rows = items.map(item => ({ bucket: bucketOf(item), json: JSON.stringify(item) }));
  const cursor = JSON.stringify(nextCursor);
  const buckets = new Array<string>(LIST_DELTA.buckets).fill('');
  for (const { bucket, json } of rows) buckets[bucket] = (buckets[bucket] ?? '') + json;
  const hashes = [...buckets, cursor].map(text =>
    hash('sha256', text, 'base64url').slice(0, HASH_LENGTH)
  );
  const tag = hashes.join('');
  const etag = `W/"${tag}"`;

  const condition = asked['if-none-match'] ?? '';
  if (condition === '*' || condition.includes(`"${tag}"`))
    return { status: 304, headers: { etag } };

  const heldTag = asked['a-im'] === LIST_DELTA.name ? condition.split('"')[1] : undefined;
  const isHeld = hashes.map((part, bucket) => heldTag?.startsWith(part, bucket * HASH_LENGTH));
  const entries = rows.map(({ bucket, json }) => (isHeld[bucket] ? bucket : json));
  const json = `{"items":[${entries.join()}],"nextCursor":${cursor}}`;
  return heldTag
    ? { status: LIST_DELTA.status, json, headers: { etag, im: LIST_DELTA.name } }
    : { status: 200, json, headers: { etag } };
}

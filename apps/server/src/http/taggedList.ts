import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { bucketOf, LIST_DELTA, type Identified, type Page } from '@hereabouts/contracts';
import type { Reply } from './reply';

/** 30 bits for each line, since the whole tag travels both ways with every request. */
const HASH_LENGTH = 5;

interface Row {
  bucket: number;
  json: string;
}

const shortHash = (text: string): string => hash('sha256', text, 'base64url').slice(0, HASH_LENGTH);

/** A bucket's column and row. If either is unchanged, so is the bucket. */
function linesThrough(bucket: number): number[] {
  const { side } = LIST_DELTA;
  return [bucket % side, side + Math.floor(bucket / side)];
}

/** Empty lines at the end are left out, and so take no room in the tag. */
function contentsOfLines(rows: Row[]): string[] {
  const buckets: string[] = [];
  for (const { bucket, json } of rows) buckets[bucket] = (buckets[bucket] ?? '') + json;
  const lines: (string | undefined)[] = [];
  buckets.map(shortHash).forEach((part, bucket) => {
    for (const line of linesThrough(bucket)) lines[line] = (lines[line] ?? '') + part;
  });
  return Array.from(lines, line => line ?? '');
}

/** The whole list, a delta or a 304, by what the caller holds. See `LIST_DELTA`. */
export function taggedList(
  { items, nextCursor }: Page<Identified>,
  asked: IncomingHttpHeaders
): Reply {
  const rows = items.map(item => ({ bucket: bucketOf(item), json: JSON.stringify(item) }));
  const cursor = JSON.stringify(nextCursor);
  const [first = '', ...others] = contentsOfLines(rows);
  const hashes = [first + cursor, ...others].map(shortHash);
  const tag = hashes.join('');
  const etag = `W/"${tag}"`;

  const condition = asked['if-none-match'] ?? '';
  if (condition === '*' || condition.includes(`"${tag}"`))
    return { status: 304, headers: { etag } };

  const heldTag = asked['a-im'] === LIST_DELTA.name ? condition.split('"')[1] : undefined;
  const isHeld = hashes.map((part, place) => heldTag?.startsWith(part, place * HASH_LENGTH));
  const entries = rows.map(({ bucket, json }) =>
    linesThrough(bucket).some(line => isHeld[line]) ? bucket : json
  );
  const json = `{"items":[${entries.join()}],"nextCursor":${cursor}}`;
  return heldTag
    ? { status: LIST_DELTA.status, json, headers: { etag, im: LIST_DELTA.name } }
    : { status: 200, json, headers: { etag } };
}

import type { EntityManager } from 'typeorm';
import { NameWord } from './entities';
import { nameWordRows, queryWords, wordCountsFrom } from './nameWords';

export async function indexName(
  manager: EntityManager,
  userId: string,
  name: string | null
): Promise<void> {
  await manager.delete(NameWord, { userId });
  await manager.insert(NameWord, nameWordRows(userId, name ?? ''));
}

/** Up to `limit` others whose name fits: the viewer's contacts, then whole words, then the rest. */
export async function idsByName(
  manager: EntityManager,
  viewerId: string,
  query: string,
  limit: number
): Promise<string[]> {
  const prefixes = queryWords(query).map(word => `${word.replace(/[\\%_]/g, '\\$&')}%`);
  const wordCounts = wordCountsFrom(prefixes.length);
  const [rarest, ...others] = await rarestFirst(manager, prefixes, wordCounts);
  if (!rarest) return [];

  const fits = `w.word LIKE ?${' AND w.allWords LIKE ?'.repeat(others.length)}`;
  const patterns = [rarest, ...others.map(prefix => `% ${prefix}`)];
  // Twice the limit, since two words of one name can share a start.
  const values = [viewerId, ...patterns, limit * 2];
  const strangers = wordCounts.map(
    () => `(SELECT w.userId, w.word, 1 FROM name_words w FORCE INDEX (PRIMARY)
      WHERE w.wordCount = ? AND w.userId <> ? AND ${fits} ORDER BY w.word LIMIT ?)`
  );
  const rows = await manager.query<Pick<NameWord, 'userId'>[]>(
    `(SELECT w.userId, w.word, 0 AS stranger
      FROM contacts c STRAIGHT_JOIN name_words w FORCE INDEX (fk_NameWord_userId)
        ON w.userId = c.contactUserId
      WHERE c.ownerId = ? AND ${fits} LIMIT ?)
     UNION ALL ${strangers.join(' UNION ALL ')}
     ORDER BY stranger, word, userId`,
    [...values, ...wordCounts.flatMap(wordCount => [wordCount, ...values])]
  );
  return [...new Set(rows.map(row => row.userId))].slice(0, limit);
}

/** The optimiser's estimates tell which stretch of the index is shortest, without reading any. */
async function rarestFirst(
  manager: EntityManager,
  prefixes: string[],
  wordCounts: number[]
): Promise<string[]> {
  if (prefixes.length < 2) return prefixes;
  const select =
    'SELECT 1 FROM name_words FORCE INDEX (PRIMARY) WHERE wordCount IN (?) AND word LIKE ?';
  const plans = await manager.query<{ rows: number | string }[]>(
    `EXPLAIN FORMAT=TRADITIONAL ${prefixes.map(() => select).join(' UNION ALL ')}`,
    prefixes.flatMap(prefix => [wordCounts, prefix])
  );
  return prefixes
    .map((prefix, index) => ({ prefix, rows: Number(plans[index]?.rows) }))
    .sort((a, b) => a.rows - b.rows)
    .map(({ prefix }) => prefix);
}

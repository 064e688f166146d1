import type { EntityManager } from 'typeorm';
import { NameWord } from './entities';
import { nameWordRows, queryWords } from './nameWords';

const PROBED_WORDS = 3;
const PROBED_ROWS = 2000;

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
  if (prefixes.length === 0) return [];

  const fits = `w.word LIKE ?${' AND w.allWords LIKE ?'.repeat(prefixes.length)}`;
  const patterns = [await rarest(manager, prefixes), ...prefixes.map(prefix => `% ${prefix}`)];
  // Twice the limit, since two words of one name can share a start.
  const values = [viewerId, ...patterns, limit * 2];
  const rows = await manager.query<Pick<NameWord, 'userId'>[]>(
    `(SELECT w.userId, w.word, 0 AS stranger
      FROM contacts c STRAIGHT_JOIN name_words w FORCE INDEX (fk_NameWord_userId)
        ON w.userId = c.contactUserId
      WHERE c.ownerId = ? AND ${fits} LIMIT ?)
     UNION ALL
     (SELECT w.userId, w.word, 1 FROM name_words w FORCE INDEX (PRIMARY)
      WHERE w.userId <> ? AND ${fits} ORDER BY w.word LIMIT ?)
     ORDER BY stranger, word`,
    [...values, ...values]
  );
  return [...new Set(rows.map(row => row.userId))].slice(0, limit);
}

/** The prefix with the shortest stretch of the index to read, as far as a quick count can tell. */
async function rarest(manager: EntityManager, prefixes: string[]): Promise<string | undefined> {
  if (prefixes.length === 1) return prefixes[0];
  const longest = prefixes.toSorted((a, b) => b.length - a.length).slice(0, PROBED_WORDS);
  const counts = await Promise.all(
    longest.map(async prefix => {
      const [{ count }] = await manager.query<[{ count: number }]>(
        'SELECT COUNT(*) AS count FROM (SELECT 1 FROM name_words WHERE word LIKE ? LIMIT ?) probe',
        [prefix, PROBED_ROWS]
      );
      return count;
    })
  );
  return longest[counts.indexOf(Math.min(...counts))];
}

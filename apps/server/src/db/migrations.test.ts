import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { devDatabaseUrl, dropDatabase, prepareDatabase } from '../../../../dev/server/database';
import { useServer } from '../../../../test/server/useServer';
import { NameWord } from '../people/entities';
import { WordCountsMigration } from './migrations/09-wordCounts';

const server = useServer();

test('the migrations build the schema that the entities describe', async ({ skip }) => {
  const { driver } = server.db.source;
  const [{ version }] = await server.db.manager.query('SELECT VERSION() AS version');
  skip(version.includes('MariaDB'), "TypeORM's MySQL driver misreads MariaDB's column defaults");

  const { upQueries } = await driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test('migrating again changes nothing', async () => {
  expect(await server.db.source.runMigrations()).toEqual([]);
});

test('names indexed before words were counted end up as new ones do, also on a second try', async () => {
  for (const displayName of ['Ada', 'Ada Byron', '王小明', 'Anne-Marie O’Neil', 'a b c d e f']) {
    await server.member({ displayName });
  }
  const readIndex = () => server.db.manager.find(NameWord, { order: { userId: 1, word: 1 } });
  const expected = await readIndex();
  const runner = server.db.source.createQueryRunner();
  onTestFinished(() => runner.release());

  const migration = new WordCountsMigration();
  await migration.down(runner);
  await migration.up(runner);
  await migration.up(runner);
  expect(await readIndex()).toEqual(expected);
});

test('two processes may migrate a new database at once', async () => {
  const url = devDatabaseUrl(`hereabouts_test_${randomBytes(6).toString('hex')}`);
  onTestFinished(() => dropDatabase(url));

  for (const db of await Promise.all([prepareDatabase(url), prepareDatabase(url)])) {
    expect(await db.source.showMigrations()).toBe(false);
    await db.close();
  }
});

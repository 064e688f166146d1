import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { devDatabaseUrl, dropDatabase, prepareDatabase } from '../../../../dev/server/database';
import { useServer } from '../../../../test/server/useServer';
import { restoreOldDatabase } from '../../../../test/upgrade/firstRelease';
import { connectDatabase } from '../app';
import { NameWord } from '../people/entities';
import { migrations } from './migrations';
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

/** Upgrades a database of 1.0.0 by giving each later migration to `run`, and reads all of it. */
async function upgradedWith(run) {
  const url = devDatabaseUrl(`hereabouts_test_${randomBytes(6).toString('hex')}`);
  onTestFinished(() => dropDatabase(url));
  await restoreOldDatabase(url, 'UPDATE participants SET muted = 1, lastReadSeq = 0');
  const db = await connectDatabase(url);
  const runner = db.source.createQueryRunner();
  onTestFinished(() => runner.release().then(() => db.close()));
  for (const Migration of migrations.slice(migrations.indexOf(WordCountsMigration) + 1)) {
    await run(new Migration(), runner);
  }
  const tables = {};
  for (const [name] of (await runner.query('SHOW TABLES')).map(Object.values)) {
    const read = sql => runner.query(sql, [name]);
    tables[name] = [await read('SHOW CREATE TABLE ??'), await read('SELECT * FROM ??')];
  }
  return tables;
}

test('an upgrade that is cut off after each statement in turn ends as an unbroken one does', async () => {
  const cutOff = new Error('Cut off');
  async function runInPieces(migration, runner, allowed = 1) {
    let made = 0;
    const failing = {
      manager: runner.manager,
      hasTable: table => runner.hasTable(table),
      hasColumn: (table, column) => runner.hasColumn(table, column),
      async query(...statement) {
        const result = await runner.query(...statement);
        if (++made === allowed) throw cutOff;
        return result;
      },
    };
    await migration.up(failing).catch(error => {
      if (error !== cutOff) throw error;
      return runInPieces(migration, runner, allowed + 1);
    });
  }

  const [inPieces, unbroken] = await Promise.all([
    upgradedWith(runInPieces),
    upgradedWith((migration, runner) => migration.up(runner)),
  ]);
  expect(inPieces).toEqual(unbroken);
}, 120_000);

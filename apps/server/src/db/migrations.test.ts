import { expect, test } from 'vitest';
import { useServer } from '../../../../test/server/useServer';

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

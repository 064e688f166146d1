import { connectDatabase } from './app';
import { readDatabaseUrl } from './production/config';
import { blaming, runEntry } from './production/entry';

await runEntry(async () => {
  const db = await blaming('DATABASE_URL', connectDatabase(readDatabaseUrl(process.env)));
  await db.migrate();
  await db.close();
  console.log('The database is up to date.');
});

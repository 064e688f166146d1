import { findCommand } from './moderation/commands';
import { systemClock } from './platform/clock';
import { readDatabaseUrl } from './production/config';
import { runEntry } from './production/entry';
import { openMigratedDatabase } from './production/openDatabase';

await runEntry(async () => {
  const command = findCommand(process.argv.slice(2));
  const db = await openMigratedDatabase(readDatabaseUrl(process.env));
  console.log(await command(db, systemClock.now()));
  await db.close();
});

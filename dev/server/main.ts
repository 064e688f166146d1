import { devDatabaseUrl } from './database';
import { startDevServer } from './devServer';
import { openDatabase, requireFreePort, runEntry } from './lifecycle';
import { readSettings } from './settings';

await runEntry(async () => {
  const settings = readSettings(process.env);
  await requireFreePort('PORT', settings.PORT);
  const db = await openDatabase(devDatabaseUrl());
  const server = await startDevServer({ db, settings, printCode: console.log });
  console.log(`The Hereabouts dev server is listening on ${server.url}`);

  return async () => {
    await server.close();
    await db.close();
  };
});

// A worker's dev server. It is a process of its own because Playwright's compiler cannot read
// TypeORM's decorators. `Backend` starts it and sends the commands.
import { randomBytes } from 'node:crypto';
import { findCommand } from '../../../apps/server/src/moderation/commands';
import { createLogger } from '../../../apps/server/src/platform/log';
import { devDatabaseUrl, dropDatabase } from '../../../dev/server/database';
import { startDevServer, type DevServer } from '../../../dev/server/devServer';
import { openDatabase } from '../../../dev/server/lifecycle';
import { MovableClock } from '../../../dev/server/movableClock';
import { readSettings } from '../../../dev/server/settings';
import { installTownRoutes } from '../../../dev/town/town';
import { appendMessages } from '../../server/appendMessages';
import { oldPhone, restoreOldDatabase } from '../../upgrade/firstRelease';

const databaseUrl = devDatabaseUrl(`hereabouts_journeys_${randomBytes(6).toString('hex')}`);
let db = await openDatabase(databaseUrl);
const { TURN_URLS, TURN_SECRET } = process.env;
const settings = readSettings({ PORT: '0', TURN_URLS, TURN_SECRET });
const errors: string[] = [];
const log = createLogger('error', { write: line => void errors.push(line) });
const clock = new MovableClock();
let server: DevServer | undefined;

const commands = {
  async start() {
    server = await startDevServer({ db, settings, clock, log });
    installTownRoutes(server, settings);
    settings.PORT = Number(new URL(server.url).port);
    return server.url;
  },
  async stop() {
    await server?.close();
    server = undefined;
  },
  async reset() {
    await commands.stop();
    await db.transact(async ({ manager }) => {
      await manager.query('SET foreign_key_checks = 0');
      for (const { tableName } of db.source.entityMetadatas) {
        await manager.query('DELETE FROM ??', [tableName]);
      }
      await manager.query('SET foreign_key_checks = 1');
    });
    clock.offsetMs = 0;
    errors.length = 0;
    await commands.start();
  },
  /** Starts again on the database that 1.0.0 left, at the time when it was left. */
  async restoreFirstRelease() {
    await commands.stop();
    await db.close();
    await dropDatabase(databaseUrl);
    await restoreOldDatabase(databaseUrl);
    db = await openDatabase(databaseUrl);
    clock.offsetMs = Date.parse(oldPhone.writtenAt) - Date.now();
    await commands.start();
  },
  /** Adds "Line 1" to "Line 5000" to every group. */
  async lengthenGroups() {
    const lines = Array.from({ length: 5000 }, (_, index) => ({ text: `Line ${index + 1}` }));
    const groups = await db.manager.query("SELECT id FROM conversations WHERE kind = 'group'");
    for (const { id } of groups) await appendMessages(db, id, lines);
  },
  moderate: (words: string[]) => findCommand(words)(db, clock.now()),
  takeErrors: async () => errors.splice(0),
};

export type ServerCommands = typeof commands;

async function leave() {
  await commands.stop();
  await dropDatabase(databaseUrl);
  process.exit();
}

process.on('message', async ({ name, words }: { name: keyof ServerCommands; words: string[] }) => {
  process.send?.({ result: await commands[name](words) });
});
process.once('disconnect', leave).once('SIGINT', leave).once('SIGTERM', leave);
process.send?.({ result: await commands.start() });

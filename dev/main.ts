import { createServer, mergeConfig, type InlineConfig } from 'vite';
import { phoneLinks } from './preview/link/phoneLinks';
import { previewConfig } from './preview/viteConfig';
import { startResidents } from './residents/residents';
import { devDatabaseUrl } from './server/database';
import { startDevServer } from './server/devServer';
import { LOOPBACK, openDatabase, requireFreePort, runEntry } from './server/lifecycle';
import { readSettings } from './server/settings';
import { CAST, MODERATOR, TEST_LOGINS } from './town/cast';
import { loadClock, saveClock } from './town/keptClock';
import { installTownRoutes, topUpTown } from './town/town';

function welcome(previewUrl: string, serverUrl: string): string {
  const logins = TEST_LOGINS.map(name => {
    const { displayName, phone } = CAST[name];
    return `    ${displayName.padEnd(13)} ${phone}   ${previewUrl}?as=${name}`;
  });
  return `
  Hereabouts is running.

    App          ${previewUrl}
    API          ${serverUrl}
    Moderation   ${serverUrl}/moderation   (sign in as ${CAST[MODERATOR].phone})

  Test logins. Any other number signs up. Codes appear on the phone and here.

${logins.join('\n')}
`;
}

await runEntry(async () => {
  const settings = readSettings(process.env);
  await requireFreePort('PORT', settings.PORT);
  await requireFreePort('PREVIEW_PORT', settings.PREVIEW_PORT);
  const db = await openDatabase(devDatabaseUrl(), { fresh: process.argv.includes('--fresh') });
  const clock = await loadClock(db);

  let seeded = false;
  const server = await startDevServer({
    db,
    settings,
    clock,
    printCode: line => seeded && console.log(`  ${line}`),
    onClockMoved: () => saveClock(db, clock),
  });
  installTownRoutes(server, settings);
  const refusals = new Set(await topUpTown(server));
  for (const refusal of refusals) console.warn(`Part of the demo town was refused: ${refusal}`);
  seeded = true;
  const stopResidents = await startResidents(server.url);

  const preview = await createServer(
    mergeConfig(previewConfig(), {
      plugins: [phoneLinks(server.url)],
      server: { host: LOOPBACK, port: settings.PREVIEW_PORT, strictPort: true },
      clearScreen: false,
      logLevel: 'warn',
    } satisfies InlineConfig)
  );
  await preview.listen();
  console.log(welcome(preview.resolvedUrls?.local[0] ?? '', server.url));

  return async () => {
    await stopResidents();
    await preview.close();
    await server.close();
    await db.close();
  };
});

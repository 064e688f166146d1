import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { chromium } from 'playwright';
import { chromiumLaunchOptions } from '../../test/chromium';
import { devDatabaseUrl, dropDatabase } from '../server/database';
import { SCENES } from './scenes';
import { Shoot } from './shoot';

const ROOT = join(import.meta.dirname, '../..');

async function previewUrl(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const url = /App +(http\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The preview did not start.');
}

async function photograph(url: string): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    const shoot = await Shoot.open(browser, `${url}?as=maya`);
    for (const [name, play] of Object.entries(SCENES)) {
      const file = `docs/screenshots/${name}.webp`;
      await play(shoot);
      await shoot.save(join(ROOT, file));
      console.log(file);
    }
  } finally {
    await browser.close();
  }
}

const DATABASE_URL = devDatabaseUrl(`hereabouts_screenshots_${process.pid}`);
const town = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
  cwd: ROOT,
  env: { ...process.env, DATABASE_URL, PORT: '0', PREVIEW_PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const stopped = once(town, 'exit');
try {
  await photograph(await previewUrl(town.stdout));
} finally {
  town.kill('SIGINT');
  await stopped;
  await dropDatabase(DATABASE_URL);
}

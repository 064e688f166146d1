import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from 'playwright';

// The headless shell comes first: it opens a page without building a whole browser window.
const PROGRAM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const NO_BACKGROUND_TRAFFIC = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

const CALLS_WITHOUT_HARDWARE = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
];

function findOnPath(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return PROGRAM_NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
}

/** The browser is `CHROMIUM_PATH`, else the one on `PATH`, else the one Playwright installed. */
export const chromiumLaunchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath(),
  args: ['--disable-gpu', ...NO_BACKGROUND_TRAFFIC, ...CALLS_WITHOUT_HARDWARE],
};

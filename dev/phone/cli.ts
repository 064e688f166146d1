import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { APP_DIR, ROOT_DIR } from './paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs React Native's command line in the app's folder, and returns what it printed. */
export function reactNative(args: string[], env: NodeJS.ProcessEnv = {}): string {
  const cli = path.join(ROOT_DIR, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: APP_DIR,
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
}

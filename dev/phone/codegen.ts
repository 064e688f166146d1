import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Platform } from './cli';
import { APP_DIR, BUILD_DIR, ROOT_DIR } from './paths';

const CODEGEN = path.join(
  ROOT_DIR,
  'node_modules/react-native/scripts/generate-codegen-artifacts.js'
);

/** Writes the native half of every spec, the app's and its libraries'. Returns the files' names. */
export function runCodegen(platform: Platform): string[] {
  const out = path.join(BUILD_DIR, 'codegen', platform);
  const options = ['--path', APP_DIR, '--targetPlatform', platform, '--outputPath', out];
  // Unforced, it writes React Native's own specs into node_modules.
  execFileSync(process.execPath, [CODEGEN, ...options, '--forceOutputPath'], { cwd: APP_DIR });
  return readdirSync(out, { recursive: true, withFileTypes: true }).map(({ name }) => name);
}

// `npm run check:phone`: as much of a release build as can be checked without a phone SDK.
import assert from 'node:assert/strict';
import { mkdirSync, rmSync } from 'node:fs';
import { listLinkedLibraries, listNativeLibraries } from './autolinking';
import { PLATFORMS, type Platform } from './cli';
import { runCodegen } from './codegen';
import { BUILD_DIR } from './paths';
import { buildReleaseBundle, SERVER_URL } from './releaseBundle';
import { findStraySources } from './straySources';

/** What our own Kotlin and Objective-C build on. */
const GENERATED = {
  android: ['NativeBackgroundAndroidSpec.java', 'NativePhotoCacheSpec.java'],
  ios: ['HereaboutsSpec.h'],
};

function check(platform: Platform): void {
  const generated = runCodegen(platform);
  const missing = GENERATED[platform].filter(file => !generated.includes(file));
  assert(missing.length === 0, `${platform}: codegen did not write ${missing.join(', ')}`);

  const { sources, bytecode } = buildReleaseBundle(platform);
  assert(sources.includes('apps/mobile/src/App.tsx'), `${platform}: the source map lacks the app`);
  assert(bytecode.includes(SERVER_URL), `${platform}: the bytecode lacks the server's address`);

  const strays = findStraySources(sources);
  assert(strays.length === 0, `${platform}: these must not ship: ${strays.join(', ')}`);

  const linked = listLinkedLibraries(platform);
  const unlinked = listNativeLibraries(sources).filter(name => !linked.includes(name));
  assert(unlinked.length === 0, `${platform}: imported but not autolinked: ${unlinked.join(', ')}`);

  const megabytes = (bytecode.length / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode from ${sources.length} files, ` +
      `none from dev/ or test/; ${linked.length} libraries autolinked`
  );
}

rmSync(BUILD_DIR, { recursive: true, force: true });
mkdirSync(BUILD_DIR);
for (const platform of PLATFORMS) check(platform);

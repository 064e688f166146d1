// `npm run check:phone`: as much of a release build as can be checked without a phone SDK.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listLinkedLibraries, listNativeLibraries } from './autolinking';
import { PLATFORMS, type Platform } from './cli';
import { buildReleaseBundle } from './releaseBundle';
import { findStraySources } from './straySources';

const SERVER_URL = 'https://hereabouts.example';

function check(platform: Platform, outDir: string): void {
  const { sources, bytecode } = buildReleaseBundle(platform, SERVER_URL, outDir);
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

const outDir = mkdtempSync(path.join(tmpdir(), 'hereabouts-phone-'));
try {
  for (const platform of PLATFORMS) check(platform, outDir);
} finally {
  rmSync(outDir, { recursive: true });
}

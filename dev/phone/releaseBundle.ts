import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { reactNative, type Platform } from './cli';
import { ROOT_DIR } from './paths';

export interface ReleaseBundle {
  /** Every file that its source map names, relative to the repository. */
  sources: string[];
  bytecode: Buffer;
}

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

const HERMESC = path.join(
  ROOT_DIR,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

/** Runs Metro and then the Hermes compiler, as Gradle and Xcode do for a release. */
export function buildReleaseBundle(
  platform: Platform,
  serverUrl: string,
  outDir: string
): ReleaseBundle {
  const out = path.join(outDir, platform);
  reactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${out}.js`,
      `--sourcemap-output=${out}.map`,
      `--assets-dest=${out}`,
    ],
    { HEREABOUTS_SERVER_URL: serverUrl }
  );
  execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${out}.hbc`, `${out}.js`]);

  const map = JSON.parse(readFileSync(`${out}.map`, 'utf8')) as IndexedSourceMap;
  const files = map.sections.flatMap(section => section.map.sources);
  return {
    // Metro's own prelude is listed too, under a bare name.
    sources: files.filter(path.isAbsolute).map(file => path.relative(ROOT_DIR, file)),
    bytecode: readFileSync(`${out}.hbc`),
  };
}

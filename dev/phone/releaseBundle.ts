import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { reactNative, type Platform } from './cli';
import { BUILD_DIR, ROOT_DIR } from './paths';

export interface ReleaseBundle {
  /** Every file that its source map names, relative to the repository. */
  sources: string[];
  bytecode: Buffer;
}

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** No such server exists. The native host sends its requests to the test's own. */
export const SERVER_URL = 'https://hereabouts.example';

const HERMESC = path.join(
  ROOT_DIR,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

export const bundleFile = (platform: Platform): string => path.join(BUILD_DIR, `${platform}.js`);

/** Runs Metro and then the Hermes compiler, as Gradle and Xcode do for a release. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const out = path.join(BUILD_DIR, platform);
  reactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundleFile(platform)}`,
      `--sourcemap-output=${out}.map`,
      `--assets-dest=${out}`,
    ],
    { HEREABOUTS_SERVER_URL: SERVER_URL }
  );
  execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${out}.hbc`, bundleFile(platform)]);

  const map = JSON.parse(readFileSync(`${out}.map`, 'utf8')) as IndexedSourceMap;
  const files = map.sections.flatMap(section => section.map.sources);
  return {
    // Metro's own prelude is listed too, under a bare name.
    sources: files.filter(path.isAbsolute).map(file => path.relative(ROOT_DIR, file)),
    bytecode: readFileSync(`${out}.hbc`),
  };
}

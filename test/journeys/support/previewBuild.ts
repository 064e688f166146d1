import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { build, mergeConfig, type InlineConfig } from 'vite';
import { previewConfig } from '../../../dev/preview/viteConfig';

const ROOT = resolve(import.meta.dirname, '../../..');
const SOURCE_FOLDERS = ['apps/mobile/src', 'packages', 'dev'];
const outDir = join(ROOT, 'node_modules/.cache/hereabouts-preview');

export function builtPreviewConfig(overrides: InlineConfig): InlineConfig {
  return mergeConfig({ ...previewConfig(), build: { outDir } }, overrides);
}

function hashOfSources(): string {
  const hash = createHash('sha256').update(readFileSync(join(ROOT, 'package-lock.json')));
  const sources = SOURCE_FOLDERS.flatMap(folder =>
    readdirSync(join(ROOT, folder), { recursive: true, withFileTypes: true })
  )
    .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
    .map(entry => join(entry.parentPath, entry.name));
  for (const path of [...sources, import.meta.filename])
    hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

/** Playwright's global set-up: builds the preview, unless no source changed since the last build. */
export default async function buildPreview(): Promise<void> {
  const stamp = join(outDir, hashOfSources());
  if (existsSync(stamp)) return;
  // React and the navigator give their warnings only in a development build.
  process.env.NODE_ENV = 'development';
  await build(
    builtPreviewConfig({
      mode: 'development',
      logLevel: 'error',
      build: { emptyOutDir: true, minify: false, reportCompressedSize: false },
    })
  );
  writeFileSync(stamp, '');
}

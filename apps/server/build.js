import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/moderate.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The workspace's own packages are TypeScript, so they are compiled in.
  external: Object.keys(dependencies).filter(name => !name.startsWith('@hereabouts/')),
  logLevel: 'info',
});

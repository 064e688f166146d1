import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './fileStore';

export function folderStore(folder: string): FileStore {
  // Subfolders keep each listing short enough for backup tools.
  const pathOf = (name: string): string => join(folder, name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      await mkdir(dirname(pathOf(name)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(name), bytes, { mode: 0o600, flush: true });
    },
    get: name =>
      readFile(pathOf(name)).catch((error: unknown) => {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: name => rm(pathOf(name), { force: true }),
  };
}

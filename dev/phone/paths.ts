import path from 'node:path';

export const ROOT_DIR = path.resolve(import.meta.dirname, '../..');
export const APP_DIR = path.join(ROOT_DIR, 'apps/mobile');
export const BUILD_DIR = path.join(APP_DIR, 'dist');

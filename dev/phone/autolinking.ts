import { readdirSync } from 'node:fs';
import path from 'node:path';
import { reactNative, type Platform } from './cli';
import { ROOT_DIR } from './paths';

interface Config {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>;
}

/** The libraries that Gradle or CocoaPods would compile into the app. */
export function listLinkedLibraries(platform: Platform): string[] {
  const config = JSON.parse(reactNative(['config', '--platform', platform])) as Config;
  if (!config.project[platform]) throw new Error(`React Native finds no ${platform} project`);
  return Object.entries(config.dependencies)
    .filter(([, library]) => library.platforms[platform])
    .map(([name]) => name);
}

/** The libraries among a bundle's files that have a native half, without which they would crash. */
export function listNativeLibraries(sources: string[]): string[] {
  const names = new Set(
    sources.flatMap(file => /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? [])
  );
  names.delete('react-native');
  return [...names].filter(name =>
    readdirSync(path.join(ROOT_DIR, 'node_modules', name)).some(file => file.endsWith('.podspec'))
  );
}

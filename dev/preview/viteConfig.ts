import type { InlineConfig } from 'vite';
import { reactNativeWeb } from './reactNativeWeb';

/** The preview page, for `npm run dev` to serve and for the journeys to build. */
export function previewConfig(): InlineConfig {
  return { configFile: false, root: import.meta.dirname, plugins: [reactNativeWeb()] };
}

import { defineConfig } from 'vite';
import { reactNativeWeb } from './reactNativeWeb.ts';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [reactNativeWeb()],
});

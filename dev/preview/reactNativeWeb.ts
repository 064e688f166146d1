import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, PluginOption } from 'vite';

// Libraries ship their browser code as `.web.js` beside the native file, so it must be found first.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// react-native-toast-message ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

const renderer: Plugin = {
  name: 'hereabouts:react-native-web',
  config: (_config, { mode }) => ({
    define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: { rolldownOptions: { moduleTypes } },
  }),
};

// Without this Babel plugin, animations freeze on their first frame and report nothing.
const worklets: Plugin = {
  name: 'hereabouts:worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|worklets)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

/** Lets Vite run React Native code in a browser. The preview and the component tests share it. */
export function reactNativeWeb(): PluginOption[] {
  return [renderer, worklets, react()];
}
